import type { Procedure } from '@govproc/core/catalog';
import { plainText } from '@govproc/core/markdown';
import type { Segment } from '@govproc/core/search';
import { ownDescription, shorten } from '../describe';

export type Highlight = (text: string) => Segment[];

export interface Excerpt {
  text: string;
  /** Says where the text comes from, unless it is the description. */
  lead?: 'alsoKnownAs' | 'asksFor';
}

const LENGTH = 96;
/** A teaser stands only under a name of one line, so that three rows fit the first screen. */
const ONE_LINE = 30;
const TEASER_LENGTH = 60;
const BEFORE_MATCH = 30;
// Rows are drawn while someone types, so only this much of a text is looked through.
const SEARCHED_LENGTH = 1500;

const oneLine = (text: string) => plainText(text.slice(0, SEARCHED_LENGTH)).replace(/\s+/g, ' ');

function aroundMatch(whole: string, highlight: Highlight): string | undefined {
  const text = oneLine(whole);
  const [first, second] = highlight(text);
  if (!first?.matched && !second) return undefined;
  const at = first?.matched ? 0 : (first?.text.length ?? 0);
  const start = at < LENGTH - BEFORE_MATCH ? 0 : text.lastIndexOf(' ', at - BEFORE_MATCH) + 1;
  return (start > 0 ? '…' : '') + shorten(text.slice(start), LENGTH);
}

/** The start of the description, where a row has no department and its name leaves room. */
export function teaserOf(procedure: Procedure): Excerpt {
  const fits = !procedure.department && procedure.name.length <= ONE_LINE;
  return { text: fits ? shorten(oneLine(ownDescription(procedure)), TEASER_LENGTH) : '' };
}

/** The line under a result's name. Where the name does not show why the row matched, this does. */
export function excerptOf(procedure: Procedure, highlight: Highlight): Excerpt {
  const { name, keywords, requiredDocs, requirements } = procedure;
  const description = ownDescription(procedure);
  const opening = { text: shorten(oneLine(description), LENGTH) };
  if (highlight(name).some(({ matched }) => matched)) return opening;

  const sources: Excerpt[] = [
    { text: description },
    { text: keywords.join(', '), lead: 'alsoKnownAs' },
    {
      text: [...requiredDocs.map(({ label }) => label), ...requirements].join(' · '),
      lead: 'asksFor',
    },
  ];
  for (const source of sources) {
    const text = aroundMatch(source.text, highlight);
    if (text) return { ...source, text };
  }
  return opening;
}

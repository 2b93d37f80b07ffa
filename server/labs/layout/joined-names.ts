import { recogniseUnit } from '@govproc/core/analytes';
import { fold } from '@govproc/core/language';
import type { Word } from '../pages/word';
import type { Finding } from './evidence';
import { isSeenBeside, wordsIn } from './lines';
import { isKnown, isMethod, isRangeLabel } from './names';
import { HEADING, METHOD, NOTES, SPECIMEN_CELL } from './vocabulary';
import { isUnfinished, SENTENCE_END } from './wrapped-names';

const MOST_WORDS = 16;

/** A heading, or what is left of an icon: small letters and digits that spell nothing. */
const isStrayOpening = (text: string) =>
  (HEADING.test(fold(text)) && !isUnfinished(text)) ||
  (/\p{Ll}/u.test(text) && !/[aeiouy\p{Lu}]/u.test(text));

/** A method or its initials, a specimen, a note, a column's title or a unit. */
function isStrayEnding(text: string, name: string): boolean {
  const plain = fold(text);
  const [opening = ''] = text.split(' ', 1);
  return (
    [METHOD, NOTES, SPECIMEN_CELL].some((kind) => kind.test(plain)) ||
    isMethod(text.replace(/[()]/g, '')) ||
    isRangeLabel(text) ||
    (name.endsWith(',') && /^[A-Z]{2}$/.test(text)) ||
    (opening.includes('/') && !!recogniseUnit(opening.replace(/\/1[.,]73.*/, '')))
  );
}

/** Whether a name is that of a known test, once stray words are taken off its ends. */
function hasStrayWords(name: string): boolean {
  const words = name.split(/ |(?<=,)(?=\p{L})/u).slice(0, MOST_WORDS);
  const text = (from: number, to?: number) => words.slice(from, to).join(' ');
  const starts = [...words.keys()].filter((at) => at === 0 || isStrayOpening(text(0, at)));
  const ends = [...words.keys()].filter((at) => at > 0 && isStrayEnding(text(at), text(0, at)));
  return starts.some((from) => [...ends, words.length].some((to) => isKnown(text(from, to))));
}

/** Whether a wrapped name opens with the end of a note, or is known without some of its lines. */
function hasStrayLines({ row }: Finding): boolean {
  const words = [...new Set(row.name.flat().flatMap(wordsIn))];
  const text = (part: Word[]) => part.map((word) => word.text).join(' ');
  return words.some((word, at) => {
    const before = words[at - 1];
    if (!before || isSeenBeside(before, word)) return false;
    const [upper, lower] = [text(words.slice(0, at)), text(words.slice(at))];
    const mayPart = !isUnfinished(upper) && !/^\p{Ll}{2}/u.test(lower);
    return mayPart && (isKnown(upper) || isKnown(lower) || SENTENCE_END.test(upper));
  });
}

/**
 * Whether other text may have joined the name of a known test, which would then be charted apart.
 * Not any further word counts: "LDL particle number" and "Rubella IgG" are tests of their own.
 */
export const mayBeJoined = (finding: Finding, name: string) =>
  !isKnown(name) && (hasStrayLines(finding) || hasStrayWords(name));

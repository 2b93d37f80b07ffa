import { readCharacters, type Character } from '../../../platform/pdf/characters';
import { withDocument } from '../../../platform/pdf/pdfium';
import { heightOf, transform, unite, type Box } from '../../pdf/geometry';
import type { Page } from '../../pdf/pages';
import type { PdfFile } from '../../pdf/syntax/pdf-file';
import { MalformedPdf } from '../../pdf/syntax/values';

/** Words that are printed together: a caption, a question or a paragraph. */
export interface Caption {
  text: string;
  /** In the page's view. */
  box: Box;
  lastLine: Box;
  isBold: boolean;
}

export interface Print {
  captions: Caption[];
  /** Lines to write on that are typed as underscores or dots. */
  rules: Box[];
}

const OPENS_ITEM = /^\(?(\d{1,2}\.?[A-Za-z]?\d?|[A-Za-z])[.)](\s|$)/;
/** Tick boxes, arrows and bullets that are typed as characters. */
const ORNAMENT = /[\p{Co}\p{Cc}\u2500-\u27bf\ufffd\ufffe]/u;

export const middleOf = (box: Box) => (box[1] + box[3]) / 2;

/** Whether the middle of one of two boxes is within the height of the other. */
export const onOneRow = (a: Box, b: Box) =>
  Math.abs(middleOf(a) - middleOf(b)) < Math.max(heightOf(a), heightOf(b)) / 2;

const isRuleAt = (characters: Character[], at: number) =>
  characters[at]?.text === '_' ||
  characters[at]?.text === '…' ||
  [-2, -1, 0].some((from) => [0, 1, 2].every((step) => characters[at + from + step]?.text === '.'));

function phrasesOf(characters: Character[], page: Page) {
  const phrases: (Caption & { isRule: boolean })[] = [];
  let space = '';
  characters.forEach((character, at) => {
    if (/\s/.test(character.text) || ORNAMENT.test(character.text)) {
      space = ' ';
      return;
    }
    const box = transform(character.box, page.toView);
    const isRule = isRuleAt(characters, at);
    const last = phrases.at(-1);
    const gap = last ? Math.max(box[0] - last.box[2], last.box[0] - box[2]) : 0;
    const reach = heightOf(box) * (last && /^\S{1,5}[.)]$/.test(last.text) ? 2.5 : 0.8);
    if (last?.isRule === isRule && onOneRow(last.box, box) && gap < reach) {
      last.text += space + character.text;
      last.lastLine = last.box = unite(last.box, box);
      last.isBold &&= character.isBold;
    } else {
      phrases.push({ text: character.text, box, lastLine: box, isBold: character.isBold, isRule });
    }
    space = '';
  });
  return phrases;
}

function carriesOn(above: Caption, next: Caption, ticks: Box[]): boolean {
  const size = heightOf(next.box);
  const drop = above.lastLine[1] - next.box[3];
  const isUnder =
    drop > -0.6 * size && drop < 0.45 * size && Math.abs(next.box[0] - above.box[0]) < 3 * size;
  if (!isUnder || OPENS_ITEM.test(next.text) || above.text.endsWith(':')) return false;
  if (
    ticks.some(
      (tick) =>
        onOneRow(tick, next.box) &&
        Math.abs(next.box[0] - tick[2]) < 12 &&
        tick[3] < above.lastLine[1] + 3,
    )
  )
    return false;
  if (/^[\p{Ll}(]/u.test(next.text)) return true;
  const isUnfinished = !/[.?)]$/.test(above.text) && above.text.split(' ').length >= 3;
  return (
    isUnfinished && above.isBold === next.isBold && Math.abs(heightOf(above.lastLine) - size) < 1
  );
}

function printOf(characters: Character[], page: Page, ticks: Box[]): Print {
  const phrases = phrasesOf(characters, page);
  const captions: Caption[] = [];
  for (const phrase of phrases) {
    if (phrase.isRule || !/[\p{L}\d]/u.test(phrase.text)) continue;
    const above = captions.slice(-6).findLast((caption) => carriesOn(caption, phrase, ticks));
    if (!above) captions.push(phrase);
    else
      Object.assign(above, {
        text: `${above.text} ${phrase.text}`,
        box: unite(above.box, phrase.box),
        lastLine: phrase.box,
      });
  }
  return { captions, rules: phrases.filter(({ isRule }) => isRule).map(({ box }) => box) };
}

/** What is printed on some pages. A line that starts beside one of `ticksOn` starts a caption. */
export function readPrint(file: PdfFile, pages: Page[], ticksOn: (page: Page) => Box[] = () => []) {
  return withDocument(
    file.bytes,
    (document) =>
      new Map(
        pages.map((page) => [
          page,
          printOf(readCharacters(document, page.index), page, ticksOn(page)),
        ]),
      ),
  ).catch((cause: unknown) => {
    throw new MalformedPdf('A page cannot be read', { cause });
  });
}

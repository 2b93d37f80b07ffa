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

const OPENS_ITEM = /^\(?(\d{1,2}\.?[A-Za-z]?\d?|[A-Za-z])[.)](\s|$)|^\d{1,2}[a-z]?\s\p{Lu}\p{Ll}/u;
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
    const ahead =
      space &&
      characters
        .slice(at, at + 6)
        .map(({ text }) => text)
        .join('');
    const opensItem = /^\d/.test(ahead) && OPENS_ITEM.test(ahead);
    const isNumber = last && last.text.length < 7 && OPENS_ITEM.test(last.text);
    const reach = heightOf(box) * (isNumber ? 2.5 : opensItem ? 0.4 : 0.8);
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

/** Where a page's boxes are, since a line that has one of its own continues no other. */
export interface Places {
  ticks: Box[];
  others: Box[];
}

function carriesOn(above: Caption, next: Caption, { ticks, others }: Places): boolean {
  const size = heightOf(next.box);
  const { lastLine, text } = above;
  const drop = (lastLine[1] - next.box[3]) / size;
  const indent = Math.abs(next.box[0] - above.box[0]) / size;
  if (drop < -0.6 || drop > 0.45 || indent > 3) return false;
  const followsTick = (tick: Box) =>
    onOneRow(tick, next.box) && Math.abs(next.box[0] - tick[2]) < 12 && tick[3] < lastLine[1] + 3;
  if (OPENS_ITEM.test(next.text) || text.endsWith(':') || ticks.some(followsTick)) return false;
  if (/^[\p{Ll}(]/u.test(next.text)) return true;

  const endsRow = (line: Box, other: Box) => (box: Box) =>
    box[0] > line[2] - 3 && onOneRow(box, line) && !onOneRow(box, other);
  const isStacked = drop < 0.15 && indent < 0.2;
  if (others.some(endsRow(lastLine, next.box)) && others.some(endsRow(next.box, lastLine)))
    return false;
  const isUnfinished = isStacked || text.split(' ').length >= 3;
  const looksAlike = above.isBold === next.isBold && Math.abs(heightOf(lastLine) - size) < size / 4;
  return !/[.?)]$/.test(text) && isUnfinished && looksAlike;
}

function printOf(characters: Character[], page: Page, places: Places): Print {
  const phrases = phrasesOf(characters, page);
  const captions: Caption[] = [];
  for (const phrase of phrases) {
    if (phrase.isRule || !/[\p{L}\d]/u.test(phrase.text)) continue;
    const above = captions.slice(-6).findLast((caption) => carriesOn(caption, phrase, places));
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

/** What is printed on some pages. */
export function readPrint(
  file: PdfFile,
  pages: Page[],
  placesOn: (page: Page) => Places = () => ({ ticks: [], others: [] }),
) {
  return withDocument(
    file.bytes,
    (document) =>
      new Map(
        pages.map((page) => [
          page,
          printOf(readCharacters(document, page.index), page, placesOn(page)),
        ]),
      ),
  ).catch((cause: unknown) => {
    throw new MalformedPdf('A page cannot be read', { cause });
  });
}

import { readCharacters, type Character } from '../../../platform/pdf/characters';
import { withDocument } from '../../../platform/pdf/pdfium';
import { heightOf, transform, unite, widthOf, type Box } from '../../pdf/geometry';
import type { Page } from '../../pdf/pages';
import type { PdfFile } from '../../pdf/syntax/pdf-file';
import { MalformedPdf } from '../../pdf/syntax/values';
import { HEADING } from './words';

/** Words that are printed together: a caption, a question or a paragraph. */
export interface Caption {
  text: string;
  /** In the page's view. */
  box: Box;
  firstLine: Box;
  lastLine: Box;
  isBold: boolean;
}

export interface Print {
  captions: Caption[];
  /** Lines to write on, or to lead the eye, that are typed as underscores or dots. */
  rules: Box[];
  /** Signs that stand alone, such as a currency or the point before the cents. */
  signs: Caption[];
  /** The height of the middling line of type. */
  usualSize: number;
  isMostlyBold: boolean;
}

/** Where a page's boxes are, since words on either side of one do not belong together. */
export interface Places {
  ticks: Box[];
  others: Box[];
}

const OPENS_ITEM =
  /^\(?(\d{1,2}\.?[A-Za-z]?\d?|[A-Za-z])[.)](\s|$)|^(\d{1,2}[a-z]?|[a-z])(\s\p{Lu}\p{L}|$)/u;
const ITEM_ALONE = /^\(?(\d{1,2}\.?[A-Za-z]?\d?[.)]?|[A-Za-z][.)]|[a-z])$/;
/** Tick boxes, arrows and bullets that are typed as characters. */
const ORNAMENT = /[\p{Co}\p{Cc}\u2500-\u27bf\ufffd\ufffe[\]]/u;
/** In radians: italics may lean this much. A watermark or a note in the margin is turned further. */
const MAX_SLANT = 0.4;

export const middleOf = (box: Box) => (box[1] + box[3]) / 2;
export const centreOf = (box: Box) => (box[0] + box[2]) / 2;
export const overlap = (a: Box, b: Box) => Math.min(a[2], b[2]) - Math.max(a[0], b[0]);

/** Whether the middle of one of two boxes is within the height of the other. */
export const onOneRow = (a: Box, b: Box) =>
  Math.abs(middleOf(a) - middleOf(b)) < Math.max(heightOf(a), heightOf(b)) / 2;

export const standsOut = ({ lastLine, isBold }: Caption, { usualSize, isMostlyBold }: Print) =>
  heightOf(lastLine) > usualSize * 1.15 || (isBold && !isMostlyBold);

/** The upright characters that leave ink, each with the space before it. */
function lettersOf(characters: Character[], page: Page) {
  const turn = (page.rotation * Math.PI) / 180;
  const isBlank = ({ text }: Character) => /\s/.test(text) || ORNAMENT.test(text);
  return characters.flatMap((character, at) => {
    if (isBlank(character) || Math.abs(Math.sin(character.angle - turn)) > MAX_SLANT) return [];
    const before = characters[at - 1];
    const space = before && isBlank(before) ? ' ' : '';
    return { ...character, space, box: transform(character.box, page.toView) };
  });
}

const isRuleAt = (letters: Character[], at: number) =>
  /[_…]/.test(letters[at]?.text ?? '') ||
  [-2, -1, 0].some((from) => [0, 1, 2].every((step) => letters[at + from + step]?.text === '.'));

function phrasesOf(characters: Character[], page: Page, { ticks, others }: Places) {
  const letters = lettersOf(characters, page);
  const places = [...ticks, ...others];
  const phrases: (Caption & { isRule: boolean })[] = [];
  letters.forEach(({ text, box, space, isBold }, at) => {
    const isRule = isRuleAt(letters, at);
    const last = phrases.at(-1);
    const gap = last ? Math.max(box[0] - last.box[2], last.box[0] - box[2]) : 0;
    const ahead = letters.slice(at, at + 6).map((next) => next.space + next.text);
    const opensItem = space && /\d/.test(text) && OPENS_ITEM.test(ahead.join('').trim());
    const isNumber = last && ITEM_ALONE.test(last.text) && !/[\d$]/.test(text);
    const reach = heightOf(box) * (isRule || isNumber ? 2.5 : opensItem ? 0.4 : 0.8);
    const isParted = (place: Box) =>
      onOneRow(place, box) && centreOf(place) < box[0] && centreOf(place) > box[0] - gap;
    const carriesOn = last?.isRule === isRule && onOneRow(last.box, box) && gap < reach;
    // The captions of a row of boxes may all but touch.
    const startsOver = (place: Box) =>
      Math.abs(place[0] - box[0]) < 3 && Math.abs(place[3] - box[1]) < 6;
    const isApart = gap > heightOf(box) / 3 || last?.text.endsWith(':');
    const isNextCaption = isApart && /\p{Lu}/u.test(text) && others.some(startsOver);
    if (carriesOn && !isNextCaption && (gap < 4 || !places.some(isParted))) {
      last.text += space + text;
      last.firstLine = last.lastLine = last.box = unite(last.box, box);
      last.isBold &&= isBold;
    } else {
      phrases.push({ text, box, firstLine: box, lastLine: box, isBold, isRule });
    }
  });
  return phrases;
}

function carriesOn(above: Caption, next: Caption, { ticks, others }: Places, rules: Box[]) {
  const size = heightOf(next.box);
  const { lastLine, text } = above;
  const drop = (lastLine[1] - next.box[3]) / size;
  const indent = Math.abs(next.box[0] - above.box[0]) / size;
  const isCentred = Math.abs(centreOf(next.box) - centreOf(lastLine)) < 2;
  if (drop < -0.6 || drop > 0.5 || (indent > 3.5 && !isCentred)) return false;
  const follows = (line: Box, reach: number) => (box: Box) =>
    onOneRow(box, line) && box[0] > line[2] - 4 && box[0] < line[2] + reach;
  const opensNext = (tick: Box) =>
    onOneRow(tick, next.box) && Math.abs(next.box[0] - tick[2]) < 12 && tick[3] < lastLine[1] + 3;
  if (OPENS_ITEM.test(next.text) || text.endsWith(':') || ticks.some(opensNext)) return false;
  const hasEnded = widthOf(lastLine) < 0.6 * Math.min(widthOf(above.box), widthOf(next.box));
  const isCapital = /^\p{Lu}/u.test(next.text);
  if (hasEnded || /^(yes|no|s[ií])$/i.test(text) || (HEADING.test(text) && isCapital)) return false;
  // A line that leads to a box of its own is complete.
  const endsRow = (line: Box, other: Box, reach: number) =>
    others.some((box) => follows(line, reach)(box) && !onOneRow(box, other));
  if (rules.some(follows(lastLine, 15)) || endsRow(lastLine, next.box, 12)) return false;
  const isSameSize = Math.abs(heightOf(lastLine) - size) < size / 5;
  if (/^[\p{Ll}(]/u.test(next.text)) return isSameSize || size < heightOf(lastLine);
  if (endsRow(lastLine, next.box, Infinity) && endsRow(next.box, lastLine, Infinity)) return false;

  const isStacked = drop < 0.25 && (indent < 0.2 || isCentred);
  // A sentence may end with its line inside a paragraph, which only then is the wider one.
  const isFull = widthOf(lastLine) > Math.max(25 * size, widthOf(next.box) * 0.9);
  if (/[.?)]$/.test(text)) return isFull && isSameSize && !next.isBold && drop < 0.3;
  return (isStacked || text.split(' ').length >= 3) && isSameSize && above.isBold === next.isBold;
}

function printOf(characters: Character[], page: Page, places: Places): Print {
  const phrases = phrasesOf(characters, page, places);
  const rules = phrases.filter(({ isRule }) => isRule).map(({ box }) => box);
  const isSign = ({ text }: Caption) => !/[\p{L}\d]/u.test(text);
  const written = phrases.filter(({ isRule }) => !isRule);
  const lines = written.filter((phrase) => !isSign(phrase));
  const captions: Caption[] = [];
  let open: Caption[] = [];
  for (const line of lines.toSorted((a, b) => b.box[3] - a.box[3])) {
    open = open.filter(({ lastLine }) => lastLine[1] - line.box[3] < heightOf(lastLine));
    const above = open.findLast((caption) => carriesOn(caption, line, places, rules));
    if (above)
      Object.assign(above, {
        text: `${above.text} ${line.text}`.replace(/(?<=\p{Ll})- (?=\p{Ll})/gu, ''),
        box: unite(above.box, line.box),
        lastLine: line.box,
      });
    else for (const list of [captions, open]) list.push(line);
  }
  const sizes = captions.map(({ lastLine }) => heightOf(lastLine)).sort((a, b) => a - b);
  return {
    captions,
    rules,
    signs: written.filter(isSign),
    usualSize: sizes[sizes.length >> 1] ?? 0,
    isMostlyBold: captions.filter(({ isBold }) => isBold).length > sizes.length / 2,
  };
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

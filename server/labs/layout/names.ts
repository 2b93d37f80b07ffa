import { isKnownTest } from '@govproc/core/analytes';
import { fold } from '@govproc/core/language';
import { byCell, textOf, type Token } from './tokens';
import * as words from './vocabulary';

const LONGEST_NAME = 90;
const TIER_WORDS = [
  words.BAD_TIER,
  words.GOOD_TIER,
  words.MALE,
  words.FEMALE,
  words.PHASE,
  words.IMMUNITY,
];
const ANY_TIER_WORD = new RegExp(
  [...TIER_WORDS, words.TIER_FILLER].map(({ source }) => source).join('|'),
  'g',
);
const NOT_TESTS = [
  /@|www\.|https?:|[a-z]{3}: \S/,
  words.PAPERWORK,
  words.SENTENCE,
  words.NOT_A_NAME,
  words.NOTES,
];
const RANGE_LABEL = new RegExp(`^[^a-z]*${words.RANGE_LABEL}(?![a-z])`);

export const isKnown = (name: string) =>
  name !== '' && name.length <= LONGEST_NAME && isKnownTest(name);

/** A name without bullets, numbering, footnote marks or the colon after it. */
export function tidyName(printed: string): string {
  if (/^[a-z][^^*#]*[a-z]$/i.test(printed)) return printed;
  const name = printed
    .replace(/^(?:[^\p{L}\d%#([]+|\d{1,2}[.)] |\d{4,} |\(\*+\))+/u, '')
    .replace(/(?:[\s:;,=*@†‡_-]|\((?:[*#]*|(?:see |ver )?not[ae])\)|\s\.)+$/i, '');
  const flat = name.replaceAll('^', '');
  const unmarked = name.replace(/ ?\^[\w, ^]{1,5}$| 0\d$|[⁰¹²³]+$/, '').replaceAll('^', '');
  return unmarked !== flat && isKnown(flat) && !isKnown(unmarked) ? flat : unmarked;
}

const tidied = new WeakMap<Token[], string>();

/** Many rules ask for the name on one line. */
export function nameOf(tokens: Token[]): string {
  const name = tidied.get(tokens) ?? tidyName(textOf(tokens));
  tidied.set(tokens, name);
  return name;
}

/** "Women", "Borderline high", "Reference range": labels of a range, not tests. */
export function isRangeLabel(name: string): boolean {
  const plain = fold(name);
  if (RANGE_LABEL.test(plain)) return true;
  return (
    TIER_WORDS.some((tier) => tier.test(plain)) &&
    !/[a-z]{2}/.test(plain.replace(ANY_TIER_WORD, '')) &&
    !isKnown(name)
  );
}

/** Whether text tells how a test was done, so that the name must be elsewhere. */
export function isMethod(name: string): boolean {
  const plain = fold(name);
  if (words.METHOD_LABEL.test(plain) || words.SPECIMEN_ONLY.test(plain)) return true;
  const [opening = ''] = plain.replace(words.SPECIMEN_FIRST, '').split(/[ ,(]/, 1);
  const opensWithMethod = words.METHOD.test(opening.replace(/\b([a-z])\./g, '$1'));
  return (
    /^\([^)]*\)?$/.test(plain) ||
    (opensWithMethod && !/^calcul\S+ \S/.test(plain) && !isKnown(name))
  );
}

/** Whether text is in capitals, as a heading is, beside a name that is not. */
export const isTitle = (text: string, name: string) =>
  /^[^\p{Ll}]{5,}$/u.test(text) && /\p{Ll}/u.test(name);

/** Whether a name opens with that of a known test, as in "eGFR using creatinine". */
export const beginsAsKnown = (name: string) =>
  [1, 2, 3].some((count) => isKnown(name.split(/[ ,;(]+/, count).join(' ')));

/**
 * Whether text could name a test, be it in the table or not. Beside a number with its unit and
 * range (`isMeasured`), words such as "sex" or "weight" no longer speak against it.
 */
export function canNameTest(name: string, isMeasured = false): boolean {
  if (name.length > LONGEST_NAME || !/\p{L}/u.test(name)) return false;
  const plain = fold(name);
  const outside = plain.replace(/\(.*?\)/g, '');
  const isUnlikely = () =>
    outside.split(' ').length > 9 ||
    !/[a-z].*[a-z\d]/.test(plain) ||
    NOT_TESTS.some((kind) => kind.test(outside));
  const isOther = words.EARLIER_RESULT.test(plain) || (!isMeasured && isUnlikely());
  return isOther ? isKnown(name) : !isRangeLabel(name) && !isMethod(name);
}

/** Drops what only leads up to a known name: "Chemistry:", or an icon that OCR took for a letter. */
function withoutLeadIn(cell: Token[]): Token[] {
  const start =
    cell[0]?.kind === 'mark' && cell[0].plain.length === 1
      ? 1
      : cell.findLastIndex(({ after }) => after === 'colon');
  if (start < 1) return cell;
  const isLabel = /^(test|prueba|examen|analyte|determinacion)$/.test(cell[0]?.plain ?? '');
  const rest = cell.slice(start);
  return isLabel || (isKnown(nameOf(rest)) && !isKnown(nameOf(cell))) ? rest : cell;
}

/** Of the cells before a result, those that name the test: not its code, method or specimen. */
export function nameAmong(tokens: Token[]): Token[] {
  const undated = tokens.filter(
    ({ kind }, index) =>
      kind !== 'date' || tokens.slice(0, index).some((before) => before.kind !== 'date'),
  );
  const cells = byCell(undated).filter((cell) => /\p{L}/u.test(textOf(cell)));
  if (cells.length < 2) return withoutLeadIn(cells[0] ?? []);
  const worded = cells.filter((cell) => cell.some(({ kind }) => kind !== 'mark'));
  const [first = [], second = []] = worded;
  const gap = (second[0]?.left ?? Infinity) - (first.at(-1)?.right ?? 0);
  const mayBeOne = gap < 1.5 * (first[0]?.line.size ?? 0) && !isMethod(nameOf(second));
  const choices = mayBeOne ? [[...first, ...second], ...worded] : worded;
  return (
    choices.find((cell) => isKnown(nameOf(cell))) ??
    worded.find((cell) => !/^\S*\d{3}\S*$/.test(textOf(cell))) ??
    []
  );
}

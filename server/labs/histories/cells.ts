import { isKnownTest, recogniseUnit, specimenOf } from '@govproc/core/analytes';
import { fold } from '@govproc/core/language';
import { remembered } from '@govproc/core/remembered';
import type { Specimen, StudyValue } from '@govproc/core/studies';
import { type Cell, isPlaceholder } from '../../platform/spreadsheets';
import type { Printed } from '../layout/interpret';
import { lineOf, textIn } from '../layout/lines';
import { rangesAmong } from '../layout/ranges';
import { canBeValue, wordsOfResult } from '../layout/results';
import { isNumeric, isRange, textOf, type Token, tokensOf } from '../layout/tokens';
import { anyOf, DETECTION, IMMUNITY } from '../layout/vocabulary';

/** One result as a spreadsheet or a record gives it. */
export interface Cells {
  name: string;
  /** Text is read as it would be on a page. A number is taken as it is. */
  value: Cell;
  unit?: string;
  range?: string;
  rangeUnit?: string;
  low?: Cell;
  high?: Cell;
  mark?: string;
  specimen?: Specimen | null;
  /** What the file states in fields of its own, and so needs no reading. */
  known?: Partial<StudyValue>;
}

const NO_RESULT = new RegExp(
  `^${anyOf(`
    na|x|tbd|tnp|qns|pend(?:ing|iente)|cancel[a-z]*|en proceso|not (?:done|tested|performed|taken|measured|ordered|available)
    no (?:realizad[oa]|medid[oa]|disponible|data)|sin (?:datos?|resultado)|missing|skipped
  `)}$`,
);
const SAYS_NO = /^(?:no|false|falso|0|none|good|bien|fine|average|on track|final)$/;
const SAYS_YES = /^(?:y|yes|si|true|verdadero|1|x)$/;
const UNIT_WORDS = /^(?:pct|percent|perc)$/i;

/** The tokens of a cell, as if it were a line on a page. */
export const tokensIn = remembered(5000, (text: string): Token[] => {
  const tidy = text
    .slice(0, 400)
    .replace(/(?<=\d)\.\.(?=\d)/g, ' - ')
    .replace(/(?<=^[<>]? ?\d{1,3}(?: \d{3})*) (?=\d{3}(?!\d))/g, '')
    .replaceAll('\n', '; ');
  const origin = { x: 0, y: 0 };
  return tokensOf(
    lineOf([{ text: tidy, left: 0, right: 1, y: 0, size: 1, seenAt: [origin, origin] }], 1),
  );
});

const isUnit = (text: string) => /^(?:s|.{2,}|%)$/.test(text) && !!recogniseUnit(text)?.label;

/** Takes the unit and the range out of "Glucose (mg/dL) [70-99]", "LDL, mg/dL" or "ldl_mg_dl". */
export const splitName = remembered(
  5000,
  (title: string): Pick<Cells, 'name' | 'unit' | 'range'> => {
    const [, before = '', inside = ''] =
      /^(.+?)\s*[([]((?:[^()[\]]|\[\w+\])+)[)\]]$/.exec(title) ?? [];
    if (isUnit(inside)) return { ...splitName(before), unit: inside };
    const tokens = tokensIn(inside);
    if (tokens.some(isRange) && tokens.every(({ kind }) => /range|limit|unit/.test(kind))) {
      const unit = tokens.find(({ kind }) => kind === 'unit');
      return { ...(unit && { unit: textIn(unit) }), ...splitName(before), range: inside };
    }
    for (const { index } of title.matchAll(/[,\s_]+(?=\S)/g)) {
      const ending = title.slice(index).replace(/^[,\s_]+/, '');
      const unit = ending
        .replace(UNIT_WORDS, '%')
        .replace(/_(?:per_)?/g, '/')
        .replace(/^([mnpuµ]?(?:g|mol|eq|i?u))([dm]?l)$/i, '$1/$2');
      if (index > 0 && /[/%]/.test(unit) && isUnit(unit))
        return { name: title.slice(0, index), unit };
    }
    return title.endsWith('%') ? { name: title, unit: '%' } : { name: title };
  },
);

export const namesTest = (title: string) =>
  title !== '' && title.length < 200 && isKnownTest(splitName(title).name);

/** Twelve digits drop the noise of binary fractions, which a formula leaves in a cell. */
export function exactly(number: number | string): Pick<StudyValue, 'value' | 'digits'> {
  const value = Number(Number(number).toPrecision(12));
  return {
    value,
    digits: typeof number === 'string' && !/e/i.test(number) ? number : String(value),
  };
}

function rangeText({ range, low = '', high = '' }: Cells): string {
  if (range && !isPlaceholder(range)) return range;
  const [from, to] = [low, high].map((end) => (isPlaceholder(String(end)) ? '' : String(end)));
  if (from && to) return `${from} - ${to}`;
  return from ? from.replace(/^(?=[-\d.,])/, '>=') : (to ?? '').replace(/^(?=[-\d.,])/, '<=');
}

/** Ends that were stored as numbers, or the words of a reference that has no range. */
function referenceOf(cells: Cells, text: string, ranges: Printed['ranges']): Partial<StudyValue> {
  const ends = [cells.low, cells.high].map((end) => (end === '' ? undefined : end));
  const areNumbers =
    ends.some((end) => end !== undefined) && ends.every((end) => typeof end !== 'string');
  if (text !== cells.range && areNumbers && text) {
    const [refLow = null, refHigh = null] = ends.map((end) =>
      end === undefined ? null : exactly(end).value,
    );
    return { refLow, refHigh, refText: null };
  }
  return text && ranges.length === 0 ? { refText: text.slice(0, 200) } : {};
}

/** A cell under "Flag", as the lab's mark or as its word for the result. */
function markOf(text = ''): Pick<Printed, 'mark' | 'verdict'> {
  const plain = fold(text);
  if (isPlaceholder(text) && !text.includes('*')) return { mark: null };
  if (DETECTION.test(plain) || IMMUNITY.test(plain)) return { mark: null, verdict: text };
  return { mark: SAYS_NO.test(plain) ? null : SAYS_YES.test(plain) ? '*' : text };
}

/** A result ready to be interpreted, and whether its cell says more than we can place. */
export function printedOf(cells: Cells): (Printed & { isOdd: boolean }) | undefined {
  const { value, known } = cells;
  const text = String(value);
  if (isPlaceholder(text) || NO_RESULT.test(fold(text))) return undefined;
  const isExact = typeof value === 'number' || /^-?\d(?:\.\d+)?e[-+]?\d+$/i.test(text);
  const tokens = isExact ? [] : tokensIn(text);
  const first = tokens.find(({ kind }) => kind !== 'mark');
  const number = first && canBeValue(first) ? first : undefined;
  const others = tokens.filter((token) => token !== first);
  const words = wordsOfResult(tokens);

  // Where there is a column of units, the name keeps its brackets.
  const titled = cells.unit ? { name: cells.name } : splitName(cells.name);
  const ownUnit = tokens.find(({ kind }) => kind === 'unit');
  const range = rangeText(cells) || (titled.range ?? '');
  const ranges = rangesAmong(range ? tokensIn(range) : number ? others : [], false);
  const rangeUnit = ranges.find((found) => found.unit)?.unit;
  const usualUnit = cells.unit || titled.unit;
  const unit = ownUnit ?? usualUnit ?? rangeUnit;
  const marks = others.filter(
    (token) => token.kind === 'mark' && (number || !words.includes(token)),
  );
  const inWords = !isExact && !number && (tokens.length > 6 ? text : textOf(words) || text);
  const verdict = number && others.find(({ kind }) => kind === 'finding');
  return {
    name: titled.name.slice(0, 200),
    unit: (typeof unit === 'object' ? textIn(unit) : (unit ?? '')).slice(0, 40),
    specimen:
      cells.specimen ??
      (specimenOf(titled.name) === 'urine' && !isKnownTest(titled.name) ? 'urine' : null),
    code: known?.code,
    number,
    line: ranges[0]?.range.line,
    ranges,
    // A range with no unit is in its row's or column's, whatever one cell says.
    rangeUnit: cells.rangeUnit ?? (rangeUnit ? textIn(rangeUnit) : range ? usualUnit : undefined),
    ...(verdict && { verdict: textIn(verdict) }),
    ...markOf(marks.length > 0 ? marks.map(textIn).join(' ') : cells.mark),
    known: {
      ...(isExact && exactly(value)),
      ...(inWords && { text: inWords }),
      ...referenceOf(cells, range, ranges),
      ...known,
    },
    isOdd: number
      ? others.some((token) => isNumeric(token) && !isRange(token))
      : first?.kind === 'date' || (first?.kind === 'word' && /\d/.test(text)),
  };
}

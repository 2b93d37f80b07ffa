import { convert, identify, questionValue, recogniseUnit } from '@govproc/core/analytes';
import {
  type DoubtReason,
  doubtsAbout,
  type ExtractedValue,
  type Reference,
} from '@govproc/core/extraction';
import {
  ambiguousMark,
  commonMark,
  type DecimalMark,
  numberOf,
  otherMark,
} from '@govproc/core/forms';
import { fold } from '@govproc/core/language';
import { type Comparator, meaningOfMark, standingOf, type StudyValue } from '@govproc/core/studies';
import { chooseRange } from './choose-range';
import { type Line, textIn } from './lines';
import type { Patient } from './patient';
import type { LabelledRange } from './ranges';
import { NO_REFERENCE, referenceOf } from './tiers';
import { textOf, type Token } from './tokens';

export type Test = Pick<StudyValue, 'name' | 'unit' | 'specimen'>;

/** All that is printed of one result, on a page, in a spreadsheet or in a record. */
export interface Printed extends Test {
  /** The LOINC code that the file gives. */
  code?: string | null;
  /** A number or a limit that is still to be read. */
  number?: Token;
  /** The line of the result. A range on it is likelier to be its own than one under it. */
  line?: Line;
  ranges: LabelledRange[];
  /** The unit of the ranges, where the file gives them one of their own. */
  rangeUnit?: string;
  /** What needs no reading: words, and numbers that were stored as numbers. */
  known?: Partial<StudyValue>;
  mark: string | null;
  /** The lab's word for what a number means: "Immune", "Positive". */
  verdict?: string;
}

export interface Habits {
  patient: Patient;
  /** The decimal mark of the file as a whole. */
  mark?: DecimalMark;
}

export type Interpreted = Omit<ExtractedValue, 'section' | 'page' | 'strip'>;

const INCLUSIVE =
  /^no|[=≤≥&]|adelante|igual|equal|up ?to|hasta|max|min|at ?least|desde|\d ?(?:\S+ )?(?:or|and|o|y)/;

export const numbersIn = (token?: Token) =>
  [token?.low, token?.high].filter((number) => number !== undefined);

/** Reads a number, taking the mark in one such as 1.250 as decimal or as grouping. */
function read(text: string, asDecimal: boolean): number {
  const mark = ambiguousMark(text) ?? '.';
  return numberOf(text, asDecimal ? mark : otherMark(mark));
}

function numberIn(text: string, asDecimal: boolean) {
  const value = read(text, asDecimal);
  const figures = (number: string) => number.replace(/\D/g, '').replace(/^0+/, '');
  const fixed = value.toFixed(/[.,](\d+)$/.exec(text)?.[1]?.length ?? 0);
  return { value, digits: figures(fixed) === figures(text) ? fixed : String(value) };
}

/**
 * Whether a row's numbers such as 1.250 are decimals. Its other numbers come first, then what is
 * possible for the test, since many labs write 7.300 cells beside 14.1 grams.
 */
function decimalsIn(test: Test, numbers: string[], usual?: DecimalMark) {
  const [open, ...alike] = numbers.filter(ambiguousMark);
  if (!open) return { asDecimal: true, isSettled: true };
  const by = (mark?: DecimalMark) => mark && mark === ambiguousMark(open);
  const possible = [true, false].filter(
    (way) => !questionValue({ ...test, value: read(open, way) }),
  );
  const isCellCount = recogniseUnit(test.unit)?.label === '/µL';
  const likely = isCellCount ? false : possible.length === 1 ? possible[0] : undefined;
  const hasContext = usual !== undefined || alike.length > 0;
  const settled = by(commonMark(numbers)) ?? (hasContext ? (likely ?? by(usual)) : undefined);
  return { asDecimal: settled ?? likely ?? true, isSettled: settled !== undefined };
}

function rangeOf(range: Token, asDecimal: boolean): Reference {
  const [refLow = null, refHigh = null] = [range.low, range.high].map((end) =>
    end === undefined ? null : read(end, asDecimal),
  );
  if (refLow !== null && refHigh !== null && refLow > refHigh) return NO_REFERENCE;
  const isStrict = range.kind === 'limit' && !INCLUSIVE.test(range.plain);
  return {
    refLow,
    refHigh,
    refLowStrict:
      refLow !== null && (isStrict || (/^>(?!=)/.test(range.plain) && range.kind === 'range')),
    refHighStrict:
      refHigh !== null && (isStrict || (/.<(?!=)/.test(range.plain) && range.kind === 'range')),
    refText: range.plain ? textIn(range).replace(/\s+/g, ' ') : null,
    category: null,
  };
}

/** A dash set apart from its number is a minus only for a test whose range goes below zero. */
function signedNumber(value: Token, range?: Token): string {
  const hasDash = value.line.plain.endsWith('\t- ', value.from);
  return (hasDash && range?.low?.startsWith('-') ? '-' : '') + numbersIn(value)[0];
}

function comparatorOf({ kind, plain, high }: Token): Comparator | null {
  if (kind !== 'limit') return null;
  return `${high === undefined ? '>' : '<'}${INCLUSIVE.test(plain) ? '=' : ''}`;
}

/** An H, L or * that the value and range do not bear out: one of the three may be misread. */
function markDisagrees(result: StudyValue): boolean {
  const { value, refLow, refHigh, mark } = result;
  if (value === null || value === refLow || value === refHigh) return false;
  const [meaning, standing] = [meaningOfMark(mark), standingOf({ ...result, mark: null })];
  if (!/within|high|low/.test(standing)) return false;
  if (meaning === 'high' || meaning === 'low') return standing !== meaning;
  return standing === 'within' && /^[*#]+$/.test(mark ?? '');
}

/** Whether a range suits the same test in the other of blood and urine, and not in this one. */
function suitsOtherSpecimen(result: StudyValue): boolean {
  if (result.refHigh === null) return false;
  // The body holds the blood steady, and lets the urine vary.
  const isNarrow = (result.refLow ?? 0) > 0.6 * result.refHigh;
  const inBlood = identify({ ...result, specimen: null })?.specimen === 'blood';
  if (result.specimen === 'urine' && isNarrow && inBlood) return true;
  const usual = { ...result, ...NO_REFERENCE, value: ((result.refLow ?? 0) + result.refHigh) / 2 };
  if (!questionValue(usual)) return false;
  const other = { ...usual, specimen: result.specimen === 'urine' ? null : ('urine' as const) };
  return ![null, identify(usual)].includes(identify(other)) && !questionValue(other);
}

/** A range in the unit of its result. One that does not convert keeps only its words. */
function inOwnUnit(result: StudyValue, rangeUnit = ''): Partial<Reference> {
  const { unit, refLow, refHigh, refText } = result;
  const areKnown = [unit, rangeUnit].every((each) => recogniseUnit(each)?.label);
  if (!areKnown || (refLow ?? refHigh) === null) return {};
  const converted = (limit: number) => convert(identify(result), limit, rangeUnit, unit);
  if (converted(1) === 1) return {};
  if (converted(1) === null) {
    const words = refText ?? (refHigh === null ? `>=${refLow}` : `${refLow ?? 0} - ${refHigh}`);
    return { ...NO_REFERENCE, refText: `${words} (${rangeUnit})`.slice(0, 200) };
  }
  const end = (limit: number | null) => limit && Number(converted(limit)?.toPrecision(4));
  return { refLow: end(refLow), refHigh: end(refHigh), refText: null };
}

/** Many labs print a urine's density of 1.025 as 1025, which is grams a litre, with no unit. */
function impliedUnit(result: StudyValue): string {
  const { value, refLow, refHigh } = result;
  if (result.unit || identify(result)?.key !== 'urine_specific_gravity') return result.unit;
  const areInGrams = [value ?? 0, refLow, refHigh].every((own) => own === null || own >= 1000);
  return areInGrams && !questionValue({ ...result, unit: 'g/L' }) ? 'g/L' : '';
}

/** The value that a printed result stands for, with the doubts that hold wherever it came from. */
export function interpret(printed: Printed, habits: Habits) {
  const { name, unit, specimen, number: token, known, verdict } = printed;
  const candidates = chooseRange(printed.ranges, habits.patient, printed.line);
  const { range } = candidates.chosen ?? {};
  const number = token ? signedNumber(token, range) : '';
  const { asDecimal, isSettled } = decimalsIn(printed, [number, ...numbersIn(range)], habits.mark);
  const isFound = /^(?:positiv|reactiv|detect)/.test(fold(verdict ?? ''));
  const bare: StudyValue = {
    name,
    ...(number ? numberIn(number, asDecimal) : { value: null, digits: null }),
    text: null,
    comparator: token ? comparatorOf(token) : null,
    unit,
    ...NO_REFERENCE,
    mark: printed.mark?.slice(0, 40) ?? null,
    specimen,
    code: null,
    ...known,
  };
  const { choices, ...reference } = referenceOf(
    bare,
    candidates,
    (each) => rangeOf(each, asDecimal),
    verdict,
  );
  const asPrinted = { ...bare, ...reference, ...(!reference.category && known) };
  const value = {
    ...asPrinted,
    ...inOwnUnit(asPrinted, printed.rangeUnit),
    unit: impliedUnit(asPrinted),
  };
  if (isFound && !value.category) value.mark ??= verdict ?? null;

  const mark = isSettled ? undefined : ambiguousMark(number);
  const isOtherSpecimen = suitsOtherSpecimen(value);
  const doubts: (DoubtReason | false)[] = [
    mark !== undefined && 'ambiguous_number',
    token?.kind === 'number' && /[a-z]/i.test(textOf([token])) && 'letter_in_number',
    isOtherSpecimen && 'unsure_specimen',
    ...doubtsAbout(value).filter((doubt) => doubt === 'missing_unit' || !(mark || isOtherSpecimen)),
    range !== undefined && rangeOf(range, asDecimal) === NO_REFERENCE && 'hard_to_read',
    printed.ranges.length === 1 && markDisagrees(value) && 'mark_disagrees',
    choices.length > 0 && 'several_ranges',
  ];
  const { refLow, refHigh } = range && !value.category ? rangeOf(range, !asDecimal) : value;
  const interpreted: Interpreted = {
    ...value,
    doubts: doubts.filter((doubt) => doubt !== false),
    valueChoices: mark ? [read(number, mark === '.'), read(number, mark === ',')] : [],
    otherReading: mark ? { ...numberIn(number, !asDecimal), refLow, refHigh } : null,
    rangeChoices: choices,
  };
  return { interpreted, range };
}

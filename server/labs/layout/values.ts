import { identify, questionValue, recogniseUnit } from '@govproc/core/analytes';
import type { DoubtReason, ExtractedValue } from '@govproc/core/extraction';
import { fold } from '@govproc/core/language';
import { type Comparator, type StudyValue, UNRECORDED } from '@govproc/core/studies';
import type { Word } from '../pages/word';
import { CONVINCING, type Finding } from './evidence';
import { confidenceIn, textIn, wordsIn } from './lines';
import { mendName, mendUnit, restoreAccents } from './misreadings';
import { isKnown } from './names';
import { ambiguousMark, commonMark, type DecimalMark, numberOf, otherMark } from './numbers';
import type { Patient } from './patient';
import { chooseRange, printedLabel } from './ranges';
import { textOf, type Token } from './tokens';
import { HIGH_MARK, LOW_MARK } from './vocabulary';

/** A value, with the words on the page that it was read from. */
export type ReadValue = Omit<ExtractedValue, 'strip'> & { source: Word[] };

export interface Habits {
  patient: Patient;
  /** The decimal mark of the report as a whole. */
  mark?: DecimalMark;
}

const SURE = 0.9;
const FAIRLY_SURE = 0.6;
const MARKS = { high: new RegExp(`^${HIGH_MARK}$`), low: new RegExp(`^${LOW_MARK}$`) };

export const numbersIn = (token?: Token) =>
  [token?.low, token?.high].filter((number) => number !== undefined);

type Test = Pick<StudyValue, 'name' | 'unit' | 'specimen'>;

/** Reads a number, taking the mark in one such as 1.250 as decimal or as grouping. */
function read(text: string, asDecimal: boolean): number {
  const mark = ambiguousMark(text) ?? '.';
  return numberOf(text, asDecimal ? mark : otherMark(mark));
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

function endsOf(range: Token | undefined, asDecimal: boolean) {
  const [refLow = null, refHigh = null] = [range?.low, range?.high].map((end) =>
    end === undefined ? null : read(end, asDecimal),
  );
  const isBackwards = refLow !== null && refHigh !== null && refLow > refHigh;
  return isBackwards ? { refLow: null, refHigh: null } : { refLow, refHigh };
}

/** A dash set apart from its number is a minus only for a test whose range goes below zero. */
function signedNumber(value: Token, range?: Token): string {
  const hasDash = value.line.plain.endsWith('\t- ', value.from);
  return (hasDash && range?.low?.startsWith('-') ? '-' : '') + numbersIn(value)[0];
}

function comparatorOf({ kind, plain, high }: Token): Comparator | null {
  if (kind !== 'limit') return null;
  return `${high === undefined ? '>' : '<'}${/[=≤≥]|igual|equal/.test(plain) ? '=' : ''}`;
}

/** An H or L that the value and range do not bear out: one of the three was misread. */
function markDisagrees({ result }: Finding, { value, refLow, refHigh }: StudyValue): boolean {
  const has = (pattern: RegExp) =>
    result.beside.some(({ kind, plain }) => kind === 'mark' && pattern.test(plain));
  if (value === null || (refLow === null && refHigh === null)) return false;
  return (
    (has(MARKS.high) && value < (refHigh ?? 0)) || (has(MARKS.low) && value > (refLow ?? Infinity))
  );
}

const isFromOcr = ({ line }: Token) => line.words[0]?.confidence !== undefined;

function testOf({ name, unit, value, row: { specimen } }: Finding): Test {
  const printed = unit ? textIn(unit).slice(0, 40) : '';
  return isFromOcr(value)
    ? { name: restoreAccents(mendName(name)), unit: mendUnit(printed), specimen }
    : { name, unit: printed, specimen };
}

function isHardToRead({ row, name, value, unit }: Finding, test: Test, range?: Token): boolean {
  if (!isFromOcr(value)) return false;
  if (fold(name) !== fold(test.name) || (test.unit && !recogniseUnit(test.unit))) return true;
  const isNameClear = () =>
    row.name.flat().every((token) => confidenceIn(token, /[a-z\d]/) >= SURE);
  return (
    confidenceIn(value, /\w/) < SURE ||
    (range !== undefined && confidenceIn(range, /\d/) < FAIRLY_SURE) ||
    (isKnown(name) ? unit !== undefined && !identify(test) && !test.specimen : !isNameClear())
  );
}

export function valueOf(finding: Finding, { patient, mark: usual }: Habits): ReadValue {
  const { row, result, value: token, evidence } = finding;
  const test = testOf(finding);
  const { chosen, choices } = chooseRange(finding.ranges, patient, token);
  const printed = result.isNumber ? signedNumber(token, chosen?.range) : '';
  const { asDecimal, isSettled } = decimalsIn(test, [printed, ...numbersIn(chosen?.range)], usual);
  const { refLow, refHigh } = endsOf(chosen?.range, asDecimal);
  const value: StudyValue = {
    ...UNRECORDED,
    name: test.name,
    unit: test.unit,
    specimen: test.specimen,
    value: result.isNumber ? read(printed, asDecimal) : null,
    text: result.isNumber ? null : textOf(result.value).slice(0, 200),
    comparator: result.isNumber ? comparatorOf(token) : null,
    refLow,
    refHigh,
  };

  const isAmbiguous = !isSettled && ambiguousMark(printed) !== undefined;
  const lostRange = chosen !== undefined && value.refLow === null && value.refHigh === null;
  const doubts: (DoubtReason | false | undefined)[] = [
    isAmbiguous ? 'ambiguous_number' : questionValue(value)?.reason,
    (lostRange || isHardToRead(finding, test, chosen?.range)) && 'hard_to_read',
    finding.ranges.length === 1 && markDisagrees(finding, value) && 'mark_disagrees',
    result.isNumber &&
      (result.hasRival || evidence < CONVINCING || (row.isInNotes && !chosen)) &&
      'unsure_layout',
    choices.length > 0 && 'several_ranges',
  ];
  const shown = [
    ...row.name.flat(),
    ...result.value,
    ...result.beside,
    finding.unit,
    chosen?.range,
  ];
  return Object.assign(value, {
    doubts: doubts.filter((doubt) => typeof doubt === 'string'),
    valueChoices: isAmbiguous ? [read(printed, asDecimal), read(printed, !asDecimal)] : [],
    rangeChoices: choices.map((each) => ({
      label: printedLabel(each),
      ...endsOf(each.range, asDecimal),
    })),
    section: row.section,
    page: row.line.page,
    source: [...new Set(shown.flatMap((span) => (span ? wordsIn(span) : [])))],
  });
}

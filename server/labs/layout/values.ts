import { identify, recogniseUnit } from '@govproc/core/analytes';
import type { DoubtReason, ExtractedValue } from '@govproc/core/extraction';
import { fold } from '@govproc/core/language';
import type { Word } from '../pages/word';
import { wordsAfterCount } from './descriptions';
import { CONVINCING, type Finding } from './evidence';
import { type Habits, interpret, type Test } from './interpret';
import { mayBeJoined } from './joined-names';
import { leftOfName, wholeUnit } from './leftovers';
import { confidenceIn, wordsIn } from './lines';
import { marksOf } from './marks';
import { mendName, mendUnit, restoreAccents } from './misreadings';
import { isKnown } from './names';
import { type LabelledRange, referenceWords } from './ranges';
import { withRangeOfEnds } from './results';
import { isGauge } from './rows';
import { isUsualInUrine, mayBeFromStrip, specimenFor } from './setting';
import { isRange, textOf, type Token } from './tokens';
import { HANDLING, OF_THE_BODY } from './vocabulary';

/** A value, with the words on the page that it was read from. The result's own come first. */
export type ReadValue = Omit<ExtractedValue, 'strip'> & { source: Word[] };

const SURE = 0.9;
const FAIRLY_SURE = 0.6;

const isFromOcr = ({ line }: Token) => line.words[0]?.confidence !== undefined;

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

function mayBeNoResult({ row, result, name, unit, evidence }: Finding, range?: Token): boolean {
  if (!result.isNumber) return HANDLING.test(fold(textOf(result.value)));
  const isOfBody = OF_THE_BODY.test(fold(name)) && !isKnown(name) && !unit?.plain.includes('/');
  return result.hasRival || evidence < CONVINCING || (!range && (row.isInNotes || isOfBody));
}

/** The numbers under a gauge. They are its range, unless they are the ends of its scale. */
function gaugeOf({ row, ranges }: Finding): LabelledRange | undefined {
  const [low, high] = row.below[0] && isGauge(row.below[0]) ? row.below[0].tokens : [];
  const [range] = ranges.length === 0 ? withRangeOfEnds([], low, high) : [];
  return range && { range, label: [] };
}

/** `names` holds every run of words that was taken for the name of a test. */
export function valueOf(finding: Finding, habits: Habits, names: Set<Token[]>): ReadValue {
  const { row, result, value } = finding;
  const unit = wholeUnit(finding);
  const named = isFromOcr(value)
    ? { name: restoreAccents(mendName(finding.name)), unit: mendUnit(unit.text.slice(0, 40)) }
    : { name: finding.name, unit: unit.text.slice(0, 40) };
  // A test's own name says nothing of the tests that follow it.
  const isHeaded = !row.testHeading || !names.has(row.testHeading);
  const { specimen, isOpen } = specimenFor(named, isHeaded ? row : { ...row, specimen: null });
  const test = { ...named, specimen };

  const gauge = result.isNumber ? gaugeOf(finding) : undefined;
  const ranges = gauge ? [gauge] : finding.ranges;
  const expected = ranges.length === 0 || !result.isNumber ? referenceWords(row, result) : [];
  const refText = textOf(expected)
    .replace(/^[([](.*)[)\]]$|^([^([]*)[)\]]$/, '$1$2')
    .slice(0, 200);
  const { tokens: marks, mark, verdict } = marksOf(finding, expected);
  const { interpreted, range } = interpret(
    {
      ...test,
      number: result.isNumber ? value : undefined,
      line: value.line,
      ranges,
      known: {
        ...(!result.isNumber && { text: textOf(result.value).slice(0, 200) }),
        ...(refText && !expected.some(isRange) && { refText }),
      },
      mark,
      verdict,
    },
    habits,
  );

  const { refLow, refHigh, refLowStrict, refHighStrict, refText: words, category } = interpreted;
  const reference = { refLow, refHigh, refLowStrict, refHighStrict, refText: words, category };
  const left = [
    ...leftOfName(finding, names),
    ...wordsAfterCount(finding),
    ...(unit.isLeft ? unit.rest : []),
  ];
  const doubts: (DoubtReason | false)[] = [
    ...interpreted.doubts,
    isHardToRead(finding, test, range) && 'hard_to_read',
    mayBeNoResult(finding, range) && 'unsure_layout',
    left.length > 0 && 'leftover_text',
    mayBeJoined(finding, named.name) && 'unsure_name',
    ((isOpen && (result.isNumber || !isUsualInUrine(named))) ||
      mayBeFromStrip(named, result.isNumber ? fold(refText) : value.plain, row)) &&
      'unsure_specimen',
    gauge !== undefined && 'several_ranges',
  ];
  const isOnRow = ({ line }: Token) => Math.abs(line.y - value.line.y) < 8 * line.size;
  const shown = [
    ...result.value,
    ...[...row.name.flat(), ...result.beside, ...unit.rest, finding.unit, range].filter(
      (token) => token !== undefined && isOnRow(token),
    ),
    ...marks,
    ...left,
  ];
  return {
    ...interpreted,
    doubts: [...new Set(doubts)].filter((doubt) => doubt !== false),
    rangeChoices: gauge
      ? [{ ...reference, label: `${gauge.range.low} - ${gauge.range.high}` }]
      : interpreted.rangeChoices,
    section: row.section,
    page: row.line.page,
    source: [...new Set(shown.flatMap((span) => (span ? wordsIn(span) : [])))],
  };
}

import {
  type ComparedResult,
  type ComparisonRow,
  isConverted,
  type Point,
  type StudyValue,
} from '../studies';
import { buildSeries } from './build-series';
import type { Choices } from './choices';
import { plainName } from './place';
import type { StudyResults } from './points';

type Sides = Pick<ComparisonRow, 'earlier' | 'later'>;

/** A test printed several times in a study, as in a tolerance curve, pairs up in printed order. */
function pairUp(earlier: ComparedResult[], later: ComparedResult[]): Sides[] {
  return Array.from({ length: Math.max(earlier.length, later.length) }, (_, index) => ({
    earlier: earlier[index] ?? null,
    later: later[index] ?? null,
  }));
}

function numbersOf(study: StudyResults, points: Point[]): ComparedResult[] {
  return points
    .filter(({ studyId }) => studyId === study.id)
    .map((point) => ({
      value: point.value,
      text: null,
      comparator: point.comparator,
      flag: point.flag,
      converted: isConverted(point),
    }));
}

function wordRows(earlier: StudyValue[], later: StudyValue[]): ComparisonRow[] {
  const tests = new Map<string, { name: string; sides: [ComparedResult[], ComparedResult[]] }>();
  [earlier, later].forEach((values, side) => {
    for (const printed of values.filter(({ value }) => value === null)) {
      const test = tests.get(plainName(printed)) ?? { name: printed.name, sides: [[], []] };
      test.sides[side]?.push({
        value: null,
        text: printed.text,
        comparator: null,
        flag: 'unknown',
        converted: false,
      });
      tests.set(plainName(printed), test);
    }
  });
  return [...tests.values()].flatMap(({ name, sides }) =>
    pairUp(...sides).map((pair) => ({
      seriesKey: null,
      names: { en: name, es: name },
      unit: '',
      ...pair,
    })),
  );
}

/** Two studies side by side, each test on one row and in one unit. */
export function compareStudies(
  earlier: StudyResults,
  later: StudyResults,
  choices: Choices,
): ComparisonRow[] {
  const numberRows = buildSeries([earlier, later], choices).flatMap(
    ({ key, names, unit, points }) =>
      pairUp(numbersOf(earlier, points), numbersOf(later, points)).map((pair) => ({
        seriesKey: key,
        names,
        unit,
        ...pair,
      })),
  );
  return [...numberRows, ...wordRows(earlier.values, later.values)];
}

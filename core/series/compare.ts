import type { ComparedResult, ComparisonRow, Series } from '../studies';
import { buildSeries } from './build-series';
import { type Choices, isSplitOff } from './choices';
import { plainName } from './place';
import type { StudyResults } from './points';

/** A test printed several times in a study, as in a tolerance curve, pairs up in printed order. */
function rowsOf(series: Series, earlierId: string): ComparisonRow[] {
  const results = series.points.map((point) => ({
    ...point,
    unit: series.inWords ? point.printed.unit : series.unit,
  }));
  const earlier = results.filter(({ studyId }) => studyId === earlierId);
  const later = results.slice(earlier.length);
  return Array.from({ length: Math.max(earlier.length, later.length) }, (_, index) => ({
    seriesKey: series.key,
    names: series.names,
    unit: series.unit,
    earlier: earlier[index] ?? null,
    later: later[index] ?? null,
    comparable: true,
  }));
}

/** What a test is known by, whatever its unit. */
function identitiesOf({ key, analyteKey, specimen }: Series, { printed }: ComparedResult) {
  if (isSplitOff(key)) return [];
  return [plainName({ name: printed.name, specimen }), ...(analyteKey ? [`#${analyteKey}`] : [])];
}

/**
 * Two studies side by side, each test on one row. The row is in one unit, unless the test was done
 * in two that do not convert, or once in words.
 */
export function compareStudies(
  earlier: StudyResults,
  later: StudyResults,
  choices: Choices,
): ComparisonRow[] {
  const rows = buildSeries([earlier, later], choices).flatMap((series) =>
    rowsOf(series, earlier.id).map((row) => ({ row, series })),
  );
  const alone = (side: 'earlier' | 'later') =>
    rows.flatMap(({ row, series }) => {
      const result = row.earlier && row.later ? null : row[side];
      return result ? [{ row, identities: identitiesOf(series, result) }] : [];
    });
  const unpaired = alone('earlier');
  const absorbed = new Set<ComparisonRow>();
  for (const { row, identities } of alone('later')) {
    const other = unpaired.find(
      (one) => !absorbed.has(one.row) && one.identities.some((name) => identities.includes(name)),
    );
    if (!other) continue;
    row.earlier = other.row.earlier;
    row.comparable = false;
    absorbed.add(other.row);
  }
  return rows.map(({ row }) => row).filter((row) => !absorbed.has(row));
}

import {
  type Analyte,
  analyteByKey,
  convert,
  identify,
  measureOf,
  recogniseUnit,
} from '@govproc/core/analytes';
import type { Language } from '@govproc/core/language';
import {
  type Flag,
  flagOf,
  isOutOfRange,
  OVERVIEW_POINTS,
  type Point,
  type Series,
  shown,
  type Study,
  type StudyValue,
} from '@govproc/core/studies';
import { allSeries, ownStudy } from '../health';
import { type Context, sha256 } from '../platform';

/** One result of a study, with all that a reading or a report may say about it. */
export interface Finding extends Omit<StudyValue, 'name' | 'specimen'> {
  names: Record<Language, string>;
  analyteKey: string | null;
  flag: Flag;
  /** The newest results up to this study's own, in this result's unit. */
  history: Point[];
  previous: Pick<Point, 'date' | 'value' | 'comparator' | 'flag'> | null;
}

export interface Findings {
  study: Study;
  /** Those out of range first, and otherwise as printed. */
  findings: Finding[];
  /** Changes when the study does, or an earlier result that is quoted. */
  fingerprint: string;
}

function historyOf(study: Study, series: Series, analyte: Analyte | null, unit: string): Point[] {
  const end = series.points.findLastIndex(({ studyId }) => studyId === study.id) + 1;
  const limit = (number: number | null) => number && convert(analyte, number, series.unit, unit);
  return series.points.slice(Math.max(0, end - OVERVIEW_POINTS), end).flatMap((point) => {
    const value = convert(analyte, point.printed.value, point.printed.unit, unit);
    if (value === null) return [];
    return { ...point, value, refLow: limit(point.refLow), refHigh: limit(point.refHigh) };
  });
}

function previousIn(history: Point[]): Finding['previous'] {
  const [own, before, older] = history.toReversed();
  // A test printed several times in a study, as in a tolerance curve, has no one result to compare.
  if (!before || before.studyId === own?.studyId || before.studyId === older?.studyId) return null;
  const { date, value, comparator, flag, printed } = before;
  return { date, comparator, flag, value: shown(value, value !== printed.value) };
}

function findingOf(study: Study, printed: StudyValue, series: Series | undefined): Finding {
  const { name, specimen, ...result } = printed;
  // The series carries the person's own merges and splits, which outrank our reading of a name.
  const analyte = series ? analyteByKey(series.analyteKey) : identify(printed);
  const history = series
    ? historyOf(study, series, analyte ?? identify(printed), printed.unit)
    : [];
  // "mil/µL" is a thousand or a million, by the test. A voice cannot tell, so it is written out.
  const { label } = measureOf(analyte, printed.unit);
  const isAmbiguous = (recogniseUnit(printed.unit)?.label ?? label) !== label;
  return {
    ...result,
    history,
    unit: isAmbiguous ? label : printed.unit,
    names: analyte?.names ?? { en: name, es: name },
    analyteKey: analyte?.key ?? null,
    flag: flagOf(printed),
    previous: previousIn(history),
  };
}

export function findingsOf(study: Study, series: Series[]): Finding[] {
  const byKey = new Map(series.map((one) => [one.key, one]));
  return study.values
    .map((printed, index) => findingOf(study, printed, byKey.get(study.seriesKeys[index] ?? '')))
    .sort((a, b) => Number(isOutOfRange(b.flag)) - Number(isOutOfRange(a.flag)));
}

export async function gatherFindings(
  ctx: Context,
  userId: string,
  studyId: string,
): Promise<Findings> {
  const study = await ownStudy(ctx, userId, studyId);
  const findings = findingsOf(study, await allSeries(ctx, userId));
  const quoted = findings.map(({ analyteKey, history }) => [
    analyteKey,
    history.map(({ date, printed, comparator, flag }) => [date, printed, comparator, flag]),
  ]);
  return { study, findings, fingerprint: sha256(JSON.stringify([study.revision, quoted])) };
}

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
  type Amount,
  flagFor,
  isOutOfRange,
  type Point,
  type Series,
  shown,
  standingOf,
  type Study,
  type StudyValue,
} from '@govproc/core/studies';
import { describePerson, ownStudy, personOf, seriesUpTo } from '../health';
import { type Context, sha256 } from '../platform';

/** One result of a study, with all that a reading or a report may say about it. */
export interface Finding
  extends Omit<StudyValue, 'name' | 'specimen' | 'code'>, Pick<Point, 'flag' | 'standing'> {
  names: Record<Language, string>;
  analyteKey: string | null;
  /** The newest results up to this study's own, in this result's unit. */
  history: Point[];
  previous: (Pick<Point, 'date' | 'value' | 'comparator' | 'flag'> & Amount) | null;
}

export interface Findings {
  study: Study;
  personName: string;
  /** Those out of range first, and otherwise as printed. */
  findings: Finding[];
  /** Changes when the study does, or anything that is quoted or drawn of an earlier one. */
  fingerprint: string;
}

/** A change in how results are judged or worded outdates all that was written before it. */
export const EDITION = '2:';

function historyOf(
  { points, unit: from, inWords }: Series,
  analyte: Analyte | null,
  unit: string,
): Point[] {
  if (inWords) return points;
  const limit = (number: number | null) => number && convert(analyte, number, from, unit);
  return points.flatMap((point) => {
    const { printed } = point;
    const value = convert(analyte, printed.value ?? 0, printed.unit, unit);
    if (value === null) return [];
    const converted = value !== printed.value;
    const digits = converted ? null : printed.digits;
    return {
      ...point,
      value,
      digits,
      converted,
      refLow: limit(point.refLow),
      refHigh: limit(point.refHigh),
    };
  });
}

export function previousIn(history: Point[]): Finding['previous'] {
  const [own, before, older] = history.toReversed();
  // A test printed several times in a study, as in a tolerance curve, has no one result to compare.
  if (!before || before.studyId === own?.studyId || before.studyId === older?.studyId) return null;
  const { date, value, digits, text, comparator, flag, converted } = before;
  return { date, digits, text, comparator, flag, value: value && shown(value, converted) };
}

function findingOf(printed: StudyValue, series: Series | undefined): Finding {
  const { name, specimen, code, ...result } = printed;
  // The series carries the person's own merges and splits, which outrank our reading of a name.
  const analyte = analyteByKey(series?.analyteKey ?? null);
  const history = series ? historyOf(series, analyte ?? identify(printed), printed.unit) : [];
  const standing = standingOf(printed);
  // "mil/µL" is a thousand or a million, by the test. A voice cannot tell, so it is written out.
  const { label } = measureOf(analyte, printed.unit);
  const isAmbiguous = (recogniseUnit(printed.unit)?.label ?? label) !== label;
  return {
    ...result,
    history,
    unit: isAmbiguous ? label : printed.unit,
    names: series?.names ?? { en: name, es: name },
    analyteKey: analyte?.key ?? null,
    standing,
    flag: flagFor(standing),
    previous: previousIn(history),
  };
}

/** Each of `series` must end with the study's own results. */
export function findingsOf(study: Study, series: Series[]): Finding[] {
  const byKey = new Map(series.map((one) => [one.key, one]));
  return study.values
    .flatMap((printed, index) =>
      study.repeats.includes(index)
        ? []
        : findingOf(printed, byKey.get(study.seriesKeys[index] ?? '')),
    )
    .sort((a, b) => Number(isOutOfRange(b.flag)) - Number(isOutOfRange(a.flag)));
}

export async function gatherFindings(
  ctx: Context,
  userId: string,
  studyId: string,
): Promise<Findings> {
  const study = await ownStudy(ctx, userId, studyId);
  const findings = findingsOf(study, await seriesUpTo(ctx, study));
  const { name: personName } = await describePerson(ctx, personOf(userId, study.patientId));
  // Rounded, since the last digits of a converted range follow the unit that the chart is in.
  const rounded = (limit: number | null) => limit?.toPrecision(4);
  const quoted = findings.map(({ analyteKey, history }) => [
    analyteKey,
    history.map(({ date, printed, text, comparator, standing, refLow, refHigh }) => [
      [date, printed, text, comparator, standing],
      [refLow, refHigh].map(rounded),
    ]),
  ]);
  const fingerprint = EDITION + sha256(JSON.stringify([study.revision, personName, quoted]));
  return { study, personName, findings, fingerprint };
}

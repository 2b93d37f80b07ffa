import { analyteByKey, ANALYTES, MAIN_FAMILY, measureOf } from '../analytes';
import { PANELS, type Series } from '../studies';
import { type Choices, isSplitOff, NO_CHOICES, targetOf } from './choices';
import { type Group, groupResults } from './group';
import { pointsOf, type StudyResults, withoutRepeats } from './points';

const TABLE_ORDER = new Map<string | null, number>(ANALYTES.map(({ key }, index) => [key, index]));

/** One spelling of each size of unit that the table or the person's own labs use. */
function unitsOnOffer({ place, results }: Group, current: string): string[] {
  const analyte = analyteByKey(place.analyteKey);
  const listed = place.family === MAIN_FAMILY ? (analyte?.units ?? []) : [];
  const printed = new Set(results.map(({ measure }) => measure.label));
  const sizeOf = (unit: string) => measureOf(analyte, unit).factor.toPrecision(6);
  return [
    ...new Map([...listed, ...printed, current].map((unit) => [sizeOf(unit), unit])).values(),
  ];
}

function seriesOf(group: Group, choices: Choices, mostPoints = Infinity): Series {
  const { key, analyteKey, family } = group.place;
  const { name, specimen, unit: newestUnit } = group.newest.printed;
  const analyte = analyteByKey(analyteKey);
  const chosen = choices.units[key];
  const unit =
    chosen !== undefined && measureOf(analyte, chosen).family === family ? chosen : newestUnit;
  const measure = measureOf(analyte, unit);
  const results = withoutRepeats(group.results, measure);
  // Splitting results off says that they are not the test we took them for.
  const test = isSplitOff(key) ? null : analyte;
  const names = test?.names ?? { en: name, es: name };
  return {
    key,
    name: names.en,
    names,
    analyteKey: test?.key ?? null,
    panel: analyte?.panel ?? (specimen === 'urine' ? 'urine' : 'other'),
    unit,
    units: unitsOnOffer(group, unit),
    edits: choices.edits
      .filter((edit) => targetOf(edit) === key || (edit.kind === 'split' && edit.from === key))
      .map((edit) => ({ id: edit.id, kind: edit.kind, from: edit.from, name: edit.name })),
    pointCount: results.length,
    points: pointsOf(results.slice(-mostPoints), measure),
  };
}

export function buildOneSeries(
  studies: StudyResults[],
  choices: Choices,
  key: string,
): Series | undefined {
  const group = groupResults(studies, choices).get(key);
  return group && seriesOf(group, choices);
}

/**
 * One series for each test in studies given oldest first, by panel and in the table's order.
 * `mostPoints` keeps only the newest of each.
 */
export function buildSeries(
  studies: StudyResults[],
  choices = NO_CHOICES,
  mostPoints?: number,
): Series[] {
  const rank = ({ analyteKey }: Series) => TABLE_ORDER.get(analyteKey) ?? TABLE_ORDER.size;
  return [...groupResults(studies, choices).values()]
    .map((group) => seriesOf(group, choices, mostPoints))
    .sort((a, b) => PANELS.indexOf(a.panel) - PANELS.indexOf(b.panel) || rank(a) - rank(b));
}

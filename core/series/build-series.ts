import {
  analyteByKey,
  ANALYTES,
  MAIN_FAMILY,
  type Measure,
  measureOf,
  specimenOf,
} from '../analytes';
import { PANELS, type Series, SPECIMEN_NAMES, type StudyValue, type Target } from '../studies';
import { type Choices, isSplitOff, NO_CHOICES, targetOf, WORDS } from './choices';
import { type Group, groupResults } from './group';
import { createPlacer } from './place';
import { inUnit, pointOf, type StudyResults, withoutBareCopies, withoutRepeats } from './points';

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

/** "Protein" says little once it is away from its heading. */
function printedNames({ name, specimen }: StudyValue): Series['names'] {
  if (!specimen || specimen === 'blood' || specimenOf(name) === specimen)
    return { en: name, es: name };
  const { en, es } = SPECIMEN_NAMES[specimen];
  return { en: `${name} (${en.toLowerCase()})`, es: `${name} (${es.toLowerCase()})` };
}

function targetIn({ low, high }: Target, from: Measure, to: Measure): Series['target'] {
  const ends = { low: inUnit(low, from, to), high: inUnit(high, from, to) };
  return { ...ends, converted: ends.low !== low || ends.high !== high };
}

function seriesOf(group: Group, choices: Choices, mostPoints = Infinity): Series {
  const { key, analyteKey, family } = group.place;
  const { name, specimen, unit: newestUnit } = group.newest.printed;
  const analyte = analyteByKey(analyteKey);
  const chosen = choices.units[key];
  const unit =
    chosen !== undefined && measureOf(analyte, chosen).family === family ? chosen : newestUnit;
  const inWords = family === WORDS;
  const measure = inWords ? group.newest.measure : measureOf(analyte, unit);
  const results = withoutBareCopies(withoutRepeats(group.results, measure));
  // Splitting results off says that they are not the test we took them for.
  const test = isSplitOff(key) ? null : analyte;
  const target = choices.targets[key];
  return {
    key,
    name: test?.names.en ?? name,
    names: test?.names ?? printedNames(group.newest.printed),
    analyteKey: test?.key ?? null,
    panel: analyte?.panel ?? (specimen === 'urine' ? 'urine' : 'other'),
    specimen,
    inWords,
    pinned: choices.pinned.includes(key),
    target: target ? targetIn(target, measureOf(analyte, target.unit), measure) : null,
    unit,
    units: inWords ? [unit] : unitsOnOffer(group, unit),
    edits: choices.edits
      .filter((edit) => targetOf(edit) === key || (edit.kind !== 'merge' && edit.from === key))
      .map((edit) => ({ id: edit.id, kind: edit.kind, from: edit.from, name: edit.name })),
    pointCount: results.length,
    points: results.slice(-mostPoints).map((result) => pointOf(result, measure)),
  };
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
  return [...groupResults(studies, createPlacer(choices)).values()]
    .map((group) => seriesOf(group, choices, mostPoints))
    .sort((a, b) => PANELS.indexOf(a.panel) - PANELS.indexOf(b.panel) || rank(a) - rank(b));
}

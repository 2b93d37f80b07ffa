import { NOBODY } from '@govproc/core/extraction';
import { analyteByLoinc } from '@govproc/core/analytes';
import { type Contents } from '../studies';
import { unreadable } from '../unreadable';
import { type Resource, resourcesIn } from './fhir-resources';
import { cellsOf, storedValueOf, wordsOf } from './fhir-values';
import { newHistory, type Origin } from './history';

const LAB = /\blab|chemistry|ha?ematology|serology|immunology|urinalysis|microbiology/i;
const NOT_LAB =
  /vital|survey|social|activity|exam|imaging|therapy|procedure|sdoh|sleep|functional|disability|cognitive|assessment|\brad\b/i;
/** Longer than any result in words: the text of a whole report. */
const NARRATIVE = 200;

function patientOf(patient?: Resource, display?: string): Origin['patient'] {
  const names = patient?.name.filter((name) => typeof name !== 'string') ?? [];
  const {
    text,
    given = [],
    family = [],
  } = names.find(({ use }) => use === 'official') ?? names[0] ?? {};
  const name = text ?? ([...given, ...family].join(' ') || display);
  if (!name) return NOBODY;
  return {
    name: name.slice(0, 200),
    birthDate: /^\d{4}-\d\d-\d\d/.exec(patient?.birthDate ?? '')?.[0] ?? null,
    sex: (['male', 'female'] as const).find((sex) => sex === patient?.gender),
  };
}

/** The lab results in FHIR resources, from DSTU2 to R5. */
export function readFhir(content: string): Contents {
  const { all, follow } = resourcesIn(content);
  const observations = all.filter(({ resourceType }) => resourceType === 'Observation');
  if (observations.length === 0)
    throw unreadable('not_a_report', 'The JSON holds no FHIR Observation');

  const parents = new Map<Resource, Resource>();
  for (const panel of all) {
    const related = panel.related.flatMap(
      ({ type, target }) => (type === 'has-member' && target) || [],
    );
    for (const link of [...panel.result, ...panel.hasMember, ...related]) {
      const member = follow(panel, link);
      if (member) parents.set(member, panel);
    }
  }
  /** An observation, then the panels and the report that it is part of. */
  function lineageOf(observation: Resource): Resource[] {
    const lineage = new Set([observation]);
    for (const member of lineage) lineage.add(parents.get(member) ?? member);
    return [...lineage];
  }

  const history = newHistory();
  for (const observation of observations) {
    const lineage = lineageOf(observation);
    const inherited = <T>(of: (resource: Resource) => T | undefined) =>
      lineage.map(of).find((value) => value !== undefined);
    const specimenOf = (resource: Resource) =>
      resource.specimen.length === 1 ? follow(resource, resource.specimen[0]) : undefined;
    const date =
      inherited((resource) => {
        const { collectedDateTime, collectedPeriod } = specimenOf(resource)?.collection ?? {};
        const { effectiveDateTime, effectiveInstant, effectivePeriod } = resource;
        return (
          effectiveDateTime ??
          effectiveInstant ??
          effectivePeriod?.start ??
          collectedDateTime ??
          collectedPeriod?.start
        );
      }) ?? inherited(({ issued }) => issued);
    const origin: Origin = {
      // The day as written is the patient's own, whatever it is in UTC.
      date: date?.slice(0, 10) ?? '',
      lab: inherited((resource) => {
        const performers = resource.performer.map((performer) => performer.actor ?? performer);
        const lab = performers.find(
          ({ reference }) => !/Practitioner|Patient/.test(reference ?? ''),
        );
        return lab?.display ?? follow(resource, lab)?.name.find((name) => typeof name === 'string');
      }),
      patient: patientOf(
        inherited((resource) => follow(resource, resource.subject)),
        inherited(({ subject }) => subject?.display),
      ),
      section: wordsOf(lineage[1]?.code),
    };
    const stored = storedValueOf(observation);
    if (stored) {
      history.addStored(stored, { ...origin, section: undefined, studyId: lineage[1]?.id });
      continue;
    }

    const category =
      inherited(({ category }) =>
        category.length > 0
          ? JSON.stringify(
              category.map(({ text, coding }) => [text, coding.map(({ code }) => code)]),
            )
          : undefined,
      ) ?? '';
    const isLab = LAB.test(category) ? true : NOT_LAB.test(category) ? false : undefined;
    const sample = inherited((resource) =>
      resource.specimen.length === 1
        ? (wordsOf(specimenOf(resource)?.type) ?? resource.specimen[0]?.display)
        : undefined,
    );
    const results = [observation, ...observation.component]
      .map((measure) => cellsOf(measure, sample))
      .filter(({ value }) => value !== '');
    const isPanel = observation.hasMember.length + observation.related.length > 0;
    if (results.length === 0 && !isPanel) history.leaveOut(isLab === false ? 'notLab' : 'noResult');
    for (const cells of results) {
      const name =
        cells.name === cells.known?.code ? analyteByLoinc(cells.name)?.names.en : undefined;
      if (lineage.some(({ status }) => status === 'entered-in-error')) history.leaveOut('inError');
      else if (observation.status === 'cancelled') history.leaveOut('noResult');
      else if (String(cells.value).length > NARRATIVE) history.leaveOut('notLab');
      else history.add({ ...cells, name: name ?? cells.name }, origin, isLab);
    }
  }
  return history.finish({ mark: '.' });
}

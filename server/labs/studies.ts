import {
  type ExtractedReport,
  type ExtractedStudy,
  type ExtractedValue,
  NOBODY,
} from '@govproc/core/extraction';

type Study<Value> = Omit<ExtractedStudy, 'values'> & { values: Value[] };

/** What a file holds. */
export interface Contents<Value = ExtractedValue> extends Pick<
  ExtractedReport,
  'leftOut' | 'unreadPages' | 'unreadTests'
> {
  studies: Study<Value>[];
}

/** One result with the day, lab and person that the file gives for it. */
export interface Dated<Value> extends Omit<ExtractedStudy, 'values'> {
  value: Value;
  /** Tells apart the studies of one day, where the file does. */
  studyId?: string;
}

export const NOTHING_LEFT_OUT: Contents['leftOut'] = {
  undated: 0,
  notLab: 0,
  inError: 0,
  noResult: 0,
};

/** A study with no date at all is the report's own, and so its newest. */
const dayOf = ({ date, dateChoices }: Study<unknown>) => date ?? dateChoices[0] ?? '9999';

/** Gathers results into one study for each day and person, oldest first. */
export function studiesOf<Value>(results: Dated<Value>[]): Study<Value>[] {
  const studies = new Map<string, Study<Value>>();
  for (const { value, studyId, ...facts } of results) {
    const { date, dateChoices, patient } = facts;
    const key = [date, dateChoices, patient.name, patient.birthDate, studyId].join('\n');
    const study = studies.get(key) ?? { ...facts, values: [] };
    studies.set(key, study);
    study.values.push(value);
    study.lab ??= facts.lab;
  }
  return [...studies.values()].sort((a, b) => dayOf(a).localeCompare(dayOf(b)));
}

/** A file's contents, led by its newest study. */
export function reportOf<Value>(contents: Contents<Value>) {
  const none: Study<Value> = {
    date: null,
    dateChoices: [],
    dateDoubt: null,
    lab: null,
    patient: NOBODY,
    values: [],
  };
  return { ...(contents.studies.at(-1) ?? none), ...contents };
}

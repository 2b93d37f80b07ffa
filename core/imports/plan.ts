import {
  type Answer,
  answered,
  type DoubtReason,
  type ExtractedReport,
  type ExtractedStudy,
  isSamePerson,
  type PrintedPatient,
  type Reviewed,
  reviewedOf,
  type Strip,
} from '../extraction';

/** A file that has been read, or the photos of one report. */
export interface Source {
  id: string;
  name: string;
  fileKeys: string[];
  report: ExtractedReport;
}

/** What the user has said about an import. It stays small, however many results there are. */
export interface ImportAnswers {
  /** By `PersonQuestion.key`. Null is the account holder. */
  people?: Record<string, string | null>;
  /** By `DateQuestion.key`: a place in `dateChoices`, a day, or null to leave the results out. */
  dates?: Record<string, number | string | null>;
  /** By `ValueQuestion.key`. */
  values?: Record<string, Answer | undefined>;
  /** Values that were edited or removed one by one, by `place`. */
  edits?: Record<string, Reviewed>;
}

export interface PlannedValue extends Reviewed {
  place: string;
  strip: Strip | null;
}

export interface PlannedStudy {
  key: string;
  source: Source;
  date: string | undefined;
  patientId: string | null | undefined;
  lab: string;
  values: PlannedValue[];
}

export interface PersonQuestion {
  key: string;
  printed: PrintedPatient;
  /** Undefined until it is known. */
  patientId: string | null | undefined;
}

export interface DateQuestion {
  key: string;
  source: Source;
  /** The studies that one answer settles. */
  studies: ExtractedStudy[];
  isOpen: boolean;
}

export interface ValueQuestion {
  key: string;
  study: PlannedStudy;
  /** The first of the values that one answer settles, as it stood when asked. */
  value: PlannedValue;
  count: number;
  isOpen: boolean;
}

interface Chosen extends PrintedPatient {
  id: string | null;
}

const ONCE_A_TEST: DoubtReason[] = [
  'missing_unit',
  'unsure_layout',
  'leftover_text',
  'unsure_name',
  'unsure_specimen',
  'several_ranges',
];

function questionKey(
  source: Source,
  { doubts: [doubt], value, rangeChoices, place }: PlannedValue,
) {
  if (doubt === 'ambiguous_number') return `${source.id} ${doubt}`;
  if (!doubt || !ONCE_A_TEST.includes(doubt)) return `${place} ${doubt}`;
  return [source.id, doubt, value.name, value.unit, ...rangeChoices.map(({ label }) => label)].join(
    ' ',
  );
}

/** What a set of files comes to with the answers so far, and what is still to be asked. */
export function planImport(
  sources: Source[],
  answers: ImportAnswers,
  chosen: Chosen,
  today: string,
) {
  // "A. Vega" fits both Ana and Alberto, so a name must fit all that a person has been called.
  const namesOf = new Map<PersonQuestion, PrintedPatient[]>();
  const dates = new Map<string, DateQuestion>();
  const asked = new Map<PlannedValue, Omit<ValueQuestion, 'study' | 'count'>[]>();

  const takenForChosen = () =>
    [...namesOf.values()].filter((names) => names.includes(chosen)).flat();

  function personOf(printed: PrintedPatient) {
    const isNamed = ({ name, birthDate }: PrintedPatient) => (name ?? birthDate) !== null;
    for (const [person, names] of namesOf) {
      const fits = names.every((name) => isSamePerson(name, printed));
      if (!fits || isNamed(person.printed) !== isNamed(printed)) continue;
      if (!names.some((name) => name.name === printed.name && name.birthDate === printed.birthDate))
        names.push(printed);
      return person.patientId;
    }
    const key = `${printed.name} ${printed.birthDate}`;
    const given = answers.people?.[key];
    const isChosen =
      given === undefined &&
      [chosen, ...takenForChosen()].every((name) => isSamePerson(printed, name));
    const person = { key, printed, patientId: isChosen ? chosen.id : given };
    namesOf.set(person, isChosen ? [printed, chosen] : [printed]);
    return person.patientId;
  }

  function dateOf(source: Source, study: ExtractedStudy, place: string) {
    const isPossible = (date?: string | null) => !!date && date >= '1900' && date <= today;
    if (isPossible(study.date)) return study.date;
    const shared = study.dateDoubt ? `${source.id} ${study.dateDoubt}` : place;
    // An answer for the whole file may put one of its studies in the future.
    for (const key of new Set([shared, place])) {
      const answer = answers.dates?.[key];
      const date = typeof answer === 'number' ? study.dateChoices[answer] : answer;
      const isOpen = date === undefined || (key === place && date !== null && !isPossible(date));
      const question = dates.get(key) ?? { key, source, studies: [], isOpen };
      dates.set(key, question);
      question.studies.push(
        key === shared ? study : { ...study, dateChoices: [], dateDoubt: null },
      );
      if (isOpen) return undefined;
      if (date === null || isPossible(date)) return date;
    }
    return undefined;
  }

  function withAnswers(source: Source, read: PlannedValue): PlannedValue {
    const questions = [];
    let value = { ...read, ...answers.edits?.[read.place] };
    while (value.doubts.length > 0 && !value.isRemoved) {
      const key = questionKey(source, value);
      const answer = answers.values?.[key];
      questions.push({ key, value, isOpen: !answer });
      if (!answer || questions.length > 10) break;
      value = answered(value, answer);
    }
    asked.set(value, questions);
    return value;
  }

  const studies = sources.flatMap((source) =>
    source.report.studies.flatMap((study, index): PlannedStudy | [] => {
      const key = `${source.id} ${index}`;
      const date = dateOf(source, study, key);
      if (date === null) return [];
      const values = study.values.map((value, at) =>
        withAnswers(source, { ...reviewedOf(value), place: `${key} ${at}`, strip: value.strip }),
      );
      return {
        key,
        source,
        date,
        patientId: personOf(study.patient),
        lab: study.lab ?? '',
        values,
      };
    }),
  );
  return { studies, people: [...namesOf.keys()], dates: [...dates.values()], asked, answers };
}

export type ImportPlan = ReturnType<typeof planImport>;

/** The studies whose day and person are known. */
export const placedStudies = ({ studies }: ImportPlan) =>
  studies.flatMap(({ date, patientId, ...study }) =>
    date === undefined || patientId === undefined ? [] : { ...study, date, patientId },
  );

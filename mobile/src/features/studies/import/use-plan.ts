import { NO_QUESTIONS, type Reviewed } from '@govproc/core/extraction';
import { dayIn } from '@govproc/core/forms';
import {
  type ImportAnswers,
  newsIn,
  planImport,
  type PlannedValue,
  type Source,
} from '@govproc/core/imports';
import type { StudyValue } from '@govproc/core/studies';
import { useChosenPerson } from '../review/use-chosen-person';
import { useSavedOverlaps } from './queries';

export type OnAnswer = (change: (answers: ImportAnswers) => ImportAnswers) => void;

const OF_THE_TEST = ['name', 'unit', 'specimen'] as const;

/** What an edit changed, if that was only what the test is called, measured in or taken from. */
function changesToTest(before: StudyValue, after: StudyValue): Partial<StudyValue> | undefined {
  const isSameResult = (
    ['value', 'text', 'comparator', 'refLow', 'refHigh', 'mark'] as const
  ).every((field) => before[field] === after[field]);
  return isSameResult
    ? Object.fromEntries(OF_THE_TEST.map((field) => [field, after[field]]))
    : undefined;
}

/** An import as it stands, and the ways to answer its questions. */
export function usePlan(sources: Source[], answers: ImportAnswers, onAnswer: OnAnswer) {
  const today = dayIn(Intl.DateTimeFormat().resolvedOptions().timeZone);
  const plan = planImport(sources, answers, useChosenPerson(), today);
  const saved = useSavedOverlaps(plan);

  function answer<Kind extends keyof ImportAnswers>(
    kind: Kind,
    key: string,
    given: NonNullable<ImportAnswers[Kind]>[string] | undefined,
  ) {
    onAnswer((current) => ({ ...current, [kind]: { ...current[kind], [key]: given } }));
  }

  return {
    ...plan,
    news: newsIn(plan, saved.data),
    saved,
    answer,
    /** `shared` names the question, if the value stands for others of its test. */
    edit(before: PlannedValue, { value, isRemoved, ...questions }: Reviewed, shared?: string) {
      const changes = shared && changesToTest(before.value, value);
      const { doubts, valueChoices, otherReading, rangeChoices } = {
        ...NO_QUESTIONS,
        ...questions,
      };
      if (changes) answer('values', shared, { changes });
      else
        answer('edits', before.place, {
          value,
          isRemoved,
          doubts,
          valueChoices,
          otherReading,
          rangeChoices,
        });
    },
  };
}

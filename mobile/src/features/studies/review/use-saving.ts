import { readDate } from '@govproc/core/forms';
import type { Study, StudySummary } from '@govproc/core/studies';
import { useState } from 'react';
import { useFormat } from '@/i18n';
import { ApiError, AppError } from '@/services/errors';
import { keptEntries, openEntries, type Review } from '../draft';

export type StudyContent = Pick<Study, 'date' | 'lab' | 'values'>;

export interface Saver {
  save: (content: StudyContent) => Promise<void>;
  findDuplicates?: (content: StudyContent) => Promise<StudySummary[]>;
}

type Question = { kind: 'unchecked'; count: number } | { kind: 'duplicate'; study: StudySummary };

function dateProblemOf([date, other]: string[]) {
  if (!date || date < '1900') return 'dateMissing';
  if (other) return 'dateAmbiguous';
  return new Date(`${date}T00:00:00`) > new Date() ? 'dateAhead' : undefined;
}

/** Ways to bring an open point into view. */
interface Pointers {
  showTop: () => void;
  focusDate: () => void;
}

/** Saving, with what must be settled or confirmed first. */
export function useSaving(
  review: Review,
  { save, findDuplicates }: Saver,
  { showTop, focusDate }: Pointers,
) {
  const { locale } = useFormat();
  const [hasTried, setHasTried] = useState(false);
  const [busy, setBusy] = useState(false);
  const [error, setError] = useState<unknown>();
  const [question, setQuestion] = useState<Question>();
  const [refusedDate, setRefusedDate] = useState<string>();

  const dates = readDate(review.date, locale);
  const dateProblem = review.date === refusedDate ? 'dateAhead' : dateProblemOf(dates);
  const open = openEntries(review);
  const values = keptEntries(review).map(({ value }) => value);
  const content = { date: dates[0] ?? '', lab: review.lab, values };
  const isAmbiguous = open.some(({ doubts }) => doubts.includes('ambiguous_number'));
  const obstacle = values.length === 0 ? 'study_empty' : isAmbiguous && 'study_ambiguous';

  async function send(mayRepeat: boolean) {
    const [study] = (!mayRepeat && (await findDuplicates?.(content))) || [];
    if (study) setQuestion({ kind: 'duplicate', study });
    else await save(content);
  }

  function fail(cause: unknown) {
    // A phone whose clock runs ahead lets through a day that the server knows has not come.
    if (cause instanceof ApiError && cause.fields.date) {
      setRefusedDate(review.date);
      focusDate();
    } else setError(cause);
  }

  function attempt(mayRepeat: boolean) {
    setQuestion(undefined);
    setError(undefined);
    setBusy(true);
    void send(mayRepeat)
      .catch(fail)
      .finally(() => setBusy(false));
  }

  return {
    busy,
    question,
    error: hasTried && obstacle ? new AppError(obstacle) : error,
    dateProblem: hasTried ? dateProblem : undefined,
    start() {
      setHasTried(true);
      if (dateProblem) focusDate();
      else if (obstacle) showTop();
      else if (open.length > 0) setQuestion({ kind: 'unchecked', count: open.length });
      else attempt(false);
    },
    confirm: () => attempt(question?.kind === 'duplicate'),
    dismiss() {
      setQuestion(undefined);
      showTop();
    },
  } as const;
}

import { readDate } from '@govproc/core/forms';
import type { Study, StudySummary } from '@govproc/core/studies';
import { useState } from 'react';
import { useFormat } from '@/i18n';
import { ApiError, AppError } from '@/services/errors';
import { keptEntries, openEntries, type Review } from '../draft';

export type StudyContent = Pick<Study, 'date' | 'lab' | 'values' | 'patientId'>;

export interface Saver {
  save: (content: StudyContent) => Promise<void>;
  /** For a new study: the saved one that it seems to be, and the places of its saved values. */
  findCopies?: (content: StudyContent) => Promise<{ study?: StudySummary; repeats: number[] }>;
}

type Question =
  | { kind: 'unchecked'; count: number }
  | { kind: 'duplicate'; date: string; repeats: number[]; newCount: number };

export function dateProblemOf([date, other]: string[]) {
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
  patientId: string | null | undefined,
  { save, findCopies }: Saver,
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
  const content = { date: dates[0] ?? '', lab: review.lab, values, patientId: patientId ?? null };
  const isAmbiguous = open.some(({ doubts }) => doubts.includes('ambiguous_number'));
  const obstacle =
    (values.length === 0 && 'study_empty') ||
    (patientId === undefined && 'study_unowned') ||
    (isAmbiguous && 'study_ambiguous');

  /** `without` is the user's answer about the values that are already saved. */
  async function send(without?: number[]) {
    const { study, repeats = [] } = (!without && (await findCopies?.(content))) || {};
    const newCount = values.length - repeats.length;
    // Like a study of its own day but with no repeat, it gives that study's numbers their ranges.
    if (repeats.length > 0 || (study && study.date !== content.date))
      setQuestion({ kind: 'duplicate', date: study?.date ?? content.date, repeats, newCount });
    else await save({ ...content, values: values.filter((_, at) => !without?.includes(at)) });
  }

  function fail(cause: unknown) {
    // A phone whose clock runs ahead lets through a day that the server knows has not come.
    if (cause instanceof ApiError && cause.fields.date) {
      setRefusedDate(review.date);
      focusDate();
    } else setError(cause);
  }

  function attempt(without?: number[]) {
    setQuestion(undefined);
    setError(undefined);
    setBusy(true);
    void send(without)
      .catch(fail)
      .finally(() => setBusy(false));
  }

  return {
    busy,
    hasTried,
    question,
    error: hasTried && obstacle ? new AppError(obstacle) : error,
    dateProblem: hasTried ? dateProblem : undefined,
    start() {
      setHasTried(true);
      if (dateProblem) focusDate();
      else if (obstacle) showTop();
      else if (open.length > 0) setQuestion({ kind: 'unchecked', count: open.length });
      else attempt();
    },
    confirm: () => attempt(question?.kind === 'duplicate' ? [] : undefined),
    saveOnlyNew: () => attempt(question?.kind === 'duplicate' ? question.repeats : []),
    dismiss() {
      setQuestion(undefined);
      showTop();
    },
  } as const;
}

import {
  type ExtractedReport,
  NO_QUESTIONS,
  type PrintedPatient,
  type Reviewed,
  reviewedOf,
} from '@govproc/core/extraction';
import type { ImportAnswers } from '@govproc/core/imports';
import { UNRECORDED } from '@govproc/core/studies';
import type { Api } from '@/services/api';
import { clearStored, readStored, UNSENT } from '@/services/storage';
import type { StorageKey } from '@/services/storage-key';
import type { WithFiles } from '@/state/drafts';

export interface Entry extends Reviewed {
  /** Its place in the report, which also finds its strip. */
  index: number;
  /** Keeps a doubtful value at the top after its question is answered, so the list holds still. */
  isFirst?: boolean;
}

export interface Review {
  /** As typed. */
  date: string;
  dateChoices: string[];
  lab: string;
  entries: Entry[];
  /** Who the report names, and whose the user has said that it is. */
  printed?: PrintedPatient;
  patientId?: string | null;
}

export interface NewStudyDraft extends WithFiles {
  /** Made with the draft, so that saving it twice adds one study. */
  studyId: string;
  extractionId?: string;
  review?: Review;
  /** In place of `review`, where the files hold several studies. */
  answers?: ImportAnswers;
}

export const studyDraftKey = (api: Api, studyId = 'new') => [
  ...api.scope,
  UNSENT,
  'study',
  studyId,
];

export const EMPTY_REVIEW: Review = { date: '', dateChoices: [], lab: '', entries: [] };

export function reviewOf({ date, dateChoices, lab, patient, values }: ExtractedReport): Review {
  const entries = values.map((value, index) => ({
    ...reviewedOf(value),
    index,
    isFirst: value.doubts.length > 0,
  }));
  return { date: date ?? '', dateChoices, lab: lab ?? '', printed: patient, entries };
}

/** A review that release 0.2.0 left on the phone lacks the fields that came later. */
export const upToDate = (review: Review): Review => ({
  ...review,
  entries: review.entries.map((entry) => ({
    ...NO_QUESTIONS,
    ...entry,
    value: { ...UNRECORDED, ...entry.value },
  })),
});

export const keptEntries = ({ entries }: Review) => entries.filter(({ isRemoved }) => !isRemoved);
export const openEntries = (review: Review) =>
  keptEntries(review).filter(({ doubts }) => doubts.length > 0);

export const isUntouched = ({ date, lab, entries }: Review) =>
  date + lab === '' && entries.length === 0;

export function dropIfEmpty(key: StorageKey): void {
  const draft = readStored<NewStudyDraft>(key);
  const isEmpty = draft?.files.length === 0 && !draft.awaitedPhoto;
  if (isEmpty && isUntouched(draft.review ?? EMPTY_REVIEW)) void clearStored(key);
}

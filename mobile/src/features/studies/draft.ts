import type { ExtractedReport, ExtractedValue } from '@govproc/core/extraction';
import type { StudyValue } from '@govproc/core/studies';
import type { Api } from '@/services/api';
import { clearStored, readStored, UNSENT } from '@/services/storage';
import type { StorageKey } from '@/services/storage-key';
import type { WithFiles } from '@/state/drafts';

export type Questions = Pick<ExtractedValue, 'doubts' | 'valueChoices' | 'rangeChoices'>;

/** A value under review. */
export interface Entry extends Questions {
  /** Its place in the report, which also finds its strip. */
  index: number;
  value: StudyValue;
  /** Keeps a doubtful value at the top after its question is answered, so the list holds still. */
  isFirst?: boolean;
  isRemoved?: boolean;
}

export interface Review {
  /** As typed. */
  date: string;
  dateChoices: string[];
  lab: string;
  entries: Entry[];
}

export interface NewStudyDraft extends WithFiles {
  /** Made with the draft, so that saving it twice adds one study. */
  studyId: string;
  extractionId?: string;
  review?: Review;
}

export const studyDraftKey = (api: Api, studyId = 'new') => [
  ...api.scope,
  UNSENT,
  'study',
  studyId,
];

export const NO_QUESTIONS: Questions = { doubts: [], valueChoices: [], rangeChoices: [] };
export const EMPTY_REVIEW: Review = { date: '', dateChoices: [], lab: '', entries: [] };

export function reviewOf({ date, dateChoices, lab, values }: ExtractedReport): Review {
  const entries = values.map(
    ({ doubts, valueChoices, rangeChoices, section, page, strip, ...value }, index) => ({
      index,
      value,
      doubts,
      valueChoices,
      rangeChoices,
      isFirst: doubts.length > 0,
    }),
  );
  return { date: date ?? '', dateChoices, lab: lab ?? '', entries };
}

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

import type { CaseLocation, PdfFlaw } from '@govproc/core/cases';
import type { TypedAnswers } from '@govproc/core/forms';
import { useCallback, useState } from 'react';
import type { Api } from '@/services/api';
import type { AppError } from '@/services/errors';
import { removeFile, type LocalFile } from '@/services/file-store';
import {
  clearStored,
  readStored,
  store,
  UNSENT,
  useStored,
  useStoredUnder,
} from '@/services/storage';
import type { StorageKey } from '@/services/storage-key';
import { useApi } from './api';

/** A file in a document slot. It has a `fileKey` once it is uploaded. */
export interface SlotFile extends LocalFile {
  docKey: string;
  fileKey?: string;
  flaw?: PdfFlaw;
  /** The server had it already, and the phone has no copy. */
  remote?: boolean;
}

/** A picked file that is not in its slot: it is being prepared, or it was refused. */
export interface PendingPick {
  id: string;
  docKey: string;
  name: string;
  refusal?: Pick<AppError, 'code'> & Partial<Pick<AppError, 'values'>>;
}

/** A stored record that document slots can work on. */
export interface WithFiles {
  files: SlotFile[];
  picks?: PendingPick[];
  /** Where the photo being taken belongs, in case the system ends the app meanwhile. */
  awaitedPhoto?: { docKey: string; replaces?: string };
}

export interface Draft extends WithFiles {
  /** Made with the draft, so that sending it twice files one case. */
  caseId: string;
  procedureId: string;
  procedureName: string;
  /** What the procedure asked for when the citizen last saw it. */
  asked: string[];
  /** As typed, with those that other answers now hide. */
  answers: TypedAnswers;
  location?: CaseLocation;
  /** The content of the case at the moment it was signed. */
  signedContent?: string;
  /** The applicant has signed, and someone else has yet to. */
  awaitsOthers?: boolean;
  /** Submit was pressed and no reply came, so the agency may have the case. */
  unanswered?: boolean;
  stepId?: string;
  /** Review has been reached, so each step offers the way back there. */
  reviewed?: boolean;
  savedAt: string;
}

export const draftsKey = (api: Api): StorageKey => [...api.scope, UNSENT, 'drafts'];
export const draftKey = (api: Api, procedureId: string) => [...draftsKey(api), procedureId];

/** This person's drafts at the active agency, newest first. */
export function useDrafts(): Draft[] {
  const drafts = useStoredUnder<Draft>(draftsKey(useApi()));
  return [...drafts].sort((a, b) => b.savedAt.localeCompare(a.savedAt));
}

export function useDraft(procedureId: string): Draft | undefined {
  return useStored<Draft>(draftKey(useApi(), procedureId));
}

/** A change that returns nothing saves nothing. */
export type Update<Record> = (change: (current: Record) => Partial<Record> | undefined) => void;

/** A record that is saved after every change, and not before the first one. */
export function useSavedRecord<Record extends object>(key: StorageKey, blank: () => Record) {
  const [fresh] = useState(blank);
  const stored = useStored<Record>(key);
  const update: Update<Record> = useCallback(
    (change) => {
      const current = readStored<Record>(key) ?? fresh;
      const changes = change(current);
      if (changes) void store(key, { ...current, ...changes, savedAt: new Date().toISOString() });
    },
    [key, fresh],
  );
  return [stored ?? fresh, update] as const;
}

let carried: { to: string; answers: TypedAnswers } | undefined;
const formAt = ({ server, agencyId }: Api, procedureId: string) =>
  JSON.stringify([server, agencyId, procedureId]);

/**
 * Hands answers that were just given to the wizard that opens next, also after a sign-in. They
 * replace the draft's answers to the same questions.
 */
export function carryAnswers(api: Api, procedureId: string, answers: TypedAnswers): void {
  carried = { to: formAt(api, procedureId), answers };
}

export function takeCarriedAnswers(api: Api, procedureId: string): TypedAnswers | undefined {
  const answers = carried?.to === formAt(api, procedureId) ? carried.answers : undefined;
  carried = undefined;
  return answers;
}

/** Removes a record along with its files. */
export async function discardDraft(key: StorageKey): Promise<void> {
  const files = readStored<WithFiles>(key)?.files ?? [];
  await clearStored(key);
  await Promise.all(files.map(({ id }) => removeFile(id)));
}

/**
 * Moves a guest's draft to the account that they signed in to from it. Answers that only the
 * account's own earlier draft had are kept, and so are its files for other documents.
 */
export async function adoptGuestDraft(guest: Api, account: Api, procedureId: string) {
  const draft = readStored<Draft>(draftKey(guest, procedureId));
  if (!draft) return;
  const earlier = readStored<Draft>(draftKey(account, procedureId));
  const typed = Object.entries(draft.answers).filter(([, answer]) => answer !== '');
  const filled = new Set(draft.files.map(({ docKey }) => docKey));
  await store(draftKey(account, procedureId), {
    ...draft,
    answers: { ...earlier?.answers, ...Object.fromEntries(typed) },
    files: [
      // The uploads are the guest's, so the account uploads again from the phone's copies.
      ...draft.files.map(({ fileKey, ...file }) => file),
      ...(earlier?.files.filter(({ docKey }) => !filled.has(docKey)) ?? []),
    ],
  } satisfies Draft);
  await clearStored(draftKey(guest, procedureId));
}

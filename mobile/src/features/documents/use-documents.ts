import { acceptsType } from '@govproc/core/cases';
import { SUPPORTING_DOC_KEY } from '@govproc/core/catalog';
import { MB } from '@govproc/core/limits';
import type { Api } from '@/services/api';
import { AppError } from '@/services/errors';
import { removeFile } from '@/services/file-store';
import { tooLarge, wrongType } from '@/services/files';
import type { SlotFile, Update, WithFiles } from '@/state/drafts';
import { useText } from './text';
import { useIntake, type SlotRules } from './use-intake';
import { useUploads } from './use-uploads';

export interface SlotEntry {
  file: SlotFile;
  uploadStatus: 'queued' | 'uploading' | 'done' | 'failed';
  share: number;
  error: unknown;
  retry?: () => void;
}

export type Documents = ReturnType<typeof useDocuments>;
export type Slot = Documents['slots'][number];

/** The server has the last word on a file, and an agency may tighten a slot under a draft. */
function misfit(file: SlotFile, rules: SlotRules): AppError | undefined {
  const { name, fileKey, flaw, sizeBytes, convertTo } = file;
  if (sizeBytes > rules.maxMB * MB && (fileKey || !convertTo)) return tooLarge(name, rules);
  if (fileKey && !acceptsType(rules.mimeTypes, file.mime)) return wrongType(name, rules);
  return flaw && !rules.forReading ? new AppError(`pdf_${flaw}`, { name }) : undefined;
}

/** The document slots of a stored record: what is in them, what is missing, and their actions. */
export function useDocuments(
  api: Api,
  wanted: SlotRules[],
  record: WithFiles,
  update: Update<WithFiles>,
) {
  const t = useText();
  const files = record.files.filter(({ docKey }) => wanted.some(({ key }) => key === docKey));
  const uploads = useUploads(api, files, update);
  const intakeOf = useIntake(wanted, record, update);

  function remove(id: string) {
    update((current) => ({ files: current.files.filter((file) => file.id !== id) }));
    void removeFile(id);
  }

  function entryOf(file: SlotFile, rules: SlotRules): SlotEntry {
    const failure = uploads.errors[file.id];
    const error = failure ?? misfit(file, rules);
    const unfinished = file.id === uploads.uploadingId ? 'uploading' : 'queued';
    return {
      file,
      error,
      uploadStatus: error ? 'failed' : file.fileKey ? 'done' : unfinished,
      share: uploads.shares[file.id] ?? 0,
      retry: failure ? () => uploads.retry(file.id) : undefined,
    };
  }

  const slots = wanted.map((rules) => {
    const label = rules.key === SUPPORTING_DOC_KEY ? t('supporting') : rules.label;
    const entries = files
      .filter(({ docKey }) => docKey === rules.key)
      .map((file) => entryOf(file, rules));
    const intake = intakeOf(rules);
    const { minFiles = 0, maxFiles = Infinity } = rules;
    const lack = () => {
      if (intake.refusals.length > 0 && !rules.forReading) return t('refused', { label });
      if (entries.some(({ error }) => error)) return t('faulty', { label });
      if (intake.busy || entries.some(({ uploadStatus }) => uploadStatus !== 'done'))
        return t('unfinished', { label });
      if (entries.length === 0) return rules.required ? t('missing', { label }) : undefined;
      if (entries.length > maxFiles) return t('tooMany', { label, limit: maxFiles });
      return entries.length < minFiles ? t('tooFew', { label, limit: minFiles }) : undefined;
    };
    return { api, rules, label, entries, lack: lack(), remove, ...intake };
  });

  return {
    slots,
    /** Why the documents cannot be sent yet; empty when they can. */
    lacks: slots.flatMap(({ lack }) => lack ?? []),
    attachments: files.flatMap(({ docKey, fileKey }) => (fileKey ? { docKey, fileKey } : [])),
    /** For when the server has dropped uploads that waited too long. */
    uploadAgain: () => update(withoutUploads),
  };
}

/** A file that was only on the server cannot be uploaded again, so its slot says that it has gone. */
function withoutUploads({ files, picks = [] }: WithFiles): WithFiles {
  const gone = files
    .filter(({ remote }) => remote)
    .map(({ id, docKey, name }) => ({ id, docKey, name, refusal: { code: 'file_gone' } }));
  return {
    files: files.filter(({ remote }) => !remote).map(({ fileKey, ...file }) => file),
    picks: [...picks, ...gone],
  };
}

import { acceptsType } from '@govproc/core/cases';
import type { DocRequirement } from '@govproc/core/catalog';
import { SUPPORTING_DOC_KEY } from '@govproc/core/catalog';
import { LIMITS, MB } from '@govproc/core/limits';
import { useEffect, useEffectEvent, useState } from 'react';
import type { Api } from '@/services/api';
import { AppError } from '@/services/errors';
import { removeFile } from '@/services/file-store';
import {
  acceptFile,
  pickFrom,
  recoverPhoto,
  tooLarge,
  wrongType,
  type FileSource,
  type PickedFile,
} from '@/services/files';
import type { SlotFile, Update, WithFiles } from '@/state/drafts';
import { useText } from './text';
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

/** The server has the last word on a file's type, and an agency may tighten a slot under a draft. */
function misfit(file: SlotFile, rules: DocRequirement): AppError | undefined {
  if (file.sizeBytes > rules.maxMB * MB) return tooLarge(file.name, rules);
  const accepted = !file.fileKey || acceptsType(rules.mimeTypes, file.mime);
  return accepted ? undefined : wrongType(file.name, rules);
}

/** The document slots of a stored record: what is in them, what is missing, and their actions. */
export function useDocuments(
  api: Api,
  wanted: DocRequirement[],
  record: WithFiles,
  update: Update<WithFiles>,
  limit: number = LIMITS.filesPerDocument,
) {
  const t = useText();
  const files = record.files.filter(({ docKey }) => wanted.some(({ key }) => key === docKey));
  const uploads = useUploads(api, files, update);
  const [intake, setIntake] = useState<{ docKey: string; busy?: boolean; refusals?: unknown[] }>();

  function remove(id: string) {
    update((current) => ({ files: current.files.filter((file) => file.id !== id) }));
    void removeFile(id);
  }

  function place(added: SlotFile, replaces?: string) {
    update((current) => {
      if (replaces)
        return { files: current.files.map((file) => (file.id === replaces ? added : file)) };
      const full = current.files.filter(({ docKey }) => docKey === added.docKey).length >= limit;
      if (full) throw new AppError('too_many_files', { limit });
      return { files: [...current.files, added] };
    });
    if (replaces) void removeFile(replaces);
  }

  /** One refused file does not stop the others that were picked with it. */
  async function add(rules: DocRequirement, picking: Promise<PickedFile[]>, replaces?: string) {
    const docKey = rules.key;
    const refusals: unknown[] = [];
    const refuse = (error: unknown) => void refusals.push(error);
    const picked = (await picking.catch(refuse)) ?? [];
    setIntake({ docKey, busy: true });
    for (const one of picked) {
      await acceptFile(one, rules)
        .then((file) => place({ ...file, docKey }, replaces))
        .catch(refuse);
    }
    setIntake({ docKey, refusals });
  }

  const awaitPhoto = (awaitedPhoto?: WithFiles['awaitedPhoto']) => update(() => ({ awaitedPhoto }));

  const resumePhoto = useEffectEvent(() => {
    const rules = wanted.find(({ key }) => key === record.awaitedPhoto?.docKey);
    if (rules) void add(rules, recoverPhoto().finally(awaitPhoto), record.awaitedPhoto?.replaces);
  });
  useEffect(() => resumePhoto(), []);

  function entryOf(file: SlotFile, rules: DocRequirement): SlotEntry {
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
    const { busy = false, refusals = [] } = intake?.docKey === rules.key ? intake : {};
    const lack = () => {
      if (entries.some(({ error }) => error)) return t('faulty', { label });
      if (busy || entries.some(({ uploadStatus }) => uploadStatus !== 'done'))
        return t('unfinished', { label });
      return rules.required && entries.length === 0 ? t('missing', { label }) : undefined;
    };
    return {
      rules,
      label,
      entries,
      busy,
      refusals,
      lack: lack(),
      remove,
      add: (picking: Promise<PickedFile[]>) => add(rules, picking),
      pick(source: FileSource, replaces?: string) {
        if (source !== 'camera') return add(rules, pickFrom(source, rules, !replaces), replaces);
        awaitPhoto({ docKey: rules.key, replaces });
        return add(rules, pickFrom(source, rules, false).finally(awaitPhoto), replaces);
      },
    };
  });

  return {
    slots,
    /** Why the documents cannot be sent yet; empty when they can. */
    lacks: slots.flatMap(({ lack }) => lack ?? []),
    attachments: files.flatMap(({ docKey, fileKey }) => (fileKey ? { docKey, fileKey } : [])),
    /** For when the server has dropped uploads that waited too long. */
    uploadAgain: () =>
      update((current) => ({ files: current.files.map(({ fileKey, ...file }) => file) })),
  };
}

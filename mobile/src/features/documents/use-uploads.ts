import type { Upload } from '@govproc/core/cases';
import { useEffect, useEffectEvent, useState } from 'react';
import type { Api } from '@/services/api';
import { hasCode } from '@/services/errors';
import { useOnline } from '@/services/network';
import type { SlotFile, Update, WithFiles } from '@/state/drafts';

/** Uploads, one at a time, the files that have no fileKey. Offline, they wait. */
export function useUploads(api: Api, files: SlotFile[], update: Update<WithFiles>) {
  const online = useOnline();
  const [errors, setErrors] = useState<Record<string, unknown>>({});
  const [shares, setShares] = useState<Record<string, number>>({});
  const current = online ? files.find(({ id, fileKey }) => !fileKey && !errors[id]) : undefined;

  const upload = useEffectEvent((signal: AbortSignal) => {
    if (!current) return;
    const { id, convertTo } = current;
    api
      .upload<Upload>('/files', current, {
        signal,
        onProgress: (share) => setShares({ [id]: share }),
      })
      .then(
        ({ fileKey, mime, flaw, sizeBytes }) => {
          const stored = { fileKey, mime, flaw, ...(convertTo && { sizeBytes }) };
          if (signal.aborted) return;
          update((record) => ({
            files: record.files.map((file) => (file.id === id ? { ...file, ...stored } : file)),
          }));
        },
        (error) => {
          if (!hasCode(error, 'aborted', 'offline')) setErrors((all) => ({ ...all, [id]: error }));
        },
      );
  });

  useEffect(() => {
    const stop = new AbortController();
    upload(stop.signal);
    return () => stop.abort();
  }, [current?.id]);

  return {
    uploadingId: current?.id,
    shares,
    errors,
    retry: (id: string) => setErrors((all) => ({ ...all, [id]: undefined })),
  };
}

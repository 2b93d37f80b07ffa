import { DEFAULT_MIME_TYPES } from '@govproc/core/catalog';
import { LIMITS } from '@govproc/core/limits';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import {
  acceptFile,
  pickFrom,
  recoverPhoto,
  type FileSource,
  type PickedFile,
} from '@/services/files';
import { readStored, store, UNSENT, useStored } from '@/services/storage';
import type { Chat, Draft } from './outbox';

export const RULES = { mimeTypes: DEFAULT_MIME_TYPES, maxMB: LIMITS.defaultUploadMB };

interface StoredDraft extends Draft {
  /** Set while the camera is open, in case the system ends the app meanwhile. */
  awaitsPhoto?: boolean;
}

const BLANK: StoredDraft = { text: '' };

/** What is typed or attached stays on the phone until it is sent. */
export function useDraft({ api, caseId }: Chat) {
  const key = [...api.scope, UNSENT, 'chat-draft', caseId];
  const { text, file, awaitsPhoto } = useStored<StoredDraft>(key) ?? BLANK;

  function change(part: Partial<StoredDraft>) {
    const draft = { ...BLANK, ...readStored<StoredDraft>(key), ...part };
    void store(key, Object.values(draft).some(Boolean) ? draft : undefined);
  }

  const attaching = useMutation({
    async mutationFn(pick: () => Promise<PickedFile[]>) {
      const [picked] = await pick();
      if (picked) change({ file: await acceptFile(picked, RULES) });
    },
    onSettled: () => change({ awaitsPhoto: undefined }),
  });

  const resumePhoto = useEffectEvent(() => {
    if (awaitsPhoto) attaching.mutate(recoverPhoto);
  });
  useEffect(() => resumePhoto(), []);

  return {
    text,
    file,
    change,
    attachError: attaching.error,
    attach(source: FileSource) {
      if (source === 'camera') change({ awaitsPhoto: true });
      attaching.mutate(() => pickFrom(source, RULES, false));
    },
    clear() {
      change({ text: '', file: undefined });
      attaching.reset();
    },
  };
}

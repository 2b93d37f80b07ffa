import { LIMITS } from '@govproc/core/limits';
import { useDocuments, type Slot } from '@/features/documents';
import type { Api } from '@/services/api';
import { chooseFiles } from '@/services/files';
import type { Update, WithFiles } from '@/state/drafts';
import { useText } from './text';

const PDF = 'application/pdf';

export type Pages = ReturnType<typeof usePages>;

/** The files of a new study, kept on the phone and uploaded as they are added. */
export function usePages(api: Api, draft: WithFiles, update: Update<WithFiles>) {
  const t = useText();
  const rules = {
    key: 'report',
    label: t('pagesTitle'),
    mimeTypes: [PDF, 'image/jpeg', 'image/png'],
    maxMB: LIMITS.uploadMB,
    required: false,
    maxFiles: LIMITS.studyPages,
    forReading: true,
  };
  const documents = useDocuments(api, [rules], draft, update);
  const slot = documents.slots[0] as Slot;
  return {
    slot,
    fileKeys: documents.attachments.map(({ fileKey }) => fileKey),
    areUploaded: documents.lacks.length === 0,
    isOnePdf: draft.files.length === 1 && draft.files[0]?.mime === PDF,
    uploadAgain: documents.uploadAgain,
    // One at a time: several PDFs are nearly always several studies, each with its own date.
    choosePdf: () => slot.add(chooseFiles([PDF], false)),
  };
}

import { LIMITS } from '@govproc/core/limits';
import { useDocuments, type Slot } from '@/features/documents';
import type { Api } from '@/services/api';
import type { LocalFile } from '@/services/file-store';
import { chooseFiles } from '@/services/files';
import type { Update, WithFiles } from '@/state/drafts';
import { useText } from './text';

const PDF = 'application/pdf';
/** Phones disagree on the type of a CSV or NDJSON file, so the server judges by content. */
const ANY_FILE = '*/*';

export const isPhoto = ({ mime }: LocalFile) => mime.startsWith('image/');

export type Pages = ReturnType<typeof usePages>;

/** The files of a new study, kept on the phone and uploaded as they are added. */
export function usePages(api: Api, draft: WithFiles, update: Update<WithFiles>) {
  const t = useText();
  const rules = {
    key: 'report',
    label: t('pagesTitle'),
    mimeTypes: ['image/jpeg', 'image/png', ANY_FILE],
    maxMB: LIMITS.uploadMB,
    required: false,
    maxFiles: LIMITS.importFiles,
    forReading: true,
  };
  const documents = useDocuments(api, [rules], draft, update);
  const slot = documents.slots[0] as Slot;
  const arePhotos = draft.files.every(isPhoto);
  return {
    slot,
    fileKeys: documents.attachments.map(({ fileKey }) => fileKey),
    areUploaded: documents.lacks.length === 0,
    /** Photos are the pages of one report. Any other file is a whole one. */
    isOneFile: !arePhotos && draft.files.length === 1,
    areManyReports: !arePhotos && draft.files.length > 1,
    uploadAgain: documents.uploadAgain,
    choosePdfs: () => slot.add(chooseFiles([PDF])),
    chooseHistory: () => slot.add(chooseFiles([ANY_FILE])),
  };
}

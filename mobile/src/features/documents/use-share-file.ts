import type { Attachment } from '@govproc/core/cases';
import { useMutation } from '@tanstack/react-query';
import { shareFile } from '@/services/sharing';
import { useApi } from '@/state/api';

/** Fetches a case's file and hands it to the share sheet. */
export function useShareFile(
  file: Pick<Attachment, 'fileKey' | 'name' | 'mime'> & { caseId?: string },
) {
  const { caseId, fileKey, name, mime } = file;
  const api = useApi(caseId);
  return useMutation({
    mutationFn: async () =>
      shareFile({ name, mime, content: await api.download(`/files/${fileKey}`) }),
  });
}

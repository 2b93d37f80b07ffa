import { VERIFIED_MB, type CodeRecord, type Verification } from '@govproc/core/signing';
import { useMutation, useQuery } from '@tanstack/react-query';
import { hasCode } from '@/services/errors';
import { removeFile } from '@/services/file-store';
import { acceptFile, chooseFiles, type PickedFile } from '@/services/files';
import { useApi, useDirectoryApi } from '@/state/api';

const RULES = { mimeTypes: ['application/pdf'], maxMB: VERIFIED_MB };
/** Who checks a document is nobody's business. */
const ANONYMOUS = { anonymous: true };

export function useFileCheck() {
  const api = useApi();
  const check = useMutation({
    async mutationFn(picked: PickedFile) {
      const file = await acceptFile(picked, RULES);
      return api
        .upload<Verification>('/verify', file, ANONYMOUS)
        .finally(() => removeFile(file.id));
    },
  });
  const choose = useMutation({
    mutationFn: () => chooseFiles(RULES.mimeTypes, false),
    onSuccess: ([picked]) => picked && check.mutate(picked),
  });
  return { check, choose };
}

/** A QR code opens this screen whichever agency is active, so the directory is asked too. */
export function useCodeCheck(code: string | undefined) {
  const api = useApi();
  const directory = useDirectoryApi();
  return useQuery({
    queryKey: [api.server, 'verification-code', code],
    enabled: !!code,
    gcTime: 0,
    networkMode: 'always',
    queryFn: () =>
      api.post<CodeRecord>('/verify/code', { code }, ANONYMOUS).catch((error: unknown) => {
        if (!hasCode(error, 'not_found') || directory.server === api.server) throw error;
        return directory.post<CodeRecord>('/verify/code', { code }, ANONYMOUS);
      }),
  });
}

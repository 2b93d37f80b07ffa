import type { Case } from '@govproc/core/cases';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import { currentLanguage } from '@/i18n';
import { ApiError, hasCode } from '@/services/errors';
import { feelSuccess } from '@/services/haptics';
import { store } from '@/services/storage';
import { useApi } from '@/state/api';
import { casesKey } from '@/state/cases';
import { discardDraft } from '@/state/drafts';
import { receiptKey, type Receipt } from './receipt';
import { submitKey, type Filing } from './use-filing';
import type { Needs } from './use-needs';

/** Sends the case, and brings the draft back in step with the server if that refuses it. */
function useSend({ body, documents, update }: Filing) {
  const api = useApi();
  const queries = useQueryClient();
  return (draft: boolean) =>
    api.post<Case>('/cases', { ...body, draft }).catch((error: unknown) => {
      if (hasCode(error, 'file_missing')) documents.uploadAgain();
      else if (hasCode(error, 'signature_required')) update(() => ({ signedContent: '' }));
      // The procedure may have changed since the catalog was fetched.
      else if (error instanceof ApiError) void queries.invalidateQueries();
      throw error;
    });
}

/** Puts the hidden draft case on the server, where it can be signed. */
export function useServerDraft(filing: Filing, { content, signatureVoid }: Needs) {
  const api = useApi();
  const send = useSend(filing);
  return useQuery({
    queryKey: [...api.scope, 'draft-case', content],
    queryFn: () => {
      // Saving other content ends the old signature for good, even if the change is then undone.
      if (signatureVoid) filing.update(() => ({ signedContent: '' }));
      return send(true);
    },
    staleTime: 'static',
    gcTime: 0,
  });
}

export function useSubmit(filing: Filing) {
  const api = useApi();
  const queries = useQueryClient();
  const send = useSend(filing);
  return useMutation({
    mutationKey: submitKey(filing.body.id),
    mutationFn: () =>
      send(false).then(
        (filed) => ({ ...filed, filedEarlier: false }),
        async (error: unknown) => {
          if (!hasCode(error, 'case_conflict')) throw error;
          return { ...(await api.get<Case>(`/cases/${filing.body.id}`)), filedEarlier: true };
        },
      ),
    async onSuccess({ id, number, procedureName, trackingCode, filedEarlier }) {
      await store(receiptKey(api), {
        id,
        number,
        procedureName,
        trackingCode,
        filedEarlier,
      } satisfies Receipt);
      feelSuccess();
      router.replace('/filed');
      void queries.invalidateQueries({ queryKey: casesKey(api) });
      await discardDraft(filing.key);
    },
  });
}

export function useEmailCode(caseId: string) {
  const api = useApi();
  return useMutation({
    mutationFn: (email: string) =>
      api.post(`/cases/${caseId}/email-code`, { email, language: currentLanguage() }),
  });
}

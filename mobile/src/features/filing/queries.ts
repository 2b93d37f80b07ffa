import type { Case } from '@govproc/core/cases';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { currentLanguage } from '@/i18n';
import type { Api } from '@/services/api';
import { ApiError, AppError, hasCode, isPassing } from '@/services/errors';
import { feelSuccess } from '@/services/haptics';
import { apiFor, useApi } from '@/state/api';
import { casesKey } from '@/state/cases';
import { discardDraft } from '@/state/drafts';
import { GUEST, tokenOf } from '@/state/session';
import { keepReceipt } from './receipt';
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

/** The case that an earlier Submit filed, if that is why this one was refused. */
async function filedBefore(api: Api, id: string, refusal: unknown): Promise<Case | undefined> {
  if (hasCode(refusal, 'case_conflict')) return api.get<Case>(`/cases/${id}`);
  // Whoever signs in after a lost reply finds the id taken by the guest that they were.
  const wasGuest = hasCode(refusal, 'not_found') && tokenOf(api.server, GUEST);
  if (!wasGuest) return undefined;
  return apiFor(api.server, GUEST, api.agencyId)
    .get<Case>(`/cases/${id}`)
    .catch((error: unknown) => {
      if (isPassing(error)) throw error;
      return undefined;
    });
}

export function useSubmit(filing: Filing) {
  const api = useApi();
  const queries = useQueryClient();
  const send = useSend(filing);
  const { body, update, key } = filing;
  return useMutation({
    mutationKey: submitKey(body.id),
    async mutationFn() {
      update(() => ({ unanswered: true }));
      try {
        return { filed: await send(false), filedEarlier: false };
      } catch (error) {
        const filed = await filedBefore(api, body.id, error);
        if (filed) return { filed, filedEarlier: true };
        if (!isPassing(error)) update(() => ({ unanswered: false }));
        if (!hasCode(error, 'not_found')) throw error;
        // The id belongs to a guest whose token this phone no longer has.
        update(() => ({ caseId: randomUUID() }));
        throw new AppError('filed_by_guest');
      }
    },
    async onSuccess({ filed, filedEarlier }) {
      await keepReceipt(api, filed, filedEarlier);
      feelSuccess();
      router.replace('/filed');
      void queries.invalidateQueries({ queryKey: casesKey(api) });
      await discardDraft(key);
    },
  });
}

export function useEmailCode(caseId: string) {
  const { server, agencyId } = useApi();
  return useMutation({
    mutationFn: (email: string) =>
      apiFor(server, GUEST, agencyId).post(`/cases/${caseId}/email-code`, {
        email,
        language: currentLanguage(),
      }),
  });
}

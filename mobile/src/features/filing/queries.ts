import type { Case } from '@govproc/core/cases';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { forgetCheck } from '@/features/catalog';
import { currentLanguage } from '@/i18n';
import type { Api } from '@/services/api';
import { ApiError, AppError, hasCode, isPassing } from '@/services/errors';
import { feelSuccess } from '@/services/haptics';
import { apiFor, useApi } from '@/state/api';
import { casesKey } from '@/state/cases';
import { discardDraft, draftKey, type Draft } from '@/state/drafts';
import { GUEST, tokenOf, useUser } from '@/state/session';
import { keepReceipt } from '@/state/receipts';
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
      // The procedure, or the person's name, may have changed since it was fetched.
      if (error instanceof ApiError) void queries.invalidateQueries();
      throw error;
    });
}

/** Puts the hidden draft case on the server, where it can be signed. */
export function useServerDraft(filing: Filing, { content, signatureVoid }: Needs) {
  const api = useApi();
  const send = useSend(filing);
  return useQuery({
    queryKey: [...api.scope, 'draft-case', content, filing.body.procedureVersion],
    queryFn: () => {
      // Saving other content ends the old signature for good, even if the change is then undone.
      if (signatureVoid) filing.update(() => ({ signedContent: '' }));
      return send(true);
    },
    staleTime: 'static',
    gcTime: 0,
  });
}

/** The case that a Submit with no reply filed, perhaps as the guest that this person then was. */
async function findFiled(api: Api, id: string): Promise<Case | null> {
  const guest = apiFor(api.server, GUEST, api.agencyId);
  for (const sender of new Set(tokenOf(api.server, GUEST) ? [api, guest] : [api])) {
    try {
      const found = await sender.get<Case>(`/cases/${id}`);
      return found.status === 'draft' ? null : found;
    } catch (error) {
      if (!hasCode(error, 'not_found')) throw error;
    }
  }
  return null;
}

export function useFiledEarlier({ caseId, unanswered = false }: Draft) {
  const api = useApi();
  return useQuery({
    queryKey: [...api.scope, 'filed-earlier', caseId],
    queryFn: () => findFiled(api, caseId),
    enabled: unanswered,
  }).data;
}

/** Swaps a procedure's draft for the result screen. */
export function useShowResult() {
  const user = useUser();
  const api = useApi();
  const queries = useQueryClient();
  return async (filed: Case, filedEarlier: boolean) => {
    await keepReceipt(api, filed, filedEarlier);
    feelSuccess();
    router.replace('/filed');
    void queries.invalidateQueries({ queryKey: casesKey(api) });
    // The next guest on this phone would start with these answers.
    if (!user) forgetCheck(api, filed.procedureId);
    await discardDraft(draftKey(api, filed.procedureId));
  };
}

export function useSubmit(filing: Filing) {
  const api = useApi();
  const showResult = useShowResult();
  const send = useSend(filing);
  const { body, draft, update } = filing;
  return useMutation({
    mutationKey: submitKey(body.id),
    async mutationFn() {
      update(() => ({ unanswered: true }));
      try {
        return { filed: await send(false), filedEarlier: false };
      } catch (error) {
        const isTaken = hasCode(error, 'case_conflict', 'not_found');
        const filed = isTaken && (await findFiled(api, body.id));
        if (filed) return { filed, filedEarlier: true };
        if (!isPassing(error)) update(() => ({ unanswered: draft.unanswered }));
        if (!hasCode(error, 'not_found')) throw error;
        // The id belongs to a guest whose token this phone no longer has.
        update(() => ({ caseId: randomUUID(), unanswered: false }));
        throw new AppError('filed_by_guest');
      }
    },
    onSuccess: ({ filed, filedEarlier }) => showResult(filed, filedEarlier),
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

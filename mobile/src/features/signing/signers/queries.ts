import {
  allHaveSigned,
  type Invitation,
  type InvitationInput,
  type Signers,
} from '@govproc/core/signing';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import type { Api } from '@/services/api';
import { hasCode } from '@/services/errors';
import { useApi } from '@/state/api';
import { casesKey } from '@/state/cases';

/** The other signer is often in the same room, and should not have to say when they are done. */
const WATCH_EVERY_MS = 4000;

const signersKey = (api: Api, caseId: string) => [...casesKey(api), caseId, 'signers'];

export function useSigners(caseId: string) {
  const api = useApi();
  return useQuery({
    queryKey: signersKey(api, caseId),
    queryFn: () => api.get<Signers>(`/cases/${caseId}/signers`),
    refetchInterval: ({ state: { data } }) =>
      !!data?.applicant && !allHaveSigned(data) && WATCH_EVERY_MS,
    gcTime: 0,
  });
}

function useSignersChange<Input, Result>(
  caseId: string,
  send: (api: Api, input: Input) => Promise<Result>,
) {
  const api = useApi();
  const queries = useQueryClient();
  return useMutation({
    mutationFn: (input: Input) => send(api, input),
    onSettled: () => queries.invalidateQueries({ queryKey: signersKey(api, caseId) }),
  });
}

export const useInvite = (caseId: string) =>
  useSignersChange(caseId, (api, input: InvitationInput) =>
    api.post<Invitation>(`/cases/${caseId}/invitations`, input),
  );

export const useWithdraw = (caseId: string) =>
  useSignersChange(caseId, (api, signer: string) =>
    api.delete(`/cases/${caseId}/invitations?signer=${encodeURIComponent(signer)}`),
  );

/** Ends a draft's invitations. One that was filed or erased meanwhile has none left. */
export function useAbandon(caseId: string) {
  const api = useApi();
  return useMutation({
    mutationFn: () =>
      api.delete(`/cases/${caseId}/signatures`).catch((error: unknown) => {
        if (!hasCode(error, 'nothing_to_sign', 'not_found')) throw error;
      }),
  });
}

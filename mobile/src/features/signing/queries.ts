import type { Decline, SignatureRecord, SigningOffer } from '@govproc/core/signing';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useIdentityConfirmed } from '@/features/identity';
import type { Api, Page } from '@/services/api';
import { hasCode } from '@/services/errors';
import { feelSuccess } from '@/services/haptics';
import { clearStored } from '@/services/storage';
import { useApi } from '@/state/api';
import { casesKey } from '@/state/cases';
import { keepOffline } from '@/state/queries';
import { enrolThisPhone, proveWithThisPhone } from './devices/device-key';
import { forgetDeviceKey } from './devices/this-phone';

/** `enrol` turns biometrics on for the next signature. */
export type Confirmation = { password: string; enrol: boolean } | 'biometrics';

/** Where a document is signed: in one's own case, or by invitation in someone else's. */
export type Desk = `/cases/${string}` | `/invitations/${string}`;

/** What was typed into a requested PDF's fields, until it is signed or declined. */
export const inputsKey = (api: Api, desk: Desk) => [...api.scope, 'signing-inputs', desk];

const offerKey = (api: Api, desk: Desk) => [...api.scope, 'signing-offer', desk];
const requestOffer = (api: Api, desk: Desk, answers?: object) =>
  api.post<SigningOffer>(`${desk}/signing`, { answers });

/** The document to sign. It is never swapped unasked while the citizen reads it. */
export function useOffer(desk: Desk, requestId?: string) {
  const api = useApi();
  return useQuery({
    // A confirmation gives the document another name.
    queryKey: [...offerKey(api, desk), useIdentityConfirmed(), requestId],
    queryFn: () => requestOffer(api, desk),
    staleTime: Infinity,
    gcTime: 0,
  });
}

/** Writes answers into the document's empty fields. */
export function useFill(desk: Desk) {
  const api = useApi();
  const queries = useQueryClient();
  return useMutation({
    mutationFn: (answers: object) => requestOffer(api, desk, answers),
    onSuccess: (offer) => void queries.setQueriesData({ queryKey: offerKey(api, desk) }, offer),
  });
}

export function useSignatures(caseId: string) {
  const api = useApi(caseId);
  return useQuery({
    queryKey: [...casesKey(api), caseId, 'signatures'],
    queryFn: () => api.get<Page<SignatureRecord>>(`/cases/${caseId}/signatures`),
    persister: keepOffline(api),
  });
}

/** Refusals which mean that the offer on screen is no longer the server's. */
const OUTDATED = ['document_changed', 'nothing_to_sign', 'invitation_ended', 'identity_required'];

export type Signing = ReturnType<typeof useSign>;

export function useSign(desk: Desk) {
  const api = useApi();
  const queries = useQueryClient();
  const send = (body: object) => api.post<SignatureRecord>(`${desk}/sign`, body);
  return useMutation({
    async mutationFn({ sha256, by }: { sha256: string; by: Confirmation }) {
      if (by === 'biometrics') {
        // The challenge that came with the document may have expired during the reading.
        const { caseId, challenge } = await requestOffer(api, desk);
        const device = await proveWithThisPhone(api, { caseId, sha256, challenge });
        return { record: await send({ sha256, device }), enrolmentFailed: false };
      }
      const record = await send({ sha256, password: by.password });
      const enrolmentFailed =
        by.enrol &&
        (await enrolThisPhone(api, by.password).then(
          () => false,
          () => true,
        ));
      return { record, enrolmentFailed };
    },
    // Its variables hold the password.
    gcTime: 0,
    onSuccess() {
      feelSuccess();
      void clearStored(inputsKey(api, desk));
    },
    onError(error) {
      if (hasCode(error, 'biometrics_changed', 'device_refused')) void forgetDeviceKey(api);
      if (hasCode(error, ...OUTDATED)) {
        void queries.invalidateQueries({ queryKey: offerKey(api, desk) });
      }
    },
    // It stays busy until the screen knows the outcome, also of a reply that was lost.
    onSettled: () => queries.invalidateQueries({ queryKey: casesKey(api) }),
  });
}

export function useDecline(desk: Desk) {
  const api = useApi();
  const queries = useQueryClient();
  return useMutation({
    mutationFn: (decline: Partial<Decline>) => api.post(`${desk}/decline`, decline),
    onSuccess: () => clearStored(inputsKey(api, desk)),
    onSettled: () => void queries.invalidateQueries({ queryKey: casesKey(api) }),
  });
}

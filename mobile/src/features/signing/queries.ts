import type { Decline, SignatureRecord, SigningOffer } from '@govproc/core/signing';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import type { Api, Page } from '@/services/api';
import { hasCode } from '@/services/errors';
import { feelSuccess } from '@/services/haptics';
import { useApi } from '@/state/api';
import { casesKey } from '@/state/cases';
import { keepOffline } from '@/state/queries';
import { enrolThisPhone, proveWithThisPhone } from './devices/device-key';
import { forgetDeviceKey } from './devices/this-phone';

/** `enrol` turns biometrics on for the next signature. */
export type Confirmation = { password: string; enrol: boolean } | 'biometrics';

const offerKey = (api: Api, caseId: string) => [...api.scope, 'signing-offer', caseId];
const requestOffer = (api: Api, caseId: string) =>
  api.post<SigningOffer>(`/cases/${caseId}/signing`);

/** The document to sign. It is never swapped unasked while the citizen reads it. */
export function useOffer(caseId: string, requestId?: string) {
  const api = useApi(caseId);
  return useQuery({
    queryKey: [...offerKey(api, caseId), requestId],
    queryFn: () => requestOffer(api, caseId),
    staleTime: Infinity,
    gcTime: 0,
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

export type Signing = ReturnType<typeof useSign>;

export function useSign(caseId: string) {
  const api = useApi(caseId);
  const queries = useQueryClient();
  const send = (body: object) => api.post<SignatureRecord>(`/cases/${caseId}/sign`, body);
  return useMutation({
    async mutationFn({ sha256, by }: { sha256: string; by: Confirmation }) {
      if (by === 'biometrics') {
        // The challenge that came with the document may have expired during the reading.
        const { challenge } = await requestOffer(api, caseId);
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
    onSuccess: feelSuccess,
    onError(error) {
      if (hasCode(error, 'biometrics_changed', 'device_refused')) void forgetDeviceKey(api);
      if (hasCode(error, 'document_changed', 'nothing_to_sign')) {
        void queries.invalidateQueries({ queryKey: offerKey(api, caseId) });
      }
    },
    onSettled: () => void queries.invalidateQueries({ queryKey: casesKey(api) }),
  });
}

export function useDecline(caseId: string) {
  const api = useApi(caseId);
  const queries = useQueryClient();
  return useMutation({
    mutationFn: (decline: Decline) => api.post(`/cases/${caseId}/decline`, decline),
    onSettled: () => void queries.invalidateQueries({ queryKey: casesKey(api) }),
  });
}

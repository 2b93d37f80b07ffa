import type { Tracking } from '@govproc/core/cases';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { activateAgency } from '@/features/agencies';
import { AppError } from '@/services/errors';
import { apiFor, guestCaseIds, useApi } from '@/state/api';
import { GUEST, tokenOf } from '@/state/session';

/** Sends this phone's guest token if it has one, so that the server can tell who filed the case. */
export function useLookup() {
  const { server, agencyId } = useApi();
  return useMutation({
    mutationFn: (code: string) =>
      apiFor(server, GUEST, agencyId).post<Tracking>(
        '/tracking/lookup',
        { code },
        { anonymous: !tokenOf(server, GUEST) },
      ),
  });
}

export function useOpenOwnCase() {
  return useMutation({
    async mutationFn({ agencyId, caseId }: NonNullable<Tracking['own']>) {
      if (!(await activateAgency(agencyId))) throw new AppError('not_found');
      guestCaseIds.add(caseId);
      router.push(`/case/${caseId}`);
    },
  });
}

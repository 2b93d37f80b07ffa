import type { Credentials, User } from '@govproc/core/accounts';
import { useMutation } from '@tanstack/react-query';
import { useLeaveEntry, useParams } from '@/components/navigation';
import { forgetNotifications } from '@/features/notifications';
import { retireThisPhone } from '@/features/signing';
import { currentLanguage } from '@/i18n';
import { DIRECTORY } from '@/services/network';
import { apiFor, useApi } from '@/state/api';
import { adoptGuestDraft } from '@/state/drafts';
import { forgetAccount } from '@/state/local-data';
import { accounts, beginSession, GUEST, setUser, useAgency } from '@/state/session';

/** Carried between Sign-in, Create account and Reset password. */
type EntryParams = {
  next?: string;
  server?: 'directory';
  /** The procedure whose guest draft this sign-in started from. */
  draft?: string;
};

export function useEntry() {
  const params = useParams<EntryParams>();
  const agency = useAgency();
  const leaveEntry = useLeaveEntry();
  const elsewhere = params.server === 'directory' && agency.apiBase !== DIRECTORY;
  return {
    params,
    agency: elsewhere ? undefined : agency,
    api: elsewhere ? apiFor(DIRECTORY, GUEST, null) : apiFor(agency.apiBase, GUEST, agency.id),
    proceed: (to = params.next) => leaveEntry(to),
  };
}

/** Signs in by any of the three ways, and goes on to where the person was headed. */
export function useEnter(path: '/auth/sign-in' | '/auth/register' | '/auth/reset') {
  const { api, params, proceed } = useEntry();
  return useMutation({
    mutationFn: async (body: object) => {
      const { token, user } = await api.post<Required<Credentials>>(path, body, {
        anonymous: true,
      });
      if (params.draft)
        await adoptGuestDraft(api, apiFor(api.server, user.id, api.agencyId), params.draft);
      await beginSession(api.server, user, token);
    },
    onSuccess: () => proceed(),
  });
}

export function useRequestReset() {
  const { api } = useEntry();
  return useMutation({
    mutationFn: (email: string) =>
      api.post('/auth/reset-request', { email, language: currentLanguage() }, { anonymous: true }),
  });
}

export function useSaveProfile() {
  const api = useApi();
  return useMutation({
    mutationFn: (profile: object) => api.patch<User>('/users/me', profile),
    onSuccess: (user) => setUser(api.server, user),
  });
}

export function useChangePassword() {
  const api = useApi();
  return useMutation({ mutationFn: (passwords: object) => api.post('/users/password', passwords) });
}

// Leaving a shared phone cannot wait on a slow network.
const SIGN_OUT_PATIENCE_MS = 3000;

/** Signs out of every server, since the next person must find nothing on the phone. */
export function useSignOut() {
  return useMutation({
    mutationFn: () =>
      Promise.all(
        accounts().map(async ({ server, user }) => {
          const api = apiFor(server, user.id, null);
          const patience = { silenceMs: SIGN_OUT_PATIENCE_MS };
          await retireThisPhone(api, patience);
          await api.post('/auth/sign-out', {}, patience).catch(() => {});
          await forgetAccount(server, user.id);
          await forgetNotifications(server);
        }),
      ),
  });
}

import type { Credentials, User } from '@govproc/core/accounts';
import { useMutation } from '@tanstack/react-query';
import { useLeaveEntry, useParams } from '@/components/navigation';
import { forgetNotifications } from '@/features/notifications';
import { retireThisPhone } from '@/features/signing';
import { currentLanguage } from '@/i18n';
import type { Api } from '@/services/api';
import { DIRECTORY } from '@/services/network';
import { store } from '@/services/storage';
import { accountApis } from '@/state/accounts';
import { apiFor, useApi } from '@/state/api';
import { adoptGuestWork } from '@/state/guest-work';
import { forgetAccount } from '@/state/local-data';
import { keepProfile, newAddressKey } from '@/state/profile';
import { beginSession, GUEST, useAgency } from '@/state/session';
import { signOutAtServer } from '@/state/sign-outs';

/** Carried between Sign-in, Create account and Reset password. */
type EntryParams = { next?: string; server?: 'directory' };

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
  const { api, proceed } = useEntry();
  return useMutation({
    mutationFn: async (body: object) => {
      const { token, user, expiresInSeconds } = await api.post<Required<Credentials>>(path, body, {
        anonymous: true,
      });
      await adoptGuestWork(api.server, user.id);
      if (path === '/auth/register')
        await store(newAddressKey(apiFor(api.server, user.id, null)), true);
      await beginSession(api.server, user, token, expiresInSeconds);
    },
    onSuccess: () => proceed(),
  });
}

/** E-mails a code that proves an address, to reset its account's password or to claim it. */
export function useRequestCode(api: Api) {
  return useMutation({
    mutationFn: (email: string) =>
      api.post('/auth/reset-request', { email, language: currentLanguage() }, { anonymous: true }),
  });
}

/** A change to an account, which the server answers with the account. */
export function useAccountChange(api: Api, method: 'patch' | 'put' | 'post', path: string) {
  return useMutation({
    mutationFn: (body: object) => api[method]<User>(path, body),
    onSuccess: (user) => keepProfile(api, user),
  });
}

export const useResendCode = (api: Api) =>
  useMutation({ mutationFn: () => api.post('/users/me/email-code') });

export function useChangePassword() {
  const api = useApi();
  return useMutation({ mutationFn: (passwords: object) => api.post('/users/password', passwords) });
}

/** Signs out of every server, since the next person must find nothing on the phone. */
export function useSignOut() {
  return useMutation({
    mutationFn: () =>
      Promise.all(
        accountApis().map(async (account) => {
          const [server, userId] = account.scope;
          await signOutAtServer(account, retireThisPhone(account));
          await forgetAccount(server, userId);
          await forgetNotifications(server);
        }),
      ),
  });
}

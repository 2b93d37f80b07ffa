import type { User } from '@govproc/core/accounts';
import type { Deletion } from '@govproc/core/deletion';
import { useMutation, useQueries } from '@tanstack/react-query';
import { create } from 'zustand';
import type { Api } from '@/services/api';
import { isSignedIn, useAccountApis } from '@/state/accounts';
import { keepProfile } from '@/state/profile';
import { useSession } from '@/state/session';
import { dropHealthCopies, followDeletion } from './receipts';

export interface Unasked {
  account: Api;
  error?: unknown;
}

/** The accounts that the open request has yet to reach. Profile is rebuilt when one of them goes. */
export const useUnasked = create<Unasked[]>(() => []);
export const setUnasked = (unasked: Unasked[]) => useUnasked.setState(unasked, true);

export const deletionKey = (account: Api) => [...account.scope, 'deletion'];

async function fetchDeletion(account: Api): Promise<Deletion> {
  const deletion = await account.get<Deletion>('/users/deletion');
  if (isSignedIn(account)) await followDeletion(account, deletion);
  return deletion;
}

/** A query for each request that is under way for this phone's accounts. */
export function useDeletions() {
  const visits = useSession((session) => session.visits);
  return useQueries({
    queries: useAccountApis().flatMap((account) => {
      const requestedAt = visits[account.server]?.user?.deletionRequestedAt;
      const queryKey = [...deletionKey(account), requestedAt];
      return requestedAt ? { queryKey, queryFn: () => fetchDeletion(account) } : [];
    }),
  });
}

async function requestDeletion(account: Api, password?: string): Promise<void> {
  const deletion = await account.post<Deletion>('/users/deletion', { password });
  await followDeletion(account, deletion);
  // Asking again erases what was added since. This also reads the account afresh.
  if (isSignedIn(account)) await dropHealthCopies(account);
}

export function useWithdrawal() {
  const withdraw = async (account: Api) =>
    keepProfile(account, await account.delete<User>('/users/deletion'));
  return useMutation({ mutationFn: (accounts: Api[]) => Promise.all(accounts.map(withdraw)) });
}

/** Tries each server with its password. One that fails stays listed, with the cause. */
export function useRequestDeletion(unasked: Unasked[]) {
  return useMutation({
    async mutationFn(passwords: string[]) {
      const attempts = unasked.map(({ account }, index) =>
        requestDeletion(account, passwords[index]).then(
          () => [],
          (error: unknown) => [{ account, error }],
        ),
      );
      setUnasked((await Promise.all(attempts)).flat());
    },
  });
}

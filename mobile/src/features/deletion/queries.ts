import type { User } from '@govproc/core/accounts';
import type { Deletion } from '@govproc/core/deletion';
import { useIsFocused } from '@react-navigation/native';
import { useMutation, useQueries } from '@tanstack/react-query';
import { useEffect } from 'react';
import { create } from 'zustand';
import type { Api } from '@/services/api';
import { clearCache } from '@/services/cache';
import { pushChannel } from '@/services/push';
import { isSignedIn } from '@/state/accounts';
import { queryClient } from '@/state/queries';
import { refresh } from '@/state/refresh';
import { followDeletion } from './receipts';

export interface Unasked {
  account: Api;
  error?: unknown;
}

/** The accounts that the open request has yet to reach. Profile is rebuilt when one of them goes. */
export const useUnasked = create<Unasked[]>(() => []);
export const setUnasked = (unasked: Unasked[]) => useUnasked.setState(unasked, true);

const deletionKey = (account: Api) => [...account.scope, 'deletion'];

async function fetchDeletion(account: Api): Promise<Deletion | null> {
  // The request may have been made on another phone.
  if (!(await account.get<User>('/users/me')).deletionRequestedAt) return null;
  const deletion = await account.get<Deletion>('/users/deletion');
  if (isSignedIn(account)) await followDeletion(account, deletion);
  return deletion;
}

/** The requests that are under way for these accounts. */
export function useDeletions(accounts: Api[]): Deletion[] {
  useEffect(() => pushChannel.onReceive((account) => refresh(deletionKey(account))), []);
  return useQueries({
    queries: accounts.map((account) => ({
      queryKey: deletionKey(account),
      queryFn: () => fetchDeletion(account),
    })),
    subscribed: useIsFocused(),
  }).flatMap(({ data }) => data ?? []);
}

async function requestDeletion(account: Api, password?: string): Promise<void> {
  const deletion = await account.post<Deletion>('/users/deletion', { password });
  // Health data is kept under the account with no agency, and its copies go as the server's did.
  await clearCache(account.scope);
  await followDeletion(account, deletion);
  void queryClient.resetQueries({ queryKey: account.scope });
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

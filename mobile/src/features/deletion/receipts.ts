import type { AgencyDeletion, Deletion } from '@govproc/core/deletion';
import { router } from 'expo-router';
import { healthRecord } from '@/features/health';
import { forgetNotifications } from '@/features/notifications';
import type { Api } from '@/services/api';
import { clearCache } from '@/services/cache';
import { unlessUnknown } from '@/services/errors';
import { clearStored, readStored, store, useStoredUnder } from '@/services/storage';
import { apiFor } from '@/state/api';
import { forgetAccount } from '@/state/local-data';
import { queryClient } from '@/state/queries';
import { continueAsGuest, useSession, visitTo } from '@/state/session';

interface DeletedAccount {
  server: string;
  /** Empty on a phone that never held the request's receipt. */
  agencies: AgencyDeletion[];
}

const DELETED = 'deleted-accounts';
const receiptKey = ({ scope }: Api) => [...scope, 'deletion-receipt'];

export const useDeletedAccounts = () => useStoredUnder<DeletedAccount>([DELETED]);
export const dismissDeleted = (server: string) => store([DELETED, server], undefined);

export const lookUp = (api: Api, receipt: string) =>
  api.post<Deletion>('/deletions/lookup', { receipt }, { anonymous: true });

/** Clears the phone of an account that has gone and, unless someone else uses it by now, says why. */
async function forgetDeleted({ scope: [server, userId] }: Api, agencies: AgencyDeletion[]) {
  const { user, expired } = visitTo(server);
  const forgetting = forgetAccount(server, userId);
  if (!user || user.id === userId) {
    // In the same moment, or the app would leave for Sign-in.
    continueAsGuest(server);
    void store([DELETED, server], { server, agencies } satisfies DeletedAccount);
    if (expired && useSession.getState().agency?.apiBase === server) router.dismissTo('/profile');
  }
  await forgetting;
  await forgetNotifications(server);
}

/** Health data is kept under the account with no agency, and its copies go as the server's did. */
export async function dropHealthCopies(account: Api): Promise<void> {
  const { scope } = account;
  await Promise.all([clearCache(scope), clearStored(healthRecord(account))]);
  void queryClient.resetQueries({ queryKey: scope });
}

/** Keeps a request's receipt, whichever phone made it, and clears this one as the server clears. */
export async function followDeletion(account: Api, deletion: Deletion): Promise<void> {
  if (deletion.accountErasedAt) return forgetDeleted(account, deletion.agencies);
  if (readStored(receiptKey(account)) === deletion.receipt) return;
  await store(receiptKey(account), deletion.receipt);
  await dropHealthCopies(account);
}

/** Finds out whether a server refused an account's token because the account is gone. */
export async function checkIfDeleted(server: string, userId: string): Promise<void> {
  const account = apiFor(server, userId, null);
  const receipt = readStored<string>(receiptKey(account));
  const deletion = receipt ? await lookUp(account, receipt).catch(unlessUnknown) : undefined;
  if (deletion?.accountErasedAt) return forgetDeleted(account, deletion.agencies);
  const erasure = await account
    .post<object>('/deletions/account', { userId }, { anonymous: true })
    .catch(unlessUnknown);
  if (erasure) await forgetDeleted(account, []);
}

import type { AgencyDeletion, Deletion } from '@govproc/core/deletion';
import { forgetNotifications } from '@/features/notifications';
import type { Api } from '@/services/api';
import { readStored, store, storedKeysUnder, useStoredUnder } from '@/services/storage';
import { apiFor } from '@/state/api';
import { forgetAccount } from '@/state/local-data';
import { continueAsGuest, visitTo } from '@/state/session';

interface DeletedAccount {
  server: string;
  agencies: AgencyDeletion[];
}

const RECEIPT = 'deletion-receipt';
const DELETED = 'deleted-accounts';

export const useDeletedAccounts = () => useStoredUnder<DeletedAccount>([DELETED]);
export const dismissDeleted = (server: string) => store([DELETED, server], undefined);

/** Keeps a request's receipt. Once the account has gone, clears the phone of all but the answers. */
export async function followDeletion(
  { scope }: Api,
  { receipt, accountErasedAt, agencies }: Deletion,
) {
  const [server, userId] = scope;
  if (!accountErasedAt) return store([...scope, RECEIPT], receipt);
  await store([DELETED, server], { server, agencies } satisfies DeletedAccount);
  const forgetting = forgetAccount(server, userId);
  // In the same moment, or the app would leave Profile for Sign-in.
  continueAsGuest(server);
  await forgetting;
  await forgetNotifications(server);
}

/** Finds out whether a server refused the token because the account is gone. */
export async function checkReceipts(server: string): Promise<boolean> {
  let deleted = false;
  for (const key of storedKeysUnder([server])) {
    const [, userId = '', , name] = key;
    if (name !== RECEIPT) continue;
    const account = apiFor(server, userId, null);
    const deletion = await account.post<Deletion>(
      '/deletions/lookup',
      { receipt: readStored(key) },
      { anonymous: true },
    );
    // Forgetting an account ends the server's session, which by now may be someone else's.
    if (!deletion.accountErasedAt || visitTo(server).user) continue;
    await followDeletion(account, deletion);
    deleted = true;
  }
  return deleted;
}

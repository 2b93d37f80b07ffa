import { randomUUID } from 'expo-crypto';
import type { Api } from '@/services/api';
import { isPassing } from '@/services/errors';
import { readSecret, writeSecret } from '@/services/secrets';
import { readStored, store, storedKeysUnder } from '@/services/storage';
import type { StorageKey } from '@/services/storage-key';
import { apiFor } from './api';
import { GUEST } from './session';

/** A request to make with a token before it is given up. */
export type LastCall = [method: string, path: string];

/** A session that its server has yet to end. Its token waits in the secure store, under the same key. */
interface SignOut {
  server: string;
  calls: LastCall[];
}

const SIGN_OUTS = 'sign-outs';
// Leaving a shared phone cannot wait on a slow network.
const PATIENCE_MS = 3000;

async function send(key: StorageKey, silenceMs?: number) {
  const signOut = readStored<SignOut>(key);
  const token = await readSecret(key);
  if (signOut && token) {
    const options = { anonymous: true, headers: { Authorization: `Bearer ${token}` }, silenceMs };
    for (const [method, path] of signOut.calls) {
      try {
        await apiFor(signOut.server, GUEST, null).request(method, path, undefined, options);
      } catch (error) {
        if (isPassing(error)) return;
      }
    }
  }
  await writeSecret(key, null);
  await store(key, undefined);
}

/** Ends a session on its server, now or when that can next be reached. */
export async function signOutAtServer(account: Api, first: LastCall[]): Promise<void> {
  const key = [SIGN_OUTS, randomUUID()];
  const calls: LastCall[] = [...first, ['POST', '/auth/sign-out']];
  await writeSecret(key, await account.token());
  await store(key, { server: account.server, calls } satisfies SignOut);
  await send(key, PATIENCE_MS);
}

export const finishSignOuts = () =>
  Promise.allSettled(storedKeysUnder([SIGN_OUTS]).map((key) => send(key)));

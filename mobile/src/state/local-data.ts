import { deleteDeviceKey } from '@/services/biometrics';
import { clearCache } from '@/services/cache';
import { keptFileIds, removeFile } from '@/services/file-store';
import { clearStagedFiles } from '@/services/sharing';
import { clearStored, openStorage, readStored, storedKeysUnder, UNSENT } from '@/services/storage';
import { queryClient } from './queries';
import { accounts, endSession, GUEST, hasLapsed, openSession, visitTo } from './session';
import { applySettings } from './settings';

/** Deletes the files that no stored record mentions. */
async function sweepFiles(): Promise<void> {
  const ids = await keptFileIds();
  const records = JSON.stringify(storedKeysUnder([]).map(readStored));
  await Promise.all(ids.filter((id) => !records.includes(id)).map(removeFile));
  clearStagedFiles();
}

/** Reads what the phone has stored. Runs before the first screen and before background work. */
export async function openLocalData(): Promise<void> {
  await openStorage();
  await openSession();
  // With no connection, no server can say that a token has run out.
  const lapsed = accounts().filter(({ server, user }) => hasLapsed(server, user.id));
  await Promise.allSettled(lapsed.map(({ server, user }) => dropCopies(server, user.id)));
  applySettings();
  // Leftovers only take up room, and the next start tries again.
  sweepFiles().catch(() => {});
}

export function hasUnsentWork(server: string, userId: string): boolean {
  return storedKeysUnder([server, userId]).some((key) => key.includes(UNSENT));
}

/** The accounts that left work on this phone when their sign-in to a server ended. */
export function absentAccounts(server: string): string[] {
  const present = [GUEST, visitTo(server).user?.id];
  const people = storedKeysUnder([server]).flatMap(([, personId]) => personId ?? []);
  return [...new Set(people)].filter((personId) => !present.includes(personId));
}

/** Removes the copies of an account's cases and health data. Its unsent work stays. */
export async function dropCopies(server: string, userId: string): Promise<void> {
  queryClient.removeQueries({ queryKey: [server, userId] });
  clearStagedFiles();
  await clearCache([server, userId]);
}

/** For a token that its server has refused. */
export async function expireAccount(server: string, userId: string): Promise<void> {
  await endSession(server, { expired: true });
  await dropCopies(server, userId);
}

/** Removes all that the phone holds of one account: token, drafts, queues, copies and files. */
export async function forgetAccount(server: string, userId: string): Promise<void> {
  const theirs = [server, userId];
  // The server's session may by now be someone else's.
  if ((visitTo(server).user?.id ?? userId) === userId) await endSession(server);
  await Promise.all([clearStored(theirs), dropCopies(server, userId), deleteDeviceKey(theirs)]);
  await sweepFiles();
}

import { deleteDeviceKey } from '@/services/biometrics';
import { clearCache } from '@/services/cache';
import { keptFileIds, removeFile } from '@/services/file-store';
import { clearStagedFiles } from '@/services/sharing';
import { clearStored, openStorage, readStored, storedKeysUnder, UNSENT } from '@/services/storage';
import { queryClient } from './queries';
import { endSession, openSession } from './session';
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
  applySettings();
  // Leftovers only take up room, and the next start tries again.
  sweepFiles().catch(() => {});
}

export function hasUnsentWork(server: string, userId: string): boolean {
  return storedKeysUnder([server, userId]).some((key) => key.includes(UNSENT));
}

/** Removes all that the phone holds of one account: token, drafts, queues, copies and files. */
export async function forgetAccount(server: string, userId: string): Promise<void> {
  const theirs = [server, userId];
  await endSession(server);
  queryClient.removeQueries({ queryKey: theirs });
  await Promise.all([clearStored(theirs), clearCache(theirs), deleteDeviceKey(theirs)]);
  await sweepFiles();
}

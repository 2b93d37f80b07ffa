import { readStored, store, storedKeysUnder } from '@/services/storage';
import { keyText } from '@/services/storage-key';
import { apiFor } from './api';
import { adoptGuestDraft, draftKey } from './drafts';
import { GUEST } from './session';

type Entry = string | { id: string };

const idOf = (entry: Entry) => (typeof entry === 'string' ? entry : entry.id);

function merge(newer: Entry[], older: Entry[] = []): Entry[] {
  const known = new Set(newer.map(idOf));
  return [...newer, ...older.filter((entry) => !known.has(idOf(entry)))];
}

/**
 * Moves a guest's drafts and lists (ticks, saved and recent procedures), at every agency on a
 * server, to the account that signs in. What belongs to a guest's filed case stays with the guest.
 */
export async function adoptGuestWork(server: string, userId: string): Promise<void> {
  for (const key of storedKeysUnder([server, GUEST])) {
    const [, , agencyId = '', ...rest] = key;
    const guest = apiFor(server, GUEST, agencyId || null);
    const account = apiFor(server, userId, guest.agencyId);
    const last = key.at(-1) ?? '';
    const record = readStored(key);
    if (keyText(key) === keyText(draftKey(guest, last))) {
      await adoptGuestDraft(guest, account, last);
    } else if (Array.isArray(record)) {
      const theirs = [...account.scope, ...rest];
      await store(theirs, merge(record, readStored(theirs)));
      await store(key, undefined);
    }
  }
}

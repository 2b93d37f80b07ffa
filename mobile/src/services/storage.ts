import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { clearCache } from './cache';
import { keyText, type StorageKey } from './storage-key';

// Small records that must not be lost: drafts, queues, settings. They are read once at start-up,
// so reads are synchronous, and every change is written through. Copies of server data belong in
// cache.ts. A change to a stored shape needs a new version here and a migration in openStorage.
const PREFIX = 'data/v1/';

/** A key that has this part holds work that has not reached the server; sign-out warns of it. */
export const UNSENT = 'unsent';

const useRecords = create<Record<string, unknown>>(() => ({}));
const useUnsaved = create<string[]>(() => []);
const nameOf = (key: StorageKey) => PREFIX + keyText(key);
const namesUnder = (records: object, prefix: StorageKey) =>
  Object.keys(records).filter((name) => name.startsWith(nameOf(prefix)));

export async function openStorage(): Promise<void> {
  const names = (await AsyncStorage.getAllKeys()).filter((name) => name.startsWith(PREFIX));
  const rows = await AsyncStorage.multiGet(names);
  const records = rows.flatMap(([name, json]) => (json ? [[name, JSON.parse(json)]] : []));
  useRecords.setState(Object.fromEntries(records), true);
}

function write(name: string): Promise<void> {
  const value = useRecords.getState()[name];
  return value === undefined
    ? AsyncStorage.removeItem(name)
    : AsyncStorage.setItem(name, JSON.stringify(value));
}

async function save(name: string): Promise<void> {
  const saved = await write(name)
    // Caches give way before anyone's own work fails to save.
    .catch(() => clearCache([]).then(() => write(name)))
    .then(
      () => true,
      () => false,
    );
  const others = useUnsaved.getState().filter((other) => other !== name);
  useUnsaved.setState(saved ? others : [...others, name], true);
}

async function change(names: string[], value: unknown): Promise<void> {
  const records = { ...useRecords.getState() };
  for (const name of names) {
    if (value === undefined) delete records[name];
    else records[name] = value;
  }
  useRecords.setState(records, true);
  await Promise.all([...new Set([...names, ...useUnsaved.getState()])].map(save));
}

/** Takes effect at once. It never rejects: a failed write is retried, and every screen shows it. */
export const store = (key: StorageKey, value: unknown) => change([nameOf(key)], value);

/** Removes a record and all those under it. */
export const clearStored = (prefix: StorageKey) =>
  change(namesUnder(useRecords.getState(), prefix), undefined);

export const retryUnsaved = () => change([], undefined);
export const useHasUnsaved = () => useUnsaved((names) => names.length > 0);

export function readStored<T>(key: StorageKey): T | undefined {
  return useRecords.getState()[nameOf(key)] as T | undefined;
}

export function useStored<T>(key: StorageKey): T | undefined {
  const name = nameOf(key);
  return useRecords((records) => records[name]) as T | undefined;
}

export function useStoredUnder<T>(prefix: StorageKey): T[] {
  return useRecords(
    useShallow((records) => namesUnder(records, prefix).map((name) => records[name] as T)),
  );
}

export function storedKeysUnder(prefix: StorageKey): StorageKey[] {
  return namesUnder(useRecords.getState(), prefix).map((name) =>
    name.slice(PREFIX.length, -1).split('/').map(decodeURIComponent),
  );
}

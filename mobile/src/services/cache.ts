import AsyncStorage from '@react-native-async-storage/async-storage';
import { keyText, type StorageKey } from './storage-key';

// Copies of server data, of any size. Any of them may be dropped, so failures are not errors.
const PREFIX = 'cache/v1/';

// Android cannot read an entry over 2 MB, and a character takes up to three bytes.
const CHUNK_LENGTH = 500_000;

const nameOf = (key: StorageKey) => PREFIX + keyText(key);

async function namesStarting(start: string): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((name) => name.startsWith(start));
}

function split(json: string): string[] {
  const chunks: string[] = [];
  for (let start = 0; start < json.length;) {
    let end = start + CHUNK_LENGTH;
    // Half of a surrogate pair would not survive being stored as UTF-8.
    if ((json.codePointAt(end - 1) ?? 0) > 0xffff) end++;
    chunks.push(json.slice(start, end));
    start = end;
  }
  return chunks;
}

export async function readCache<T>(key: StorageKey): Promise<T | undefined> {
  try {
    const length = Number(await AsyncStorage.getItem(`${nameOf(key)}#`));
    if (length === 0) return undefined;
    const names = Array.from({ length }, (_, index) => `${nameOf(key)}#${index}`);
    const chunks = await AsyncStorage.multiGet(names);
    return JSON.parse(chunks.map(([, chunk]) => chunk).join(''));
  } catch {
    return undefined;
  }
}

/** Resolves to whether the copy was kept. */
export async function writeCache(key: StorageKey, value: unknown): Promise<boolean> {
  const head = `${nameOf(key)}#`;
  const chunks = split(JSON.stringify(value));
  const rows = new Map(chunks.map((chunk, index) => [head + index, chunk]));
  rows.set(head, String(chunks.length));
  try {
    await AsyncStorage.multiSet([...rows]);
    const stale = (await namesStarting(head)).filter((name) => !rows.has(name));
    if (stale.length > 0) await AsyncStorage.multiRemove(stale);
    return true;
  } catch {
    return false;
  }
}

export async function clearCache(prefix: StorageKey): Promise<void> {
  const names = await namesStarting(nameOf(prefix));
  if (names.length > 0) await AsyncStorage.multiRemove(names);
}

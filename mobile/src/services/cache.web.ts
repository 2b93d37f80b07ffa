import { createStore, delMany, get, keys, set } from 'idb-keyval';
import { keyText, type StorageKey } from './storage-key';

// In a browser AsyncStorage is localStorage, which one real catalog can fill.
const copies = createStore('govproc-cache-v1', 'copies');

export function readCache<T>(key: StorageKey): Promise<T | undefined> {
  return get<string>(keyText(key), copies)
    .then((json) => json && JSON.parse(json))
    .catch(() => undefined);
}

export function writeCache(key: StorageKey, value: unknown): Promise<boolean> {
  return set(keyText(key), JSON.stringify(value), copies).then(
    () => true,
    () => false,
  );
}

export async function clearCache(prefix: StorageKey): Promise<void> {
  const names = await keys<string>(copies);
  await delMany(
    names.filter((name) => name.startsWith(keyText(prefix))),
    copies,
  );
}

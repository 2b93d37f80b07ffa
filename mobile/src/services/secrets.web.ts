import { keyText, type StorageKey } from './storage-key';

// A browser has no keychain. The page's content security policy keeps other scripts out.
const nameOf = (key: StorageKey) => `secret/${keyText(key)}`;

export async function readSecret(key: StorageKey): Promise<string | null> {
  return localStorage.getItem(nameOf(key));
}

export async function writeSecret(key: StorageKey, secret: string | null): Promise<void> {
  if (secret === null) localStorage.removeItem(nameOf(key));
  else localStorage.setItem(nameOf(key), secret);
}

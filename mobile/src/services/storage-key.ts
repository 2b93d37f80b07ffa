/** A path such as `[...api.scope, 'saved']`. */
export type StorageKey = readonly string[];

/** Each part ends in a slash, so that a key's prefix is also a prefix of its text. */
export function keyText(key: StorageKey): string {
  return key.map((part) => `${encodeURIComponent(part)}/`).join('');
}

/** The secure store takes only letters, digits, dots, dashes and underscores in a name. */
export function secretName(key: StorageKey): string {
  return keyText(key).replace(/[^a-zA-Z0-9.-]/g, (sign) => `_${sign.charCodeAt(0).toString(16)}`);
}

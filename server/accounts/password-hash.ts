import { hash, verify } from '@node-rs/argon2';
import { fairShare } from '../platform';

// Hashing shares four threads with file access, and a burst of sign-ins must not take them all.
const hashing = fairShare(3);

// Keyboards differ in whether "ñ" is one character or two.
const asTyped = (password: string) => password.normalize('NFKC');

export const hashPassword = (password: string) => hashing(() => hash(asTyped(password)));

/** Takes as long with no account as with one, so that timing does not reveal who has one. */
export function matchesPassword(passwordHash: string | undefined, password: string) {
  if (!passwordHash) return hashPassword(password).then(() => false);
  return hashing(() => verify(passwordHash, asTyped(password)));
}

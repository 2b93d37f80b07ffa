import { hash, randomBytes, randomInt } from 'node:crypto';
import { CODE_ALPHABET } from '@govproc/core/cases';

export const sha256 = (data: string | Uint8Array) => hash('sha256', data, 'hex');

export const randomToken = () => randomBytes(32).toString('base64url');

/** A code that people read and type. */
export function randomCode(length: number): string {
  return Array.from({ length }, () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)]).join('');
}

import { createHash } from 'node:crypto';
import { fold } from '@govproc/core/language';

const LENGTH = 60;

export const shortHash = (text: string) =>
  createHash('sha256').update(text).digest('hex').slice(0, 8);

/** A readable key that depends on nothing but the text. A hash stands for what does not fit. */
export function slug(text: string): string {
  const words = (fold(text).match(/[\p{L}\p{M}\p{N}]+/gu) ?? [text]).join('-');
  const readable = (words.slice(0, LENGTH).match(/[a-z\d]+/g) ?? []).join('-');
  return readable === words ? words : [readable, shortHash(words)].filter(Boolean).join('-');
}

import { fold } from '../language';

/** A run of letters and digits. Apostrophes and combining accents stay inside it. */
export const WORD = /[\p{L}\p{N}\p{M}]+(?:['’][\p{L}\p{M}]+)*/gu;

export const hasDigit = (word: string) => /\d/.test(word);

/** The words of a text, in lower case, without accents or apostrophes. */
export function wordsOf(text: string): string[] {
  return (
    fold(text)
      .replace(/['’´`]/g, '')
      .match(WORD) ?? []
  );
}

/** `sat2311` → `sat`, `2311`; a word of letters only, or digits only, has no pieces. */
export function piecesOf(word: string): string[] {
  const pieces = hasDigit(word) ? (word.match(/\d+|\D+/g) ?? []) : [];
  return pieces.length > 1 ? pieces : [];
}

const CODE = /\b[a-z\d]{1,8}(?:[-‐‑–./][a-z\d]{1,8}){1,4}\b/gi;

/** Form numbers and dotted acronyms without their punctuation: `I-130` → `i130`, `D.N.I` → `dni`. */
export function codesOf(text: string): string[] {
  return (text.match(CODE) ?? [])
    .map(wordsOf)
    .filter((parts) => parts.some(hasDigit) || parts.every((part) => part.length === 1))
    .map((parts) => parts.join(''));
}

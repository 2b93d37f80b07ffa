import { fold } from '@govproc/core/language';
import { hasMarkup, htmlToText } from './html';

const INVISIBLE =
  /\x1b\[[\d;]*m|[\0-\x08\x0e-\x1f\x7f-\x9f\u00ad\u200b\u200e\u200f\u2060\ufeff\ufffe\uffff]/g;
/** Pasted from Word's Symbol font, and drawn as a box anywhere else. */
const WORD_BULLET = /[\uf000-\uf0ff]/g;
const PLACEHOLDER = /^(?:[-–—_.*?/\s]*|#?n\/[ad]|n\.[ad]\.?|s\/[di]|null|nan)$/i;
const FORMULA_ERROR = /^#[\w/¡¿]+[!?]$/;

/** A cell as a citizen should read it: no markup, invisible characters or stray spaces. */
export function cleanText(cell: string): string {
  const typed = cell.replace(/\r\n?|[\v\f\u2028\u2029]/g, '\n');
  return (hasMarkup(typed) ? htmlToText(typed) : typed)
    .replace(INVISIBLE, '')
    .replace(WORD_BULLET, '•')
    .replace(/[^\S\n]{2,}|[^\S\n ]/g, ' ')
    .replace(/ \n ?|\n /g, '\n')
    .replace(/\n{3,}/g, '\n\n')
    .trim()
    .normalize('NFC');
}

/** Such as `#REF!` or `#¡VALOR!`. */
export const isFormulaError = (text: string) => FORMULA_ERROR.test(text);

/** What people and programs put in a cell that they have nothing for. */
export const isPlaceholder = (text: string) => PLACEHOLDER.test(text) || isFormulaError(text);

export const oneLine = (text: string) => text.replace(/\n+/g, ' ');

/** A short answer reduced for matching: lower case, with no accents or closing punctuation. */
export const plainWords = (text: string) =>
  fold(oneLine(text).normalize('NFKC')).replace(/[ .!*]{1,9}$/, '');

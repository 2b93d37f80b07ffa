import { languageOf } from '../language';

const GROUPED = /^[1-9]\d{0,2}(?:([., '’])\d{3})(?:\1\d{3})*$|^[1-9]\d?(?:,\d\d)+,\d{3}$/;

function readWith(text: string, decimalMark: string): number | null {
  const [whole = '', fraction = '', ...rest] = text.split(decimalMark);
  const wellFormed = (/^\d*$/.test(whole) || GROUPED.test(whole)) && /^\d*$/.test(fraction);
  if (rest.length > 0 || !wellFormed || whole + fraction === '') return null;
  return Number(`0${whole.replace(/\D/g, '')}.${fraction}`);
}

/**
 * Every number that typed text can mean: none, one, or two when it is ambiguous.
 * `1,250` is settled in English only, since Spanish-speaking countries differ on the decimal mark.
 */
export function readNumber(typed: string, locale: string): number[] {
  const text = typed.normalize('NFKC').trim();
  const sign = /^[-−–]/.test(text) ? -1 : 1;
  const digits = text.replace(/^[-−–+]\s*/, '');
  const readings = ['.', ','].flatMap((mark) => readWith(digits, mark) ?? []);
  const distinct = [...new Set(readings)].map((value) => (value === 0 ? 0 : sign * value));
  return languageOf(locale) === 'en' ? distinct.slice(0, 1) : distinct;
}

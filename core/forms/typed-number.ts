import { DECIMAL_MARKS, localeMark, numberOf, type DecimalMark } from './decimal-marks';

const GROUPED = /^[1-9]\d{0,2}(?:([., '’])\d{3})(?:\1\d{3})*$|^[1-9]\d?(?:,\d\d)+,\d{3}$/;

function isWellFormed(text: string, mark: DecimalMark): boolean {
  const [whole = '', fraction = '', ...rest] = text.split(mark);
  const digitsOnly = (/^\d*$/.test(whole) || GROUPED.test(whole)) && /^\d*$/.test(fraction);
  return digitsOnly && rest.length === 0 && whole + fraction !== '';
}

/**
 * Every number that typed text can mean: none, one, or two when it is ambiguous. `1,250` is
 * settled only for English with a decimal point: elsewhere, people write it both ways.
 */
export function readNumber(typed: string, locale: string): number[] {
  const text = typed.normalize('NFKC').trim();
  const sign = /^[-−–]/.test(text) ? -1 : 1;
  const digits = text.replace(/^[-−–+]\s*/, '');
  const readings = DECIMAL_MARKS.filter((mark) => isWellFormed(digits, mark)).map((mark) =>
    numberOf(digits, mark),
  );
  const distinct = [...new Set(readings)].map((value) => (value === 0 ? 0 : sign * value));
  const isSettled = distinct.length > 1 && /^en\b/i.test(locale) && localeMark(locale) === '.';
  return isSettled ? distinct.slice(0, 1) : distinct;
}

// Signs of a hundredth (¢) and words for a multiple (5k, 2 mil) are left in, and so refused.
const SIGN = '[$£¥€₡₦₩₪₫₱₲₵₹₺₽]';
const CURRENCY_BEFORE = new RegExp(`^([-−–]?) ?(?:[a-z]{1,3} ?${SIGN}?|${SIGN})(?:/\\.?)? ?`, 'i');
const CURRENCY_AFTER = new RegExp(` ?(?:${SIGN}|(?!MIL|MIO|MLN)[A-Z]{3})$`);

/** An amount of money without its currency's sign or code, as in `BDS $1,200.50` or `12 €`. */
export const withoutCurrency = (typed: string) =>
  typed
    .normalize('NFKC')
    .replace(/^(Q|Bs|Rs|Gs|L)\.(?= ?\d)/i, '$1')
    .replace(CURRENCY_BEFORE, '$1')
    .replace(CURRENCY_AFTER, '');

import type { Fee } from '@govproc/core/catalog';
import { DECIMAL_MARKS, localeMark, otherMark, provenMark, readNumber } from '@govproc/core/forms';
import { languageOf, type Language } from '@govproc/core/language';
import { plainWords } from '../../platform/spreadsheets';

const FREE =
  /^(?:free(?: of (?:charge|cost))?|no(?:ne)?|nil|no (?:fees?|charges?|cost|payment)(?: required)?|(?:(?:el |este )?(?:tramite|servicio) )?(?:es )?(?:gratis|gratuit[oa]|(?:sin|no tiene)(?: ningun)? (?:costo|coste|cargo|cobro)(?: alguno)?)|ningun[oa]|no tiene)$/;
const PRICE = /^([^\d]{0,20}?) ?(\d(?:[\d.,' ]{0,20}\d)?)(?:[.,/]-| –)? ?([^\d]{0,20})$/;

const CODES = new Set(Intl.supportedValuesOf('currency'));
const SIGNS = new Map(
  Object.entries({
    USD: 'us$ u$s',
    EUR: '€ euro euros',
    GBP: '£',
    GTQ: 'q quetzal quetzales',
    PEN: 's/ soles',
    PHP: '₱',
    INR: '₹',
    NGN: '₦',
    KES: 'ksh',
    CRC: '₡',
    DOP: 'rd$',
    MXN: 'mx$ m.n mn',
    PAB: 'b/ balboas',
    HNL: 'lps lempiras',
    BOB: 'bolivianos',
    PYG: '₲ gs guaranies',
    // Several countries share each of these, so they stay signs.
    $: '$ dollars dolares pesos',
    Bs: 'bs',
    C$: 'c$',
    L: 'l',
    P: 'p',
    Rs: 'rs rupees',
  }).flatMap(([currency, signs]) => signs.split(' ').map((sign) => [sign, currency] as const)),
);

/** The ISO code, or else the usual sign, of a currency's code, sign or name. */
export function readCurrency(text: string): string | undefined {
  const name = plainWords(text);
  return CODES.has(name.toUpperCase()) ? name.toUpperCase() : SIGNS.get(name);
}

const NOT_MONEY =
  /%.*?(?=\)|$)|\b(?:u(?:it|ma|tm|vt|f|r|i)|cents|centavos|pence|thousands|miles|sm\w{1,3}v)\b/i;

/** The currency or other unit that a header such as "Fee (USD)" gives to its bare amounts. */
export function priceUnitIn(header: string): string | undefined {
  const words = header.normalize('NFKC').replace(/_|(?<=[a-z])(?=[A-Z])/g, ' ');
  const last = words
    .split(/[\s()[\],]+/)
    .slice(1)
    .findLast(Boolean);
  return NOT_MONEY.exec(words)?.[0] ?? readCurrency(last ?? '');
}

/**
 * The mark that is known to group thousands in a column of prices, from its other amounts or else
 * from the locale's country. Empty when neither settles it.
 */
export function thousandsMark(prices: string[], locale: string): string {
  const proven = new Set(
    prices.flatMap((price) => price.match(/\d(?:[\d.,]*\d)?/g) ?? []).map(provenMark),
  );
  const [mark, other] = DECIMAL_MARKS.filter((it) => proven.has(it));
  if (mark) return other ? '' : otherMark(mark);
  const known = languageOf(locale) === 'en' || new Intl.Locale(locale).region;
  return known ? otherMark(localeMark(locale)) : '';
}

export interface PriceHabits {
  /** The marks that may be taken to group thousands in an amount such as 1.250. */
  thousands: string;
  /** For amounts that name none. */
  currency?: string;
}

/** Reads a fee. Anything but one certain amount stays as the agency's words. */
export function readFee(cell: string | number, habits: PriceHabits): Fee | undefined {
  const priced = (amount: number, currency = habits.currency): Fee =>
    amount > 0 && currency ? { amount, currency } : { amount };
  if (typeof cell === 'number') {
    // A workbook's formulas leave binary noise, such as 12.100000000000001.
    return cell >= 0 ? priced(Number(cell.toPrecision(15))) : { text: String(cell) };
  }
  if (!cell || readCurrency(cell)) return undefined;
  const words = plainWords(cell);
  if (FREE.test(words)) return { amount: 0 };
  if (/^\d(?:[.,]\d+)?e[+-]\d\d$/.test(words)) return priced(Number(words.replace(',', '.')));

  const [, before = '', figure = '', after = ''] = PRICE.exec(words) ?? [];
  // The point in "Q.45" ends an abbreviation, but the one in "$.45" may start the cents.
  // "P50" is pesos, but "50p" is pence.
  if (/\p{Sc} ?\.$/u.test(before) || after === 'p') return { text: cell };
  const signs = [...before.split(/(?<=^[a-z]{3}) ?(?=\$)/), after]
    .filter(Boolean)
    .map(readCurrency);
  const codes = new Set(signs.filter((sign) => sign && CODES.has(sign)));
  // Spanish, because it yields both readings of an ambiguous amount.
  const readings = readNumber(figure, 'es');
  const settled = readings.length === 1 || habits.thousands.includes(figure.at(-4) ?? '?');
  if (!settled || readings.length === 0 || signs.includes(undefined) || codes.size > 1) {
    return { text: cell };
  }
  return priced(Math.max(...readings), [...codes][0] ?? sharedSign(signs[0], habits.currency));
}

/** "$" beside a column that says MXN means pesos, but beside one that says GTQ it does not. */
function sharedSign(sign: string | undefined, currency: string | undefined) {
  if (!sign || !currency || !CODES.has(currency)) return sign;
  const sample = (1).toLocaleString('en', {
    style: 'currency',
    currency,
    currencyDisplay: 'narrowSymbol',
  });
  return sample.includes(sign) ? currency : sign;
}

/** The amount, and then any words that go with it. */
export function writePrice(fee: Fee | undefined, language: Language): (string | undefined)[] {
  if (fee?.amount === undefined) return [fee?.text];
  const free = language === 'es' ? 'Gratuito' : 'Free';
  return [fee.amount ? `${fee.amount} ${fee.currency ?? ''}`.trim() : free, fee.text];
}

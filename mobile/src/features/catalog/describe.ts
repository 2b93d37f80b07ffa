import type { Fee, Procedure } from '@govproc/core/catalog';
import type { CatalogText } from './text';

/** The agency's own words stand in a row or a tile only up to this length. */
const BRIEF = 32;

type Timing = Pick<Procedure, 'durationDays' | 'durationMinDays' | 'businessDays' | 'durationText'>;

const LONG_UNITS = [
  { unit: 'years', named: /\b(?:years?|años?)/i, days: 365 },
  { unit: 'months', named: /\b(?:months?|mes(?:es)?)\b/i, days: 30 },
  { unit: 'weeks', named: /\b(?:weeks?|semanas?)\b/i, days: 7 },
] as const;

/** The unit that the agency wrote in, if it is not days: 12 months are not "360 days" to anyone. */
function unitOf({ durationDays, durationMinDays = 0, durationText = '', businessDays }: Timing) {
  const fits = (days: number, length: number) =>
    days % length === 0 || (length === 30 && (days % 365) % length === 0);
  return (
    LONG_UNITS.find(
      ({ named, days }) =>
        named.test(durationText) && fits(durationDays ?? 0, days) && fits(durationMinDays, days),
    ) ?? ({ unit: businessDays ? 'businessDays' : 'days', days: 1 } as const)
  );
}

/** A few words, or nothing where the agency gives no duration. */
export function briefDuration(timing: Timing, t: CatalogText): string | undefined {
  const { durationDays: most, durationMinDays: least, durationText } = timing;
  if (most === null) {
    if (!durationText) return undefined;
    return durationText.length <= BRIEF ? durationText : t('durationVaries');
  }
  if (most === 0) return t('sameDay');
  const { unit, days: length } = unitOf(timing);
  const days = t(unit, { count: Math.round(most / length) });
  if (least === undefined || least >= most) return days;
  return least === 0 ? t('upTo', { days }) : t('range', { from: Math.round(least / length), days });
}

/** The agency's words on the duration, unless they are only "8 months" again. */
export function durationNotes(timing: Timing, t: CatalogText): string | undefined {
  const { durationText = '', durationDays } = timing;
  const isBare = !!durationDays && unitOf(timing).days > 1 && /^\d+ \p{L}+\.?$/u.test(durationText);
  const repeats = durationText.toLowerCase() === briefDuration(timing, t)?.toLowerCase();
  return isBare || repeats ? undefined : durationText;
}

// Making an Intl formatter is slow, and every row has a fee.
const moneyFormats = new Map<string, Intl.NumberFormat>();

function money(amount: number, currency: string, locale: string): string {
  const isCode = /^[a-z]{3}$/i.test(currency);
  const options: Intl.NumberFormatOptions = {
    ...(isCode && { style: 'currency', currency }),
    minimumFractionDigits: Number.isInteger(amount) ? 0 : 2,
    maximumFractionDigits: 4,
  };
  const key = locale + JSON.stringify(options);
  const format = moneyFormats.get(key) ?? new Intl.NumberFormat(locale, options);
  moneyFormats.set(key, format);
  if (isCode) return format.format(amount);
  return `${currency}${currency.length > 1 ? '\u00a0' : ''}${format.format(amount)}`;
}

/** A few words, or nothing where the agency gives no fee. */
export function briefFee(fee: Fee | undefined, t: CatalogText, locale: string): string | undefined {
  if (fee?.amount === 0) return t('free');
  if (fee?.amount !== undefined) return money(fee.amount, fee.currency ?? '', locale);
  if (!fee?.text) return undefined;
  return fee.text.length <= BRIEF ? fee.text : t('feeVaries');
}

/** The fee before anyone has answered: one amount, or the span of those that may apply. */
export function feeSpan({ fee, fees = [] }: Procedure, t: CatalogText, locale: string) {
  const all = [fee, ...fees.map((other) => other.fee)];
  if (new Set(all.map((it) => briefFee(it, t, locale))).size === 1) return briefFee(fee, t, locale);
  // An agency that lists every case need not give a usual fee.
  const stated = all.filter((it) => it !== undefined);
  const amounts = stated.map(({ amount }) => amount ?? NaN);
  const currencies = new Set(
    stated.flatMap(({ amount, currency = '' }) => (amount ? currency : [])),
  );
  const [least, most] = [Math.min(...amounts), Math.max(...amounts)];
  if (!(least < most) || currencies.size > 1) return t('feeDepends');
  const [from = '', to = ''] = [least, most].map((it) => money(it, [...currencies].join(), locale));
  return t('feeSpan', { from, to });
}

/** Some agencies publish their categories as slugs: `waste-and-recycling`. */
export function categoryLabel(category: string): string {
  if (!/^[a-z]+([-_][a-z]+)*$/.test(category)) return category;
  return category.charAt(0).toUpperCase() + category.slice(1).replace(/[-_]/g, ' ');
}

/** Many agencies fill the description with the name again. */
export function ownDescription({ name, description }: Procedure): string {
  const repeats =
    description.length <= name.length + 1 &&
    name.toLowerCase().includes(description.toLowerCase().replace(/\.$/, ''));
  return repeats ? '' : description;
}

/** The start of a text, cut between words. */
export function shorten(text: string, length: number): string {
  if (text.length <= length) return text;
  const gap = text.lastIndexOf(' ', length);
  const start = text.slice(0, gap > length / 2 ? gap : length);
  return `${start.replace(/[\s.,;:\ud800-\udbff]+$/, '')}…`;
}

import type { Fee, Procedure } from '@govproc/core/catalog';
import type { CatalogText } from './text';

/** The agency's own words stand in a row or a tile only up to this length. */
const BRIEF = 32;

type Timing = Pick<Procedure, 'durationDays' | 'durationMinDays' | 'businessDays' | 'durationText'>;

/** A few words, or nothing where the agency gives no duration. */
export function briefDuration(timing: Timing, t: CatalogText): string | undefined {
  const { durationDays: count, durationMinDays: from, businessDays, durationText } = timing;
  if (count === null) {
    if (!durationText) return undefined;
    return durationText.length <= BRIEF ? durationText : t('durationVaries');
  }
  if (count === 0) return t('sameDay');
  const days = t(businessDays ? 'businessDays' : 'days', { count });
  if (from === undefined || from >= count) return days;
  return from === 0 ? t('upTo', { days }) : t('range', { from, days });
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

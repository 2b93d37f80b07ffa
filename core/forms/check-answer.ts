import { fold } from '../language';
import { resolveDay } from './days';
import type { Answer, FieldDef } from './field';
import { firstMatching, MAX_PATTERNED_LENGTH } from './pattern';
import { positionsIn } from './positions';
import type { Fault } from './problems';
import { readDate } from './typed-date';
import { readNumber, withoutCurrency } from './typed-number';

const MAX_ANSWER_LENGTH = 10_000;
const ID_SEPARATORS = /[\s.\-‐-―−]+/g;
const EMAIL = /^[^\s@,;:<>()[\]"]{1,64}@(?:[\p{L}\p{N}-]{1,63}\.){1,8}[\p{L}\p{N}-]{2,63}$/u;
const PHONE = /^\(?\+?(?:[ ()./-]{0,3}\d){6,15}\)?(?:,? ?(?:x|ext\.?) ?\d{1,6})?$/i;

export type Checked = Answer | Fault;

/** How answers are read: the writer's locale, and the agency's date as `YYYY-MM-DD`. */
export interface Reading {
  locale: string;
  today: string;
}

export const isFault = (checked: Checked | undefined): checked is Fault =>
  typeof checked === 'object' && !Array.isArray(checked);

/** Undoes what phones do to text: curly quotes, long dashes, fixed spaces and direction marks. */
const plainly = (text: string) =>
  text
    .replace(/[‘’ʼ´]/g, "'")
    .replace(/[“”]/g, '"')
    .replace(/[‐-―−]/g, '-')
    .replace(/[^\S\n]+/g, ' ')
    .replace(/[\u200e\u200f\u202a-\u202e\u2066-\u2069]/g, '')
    .trim();

function checkNumber({ min, max, pattern, format }: FieldDef, readings: number[]): Checked {
  // Neither a count nor money has three decimals, so there the mark in 1.250 groups thousands.
  const value = [...readings].sort((a, b) => Math.abs(b) - Math.abs(a))[0];
  if (value === undefined) return { code: format === 'money' ? 'not_money' : 'not_number' };
  if (readings.length > 1 && !format) return { code: 'ambiguous_number' };
  if (Math.abs(value) > Number.MAX_SAFE_INTEGER) return { code: 'too_many_digits' };
  if (format === 'integer' && !Number.isInteger(value)) return { code: 'not_integer' };
  if (format === 'money' && Number(value.toFixed(2)) !== value) return { code: 'not_money' };
  if (min !== undefined && value < min) return { code: 'too_small', limit: min };
  if (max !== undefined && value > max) return { code: 'too_big', limit: max };
  if (pattern && !firstMatching(pattern, [String(value)])) return { code: 'pattern' };
  return value;
}

/** Checks the length of `text`, then keeps the first spelling that fits the pattern. */
function checkText(
  { min = 0, max, pattern }: FieldDef,
  text: string,
  others: string[] = [],
): Checked {
  const longest = Math.min(max ?? Infinity, pattern ? MAX_PATTERNED_LENGTH : Infinity);
  const { length } = [...text];
  if (length < min) return { code: 'too_short', limit: min };
  if (length > longest) return { code: 'too_long', limit: longest };
  return pattern ? (firstMatching(pattern, [text, ...others]) ?? { code: 'pattern' }) : text;
}

function checkIdNumber(field: FieldDef, typed: string): Checked {
  const upper = typed.normalize('NFKC').toUpperCase();
  const bare = upper.replace(ID_SEPARATORS, '');
  if (!/^[\p{L}\p{N}/&]+$/u.test(bare)) return { code: 'not_id' };
  // An agency's pattern may itself ask for separators or lower case.
  const spellings = [upper, upper.replace(ID_SEPARATORS, '-'), bare.toLowerCase(), typed];
  return checkText(field, bare, typed.length > MAX_PATTERNED_LENGTH ? [] : spellings);
}

function checkWords(field: FieldDef, text: string): Checked {
  if (!field.format) return checkText(field, text, [plainly(text)]);
  const plain = plainly(text.normalize('NFKC'));
  if (field.format === 'email') {
    return EMAIL.test(plain) ? checkText(field, plain) : { code: 'not_email' };
  }
  if (!PHONE.test(plain)) return { code: 'not_phone' };
  return checkText(field, plain, [plain.replace(/[ ()./-]/g, '')]);
}

/** An option by its spelling without case or accents; null where two share one. */
const foldedOptions = new WeakMap<string[], Map<string, string | null>>();

function optionMeant({ options = [] }: FieldDef, given: unknown): string | undefined {
  if (typeof given !== 'string' || given.length > MAX_ANSWER_LENGTH) return undefined;
  if (positionsIn(options).has(given)) return given;
  const folded = foldedOptions.get(options) ?? new Map<string, string | null>();
  if (folded.size === 0) {
    for (const option of options)
      folded.set(fold(option), folded.has(fold(option)) ? null : option);
    foldedOptions.set(options, folded);
  }
  return folded.get(fold(given.trim())) ?? undefined;
}

/** Keeps the agency's order, so that the order of ticking does not change a case. */
function checkOptions(field: FieldDef, given: unknown): Checked | undefined {
  const { options = [], min = 0, max = Infinity } = field;
  if (!Array.isArray(given)) return { code: 'not_list' };
  const chosen = new Set<string>();
  for (const each of new Set(given)) {
    const option = optionMeant(field, each);
    if (!option) return { code: 'not_option' };
    chosen.add(option);
  }
  if (chosen.size === 0) return undefined;
  if (chosen.size < min) return { code: 'too_few_options', limit: min };
  if (chosen.size > max) return { code: 'too_many_options', limit: max };
  const position = (option: string) => positionsIn(options).get(option) ?? 0;
  return [...chosen].sort((a, b) => position(a) - position(b));
}

function checkDate({ earliest, latest }: FieldDef, readings: string[], today: string): Checked {
  const [day] = readings;
  if (!day) return { code: 'not_date' };
  if (readings.length > 1) return { code: 'ambiguous_date' };
  const [first, last] = [earliest, latest].map((bound) => bound && resolveDay(bound, today));
  if (first && day < first) return { code: 'too_early', limit: first };
  if (last && day > last) return { code: 'too_late', limit: last };
  return day;
}

/** The answer as it is stored, its fault, or undefined if it is blank. */
export function checkAnswer(
  field: FieldDef,
  given: unknown,
  { locale, today }: Reading,
): Checked | undefined {
  if (given == null || given === '') return undefined;
  if (field.multiple) return checkOptions(field, given);
  if (typeof given === 'number' && field.type === 'number') {
    return checkNumber(field, [given].filter(Number.isFinite));
  }
  // A number is no ID number: its leading zeros are already gone.
  if (typeof given !== 'string') {
    if (field.type === 'choice') return { code: 'not_option' };
    return { code: field.type === 'number' ? 'not_number' : 'not_text' };
  }
  const text = given.replace(/[\0\u200b\ufeff]/g, '').trim();
  if (text === '') return undefined;
  if (text.length > MAX_ANSWER_LENGTH) return { code: 'too_long', limit: MAX_ANSWER_LENGTH };

  switch (field.type) {
    case 'text':
      return checkWords(field, text.normalize('NFC'));
    case 'number':
      return checkNumber(
        field,
        readNumber(field.format === 'money' ? withoutCurrency(text) : text, locale),
      );
    case 'date':
      return checkDate(field, readDate(text, locale), today);
    case 'choice':
      return optionMeant(field, text) ?? { code: 'not_option' };
    case 'idnumber':
      return checkIdNumber(field, text);
  }
}

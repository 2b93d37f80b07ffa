import { fold, languageOf } from '../language';
import type { Answers, FieldDef } from './field';
import { firstMatching, MAX_PATTERNED_LENGTH } from './pattern';
import { describeFault, type Fault } from './problems';
import { readDate } from './typed-date';
import { readNumber } from './typed-number';

const MAX_ANSWER_LENGTH = 10_000;
const ID_SEPARATORS = /[\s.\-‐-―−]+/g;

type Checked = string | number | Fault;

function checkNumber({ min, max, pattern }: FieldDef, readings: number[]): Checked {
  const [value] = readings;
  if (value === undefined) return { code: 'not_number' };
  if (readings.length > 1) return { code: 'ambiguous_number' };
  if (Math.abs(value) > Number.MAX_SAFE_INTEGER) return { code: 'too_many_digits' };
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

function checkChoice({ options = [] }: FieldDef, text: string): Checked {
  if (options.includes(text)) return text;
  const [only, another] = options.filter((option) => fold(option) === fold(text));
  return only && !another ? only : { code: 'not_option' };
}

function checkDate(readings: string[]): Checked {
  return readings.length > 1 ? { code: 'ambiguous_date' } : (readings[0] ?? { code: 'not_date' });
}

/** The answer as it is stored, its fault, or undefined for an optional field left blank. */
export function checkAnswer(field: FieldDef, given: unknown, locale: string): Checked | undefined {
  if (typeof given === 'number' && field.type === 'number') {
    return checkNumber(field, [given].filter(Number.isFinite));
  }
  // A number is no ID number: its leading zeros are already gone.
  if (given != null && typeof given !== 'string') {
    return { code: field.type === 'number' ? 'not_number' : 'not_text' };
  }
  const text = (given ?? '').replace(/[\0\u200b\ufeff]/g, '').trim();
  if (text === '') return field.required ? { code: 'required' } : undefined;
  if (text.length > MAX_ANSWER_LENGTH) return { code: 'too_long', limit: MAX_ANSWER_LENGTH };

  switch (field.type) {
    case 'text':
      return checkText(field, text.normalize('NFC'));
    case 'number':
      return checkNumber(field, readNumber(text, locale));
    case 'date':
      return checkDate(readDate(text, locale));
    case 'choice':
      return checkChoice(field, text);
    case 'idnumber':
      return checkIdNumber(field, text);
  }
}

export type Problem = Fault & { message: string };

/**
 * The one check of a form, run by the wizard and again by the server. Answers to fields that
 * the form does not have are left out, so that an agency receives only what it asked for.
 */
export function checkAnswers(
  fields: FieldDef[],
  input: Record<string, unknown>,
  locale = 'en',
  language = languageOf(locale),
): { answers: Answers; problems: Record<string, Problem> } {
  const given = new Map(Object.entries(input));
  const answers: Answers = {};
  const problems: Record<string, Problem> = {};
  for (const field of fields) {
    const checked = checkAnswer(field, given.get(field.key), locale);
    if (typeof checked === 'object') {
      problems[field.key] = { ...checked, message: describeFault(field.label, checked, language) };
    } else if (checked !== undefined) {
      answers[field.key] = checked;
    }
  }
  return { answers, problems };
}

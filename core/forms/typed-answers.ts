import { checkAnswer, type Checked, type Reading } from './check-answer';
import { checkForm, type Checking } from './check-form';
import { localeMark } from './decimal-marks';
import type { Answer, FieldDef, Form, PREFILLS } from './field';
import { formParts, own } from './parts';
import { positionsIn } from './positions';
import { readDate } from './typed-date';
import { readNumber } from './typed-number';

/** What `03/04` or `1.250` means depends on the locale, so it is kept with the text. */
interface Written {
  text: string;
  locale: string;
}

/** An answer as a draft holds it. A checked answer is one too. */
export type TypedAnswer = Answer | Written;
export type TypedEntry = Record<string, TypedAnswer>;
export type TypedAnswers = Record<string, TypedAnswer | TypedEntry[]>;

export type Person = Partial<Record<(typeof PREFILLS)[number], string | null>>;

export const dependsOnLocale = ({ type }: FieldDef) => type === 'date' || type === 'number';

const isWritten = (typed: unknown): typed is Written =>
  typeof typed === 'object' && typed !== null && 'text' in typed;

/** A group's entries. The key may once have been a field's. */
export function entriesIn(typed: TypedAnswers, key: string): TypedEntry[] {
  const entries = own(typed, key);
  return Array.isArray(entries) ? entries.filter((entry) => typeof entry === 'object') : [];
}

const optionsIn = (typed: unknown): string[] =>
  [typed].flat().filter((option): option is string => typeof option === 'string' && option !== '');

/** The options that are chosen and still offered, also after a change in how many are taken. */
export const chosenOptions = ({ options = [] }: FieldDef, typed: unknown) =>
  optionsIn(typed).filter((option) => positionsIn(options).has(option));

/** Adds what a form starts with: each group's fewest entries, and the person's own details. */
export function withDefaults(
  form: Form,
  typed: TypedAnswers,
  person?: Person | null,
): TypedAnswers {
  const prefilled = (fields: FieldDef[]) =>
    Object.fromEntries(
      fields.flatMap(({ key, prefill }) =>
        prefill && person?.[prefill] ? [[key, person[prefill]]] : [],
      ),
    ) as TypedEntry;
  const all: TypedAnswers = { ...prefilled(form.fields.filter(({ group }) => !group)), ...typed };
  for (const part of form.groups ? formParts(form) : []) {
    if (!('group' in part)) continue;
    const entries = entriesIn(typed, part.key);
    // The person is one entry at most.
    all[part.key] = Array.from(
      { length: Math.max(part.group.min, entries.length) },
      (_, index) => ({
        ...(index === 0 && prefilled(part.fields)),
        ...entries[index],
      }),
    );
  }
  return all;
}

/** Dates and numbers that were saved without a locale, as before 0.3.0, with this one. */
export function pinLocale({ fields }: Form, typed: TypedAnswers, locale: string): TypedAnswers {
  return Object.fromEntries(
    fields.flatMap((field) => {
      const text = own(typed, field.key);
      return text && typeof text === 'string' && dependsOnLocale(field)
        ? [[field.key, { text, locale }]]
        : [];
    }),
  );
}

function checkTypedAnswer(field: FieldDef, typed: unknown, reading: Reading): Checked | undefined {
  const { text, locale } = isWritten(typed) ? typed : { text: typed, locale: reading.locale };
  const chosen = field.type === 'choice' && chosenOptions(field, text);
  const given = chosen ? (field.multiple || chosen.length > 1 ? chosen : chosen[0]) : text;
  return checkAnswer(field, given, { locale, today: reading.today });
}

// A keystroke changes one answer of hundreds, so the others' verdicts are kept.
const lastChecked = new WeakMap<FieldDef, Reading & { typed: unknown; checked?: Checked }>();

function checkIfChanged(field: FieldDef, typed: unknown, { locale, today }: Reading) {
  const last = lastChecked.get(field);
  if (last && last.typed === typed && last.locale === locale && last.today === today) {
    return last.checked;
  }
  const checked = checkTypedAnswer(field, typed, { locale, today });
  lastChecked.set(field, { typed, locale, today, checked });
  return checked;
}

/** `checkForm` for a draft's answers. */
export const checkTyped = (form: Form, typed: TypedAnswers, checking: Checking) =>
  checkForm(form, typed, { ...checking, check: checkIfChanged });

function spellNumber(value: number, locale: string): string {
  const digits = value.toLocaleString('en', { useGrouping: false, maximumSignificantDigits: 21 });
  const text = digits.replace('.', localeMark(locale));
  // A fourth decimal shows that the mark does not group thousands.
  return /\.\d{3}$/.test(digits) ? `${text}0` : text;
}

/** The text for an input, spelt anew if `locale` would read it otherwise than it was meant. */
export function textFor(field: FieldDef, typed: unknown, locale: string): string {
  if (typeof typed === 'number') return spellNumber(typed, locale);
  if (!isWritten(typed)) return optionsIn(typed).join(', ');
  if (typed.locale === locale) return typed.text;
  const read = field.type === 'date' ? readDate : readNumber;
  const [meant, orElse] = read(typed.text, typed.locale);
  const now = read(typed.text, locale);
  const isSame = now.length === 1 && now[0] === meant;
  if (meant === undefined || orElse !== undefined || isSame) return typed.text;
  return typeof meant === 'number' ? spellNumber(meant, locale) : meant;
}

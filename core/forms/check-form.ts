import { languageOf, type Language } from '../language';
import { checkAnswer, isFault, type Reading } from './check-answer';
import { isTickBox, mostEntries } from './field';
import type { Answer, Answers, Entry, FieldDef, Form } from './field';
import { entryLabel, entryPath, formParts, own, type GroupPart } from './parts';
import { aboutLabel, describeFault, type Fault } from './problems';
import { holds, type AnswerOf } from './rule';

export interface Checking extends Reading {
  /** Of the messages; by default the locale's. */
  language?: Language;
  /** Replaces `checkAnswer`, for input that is kept in another shape. */
  check?: typeof checkAnswer;
}

export interface CheckedForm {
  /** Those that show and are right, as they are stored. */
  answers: Answers;
  /** What to mend, by path: a field's or group's key, or `children.0.name`. */
  problems: Map<string, string>;
  /** Each path that shows, and whether it needs an answer. */
  shown: Map<string, { required: boolean }>;
}

type Input = Record<string, unknown>;

const isEntry = (given: unknown): given is Input =>
  typeof given === 'object' && given !== null && !Array.isArray(given);

/**
 * The one check of a form, run by the app and again by the server. Answers to fields that are
 * hidden, or that the form does not have, are left out: an agency receives only what it asked for.
 */
export function checkForm(form: Form, input: Input, checking: Checking): CheckedForm {
  const { today, language = languageOf(checking.locale), check = checkAnswer } = checking;
  const result: CheckedForm = { answers: {}, problems: new Map(), shown: new Map() };
  const outside = answerIn(result.answers);
  const blame = (path: string, label: string, fault: Fault) =>
    void result.problems.set(path, describeFault(label, fault, language));

  function ask(field: FieldDef, given: Input, answerOf: AnswerOf, path: string, label: string) {
    if (!holds(field.when, answerOf, today)) return;
    const { key, requiredWhen } = field;
    const required = requiredWhen ? holds(requiredWhen, answerOf, today) : field.required;
    result.shown.set(path, { required });

    const checked = check(field, own(given, key), checking);
    if (isFault(checked)) return blame(path, label, checked);
    if (checked === undefined) {
      if (required) blame(path, label, { code: isTickBox(field) ? 'not_ticked' : 'required' });
      return;
    }
    const withOwn: AnswerOf = (named) => (named === key ? checked : answerOf(named));
    const refusal = field.refuse?.find(({ when }) => holds(when, withOwn, today));
    if (refusal) return void result.problems.set(path, aboutLabel(label, refusal.text));
    return checked;
  }

  function askGroup({ key, group, fields }: GroupPart): Entry[] | undefined {
    if (!holds(group.when, outside, today)) return;
    result.shown.set(key, { required: group.min > 0 });
    const entries = own(input, key) ?? [];
    const refuse = (fault: Fault) => blame(key, group.label, fault);
    if (!Array.isArray(entries) || !entries.every(isEntry)) return refuse({ code: 'not_list' });
    if (entries.length < group.min) refuse({ code: 'too_few_entries', limit: group.min });
    if (entries.length > mostEntries(group)) {
      refuse({ code: 'too_many_entries', limit: mostEntries(group) });
    }
    if (entries.length === 0) return;

    return entries.slice(0, mostEntries(group)).map((given, index) => {
      const entry: Entry = {};
      const answerOf: AnswerOf = (named) => own(entry, named) ?? outside(named);
      for (const field of fields) {
        const label = `${entryLabel(group, index)}, ${field.label}`;
        const answer = ask(field, given, answerOf, entryPath(key, index, field.key), label);
        if (answer !== undefined) entry[field.key] = answer;
      }
      return entry;
    });
  }

  for (const part of formParts(form)) {
    const answer =
      'group' in part
        ? askGroup(part)
        : ask(part.field, input, outside, part.key, part.field.label);
    if (answer !== undefined) result.answers[part.key] = answer;
  }
  return result;
}

/** For rules that name fields outside groups. */
export const answerIn =
  (answers: Answers): AnswerOf =>
  (key) =>
    own(answers, key) as Answer | undefined;

import { answerIn } from './check-form';
import type { Reading } from './check-answer';
import { dayInWords } from './days';
import {
  optionLabel,
  type Answer,
  type Answers,
  type Entry,
  type FieldDef,
  type Form,
} from './field';
import { entryLabel, entryPath, formParts, own } from './parts';
import { holds, type AnswerOf } from './rule';

export interface ListedAnswer {
  /** A field's key, or `children.0.name`. */
  path: string;
  /** Absent for a group with no entries, which is listed as one unanswered question. */
  field?: FieldDef;
  label: string;
  answer: Answer | undefined;
  /** The answer for a reader, with each chosen option on a line. Undefined if there is none. */
  text: string | undefined;
}

/** Consecutive answers of one section, or those of one entry of a group. */
export interface AnswerBlock {
  section: string | undefined;
  /** Such as "Child 2". */
  entry?: string;
  rows: ListedAnswer[];
}

export function showAnswer(field: FieldDef, answer: Answer, locale: string): string {
  if (typeof answer === 'number') {
    const digits =
      field.format === 'money'
        ? { minimumFractionDigits: 2 }
        : // No thousands separator: the number may be a year.
          { useGrouping: false, maximumSignificantDigits: 21 };
    return answer.toLocaleString(locale, digits);
  }
  if (field.type === 'date') return dayInWords(String(answer), locale);
  return [answer]
    .flat()
    .map((option) => optionLabel(field, option))
    .join('\n');
}

/**
 * Checked answers in the form's order, with the questions that showed and were left blank.
 * For a filed case, `today` is the day it was filed.
 */
export function listAnswers(form: Form, answers: Answers, reading: Reading): AnswerBlock[] {
  const blocks: AnswerBlock[] = [];
  const outside = answerIn(answers);

  function rowOf(field: FieldDef, answerOf: AnswerOf, path: string): ListedAnswer[] {
    const answer = answerOf(field.key);
    if (answer === undefined && !holds(field.when, answerOf, reading.today)) return [];
    const text = answer === undefined ? undefined : showAnswer(field, answer, reading.locale);
    return [{ path, field, label: field.label, answer, text }];
  }
  function add(section: string | undefined, rows: ListedAnswer[], entry?: string) {
    const last = blocks.at(-1);
    if (last && !entry && !last.entry && last.section === section) last.rows.push(...rows);
    else if (rows.length > 0) blocks.push({ section, entry, rows });
  }

  for (const part of formParts(form)) {
    if ('field' in part) {
      add(part.field.section || undefined, rowOf(part.field, outside, part.key));
      continue;
    }
    const { key, group, fields } = part;
    const section = fields[0]?.section || undefined;
    const entries = (own(answers, key) ?? []) as Entry[];
    if (entries.length === 0 && holds(group.when, outside, reading.today)) {
      add(section, [{ path: key, label: group.label, answer: undefined, text: undefined }]);
    }
    entries.forEach((entry, index) => {
      const answerOf: AnswerOf = (named) => own(entry, named) ?? outside(named);
      const rows = fields.flatMap((field) =>
        rowOf(field, answerOf, entryPath(key, index, field.key)),
      );
      add(section, rows, entryLabel(group, index));
    });
  }
  return blocks;
}

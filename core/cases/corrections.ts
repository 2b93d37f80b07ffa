import { whatApplies, type ProcedureContent } from '../catalog';
import {
  fieldsNamed,
  formParts,
  listAnswers,
  type Answers,
  type Form,
  type Part,
  type Reading,
} from '../forms';

export const labelOfPart = (part: Part) => ('group' in part ? part.group : part.field).label;

/**
 * The part that holds an answer, by its key or a path such as `cars.1.plate`. A field of a repeating
 * group is corrected with its group.
 */
export function partWith(form: Form, key: string): Part | undefined {
  const group = form.fields.find((field) => field.key === key)?.group;
  const parts = formParts(form);
  return (
    parts.find((part) => part.key === (group ?? key)) ??
    parts.find((part) => 'group' in part && key.startsWith(`${part.key}.`))
  );
}

/** The keys of the answers that a correction opens: the named ones, and all that depend on them. */
export function correctable(form: Form, named: string[]): Set<string> {
  const open = new Set(named);
  for (const part of formParts(form)) {
    const fields = 'group' in part ? part.fields : [part.field];
    const rules = fields.flatMap(({ when, requiredWhen, refuse = [] }) => [
      when,
      requiredWhen,
      ...refuse.map((refusal) => refusal.when),
    ]);
    if ('group' in part) rules.push(part.group.when);
    if (rules.flatMap(fieldsNamed).some((key) => open.has(key))) open.add(part.key);
  }
  return open;
}

/** The procedure's documents that only the corrected answers call for. */
export function documentsAdded(
  procedure: ProcedureContent,
  before: Answers,
  after: Answers,
  today: string,
) {
  const had = whatApplies(procedure, before, today).documents.map(({ key }) => key);
  return whatApplies(procedure, after, today).documents.filter(({ key }) => !had.includes(key));
}

/** Each answer that a correction changed, as it read before and after. */
export function listChanges(
  form: Form,
  { before, after }: { before: Answers; after: Answers },
  reading: Reading,
) {
  const changes = new Map<string, { label: string; before?: string; after?: string }>();
  for (const [version, answers] of Object.entries({ before, after })) {
    for (const { entry, rows } of listAnswers(form, answers, reading)) {
      for (const { path, label, text } of rows) {
        const named = entry ? `${entry}, ${label}` : label;
        changes.set(path, { label: named, ...changes.get(path), [version]: text });
      }
    }
  }
  return [...changes.values()].filter((change) => change.before !== change.after);
}

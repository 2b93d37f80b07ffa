import { hasFlag, type FormBox } from '../boxes';
import type { SignableDocument } from '../open-signable';
import { Refused } from '../refusals';
import type { FieldValues } from '../types';

/** What a box is to hold: its text, its options' values or its button's state. None clears it. */
export type BoxValues = Map<FormBox, string[]>;

const YES = /^(true|yes|on|x|s[ií]|1)$/i;
const NO = /^(false|no|off|0|)$/i;

function refuse({ name }: FormBox, allowed: string[]): never {
  const choices = allowed.map((choice) => `"${choice}"`).join(', ');
  throw new Refused('bad_value', `The field "${name}" takes one of: ${choices}.`);
}

function stateFor(box: FormBox, given: string): string[] {
  const states = [...new Set(box.widgets.map(({ state }) => state))];
  // Buttons with an `Opt` list are named by their place in it.
  const place = String(box.options.findIndex(({ value }) => value === given));
  const named = states.find((state) =>
    [given, Buffer.from(given).toString('latin1'), place].includes(state),
  );
  if (named) return [named];
  if (states.length === 1 && YES.test(given)) return states;
  return NO.test(given) ? [] : refuse(box, states.length === 1 ? ['true', 'false'] : states);
}

function optionFor(box: FormBox, given: string): string {
  const { options } = box;
  const option =
    options.find(({ label }) => label === given) ?? options.find(({ value }) => value === given);
  if (option) return option.value;
  if (hasFlag(box, 'editable') || options.length === 0) return given;
  return refuse(box, options.map(({ label }) => label).filter(Boolean));
}

function valuesFor(box: FormBox, given: FieldValues[string]): string[] {
  const items = [given]
    .flat()
    .map(String)
    .filter((item) => item.trim());
  if (box.kind === 'button') return stateFor(box, items.join());
  if (box.kind === 'text') return items.length > 0 ? [items.join(', ')] : [];
  if (items.length > 1 && !hasFlag(box, 'multiSelect'))
    throw new Refused('bad_value', `The field "${box.name}" takes only one option.`);
  return items.map((item) => optionFor(box, item));
}

/** Matches values to boxes, and leaves out those that change nothing. */
export function boxValues(document: SignableDocument, values: FieldValues): BoxValues {
  const { boxes, signatures, restrictions } = document;
  const unused = new Map(Object.entries(values));
  const result: BoxValues = new Map();
  for (const box of boxes) {
    const given = Object.hasOwn(values, box.name) ? values[box.name] : undefined;
    if (given === undefined || box.kind === 'signature') continue;
    unused.delete(box.name);
    const next = valuesFor(box, given);
    // A value that the form came with is drawn again, since its own drawing may show anything.
    if (next.join('\n') === box.values.join('\n') && (signatures > 0 || !next[0])) continue;
    if (signatures > 0 && (box.values.length > 0 || restrictions.locks(box.name))) {
      const message = `The field "${box.name}" is locked by a signature, which filling it would void.`;
      throw new Refused('locked_field', message);
    }
    result.set(box, next);
  }
  const [unknown] = unused.keys();
  if (unknown !== undefined)
    throw new Refused('unknown_box', `The PDF has no field "${unknown}" that can be filled.`);
  return result;
}

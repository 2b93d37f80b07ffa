import type { z } from 'zod';
import { isRecord } from './files/json-text';
import { quote } from './files/problem';

const NOUNS: Record<string, string> = {
  items: 'procedure',
  fields: 'field',
  groups: 'group',
  requiredDocs: 'document',
  notices: 'notice',
  fees: 'fee',
  signers: 'signer',
  blankForms: 'blank form',
};
const LIKE_A_RULE = /if$|^if|condition|depends|visible|rule/i;

function causeOf(issue: z.core.$ZodIssue): string {
  if (issue.code !== 'unrecognized_keys') return issue.message;
  const hint = issue.keys.some((key) => LIKE_A_RULE.test(key)) ? '. A rule goes under "when"' : '';
  return `Unknown key ${issue.keys.map(quote).join(', ')}${hint}`;
}

/** A fault in `checked`, placed by the agency's own names: `Procedure "dog", field "age": …`. */
export function explainIssue(checked: unknown, issue: z.core.$ZodIssue): string {
  const places: string[] = [];
  let value = checked;
  for (const step of issue.path) {
    value = Reflect.get(Object(value), step);
    if (typeof step !== 'number') {
      places.push(String(step));
      continue;
    }
    const list = places.pop() ?? '';
    const name = isRecord(value) ? (value.id ?? value.key) : undefined;
    const which = typeof name === 'string' && name ? quote(name) : step + 1;
    places.push(NOUNS[list] ? `${NOUNS[list]} ${which}` : `${list} item ${which}`.trim());
  }
  // A property's own name is said by the column or the path.
  if (issue.path.length === 1) return causeOf(issue);
  const place = places.join(', ').replace(/^\w+ ["\d]/, (it) => it[0]?.toUpperCase() + it.slice(1));
  return [place, causeOf(issue)].filter(Boolean).join(': ');
}

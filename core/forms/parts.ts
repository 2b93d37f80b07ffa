import type { FieldDef, Form, Group } from './field';

export type GroupPart = { key: string; group: Group; fields: FieldDef[] };
/** What has an answer of its own in a case: a field outside groups, or a group with its fields. */
export type Part = { key: string; field: FieldDef } | GroupPart;

/** A form in the order it is asked. A group stands where its last field does. */
export function formParts({ fields, groups = [] }: Form): Part[] {
  const parts = new Map<string, Part>();
  const ofGroups = new Map(
    groups.map((group): [string, GroupPart] => [group.key, { key: group.key, group, fields: [] }]),
  );
  for (const field of fields) {
    const ofGroup = field.group === undefined ? undefined : ofGroups.get(field.group);
    ofGroup?.fields.push(field);
    const part = ofGroup ?? { key: field.key, field };
    parts.delete(part.key);
    parts.set(part.key, part);
  }
  return [...parts.values()];
}

/** Reads a key that an agency chose, which may be a name such as `constructor`. */
export const own = <Value>(record: Record<string, Value> | undefined, key: string) =>
  record && Object.hasOwn(record, key) ? record[key] : undefined;

/** Where an answer in a group is: `children.0.name`. */
export const entryPath = (group: string, index: number, field: string) =>
  `${group}.${index}.${field}`;

/** "Child 2" */
export const entryLabel = ({ label }: Group, index: number) => `${label} ${index + 1}`;

/** The path of every answer that a part can have, in the order they are asked. */
export function pathsOf(part: Part, entries: number): string[] {
  if ('field' in part) return [part.key];
  const ofEntries = Array.from({ length: entries }, (_, index) =>
    part.fields.map(({ key }) => entryPath(part.key, index, key)),
  );
  return [...ofEntries.flat(), part.key];
}

import { boundOf, testsOf, THIS_YEAR } from '../forms';
import type { Bound, FieldDef, FieldTest, Rule } from '../forms';
import type { ProcedureContent } from './procedure';
import { templateProblems } from './template';

type Path = (string | number)[];
type Refuse = (path: Path, message: string) => void;

/** Where a rule stands: it may name the fields before `position`, outside groups or in `group`. */
interface Place {
  position: number;
  group?: string;
}

const quote = (text: string) => JSON.stringify(text);

function boundType(bound: Exclude<Bound, object>) {
  return typeof bound === 'number' || bound === THIS_YEAR ? 'number' : 'date';
}

/** Why a test can never work. `find` gives the field for a key, or why it may not be named. */
function testFault(test: FieldTest, find: (key: string) => FieldDef | string): string | undefined {
  const field = find(test.field);
  if (typeof field === 'string') return field;
  const name = quote(field.key);
  if ('is' in test) {
    if (field.type !== 'choice') return `"is" tests a choice, and ${name} is of type ${field.type}`;
    const unknown = [test.is].flat().find((option) => !field.options?.includes(option));
    return unknown === undefined ? undefined : `${quote(unknown)} is not an option of ${name}`;
  }
  const bound = boundOf(test);
  if (bound === undefined) return undefined;
  if (field.type !== 'number' && field.type !== 'date') {
    return `"above" and "below" test a number or a date, and ${name} is of type ${field.type}`;
  }
  const mismatch = `${name} is a ${field.type}, so it must be compared with a ${field.type}`;
  if (typeof bound !== 'object') return boundType(bound) === field.type ? undefined : mismatch;
  const other = find(bound.field);
  if (typeof other === 'string') return other;
  if (other.type !== field.type) return mismatch;
  if (bound.plus !== undefined && (typeof bound.plus === 'number') !== (field.type === 'number')) {
    return '"plus" is a number for numbers, and a period such as "6m" for dates';
  }
  return undefined;
}

/** The checks that need the whole procedure: what its rules, groups and notices name. */
export function checkRules(procedure: ProcedureContent, refuse: Refuse): void {
  const { fields, groups = [], notices = [], opensOn, closesOn } = procedure;
  const positions = new Map(fields.map(({ key }, position) => [key, position]));
  const groupKeys = new Set(groups.map(({ key }) => key));

  function check(rule: Rule | undefined, path: Path, place: Place = { position: Infinity }) {
    function find(key: string): FieldDef | string {
      const position = positions.get(key) ?? -1;
      const field = fields[position];
      if (!field) return `The rule names ${quote(key)}, which is not the key of a field`;
      if (field.group !== undefined && field.group !== place.group) {
        return `The rule names ${quote(key)}, which is inside the group ${quote(field.group)}`;
      }
      return position < place.position
        ? field
        : `The rule names ${quote(key)}, which is not an earlier field`;
    }
    for (const test of testsOf(rule)) {
      const fault = testFault(test, find);
      if (fault) return refuse(path, fault);
    }
  }

  fields.forEach(({ group, when, requiredWhen, refuse: refusals }, position) => {
    const path = ['fields', position];
    if (group !== undefined && !groupKeys.has(group)) {
      refuse([...path, 'group'], `No group has the key ${quote(group)}`);
    }
    check(when, [...path, 'when'], { position, group });
    check(requiredWhen, [...path, 'requiredWhen'], { position, group });
    refusals?.forEach(({ when }, at) =>
      check(when, [...path, 'refuse', at, 'when'], { position: position + 1, group }),
    );
  });
  groups.forEach(({ key, when }, at) => {
    const position = fields.findIndex(({ group }) => group === key);
    if (positions.has(key)) refuse(['groups', at, 'key'], `A field has the key ${quote(key)} too`);
    if (position < 0) refuse(['groups', at, 'key'], `No field is in the group ${quote(key)}`);
    else check(when, ['groups', at, 'when'], { position });
  });
  notices.forEach(({ after }, at) => {
    if (after !== undefined && !positions.has(after) && !groupKeys.has(after)) {
      refuse(['notices', at, 'after'], `No field or group has the key ${quote(after)}`);
    }
  });
  for (const list of ['requiredDocs', 'notices', 'fees', 'signers'] as const) {
    procedure[list]?.forEach(({ when }, at) => check(when, [list, at, 'when']));
  }
  for (const { path, message } of templateProblems(procedure)) refuse(path, message);
  if (opensOn && closesOn && opensOn > closesOn) refuse(['opensOn'], 'opensOn is after closesOn');
}

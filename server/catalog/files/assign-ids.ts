import type { ProcedureContent } from '@govproc/core/catalog';
import { shortHash, slug } from '../cells/slug';
import { errorAt, quote, warningAt, type Place, type Problem } from './problem';
import type { Entry } from './read-table';

/** Ever more specific ids. None depends on a row's position, so sorting a sheet changes nothing. */
const ID_MAKERS: ((procedure: ProcedureContent) => string)[] = [
  ({ name }) => slug(name),
  ({ name, department, category }) => slug(`${name} ${department ?? category}`),
  (procedure) => `${slug(procedure.name)}-${shortHash(JSON.stringify(procedure))}`,
];

const rowOf = ({ sheet, row }: Place) => `row ${row}${sheet ? ` of ${quote(sheet)}` : ''}`;

/** Gives an id to each entry that lacks one, and returns the entries whose ids are distinct. */
export function assignIds(entries: Entry[], problems: Problem[]): Entry[] {
  let unsettled = entries.filter(({ hasId }) => !hasId);
  for (const makeId of ID_MAKERS) {
    if (unsettled.length === 0) break;
    for (const { procedure } of unsettled) procedure.id = makeId(procedure);
    const uses = new Map<string, number>();
    for (const { procedure } of entries) uses.set(procedure.id, (uses.get(procedure.id) ?? 0) + 1);
    unsettled = unsettled.filter(({ procedure }) => uses.get(procedure.id) !== 1);
  }

  const distinct = new Map<string, Entry>();
  for (const entry of entries) {
    const { id } = entry.procedure;
    const first = distinct.get(id);
    if (!first) distinct.set(id, entry);
    else if (entry.hasId)
      problems.push(
        errorAt(
          entry.place,
          `Duplicate id: ${quote(id)} is also the id of ${rowOf(first.place)}. Change one, or make ids from the names with --column id=`,
        ),
      );
    else problems.push(warningAt(entry.place, `Repeats ${rowOf(first.place)}, so it is skipped`));
  }
  return [...distinct.values()];
}

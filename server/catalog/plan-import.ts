import type { ProcedureContent } from '@govproc/core/catalog';
import { shortHash, slug } from './cells/slug';
import type { CatalogFile } from './files';
import { PROPERTIES, sameValue, type Property } from './files/table';

interface Named {
  id: string;
  name: string;
  /** What differs, for a changed procedure. */
  properties?: Property[];
}

export interface ImportPlan {
  /** The catalog as it will be. */
  items: ProcedureContent[];
  added: Named[];
  changed: Named[];
  withdrawn: Named[];
  unchanged: number;
}

const named = ({ id, name }: ProcedureContent): Named => ({ id, name });

/**
 * The id that each row takes. One that came without an id takes that of the published procedure
 * with its name, so that drafts and links keep working. Namesakes go to the closest match.
 */
function idsFor({ entries, properties }: CatalogFile, published: ProcedureContent[]): string[] {
  const ids = entries.map(({ procedure, hasId }) => (hasId ? procedure.id : undefined));
  const taken = new Set(ids);
  const compared = [...properties].filter((property) => property !== 'id');
  const likenesses: ((procedure: ProcedureContent) => string)[] = [
    (procedure) => JSON.stringify(compared.map((property) => procedure[property])),
    ({ name, department = '', category }) => slug(`${name} ${department} ${category}`),
    ({ name, department = '' }) => slug(`${name} ${department}`),
    ({ name }) => slug(name),
  ];
  for (const likeness of likenesses) {
    if (!ids.includes(undefined)) break;
    const free = new Map(
      published.flatMap((old) => (taken.has(old.id) ? [] : [[likeness(old), old.id] as const])),
    );
    if (free.size === 0) break;
    entries.forEach(({ procedure }, at) => {
      const id = ids[at] ?? free.get(likeness(procedure));
      if (!id || taken.has(id)) return;
      ids[at] = id;
      taken.add(id);
    });
  }
  return entries.map(({ procedure }, at) => {
    const { id } = procedure;
    return ids[at] ?? (taken.has(id) ? `${id}-${shortHash(JSON.stringify(procedure))}` : id);
  });
}

/** What publishing a file would do. Whatever the file has no column for stays as it is. */
export function planImport(file: CatalogFile, published: ProcedureContent[]): ImportPlan {
  const remaining = new Map(published.map((procedure) => [procedure.id, procedure]));
  const plan: ImportPlan = { items: [], added: [], changed: [], withdrawn: [], unchanged: 0 };
  const ids = idsFor(file, published);

  file.entries.forEach(({ procedure, hasMode }, at) => {
    const read = { ...procedure, id: ids[at] ?? procedure.id };
    const old = remaining.get(read.id);
    remaining.delete(read.id);
    if (!old) {
      plan.items.push(read);
      plan.added.push(named(read));
      return;
    }
    const properties = PROPERTIES.filter(
      (property) =>
        (property === 'mode' ? hasMode : file.properties.has(property)) &&
        !sameValue(read[property], old[property]),
    );
    plan.items.push({
      ...old,
      ...Object.fromEntries(properties.map((property) => [property, read[property]])),
    });
    if (properties.length > 0) plan.changed.push({ ...named(read), properties });
    else plan.unchanged += 1;
  });
  return { ...plan, withdrawn: [...remaining.values()].map(named) };
}

/** More likely the wrong file, or ids that no longer match, than something that was meant. */
export const withdrawsMost = ({ withdrawn, changed, unchanged }: ImportPlan) =>
  withdrawn.length > changed.length + unchanged;

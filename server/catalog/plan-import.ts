import { procedureSchema, type ProcedureContent } from '@govproc/core/catalog';
import { shortHash, slug } from './cells/slug';
import { defaultStart } from './default-start';
import { explainIssue } from './explain-issue';
import type { CatalogFile } from './files';
import { errorAt, quote, warningAt, type Place, type Problem } from './files/problem';
import type { Entry } from './files/read-table';
import { PROPERTIES, sameValue, type Property } from './files/table';
import { findRenames } from './find-renames';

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
  /** What shows only beside the published catalog. */
  problems: Problem[];
}

const named = ({ id, name }: ProcedureContent): Named => ({ id, name });

/**
 * The id that each row takes. One that came without an id takes that of the published procedure
 * with its name, so that drafts and links keep working. Namesakes go to the closest match.
 */
function idsFor({ entries, properties }: CatalogFile, published: ProcedureContent[]): string[] {
  const ids = entries.map(({ procedure, hasId }) => (hasId ? procedure.id : undefined));
  const taken = new Set(ids);
  const compared = [...properties].filter((property) => property !== 'id' && property !== 'start');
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

/** The published procedure with what the row decides. */
function updated(old: ProcedureContent, entry: Entry, decided: Set<Property>): ProcedureContent {
  const { procedure: read, hasMode, hasStart } = entry;
  const stated: Partial<Record<Property, boolean>> = { id: false, mode: hasMode, start: hasStart };
  const properties = PROPERTIES.filter((property) => stated[property] ?? decided.has(property));
  const next = { ...old, ...Object.fromEntries(properties.map((it) => [it, read[it]])) };
  // One that only informed for lack of a form opens once it has one.
  const waited = !hasStart && old.start && old.start === defaultStart(old);
  return waited ? { ...next, start: defaultStart(next) } : next;
}

/** What publishing a file would do. Whatever the file has no column for stays as it is. */
export function planImport(file: CatalogFile, published: ProcedureContent[]): ImportPlan {
  const remaining = new Map(published.map((procedure) => [procedure.id, procedure]));
  const plan: ImportPlan = {
    items: [],
    added: [],
    changed: [],
    withdrawn: [],
    unchanged: 0,
    problems: [],
  };
  const ids = idsFor(file, published);
  const addedWithoutId = new Map<ProcedureContent, Place>();
  let formless = 0;

  file.entries.forEach((entry, at) => {
    const id = ids[at] ?? entry.procedure.id;
    const old = remaining.get(id);
    remaining.delete(id);
    const next = old ? updated(old, entry, file.properties) : { ...entry.procedure, id };
    plan.items.push(next);
    if (!old) {
      plan.added.push(named(next));
      if (!entry.hasId) addedWithoutId.set(next, entry.place);
      if (!entry.hasStart && next.start) formless++;
      return;
    }
    const properties = PROPERTIES.filter((property) => !sameValue(next[property], old[property]));
    if (properties.length === 0) return void (plan.unchanged += 1);
    plan.changed.push({ ...named(next), properties });
    for (const issue of procedureSchema.safeParse(next).error?.issues ?? []) {
      const message = `This does not fit what stays as published. ${explainIssue(next, issue)}`;
      plan.problems.push(errorAt({ ...entry.place, column: undefined }, message));
    }
  });
  if (formless > 0) {
    const message = `New procedures with nothing to fill in, attach, sign or book: ${formless}. They only inform, or lead to their link. To let citizens file them, use --start app`;
    plan.problems.push(warningAt({}, message));
  }
  const withdrawn = [...remaining.values()];
  for (const { procedure, old } of findRenames([...addedWithoutId.keys()], withdrawn)) {
    const message = `${quote(procedure.name)} is likely a rename of ${quote(old.name)}, which is withdrawn. To keep its form, drafts and links, give this row the id ${JSON.stringify(old.id)}`;
    plan.problems.push(warningAt(addedWithoutId.get(procedure) ?? {}, message));
  }
  return { ...plan, withdrawn: withdrawn.map(named) };
}

/** More likely the wrong file, or ids that no longer match, than something that was meant. */
export const withdrawsMost = ({ withdrawn, changed, unchanged }: ImportPlan) =>
  withdrawn.length > changed.length + unchanged;

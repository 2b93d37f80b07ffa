import { procedureSchema, synonymsSchema, type ProcedureContent } from '@govproc/core/catalog';
import { LIMITS } from '@govproc/core/limits';
import { z } from 'zod';
import { dropUnsetFields } from '../platform/http/nulls';
import { sha256 } from '../platform/secrets';
import { explainIssue } from './explain-issue';
import { parseJson } from './files/json-text';
import { CatalogFileError, quote } from './files/problem';
import { filesOf } from './procedure-files';
import { unknownKeys } from './unknown-keys';

function refuseRepeatedIds(items: { id: string }[], context: z.RefinementCtx) {
  const positions = new Map<string, number>();
  items.forEach(({ id }, at) => {
    const first = positions.get(id);
    if (first === undefined) return void positions.set(id, at);
    const message = `Duplicate id: ${quote(id)} is also the id of items.${first}`;
    context.addIssue({ code: 'custom', path: [at, 'id'], message });
  });
}

export const publicationSchema = z.object({
  items: z.array(procedureSchema).max(LIMITS.catalogProcedures).superRefine(refuseRepeatedIds),
  synonyms: synonymsSchema.optional().describe('Left out, the present ones stay'),
  basedOn: z
    .string()
    .optional()
    .describe('The revision that this replaces; 409 if it is not the newest'),
});
export type Publication = z.infer<typeof publicationSchema>;

export const catalogStatusSchema = z.object({
  agencyName: z.string(),
  locale: z.string(),
  revision: z.string(),
  files: z
    .array(z.object({ fileKey: z.string(), name: z.string(), sha256: z.string() }))
    .describe('The templates and blank forms that it has published'),
});
export type CatalogStatus = z.infer<typeof catalogStatusSchema>;

/** A publication in a few large parts, which pass between threads far faster than many small. */
export interface VersionedPublication extends Omit<Publication, 'items'> {
  /** A JSON list of `[id, version]`. */
  listing: string;
  /** The JSON that will be served for each procedure, one after another. */
  contents: Uint8Array;
  /** Where each starts in `contents`. */
  starts: number[];
  /** The procedures that name files, by their position. */
  withFiles: Map<number, ProcedureContent>;
}

export function withVersions(
  agencyId: string,
  { items, ...rest }: Publication,
): VersionedPublication {
  let end = 0;
  const procedures = items.map((procedure) => {
    const unclosed = JSON.stringify({ ...procedure, agencyId }).slice(0, -1);
    const version = sha256(unclosed).slice(0, 24);
    const content = `${unclosed},"version":"${version}"}`;
    const start = end;
    end += Buffer.byteLength(content);
    return { id: procedure.id, version, content, start };
  });
  const contents = Buffer.alloc(end);
  for (const { content, start } of procedures) contents.write(content, start);
  return {
    ...rest,
    listing: JSON.stringify(procedures.map(({ id, version }) => [id, version])),
    contents,
    starts: procedures.map(({ start }) => start),
    withFiles: new Map([...items.entries()].filter(([, item]) => filesOf(item).length > 0)),
  };
}

type Problems = [path: string, message: string][];

const problemsIn = (data: unknown, issues: z.core.$ZodIssue[]): { problems: Problems } => ({
  problems: issues
    .slice(0, 100)
    .map((issue) => [issue.path.join('.') || 'body', explainIssue(data, issue)]),
});

/** All the work on a request's body that needs no database, so that a worker can do it. */
export function readPublication({
  agencyId,
  body,
}: {
  agencyId: string;
  body: Uint8Array;
}): (VersionedPublication & { ignored: string[] }) | { problems: Problems } {
  try {
    const data = parseJson(new TextDecoder().decode(body));
    dropUnsetFields(publicationSchema, data);
    const result = publicationSchema.safeParse(data);
    if (!result.success) return problemsIn(data, result.error.issues);
    const { misspelt, ignored } = unknownKeys(data, Object.keys(publicationSchema.shape));
    if (misspelt.length > 0) return problemsIn(data, misspelt);
    return { ...withVersions(agencyId, result.data), ignored };
  } catch (error) {
    if (error instanceof CatalogFileError) return { problems: [['body', error.message]] };
    throw error;
  }
}

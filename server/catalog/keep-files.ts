import type { ProcedureContent } from '@govproc/core/catalog';
import { findUploads, holdFiles } from '../files';
import { inBatches, runHooks, type Context } from '../platform';
import { invalidFields } from '../platform/errors';
import { quote } from './files/problem';
import { filesOf } from './procedure-files';

export interface TemplateCheck {
  agencyId: string;
  /** Its `template` names one of the agency's own PDFs. */
  procedure: ProcedureContent;
  /** Stops the publication, for this reason. */
  refuse: (cause: string) => void;
}

declare module '../platform/hooks' {
  interface Hooks {
    /** A new or changed procedure with a template is about to be published. In no transaction. */
    checkTemplate: TemplateCheck;
  }
}

const holderFor = (agencyId: string) => `catalog:${agencyId}`;

/** Refuses a procedure whose files cannot be used, and returns their keys. */
export async function checkFiles(
  ctx: Context,
  agencyId: string,
  procedure: ProcedureContent,
  position: number,
): Promise<string[]> {
  const refusal = (path: (string | number)[], cause: string) =>
    invalidFields([
      [['items', position, ...path].join('.'), `Procedure ${quote(procedure.id)}: ${cause}`],
    ]);
  const named = filesOf(procedure);
  const fileKeys = named.map(({ fileKey }) => fileKey);
  const uploads = await findUploads(ctx, null, fileKeys, agencyId);
  for (const { fileKey, path } of named) {
    const file = uploads.get(fileKey);
    if (file?.agencyId !== agencyId) {
      throw refusal(path, `${quote(fileKey)} is not a file that this agency has uploaded`);
    }
    if (path[0] === 'template' && file.mime !== 'application/pdf') {
      throw refusal(path, `A template must be a PDF, and ${quote(file.name)} is not`);
    }
  }
  if (procedure.template) {
    const causes: string[] = [];
    const refuse = (cause: string) => void causes.push(cause);
    await runHooks(ctx, 'checkTemplate', { agencyId, procedure, refuse });
    if (causes.length > 0) throw refusal(['template'], causes.slice(0, 10).join('; '));
  }
  return fileKeys;
}

/** Like the versions that name them, they are kept for good: a case may still need its form. */
export async function keepFiles(tx: Context, agencyId: string, fileKeys: string[]) {
  const hold = { holder: holderFor(agencyId), personId: '', agencyId, shared: true };
  for await (const batch of inBatches([...new Set(fileKeys)], 500))
    await holdFiles(tx, hold, batch);
}

export const keptFiles = ({ db }: Context, agencyId: string) =>
  db
    .selectFrom('file_holds')
    .innerJoin('files', 'files.fileKey', 'file_holds.fileKey')
    .select(['files.fileKey', 'files.name', 'files.sha256'])
    .where('holder', '=', holderFor(agencyId))
    .orderBy('files.createdAt')
    .execute();

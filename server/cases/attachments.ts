import { randomUUID } from 'node:crypto';
import type { Attachment } from '@govproc/core/cases';
import { holdFiles, releaseFiles, type Hold } from '../files';
import { inBatches, type Context } from '../platform';
import type { CaseRow } from './tables';

export type NewAttachment = Pick<Attachment, 'docKey' | 'fileKey'> & { label?: string };

export const caseHolder = (caseId: string) => `case:${caseId}`;

/** Files held so are read by the citizen and, once it is submitted, the agency, and go with the case. */
export function caseHold({ id, personId, agencyId, status }: CaseRow): Hold {
  return { holder: caseHolder(id), personId, agencyId, shared: status !== 'draft' };
}

export async function attachFiles(
  tx: Context,
  row: CaseRow,
  role: Attachment['role'],
  attachments: NewAttachment[],
) {
  const rows = attachments.map(({ docKey, fileKey, label = null }) => ({
    id: randomUUID(),
    caseId: row.id,
    docKey,
    label,
    role,
    fileKey,
    outcome: role === 'to_sign' ? ('awaited' as const) : null,
  }));
  for await (const batch of inBatches(rows, 1000)) {
    await tx.db.insertInto('case_attachments').values(batch).execute();
  }
  const fileKeys = attachments.map(({ fileKey }) => fileKey);
  await holdFiles(tx, caseHold(row), fileKeys);
}

/** Says what became of the PDF that awaits a signature, or else of the signed files with these keys. */
export async function settleAttachments(
  tx: Context,
  caseId: string,
  outcome: Attachment['outcome'],
  signedKeys?: string[],
) {
  if (signedKeys?.length === 0) return;
  const ofCase = tx.db
    .updateTable('case_attachments')
    .set({ outcome })
    .where('caseId', '=', caseId);
  await (
    signedKeys
      ? ofCase.where('role', '=', 'signed').where('fileKey', 'in', signedKeys)
      : ofCase.where('outcome', '=', 'awaited')
  ).execute();
}

/** Removes the attachments of one role. Returns the files that this leaves loose. */
export async function detachFiles(tx: Context, caseId: string, role: Attachment['role']) {
  const all = await listAttachments(tx, caseId);
  const kept = new Set(all.filter((each) => each.role !== role).map(({ fileKey }) => fileKey));
  await tx.db
    .deleteFrom('case_attachments')
    .where('caseId', '=', caseId)
    .where('role', '=', role)
    .execute();
  const dropped = all.map(({ fileKey }) => fileKey).filter((fileKey) => !kept.has(fileKey));
  return releaseFiles(tx, caseHolder(caseId), dropped);
}

/** In the order they were attached, each with its file's hash. */
export async function listAttachments(
  ctx: Context,
  caseId: string,
): Promise<(Attachment & { sha256: string })[]> {
  const rows = await ctx.db
    .selectFrom('case_attachments')
    .innerJoin('files', 'files.fileKey', 'case_attachments.fileKey')
    .select(['id', 'caseId', 'docKey', 'label', 'role', 'outcome'])
    .select(['files.fileKey', 'name', 'mime', 'sizeBytes', 'sha256', 'signed'])
    .where('caseId', '=', caseId)
    .orderBy('seq')
    .execute();
  return rows.map((row) => ({ ...row, signed: row.signed === 1, uploadStatus: 'done' }));
}

import { eraseFiles } from '../files';
import { eraseCase, type Context } from '../platform';
import { caseHolder } from './attachments';
import { applicantSchema } from './present-case';

export async function eraseCaseRecord(tx: Context, caseId: string): Promise<void> {
  await tx.db.deleteFrom('cases').where('id', '=', caseId).execute();
  await eraseFiles(tx, caseHolder(caseId));
}

/** Drafts go with the person. A case that an agency keeps must still say who filed it. */
export async function detachPerson(tx: Context, personId: string): Promise<void> {
  const drafts = await tx.db
    .selectFrom('cases')
    .select('id')
    .where('personId', '=', personId)
    .where('status', '=', 'draft')
    .execute();
  for (const { id } of drafts) await eraseCase(tx, id);
  const applicant = await tx.db
    .selectFrom('users')
    .select(applicantSchema.keyof().options)
    .where('id', '=', personId)
    .executeTakeFirst();
  if (!applicant) return;
  await tx.db
    .updateTable('cases')
    .set({ userId: null, erasedApplicant: JSON.stringify(applicant) })
    .where('personId', '=', personId)
    .execute();
}

import type { Context } from '../../platform';

/** A person's signatures on applications that others have filed. */
const filedBy = (ctx: Context, signerId: string) =>
  ctx.db
    .selectFrom('signatures')
    .innerJoin('cases', 'cases.id', 'signatures.caseId')
    .innerJoin('verification_codes as codes', 'codes.code', 'verificationCode')
    .where('signatures.signerId', '=', signerId)
    .where('cases.personId', '!=', signerId)
    .where('codes.state', '!=', 'not_submitted');

/** The cases of others that hold a person's signature, each with when its agency received that. */
export async function casesSignedForOthers(ctx: Context, signerId: string) {
  const rows = await filedBy(ctx, signerId)
    .select(['cases.id', 'number', 'status', 'cases.agencyId', 'createdAt', 'signatures.signedAt'])
    .orderBy('signatures.seq')
    .execute();
  const cases = rows.map(({ signedAt, createdAt, ...row }) => ({
    ...row,
    createdAt: signedAt > createdAt ? signedAt : createdAt,
  }));
  return [...new Map(cases.map((row) => [row.id, row])).values()];
}

/** Takes a signer out of the audit records. The signed PDF is the applicant's, and stays whole. */
export async function eraseSignerAt(tx: Context, agencyId: string, signerId: string) {
  const codes = filedBy(tx, signerId).select('code').where('cases.agencyId', '=', agencyId);
  await tx.db
    .updateTable('signatures')
    .set({ signerName: '', signerNationalId: '', deviceName: null })
    .where('verificationCode', 'in', codes)
    .execute();
}

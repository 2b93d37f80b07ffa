import type { Context } from '../platform';

const ofCase = (ctx: Context, caseId: string) =>
  ctx.db.selectFrom('signatures').selectAll().where('caseId', '=', caseId);

/** A case's audit records, oldest first. */
export const listSignatures = (ctx: Context, caseId: string) =>
  ofCase(ctx, caseId).orderBy('seq').execute();

export const findSignature = (ctx: Context, caseId: string, subject: string) =>
  ofCase(ctx, caseId).where('subject', '=', subject).executeTakeFirst();

import { allowRequestedMail, queueMail } from '../mail';
import { notFound, type Context } from '../platform';
import type { Citizen } from './check-documents';
import { ownCase } from './find-case';
import { TEXT } from './text';

/** Sends a case's tracking code to whoever filed it. A guest's address stays with the case. */
export async function emailCode(
  ctx: Context,
  { agency, caller, language }: Citizen,
  id: string,
  email: string,
) {
  const row = await ownCase(ctx, agency, caller, id);
  if (!row.trackingCode) throw notFound('Case');
  await allowRequestedMail(ctx, email, id);
  await ctx.transaction(async (tx) => {
    if (!row.userId)
      await tx.db.updateTable('cases').set({ guestEmail: email }).where('id', '=', id).execute();
    await queueMail(tx, { ...TEXT[language].codeMail(agency.name, row), to: email, caseId: id });
  });
}

import { formatCode } from '@govproc/core/signing';
import type { AgencyRow } from '../../agencies';
import { lockCase } from '../../cases';
import { mailNews, notify } from '../../notifications';
import { notFound, timestamp, type Context } from '../../platform';
import { findCodes } from './codes';

/** Revoking twice is the same as once. It still works after the holder's case is erased. */
export function revokeDocument(ctx: Context, agency: AgencyRow, typed: string, reason: string) {
  const code = formatCode(typed);
  return ctx.transaction(async (tx) => {
    const { caseId } = await tx.db
      .selectFrom('verification_codes')
      .select('caseId')
      .where((eb) => eb.and({ code, agencyId: agency.id, kind: 'agency' }))
      .executeTakeFirstOrThrow(() => notFound('Issued document'));
    const row = caseId && (await lockCase(tx, caseId));
    const { numUpdatedRows } = await tx.db
      .updateTable('verification_codes')
      .set({ state: 'revoked', endedAt: timestamp(tx), reason: row ? reason : null })
      .where((eb) => eb.and({ code, state: 'current' }))
      .executeTakeFirst();
    if (row && numUpdatedRows) {
      await notify(tx, 'document_revoked', row);
      await mailNews(tx, 'document_revoked', agency, row);
    }
    return (await findCodes(tx, [code])).at(0);
  });
}

import type { Answers, FieldDef } from '@govproc/core/forms';
import { caseHold, type CaseRow } from '../cases';
import { eraseFiles, holdFiles, shareFiles, type Hold } from '../files';
import type { Context } from '../platform';
import type { MarkBox } from './pdf/types';
import type { OfferRow } from './tables';

export interface OfferForm {
  box: MarkBox;
  inputs: FieldDef[];
  answers: Answers;
}
export type Offer = Omit<OfferRow, 'form'> & OfferForm;

const holderOf = (caseId: string) => `signing:${caseId}`;

/** For files that the case's citizen reads and the agency has not been sent. */
export const privateHold = (row: CaseRow): Hold => ({
  ...caseHold(row),
  holder: holderOf(row.id),
  shared: false,
});

export async function findOffer(
  ctx: Context,
  caseId: string,
  subject: string,
): Promise<Offer | undefined> {
  const row = await ctx.db
    .selectFrom('signing_offers')
    .selectAll()
    .where((eb) => eb.and({ caseId, subject }))
    .executeTakeFirst();
  return row && { ...row, ...(JSON.parse(row.form) as OfferForm) };
}

/** Takes the place of the subject's earlier offer. Call it with the case locked. */
export async function saveOffer(tx: Context, offer: Offer, hold: Hold): Promise<void> {
  const { box, inputs, answers, ...columns } = offer;
  const earlier = await tx.db
    .deleteFrom('signing_offers')
    .where((eb) => eb.and({ caseId: offer.caseId, subject: offer.subject }))
    .returning('fileKey')
    .executeTakeFirst();
  await tx.db
    .insertInto('signing_offers')
    .values({ ...columns, form: JSON.stringify({ box, inputs, answers }) })
    .execute();
  if (earlier && earlier.fileKey !== offer.fileKey)
    await eraseFiles(tx, hold.holder, [earlier.fileKey]);
  await holdFiles(tx, hold, [offer.fileKey]);
}

/** The agency has the signed file now, so what led to it no longer counts as unsent. */
export const shareOffers = (tx: Context, caseId: string) => shareFiles(tx, holderOf(caseId));

export async function withdrawOffers(tx: Context, caseId: string): Promise<void> {
  await tx.db.deleteFrom('signing_offers').where('caseId', '=', caseId).execute();
  await eraseFiles(tx, holderOf(caseId));
}

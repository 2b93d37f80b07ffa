import type { SigningOffer } from '@govproc/core/signing';
import type { Account } from '../access';
import { getUser, type UserRow } from '../accounts';
import type { AgencyRow } from '../agencies';
import { caseHold, lockCase, ownCase, type CaseRow } from '../cases';
import { discardFiles, eraseFiles, getFile, holdFiles } from '../files';
import { timestamp, type Context } from '../platform';
import { saveApplication } from './application/save-application';
import { awaitedOf, documentChanged, nothingToSign, type Awaited } from './awaited';
import { issueChallenge } from './challenges';
import { findSignature } from './find-signatures';
import type { OfferRow } from './tables';

const offerHolder = (caseId: string) => `signing:${caseId}`;

function findOffer(ctx: Context, caseId: string, basis: string) {
  return ctx.db
    .selectFrom('signing_offers')
    .selectAll()
    .where('caseId', '=', caseId)
    .where('basis', '=', basis)
    .executeTakeFirst();
}

export async function withdrawOffer(tx: Context, caseId: string): Promise<void> {
  await tx.db.deleteFrom('signing_offers').where('caseId', '=', caseId).execute();
  await eraseFiles(tx, offerHolder(caseId));
}

/** The awaited document. It is fixed when first asked for, so every phone sees the same bytes. */
export async function currentOffer(
  ctx: Context,
  { agency, row, user }: { agency: AgencyRow; row: CaseRow; user: UserRow },
  { basis, fileKey }: Awaited,
): Promise<OfferRow> {
  const standing = await findOffer(ctx, row.id, basis);
  if (standing) return standing;

  const file = await (fileKey ? getFile(ctx, fileKey) : saveApplication(ctx, agency, row, user));
  try {
    return await ctx.transaction(async (tx) => {
      if (awaitedOf(await lockCase(tx, row.id), user)?.basis !== basis) throw documentChanged();
      const madeMeanwhile = await findOffer(tx, row.id, basis);
      if (madeMeanwhile) return madeMeanwhile;
      const offer = {
        caseId: row.id,
        basis,
        fileKey: file.fileKey,
        sha256: file.sha256,
        shownAt: timestamp(tx),
      };
      await withdrawOffer(tx, row.id);
      await tx.db.insertInto('signing_offers').values(offer).execute();
      await holdFiles(tx, { ...caseHold(row), holder: offerHolder(row.id) }, [file.fileKey]);
      return offer;
    });
  } finally {
    // Only a file that nothing came to hold is discarded.
    await discardFiles(ctx, [file]);
  }
}

export async function offerDocument(
  ctx: Context,
  agency: AgencyRow,
  account: Account,
  caseId: string,
): Promise<SigningOffer> {
  const row = await ownCase(ctx, agency, account, caseId);
  const user = await getUser(ctx, account.userId);
  const awaited = awaitedOf(row, user);
  if (!awaited) throw nothingToSign();
  const offer = await currentOffer(ctx, { agency, row, user }, awaited);
  return {
    ...offer,
    challenge: await issueChallenge(ctx, offer),
    signature: (await findSignature(ctx, caseId, awaited.subject)) ?? null,
  };
}

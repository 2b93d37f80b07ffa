import { detachFiles, type CaseFiling } from '../../cases';
import { discardFiles } from '../../files';
import { ApiError, type Context } from '../../platform';
import { APPLICATION } from '../awaited';
import { findSignature } from '../find-signatures';
import { withdrawOffer } from '../offers';

export async function voidApplication(tx: Context, { row }: CaseFiling): Promise<void> {
  await tx.db.deleteFrom('signatures').where('caseId', '=', row.id).execute();
  await discardFiles(tx, await detachFiles(tx, row.id, 'signed'));
  await withdrawOffer(tx, row.id);
}

/** Any change voids the signature first, so one that is still there is over what is submitted. */
export async function requireSignature(tx: Context, { row, procedure }: CaseFiling): Promise<void> {
  if (!procedure.needsSignature || (await findSignature(tx, row.id, APPLICATION))) return;
  const message = 'Sign the application, as it now stands, before submitting it';
  throw new ApiError(422, 'signature_required', message, { fields: { signature: message } });
}

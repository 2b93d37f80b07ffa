import type { Language } from '@govproc/core/language';
import { CONSENT, type SignatureRecord, type SignInput } from '@govproc/core/signing';
import type { Account } from '../access';
import { confirmPassword, getUser, type UserRow } from '../accounts';
import type { AgencyRow } from '../agencies';
import { attachFiles, lockCase, ownCase, recordCitizenAct, type CaseRow } from '../cases';
import { recordOfficeEvent } from '../feed';
import { discardFiles } from '../files';
import { perServer, takingTurns, timestamp, type Context } from '../platform';
import { APPLICATION, awaitedOf, documentChanged, nothingToSign, settledRequest } from './awaited';
import { spendChallenge } from './challenges';
import { confirmDevice, recordDeviceUse } from './devices';
import { findSignature, listSignatures } from './find-signatures';
import { currentOffer } from './offers';
import { signFile, unsignable } from './sign-file';

interface Attempt extends SignInput {
  agency: AgencyRow;
  account: Account;
  caseId: string;
  /** The language in which the consent sentence was shown. */
  language: Language;
  address: string;
}

type Identity = { user: UserRow } & Pick<SignatureRecord, 'method' | 'deviceName'>;

/** Spares a double tap the work. Between processes, the lock on the case decides. */
const turns = perServer(takingTurns);

/** The time in a signature counts whole seconds, and what led to it must not seem later. */
const wholeSeconds = (time: string) => time.replace(/\.\d+Z$/, '.000Z');

async function identify(ctx: Context, attempt: Attempt): Promise<Identity> {
  const { account, device, password = '', address } = attempt;
  if (!device) {
    const user = await confirmPassword(ctx, account, password, address);
    return { user, method: 'password', deviceName: null };
  }
  const { name } = await confirmDevice(ctx, account.userId, device, attempt);
  return { user: await getUser(ctx, account.userId), method: 'device', deviceName: name };
}

/** The signature that this attempt repeats. The same PDF in a new request is signed anew. */
async function findRepeated(ctx: Context, row: CaseRow, user: UserRow, sha256: string) {
  const awaited = awaitedOf(row, user);
  const latest = awaited
    ? await findSignature(ctx, row.id, awaited.subject)
    : (await listSignatures(ctx, row.id)).findLast(
        ({ documentSha256 }) => documentSha256 === sha256,
      );
  if (latest && latest.documentSha256 !== sha256) throw nothingToSign();
  return latest;
}

async function attachSignature(tx: Context, row: CaseRow, record: SignatureRecord) {
  const { caseId, requestId, fileKey, verificationCode } = record;
  await tx.db
    .insertInto('signatures')
    .values({ ...record, subject: requestId ?? APPLICATION })
    .execute();
  await attachFiles(tx, row, 'signed', [{ docKey: 'signed', fileKey }]);
  // The agency hears of an application's signature only when the case is submitted.
  if (!requestId) return;
  await recordCitizenAct(tx, row, { kind: 'signed', request: settledRequest(tx, row) });
  await recordOfficeEvent(tx, {
    agencyId: row.agencyId,
    type: 'case.signed',
    caseId,
    data: { requestId, fileKey, verificationCode },
  });
}

async function sign(ctx: Context, attempt: Attempt, { user, ...how }: Identity) {
  const { agency, account, caseId, sha256, device } = attempt;
  const row = await ownCase(ctx, agency, account, caseId);
  const repeated = await findRepeated(ctx, row, user, sha256);
  if (repeated) return repeated;
  const awaited = awaitedOf(row, user);
  if (!awaited) throw nothingToSign();
  const offer = await currentOffer(ctx, { agency, row, user }, awaited);
  if (offer.sha256 !== sha256) throw documentChanged();

  const consentedAt = timestamp(ctx);
  const copy = await signFile(ctx, { agency, row }, offer.fileKey, {
    kind: 'citizen',
    name: user.fullName,
  });
  if (!copy.ok) throw unsignable(copy);
  const record: SignatureRecord = {
    ...how,
    verificationCode: copy.code.code,
    caseId,
    requestId: awaited.subject === APPLICATION ? null : awaited.subject,
    fileKey: copy.file.fileKey,
    fileName: copy.file.name,
    signerName: user.fullName,
    signerNationalId: user.nationalId,
    consentText: CONSENT[attempt.language],
    shownAt: wholeSeconds(offer.shownAt),
    consentedAt: wholeSeconds(consentedAt),
    signedAt: copy.code.signedAt,
    documentSha256: sha256,
    signedSha256: copy.code.sha256,
    certificateSerial: copy.certificateSerial,
  };

  try {
    return await ctx.transaction(async (tx) => {
      const locked = await lockCase(tx, caseId);
      const madeMeanwhile = await findRepeated(tx, locked, user, sha256);
      if (madeMeanwhile) return madeMeanwhile;
      if (awaitedOf(locked, user)?.basis !== offer.basis) throw documentChanged();
      if (device) {
        await spendChallenge(tx, offer, device.challenge);
        await recordDeviceUse(tx, device.keyId);
      }
      await tx.db.insertInto('verification_codes').values(copy.code).execute();
      await attachSignature(tx, locked, record);
      return record;
    });
  } finally {
    // Only a copy that the case did not come to hold is discarded.
    await discardFiles(ctx, [copy.file]);
  }
}

/**
 * Signs the document with the given hash, if it is the one that the case awaits. The PDF is made
 * first and attached in one transaction, so a case is signed or unsigned, and signed only once.
 */
export async function signDocument(ctx: Context, attempt: Attempt): Promise<SignatureRecord> {
  await ownCase(ctx, attempt.agency, attempt.account, attempt.caseId);
  const identity = await identify(ctx, attempt);
  return turns(ctx)(attempt.caseId, () => sign(ctx, attempt, identity));
}

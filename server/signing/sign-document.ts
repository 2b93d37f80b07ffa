import type { Language } from '@govproc/core/language';
import { CONSENT, type SignatureRecord, type SignInput } from '@govproc/core/signing';
import type { Account } from '../access';
import { confirmPassword } from '../accounts';
import { discardFiles } from '../files';
import { requireConfirmation } from '../identity';
import { perServer, takingTurns, timestamp, type Context } from '../platform';
import { attachApplication } from './application/file-application';
import { findAwaited, findRepeated, type Awaited, type Party } from './awaited';
import { spendChallenge } from './challenges';
import { confirmDevice, recordDeviceUse } from './devices';
import { signerFills } from './forms/signer-fills';
import { findOffer, type Offer } from './offer-store';
import { checkInputs, currentOffer, nothingFor } from './offers';
import { documentChanged, nothingToSign, unlessRefused } from './refusals';
import { attachRequested } from './requests/settle-request';
import { signFile, type SignedCopy } from './sign-file';
import { identityAt } from './signer-identity';
import { answerInvitation } from './signers/answer-invitation';
import type { SignatureRow } from './tables';

export interface Attempt extends SignInput {
  account: Account;
  /** The language in which the consent sentence was shown. */
  language: Language;
  address: string;
}

type Proof = Pick<SignatureRecord, 'method' | 'deviceName'>;

/** Spares a double tap the work. Between processes, the lock on the case decides. */
const turns = perServer(takingTurns);

/** The time in a signature counts whole seconds, and what led to it must not seem later. */
const wholeSeconds = (time: string) => time.replace(/\.\d+Z$/, '.000Z');

async function authenticate(ctx: Context, { caseId }: Party, attempt: Attempt): Promise<Proof> {
  const { account, device, password = '', address, sha256 } = attempt;
  if (!device) {
    await confirmPassword(ctx, account, password, address);
    return { method: 'password', deviceName: null };
  }
  const { name } = await confirmDevice(ctx, account.userId, device, { caseId, sha256 });
  return { method: 'device', deviceName: name };
}

/** Makes the signed copy and its audit record. Neither is in the case yet. */
async function signOffer(
  ctx: Context,
  { agency, caseId, userId }: Party,
  { row, procedure, edition, signer, subject, basis, requestId }: Awaited,
  offer: Offer,
  consent: Proof & Pick<SignatureRecord, 'consentText'>,
) {
  const consentedAt = timestamp(ctx);
  const person = await identityAt(ctx, agency.id, userId);
  const copy = unlessRefused(
    await signFile(ctx, { agency, row }, offer.fileKey, {
      signer: { kind: 'citizen', name: person.fullName, confirmedBy: person.confirmedBy },
      signField: offer.box.signField,
      signerFills:
        signer &&
        signerFills(procedure.template, signer.key, {
          person: { ...person, caseNumber: row.number },
          date: ctx.now(),
          agency,
        }),
    }),
  );
  const record: SignatureRow = {
    ...consent,
    caseId,
    subject,
    basis,
    requestId,
    edition: edition?.id ?? null,
    document: edition ? 'application' : 'requested',
    verificationCode: copy.code.code,
    fileKey: copy.file.fileKey,
    fileName: copy.file.name,
    signerId: userId,
    signerLabel: signer?.label ?? null,
    signerName: person.fullName,
    signerNationalId: person.nationalId,
    confirmedBy: person.confirmedBy,
    confirmedAt: person.confirmedAt,
    shownAt: wholeSeconds(offer.shownAt),
    consentedAt: wholeSeconds(consentedAt),
    signedAt: copy.code.signedAt,
    documentSha256: offer.sha256,
    signedSha256: copy.code.sha256,
    certificateSerial: copy.certificateSerial,
  };
  return { copy, record };
}

async function attach(
  tx: Context,
  party: Party,
  { row, edition }: Awaited,
  copy: SignedCopy,
  record: SignatureRow,
) {
  const { invitationId } = party;
  const { document, signerId, fileKey: copyKey } = record;
  await tx.db.insertInto('signatures').values(record).execute();
  await tx.db
    .insertInto('verification_codes')
    .values({
      ...copy.code,
      document,
      signerId,
      copyKey,
      state: edition ? 'not_submitted' : 'current',
    })
    .execute();
  if (invitationId)
    await answerInvitation(tx, { ...party, invitationId }, row, { state: 'signed' });
  await (edition ? attachApplication(tx, row, edition, copyKey) : attachRequested(tx, row, record));
}

async function sign(ctx: Context, party: Party, attempt: Attempt, proof: Proof) {
  const { agency, caseId, userId } = party;
  const { sha256, device, language } = attempt;
  const awaited = await ctx.transaction((tx) => findAwaited(tx, party));
  const repeated = await findRepeated(ctx, party, sha256, awaited);
  if (repeated) return repeated;
  if (!awaited) throw await nothingFor(ctx, party);
  if (awaited.signature) throw nothingToSign();
  if (awaited.procedure.needsIdentity) await requireConfirmation(ctx, agency.id, userId);
  const offer = await currentOffer(ctx, party, awaited);
  if (offer.sha256 !== sha256) throw documentChanged();
  checkInputs(ctx, agency, offer.inputs, offer.answers, language);

  const consent = { ...proof, consentText: CONSENT[language] };
  const { copy, record } = await signOffer(ctx, party, awaited, offer, consent);
  try {
    return await ctx.transaction(async (tx) => {
      const now = await findAwaited(tx, party);
      const madeMeanwhile = await findRepeated(tx, party, sha256, now);
      if (madeMeanwhile) return madeMeanwhile;
      const isSame =
        now?.basis === awaited.basis &&
        now.source?.fileKey === awaited.source?.fileKey &&
        (await findOffer(tx, caseId, now.subject))?.sha256 === sha256;
      if (!isSame) throw documentChanged();
      if (device) {
        await spendChallenge(tx, offer, device.challenge);
        await recordDeviceUse(tx, device.keyId);
      }
      await attach(tx, party, now, copy, record);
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
export async function signDocument(
  ctx: Context,
  party: Party,
  attempt: Attempt,
): Promise<SignatureRecord> {
  const proof = await authenticate(ctx, party, attempt);
  return turns(ctx)(party.caseId, () => sign(ctx, party, attempt, proof));
}

import { translate } from '@govproc/core/catalog';
import { checkForm, dayIn, type Answers, type FieldDef } from '@govproc/core/forms';
import type { Language } from '@govproc/core/language';
import type { SigningOffer } from '@govproc/core/signing';
import type { AgencyRow } from '../agencies';
import { discardFiles, getFile } from '../files';
import { invalid, sha256, timestamp, type Context } from '../platform';
import { saveApplication } from './application/save-application';
import { findAwaited, type Awaited, type Party } from './awaited';
import { issueChallenge } from './challenges';
import { findOffer, saveOffer, type Offer } from './offer-store';
import {
  alreadySigned,
  documentChanged,
  invitationEnded,
  nothingToSign,
  unlessRefused,
} from './refusals';
import { identityAt } from './signer-identity';
import { getInvitation } from './signers/invitation-store';
import { fillFile, inspectFile } from './stored-pdf';

/** Why nothing awaits this party. */
export async function nothingFor(ctx: Context, { invitationId }: Party) {
  if (!invitationId) return nothingToSign();
  const { state } = await getInvitation(ctx, invitationId);
  return state === 'signed' ? alreadySigned() : invitationEnded();
}

/** The answers as they are stored, or a 422 that names each one to mend. */
export function checkInputs(
  ctx: Context,
  { locale, timeZone }: AgencyRow,
  fields: FieldDef[],
  given: Record<string, unknown>,
  language: Language,
): Answers {
  const today = dayIn(timeZone, ctx.now());
  const { answers, problems } = checkForm({ fields }, given, { locale, language, today });
  const known = new Set(fields.map(({ key }) => key));
  for (const key of Object.keys(given))
    if (!known.has(key)) problems.set(key, `The document has no input "${key}"`);
  const [first] = problems.values();
  if (first) throw invalid(first, Object.fromEntries(problems));
  return answers;
}

/** All that the bytes depend on. An agency's own form may print the date. */
function basisOf(ctx: Context, { agency }: Party, awaited: Awaited, answers: Answers) {
  const day = awaited.edition?.procedure.template && dayIn(agency.timeZone, ctx.now());
  return sha256(JSON.stringify([awaited.basis, awaited.source?.fileKey, day, answers]));
}

async function makeDocument(ctx: Context, { agency }: Party, awaited: Awaited, answers: Answers) {
  const { row, edition, source } = awaited;
  if (!source) {
    if (!edition) throw nothingToSign();
    return { ...(await saveApplication(ctx, agency, row, edition)), inputs: [] };
  }
  const { fileKey, signField } = source;
  let inspected = await inspectFile(ctx, agency, fileKey, signField);
  // A request stored by 0.2.0 names no box, and none may be guessed.
  if (!inspected.ok && inspected.cause === 'several_boxes')
    inspected = await inspectFile(ctx, agency, fileKey, 'none');
  const { box, inputs } = unlessRefused(inspected);
  const file = await (Object.keys(answers).length > 0
    ? fillFile(ctx, agency, fileKey, { ownerId: row.personId, answers, signField: box.signField })
    : getFile(ctx, fileKey));
  // What an application leaves blank is not for its other signers to fill in.
  return { file, box, inputs: edition ? [] : inputs };
}

/**
 * The awaited document. It is fixed when first asked for, so every phone sees the same bytes.
 * Without `given`, a requested PDF keeps the answers that it has.
 */
export async function currentOffer(
  ctx: Context,
  party: Party,
  awaited: Awaited,
  given?: Answers,
): Promise<Offer> {
  const { caseId } = party;
  const { subject } = awaited;
  const standing = await findOffer(ctx, caseId, subject);
  const answers = given ?? standing?.answers ?? {};
  const basis = basisOf(ctx, party, awaited, answers);
  if (standing && (standing.basis === basis || awaited.signature)) return standing;

  const { file, ...form } = await makeDocument(ctx, party, awaited, answers);
  try {
    return await ctx.transaction(async (tx) => {
      const now = await findAwaited(tx, party);
      if (!now || basisOf(tx, party, now, answers) !== basis) throw documentChanged();
      const madeMeanwhile = await findOffer(tx, caseId, subject);
      if (madeMeanwhile?.basis === basis) return madeMeanwhile;
      const { fileKey, sha256 } = file;
      const offer = {
        caseId,
        subject,
        basis,
        fileKey,
        sha256,
        shownAt: timestamp(tx),
        answers,
        ...form,
      };
      await saveOffer(tx, offer, now.hold);
      return offer;
    });
  } finally {
    // Only a file that nothing came to hold is discarded.
    await discardFiles(ctx, [file]);
  }
}

export async function offerDocument(
  ctx: Context,
  party: Party,
  { answers, language }: { answers?: Record<string, unknown>; language: Language },
): Promise<SigningOffer> {
  const awaited = await ctx.transaction((tx) => findAwaited(tx, party));
  if (!awaited) throw await nothingFor(ctx, party);
  let offer = await currentOffer(ctx, party, awaited);
  if (answers) {
    // A required one may be empty until the moment of signing.
    const lenient = offer.inputs.map((field) => ({ ...field, required: false }));
    const checked = checkInputs(ctx, party.agency, lenient, answers, language);
    offer = await currentOffer(ctx, party, awaited, checked);
  }
  const { procedure, edition, signer, signature = null } = awaited;
  const { fullName, confirmedBy } = await identityAt(ctx, party.agency.id, party.userId);
  const wording = translate(procedure, language);
  return {
    ...offer,
    challenge: await issueChallenge(ctx, offer),
    signerName: fullName,
    needsIdentity: Boolean(procedure.needsIdentity && !confirmedBy),
    declaration: (edition && wording.declaration) || null,
    invitation:
      edition && signer
        ? {
            label: wording.signers?.find(({ key }) => key === signer.key)?.label ?? signer.label,
            invitedBy: edition.applicant.fullName,
            procedureName: wording.name,
          }
        : null,
    signature,
  };
}

import { normalizeCode } from '@govproc/core/cases';
import { languageOf } from '@govproc/core/language';
import {
  INVITATION_CODE_LENGTH,
  type CoSigner,
  type Invitation,
  type InvitationInput,
  type Signers,
} from '@govproc/core/signing';
import { getUser } from '../../accounts';
import type { AgencyRow } from '../../agencies';
import { lockCase, type CaseRow } from '../../cases';
import { allowRequestedMail, queueMail } from '../../mail';
import { DAY, invalid, randomCode, sha256, timestamp, type Context } from '../../platform';
import { decrypt, encrypt } from '../../vault';
import { reviewEdition, voidUnfiled } from '../application/void-application';
import { alreadySigned, nothingToSign, signatureRequired } from '../refusals';
import type { InvitationRow } from '../tables';
import { endInvitation, isUsable, listInvitations, updateInvitation } from './invitation-store';
import { invitationMail } from './text';

const LIFETIME_MS = 14 * DAY;

export const invitationIdOf = (code: string) => sha256(normalizeCode(code));

function present(ctx: Context, agency: AgencyRow, row: InvitationRow): Invitation {
  const code = decrypt(ctx, row.encryptedCode, row.id);
  const link = `${ctx.publicUrl()}/invitation/${code}?agency=${agency.id}`;
  return { code, link, email: row.email, expiresAt: row.expiresAt };
}

/** Locks the case. Gives its pending application, and a way to each signer's latest invitation. */
async function reviewSigners(tx: Context, agency: AgencyRow, caseId: string) {
  const row = await lockCase(tx, caseId);
  const reviewed = await reviewEdition(tx, agency, row);
  if (!reviewed) throw nothingToSign();
  const invitations = (await listInvitations(tx, caseId)).filter(
    ({ edition, state }) => edition === reviewed.edition.id && state !== 'ended',
  );
  const invitationFor = (key: string) => invitations.find(({ signer }) => signer === key);
  return { ...reviewed, row, invitationFor };
}

function stateOf(ctx: Context, invitation?: InvitationRow): CoSigner['state'] {
  if (!invitation || invitation.state === 'ended') return 'uninvited';
  if (isUsable(ctx, invitation)) return invitation.userId ? 'opened' : 'invited';
  return invitation.state === 'open' ? 'expired' : invitation.state;
}

export function listSigners(ctx: Context, agency: AgencyRow, { id }: CaseRow): Promise<Signers> {
  return ctx.transaction(async (tx) => {
    const { edition, signatures, invitationFor } = await reviewSigners(tx, agency, id);
    const items: CoSigner[] = [];
    for (const { key, label } of edition.signers) {
      const invitation = invitationFor(key);
      const userId = invitation?.userId;
      const signature = signatures.find(({ signerId }) => signerId === userId);
      items.push({
        key,
        label,
        state: stateOf(tx, invitation),
        name: userId ? (signature?.signerName ?? (await getUser(tx, userId)).fullName) : null,
        reason: invitation?.reason ?? null,
        invitation: invitation && isUsable(tx, invitation) ? present(tx, agency, invitation) : null,
      });
    }
    return { applicant: signatures[0] ?? null, items };
  });
}

async function create(tx: Context, about: Pick<InvitationRow, 'caseId' | 'edition' | 'signer'>) {
  const code = randomCode(INVITATION_CODE_LENGTH);
  const id = invitationIdOf(code);
  const invitation: InvitationRow = {
    ...about,
    id,
    encryptedCode: encrypt(tx, code, id),
    email: null,
    userId: null,
    state: 'open',
    reason: null,
    expiresAt: timestamp(tx, LIFETIME_MS),
  };
  await tx.db.insertInto('invitations').values(invitation).execute();
  return invitation;
}

/** A signer has one invitation at a time, so asking again gives the same one while it works. */
export async function invite(
  ctx: Context,
  agency: AgencyRow,
  { id: caseId, personId }: CaseRow,
  { signer: key, email }: InvitationInput,
): Promise<Invitation> {
  if (email) await allowRequestedMail(ctx, email, `invitation ${caseId} ${key}`);
  return ctx.transaction(async (tx) => {
    const { edition, signatures, invitationFor } = await reviewSigners(tx, agency, caseId);
    const signer = edition.signers.find((each) => each.key === key);
    if (!signer) {
      const keys = edition.signers.map((each) => each.key).join(', ') || 'none';
      throw invalid(`The application needs no signer "${key}"`, { signer: `Its signers: ${keys}` });
    }
    if (signatures.length === 0)
      throw signatureRequired('Sign the application before inviting others');
    const earlier = invitationFor(key);
    if (earlier?.state === 'signed') throw alreadySigned();
    // A link that went to a mistyped address must not stay alive beside the right one.
    const isReaddressed = email && earlier?.email && earlier.email !== email;
    const kept = earlier && isUsable(tx, earlier) && !isReaddressed ? earlier : undefined;
    if (earlier && !kept) await endInvitation(tx, earlier);
    const row = kept ?? (await create(tx, { caseId, edition: edition.id, signer: key }));
    const invitation = present(tx, agency, { ...row, email: email ?? row.email });
    if (email) {
      await updateInvitation(tx, row.id, { email });
      const mail = invitationMail(languageOf(agency.locale), agency, edition, signer, invitation);
      await queueMail(tx, { ...mail, to: email, personId, caseId });
    }
    return invitation;
  });
}

/** A signature cannot be taken out of a PDF, so withdrawing after it voids them all. */
export function withdrawInvitation(ctx: Context, agency: AgencyRow, { id }: CaseRow, key: string) {
  return ctx.transaction(async (tx) => {
    const { row, invitationFor } = await reviewSigners(tx, agency, id);
    const invitation = invitationFor(key);
    if (invitation?.state === 'signed') await voidUnfiled(tx, agency, row);
    else if (invitation) await endInvitation(tx, invitation);
  });
}

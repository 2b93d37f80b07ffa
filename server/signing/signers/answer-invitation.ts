import { holdAccount } from '../../accounts';
import type { AgencyRow } from '../../agencies';
import { lockCase, type CaseRow } from '../../cases';
import { eraseFiles } from '../../files';
import { mailNews, notify } from '../../notifications';
import { ApiError, notFound, type Context } from '../../platform';
import type { Party } from '../awaited';
import { alreadySigned, invitationEnded } from '../refusals';
import type { InvitationRow } from '../tables';
import {
  getInvitation,
  invitationHolder,
  isUsable,
  listInvitations,
  updateInvitation,
} from './invitation-store';
import { invitationIdOf } from './invite';

type Invited = Required<Party>;

/** The first account to come with the code takes the invitation. To any other it does not exist. */
export function claimInvitation(
  ctx: Context,
  agency: AgencyRow,
  userId: string,
  code: string,
): Promise<Invited> {
  const invitationId = invitationIdOf(code);
  return ctx.transaction(async (tx) => {
    await holdAccount(tx, userId);
    const row = await lockCase(tx, (await getInvitation(tx, invitationId)).caseId);
    const invitation = await getInvitation(tx, invitationId);
    const party = { agency, caseId: row.id, userId, invitationId };
    if (row.agencyId !== agency.id) throw notFound('Invitation');
    if (row.personId === userId)
      throw new ApiError(403, 'own_invitation', 'Someone other than the applicant must sign');
    if (invitation.userId === userId) return party;
    if (invitation.userId) throw notFound('Invitation');
    if (!isUsable(tx, invitation)) throw invitationEnded();
    const hasAnother = (await listInvitations(tx, row.id)).some(
      (other) =>
        other.userId === userId &&
        other.edition === invitation.edition &&
        (other.state === 'signed' || isUsable(tx, other)),
    );
    if (hasAnother)
      throw new ApiError(403, 'second_capacity', 'One account signs an application only once');
    await updateInvitation(tx, invitationId, { userId });
    return party;
  });
}

/** Records that someone signed or declined, and tells the applicant. */
export async function answerInvitation(
  tx: Context,
  { agency, invitationId }: Pick<Invited, 'agency' | 'invitationId'>,
  row: CaseRow,
  answer: Pick<InvitationRow, 'state'> & Partial<InvitationRow>,
) {
  await updateInvitation(tx, invitationId, answer);
  await notify(tx, 'signer_answered', row);
  await mailNews(tx, 'signer_answered', agency, row);
}

/** Declining twice is the same as once, so that a lost reply can be retried. */
export function declineInvitation(ctx: Context, party: Invited, reason?: string): Promise<void> {
  return ctx.transaction(async (tx) => {
    const row = await lockCase(tx, party.caseId);
    const invitation = await getInvitation(tx, party.invitationId);
    if (invitation.state === 'declined') return;
    if (invitation.state === 'signed') throw alreadySigned();
    if (!isUsable(tx, invitation)) throw invitationEnded();
    await answerInvitation(tx, party, row, { state: 'declined', reason: reason || null });
    await eraseFiles(tx, invitationHolder(invitation.id));
  });
}

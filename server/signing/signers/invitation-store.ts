import type { CaseRow } from '../../cases';
import { eraseFiles, holdFiles, type Hold } from '../../files';
import { notFound, timestamp, type Context } from '../../platform';
import type { InvitationRow } from '../tables';

export const invitationHolder = (id: string) => `invitation:${id}`;

/** Someone who is invited reads the document, and nothing else of the case. */
export const invitationHold = (id: string, { agencyId }: CaseRow, userId: string): Hold => ({
  holder: invitationHolder(id),
  personId: userId,
  agencyId,
  shared: false,
});

const invitations = (ctx: Context) => ctx.db.selectFrom('invitations').selectAll().orderBy('seq');

export const getInvitation = (ctx: Context, id: string): Promise<InvitationRow> =>
  invitations(ctx)
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('Invitation'));

/** Oldest first. */
export const listInvitations = (ctx: Context, caseId: string): Promise<InvitationRow[]> =>
  invitations(ctx).where('caseId', '=', caseId).execute();

export const invitationsOf = (ctx: Context, userId: string): Promise<InvitationRow[]> =>
  invitations(ctx).where('userId', '=', userId).execute();

export const isUsable = (ctx: Context, { state, expiresAt }: InvitationRow) =>
  state === 'open' && expiresAt > timestamp(ctx);

export async function updateInvitation(tx: Context, id: string, changes: Partial<InvitationRow>) {
  await tx.db.updateTable('invitations').set(changes).where('id', '=', id).execute();
}

/** Whoever signed keeps their copy. Whoever only read can do so no longer. */
export async function endInvitation(tx: Context, { id, state }: InvitationRow): Promise<void> {
  await updateInvitation(tx, id, { state: 'ended', email: null, reason: null });
  if (state !== 'signed') await eraseFiles(tx, invitationHolder(id));
}

/** An expired invitation serves nobody at once. This also takes back the document that it showed. */
export function closeExpiredInvitations(ctx: Context): Promise<void> {
  return ctx.transaction(async (tx) => {
    const expired = await tx.db
      .updateTable('invitations')
      .set({ state: 'expired' })
      .where('state', '=', 'open')
      .where('expiresAt', '<=', timestamp(tx))
      .returning('id')
      .execute();
    for (const { id } of expired) await eraseFiles(tx, invitationHolder(id));
  });
}

/** Gives the copy with the newest signature to all who signed before. */
export async function shareWithSigners(
  tx: Context,
  row: CaseRow,
  edition: string,
  fileKey: string,
) {
  for (const { id, userId, ...invitation } of await listInvitations(tx, row.id)) {
    if (userId && invitation.state === 'signed' && invitation.edition === edition)
      await holdFiles(tx, invitationHold(id, row, userId), [fileKey]);
  }
}

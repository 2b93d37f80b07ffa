import { randomUUID } from 'node:crypto';
import { languageOf } from '@govproc/core/language';
import type { Notification } from '@govproc/core/notifications';
import { addressOf, getUser } from '../accounts';
import type { AgencyRow } from '../agencies';
import type { CaseRow, StatusMove } from '../cases';
import { queueMail } from '../mail';
import { timestamp, type Context } from '../platform';
import { readMailSettings } from './mail-settings';
import { nudge } from './nudge';
import { writeMail, type MailedKind } from './text';

type Subject = Pick<CaseRow, 'userId' | 'agencyId'> &
  Partial<Pick<CaseRow, 'id' | 'number' | 'status'>>;

/** Adds to the inbox of a case's account holder. A guest has none. */
export async function notify(
  tx: Context,
  kind: Notification['kind'],
  about: Subject,
  isNews = true,
) {
  const { userId, agencyId, id: caseId = null, number: caseNumber = null, status = null } = about;
  if (!userId) return;
  await tx.db
    .insertInto('notifications')
    .values({
      id: randomUUID(),
      userId,
      kind,
      agencyId,
      caseId,
      caseNumber,
      status,
      at: timestamp(tx),
      readAt: isNews ? null : timestamp(tx),
    })
    .execute();
  nudge(tx, userId);
}

async function recipientOf(tx: Context, agency: AgencyRow, { userId, guestEmail }: CaseRow) {
  if (!userId) return { to: guestEmail, language: languageOf(agency.locale) };
  const user = await getUser(tx, userId);
  const wanted = (await readMailSettings(tx, userId)).email;
  return { to: wanted ? addressOf(user) : undefined, language: user.language };
}

/** E-mails an account that wants it, or a guest who had their tracking code sent to them. */
export async function mailNews(tx: Context, kind: MailedKind, agency: AgencyRow, row: CaseRow) {
  const { to, language } = await recipientOf(tx, agency, row);
  if (!to) return;
  const mail = writeMail(language, kind, agency.name, row);
  await queueMail(tx, { ...mail, to, personId: row.personId, caseId: row.id });
}

export async function notifyOfMove(tx: Context, { agency, row, by }: StatusMove): Promise<void> {
  // The citizen's own move is on record, but is no news to them.
  const isNews = by === 'agency';
  await notify(tx, 'status', row, isNews);
  if (isNews) await mailNews(tx, 'status', agency, row);
}

import { randomUUID } from 'node:crypto';
import {
  ApiError,
  DAY,
  HOUR,
  MINUTE,
  SECOND,
  spend,
  timestamp,
  wakeJob,
  type Context,
  type Job,
  type Tables,
} from '../platform';
import { deliver, isUnknownRecipient, type Mail } from './transport';

declare module '../platform/db' {
  interface Tables {
    mail_outbox: {
      id: string;
      recipient: string;
      subject: string;
      text: string;
      personId: string | null;
      caseId: string | null;
      attempts: number;
      dueAt: string;
      expiresAt: string;
    };
  }
}

interface QueuedMail extends Mail {
  /** Erasing this person or case takes the unsent message along. */
  personId?: string;
  caseId?: string;
  /** How long it is worth retrying. */
  lifetimeMs?: number;
}

const REQUESTED_MAIL = { name: 'mail', max: 3, windowMs: HOUR };
const MAIL_TO_ONE = { name: 'mail-to', max: 10, windowMs: HOUR };
const LEASE_MS = 2 * MINUTE;
const AT_ONCE = 5;

const canMail = ({ config }: Context) => Boolean(config.SMTP_URL ?? config.MAIL_DIR);

/** `Ana+1@example.org` reaches the same person as `ana@example.org`. */
const mailboxOf = (address: string) => address.toLowerCase().replace(/\+[^@]*@/, '@');

/**
 * Call it before mailing a code that someone asked for. It refuses if no mail can be sent, if the
 * recipient has had too many of any kind, or if too many were asked for `about` one thing.
 */
export async function allowRequestedMail(ctx: Context, to: string, about = to): Promise<void> {
  if (!canMail(ctx)) throw new ApiError(503, 'mail_unavailable', 'This server cannot send e-mail');
  await spend(ctx, REQUESTED_MAIL, about);
  await spend(ctx, MAIL_TO_ONE, mailboxOf(to));
}

/** Stores a plain-text message with the transaction. Does nothing on a server without mail. */
export async function queueMail(ctx: Context, mail: QueuedMail): Promise<void> {
  if (!canMail(ctx)) return;
  const { to, subject, text, personId = null, caseId = null, lifetimeMs = 7 * DAY } = mail;
  await ctx.db
    .insertInto('mail_outbox')
    .values({
      id: randomUUID(),
      recipient: to,
      subject,
      text,
      personId,
      caseId,
      attempts: 0,
      dueAt: timestamp(ctx),
      expiresAt: timestamp(ctx, lifetimeMs),
    })
    .execute();
  wakeJob(ctx, mailJob.name);
}

/** Takes back what is not yet sent about a person or a case. */
export async function dropMail(tx: Context, about: { personId: string } | { caseId: string }) {
  await tx.db
    .deleteFrom('mail_outbox')
    .where(({ and }) => and(about))
    .execute();
}

async function attempt(ctx: Context, row: Tables['mail_outbox']) {
  const { id, recipient: to, subject, text, attempts } = row;
  const update = ctx.db.updateTable('mail_outbox').where('id', '=', id);
  const claimed = await update
    .set({ attempts: attempts + 1, dueAt: timestamp(ctx, LEASE_MS) })
    .where('attempts', '=', attempts)
    .executeTakeFirst();
  if (!claimed.numUpdatedRows) return;
  try {
    if (row.expiresAt > timestamp(ctx)) await deliver(ctx.config, id, { to, subject, text });
    else ctx.log.error({ mailId: id, attempts }, 'mail given up');
  } catch (err) {
    const willRetry = !isUnknownRecipient(err);
    ctx.log.warn({ err, mailId: id, attempts, willRetry }, 'mail not sent');
    if (willRetry) {
      const wait = Math.min(5 * SECOND * 2 ** attempts, 15 * MINUTE);
      await update.set({ dueAt: timestamp(ctx, wait) }).execute();
      return;
    }
  }
  await ctx.db.deleteFrom('mail_outbox').where('id', '=', id).execute();
}

export const mailJob: Job = {
  name: 'mail',
  everyMs: 5 * SECOND,
  async run(ctx, stopping) {
    while (canMail(ctx) && !stopping.aborted) {
      const due = await ctx.db
        .selectFrom('mail_outbox')
        .selectAll()
        .where('dueAt', '<=', timestamp(ctx))
        .orderBy('dueAt')
        .limit(AT_ONCE)
        .execute();
      if (due.length === 0) return;
      await Promise.all(due.map((row) => attempt(ctx, row)));
    }
  },
};

import type { DemoScene } from '../demo';
import { DAY, timestamp, type Context } from '../platform';

/** The demo's backdated cases fill the inbox. Their old news is neither unread nor e-mailed. */
export async function seedInbox(ctx: Context, { account }: DemoScene): Promise<void> {
  await ctx.db
    .updateTable('notifications')
    .set({ readAt: timestamp(ctx) })
    .where('userId', '=', account.userId)
    .where('readAt', 'is', null)
    .where('at', '<', timestamp(ctx, -2 * DAY))
    .execute();
  await ctx.db
    .deleteFrom('mail_outbox')
    .where('personId', '=', account.userId)
    .where('dueAt', '<', timestamp(ctx, -DAY))
    .execute();
}

import type { MailSettings } from '@govproc/core/notifications';
import type { Context } from '../platform';

export async function readMailSettings(ctx: Context, userId: string): Promise<MailSettings> {
  const row = await ctx.db
    .selectFrom('notification_settings')
    .select('email')
    .where('userId', '=', userId)
    .executeTakeFirst();
  return { email: row?.email !== 0 };
}

export async function saveMailSettings(ctx: Context, userId: string, settings: MailSettings) {
  const email = Number(settings.email);
  await ctx.db
    .insertInto('notification_settings')
    .values({ userId, email })
    .onConflict((conflict) => conflict.column('userId').doUpdateSet({ email }))
    .execute();
  return settings;
}

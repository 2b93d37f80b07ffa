import { randomUUID } from 'node:crypto';
import type { Party } from '@govproc/core/cases';
import type { DemoScene } from '../demo';
import { DAY, HOUR, timestamp, type Context } from '../platform';
import { createContext } from '../platform/context';
import { listMessages } from './find-messages';
import { sendMessage } from './send-message';

const CONVERSATION: [hoursAgo: number, sender: Party, text: string][] = [
  [75, 'citizen', 'Good morning. Could you include the special session held in October?'],
  [71, 'agency', 'Of course. Do you also want the attachments to each meeting’s minutes?'],
  [70, 'citizen', 'Only the budget tables, please.'],
  [20, 'agency', 'Noted. We expect to have everything ready by the end of the week.'],
];

export async function seedMessages(ctx: Context, { account }: DemoScene): Promise<void> {
  const row = await ctx.db
    .selectFrom('cases')
    .select('id')
    .where(({ and }) =>
      and({ personId: account.personId, procedureId: 'public-records', status: 'in_review' }),
    )
    .where('createdAt', '<', timestamp(ctx, -4 * DAY))
    .orderBy('createdAt')
    .executeTakeFirst();
  if (!row || (await listMessages(ctx, row.id, { limit: 1 })).items.length > 0) return;
  for (const [hoursAgo, sender, text] of CONVERSATION) {
    const then = createContext({ ...ctx, now: () => new Date(timestamp(ctx, -hoursAgo * HOUR)) });
    await sendMessage(then, row.id, sender, { id: randomUUID(), text });
  }
}

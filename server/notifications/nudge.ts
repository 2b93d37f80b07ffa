import { publish, type Context } from '../platform';
import { broadcast } from '../sockets';

declare module '../platform/bus' {
  interface Topics {
    'account.changed': { userId: string };
  }
}

export const accountRoom = (userId: string) => `account:${userId}`;

/** Has an account's open apps read their inbox and appointments again, after the commit. */
export function nudge(ctx: Context, userId: string | null): void {
  if (userId) publish(ctx, 'account.changed', { userId });
}

export function relayNudges(ctx: Context): void {
  ctx.bus.subscribe('account.changed', ({ userId }) =>
    broadcast(ctx, accountRoom(userId), { type: 'changed' }),
  );
}

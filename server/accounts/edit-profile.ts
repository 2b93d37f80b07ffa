import { runHooks, type Context } from '../platform';
import type { UserRow } from './tables';
import { lockUser, updateUser } from './users';

declare module '../platform/hooks' {
  interface Hooks {
    /** An account's name or ID number changed. Given its id. */
    nameOrIdChanged: string;
  }
}

type Changes = Partial<Pick<UserRow, 'fullName' | 'nationalId' | 'phone' | 'language'>>;

export function editProfile(ctx: Context, userId: string, changes: Changes): Promise<UserRow> {
  return ctx.transaction(async (tx) => {
    const before = await lockUser(tx, userId);
    const user = await updateUser(tx, userId, changes);
    if (user.fullName !== before.fullName || user.nationalId !== before.nationalId)
      await runHooks(tx, 'nameOrIdChanged', userId);
    return user;
  });
}

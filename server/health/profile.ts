import { type Choices, NO_CHOICES } from '@govproc/core/series';
import { type Context, lock } from '../platform';

export interface Profile {
  version: number;
  choices: Choices;
}

export async function readProfile(ctx: Context, userId: string): Promise<Profile> {
  const row = await ctx.db
    .selectFrom('health_profiles')
    .selectAll()
    .where('userId', '=', userId)
    .executeTakeFirst();
  return {
    version: row?.version ?? 0,
    choices: row ? (JSON.parse(row.choices) as Choices) : NO_CHOICES,
  };
}

export const lockProfile = (tx: Context, userId: string) => lock(tx, `health ${userId}`);

/** Every write to a person's health data goes through here: one at a time, leaving no stale view. */
export function changeProfile<Result>(
  ctx: Context,
  userId: string,
  change: (tx: Context, profile: Profile) => Promise<Result>,
): Promise<Result> {
  return ctx.transaction(async (tx) => {
    await lockProfile(tx, userId);
    const { choices, ...before } = await readProfile(tx, userId);
    const version = before.version + 1;
    await tx.db
      .insertInto('health_profiles')
      .values({ userId, version, choices: JSON.stringify(choices) })
      .onConflict((conflict) => conflict.column('userId').doUpdateSet({ version }))
      .execute();
    await tx.db.deleteFrom('health_views').where('userId', '=', userId).execute();
    return change(tx, { version, choices });
  });
}

export function changeChoices(
  ctx: Context,
  userId: string,
  change: (choices: Choices) => Choices,
): Promise<void> {
  return changeProfile(ctx, userId, async (tx, { choices }) => {
    await tx.db
      .updateTable('health_profiles')
      .set({ choices: JSON.stringify(change(choices)) })
      .where('userId', '=', userId)
      .execute();
  });
}

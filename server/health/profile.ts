import { type Choices, NO_CHOICES } from '@govproc/core/series';
import { type Context, lock, notFound } from '../platform';
import { RULES } from './rules';

/** The `patientId` of the account holder's own rows. */
export const HOLDER = '';

/** One of the people whose results an account keeps. */
export interface Person {
  userId: string;
  patientId: string;
}

export const personOf = (userId: string, patientId?: string | null): Person => ({
  userId,
  patientId: patientId ?? HOLDER,
});

const profileRow = (ctx: Context, userId: string) =>
  ctx.db.selectFrom('health_profiles').selectAll().where('userId', '=', userId).executeTakeFirst();

export async function readProfile(ctx: Context, userId: string) {
  const row = await profileRow(ctx, userId);
  return { version: row?.version ?? 0, sortedBy: row?.sortedBy ?? null };
}

export const patientRow = (ctx: Context, { userId, patientId }: Person) =>
  ctx.db
    .selectFrom('patients')
    .selectAll()
    .where('id', '=', patientId)
    .where('userId', '=', userId)
    .executeTakeFirstOrThrow(() => notFound('Patient'));

/** It is a 404 unless the person is the account's own. */
export async function readChoices(ctx: Context, person: Person): Promise<Choices> {
  const row = await (person.patientId === HOLDER
    ? profileRow(ctx, person.userId)
    : patientRow(ctx, person));
  return { ...NO_CHOICES, ...(JSON.parse(row?.choices ?? '{}') as Partial<Choices>) };
}

export async function writeChoices(tx: Context, { userId, patientId }: Person, chosen: Choices) {
  const change = { choices: JSON.stringify(chosen) };
  await (
    patientId === HOLDER
      ? tx.db.updateTable('health_profiles').set(change).where('userId', '=', userId)
      : tx.db.updateTable('patients').set(change).where('id', '=', patientId)
  ).execute();
}

export const lockProfile = (tx: Context, userId: string) => lock(tx, `health ${userId}`);

/**
 * Every write to an account's health data goes through here: one at a time, leaving no stale view.
 * `change` is given the first of `steps` numbers that no earlier change had.
 */
export function changeProfile<Result>(
  ctx: Context,
  userId: string,
  change: (tx: Context, firstStep: number) => Promise<Result>,
  steps = 1,
): Promise<Result> {
  return ctx.transaction(async (tx) => {
    await lockProfile(tx, userId);
    const before = (await readProfile(tx, userId)).version;
    const version = before + steps;
    await tx.db
      .insertInto('health_profiles')
      .values({ userId, version, choices: '{}', sortedBy: RULES })
      .onConflict((conflict) => conflict.column('userId').doUpdateSet({ version }))
      .execute();
    await tx.db.deleteFrom('health_views').where('userId', '=', userId).execute();
    return change(tx, before + 1);
  });
}

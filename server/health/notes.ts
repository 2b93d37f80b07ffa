import { LIMITS } from '@govproc/core/limits';
import type { Note, noteInputSchema } from '@govproc/core/studies';
import type { z } from 'zod';
import { ApiError, type Context, notFound } from '../platform';
import { checkDate } from './check-date';
import { changeProfile, type Person, personOf, readChoices } from './profile';

/** Oldest first. */
export function notesOf(ctx: Context, { userId, patientId }: Person): Promise<Note[]> {
  return ctx.db
    .selectFrom('health_notes')
    .select(['id', 'date', 'text'])
    .where('userId', '=', userId)
    .where('patientId', '=', patientId)
    .orderBy('date')
    .orderBy('id')
    .execute();
}

export function saveNote(
  ctx: Context,
  userId: string,
  { patientId, ...note }: z.output<typeof noteInputSchema>,
): Promise<Note> {
  const person = personOf(userId, patientId);
  checkDate(ctx, note.date);
  return changeProfile(ctx, userId, async (tx) => {
    await readChoices(tx, person);
    const others = (await notesOf(tx, person)).filter(({ id }) => id !== note.id);
    if (others.length >= LIMITS.healthNotes)
      throw new ApiError(413, 'no_room', `A person has ${LIMITS.healthNotes} notes at most`);
    const row = { ...note, ...person };
    await tx.db
      .insertInto('health_notes')
      .values(row)
      .onConflict((conflict) => conflict.columns(['userId', 'id']).doUpdateSet(row))
      .execute();
    return note;
  });
}

export function deleteNote(ctx: Context, userId: string, id: string): Promise<void> {
  return changeProfile(ctx, userId, async (tx) => {
    await tx.db
      .deleteFrom('health_notes')
      .where('userId', '=', userId)
      .where('id', '=', id)
      .returning('id')
      .executeTakeFirstOrThrow(() => notFound('Note'));
  });
}

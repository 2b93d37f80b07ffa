import { z } from 'zod';
import { LIMITS } from '../limits';
import { patientIdSchema } from '../patients';
import { daySchema } from './study';

/** Something that happened, such as "Started metformin". The same id again replaces the note. */
export const noteInputSchema = z.object({
  id: z.uuid(),
  patientId: patientIdSchema,
  date: daySchema,
  text: z.string().trim().min(1).max(LIMITS.noteChars),
});
export type NoteInput = z.input<typeof noteInputSchema>;

export const noteSchema = z.object({ id: z.string(), date: z.string(), text: z.string() });
export type Note = z.infer<typeof noteSchema>;

import { z } from 'zod';
import { LIMITS } from '../limits';

export const deletionAnswerSchema = z
  .object({
    outcome: z.enum(['erased', 'kept']),
    reason: z.string().trim().max(LIMITS.messageChars).optional(),
  })
  .refine(({ outcome, reason }) => outcome === 'erased' || !!reason, {
    path: ['reason'],
    message: 'Tell the citizen why their data is kept',
  });
export type DeletionAnswer = z.infer<typeof deletionAnswerSchema>;

/** One agency's part of a person's request. */
export const agencyDeletionSchema = z.object({
  id: z.string(),
  agencyId: z.string(),
  agencyName: z.string(),
  outcome: z.enum(['pending', 'erased', 'kept', 'withdrawn']),
  reason: z.string().nullable(),
  requestedAt: z.string(),
  answeredAt: z.string().nullable(),
});
export type AgencyDeletion = z.infer<typeof agencyDeletionSchema>;

export const deletionSchema = z.object({
  /** Reads the answers after the account, and so its token, has gone. */
  receipt: z.string(),
  deletionRequestedAt: z.string(),
  accountErasedAt: z.string().nullable(),
  agencies: z.array(agencyDeletionSchema),
});
export type Deletion = z.infer<typeof deletionSchema>;

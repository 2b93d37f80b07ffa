import { z } from 'zod';
import { CASE_STATUSES } from '../cases';

/** It may show on a locked screen, so it names no procedure and holds no answers or notes. */
export const notificationSchema = z.object({
  id: z.string(),
  kind: z.enum([
    'status',
    'message',
    'appointment_cancelled',
    'appointment_missed',
    'deletion_answered',
    'identity_withdrawn',
    'document_revoked',
    'signer_answered',
    'signature_voided',
  ]),
  agencyId: z.string(),
  agencyName: z.string(),
  caseId: z.string().nullable(),
  caseNumber: z.string().nullable(),
  /** The case's status at the time. */
  status: z.enum(CASE_STATUSES).nullable(),
  at: z.string(),
  readAt: z.string().nullable(),
});
export type Notification = z.infer<typeof notificationSchema>;

export const inboxSchema = z.object({
  items: z.array(notificationSchema),
  nextCursor: z.string().optional(),
  unread: z.array(z.object({ agencyId: z.string(), agencyName: z.string(), count: z.number() })),
});
export type Inbox = z.infer<typeof inboxSchema>;

export const mailSettingsSchema = z.object({ email: z.boolean() });
export type MailSettings = z.infer<typeof mailSettingsSchema>;

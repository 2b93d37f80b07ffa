import { z } from 'zod';
import { storedFileSchema } from '../cases';
import { LIMITS } from '../limits';

export * from './rules';

/** The sender makes the id, so a message that is sent again is stored once. */
export const messageInputSchema = z.object({
  id: z.uuid(),
  text: z
    .string()
    .trim()
    .max(LIMITS.messageChars, `A message may have ${LIMITS.messageChars} characters at most`)
    .refine((text) => !text.includes('\0'), 'Text cannot hold the NUL character')
    .default(''),
  attachmentKey: z
    .string()
    .regex(/^[ -~]{1,100}$/)
    .nullish(),
});
export type MessageInput = z.infer<typeof messageInputSchema>;

export const messageSchema = z.object({
  id: z.string(),
  caseId: z.string(),
  sender: z.enum(['citizen', 'agency']),
  text: z.string(),
  attachmentKey: z.string().nullable(),
  attachment: storedFileSchema.nullable(),
  sentAt: z.string(),
  /** A message is `pending` or `failed` only on the phone that has yet to deliver it. */
  state: z.literal('sent'),
});
export type Message = z.infer<typeof messageSchema>;

export interface Refusal {
  status: number;
  code: string;
  message: string;
}

/** What the server sends on a chat's socket. An ack has the stored message, or why it has none. */
export type ChatFrame =
  | { type: 'message.new'; message: Message }
  | { type: 'message.ack'; id: string; message: Message }
  | { type: 'message.ack'; id: string; error: Refusal };

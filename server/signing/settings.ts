import { statSync } from 'node:fs';
import { z } from 'zod';
import { perServer, readSettings } from '../platform';

const statOf = (path: string) => statSync(path, { throwIfNoEntry: false });
const file = z.string().refine((path) => statOf(path)?.isFile(), 'There is no such file');
const folder = z.string().refine((path) => statOf(path)?.isDirectory(), 'There is no such folder');

const settingsSchema = z
  .object({
    SIGNING_CERT_FILE: file.optional(),
    SIGNING_KEY_FILE: file.optional(),
    SIGNING_KEY_PASSPHRASE: z.string().optional(),
    TIMESTAMP_URL: z
      .url({ protocol: /^https?$/, error: 'Use an http:// or https:// address' })
      .optional(),
    // Workers read this one themselves; a slip should stop the start, not the first signature.
    PDF_FONTS_DIR: folder.optional(),
  })
  .refine(({ SIGNING_CERT_FILE, SIGNING_KEY_FILE }) => !SIGNING_CERT_FILE === !SIGNING_KEY_FILE, {
    path: ['SIGNING_CERT_FILE'],
    message: 'Set it together with SIGNING_KEY_FILE',
  });

export const settingsOf = perServer(({ env }) => readSettings(env, settingsSchema));

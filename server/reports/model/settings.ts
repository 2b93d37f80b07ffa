import { LIMITS } from '@govproc/core/limits';
import { z } from 'zod';
import { perServer, readSettings, SECOND } from '../../platform';

export interface Model {
  url: string;
  name: string;
  key: string | undefined;
  timeLimitMs: number;
}

const settingsSchema = z.object({
  MODEL_URL: z
    .url({ protocol: /^https?$/, error: 'Use an address such as http://127.0.0.1:8081/v1' })
    .optional(),
  MODEL_NAME: z.string().default('default'),
  MODEL_KEY: z.string().optional(),
  MODEL_TIMEOUT_SECONDS: z.coerce.number().positive().max(LIMITS.readingSeconds).default(55),
});

/** The operator's own model, or null if there is none. */
export const modelOf = perServer((config): Model | null => {
  const settings = readSettings(config.env, settingsSchema);
  if (!settings.MODEL_URL) return null;
  // Servers print their address in all three forms: bare, with /v1, and with the whole route.
  const url = new URL(settings.MODEL_URL);
  url.pathname = `${url.pathname.replace(/(\/chat\/completions)?\/*$/, '') || '/v1'}/chat/completions`;
  return {
    url: url.href,
    name: settings.MODEL_NAME,
    key: settings.MODEL_KEY,
    timeLimitMs: Math.ceil(settings.MODEL_TIMEOUT_SECONDS * SECOND),
  };
});

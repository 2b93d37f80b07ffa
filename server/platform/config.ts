import { randomUUID } from 'node:crypto';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { z } from 'zod';
import { OperatorError } from './errors';

export type Environment = Record<string, string | undefined>;

/** Reads settings by name; an empty one counts as unset. Values stay out of the message. */
export function readSettings<Settings>(env: Environment, schema: z.ZodType<Settings>): Settings {
  const given = Object.fromEntries(Object.entries(env).filter(([, value]) => value));
  const { data, error } = schema.safeParse(given);
  if (!error) return data;
  const lines = error.issues.map(({ path, message }) => `${String(path[0])}: ${message}`);
  throw new OperatorError(lines.join('\n'));
}

const httpUrl = z
  .url({ protocol: /^https?$/, error: 'Use an http:// or https:// address' })
  .transform((url) => url.replace(/\/+$/, ''));
const proxyAddress = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], {
  error: 'Use addresses or ranges separated by commas, such as 127.0.0.1,10.0.0.0/8',
});

const settingsSchema = z.object({
  PORT: z.coerce.number('Use a port number').int().min(0).max(65_535).default(8080),
  HOST: z.string().optional(),
  PUBLIC_URL: httpUrl.optional(),
  DATA_DIR: z.string().default('.data'),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'Use a postgres:// address')
    .optional(),
  DATABASE_POOL: z.coerce.number('Use a number').int().min(2).max(500).default(10),
  ADMIN_KEY: z.string().optional(),
  KEYS_SECRET: z.string().optional(),
  KEYS_SECRET_PREVIOUS: z.string().optional(),
  SESSION_DAYS: z.coerce.number('Use a number').positive().max(365).default(30),
  TLS_CERT_FILE: z.string().optional(),
  TLS_KEY_FILE: z.string().optional(),
  TRUSTED_PROXIES: z
    .string()
    .transform((list) => list.split(',').map((address) => address.trim()))
    .pipe(z.array(proxyAddress))
    .optional(),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'Use an smtp:// or smtps:// address' }).optional(),
  MAIL_FROM: z.string().includes('@', 'Use an e-mail address').optional(),
  MAIL_DIR: z.string().optional(),
  S3_ENDPOINT: httpUrl.optional(),
  S3_BUCKET: z.string().optional(),
  S3_REGION: z.string().default('us-east-1'),
  S3_ACCESS_KEY_ID: z.string().optional(),
  S3_SECRET_ACCESS_KEY: z.string().optional(),
  WEB_DIR: z.string().optional(),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).optional(),
});
type Settings = z.infer<typeof settingsSchema>;

const SET_TOGETHER: (keyof Settings)[][] = [
  ['TLS_CERT_FILE', 'TLS_KEY_FILE'],
  ['SMTP_URL', 'MAIL_FROM'],
  ['S3_ENDPOINT', 'S3_BUCKET', 'S3_ACCESS_KEY_ID', 'S3_SECRET_ACCESS_KEY'],
];

export interface Modes {
  demo?: boolean;
  memory?: boolean;
}

export interface Config extends Settings, Required<Modes> {
  /** For a domain's own settings, through `readSettings`. */
  env: Environment;
}

export function readConfig(env: Environment, { demo = false, memory = false }: Modes = {}): Config {
  const settings = readSettings(env, settingsSchema);
  for (const names of SET_TOGETHER) {
    const given = names.find((name) => settings[name]);
    const missing = names.filter((name) => !settings[name]);
    if (given && missing.length > 0) {
      throw new OperatorError(`${missing.join(', ')}: Required with ${given}`);
    }
  }
  if (settings.DATABASE_URL && !settings.KEYS_SECRET && !memory) {
    throw new OperatorError(
      'KEYS_SECRET: Required with DATABASE_URL, so that every process opens the same signing keys',
    );
  }
  const DATA_DIR = resolve(settings.DATA_DIR);
  if (demo && !settings.SMTP_URL) {
    settings.MAIL_DIR ??= memory
      ? join(tmpdir(), `govproc-outbox-${randomUUID()}`)
      : join(DATA_DIR, 'outbox');
  }
  return { ...settings, DATA_DIR, demo, memory, env };
}

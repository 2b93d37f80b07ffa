import { readFile } from 'node:fs/promises';
import { basename } from 'node:path';
import { Option, type Command } from 'commander';
import { ApiError, errorCode, OperatorError } from '../platform/errors';
import { plain } from './output';

export interface ServerOptions {
  url: string;
  key?: string;
}

interface ErrorReply {
  error?: { code: string; message: string; fields?: Record<string, string> };
}

/** Adds `--url`, `--key` and `--json` to a command that calls a running server. */
export function withServerOptions(
  command: Command,
  keyVariable: 'AGENCY_KEY' | 'ADMIN_KEY' = 'AGENCY_KEY',
): Command {
  const { PORT, PUBLIC_URL, TLS_CERT_FILE } = process.env;
  // A server with its own certificate answers no plain HTTP, even on loopback.
  const local = (TLS_CERT_FILE && PUBLIC_URL) || `http://127.0.0.1:${PORT || 8080}`;
  const whose = keyVariable === 'ADMIN_KEY' ? 'the operator’s key' : 'the agency’s back-office key';
  return command
    .addOption(new Option('--url <address>', 'the server').env('GOVPROC_URL').default(local))
    .addOption(new Option('--key <key>', whose).env(keyVariable))
    .option('--json', 'print JSON')
    .hook('preAction', () => {
      const { url, key } = command.opts<ServerOptions>();
      if (!key) throw new OperatorError(`Give ${whose} in ${keyVariable} or --key`);
      if (!/^\s*https?:\/\//i.test(url))
        throw new OperatorError(
          'Begin the address in GOVPROC_URL or --url with https:// or http://',
        );
    });
}

async function refusal(response: Response) {
  const { error } = (await response.json().catch(() => ({}))) as ErrorReply;
  if (!error?.message) return new OperatorError(`${response.url} answered ${response.status}`);
  const { code, message, fields } = error;
  const details = Object.entries(fields ?? {})
    .filter(([field, problem]) => problem !== message && !message.includes(`${field}: ${problem}`))
    .map(([field, problem]) => `${field}: ${problem}`);
  return new ApiError(response.status, code, [message, ...details].map(plain).join('\n  '), {
    fields,
  });
}

/** Calls the API. Paths follow `/api`; a refusal is thrown as an `ApiError`. */
export function connect({ url, key }: ServerOptions) {
  const apiBase = `${url.trim().replace(/(\/api)?\/*$/, '')}/api`;

  async function send(method: string, path: string, body?: unknown) {
    const json = body !== undefined && !(body instanceof FormData);
    const response = await fetch(apiBase + path, {
      method,
      headers: {
        authorization: `Bearer ${key}`,
        ...(json && { 'content-type': 'application/json' }),
      },
      body: json ? JSON.stringify(body) : (body as FormData | undefined),
    }).catch((error: Error) => {
      throw new OperatorError(`Cannot reach ${url} (${errorCode(error.cause) ?? error.message})`);
    });
    if (!response.ok) throw await refusal(response);
    return response;
  }

  async function call<Reply>(method: string, path: string, body?: unknown): Promise<Reply> {
    const response = await send(method, path, body);
    return (response.status === 204 ? undefined : await response.json()) as Reply;
  }

  return {
    get: <Reply>(path: string) => call<Reply>('GET', path),
    post: <Reply>(path: string, body: unknown = {}) => call<Reply>('POST', path, body),
    put: <Reply>(path: string, body: unknown) => call<Reply>('PUT', path, body),
    delete: <Reply>(path: string) => call<Reply>('DELETE', path),
    download: async (path: string) => Buffer.from(await (await send('GET', path)).arrayBuffer()),
    async upload<Reply>(path: string, file: string, method = 'POST') {
      const form = new FormData();
      form.set('file', new Blob([await readFile(file)]), basename(file));
      return call<Reply>(method, path, form);
    },
  };
}

export type Client = ReturnType<typeof connect>;

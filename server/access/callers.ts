import type { FastifyReply, FastifyRequest } from 'fastify';
import { ApiError, networkOf, runHooks, sha256, type Context } from '../platform';
import { accessOf, type Access } from './rules';

/** A citizen. Records belong to `personId`, which for an account is also its `userId`. */
export interface Caller {
  personId: string;
  /** Null for a guest. */
  userId: string | null;
  sessionId: string;
  expiresAt: string;
}

export interface Account extends Caller {
  userId: string;
}

export interface Credentials {
  request: FastifyRequest;
  /** What the route asks of its callers. */
  access: Access;
  /** The bearer token or key. */
  token?: string;
}

declare module '../platform/hooks' {
  interface Hooks {
    /** Notes on the request whose credentials these are. Throws to refuse them. */
    identify: Credentials;
  }
}

declare module 'fastify' {
  interface FastifyRequest {
    caller: Caller | undefined;
  }
}

export const unauthorized = () =>
  new ApiError(401, 'unauthorized', 'The token or key is missing, expired or revoked');

export const accountRequired = () => new ApiError(403, 'account_required', 'Sign in required');

export function callerOf({ caller }: FastifyRequest): Caller {
  if (!caller) throw unauthorized();
  return caller;
}

export function accountOf(request: FastifyRequest): Account {
  const caller = callerOf(request);
  if (caller.userId === null) throw accountRequired();
  return { ...caller, userId: caller.userId };
}

function checkAdminKey({ config: { ADMIN_KEY } }: Context, token?: string) {
  if (!ADMIN_KEY) throw new ApiError(404, 'not_found', 'This server runs without ADMIN_KEY');
  // Comparing hashes takes a time that says nothing about the key.
  if (!token || sha256(token) !== sha256(ADMIN_KEY)) throw unauthorized();
}

const tokenOf = ({ headers }: FastifyRequest) =>
  headers.authorization?.match(/^Bearer +(.+)$/i)?.[1];

/** Settles who is calling, and whether they may, before any of the body is read. */
export async function admit(ctx: Context, request: FastifyRequest): Promise<void> {
  const { url = '', config } = request.routeOptions;
  const access = accessOf(url, config);
  const token = tokenOf(request);
  if (access === 'admin') return checkAdminKey(ctx, token);
  await runHooks(ctx, 'identify', { request, access, token });
  if (access === 'citizen') callerOf(request);
  if (access === 'account') accountOf(request);
}

/** An account or a key has turns of its own. Everyone else at one address shares theirs. */
function turnOf(request: FastifyRequest): string {
  const access = accessOf(request.routeOptions.url ?? '');
  if (access === 'office' || access === 'admin') return sha256(tokenOf(request) ?? '');
  return request.caller?.userId ?? networkOf(request.ip);
}

/** Whose heavy work an admitted request is, and when they have hung up on it. */
export function requesterOf(request: FastifyRequest, { raw: response }: FastifyReply) {
  const hangUp = new AbortController();
  if (response.destroyed) hangUp.abort();
  else response.once('close', () => response.writableEnded || hangUp.abort());
  return { id: turnOf(request), gone: hangUp.signal };
}

import { languageOf, type Language } from '@govproc/core/language';
import type { FastifyContextConfig, FastifyRequest } from 'fastify';
import type { AgencyRow } from '../../agencies/tables';
import type { Context } from '../context';
import { accountRequired, ApiError, invalid, notFound } from '../errors';
import { sha256 } from '../secrets';
import { timestamp } from '../time';
import { findIdentity, type Session } from './identities';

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

export type Access = 'public' | 'citizen' | 'account' | 'office' | 'admin';

declare module 'fastify' {
  interface FastifyContextConfig {
    access?: Access;
  }
  interface FastifyRequest {
    caller: Caller | undefined;
    agency: AgencyRow | undefined;
  }
}

/** A route's `config`: it needs no token. */
export const PUBLIC: FastifyContextConfig = { access: 'public' };
/** A route's `config`: guests get a 403. */
export const ACCOUNT: FastifyContextConfig = { access: 'account' };

/** Keys follow from the path and a token is the default, so no route is left open by omission. */
export function accessOf(url: string, config?: FastifyContextConfig): Access {
  if (url.startsWith('/api/office/')) return 'office';
  if (url.startsWith('/api/admin/')) return 'admin';
  return config?.access ?? 'citizen';
}

const unauthorized = () =>
  new ApiError(401, 'unauthorized', 'The token or key is missing, expired or revoked');

function callerWith(ctx: Context, session?: Session): Caller | undefined {
  if (!session || session.expiresAt <= timestamp(ctx)) return undefined;
  const { sessionId, personId, userId, expiresAt, demoSession } = session;
  return demoSession && !ctx.config.demo ? undefined : { sessionId, personId, userId, expiresAt };
}

export async function findCaller(ctx: Context, token: string): Promise<Caller | undefined> {
  return callerWith(ctx, (await findIdentity(ctx, { sessionId: sha256(token) })).session);
}

export async function findAgency(ctx: Context, agencyId: string): Promise<AgencyRow | undefined> {
  return (await findIdentity(ctx, { agencyId })).agency;
}

function findAgencyByKey(ctx: Context, key: string) {
  return ctx.db
    .selectFrom('agency_keys')
    .innerJoin('agencies', 'agencies.id', 'agency_keys.agencyId')
    .selectAll('agencies')
    .where('agency_keys.hash', '=', sha256(key))
    .where('agency_keys.revokedAt', 'is', null)
    .$if(!ctx.config.demo, (query) => query.where('agency_keys.demo', '=', 0))
    .executeTakeFirst();
}

/** Settles who is calling, and for which agency, before any of the body is read. */
export async function identify(ctx: Context, request: FastifyRequest): Promise<void> {
  const { url = '', config } = request.routeOptions;
  const access = accessOf(url, config);
  const token = request.headers.authorization?.match(/^Bearer +(.+)$/i)?.[1];
  const agencyId = request.headers['x-agency-id']?.toString();

  if (access === 'admin') {
    const { ADMIN_KEY } = ctx.config;
    if (!ADMIN_KEY) throw new ApiError(404, 'not_found', 'This server runs without ADMIN_KEY');
    // Comparing hashes takes a time that says nothing about the key.
    if (!token || sha256(token) !== sha256(ADMIN_KEY)) throw unauthorized();
  } else if (access === 'office') {
    request.agency = token ? await findAgencyByKey(ctx, token) : undefined;
    if (!request.agency) throw unauthorized();
  } else {
    if (token || agencyId) {
      const found = await findIdentity(ctx, { sessionId: token && sha256(token), agencyId });
      request.caller = callerWith(ctx, found.session);
      request.agency = found.agency;
    }
    if (access === 'citizen') callerOf(request);
    if (access === 'account') accountOf(request);
  }
}

export function callerOf({ caller }: FastifyRequest): Caller {
  if (!caller) throw unauthorized();
  return caller;
}

export function accountOf(request: FastifyRequest): Account {
  const caller = callerOf(request);
  if (caller.userId === null) throw accountRequired();
  return { ...caller, userId: caller.userId };
}

/** The key's agency on an `/office` route, and `X-Agency-Id`'s elsewhere. */
export function agencyOf({ agency, headers }: FastifyRequest): AgencyRow {
  if (agency) return agency;
  throw headers['x-agency-id'] ? notFound('Agency') : invalid('Send the X-Agency-Id header');
}

export function requestLanguage({ headers, agency }: FastifyRequest): Language {
  const accepted = headers['accept-language'];
  return languageOf(accepted && accepted !== '*' ? accepted : agency?.locale);
}

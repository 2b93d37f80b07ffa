import { languageOf, type Language } from '@govproc/core/language';
import type { FastifyRequest } from 'fastify';
import { unauthorized, type Credentials } from '../access';
import { invalid, notFound, type Context } from '../platform';
import { findAgency } from './directory';
import { findAgencyByKey } from './keys';
import type { AgencyRow } from './tables';

declare module 'fastify' {
  interface FastifyRequest {
    agency: AgencyRow | undefined;
    /** Which of the agency's keys made an `/office` request. */
    keyId: string | undefined;
  }
}

export async function identifyAgency(ctx: Context, { request, access, token }: Credentials) {
  if (access === 'office') {
    const found = token && (await findAgencyByKey(ctx, token));
    if (!found) throw unauthorized();
    request.agency = found;
    request.keyId = found.keyId;
  } else {
    const id = request.headers['x-agency-id']?.toString();
    if (id) request.agency = await findAgency(ctx, id);
  }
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

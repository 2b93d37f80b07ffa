import type { FastifyRequest } from 'fastify';
import { accountOf } from '../access';
import { agencyOf } from '../agencies';

/** An account at an agency. */
export interface Holder {
  agencyId: string;
  userId: string;
}

export const holderOf = (request: FastifyRequest): Holder => ({
  agencyId: agencyOf(request).id,
  userId: accountOf(request).userId,
});

import { patientIdSchema } from '@govproc/core/patients';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { accountOf } from '../../access';
import { personOf } from '../profile';

export const personQuery = z.object({ patientId: patientIdSchema });

export const userOf = (request: FastifyRequest) => accountOf(request).userId;

/** The person that `?patientId=` names, or else the account holder. */
export const personIn = (request: FastifyRequest & { query: z.infer<typeof personQuery> }) =>
  personOf(userOf(request), request.query.patientId);

import { readingSchema, reportSchema, writingRequestSchema } from '@govproc/core/reports';
import type { FastifyRequest } from 'fastify';
import {
  ACCOUNT as config,
  accountOf,
  type Api,
  type Context,
  idParams as params,
  requestLanguage,
} from '../platform';
import { writeReading } from './write-reading';
import { writeReport } from './write-report';
import { type Asker, storedWriting } from './writings';

const KINDS = [
  { kind: 'reading', schema: readingSchema, write: writeReading },
  { kind: 'report', schema: reportSchema, write: writeReport },
] as const;

function askerOf(request: FastifyRequest, studyId: string, locale?: string): Asker {
  return { userId: accountOf(request).userId, studyId, locale: locale ?? requestLanguage(request) };
}

export function routes(api: Api, ctx: Context) {
  for (const { kind, schema, write } of KINDS) {
    const response = { 200: schema };

    api.post(
      `/studies/:id/${kind}`,
      {
        config,
        schema: {
          summary: `Write a study’s educational ${kind}, unless a current one exists`,
          params,
          body: writingRequestSchema,
          response,
        },
      },
      (request) => write(ctx, askerOf(request, request.params.id, request.body.locale)),
    );

    api.get(
      `/studies/:id/${kind}`,
      {
        config,
        schema: {
          summary: `Get the last ${kind} written for a study, which may be outdated`,
          params,
          querystring: writingRequestSchema,
          response,
        },
      },
      (request) =>
        storedWriting(ctx, kind, askerOf(request, request.params.id, request.query.locale)),
    );
  }
}

import {
  readingSchema,
  reportRequestSchema,
  reportSchema,
  visitRequestSchema,
  visitSummarySchema,
  writingRequestSchema,
} from '@govproc/core/reports';
import type { FastifyRequest } from 'fastify';
import { ACCOUNT as config, accountOf } from '../access';
import { requestLanguage } from '../agencies';
import { idParams as params, type Api, type Context } from '../platform';
import { writeVisitSummary } from './visit/write-summary';
import { writeReading } from './write-reading';
import { writeReport } from './write-report';
import { storedWriting, type Asker } from './writings';

const SCHEMAS = { reading: readingSchema, report: reportSchema };

function askerOf(request: FastifyRequest, studyId: string, locale?: string): Asker {
  return { userId: accountOf(request).userId, studyId, locale: locale ?? requestLanguage(request) };
}

export function routes(api: Api, ctx: Context) {
  api.post(
    '/studies/:id/reading',
    {
      config,
      schema: {
        summary: 'Write a study’s educational reading, unless a current one exists',
        params,
        body: writingRequestSchema,
        response: { 200: readingSchema },
      },
    },
    (request) => writeReading(ctx, askerOf(request, request.params.id, request.body.locale)),
  );

  api.post(
    '/studies/:id/report',
    {
      config,
      schema: {
        summary: 'Write a study’s educational report and its PDF, unless current ones exist',
        params,
        body: reportRequestSchema,
        response: { 200: reportSchema },
      },
    },
    (request) => {
      const { locale, pdf } = request.body;
      return writeReport(ctx, askerOf(request, request.params.id, locale), pdf);
    },
  );

  for (const kind of ['reading', 'report'] as const) {
    api.get(
      `/studies/:id/${kind}`,
      {
        config,
        schema: {
          summary: `Get the last ${kind} written for a study, which may be outdated`,
          params,
          querystring: writingRequestSchema,
          response: { 200: SCHEMAS[kind] },
        },
      },
      (request) => {
        const asker = askerOf(request, request.params.id, request.query.locale);
        return storedWriting(ctx, kind, asker, (stored) =>
          kind === 'reading'
            ? writeReading(ctx, asker)
            : writeReport(ctx, asker, 'pdfKey' in stored),
        );
      },
    );
  }

  api.post(
    '/studies/summary',
    {
      config,
      schema: {
        summary: 'Prepare a visit: a chart and a table for each chosen test, as text and as a PDF',
        body: visitRequestSchema,
        response: { 200: visitSummarySchema },
      },
    },
    (request) => {
      const { locale = requestLanguage(request), ...wanted } = request.body;
      return writeVisitSummary(ctx, accountOf(request).userId, { ...wanted, locale });
    },
  );
}

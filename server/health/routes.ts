import { storedFileSchema } from '@govproc/core/cases';
import {
  comparisonSchema,
  EXPORT_FORMATS,
  overviewSchema,
  seriesEditSchema,
  seriesKeySchema,
  seriesSchema,
  studyCorrectionSchema,
  studyInputSchema,
  studySchema,
  studySummarySchema,
  unitChoiceSchema,
} from '@govproc/core/studies';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { ACCOUNT as config, accountOf } from '../access';
import { ownFiles } from '../files';
import { idParams, listOf, noContent, pageQuery, type Api, type Context } from '../platform';
import { chooseUnit, editSeries, undoEdit } from './arrange-series';
import { compareOwnStudies } from './compare-studies';
import { correctStudy } from './correct-study';
import { createStudy } from './create-study';
import { deleteStudy } from './erase-studies';
import { sendExport } from './export';
import { findDuplicates } from './find-duplicates';
import { fileKeysOf, listStudies, ownStudy, ownStudyRow } from './find-studies';
import { sendView } from './views';

const userOf = (request: FastifyRequest) => accountOf(request).userId;

function studyRoutes(api: Api, ctx: Context) {
  const oneStudy = { params: idParams, response: { 200: studySchema } };

  api.post(
    '/studies',
    {
      config,
      schema: {
        summary: 'Save a confirmed study',
        body: studyInputSchema,
        response: { 200: studySchema },
      },
    },
    (request) => createStudy(ctx, userOf(request), request.body),
  );

  api.post(
    '/studies/duplicates',
    {
      config,
      schema: {
        summary: 'Find the saved studies that a new one repeats',
        body: studyInputSchema,
        response: { 200: listOf(studySummarySchema) },
      },
    },
    async (request) => ({ items: await findDuplicates(ctx, userOf(request), request.body) }),
  );

  api.get(
    '/studies',
    {
      config,
      schema: {
        summary: 'List my studies, newest first',
        querystring: pageQuery,
        response: { 200: listOf(studySchema) },
      },
    },
    (request) => listStudies(ctx, userOf(request), request.query),
  );

  api.get('/studies/:id', { config, schema: { ...oneStudy, summary: 'Get my study' } }, (request) =>
    ownStudy(ctx, userOf(request), request.params.id),
  );

  api.get(
    '/studies/:id/files',
    {
      config,
      schema: {
        summary: 'List a study’s originals',
        params: idParams,
        response: { 200: listOf(storedFileSchema) },
      },
    },
    async (request) => {
      const row = await ownStudyRow(ctx, userOf(request), request.params.id);
      return { items: await ownFiles(ctx, accountOf(request), fileKeysOf(row)) };
    },
  );

  api.put(
    '/studies/:id',
    { config, schema: { ...oneStudy, summary: 'Correct a study', body: studyCorrectionSchema } },
    (request) => correctStudy(ctx, userOf(request), request.params.id, request.body),
  );

  api.delete(
    '/studies/:id',
    {
      config,
      schema: { summary: 'Delete a study with its files', params: idParams, response: noContent },
    },
    async (request, reply) => {
      await deleteStudy(ctx, userOf(request), request.params.id);
      return reply.code(204).send();
    },
  );

  api.get(
    '/studies/comparison',
    {
      config,
      schema: {
        summary: 'Compare two studies',
        querystring: z.object({ a: idParams.shape.id, b: idParams.shape.id }),
        response: { 200: comparisonSchema },
      },
    },
    (request) => compareOwnStudies(ctx, userOf(request), request.query),
  );

  api.get(
    '/studies/export',
    {
      config,
      schema: {
        summary: 'Export all my studies as CSV or as a FHIR R4 bundle',
        querystring: z.object({ format: z.enum(EXPORT_FORMATS) }),
      },
    },
    (request, reply) => sendExport(ctx, reply, userOf(request), request.query.format),
  );
}

function seriesRoutes(api: Api, ctx: Context) {
  const keyed = z.object({ key: seriesKeySchema });

  api.get(
    '/studies/overview',
    {
      config,
      schema: {
        summary: 'Get each series with its newest points',
        response: { 200: overviewSchema },
      },
    },
    (request, reply) => sendView(ctx, reply, userOf(request), 'overview'),
  );

  api.get(
    '/studies/series',
    {
      config,
      schema: { summary: 'List my series, whole', response: { 200: listOf(seriesSchema) } },
    },
    (request, reply) => sendView(ctx, reply, userOf(request), 'all'),
  );

  api.get(
    '/studies/series/:key',
    {
      config,
      schema: { summary: 'Get one series', params: keyed, response: { 200: seriesSchema } },
    },
    (request, reply) => sendView(ctx, reply, userOf(request), `series ${request.params.key}`),
  );

  api.put(
    '/studies/series/:key/unit',
    {
      config,
      schema: {
        summary: 'Choose a series’ unit',
        params: keyed,
        body: unitChoiceSchema,
        response: noContent,
      },
    },
    async (request, reply) => {
      await chooseUnit(ctx, userOf(request), request.params.key, request.body.unit);
      return reply.code(204).send();
    },
  );

  api.post(
    '/studies/series-edits',
    {
      config,
      schema: {
        summary: 'Merge two series, or split one',
        body: seriesEditSchema,
        response: { 200: keyed },
      },
    },
    async (request) => ({ key: await editSeries(ctx, userOf(request), request.body) }),
  );

  api.delete(
    '/studies/series-edits/:id',
    {
      config,
      schema: { summary: 'Undo a merge or a split', params: idParams, response: noContent },
    },
    async (request, reply) => {
      await undoEdit(ctx, userOf(request), request.params.id);
      return reply.code(204).send();
    },
  );
}

export function routes(api: Api, ctx: Context): void {
  studyRoutes(api, ctx);
  seriesRoutes(api, ctx);
}

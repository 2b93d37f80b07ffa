import { storedFileSchema } from '@govproc/core/cases';
import {
  comparisonSchema,
  EXPORT_FORMATS,
  studyCorrectionSchema,
  studyInputSchema,
  studySchema,
  studySummarySchema,
} from '@govproc/core/studies';
import { z } from 'zod';
import { ACCOUNT as config, accountOf } from '../../access';
import { ownFiles } from '../../files';
import { type Api, type Context, idParams, listOf, noContent, pageQuery } from '../../platform';
import { compareOwnStudies } from '../compare-studies';
import { correctStudy } from '../correct-study';
import { createStudy } from '../create-study';
import { deleteStudy } from '../erase-studies';
import { sendExport } from '../export';
import { findDuplicates } from '../find-duplicates';
import { fileKeysOf, listStudies, ownStudy, ownStudyRow } from '../find-studies';
import { personIn, personQuery, userOf } from './person';

export function studyRoutes(api: Api, ctx: Context) {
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
        summary: 'List a person’s studies, newest first',
        querystring: pageQuery.extend(personQuery.shape),
        response: { 200: listOf(studySchema) },
      },
    },
    (request) => listStudies(ctx, personIn(request), request.query),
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
    {
      config,
      schema: {
        ...oneStudy,
        summary: 'Correct a study, or move it to another person',
        body: studyCorrectionSchema,
      },
    },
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
        summary: 'Export a person’s studies as CSV or as a FHIR R4 bundle',
        querystring: personQuery.extend({ format: z.enum(EXPORT_FORMATS) }),
      },
    },
    (request, reply) => sendExport(ctx, reply, personIn(request), request.query.format),
  );
}

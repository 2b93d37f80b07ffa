import { emailSchema } from '@govproc/core/accounts';
import {
  caseDetailSchema,
  caseInputSchema,
  caseResponseSchema,
  caseSchema,
  statusChangeSchema,
} from '@govproc/core/cases';
import { LANGUAGES } from '@govproc/core/language';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { callerOf } from '../access';
import { agencyOf, requestLanguage } from '../agencies';
import { idParams, listOf, noContent, pageQuery, type Api, type Context } from '../platform';
import { cancelCase, changeStatus } from './change-status';
import type { Citizen } from './check-documents';
import { emailCode } from './email-code';
import { fileCase } from './file-case';
import { agencyCase, ownCase } from './find-case';
import { listCases } from './list-cases';
import { listedCaseSchema, listOfficeCases, officeListQuery } from './office-list';
import { caseDetail, officeCase, officeCaseSchema, presentCase } from './present-case';
import { respondToRequest } from './respond-to-request';

function citizenOf(request: FastifyRequest, language = requestLanguage(request)): Citizen {
  return { agency: agencyOf(request), caller: callerOf(request), language };
}

const caseList = { 200: listOf(caseSchema) };

function citizenRoutes(api: Api, ctx: Context) {
  const oneCase = { params: idParams, response: { 200: caseDetailSchema } };

  api.post(
    '/cases',
    {
      schema: {
        summary: 'Submit a case, or save it as a draft',
        body: caseInputSchema,
        response: { 200: caseSchema },
      },
    },
    async (request) => presentCase(await fileCase(ctx, citizenOf(request), request.body)),
  );

  api.get(
    '/cases',
    { schema: { summary: 'List my cases', querystring: pageQuery, response: caseList } },
    (request) =>
      listCases(
        ctx,
        { agencyId: agencyOf(request).id, personId: callerOf(request).personId },
        request.query,
      ),
  );

  api.get('/cases/:id', { schema: { ...oneCase, summary: 'Get my case' } }, async (request) =>
    caseDetail(ctx, await ownCase(ctx, agencyOf(request), callerOf(request), request.params.id)),
  );

  api.post(
    '/cases/:id/cancel',
    { schema: { ...oneCase, summary: 'Cancel a submitted case' } },
    async (request) => {
      const row = await cancelCase(ctx, agencyOf(request), callerOf(request), request.params.id);
      return caseDetail(ctx, row);
    },
  );

  api.post(
    '/cases/:id/responses',
    { schema: { ...oneCase, summary: 'Answer the agency’s request', body: caseResponseSchema } },
    async (request) => {
      const row = await respondToRequest(ctx, citizenOf(request), request.params.id, request.body);
      return caseDetail(ctx, row);
    },
  );

  api.post(
    '/cases/:id/email-code',
    {
      schema: {
        summary: 'E-mail the tracking code',
        params: idParams,
        body: z.object({ email: emailSchema, language: z.enum(LANGUAGES).optional() }),
        response: noContent,
      },
    },
    async (request, reply) => {
      const { email, language } = request.body;
      await emailCode(ctx, citizenOf(request, language), request.params.id, email);
      return reply.code(204).send();
    },
  );
}

function officeRoutes(api: Api, ctx: Context) {
  const oneCase = { params: idParams, response: { 200: officeCaseSchema } };

  api.get(
    '/office/cases',
    {
      schema: {
        summary: 'List the agency’s cases',
        querystring: officeListQuery,
        response: { 200: listOf(listedCaseSchema) },
      },
    },
    (request) => listOfficeCases(ctx, agencyOf(request), request.query),
  );

  api.get(
    '/office/cases/:id',
    { schema: { ...oneCase, summary: 'Get a case with its applicant' } },
    async (request) => {
      const agency = agencyOf(request);
      return officeCase(ctx, agency, await agencyCase(ctx, agency, request.params.id));
    },
  );

  api.post(
    '/office/cases/:id/status',
    { schema: { ...oneCase, summary: 'Move a case', body: statusChangeSchema } },
    async (request) => {
      const agency = agencyOf(request);
      const moved = await changeStatus(ctx, agency, request.params.id, request.body);
      return officeCase(ctx, agency, moved);
    },
  );
}

export function routes(api: Api, ctx: Context): void {
  citizenRoutes(api, ctx);
  officeRoutes(api, ctx);
}

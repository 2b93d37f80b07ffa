import { catalogSchema } from '@govproc/core/catalog';
import { LIMITS, MB } from '@govproc/core/limits';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import { PUBLIC } from '../access';
import { agencyOf } from '../agencies';
import { getFile, sendFile } from '../files';
import { notFound, type Api, type Context } from '../platform';
import { readLargeBody } from '../platform/http/large-body';
import { findProcedure } from './find-procedure';
import { keptFiles } from './keep-files';
import { catalogStatusSchema, publicationSchema } from './publication';
import { publishBody } from './publish-catalog';
import { readCatalog } from './read-catalog';

export function routes(api: Api, ctx: Context): void {
  const schema = { summary: 'Get the agency’s whole catalog', response: { 200: catalogSchema } };
  async function sendCatalog(request: FastifyRequest, reply: FastifyReply) {
    await (await readCatalog(ctx, agencyOf(request))).send(reply);
  }
  api.get('/procedures', { config: PUBLIC, schema }, sendCatalog);
  api.get('/office/procedures', { schema }, sendCatalog);

  api.get(
    '/blank-forms/:fileKey',
    {
      config: PUBLIC,
      schema: {
        summary: 'Download one of a procedure’s blank forms',
        params: z.object({ fileKey: z.string() }),
        querystring: z.object({ procedureId: z.string() }),
      },
    },
    async (request, reply) => {
      const { fileKey } = request.params;
      const procedure = await findProcedure(ctx, agencyOf(request), request.query.procedureId);
      if (!procedure?.blankForms?.some((form) => form.fileKey === fileKey)) throw notFound('File');
      return sendFile(ctx, reply, await getFile(ctx, fileKey));
    },
  );

  api.get(
    '/office/catalog',
    {
      schema: {
        summary: 'Get the catalog’s language, revision and files',
        response: { 200: catalogStatusSchema },
      },
    },
    async (request) => {
      const { id, name, locale, catalogVersion } = agencyOf(request);
      return {
        agencyName: name,
        locale,
        revision: catalogVersion,
        files: await keptFiles(ctx, id),
      };
    },
  );

  // In its own scope the body stays bytes: parsing 50 MB here would stall every other request.
  void api.register(async (scope) => {
    scope.removeContentTypeParser('application/json');
    scope.addContentTypeParser('application/json', readLargeBody);
    scope.put<{ Body?: Buffer }>(
      '/office/procedures',
      {
        bodyLimit: LIMITS.catalogMB * MB,
        validatorCompiler: () => () => true,
        schema: {
          summary: 'Replace the catalog',
          body: publicationSchema,
          response: {
            200: z.object({
              count: z.number(),
              ignored: z
                .array(z.string())
                .optional()
                .describe('The unknown keys, which were not published'),
            }),
          },
        },
      },
      (request) => publishBody(ctx, agencyOf(request).id, request.body ?? Buffer.alloc(0)),
    );
  });
}

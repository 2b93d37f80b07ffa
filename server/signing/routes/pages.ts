import { documentOutlineSchema, MAX_PAGE_WIDTH, pageTextSchema } from '@govproc/core/signing';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { callerOf } from '../../access';
import { agencyOf } from '../../agencies';
import { fileForCitizen } from '../../files';
import type { Api, Context } from '../../platform';
import { outlineOf, pictureOfPage, textOfPage } from '../pages/read-pages';

const fileParams = z.object({ fileKey: z.string().max(100) });
const pageParams = fileParams.extend({ page: z.coerce.number().int().min(1) });
const pictureQuery = z.object({
  width: z.coerce.number().int().min(100).max(MAX_PAGE_WIDTH).default(1200),
});

export function pageRoutes(api: Api, ctx: Context): void {
  const fileOf = (request: FastifyRequest & { params: { fileKey: string } }) =>
    fileForCitizen(ctx, callerOf(request), agencyOf(request).id, request.params.fileKey);

  api.get(
    '/files/:fileKey/pages',
    {
      schema: {
        summary: 'List the pages of a PDF',
        params: fileParams,
        response: { 200: documentOutlineSchema },
      },
    },
    async (request) => outlineOf(ctx, await fileOf(request)),
  );

  api.get(
    '/files/:fileKey/pages/:page',
    {
      schema: {
        summary: 'Get a page of a PDF as a WebP picture',
        params: pageParams,
        querystring: pictureQuery,
      },
    },
    async (request, reply) => {
      const picture = await pictureOfPage(
        ctx,
        await fileOf(request),
        request.params.page,
        request.query.width,
      );
      return reply.type('image/webp').send(picture);
    },
  );

  api.get(
    '/files/:fileKey/pages/:page/text',
    {
      schema: {
        summary: 'Get the text of a page of a PDF',
        params: pageParams,
        response: { 200: pageTextSchema },
      },
    },
    async (request) => textOfPage(ctx, await fileOf(request), request.params.page),
  );
}

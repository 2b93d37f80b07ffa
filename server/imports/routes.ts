import {
  importInputSchema,
  importOutcomeSchema,
  importPreviewInputSchema,
  importPreviewSchema,
  importSchema,
} from '@govproc/core/imports';
import { z } from 'zod';
import { ACCOUNT as config, accountOf } from '../access';
import { type Api, type Context, idParams as params, noContent } from '../platform';
import { addToImport, previewImport } from './add-studies';
import { latestImports, ownImport } from './find-imports';
import { undoImport } from './undo-import';

export function routes(api: Api, ctx: Context): void {
  api.post(
    '/imports',
    {
      config,
      schema: {
        summary: 'Add many studies, without the results that I already have',
        body: importInputSchema,
        response: { 200: importOutcomeSchema },
      },
    },
    (request) => addToImport(ctx, accountOf(request).userId, request.body.id, request.body.studies),
  );

  api.post(
    '/imports/preview',
    {
      config,
      schema: {
        summary: 'Find which of these results I already have',
        body: importPreviewInputSchema,
        response: { 200: importPreviewSchema },
      },
    },
    (request) => previewImport(ctx, accountOf(request).userId, request.body),
  );

  api.get(
    '/imports',
    {
      config,
      schema: {
        summary: 'List my latest imports',
        response: { 200: z.object({ items: z.array(importSchema) }) },
      },
    },
    async (request) => ({ items: await latestImports(ctx, accountOf(request).userId) }),
  );

  api.get(
    '/imports/:id',
    {
      config,
      schema: { summary: 'Get what an import added', params, response: { 200: importSchema } },
    },
    (request) => ownImport(ctx, accountOf(request).userId, request.params.id),
  );

  api.delete(
    '/imports/:id',
    { config, schema: { summary: 'Undo an import as a whole', params, response: noContent } },
    async (request, reply) => {
      await undoImport(ctx, accountOf(request).userId, request.params.id);
      return reply.code(204).send();
    },
  );
}

import {
  extractionInputSchema,
  extractionRetrySchema,
  extractionSchema,
} from '@govproc/core/extraction';
import { ACCOUNT as config, accountOf } from '../access';
import { noContent, idParams as params, type Api, type Context } from '../platform';
import { deleteExtraction } from './erase-extractions';
import { ownExtraction } from './find-extraction';
import { retryExtraction, startExtraction } from './queue-extraction';

const response = { 200: extractionSchema };

export function routes(api: Api, ctx: Context): void {
  api.post(
    '/extractions',
    {
      config,
      schema: {
        summary: 'Queue my uploads to be read as one lab report',
        body: extractionInputSchema,
        response,
      },
    },
    (request) => startExtraction(ctx, accountOf(request).userId, request.body),
  );

  api.get(
    '/extractions/:id',
    { config, schema: { summary: 'Get a reading’s progress, or its values', params, response } },
    (request) => ownExtraction(ctx, accountOf(request).userId, request.params.id),
  );

  api.post(
    '/extractions/:id/retry',
    {
      config,
      schema: {
        summary: 'Read a failed report again, with its password if it has one',
        params,
        body: extractionRetrySchema,
        response,
      },
    },
    (request) =>
      retryExtraction(ctx, accountOf(request).userId, request.params.id, request.body.password),
  );

  api.delete(
    '/extractions/:id',
    {
      config,
      schema: {
        summary: 'Erase a reading, and those of its uploads that no study holds',
        params,
        response: noContent,
      },
    },
    async (request, reply) => {
      await deleteExtraction(ctx, accountOf(request).userId, request.params.id);
      return reply.code(204).send();
    },
  );
}

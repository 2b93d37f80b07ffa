import { catalogSchema, procedureSchema, synonymsSchema } from '@govproc/core/catalog';
import { LIMITS, MB } from '@govproc/core/limits';
import { z } from 'zod';
import { agencyOf, PUBLIC, type Api, type Context } from '../platform';
import { publishCatalog } from './publish-catalog';
import { readCatalog } from './read-catalog';

const publicationSchema = z.object({
  items: z
    .array(procedureSchema)
    .max(LIMITS.catalogProcedures)
    .refine((items) => new Set(items.map(({ id }) => id)).size === items.length, 'An id repeats'),
  synonyms: synonymsSchema.optional(),
});

export function routes(api: Api, ctx: Context): void {
  api.get(
    '/procedures',
    {
      config: PUBLIC,
      schema: { summary: 'Get the agency’s whole catalog', response: { 200: catalogSchema } },
    },
    async (request, reply) => {
      await (await readCatalog(ctx, agencyOf(request))).send(reply);
    },
  );

  api.put(
    '/office/procedures',
    {
      bodyLimit: LIMITS.catalogMB * MB,
      schema: {
        summary: 'Replace the catalog',
        body: publicationSchema,
        response: { 200: z.object({ count: z.number() }) },
      },
    },
    async (request) => {
      await publishCatalog(ctx, agencyOf(request).id, request.body);
      return { count: request.body.items.length };
    },
  );
}

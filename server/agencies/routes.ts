import { agencyIdSchema, agencyInputSchema, agencySchema } from '@govproc/core/agencies';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { PUBLIC } from '../access';
import { idParams, listOf, noContent, type Api, type Context } from '../platform';
import { getAgency, listAgencies, presentAgency, saveAgency } from './directory';
import { issueKey, listKeys, revokeKey } from './keys';
import type { AgencyRow } from './tables';

const keySchema = z.object({
  id: z.string(),
  label: z.string(),
  createdAt: z.string(),
  revokedAt: z.string().nullable(),
});
export type AgencyKey = z.infer<typeof keySchema>;

export function routes(api: Api, ctx: Context): void {
  const presentTo = (request: FastifyRequest) => (row: AgencyRow) =>
    presentAgency(ctx, request, row);
  const knownId = async (id: string) => (await getAgency(ctx, id)).id;

  api.get(
    '/agencies',
    {
      config: PUBLIC,
      schema: { summary: 'List the active agencies', response: { 200: listOf(agencySchema) } },
    },
    async (request) => ({
      items: (await listAgencies(ctx)).filter(({ active }) => active).map(presentTo(request)),
    }),
  );

  api.get(
    '/admin/agencies',
    { schema: { summary: 'List all agencies', response: { 200: listOf(agencySchema) } } },
    async (request) => ({ items: (await listAgencies(ctx)).map(presentTo(request)) }),
  );

  api.put(
    '/admin/agencies/:id',
    {
      schema: {
        summary: 'Create or change an agency',
        params: z.object({ id: agencyIdSchema }),
        body: agencyInputSchema,
        response: { 200: agencySchema },
      },
    },
    async (request) => presentTo(request)(await saveAgency(ctx, request.params.id, request.body)),
  );

  api.post(
    '/admin/agencies/:id/keys',
    {
      schema: {
        summary: 'Issue a back-office key, which is shown only once',
        params: idParams,
        body: z.object({ label: z.string().trim().max(200).optional() }).nullish(),
        response: { 200: keySchema.extend({ key: z.string() }) },
      },
    },
    async ({ params, body }) => issueKey(ctx, await knownId(params.id), body?.label ?? ''),
  );

  api.get(
    '/admin/agencies/:id/keys',
    {
      schema: {
        summary: 'List an agency’s keys',
        params: idParams,
        response: { 200: listOf(keySchema) },
      },
    },
    async ({ params }) => ({ items: await listKeys(ctx, await knownId(params.id)) }),
  );

  api.delete(
    '/admin/agencies/:id/keys/:keyId',
    {
      schema: {
        summary: 'Revoke a key',
        params: idParams.extend({ keyId: z.string() }),
        response: noContent,
      },
    },
    async ({ params }, reply) => {
      await revokeKey(ctx, params.id, params.keyId);
      return reply.code(204).send();
    },
  );
}

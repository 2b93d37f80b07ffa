import { z } from 'zod';
import { PUBLIC } from '../../access';
import { findAgency } from '../../agencies';
import { idParams, notFound, type Api, type Context } from '../../platform';
import { listAuthorities, listRoots, rotateAuthority } from '../keys/authorities';
import { distrustAuthority } from '../keys/distrust';
import { revocationList } from '../keys/revocation-lists';

const authoritySchema = z.object({
  fingerprint: z.string(),
  /** Null for the operator's own authority. */
  agencyId: z.string().nullable(),
  rootPem: z.string(),
  createdAt: z.string(),
  distrustedFrom: z.string().nullable(),
});

export function trustRoutes(api: Api, ctx: Context): void {
  async function agencyNamed(id: string) {
    const agency = await findAgency(ctx, id);
    if (!agency) throw notFound('Agency');
    return agency;
  }

  api.get(
    '/certificates',
    {
      config: PUBLIC,
      schema: {
        summary: 'Get root certificates as PEM: the named agency’s, or else all',
        querystring: z.object({ agency: z.string().max(200).optional() }),
      },
    },
    async (request, reply) => {
      const id = request.query.agency ?? request.headers['x-agency-id']?.toString();
      const roots = await listRoots(ctx, id ? await agencyNamed(id) : undefined);
      return reply.type('application/x-pem-file').send(roots.join(''));
    },
  );

  api.post(
    '/admin/agencies/:id/authority',
    {
      schema: {
        summary: 'Rotate an agency’s signing keys',
        params: idParams,
        response: { 200: z.object({ rootPem: z.string() }) },
      },
    },
    async (request) => rotateAuthority(ctx, await agencyNamed(request.params.id)),
  );

  api.get(
    '/admin/agencies/:id/authorities',
    {
      schema: {
        summary: 'List an agency’s signing keys, newest first',
        params: idParams,
        response: { 200: z.object({ items: z.array(authoritySchema) }) },
      },
    },
    async (request) => ({
      items: await listAuthorities(ctx, await agencyNamed(request.params.id)),
    }),
  );

  api.post(
    '/admin/agencies/:id/distrust',
    {
      schema: {
        summary: 'Distrust a stolen signing key from a date; by default the one in use',
        params: idParams,
        body: z.strictObject({
          from: z
            .union([z.iso.datetime({ offset: true }), z.iso.date()])
            .describe('A day alone starts at 00:00 UTC'),
          fingerprint: z.string().max(100).optional(),
        }),
        response: { 200: authoritySchema },
      },
    },
    async (request) => distrustAuthority(ctx, await agencyNamed(request.params.id), request.body),
  );

  api.get(
    '/revocation-lists/:id',
    {
      config: PUBLIC,
      schema: {
        summary: 'Get the revocation list that a signature’s certificate names, as DER',
        params: idParams,
      },
    },
    async (request, reply) =>
      reply.type('application/pkix-crl').send(await revocationList(ctx, request.params.id)),
  );
}

import { z } from 'zod';
import { PUBLIC } from '../../access';
import { findAgency } from '../../agencies';
import { idParams, notFound, type Api, type Context } from '../../platform';
import { listRoots, rotateAuthority } from '../keys/authorities';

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
}

import { agencySchema } from '@govproc/core/agencies';
import { PUBLIC } from '../access';
import { getAgency, presentAgency } from '../agencies';
import { MULTIPART, withUpload } from '../files';
import { idParams, type Api, type Context } from '../platform';
import { IMMUTABLE } from '../platform/http/headers';
import { readLogo, saveLogo } from './logos';

export function routes(api: Api, ctx: Context): void {
  api.get(
    '/agencies/:id/logo',
    { config: PUBLIC, schema: { summary: 'Get an agency’s logo as a PNG', params: idParams } },
    async ({ params }, reply) => {
      const png = await readLogo(ctx, params.id);
      return reply.type('image/png').header('cache-control', IMMUTABLE).send(png);
    },
  );

  api.put(
    '/admin/agencies/:id/logo',
    {
      schema: {
        ...MULTIPART,
        summary: 'Set an agency’s logo',
        params: idParams,
        response: { 200: agencySchema },
      },
    },
    async (request) => {
      const { id } = await getAgency(ctx, request.params.id);
      const saved = await withUpload(request, ({ bytes }) => saveLogo(ctx, id, bytes));
      return presentAgency(ctx, request, saved);
    },
  );
}

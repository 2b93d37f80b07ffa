import swagger from '@fastify/swagger';
import Fastify, { type RouteOptions } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { errorSchema } from '../platform/http/error-replies';
import { schemaController } from '../platform/http/schemas';
import { version } from '../platform/package-root';
import { accessOf, type Access } from './rules';

const SECURITY: Record<Access, Record<string, string[]>[]> = {
  public: [{}, { agencyId: [] }],
  citizen: [{ token: [], agencyId: [] }],
  account: [{ token: [], agencyId: [] }],
  office: [{ agencyKey: [] }],
  admin: [{ adminKey: [] }],
};

const uploadForm = z.object({ file: z.file() });

const bearer = (description: string) => ({ type: 'http', scheme: 'bearer', description }) as const;

/**
 * The reference for these routes, from their schemas. It is drawn up on a Fastify of its own that
 * never listens, so that a server loads these libraries only when someone asks for it.
 */
export async function describeApi(routes: RouteOptions[]) {
  const api = Fastify({ schemaController });
  await api.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Government Procedures', version },
      servers: [{ url: '/api' }],
      components: {
        securitySchemes: {
          token: bearer('A citizen’s or guest’s session token'),
          agencyKey: bearer('An agency’s back-office key'),
          adminKey: bearer('The operator’s ADMIN_KEY'),
          agencyId: { type: 'apiKey', in: 'header', name: 'X-Agency-Id' },
        },
      },
    },
    transform(document) {
      const access = accessOf(document.url, document.route.config);
      const given = document.schema ?? {};
      const response = { ...(given.response ?? {}), default: errorSchema };
      // An upload is streamed, so its route validates no body.
      const body = given.consumes?.includes('multipart/form-data') ? uploadForm : given.body;
      const schema = { ...given, body, response, tags: [access], security: SECURITY[access] };
      return jsonSchemaTransform({ ...document, schema });
    },
  });
  for (const { method, url, schema, config, handler } of routes) {
    api.route({ method, url, schema, config, handler });
  }
  await api.ready();
  return api.swagger();
}

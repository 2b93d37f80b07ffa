import { LIMITS } from '@govproc/core/limits';
import { codeRecordSchema, verificationSchema } from '@govproc/core/signing';
import { z } from 'zod';
import { PUBLIC } from '../../access';
import { findAgency } from '../../agencies';
import { MULTIPART, withUpload } from '../../files';
import { idParams, notFound, type Api, type Context } from '../../platform';
import { lookUpVerificationCode } from '../codes';
import { listRoots, rotateAuthority } from '../keys/authorities';
import { verifyingWorkers } from '../workers';

/** The largest upload can be signed, and each signature and seal adds to it. */
const VERIFIED_MB = LIMITS.uploadMB + 10;

export function trustRoutes(api: Api, ctx: Context): void {
  async function agencyNamed(id: string) {
    const agency = await findAgency(ctx, id);
    if (!agency) throw notFound('Agency');
    return agency;
  }

  api.post(
    '/verify',
    {
      config: PUBLIC,
      schema: {
        ...MULTIPART,
        summary: 'Check the signatures of a PDF, which is not kept',
        response: { 200: verificationSchema },
      },
    },
    (request) =>
      withUpload(
        request,
        async ({ bytes }) =>
          verifyingWorkers.run('verifyPdf', { pdf: bytes, roots: await listRoots(ctx) }),
        VERIFIED_MB,
      ),
  );

  api.post(
    '/verify/code',
    {
      config: PUBLIC,
      schema: {
        summary: 'Look up the verification code on a document',
        body: z.object({ code: z.string().max(100) }),
        response: { 200: codeRecordSchema },
      },
    },
    (request) => lookUpVerificationCode(ctx, request.body.code, request.ip),
  );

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

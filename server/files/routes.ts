import { PICTURE_TYPES, uploadSchema } from '@govproc/core/cases';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { callerOf } from '../access';
import { agencyOf } from '../agencies';
import { HOUR, networkOf, spend, type Api, type Context } from '../platform';
import { fileForAgency, fileForCitizen } from './find-files';
import { MULTIPART, withUpload } from './receive-upload';
import { saveUpload } from './save-file';
import { sendFile } from './send-file';
import type { FileRow } from './tables';

/** In kilobytes. A new guest costs nothing and has a new allowance, so an address has one too. */
const GUEST_UPLOADS = { name: 'guest-uploads', max: 2 * 1024 * 1024, windowMs: HOUR };

const upload = { ...MULTIPART, summary: 'Upload a file', response: { 200: uploadSchema } };
const querystring = z.object({
  as: z.enum(PICTURE_TYPES).optional().describe('The type to store a picture as'),
});
const download = { summary: 'Download a file', params: z.object({ fileKey: z.string() }) };

const present = (row: FileRow) => ({ ...row, flaw: row.flaw ?? undefined });

/** A study's files belong to no agency, so the header may be left out. */
const agencyIdOf = (request: FastifyRequest) =>
  request.headers['x-agency-id'] ? agencyOf(request).id : null;

export function routes(api: Api, ctx: Context): void {
  api.post('/files', { schema: { ...upload, querystring } }, (request) => {
    const { personId, userId } = callerOf(request);
    const owner = { ownerId: personId, agencyId: agencyIdOf(request) };
    return withUpload(request, async (file) => {
      const kilobytes = Math.ceil(file.bytes.length / 1024);
      if (!userId) await spend(ctx, GUEST_UPLOADS, networkOf(request.ip), kilobytes);
      return present(await saveUpload(ctx, owner, { ...file, ...request.query }, userId));
    });
  });

  api.get('/files/:fileKey', { schema: download }, async (request, reply) => {
    const { fileKey } = request.params;
    const file = await fileForCitizen(ctx, callerOf(request), agencyIdOf(request), fileKey);
    return sendFile(ctx, reply, file);
  });

  api.post('/office/files', { schema: upload }, (request) => {
    const owner = { ownerId: null, agencyId: agencyOf(request).id };
    return withUpload(request, (file) => saveUpload(ctx, owner, file).then(present));
  });

  api.get('/office/files/:fileKey', { schema: download }, async (request, reply) => {
    const file = await fileForAgency(ctx, agencyOf(request).id, request.params.fileKey);
    return sendFile(ctx, reply, file);
  });
}

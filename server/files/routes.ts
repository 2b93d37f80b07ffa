import { PICTURE_TYPES, uploadSchema } from '@govproc/core/cases';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { callerOf } from '../access';
import { agencyOf } from '../agencies';
import type { Api, Context } from '../platform';
import { fileForAgency, fileForCitizen } from './find-files';
import { MULTIPART, withUpload } from './receive-upload';
import { saveUpload } from './save-file';
import { sendFile } from './send-file';
import type { FileRow } from './tables';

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
    const sender = { personId, userId, address: request.ip };
    return withUpload(request, async (file) =>
      present(await saveUpload(ctx, owner, { ...file, ...request.query }, sender)),
    );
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

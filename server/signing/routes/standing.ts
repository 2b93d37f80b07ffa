import {
  codeRecordSchema,
  documentSchema,
  earlierFileSchema,
  revocationSchema,
  verificationSchema,
  VERIFIED_MB,
} from '@govproc/core/signing';
import { z } from 'zod';
import { ACCOUNT, accountOf, callerOf, PUBLIC } from '../../access';
import { agencyOf } from '../../agencies';
import { agencyCase, ownCase } from '../../cases';
import { MULTIPART, withUpload } from '../../files';
import { idParams, listOf, type Api, type Context } from '../../platform';
import { lookUpVerificationCode } from '../standing/codes';
import { caseDocuments, earlierFiles, personDocuments } from '../standing/list-documents';
import { revokeDocument } from '../standing/revoke-document';
import { verifyFile } from '../standing/verify-file';

const documents = { 200: listOf(documentSchema) };
const ofCase = {
  summary: 'List a case’s issued, sealed and signed files, with their standing',
  params: idParams,
  response: documents,
};

export function standingRoutes(api: Api, ctx: Context): void {
  api.post(
    '/verify',
    {
      config: PUBLIC,
      schema: {
        ...MULTIPART,
        summary: 'Check the signatures and the standing of a PDF, which is not kept',
        response: { 200: verificationSchema },
      },
    },
    (request) => withUpload(request, ({ bytes }) => verifyFile(ctx, bytes), VERIFIED_MB),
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
    '/documents',
    {
      config: ACCOUNT,
      schema: {
        summary: 'List what the agency issued to you, and what you signed',
        response: documents,
      },
    },
    async (request) => ({
      items: await personDocuments(ctx, agencyOf(request), accountOf(request).personId),
    }),
  );

  api.get(
    '/earlier-files',
    {
      config: ACCOUNT,
      schema: {
        summary: 'List the files of your earlier cases, which can be attached again by their keys',
        response: { 200: listOf(earlierFileSchema) },
      },
    },
    async (request) => ({
      items: await earlierFiles(ctx, agencyOf(request), accountOf(request).personId),
    }),
  );

  api.get('/cases/:id/documents', { schema: ofCase }, async (request) => {
    const { id } = await ownCase(ctx, agencyOf(request), callerOf(request), request.params.id);
    return { items: await caseDocuments(ctx, agencyOf(request), id) };
  });

  api.get('/office/cases/:id/documents', { schema: ofCase }, async (request) => {
    const { id } = await agencyCase(ctx, agencyOf(request), request.params.id);
    return { items: await caseDocuments(ctx, agencyOf(request), id) };
  });

  api.post(
    '/office/documents/:id/revoke',
    {
      schema: {
        summary: 'Revoke an issued document, by its verification code, and tell its holder why',
        params: idParams,
        body: revocationSchema,
        response: { 200: codeRecordSchema },
      },
    },
    (request) => revokeDocument(ctx, agencyOf(request), request.params.id, request.body.reason),
  );
}

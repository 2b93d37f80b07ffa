import {
  declineSchema,
  signatureRecordSchema,
  signingOfferSchema,
  signInputSchema,
} from '@govproc/core/signing';
import { ACCOUNT, accountOf, callerOf } from '../../access';
import { agencyOf, requestLanguage } from '../../agencies';
import { agencyCase, ownCase } from '../../cases';
import { idParams, listOf, noContent, type Api, type Context } from '../../platform';
import { declineSigning } from '../decline-signing';
import { listSignatures } from '../find-signatures';
import { offerDocument } from '../offers';
import { signDocument } from '../sign-document';

const auditRecords = {
  summary: 'List the audit records of a case’s signatures',
  params: idParams,
  response: { 200: listOf(signatureRecordSchema) },
};

export function signatureRoutes(api: Api, ctx: Context): void {
  api.post(
    '/cases/:id/signing',
    {
      config: ACCOUNT,
      schema: {
        summary: 'Get the document that awaits a signature',
        params: idParams,
        response: { 200: signingOfferSchema },
      },
    },
    (request) => offerDocument(ctx, agencyOf(request), accountOf(request), request.params.id),
  );

  api.post(
    '/cases/:id/sign',
    {
      config: ACCOUNT,
      schema: {
        summary: 'Sign the document',
        params: idParams,
        body: signInputSchema,
        response: { 200: signatureRecordSchema },
      },
    },
    (request) =>
      signDocument(ctx, {
        ...request.body,
        agency: agencyOf(request),
        account: accountOf(request),
        caseId: request.params.id,
        language: requestLanguage(request),
        address: request.ip,
      }),
  );

  api.post(
    '/cases/:id/decline',
    {
      config: ACCOUNT,
      schema: {
        summary: 'Decline to sign the agency’s document',
        params: idParams,
        body: declineSchema,
        response: noContent,
      },
    },
    async (request, reply) => {
      const row = await ownCase(ctx, agencyOf(request), accountOf(request), request.params.id);
      await declineSigning(ctx, row, request.body);
      return reply.code(204).send();
    },
  );

  api.get('/cases/:id/signatures', { schema: auditRecords }, async (request) => {
    const { id } = await ownCase(ctx, agencyOf(request), callerOf(request), request.params.id);
    return { items: await listSignatures(ctx, id) };
  });

  api.get('/office/cases/:id/signatures', { schema: auditRecords }, async (request) => {
    const { id } = await agencyCase(ctx, agencyOf(request), request.params.id);
    return { items: await listSignatures(ctx, id) };
  });
}

import {
  declineSchema,
  offerInputSchema,
  signatureRecordSchema,
  signingOfferSchema,
  signInputSchema,
} from '@govproc/core/signing';
import type { FastifyRequest } from 'fastify';
import { ACCOUNT, accountOf, callerOf } from '../../access';
import { agencyOf, requestLanguage } from '../../agencies';
import { agencyCase, ownCase } from '../../cases';
import { idParams, listOf, noContent, type Api, type Context } from '../../platform';
import { abandonDraft } from '../application/void-application';
import type { Party } from '../awaited';
import { filedSignatures, listSignatures, withFiledName } from '../find-signatures';
import { offerDocument } from '../offers';
import { declineRequest } from '../requests/settle-request';
import { signDocument } from '../sign-document';

const auditRecords = {
  summary: 'List the audit records of a case’s signatures',
  params: idParams,
  response: { 200: listOf(signatureRecordSchema) },
};

/** The two routes that offer and sign a document, for whoever `partyOf` finds by the path's id. */
export function signingRoutes(
  api: Api,
  ctx: Context,
  path: string,
  partyOf: (request: FastifyRequest, id: string) => Promise<Party>,
): void {
  api.post(
    `${path}/signing`,
    {
      config: ACCOUNT,
      schema: {
        summary: 'Get the document that awaits a signature',
        params: idParams,
        body: offerInputSchema,
        response: { 200: signingOfferSchema },
      },
    },
    async (request) =>
      offerDocument(ctx, await partyOf(request, request.params.id), {
        ...request.body,
        language: requestLanguage(request),
      }),
  );

  api.post(
    `${path}/sign`,
    {
      config: ACCOUNT,
      schema: {
        summary: 'Sign the document',
        params: idParams,
        body: signInputSchema,
        response: { 200: signatureRecordSchema },
      },
    },
    async (request) =>
      signDocument(ctx, await partyOf(request, request.params.id), {
        ...request.body,
        account: accountOf(request),
        language: requestLanguage(request),
        address: request.ip,
      }),
  );
}

export function signatureRoutes(api: Api, ctx: Context): void {
  signingRoutes(api, ctx, '/cases/:id', async (request, id) => {
    const [agency, account] = [agencyOf(request), accountOf(request)];
    return { agency, userId: account.userId, caseId: (await ownCase(ctx, agency, account, id)).id };
  });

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
      await declineRequest(ctx, row, request.body);
      return reply.code(204).send();
    },
  );

  api.get('/cases/:id/signatures', { schema: auditRecords }, async (request) => {
    const row = await ownCase(ctx, agencyOf(request), callerOf(request), request.params.id);
    const items = await listSignatures(ctx, row.id);
    // Another signer's ID number and device are for the agency, not for the applicant.
    return {
      items: items.map((item) =>
        item.signerLabel
          ? { ...item, signerNationalId: '', deviceName: null }
          : withFiledName(row, item),
      ),
    };
  });

  api.delete(
    '/cases/:id/signatures',
    {
      config: ACCOUNT,
      schema: {
        summary: 'Void the signatures on a draft, and end its invitations',
        params: idParams,
        response: noContent,
      },
    },
    async (request, reply) => {
      const agency = agencyOf(request);
      await abandonDraft(
        ctx,
        agency,
        await ownCase(ctx, agency, accountOf(request), request.params.id),
      );
      return reply.code(204).send();
    },
  );

  api.get('/office/cases/:id/signatures', { schema: auditRecords }, async (request) => {
    const row = await agencyCase(ctx, agencyOf(request), request.params.id);
    return { items: (await filedSignatures(ctx, row.id)).map((item) => withFiledName(row, item)) };
  });
}

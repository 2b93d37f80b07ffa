import {
  invitationDeclineSchema,
  invitationInputSchema,
  invitationSchema,
  signersSchema,
} from '@govproc/core/signing';
import type { FastifyRequest } from 'fastify';
import { ACCOUNT, accountOf } from '../../access';
import { agencyOf } from '../../agencies';
import { ownCase } from '../../cases';
import { idParams, noContent, type Api, type Context } from '../../platform';
import { claimInvitation, declineInvitation } from '../signers/answer-invitation';
import { invite, listSigners, withdrawInvitation } from '../signers/invite';
import { signingRoutes } from './signatures';

export function invitationRoutes(api: Api, ctx: Context): void {
  const caseOf = (request: FastifyRequest & { params: { id: string } }) =>
    ownCase(ctx, agencyOf(request), accountOf(request), request.params.id);
  const invitedBy = (request: FastifyRequest, code: string) =>
    claimInvitation(ctx, agencyOf(request), accountOf(request).userId, code);

  api.get(
    '/cases/:id/signers',
    {
      config: ACCOUNT,
      schema: {
        summary: 'See who has signed an application that is not filed yet, and who is missing',
        params: idParams,
        response: { 200: signersSchema },
      },
    },
    async (request) => listSigners(ctx, agencyOf(request), await caseOf(request)),
  );

  api.post(
    '/cases/:id/invitations',
    {
      config: ACCOUNT,
      schema: {
        summary: 'Invite one of the procedure’s signers to an application that you have signed',
        params: idParams,
        body: invitationInputSchema,
        response: { 200: invitationSchema },
      },
    },
    async (request) => invite(ctx, agencyOf(request), await caseOf(request), request.body),
  );

  api.delete(
    '/cases/:id/invitations',
    {
      config: ACCOUNT,
      schema: {
        summary: 'Withdraw a signer’s invitation. If they have signed, everyone must sign again',
        params: idParams,
        querystring: invitationInputSchema.pick({ signer: true }),
        response: noContent,
      },
    },
    async (request, reply) => {
      await withdrawInvitation(ctx, agencyOf(request), await caseOf(request), request.query.signer);
      return reply.code(204).send();
    },
  );

  signingRoutes(api, ctx, '/invitations/:id', invitedBy);

  api.post(
    '/invitations/:id/decline',
    {
      config: ACCOUNT,
      schema: {
        summary: 'Decline an invitation to sign',
        params: idParams,
        body: invitationDeclineSchema,
        response: noContent,
      },
    },
    async (request, reply) => {
      await declineInvitation(
        ctx,
        await invitedBy(request, request.params.id),
        request.body.reason,
      );
      return reply.code(204).send();
    },
  );
}

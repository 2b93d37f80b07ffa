import { passwordSchema, userSchema } from '@govproc/core/accounts';
import { deletionAnswerSchema, deletionSchema } from '@govproc/core/deletion';
import { z } from 'zod';
import { ACCOUNT, accountOf, callerOf, PUBLIC } from '../access';
import { confirmPassword } from '../accounts';
import { agencyOf } from '../agencies';
import { idParams, listOf, pageQuery, type Api, type Context } from '../platform';
import { getDeletion, getErasure } from './find-deletions';
import { requestCaseDeletion } from './guest-deletion';
import { answerDeletion, listDeletions, officeDeletionSchema } from './office-deletions';
import { requestDeletion, withdrawDeletion } from './request-deletion';

export function routes(api: Api, ctx: Context): void {
  const response = { 200: deletionSchema };

  api.post(
    '/users/deletion',
    {
      config: ACCOUNT,
      schema: {
        summary: 'Erase my health data, and ask each agency to erase the rest',
        body: z.object({ password: passwordSchema }),
        response,
      },
    },
    async (request) => {
      const account = accountOf(request);
      await confirmPassword(ctx, account, request.body.password, request.ip);
      return requestDeletion(ctx, account);
    },
  );

  api.get(
    '/users/deletion',
    { config: ACCOUNT, schema: { summary: 'Get the answers to my deletion request', response } },
    (request) => getDeletion(ctx, { userId: accountOf(request).userId }),
  );

  api.delete(
    '/users/deletion',
    {
      config: ACCOUNT,
      schema: { summary: 'Withdraw my deletion request', response: { 200: userSchema } },
    },
    (request) => withdrawDeletion(ctx, accountOf(request)),
  );

  api.post(
    '/cases/:id/deletion',
    {
      schema: {
        summary: 'Ask the agency to erase a case that I filed as a guest',
        params: idParams,
        response,
      },
    },
    (request) => requestCaseDeletion(ctx, agencyOf(request), callerOf(request), request.params.id),
  );

  api.post(
    '/deletions/account',
    {
      config: PUBLIC,
      schema: {
        summary: 'Learn whether an account was deleted, which a refused token does not say',
        body: z.object({ userId: z.string().max(200) }),
        response: { 200: deletionSchema.pick({ accountErasedAt: true }) },
      },
    },
    (request) => getErasure(ctx, request.body.userId),
  );

  api.post(
    '/deletions/lookup',
    {
      config: PUBLIC,
      schema: {
        summary: 'Get the answers by the request’s receipt, which outlasts the account',
        body: z.object({ receipt: z.string().max(200) }),
        response,
      },
    },
    (request) => getDeletion(ctx, request.body),
  );

  api.get(
    '/office/deletions',
    {
      schema: {
        summary: 'List deletion requests, the oldest first',
        querystring: pageQuery.extend({ outcome: officeDeletionSchema.shape.outcome.optional() }),
        response: { 200: listOf(officeDeletionSchema) },
      },
    },
    (request) => listDeletions(ctx, { ...request.query, agencyId: agencyOf(request).id }),
  );

  api.post(
    '/office/deletions/:id/answer',
    {
      schema: {
        summary: 'Erase a person’s cases, or keep them and say why',
        params: idParams,
        body: deletionAnswerSchema,
        response: { 200: officeDeletionSchema },
      },
    },
    (request) => answerDeletion(ctx, agencyOf(request), request.params.id, request.body),
  );
}

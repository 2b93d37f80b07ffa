import {
  credentialsSchema,
  registrationSchema,
  resetRequestSchema,
  resetSchema,
  signInSchema,
} from '@govproc/core/accounts';
import { LANGUAGES } from '@govproc/core/language';
import { z } from 'zod';
import { callerOf, PUBLIC } from '../access';
import { requestLanguage } from '../agencies';
import {
  DAY,
  HOUR,
  MINUTE,
  networkOf,
  noContent,
  SECOND,
  spend,
  type Api,
  type Context,
} from '../platform';
import { register } from './addresses';
import { checkSignIn } from './passwords';
import { requestReset, resetPassword } from './reset-password';
import { endSession, startSession } from './sessions';
import type { UserRow } from './tables';
import { updateUser } from './users';

const NEW_PEOPLE = { name: 'new-person', max: 120, windowMs: MINUTE };
const RESET_REQUESTS = { name: 'reset-requests', max: 100, windowMs: HOUR };

const language = z.enum(LANGUAGES).optional();

export function entryRoutes(api: Api, ctx: Context): void {
  const credentials = { 200: credentialsSchema };
  const signedIn = async (user: UserRow) => ({
    token: await startSession(ctx, user),
    user,
    expiresInSeconds: Math.ceil((ctx.config.SESSION_DAYS * DAY) / SECOND),
  });

  api.post(
    '/auth/register',
    {
      config: PUBLIC,
      schema: { summary: 'Create an account', body: registrationSchema, response: credentials },
    },
    async (request) => {
      await spend(ctx, NEW_PEOPLE, networkOf(request.ip));
      return signedIn(await register(ctx, request.body, requestLanguage(request), request.ip));
    },
  );

  api.post(
    '/auth/sign-in',
    { config: PUBLIC, schema: { summary: 'Sign in', body: signInSchema, response: credentials } },
    async (request) => {
      const user = await checkSignIn(ctx, request.body, request.ip);
      const language = requestLanguage(request);
      if (language !== user.language) await updateUser(ctx, user.id, { language });
      return signedIn(user);
    },
  );

  api.post(
    '/auth/guest',
    { config: PUBLIC, schema: { summary: 'Get a guest’s token', response: credentials } },
    async (request) => {
      await spend(ctx, NEW_PEOPLE, networkOf(request.ip));
      return { token: await startSession(ctx) };
    },
  );

  api.post(
    '/auth/reset-request',
    {
      config: PUBLIC,
      schema: {
        summary: 'E-mail a reset code, if the address has an account',
        body: resetRequestSchema.extend({ language }),
        response: noContent,
      },
    },
    async (request, reply) => {
      const { email, language = requestLanguage(request) } = request.body;
      await spend(ctx, RESET_REQUESTS, networkOf(request.ip));
      await requestReset(ctx, email, language);
      return reply.code(204).send();
    },
  );

  api.post(
    '/auth/reset',
    {
      config: PUBLIC,
      schema: {
        summary: 'Set a password with a reset code',
        body: resetSchema,
        response: credentials,
      },
    },
    async (request) => signedIn(await resetPassword(ctx, request.body, request.ip)),
  );

  api.post(
    '/auth/sign-out',
    { schema: { summary: 'End this session', response: noContent } },
    async (request, reply) => {
      await endSession(ctx, callerOf(request).sessionId);
      return reply.code(204).send();
    },
  );
}

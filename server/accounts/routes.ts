import {
  credentialsSchema,
  passwordChangeSchema,
  profileSchema,
  registrationSchema,
  resetRequestSchema,
  resetSchema,
  signInSchema,
  userSchema,
} from '@govproc/core/accounts';
import { LANGUAGES } from '@govproc/core/language';
import { z } from 'zod';
import { ACCOUNT, accountOf, callerOf, PUBLIC } from '../access';
import { requestLanguage } from '../agencies';
import { MINUTE, networkOf, noContent, spend, type Api, type Context } from '../platform';
import { editProfile } from './edit-profile';
import { changePassword, checkSignIn, confirmPassword } from './passwords';
import { requestReset, resetPassword } from './reset-password';
import { endSession, startSession } from './sessions';
import type { UserRow } from './tables';
import { createUser, getUser, updateUser } from './users';

const NEW_PEOPLE = { name: 'new-person', max: 120, windowMs: MINUTE };

const language = z.enum(LANGUAGES).optional();

export function routes(api: Api, ctx: Context): void {
  const credentials = { 200: credentialsSchema };
  const signedIn = async (user: UserRow) => ({ token: await startSession(ctx, user), user });

  api.post(
    '/auth/register',
    {
      config: PUBLIC,
      schema: { summary: 'Create an account', body: registrationSchema, response: credentials },
    },
    async (request) => {
      await spend(ctx, NEW_PEOPLE, networkOf(request.ip));
      return signedIn(await createUser(ctx, request.body, requestLanguage(request)));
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

  api.get(
    '/users/me',
    { config: ACCOUNT, schema: { summary: 'Get my profile', response: { 200: userSchema } } },
    (request) => getUser(ctx, accountOf(request).userId),
  );

  api.patch(
    '/users/me',
    {
      config: ACCOUNT,
      schema: {
        summary: 'Change my profile',
        body: profileSchema
          .partial()
          .extend({ language, phone: profileSchema.shape.phone.nullable() }),
        response: { 200: userSchema },
      },
    },
    (request) => {
      const { phone, language = requestLanguage(request), ...names } = request.body;
      const changes = { ...names, language, phone: phone === '' ? null : phone };
      return editProfile(ctx, accountOf(request).userId, changes);
    },
  );

  api.post(
    '/users/password',
    {
      config: ACCOUNT,
      schema: { summary: 'Change my password', body: passwordChangeSchema, response: noContent },
    },
    async (request, reply) => {
      const account = accountOf(request);
      await confirmPassword(ctx, account, request.body.password, request.ip);
      await changePassword(ctx, account, request.body.newPassword);
      return reply.code(204).send();
    },
  );
}

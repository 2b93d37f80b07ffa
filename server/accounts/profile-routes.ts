import {
  emailChangeSchema,
  emailConfirmationSchema,
  passwordChangeSchema,
  profileSchema,
  userSchema,
} from '@govproc/core/accounts';
import { LANGUAGES } from '@govproc/core/language';
import { z } from 'zod';
import { ACCOUNT, accountOf } from '../access';
import { requestLanguage } from '../agencies';
import { noContent, type Api, type Context } from '../platform';
import { changeAddress, confirmAddress, sendConfirmation } from './addresses';
import { editProfile } from './edit-profile';
import { changePassword, confirmPassword } from './passwords';
import { getUser } from './users';

const language = z.enum(LANGUAGES).optional();

export function profileRoutes(api: Api, ctx: Context): void {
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
      const user = await confirmPassword(ctx, account, request.body.password, request.ip);
      await changePassword(ctx, user, request.body.newPassword, account.sessionId);
      return reply.code(204).send();
    },
  );

  api.put(
    '/users/me/email',
    {
      config: ACCOUNT,
      schema: {
        summary: 'Change my address, and send a code to the new one',
        body: emailChangeSchema,
        response: { 200: userSchema },
      },
    },
    async (request) => {
      const user = await confirmPassword(
        ctx,
        accountOf(request),
        request.body.password,
        request.ip,
      );
      return changeAddress(ctx, user, request.body, request.ip);
    },
  );

  api.post(
    '/users/me/email-code',
    { config: ACCOUNT, schema: { summary: 'Send my address a new code', response: noContent } },
    async (request, reply) => {
      const user = await getUser(ctx, accountOf(request).userId);
      await sendConfirmation(ctx, { ...user, language: requestLanguage(request) });
      return reply.code(204).send();
    },
  );

  api.post(
    '/users/me/email-confirmation',
    {
      config: ACCOUNT,
      schema: {
        summary: 'Confirm my address with the code sent to it',
        body: emailConfirmationSchema,
        response: { 200: userSchema },
      },
    },
    async (request) => {
      const user = await getUser(ctx, accountOf(request).userId);
      return confirmAddress(ctx, user, request.body.code, request.ip);
    },
  );
}

import { identitySchema, signInSettingsSchema, type SignInSettings } from '@govproc/core/identity';
import type { Language } from '@govproc/core/language';
import { z } from 'zod';
import { ACCOUNT, PUBLIC } from '../../access';
import { getAgency, requestLanguage } from '../../agencies';
import { idParams, noContent, type Api, type Context } from '../../platform';
import { getIdentity } from '../find-confirmations';
import { holderOf } from '../holder';
import { beginSignIn, claimResult, receiveAnswer } from './attempts';
import { setUpSignIn } from './set-up';
import { callbackUrl, getSignIn, removeSignIn } from './settings';

/** Everything but the secret, and the address to register at the provider. */
const shownSchema = z
  .object(signInSettingsSchema.shape)
  .omit({ clientSecret: true })
  .extend({ redirectUri: z.string() });
export type ShownSignIn = z.infer<typeof shownSchema>;

const USED_LINK: Record<Language, string> = {
  en: 'This sign-in was already used or has expired. Go back to the app and begin again.',
  es: 'Este inicio de sesión ya se usó o venció. Vuelva a la aplicación y empiece de nuevo.',
};

export function signInRoutes(api: Api, ctx: Context): void {
  const shown = (id: string, settings: SignInSettings) => ({
    ...settings,
    redirectUri: callbackUrl(ctx, id),
  });

  api.post(
    '/users/me/identity-sign-in',
    {
      config: ACCOUNT,
      schema: {
        summary: 'Begin confirming who I am through the government’s sign-in',
        body: z.object({ returnTo: z.string().max(600) }),
        response: { 200: z.object({ url: z.string() }) },
      },
    },
    (request) => beginSignIn(ctx, holderOf(request), request.body.returnTo),
  );

  api.get(
    '/agencies/:id/sign-in-callback',
    {
      config: PUBLIC,
      exposeHeadRoute: false,
      schema: { summary: 'Where the government’s sign-in sends the browser', params: idParams },
    },
    async (request, reply) => {
      const { search } = new URL(request.url, ctx.publicUrl());
      const backToApp = await receiveAnswer(ctx, request.params.id, search);
      if (backToApp) return reply.redirect(backToApp, 303);
      return reply.code(404).send(USED_LINK[requestLanguage(request)]);
    },
  );

  api.post(
    '/users/me/identity',
    {
      config: ACCOUNT,
      schema: {
        summary: 'Claim the result of my sign-in, with the secret from its redirect',
        body: z.object({ secret: z.string().max(200) }),
        response: { 200: identitySchema },
      },
    },
    async (request) => {
      await claimResult(ctx, holderOf(request), request.body.secret);
      return getIdentity(ctx, holderOf(request));
    },
  );

  api.put(
    '/admin/agencies/:id/sign-in',
    {
      schema: {
        summary: 'Set the OpenID Connect provider that confirms identity for an agency',
        params: idParams,
        body: signInSettingsSchema,
        response: { 200: shownSchema },
      },
    },
    async ({ params, body }) => {
      const { id } = await getAgency(ctx, params.id);
      await setUpSignIn(ctx, id, body);
      return shown(id, body);
    },
  );

  api.get(
    '/admin/agencies/:id/sign-in',
    {
      schema: {
        summary: 'Get an agency’s provider, without its secret',
        params: idParams,
        response: { 200: shownSchema },
      },
    },
    async ({ params: { id } }) => shown(id, await getSignIn(ctx, id)),
  );

  api.delete(
    '/admin/agencies/:id/sign-in',
    { schema: { summary: 'Remove an agency’s provider', params: idParams, response: noContent } },
    async ({ params }, reply) => {
      await removeSignIn(ctx, (await getAgency(ctx, params.id)).id);
      return reply.code(204).send();
    },
  );
}

import { once } from 'node:events';
import { createServer } from 'node:http';
import { APP_RETURN_URL } from '@govproc/core/identity';
import { createStandIn, newSigningKey } from '../../demo/sign-in/provider';
import { standInSettings } from '../../demo/sign-in/settings';

let usualKey;

/** The real oidc-provider on a port of its own, set as an agency's government sign-in. */
export async function startProvider(server, agency, changes = {}) {
  let respond;
  const http = createServer((request, response) => respond(request, response));
  await once(http.listen(0, '127.0.0.1').unref(), 'listening');
  const issuer = `http://127.0.0.1:${http.address().port}`;
  const redirectUris = [`${server.url}/api/agencies/${agency.id}/sign-in-callback`];
  const provider = {
    settings: { ...standInSettings(issuer), ...changes },
    /** Starts afresh at the same address. `intercept` answers a request itself by returning true. */
    restart(configuration = {}, intercept = undefined) {
      const jwks = { keys: [(usualKey ??= newSigningKey())] };
      const own = createStandIn({
        issuer,
        redirectUris,
        configuration: { jwks, ...configuration },
      });
      respond = (request, response) => intercept?.(request, response) || own(request, response);
    },
    stop: () => void http.close().closeAllConnections(),
  };
  provider.restart();
  await server.admin.put(`/admin/agencies/${agency.id}/sign-in`, provider.settings);
  return provider;
}

export const beginSignIn = async (citizen): Promise<string> =>
  (await citizen.post('/users/me/identity-sign-in', { returnTo: APP_RETURN_URL })).url;

/** Does what a browser does with the provider's form. Returns the address that it is sent back to. */
export async function answerForm(url: string, form: Record<string, string>): Promise<string> {
  const cookies = [];
  let at = url;
  while (!at.includes('/sign-in-callback?')) {
    const response = await fetch(at, {
      redirect: 'manual',
      headers: { cookie: cookies.join('; ') },
      ...(at.includes('/form/') && { method: 'POST', body: new URLSearchParams(form) }),
    });
    if (!response.headers.has('location')) throw new Error(await response.text());
    cookies.push(...response.headers.getSetCookie().map((cookie) => cookie.split(';')[0]));
    at = new URL(response.headers.get('location'), at).href;
  }
  return at;
}

/** Where our server sends the browser from there, or its status if it goes nowhere. */
export async function followCallback(callback: string): Promise<string> {
  const { headers, status } = await fetch(callback, { redirect: 'manual' });
  return headers.get('location') ?? String(status);
}

export const secretIn = (returned: string) => new URL(returned).searchParams.get('secret');

/** A whole sign-in, as far as the address that reopens the app. */
export const signInAs = async (citizen, { fullName, nationalId } = citizen.user) =>
  followCallback(await answerForm(await beginSignIn(citizen), { fullName, nationalId }));

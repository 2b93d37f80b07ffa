import type { ProvenPerson, SignInFailure, SignInSettings } from '@govproc/core/identity';
import * as oidc from 'openid-client';
import { hasEveryClaim, personIn } from './claims';

/** What ties the provider's answer to one request. */
export interface Checks {
  state: string;
  nonce: string;
  codeVerifier: string;
}

const TIMEOUT_SECONDS = 10;

/** Basic is the standard's default, and what a provider takes unless it lists only other ways. */
function authenticationWith(secret: string | undefined): oidc.ClientAuth {
  if (!secret) return oidc.None();
  return (server, ...request) => {
    const methods = server.token_endpoint_auth_methods_supported;
    const basic = methods?.includes('client_secret_basic') ?? true;
    (basic ? oidc.ClientSecretBasic : oidc.ClientSecretPost)(secret)(server, ...request);
  };
}

/** Read afresh for each step, so that a provider's new keys hold at once in every process. */
export function discover({ issuer, clientId, clientSecret }: SignInSettings) {
  const url = new URL(issuer);
  return oidc.discovery(url, clientId, undefined, authenticationWith(clientSecret), {
    timeout: TIMEOUT_SECONDS,
    execute: [
      oidc.enableNonRepudiationChecks,
      ...(url.protocol === 'http:' ? [oidc.allowInsecureRequests] : []),
    ],
  });
}

export async function authorizationUrl(
  settings: SignInSettings,
  callback: string,
  { state, nonce, codeVerifier }: Checks,
): Promise<string> {
  return oidc.buildAuthorizationUrl(await discover(settings), {
    redirect_uri: callback,
    scope: settings.scope,
    // On a shared phone, the browser may still be signed in as someone else.
    prompt: 'login',
    state,
    nonce,
    code_challenge: await oidc.calculatePKCECodeChallenge(codeVerifier),
    code_challenge_method: 'S256',
  }).href;
}

/** Who signed in, by the address that the provider sent the browser back to. */
export async function redeem(
  settings: SignInSettings,
  returned: URL,
  { state, nonce, codeVerifier }: Checks,
): Promise<ProvenPerson | SignInFailure> {
  if (returned.searchParams.get('error') === 'access_denied') return 'declined';
  const config = await discover(settings);
  const tokens = await oidc.authorizationCodeGrant(config, returned, {
    expectedState: state,
    expectedNonce: nonce,
    pkceCodeVerifier: codeVerifier,
  });
  // Expecting a nonce makes the library insist on an ID token.
  const claims = tokens.claims() as oidc.IDToken;
  const whole = hasEveryClaim(claims, [...settings.nameClaims, ...settings.idClaims]);
  const more =
    whole || !config.serverMetadata().userinfo_endpoint
      ? {}
      : await oidc.fetchUserInfo(config, tokens.access_token, claims.sub);
  return personIn({ ...more, ...claims }, settings) ?? 'incomplete';
}

import { APP_RETURN_URL, IDENTITY_RETURN_PATH, type SignInSettings } from '@govproc/core/identity';
import { invalid, type Context } from '../../platform';

const LOOPBACK = ['127.0.0.1', 'localhost', '[::1]'];

/** A server on this computer answers to each of its names. */
function originsOf(address: string): string[] {
  const { origin, hostname } = new URL(address);
  return LOOPBACK.includes(hostname)
    ? LOOPBACK.map((name) => origin.replace(hostname, name))
    : [origin];
}

/** The result's secret goes to this address, so it may be only the app, never one of a caller's choosing. */
export function checkReturnAddress(ctx: Context, { webAppUrl }: SignInSettings, returnTo: string) {
  const origins = [ctx.publicUrl(), webAppUrl ?? []].flat().flatMap(originsOf);
  const known = [APP_RETURN_URL, ...origins.map((origin) => origin + IDENTITY_RETURN_PATH)];
  if (known.includes(returnTo)) return;
  throw invalid('The sign-in cannot return to this address', {
    returnTo: `Use one of ${known.join(', ')}`,
  });
}

export function checkEncrypted({ issuer, webAppUrl }: SignInSettings): void {
  for (const [field, address] of Object.entries({ issuer, webAppUrl })) {
    const url = address && new URL(address);
    if (url && url.protocol !== 'https:' && !LOOPBACK.includes(url.hostname))
      throw invalid(`${field}: Use an https:// address`, { [field]: 'Use an https:// address' });
  }
}

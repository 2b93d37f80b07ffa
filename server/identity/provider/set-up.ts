import type { SignInSettings } from '@govproc/core/identity';
import { invalid, type Context } from '../../platform';
import { checkEncrypted } from './addresses';
import { discover } from './client';
import { saveSignIn } from './settings';

/** Saves an agency's provider once it has answered, so that no citizen meets a mistyped one. */
export async function setUpSignIn(ctx: Context, agencyId: string, settings: SignInSettings) {
  checkEncrypted(settings);
  await discover(settings).catch((error: Error) => {
    const problem = `No OpenID Connect provider answers as this issuer (${error.message})`;
    throw invalid(`issuer: ${problem}`, { issuer: problem });
  });
  await saveSignIn(ctx, agencyId, settings);
}

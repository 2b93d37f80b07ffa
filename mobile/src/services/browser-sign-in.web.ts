import { IDENTITY_RETURN_PATH } from '@govproc/core/identity';

export const returnUrl = () => location.origin + IDENTITY_RETURN_PATH;

/** In this tab: a pop-up may be blocked, or cut off from the app by the provider's opener policy. */
export async function signInInBrowser(url: string): Promise<void> {
  location.assign(url);
}

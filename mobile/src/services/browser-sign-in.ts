import { APP_RETURN_URL, IDENTITY_RETURN_PATH } from '@govproc/core/identity';
import { router, type Href } from 'expo-router';
import { openAuthSessionAsync } from 'expo-web-browser';

export const returnUrl = () => APP_RETURN_URL;

/** Shows a sign-in page, and then the screen that it returns to. Closing the page changes nothing. */
export async function signInInBrowser(url: string): Promise<void> {
  const result = await openAuthSessionAsync(url, APP_RETURN_URL, { preferEphemeralSession: true });
  // Android also opens the address as a link, even if it has ended the app. iOS only hands it over.
  if (result.type === 'success')
    router.navigate(result.url.replace(APP_RETURN_URL, IDENTITY_RETURN_PATH) as Href);
}

import type { Credentials } from '@govproc/core/accounts';
import { currentLanguage } from '@/i18n';
import { createApi, type Api } from '@/services/api';
import { AppError } from '@/services/errors';
import { DIRECTORY } from '@/services/network';
import { expireAccount } from './local-data';
import { GUEST, setToken, tokenOf, useServer, useSession, useUser, visitTo } from './session';

const apis = new Map<string, Api>();
const guestSignIns = new Map<string, Promise<string>>();

/** Uploads start side by side, and must all belong to one guest. */
function signInAsGuest(api: Api): Promise<string> {
  const pending =
    guestSignIns.get(api.server) ??
    api
      .post<Credentials>('/auth/guest', {}, { anonymous: true })
      .then(({ token }) => setToken(api.server, GUEST, token).then(() => token))
      .finally(() => guestSignIns.delete(api.server));
  guestSignIns.set(api.server, pending);
  return pending;
}

/** The same object for the same server, person and agency. It never sends anyone else's token. */
export function apiFor(server: string, personId: string, agencyId: string | null): Api {
  const key = JSON.stringify([server, personId, agencyId]);
  const api: Api =
    apis.get(key) ??
    createApi({
      server,
      agencyId,
      personId,
      headers: () => ({
        'X-Device-Id': visitTo(server).deviceId,
        'Accept-Language': currentLanguage(),
      }),
      knownToken: () => tokenOf(server, personId),
      newToken: () =>
        personId === GUEST ? signInAsGuest(api) : Promise.reject(new AppError('unauthorized')),
      async expire(token) {
        if (token !== tokenOf(server, personId)) return;
        if (personId === GUEST) await setToken(server, GUEST, null);
        else await expireAccount(server, personId);
      },
    });
  apis.set(key, api);
  return api;
}

/** Cases that this phone filed as a guest, and whose code was typed since the app started. */
export const guestCaseIds = new Set<string>();

/**
 * The active agency's server, as the person using the app. Screens about one case pass its id,
 * since a case opened by its code stays a guest's even while someone is signed in.
 */
export function useApi(caseId?: string): Api {
  const server = useServer();
  const agencyId = useSession(({ agency }) => agency?.id ?? null);
  const user = useUser();
  const asGuest = !user || (caseId !== undefined && guestCaseIds.has(caseId));
  return apiFor(server, asGuest ? GUEST : user.id, agencyId);
}

/** The directory's server, which lists agencies and holds health data, under no agency. */
export function useDirectoryApi(): Api {
  return apiFor(DIRECTORY, useUser(DIRECTORY)?.id ?? GUEST, null);
}

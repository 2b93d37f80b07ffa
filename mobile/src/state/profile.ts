import type { User } from '@govproc/core/accounts';
import { queryOptions } from '@tanstack/react-query';
import type { Api } from '@/services/api';
import { atAgency, isSignedIn } from './accounts';
import { queryClient } from './queries';
import { setUser } from './session';

const profileKey = (api: Api) => [...atAgency(api, null).scope, 'profile'];

/** Brings the phone's copy of an account in step with the server's, which another phone may change. */
export const profileQuery = (api: Api) =>
  queryOptions({
    queryKey: profileKey(api),
    async queryFn({ signal }) {
      const user = await api.get<User>('/users/me', { signal });
      if (isSignedIn(api)) setUser(api.server, user);
      return user;
    },
  });

/** Takes the reply to a change, which an older read still under way must not undo. */
export async function keepProfile(api: Api, user: User): Promise<void> {
  await queryClient.cancelQueries({ queryKey: profileKey(api) });
  if (isSignedIn(api)) setUser(api.server, user);
}

/** Set at sign-up, until the person has seen in Profile which address awaits its code. */
export const newAddressKey = (api: Api) => [...atAgency(api, null).scope, 'new-address'];

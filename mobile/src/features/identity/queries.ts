import type { Identity, IdentityCode } from '@govproc/core/identity';
import { useIsFocused } from '@react-navigation/native';
import { useMutation, useQuery } from '@tanstack/react-query';
import type { Api } from '@/services/api';
import { returnUrl, signInInBrowser } from '@/services/browser-sign-in';
import { store } from '@/services/storage';
import { useApi } from '@/state/api';
import { keepOffline, queryClient } from '@/state/queries';
import { useUser } from '@/state/session';

const identityKey = (api: Api) => [...api.scope, 'identity'];

/** The screen that a sign-in began from. It is stored, since the app may be ended meanwhile. */
export const startedFromKey = (api: Api) => [...api.scope, 'identity-started-from'];

/** The account's standing at the active agency. A guest has none. */
export function useIdentity({
  enabled = true,
  everyMs,
}: { enabled?: boolean; everyMs?: number } = {}) {
  const api = useApi();
  const user = useUser();
  return useQuery({
    queryKey: identityKey(api),
    queryFn: () => api.get<Identity>('/users/me/identity'),
    persister: keepOffline(api),
    enabled: enabled && !!user,
    refetchInterval: everyMs,
    subscribed: useIsFocused(),
  });
}

export const inForce = (identity?: Identity) =>
  identity?.confirmation?.endedAt === null ? identity.confirmation : undefined;

/** Whether a procedure needs a confirmation that the person is not known to have. */
export function useLacksIdentity({ needsIdentity = false }: { needsIdentity?: boolean }): boolean {
  const { data } = useIdentity({ enabled: needsIdentity });
  return needsIdentity && !inForce(data);
}

export const useIdentityConfirmed = () => !!inForce(useIdentity().data);

export function useDeskCode() {
  const api = useApi();
  return useMutation({ mutationFn: () => api.post<IdentityCode>('/users/me/identity-code') });
}

export function useGovernmentSignIn(startedFrom: string) {
  const api = useApi();
  return useMutation({
    async mutationFn() {
      const body = { returnTo: returnUrl() };
      const { url } = await api.post<{ url: string }>('/users/me/identity-sign-in', body);
      await store(startedFromKey(api), startedFrom);
      await signInInBrowser(url);
    },
  });
}

/** A secret works once, so it is sent once however often its screen is drawn. */
export function useClaim(secret: string | undefined) {
  const api = useApi();
  return useQuery({
    queryKey: [...api.scope, 'identity-claim', secret],
    async queryFn() {
      const identity = await api.post<Identity>('/users/me/identity', { secret });
      await queryClient.cancelQueries({ queryKey: identityKey(api) });
      return queryClient.setQueryData(identityKey(api), identity);
    },
    enabled: !!secret,
    staleTime: 'static',
  });
}

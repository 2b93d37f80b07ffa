import { getFocusedRouteNameFromRoute, useRoute } from '@react-navigation/native';
import { router, useNavigation, type Href } from 'expo-router';

/** This screen's parameters. expo-router's own hook decodes them twice, which changes `a%2Fb`. */
export function useParams<Params extends object>(): Params {
  return (useRoute().params ?? {}) as Params;
}

/** Back, or to the start when the screen was opened by a link. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** Opens Sign-in and returns to `next`. Health data needs the account on the directory's server. */
export function goToSignIn(next: string, server?: 'directory'): void {
  router.push({ pathname: '/sign-in', params: { next, ...(server && { server }) } });
}

/** This screen's address, from its route: during a push, the router's is still the last screen's. */
export function useHere(): string {
  const route = useRoute();
  if (route.name === '(tabs)') return `/${getFocusedRouteNameFromRoute(route) ?? ''}`;
  const params: Record<string, unknown> = { ...route.params };
  const encoded = (name: string) => encodeURIComponent(String(params[name]));
  const path = route.name
    .replace(/\/?index$/, '')
    .replace(/\[(\w+)\]/g, (_, name) => encoded(name));
  const query = Object.keys(params)
    .filter((name) => typeof params[name] === 'string' && !route.name.includes(`[${name}]`))
    .map((name) => `${name}=${encoded(name)}`);
  return query.length > 0 ? `/${path}?${query.join('&')}` : `/${path}`;
}

/** Leaves the agency picker and the account screens for `next`, and takes them out of the history. */
export function useLeaveEntry(): (next?: string) => void {
  const navigation = useNavigation();
  return (next = '') => {
    const entries =
      navigation.getState()?.routes.filter(({ name }) => /^\(auth\)/.test(name)) ?? [];
    if (entries.length > 1) router.dismiss(entries.length - 1);
    // Only a path inside the app: a link must not lead from Sign-in to another site.
    router.dismissTo(/^\/\w/.test(next) ? (next as Href) : '/catalog');
  };
}

import { router } from 'expo-router';

/** Opens Sign-in from a guest's draft, which then moves to the account. */
export function signInWithDraft(procedureId: string): void {
  const next = `/file/${encodeURIComponent(procedureId)}`;
  router.push({ pathname: '/sign-in', params: { next, draft: procedureId } });
}

import { useShallow } from 'zustand/react/shallow';
import type { Api } from '@/services/api';
import { apiFor } from './api';
import { accounts, tokenOf, useSession } from './session';

/** A line for each account on this phone, under no agency: it covers all those on its server. */
export const accountApis = (): Api[] =>
  accounts().map(({ server, user }) => apiFor(server, user.id, null));

export const useAccountApis = (): Api[] => useSession(useShallow(accountApis));

/** The same person's line to another agency on their server, or to none. */
export const atAgency = ({ scope: [server, personId] }: Api, agencyId: string | null): Api =>
  apiFor(server, personId, agencyId);

/** Check it after waiting for a reply: nothing may be stored for someone who has since left. */
export const isSignedIn = ({ scope: [server, personId] }: Api): boolean =>
  tokenOf(server, personId) !== undefined;

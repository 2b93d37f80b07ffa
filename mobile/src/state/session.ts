import type { User } from '@govproc/core/accounts';
import type { Agency } from '@govproc/core/agencies';
import { dayIn } from '@govproc/core/forms';
import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';
import { DIRECTORY } from '@/services/network';
import { readSecret, writeSecret } from '@/services/secrets';
import { readStored, store } from '@/services/storage';

/** Who uses this phone on one server. */
export interface Visit {
  /** Made for each server, so that two servers cannot tell that they see the same phone. */
  deviceId: string;
  user?: User;
  /** They chose to go on without an account. */
  asGuest?: boolean;
  /** The account's token ran out; its drafts wait for it to sign in again. */
  expired?: boolean;
}

interface Session {
  agency: Agency | null;
  /** By apiBase. */
  visits: Record<string, Visit>;
}

export const GUEST = 'guest';
const KEY = ['session'];

export const useSession = create<Session>(() => ({ agency: null, visits: {} }));

// A guest's token stays when someone signs in or out: with a code, it opens the cases filed here.
const tokens = new Map<string, string>();
const tokenKey = (server: string, personId: string) => ['token', server, personId];

export const tokenOf = (server: string, personId: string) =>
  tokens.get(tokenKey(server, personId).join());

export async function setToken(server: string, personId: string, token: string | null) {
  const key = tokenKey(server, personId);
  if (token) tokens.set(key.join(), token);
  else tokens.delete(key.join());
  await writeSecret(key, token);
}

function update(change: Partial<Session>): void {
  useSession.setState(change);
  void store(KEY, useSession.getState());
}

function setVisit(server: string, who: Omit<Visit, 'deviceId'>): Visit {
  const { visits } = useSession.getState();
  const visit = { deviceId: visits[server]?.deviceId ?? randomUUID(), ...who };
  update({ visits: { ...visits, [server]: visit } });
  return visit;
}

export const visitTo = (server: string): Visit =>
  useSession.getState().visits[server] ?? setVisit(server, {});

export async function openSession(): Promise<void> {
  const session = readStored<Session>(KEY) ?? { agency: null, visits: {} };
  useSession.setState(session);
  tokens.clear();
  for (const [server, { user }] of Object.entries(session.visits)) {
    for (const personId of user ? [GUEST, user.id] : [GUEST]) {
      const token = await readSecret(tokenKey(server, personId));
      if (token) tokens.set(tokenKey(server, personId).join(), token);
      else if (personId !== GUEST) await endSession(server, { expired: true });
    }
  }
}

export const chooseAgency = (agency: Agency) => update({ agency });

/** Does nothing to someone who is signed in. */
export function continueAsGuest(server: string): void {
  if (!visitTo(server).user) setVisit(server, { asGuest: true });
}

export function setUser(server: string, user: User): void {
  // Most screens draw again for a new object.
  if (JSON.stringify(user) !== JSON.stringify(visitTo(server).user)) setVisit(server, { user });
}

const lapseKey = (server: string, userId: string) => [server, userId, '', 'token-lapses'];

export const hasLapsed = (server: string, userId: string) =>
  (readStored<number>(lapseKey(server, userId)) ?? Infinity) < Date.now();

export async function beginSession(server: string, user: User, token: string, seconds?: number) {
  await setToken(server, user.id, token);
  await store(lapseKey(server, user.id), seconds && Date.now() + seconds * 1000);
  setUser(server, user);
}

export async function endSession(server: string, { expired = false } = {}): Promise<void> {
  const { user } = visitTo(server);
  // By this record the phone can ask, later, whether the account was deleted.
  if (user && expired) void store([server, user.id, '', 'expired'], true);
  setVisit(server, { expired });
  if (user) await setToken(server, user.id, null);
}

/** Every server on which this phone is signed in. */
export function accounts(): { server: string; user: User }[] {
  return Object.entries(useSession.getState().visits).flatMap(([server, { user }]) =>
    user ? { server, user } : [],
  );
}

/** The active agency, for screens that cannot open without one. */
export function useAgency(): Agency {
  const agency = useSession((session) => session.agency);
  if (!agency) throw new Error('This screen needs an agency.');
  return agency;
}

/** The agency's day at an instant, or now. A form's date rules count from it. */
export const useAgencyDay = (at?: string) =>
  dayIn(useAgency().timeZone, at ? new Date(at) : undefined);

export const useServer = () => useSession(({ agency }) => agency?.apiBase ?? DIRECTORY);

/** The account on a server, by default the active agency's; null for a guest. */
export function useUser(server?: string): User | null {
  const active = useServer();
  return useSession(({ visits }) => visits[server ?? active]?.user ?? null);
}

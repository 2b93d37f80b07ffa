import { Redirect } from 'expo-router';
import { Fragment, useState, type ReactNode } from 'react';
import { useHere } from '@/components/navigation';
import { useApi, useDirectoryApi } from '@/state/api';
import { useSession } from '@/state/session';
import { PerAgency } from './PerAgency';

// These open with no agency chosen and nobody signed in.
const OPEN_ROUTES = /^(\(auth\)\/agencies|procedure\/|invitation\/|verify|\+not-found)/;
const ACCOUNT_ROUTES = /^\(auth\)/;
// These show one agency's record, by an id.
const AGENCY_ROUTES = /^(procedure|file|case|document)\//;

function Detour({ pathname }: { pathname: '/agencies' | '/sign-in' }) {
  // Read once: the address changes as soon as the screen that it names is gone.
  const [next] = useState(useHere());
  return <Redirect href={{ pathname, params: next === '/' ? {} : { next } }} />;
}

/** Sends a newcomer to the agency picker and to Sign-in, and brings them back afterwards. */
export function Gate({ route, children: screen }: { route: string; children: ReactNode }) {
  const children = AGENCY_ROUTES.test(route) ? <PerAgency>{screen}</PerAgency> : screen;
  const agency = useSession((session) => session.agency);
  const visit = useSession(({ visits }) => agency && visits[agency.apiBase]);

  if (OPEN_ROUTES.test(route)) return children;
  if (!agency) return <Detour pathname="/agencies" />;
  if (ACCOUNT_ROUTES.test(route)) return children;
  if (!visit?.user && !visit?.asGuest) return <Detour pathname="/sign-in" />;
  // The tabs wrap each of their screens instead, so that the open tab stays open.
  return route === '(tabs)' ? children : <PerPerson>{children}</PerPerson>;
}

/** Nothing that a screen holds in memory carries over to another person or agency. */
export function PerPerson({ children }: { children: ReactNode }) {
  return <Fragment key={[useApi().scope, useDirectoryApi().scope].join()}>{children}</Fragment>;
}

import type { Agency } from '@govproc/core/agencies';
import { queryOptions, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { Page } from '@/services/api';
import { DIRECTORY } from '@/services/network';
import { apiFor } from '@/state/api';
import { keepCopy, queryClient } from '@/state/queries';
import { chooseAgency, GUEST, useSession } from '@/state/session';

async function fetchAgencies(): Promise<Agency[]> {
  const directory = apiFor(DIRECTORY, GUEST, null);
  return (await directory.get<Page<Agency>>('/agencies', { anonymous: true })).items;
}

const agenciesQuery = queryOptions({
  queryKey: ['agencies'],
  queryFn: fetchAgencies,
  persister: keepCopy(['agencies']),
});

export const useAgencies = (options?: { refetchOnMount: boolean }) =>
  useQuery({ ...agenciesQuery, ...options });

/** Makes an agency active, as a link or a notification asks. False if the directory lacks it. */
export async function activateAgency(id: string): Promise<boolean> {
  if (useSession.getState().agency?.id === id) return true;
  const isWanted = (agency: Agency) => agency.id === id;
  const agency =
    queryClient.getQueryData(agenciesQuery.queryKey)?.find(isWanted) ??
    (await fetchAgencies()).find(isWanted);
  if (agency) chooseAgency(agency);
  return agency !== undefined;
}

/** Keeps the saved agency's name, colour and address in step with the directory. */
export function AgencyRefresher() {
  const { data } = useAgencies();
  useEffect(() => {
    const current = data?.find(({ id }) => id === useSession.getState().agency?.id);
    if (current) chooseAgency(current);
  }, [data]);
  return null;
}

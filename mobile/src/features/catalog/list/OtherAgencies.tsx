import type { Agency } from '@govproc/core/agencies';
import { useInfiniteQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { Fragment, useState } from 'react';
import { View } from 'react-native';
import { Logo } from '@/components/navigation';
import { Button, Notice, Text } from '@/components/ui';
import { useAgencies } from '@/features/agencies';
import { useCommonText } from '@/i18n';
import { useAgency } from '@/state/session';
import { pathWithAgency } from '../links';
import { fetchCatalogOf } from '../queries';
import { useText } from '../text';
import { ProcedureCard } from './ProcedureCard';
import { searchOf } from './use-search';

/** A directory may list hundreds, and each catalog is a download. */
const AGENCIES_AT_ONCE = 6;
const BEST_RESULTS = 3;

async function searchesOf(agencies: Agency[]) {
  const catalogs = await Promise.all(
    agencies.map((it) => fetchCatalogOf(it).catch(() => undefined)),
  );
  const searches = [];
  for (const [at, agency] of agencies.entries()) {
    const catalog = catalogs[at];
    searches.push({ agency, search: catalog && (await searchOf(catalog, agency.locale)) });
  }
  return searches;
}

/** Offers to look for what this agency lacks in the others' catalogs. The query stays on the phone. */
export function OtherAgencies({ query }: { query: string }) {
  const t = useText();
  const common = useCommonText();
  const active = useAgency();
  const [asked, setAsked] = useState(false);
  const isNear = (agency: Agency) => Number(agency.region === active.region);
  const others = (useAgencies({ refetchOnMount: false }).data ?? [])
    .filter(({ id }) => id !== active.id)
    .sort((a, b) => isNear(b) - isNear(a));
  const looking = useInfiniteQuery({
    queryKey: ['other-catalogs', others.map(({ id }) => id)],
    queryFn: ({ pageParam }) => searchesOf(others.slice(pageParam, pageParam + AGENCIES_AT_ONCE)),
    initialPageParam: 0,
    getNextPageParam: (_, __, from) =>
      from + AGENCIES_AT_ONCE < others.length ? from + AGENCIES_AT_ONCE : undefined,
    enabled: asked,
    staleTime: Infinity,
    structuralSharing: false,
    networkMode: 'always',
  });
  if (others.length === 0) return null;
  if (!asked || !looking.data) {
    return (
      <View className="gap-1.5">
        <Button
          small
          variant="outlined"
          icon="travel-explore"
          label={t('lookElsewhere')}
          busy={asked}
          onPress={() => setAsked(true)}
        />
        <Text variant="caption" tone="muted" className="text-center">
          {t('lookElsewhereHint')}
        </Text>
      </View>
    );
  }

  const looked = looking.data.pages
    .flat()
    .map(({ agency, search }) => ({ agency, found: search?.(query) }));
  const matches = looked.flatMap(({ agency, found }) =>
    found && !found.partial ? { agency, ...found } : [],
  );
  const failed = looked.filter(({ found }) => !found).map(({ agency }) => agency.name);
  const searched = looked.length - failed.length;
  return (
    <View role="region" aria-label={t('elsewhere')} className="gap-3">
      <View>
        <Text variant="section" level={2}>
          {t('elsewhere')}
        </Text>
        {searched > 0 && (
          <Text variant="small" tone="muted" aria-live="polite">
            {matches.length > 0 ? t('elsewhereHint') : t('nowhere', { count: searched })}
          </Text>
        )}
      </View>
      {matches.map(({ agency, procedures, highlight }) => (
        <Fragment key={agency.id}>
          <View className="flex-row items-center gap-2">
            <Logo agency={agency} size={28} />
            <Text weight="bold" level={3} className="flex-1">
              {agency.name}
            </Text>
          </View>
          {procedures.slice(0, BEST_RESULTS).map((procedure) => (
            <ProcedureCard
              key={procedure.id}
              procedure={procedure}
              highlight={highlight}
              onPress={() => router.push(pathWithAgency(procedure))}
            />
          ))}
        </Fragment>
      ))}
      {failed.length > 0 && (
        <Notice tone="warning" text={t('unreachable', { names: failed.join(', ') })}>
          <Button
            small
            variant="outlined"
            label={common('retry')}
            busy={looking.isRefetching}
            onPress={() => looking.refetch()}
          />
        </Notice>
      )}
      {looking.hasNextPage && (
        <Button
          small
          variant="outlined"
          label={t('keepLooking')}
          busy={looking.isFetchingNextPage}
          onPress={() => looking.fetchNextPage()}
        />
      )}
    </View>
  );
}

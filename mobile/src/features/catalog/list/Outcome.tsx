import { router } from 'expo-router';
import { View } from 'react-native';
import { Button, EmptyState, Notice, Text } from '@/components/ui';
import { useCommonText, useFormat } from '@/i18n';
import { shorten } from '../describe';
import { useText } from '../text';
import type { Listing } from './listing';
import { OtherAgencies } from './OtherAgencies';

const QUOTED_LENGTH = 80;

interface OutcomeProps {
  listing: Listing;
  query: string;
  partial: boolean;
  filtered: boolean;
  onClearFilters: () => void;
}

/** Stands above the rows and says what they are. */
export function RowsHeading({ listing, query, partial, filtered, onClearFilters }: OutcomeProps) {
  const t = useText();
  const format = useFormat();
  const { count, hiddenBest } = listing;
  if (count === 0 || !(query || filtered)) return null;
  const counted = t(query ? 'results' : 'procedures', { count, number: format.number(count) });
  return (
    <>
      {partial && (
        <Notice
          icon="search-off"
          text={t('onlyPartial', { query: shorten(query, QUOTED_LENGTH) })}
        />
      )}
      {partial && <OtherAgencies query={query} />}
      {hiddenBest && <Notice icon="filter-alt" text={t('bestHidden', { name: hiddenBest.name })} />}
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 pt-1">
        <Text variant="section" level={2} aria-live="polite">
          {partial ? t('closest') : counted}
        </Text>
        {filtered && (
          <Button small variant="quiet" label={t('clearFilters')} onPress={onClearFilters} />
        )}
      </View>
    </>
  );
}

/** Says why there are no rows, and offers the way out. */
export function NoRows({
  listing: { hidden },
  query,
  onClearFilters,
  onClearQuery,
}: OutcomeProps & { onClearQuery: () => void }) {
  const t = useText();
  const common = useCommonText();
  const format = useFormat();
  if (hidden > 0) {
    return (
      <EmptyState
        icon="filter-alt-off"
        title={
          query ? t('hidden', { count: hidden, number: format.number(hidden) }) : t('noneFits')
        }
        action={{ label: t('clearFilters'), onPress: onClearFilters }}
      />
    );
  }
  if (query) {
    return (
      <>
        <EmptyState
          icon="search-off"
          title={t('noMatch', { query: shorten(query, QUOTED_LENGTH) })}
          message={t('noMatchHint')}
          action={{ label: common('clearSearch'), onPress: onClearQuery }}
        />
        <OtherAgencies query={query} />
      </>
    );
  }
  return (
    <EmptyState
      icon="inventory-2"
      title={t('none')}
      message={t('noneHint')}
      action={{ label: common('switchAgency'), onPress: () => router.push('/agencies') }}
    />
  );
}

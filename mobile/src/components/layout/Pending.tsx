import { useCommonText, useErrorText } from '@/i18n';
import { useOnline } from '@/services/network';
import { EmptyState, Skeleton } from '../ui';

/** The part of a query's result that a screen needs. */
export interface Loadable<Data> {
  data: Data | undefined;
  error: unknown;
  isFetching: boolean;
  refetch: () => Promise<unknown>;
}

/** Stands in for data that is not there: loading, offline or failed. */
export function Pending({ query, cards }: { query: Loadable<unknown>; cards?: number }) {
  const t = useCommonText();
  const errorText = useErrorText();
  const online = useOnline();
  if (!online && !query.isFetching) {
    return (
      <EmptyState
        icon="cloud-off"
        tone="warning"
        title={t('offline')}
        message={t('offlineNothingSaved')}
      />
    );
  }
  if (!query.error || query.isFetching) return <Skeleton cards={cards} />;
  return (
    <EmptyState
      icon="error-outline"
      tone="danger"
      title={t('loadFailed')}
      message={errorText(query.error)}
      action={{ label: t('retry'), onPress: query.refetch }}
    />
  );
}

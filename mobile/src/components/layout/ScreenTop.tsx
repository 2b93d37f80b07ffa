import { View } from 'react-native';
import { useCommonText } from '@/i18n';
import { useOnline } from '@/services/network';
import { retryUnsaved, useHasUnsaved } from '@/services/storage';
import { useLargeText } from '@/theme';
import { AgencyName } from '../navigation/Header';
import { Button, Notice, Text } from '../ui';
import { useIsTab } from './Frame';
import type { Loadable } from './Pending';

export interface ScreenTopProps {
  /** The page's one level-1 heading. A screen without it supplies its own. */
  title?: string;
  subtitle?: string;
  /** Replaces "You are offline" in the banner; null for a screen that says so elsewhere. */
  offlineText?: string | null;
}

/** What every screen starts with: its title, and any banner about the connection or storage. */
export function ScreenTop({
  title,
  subtitle,
  offlineText,
  query,
}: ScreenTopProps & { query?: Loadable<unknown> }) {
  const t = useCommonText();
  const online = useOnline();
  const unsaved = useHasUnsaved();
  const large = useLargeText();
  const isTab = useIsTab();
  const loaded = !query || query.data !== undefined;
  return (
    <>
      {large && isTab && <AgencyName switches />}
      {!!title && (
        <View className="gap-1 pb-1">
          <Text variant="title" level={1}>
            {title}
          </Text>
          {!!subtitle && (
            <Text variant="small" tone="muted">
              {subtitle}
            </Text>
          )}
        </View>
      )}
      {unsaved && (
        <Notice tone="danger" text={t('storageFull')}>
          <Button small variant="outlined" label={t('retry')} onPress={retryUnsaved} />
        </Notice>
      )}
      {loaded && !online && offlineText !== null && (
        <Notice tone="warning" icon="cloud-off" text={offlineText ?? t('offline')} />
      )}
      {loaded && online && !!query?.error && (
        <Notice tone="warning" text={t('refreshFailed')}>
          <Button small variant="outlined" label={t('retry')} onPress={() => query.refetch()} />
        </Notice>
      )}
    </>
  );
}

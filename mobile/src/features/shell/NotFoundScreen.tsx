import { router } from 'expo-router';
import { Screen } from '@/components/layout';
import { EmptyState } from '@/components/ui';
import { useText } from './text';

export function NotFoundScreen() {
  const t = useText();
  return (
    <Screen title={t('notFound')}>
      <EmptyState
        icon="link-off"
        title={t('notFoundHint')}
        action={{ label: t('toStart'), onPress: () => router.replace('/') }}
      />
    </Screen>
  );
}

import { useLocalSearchParams } from 'expo-router';
import { Screen } from '@/components/layout';
import { EmptyState } from '@/components/ui';
import { useCommonText } from '@/i18n';
import { useCase } from '@/state/cases';
import { Conversation } from './Conversation';
import { useText } from './text';

export function ChatScreen() {
  const t = useText();
  const common = useCommonText();
  const query = useCase(useLocalSearchParams<{ id: string }>().id);
  if (query.data?.userId) return <Conversation key={query.data.id} detail={query.data} />;
  return (
    <Screen title={t('title')} query={query}>
      <EmptyState icon="lock" title={common('signInRequired')} message={t('guestHint')} />
    </Screen>
  );
}

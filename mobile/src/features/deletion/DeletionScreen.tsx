import { router } from 'expo-router';
import { Screen } from '@/components/layout';
import { Card, EmptyState } from '@/components/ui';
import { DeletedAccounts, useShownDeleted } from './DeletedAccounts';
import { PendingDeletions } from './PendingDeletion';
import { useDeletions } from './queries';
import { useText } from './text';

/** What a notification of an agency's answer opens. */
export function DeletionScreen() {
  const t = useText();
  const requests = useDeletions();
  const deleted = useShownDeleted();
  return (
    <Screen title={t('screen')} query={requests[0]}>
      <DeletedAccounts />
      {requests.length > 0 && (
        <Card>
          <PendingDeletions />
        </Card>
      )}
      {requests.length + deleted.length === 0 && (
        <EmptyState
          icon="task-alt"
          title={t('none')}
          action={{ label: t('openProfile'), onPress: () => router.dismissTo('/profile') }}
        />
      )}
    </Screen>
  );
}

import { Button, Card, Text } from '@/components/ui';
import { useSession } from '@/state/session';
import { Answers } from './Answers';
import { dismissDeleted, useDeletedAccounts } from './receipts';
import { hostOf, useText } from './text';

/** Someone who signs in later sees nothing of an account that has gone. */
export function useShownDeleted() {
  const visits = useSession((session) => session.visits);
  return useDeletedAccounts().filter(({ server }) => !visits[server]?.user);
}

export function DeletedAccounts() {
  const t = useText();
  return useShownDeleted().map(({ server, agencies }) => (
    <Card key={server} title={t('deleted')} icon="person-off">
      <Text variant="small" tone="muted">
        {t('deletedHint', { host: hostOf(server) })}
      </Text>
      <Answers agencies={agencies} />
      <Button small variant="soft" label={t('dismiss')} onPress={() => dismissDeleted(server)} />
    </Card>
  ));
}

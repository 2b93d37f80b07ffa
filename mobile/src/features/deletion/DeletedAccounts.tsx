import { router } from 'expo-router';
import { useEffect } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { Button, Card, Text } from '@/components/ui';
import { useOnline } from '@/services/network';
import { useSession } from '@/state/session';
import { Answers } from './Answers';
import { checkReceipts, dismissDeleted, useDeletedAccounts } from './receipts';
import { hostOf, useText } from './text';

const useServersWithNoAccount = () =>
  useSession(
    useShallow(({ visits }) => Object.keys(visits).filter((server) => !visits[server]?.user)),
  );

/** The agencies' answers for an account that has gone. Someone who signs in later sees nothing. */
export function DeletedAccounts() {
  const t = useText();
  const servers = useServersWithNoAccount();
  return useDeletedAccounts()
    .filter(({ server }) => servers.includes(server))
    .map(({ server, agencies }) => (
      <Card key={server} title={t('deleted')} icon="person-off">
        <Text variant="small" tone="muted">
          {t('deletedHint', { host: hostOf(server) })}
        </Text>
        <Answers agencies={agencies} />
        <Button small variant="soft" label={t('dismiss')} onPress={() => dismissDeleted(server)} />
      </Card>
    ));
}

async function showIfDeleted(server: string) {
  // If the server cannot be asked, the receipt stays for the next start or connection.
  const deleted = await checkReceipts(server).catch(() => false);
  if (deleted && useSession.getState().agency?.apiBase === server) router.dismissTo('/profile');
}

/** The last agency's answer ends the session, which would otherwise pass for an expired sign-in. */
export function DeletionWatcher() {
  const servers = useServersWithNoAccount();
  const online = useOnline();
  useEffect(() => {
    if (online) servers.forEach(showIfDeleted);
  }, [servers, online]);
  return null;
}

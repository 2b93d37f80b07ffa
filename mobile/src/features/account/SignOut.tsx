import { useState } from 'react';
import { Button, ConfirmSheet, ErrorNotice } from '@/components/ui';
import { hasUnsentWork } from '@/state/local-data';
import { accounts, useSession } from '@/state/session';
import { useSignOut } from './queries';
import { useText } from './text';

export function SignOut() {
  const t = useText();
  const signOut = useSignOut();
  const [warning, setWarning] = useState(false);
  const signedIn = useSession(({ visits }) => Object.values(visits).some(({ user }) => user));
  if (!signedIn) return null;

  function start() {
    if (accounts().some(({ server, user }) => hasUnsentWork(server, user.id))) setWarning(true);
    else signOut.mutate();
  }

  return (
    <>
      <ErrorNotice error={signOut.error} />
      <Button
        variant="danger"
        icon="logout"
        label={t('signOut')}
        busy={signOut.isPending}
        onPress={start}
      />
      <ConfirmSheet
        open={warning}
        onClose={() => setWarning(false)}
        icon="warning"
        tone="danger"
        title={t('unsentTitle')}
        message={t('unsentWarning')}
        confirmLabel={t('signOutAnyway')}
        onConfirm={signOut.mutate}
        busy={signOut.isPending}
      />
    </>
  );
}

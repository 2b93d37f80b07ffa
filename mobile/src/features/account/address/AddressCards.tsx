import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { Button, Card, Row, Text } from '@/components/ui';
import type { Api } from '@/services/api';
import { readStored, store } from '@/services/storage';
import { useAccountApis } from '@/state/accounts';
import { useApi } from '@/state/api';
import { newAddressKey } from '@/state/profile';
import { useUser } from '@/state/session';
import { ChangeAddressSheet } from './ChangeAddressSheet';
import { ConfirmAddressSheet } from './ConfirmAddressSheet';
import { useText } from './text';

function AddressCard({ api }: { api: Api }) {
  const t = useText();
  const user = useUser(api.server);
  const [sheet, setSheet] = useState<'confirm' | 'change'>();
  const close = () => setSheet(undefined);
  useFocusEffect(
    useCallback(() => {
      if (readStored(newAddressKey(api))) void store(newAddressKey(api), undefined);
    }, [api]),
  );

  const lost = user?.emailStatus === 'lost';
  if (!lost && user?.emailStatus !== 'unconfirmed') return null;
  return (
    <Card title={t(lost ? 'lostTitle' : 'confirmTitle')} icon="mark-email-unread" highlighted>
      <Text>{t(lost ? 'lostHint' : 'unconfirmedHint', { email: user.email })}</Text>
      {!lost && <Button small label={t('enterCode')} onPress={() => setSheet('confirm')} />}
      <Button
        small
        variant={lost ? 'filled' : 'outlined'}
        label={t(lost ? 'giveAnother' : 'correct')}
        onPress={() => setSheet('change')}
      />
      {sheet === 'confirm' && <ConfirmAddressSheet api={api} email={user.email} onClose={close} />}
      {sheet === 'change' && <ChangeAddressSheet api={api} onClose={close} />}
    </Card>
  );
}

/** One for each account whose address is not proved, the directory's account for health data included. */
export function AddressCards() {
  return useAccountApis().map((api) => <AddressCard key={api.server} api={api} />);
}

export function ChangeAddress() {
  const t = useText();
  const api = useApi();
  const [open, setOpen] = useState(false);
  return (
    <>
      <Row icon="alternate-email" title={t('change')} onPress={() => setOpen(true)} />
      {open && <ChangeAddressSheet api={api} onClose={() => setOpen(false)} />}
    </>
  );
}

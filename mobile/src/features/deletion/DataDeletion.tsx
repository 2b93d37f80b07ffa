import { Row } from '@/components/ui';
import { useAccountApis } from '@/state/accounts';
import { useSession } from '@/state/session';
import { PendingDeletions } from './PendingDeletion';
import { setUnasked, useUnasked } from './queries';
import { RequestSheet } from './RequestSheet';
import { useText } from './text';

export function DataDeletion() {
  const t = useText();
  const accounts = useAccountApis();
  const severalServers = useSession(({ visits }) => Object.keys(visits).length > 1);
  const unasked = useUnasked().filter(({ account }) => accounts.includes(account));
  if (accounts.length === 0) return null;
  return (
    <>
      <Row
        icon="delete-forever"
        tone="danger"
        title={t('request')}
        hint={t('requestHint')}
        onPress={() => setUnasked(accounts.map((account) => ({ account })))}
      />
      <PendingDeletions />
      {unasked.length > 0 && (
        <RequestSheet key={unasked.length} unasked={unasked} named={severalServers} />
      )}
    </>
  );
}

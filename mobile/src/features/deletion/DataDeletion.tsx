import { Notice, Row } from '@/components/ui';
import { useFormat } from '@/i18n';
import { useAccountApis } from '@/state/accounts';
import { useSession } from '@/state/session';
import { Answers } from './Answers';
import { setUnasked, useDeletions, useUnasked } from './queries';
import { RequestSheet } from './RequestSheet';
import { useText } from './text';

export function DataDeletion() {
  const t = useText();
  const format = useFormat();
  const accounts = useAccountApis();
  const deletions = useDeletions(accounts);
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
      {deletions[0] && (
        <Notice text={t('requested', { date: format.date(deletions[0].deletionRequestedAt) })} />
      )}
      <Answers agencies={deletions.flatMap(({ agencies }) => agencies)} />
      {unasked.length > 0 && (
        <RequestSheet key={unasked.length} unasked={unasked} named={severalServers} />
      )}
    </>
  );
}

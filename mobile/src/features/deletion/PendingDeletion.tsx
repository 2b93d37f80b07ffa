import { Button, ErrorNotice, Notice } from '@/components/ui';
import { useFormat } from '@/i18n';
import type { Api } from '@/services/api';
import { useAccountApis } from '@/state/accounts';
import { useApi } from '@/state/api';
import { useSession } from '@/state/session';
import { Answers } from './Answers';
import { useDeletions, useWithdrawal } from './queries';
import { useText } from './text';

/** Says that some of these accounts await deletion, and lets the person keep them after all. */
function Waiting({ accounts, text }: { accounts: Api[]; text: 'requested' | 'cannotFile' }) {
  const t = useText();
  const format = useFormat();
  const visits = useSession((session) => session.visits);
  const withdrawal = useWithdrawal();
  const requestedAt = ({ server }: Api) => visits[server]?.user?.deletionRequestedAt;
  const waiting = accounts.filter(requestedAt);
  const since = waiting[0] && requestedAt(waiting[0]);
  if (!since) return null;
  return (
    <>
      <Notice tone="warning" text={t(text, { date: format.date(since) })}>
        <Button
          small
          variant="outlined"
          label={t('withdraw')}
          busy={withdrawal.isPending}
          onPress={() => withdrawal.mutate(waiting)}
        />
      </Notice>
      <ErrorNotice error={withdrawal.error} />
    </>
  );
}

/** Where every request of this phone's accounts stands. */
export function PendingDeletions() {
  return (
    <>
      <Waiting accounts={useAccountApis()} text="requested" />
      <Answers agencies={useDeletions().flatMap(({ data }) => data?.agencies ?? [])} />
    </>
  );
}

/** For a person who is about to file. It shows nothing unless their account awaits deletion. */
export const DeletionBlocksFiling = () => <Waiting accounts={[useApi()]} text="cannotFile" />;

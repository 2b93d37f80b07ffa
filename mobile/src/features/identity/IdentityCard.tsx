import type { Identity } from '@govproc/core/identity';
import { goToSignIn, useHere } from '@/components/navigation';
import { Badge, Button, Card, ErrorNotice, Notice, Text } from '@/components/ui';
import { useAgency, useUser } from '@/state/session';
import { Confirmed } from './Confirmed';
import { DeskCode } from './DeskCode';
import { inForce, useGovernmentSignIn, useIdentity } from './queries';
import { useText } from './text';

function GovernmentSignIn({ name, returnTo }: { name: string; returnTo: string }) {
  const t = useText();
  const signIn = useGovernmentSignIn(returnTo);
  return (
    <>
      <Button
        icon="login"
        label={t('signInWith', { name })}
        busy={signIn.isPending}
        onPress={() => signIn.mutate()}
      />
      <ErrorNotice error={signIn.error} />
    </>
  );
}

function Ways({ identity, returnTo }: { identity: Identity; returnTo: string }) {
  const { confirmation, signInName } = identity;
  const t = useText();
  const ending = confirmation?.endedBy;
  return (
    <>
      {ending && ending !== 'replacement' && (
        <Notice tone="warning" text={t(ending, { reason: confirmation.endReason ?? '' })} />
      )}
      {!!signInName && <GovernmentSignIn name={signInName} returnTo={returnTo} />}
      <DeskCode only={!signInName} />
    </>
  );
}

/** Whether the active agency has confirmed who the person is, and the ways to have it do so. */
export function IdentityCard({ needed, returnTo }: { needed?: boolean; returnTo?: string }) {
  const t = useText();
  const agency = useAgency().name;
  const user = useUser();
  const here = useHere();
  const { data, error, refetch } = useIdentity();
  const confirmation = inForce(data);
  return (
    <Card title={t(needed ? 'neededTitle' : 'title')} icon="verified-user" aria-live="polite">
      {confirmation ? (
        <Confirmed confirmation={confirmation} />
      ) : (
        <>
          {data && <Badge tone={needed ? 'warning' : 'neutral'} label={t('unconfirmed')} />}
          <Text tone="muted">{t(needed ? 'neededHint' : 'hint', { agency })}</Text>
          {data ? (
            <Ways identity={data} returnTo={returnTo ?? here} />
          ) : (
            <ErrorNotice error={error} onRetry={refetch} />
          )}
          {!user && (
            <Button variant="soft" label={t('signInFirst')} onPress={() => goToSignIn(here)} />
          )}
        </>
      )}
    </Card>
  );
}

/** The same, for a procedure that cannot be signed or filed without it. */
export const IdentityNeeded = () => <IdentityCard needed />;

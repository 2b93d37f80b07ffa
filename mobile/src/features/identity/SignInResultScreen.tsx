import { SIGN_IN_FAILURES } from '@govproc/core/identity';
import { router, type Href } from 'expo-router';
import { Screen } from '@/components/layout';
import { useParams } from '@/components/navigation';
import { Button, ErrorNotice, Notice, Skeleton } from '@/components/ui';
import { useCommonText } from '@/i18n';
import { isPassing } from '@/services/errors';
import { readStored } from '@/services/storage';
import { useApi } from '@/state/api';
import { IdentityCard } from './IdentityCard';
import { startedFromKey, useClaim, useIdentityConfirmed } from './queries';
import { useText } from './text';

/** Where a government sign-in returns to, with its result's secret or why there is none. */
export function SignInResultScreen() {
  const t = useText();
  const common = useCommonText();
  const api = useApi();
  const params = useParams<{ secret?: string; failure?: string }>();
  const claim = useClaim(params.secret);
  const confirmed = useIdentityConfirmed();
  const failure = SIGN_IN_FAILURES.find((known) => known === params.failure);
  const startedFrom = readStored<string>(startedFromKey(api)) ?? '/profile';
  const leave = () => router.dismissTo(startedFrom as Href);
  return (
    <Screen
      title={t('confirmTitle')}
      onBack={leave}
      footer={
        <Button
          variant={confirmed ? 'filled' : 'quiet'}
          label={confirmed ? t('continue') : common('notNow')}
          onPress={leave}
        />
      }
    >
      {/* A used secret is no news once its confirmation has arrived. */}
      {!confirmed && failure && <Notice tone="warning" text={t(failure)} />}
      {!confirmed && (
        <ErrorNotice
          error={claim.error}
          onRetry={isPassing(claim.error) ? claim.refetch : undefined}
        />
      )}
      {claim.isLoading ? <Skeleton cards={1} /> : <IdentityCard returnTo={startedFrom} />}
    </Screen>
  );
}

import type { ComponentType } from 'react';
import { Screen } from '@/components/layout';
import { goToSignIn, useHere } from '@/components/navigation';
import { EmptyState } from '@/components/ui';
import { defineText, useCommonText } from '@/i18n';
import { DIRECTORY } from '@/services/network';
import { useUser } from '@/state/session';

const [useText] = defineText(
  'health-gate',
  {
    title: 'Health',
    reason:
      'Lab results are private, so they are kept in your own account. No agency can see them.',
  },
  {
    title: 'Salud',
    reason:
      'Los resultados de laboratorio son privados y se guardan en su propia cuenta. Ningún organismo puede verlos.',
  },
);

function SignInFirst() {
  const t = useText();
  const common = useCommonText();
  const here = useHere();
  return (
    <Screen title={t('title')}>
      <EmptyState
        icon="lock-outline"
        title={common('signInRequired')}
        message={t('reason')}
        action={{ label: common('signIn'), onPress: () => goToSignIn(here, 'directory') }}
      />
    </Screen>
  );
}

/** Shows a screen of the health area only to someone signed in on the directory's server. */
export function healthScreen(Content: ComponentType) {
  return function HealthAreaScreen() {
    return useUser(DIRECTORY) ? <Content /> : <SignInFirst />;
  };
}

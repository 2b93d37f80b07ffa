import type { ReactNode } from 'react';
import { Screen } from '@/components/layout';
import { goToSignIn, useHere } from '@/components/navigation';
import { EmptyState } from '@/components/ui';
import { defineText, useCommonText } from '@/i18n';
import { DIRECTORY } from '@/services/network';
import { useUser } from '@/state/session';

// Apart from text.ts, which loads only with the health screens.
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

/** Shows a health screen only to someone signed in on the directory's server. */
export function AccountGate({ children }: { children: ReactNode }) {
  const t = useText();
  const common = useCommonText();
  const here = useHere();
  if (useUser(DIRECTORY)) return children;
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

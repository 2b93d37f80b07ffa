import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { EmptyState } from '@/components/ui';
import { useAgency } from '@/state/session';
import { useDetailText } from './text';

/** Explains why a link or a draft leads no further. */
export function Withdrawn({ children }: { children?: ReactNode }) {
  const t = useDetailText();
  const agency = useAgency();
  return (
    <EmptyState
      icon="event-busy"
      tone="warning"
      title={t('withdrawn')}
      message={t('withdrawnHint', { agency: agency.name })}
      action={{ label: t('toCatalog'), onPress: () => router.dismissTo('/catalog') }}
    >
      {children}
    </EmptyState>
  );
}

import type { Agency } from '@govproc/core/agencies';
import { useRoute } from '@react-navigation/native';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { Screen } from '@/components/layout';
import { useHere } from '@/components/navigation';
import { Button, EmptyState } from '@/components/ui';
import { notePage, takeReturnNote } from '@/services/page-notes';
import { chooseAgency, useSession } from '@/state/session';
import { useText } from './text';

// By route key, since a browser's Back draws a screen anew under the key that it had.
const openedUnder = new Map<string, Agency>();

function agencyOf(key: string, path: string): Agency | null {
  const agency =
    openedUnder.get(key) ?? takeReturnNote<Agency>(path) ?? useSession.getState().agency;
  if (agency) {
    openedUnder.set(key, agency);
    notePage(path, agency);
  }
  return agency;
}

/** An id means something else at another agency, so a screen stays with the one that it was opened under. */
export function PerAgency({ children }: { children: ReactNode }) {
  const t = useText();
  const { key, params } = useRoute();
  const here = useHere();
  const active = useSession((session) => session.agency);
  // A shared link names its own agency, and makes that the active one.
  const named = !!params && 'agency' in params;
  const [own] = useState(() => (named ? null : agencyOf(key, here)));

  if (named || !own || own.id === active?.id) return children;
  return (
    <Screen>
      <EmptyState
        icon="swap-horiz"
        title={t('otherAgency', { agency: own.name })}
        action={{ label: t('switchBack'), onPress: () => chooseAgency(own) }}
      >
        <Button variant="quiet" label={t('toStart')} onPress={() => router.dismissTo('/catalog')} />
      </EmptyState>
    </Screen>
  );
}

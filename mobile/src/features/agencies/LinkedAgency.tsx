import { useQuery } from '@tanstack/react-query';
import { Redirect, router } from 'expo-router';
import { useId, type ReactNode } from 'react';
import { Screen } from '@/components/layout';
import { EmptyState } from '@/components/ui';
import { useSession } from '@/state/session';
import { activateAgency } from './queries';
import { useText } from './text';

interface Props {
  agencyId: string;
  /** Of the screen, while the agency is looked up. */
  title: string;
  children: ReactNode;
}

/** A shared link names its agency, which becomes the active one, also on a fresh install. */
export function LinkedAgency({ agencyId, title, children }: Props) {
  const t = useText();
  const isActive = useSession(({ agency }) => agency?.id === agencyId);
  // Once for each opening of the link: a later switch of agency must not be undone.
  const listed = useQuery({
    queryKey: ['shared-link', useId(), agencyId],
    queryFn: () => activateAgency(agencyId),
    staleTime: 'static',
    gcTime: 0,
  });

  if (isActive) return children;
  if (listed.data) return <Redirect href="/catalog" />;
  return (
    <Screen title={title} query={listed}>
      <EmptyState
        icon="link-off"
        tone="warning"
        title={t('unknownAgency')}
        action={{ label: t('chooseAgency'), onPress: () => router.replace('/agencies') }}
      />
    </Screen>
  );
}

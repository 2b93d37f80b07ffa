import { useQuery } from '@tanstack/react-query';
import { Redirect, router } from 'expo-router';
import { useId } from 'react';
import { Screen } from '@/components/layout';
import { useParams } from '@/components/navigation';
import { EmptyState } from '@/components/ui';
import { activateAgency } from '@/features/agencies';
import { useSession } from '@/state/session';
import { procedurePath } from '../links';
import { ProcedureDetail } from './ProcedureDetail';
import { useDetailText } from './text';

/** A shared link names its agency, which becomes the active one, also on a fresh install. */
function SharedProcedure({ id, agencyId }: { id: string; agencyId: string }) {
  const t = useDetailText();
  const isActive = useSession(({ agency }) => agency?.id === agencyId);
  // Once for each opening of the link: a later switch of agency must not be undone.
  const listed = useQuery({
    queryKey: ['shared-link', useId(), agencyId],
    queryFn: () => activateAgency(agencyId),
    staleTime: 'static',
    gcTime: 0,
  });

  if (isActive) return <ProcedureDetail key={id} id={id} />;
  if (listed.data) return <Redirect href="/catalog" />;
  return (
    <Screen title={t('procedure')} query={listed}>
      <EmptyState
        icon="link-off"
        tone="warning"
        title={t('unknownAgency')}
        action={{ label: t('chooseAgency'), onPress: () => router.replace('/agencies') }}
      />
    </Screen>
  );
}

export function ProcedureScreen() {
  const { id, agency } = useParams<{ id: string; agency?: string }>();
  const hasAgency = useSession((session) => session.agency !== null);
  if (agency) return <SharedProcedure id={id} agencyId={agency} />;
  if (hasAgency) return <ProcedureDetail key={id} id={id} />;
  return <Redirect href={{ pathname: '/agencies', params: { next: procedurePath(id) } }} />;
}

import type { Case, CaseStatus } from '@govproc/core/cases';
import { router } from 'expo-router';
import { ListScreen, Screen } from '@/components/layout';
import { goToSignIn } from '@/components/navigation';
import { Button, EmptyState, Text } from '@/components/ui';
import { useCommonText, useStatusText } from '@/i18n';
import { useUser } from '@/state/session';
import { useCases } from '@/state/cases';
import { CaseCard } from './CaseCard';
import { isAnswered } from './StatusBadge';
import { useText } from './text';

type Group = CaseStatus | 'answered';

// What needs the citizen comes first, and what is over comes last.
const GROUPS: Group[] = [
  'action_required',
  'answered',
  'submitted',
  'in_review',
  'approved',
  'rejected',
  'closed',
  'cancelled',
];

function grouped(cases: Case[]): (Group | Case)[] {
  return GROUPS.flatMap((status) => {
    const members = cases.filter(
      (item) => (isAnswered(item) ? 'answered' : item.status) === status,
    );
    return members.length > 0 ? [status, ...members] : [];
  });
}

function AccountCases() {
  const t = useText();
  const status = useStatusText();
  const cases = useCases();
  return (
    <ListScreen
      title={t('title')}
      subtitle={t('subtitle')}
      query={cases}
      top={
        <Button
          small
          variant="soft"
          className="self-start"
          icon="folder-open"
          label={t('documents')}
          onPress={() => router.push('/documents')}
        />
      }
      items={cases.data && grouped(cases.data)}
      itemKey={(row) => (typeof row === 'string' ? row : row.id)}
      renderItem={(row) =>
        typeof row === 'string' ? (
          <Text variant="section" level={2}>
            {row === 'answered' ? t('waiting') : status(row)}
          </Text>
        ) : (
          <CaseCard item={row} />
        )
      }
      empty={
        <EmptyState
          icon="assignment"
          title={t('none')}
          action={{ label: t('toCatalog'), onPress: () => router.navigate('/catalog') }}
        />
      }
    />
  );
}

export function CasesScreen() {
  const t = useText();
  const common = useCommonText();
  if (useUser()) return <AccountCases />;
  return (
    <Screen title={t('title')} subtitle={t('subtitle')}>
      <EmptyState
        icon="assignment"
        title={t('guest')}
        message={t('guestHint')}
        action={{ label: common('signIn'), onPress: () => goToSignIn('/cases') }}
      >
        <Button variant="quiet" label={t('track')} onPress={() => router.navigate('/track')} />
      </EmptyState>
    </Screen>
  );
}

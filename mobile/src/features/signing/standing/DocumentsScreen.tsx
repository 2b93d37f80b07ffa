import { router } from 'expo-router';
import { ListScreen, Screen } from '@/components/layout';
import { goToSignIn } from '@/components/navigation';
import { Button, EmptyState } from '@/components/ui';
import { useCommonText } from '@/i18n';
import { useUser } from '@/state/session';
import { HeldDocumentCard } from './HeldDocumentCard';
import { useHeldDocuments } from './queries';
import { useStandingText } from './text';

function AccountDocuments() {
  const t = useStandingText();
  const documents = useHeldDocuments();
  return (
    <ListScreen
      title={t('documents')}
      subtitle={t('documentsHint')}
      query={documents}
      items={documents.data?.items}
      itemKey={({ caseId, fileKey }) => `${caseId} ${fileKey}`}
      renderItem={(held) => (
        <HeldDocumentCard held={held} title={held.procedureName}>
          {!!held.caseId && held.standing !== 'not_submitted' && (
            <Button
              small
              variant="quiet"
              label={t('openCase')}
              onPress={() => router.push(`/case/${held.caseId}`)}
            />
          )}
        </HeldDocumentCard>
      )}
      empty={<EmptyState icon="folder-open" title={t('none')} message={t('noneHint')} />}
    />
  );
}

export function DocumentsScreen() {
  const t = useStandingText();
  const common = useCommonText();
  if (useUser()) return <AccountDocuments />;
  return (
    <Screen title={t('documents')}>
      <EmptyState
        icon="folder-open"
        title={t('guest')}
        action={{ label: common('signIn'), onPress: () => goToSignIn('/documents') }}
      />
    </Screen>
  );
}

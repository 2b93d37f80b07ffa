import { router } from 'expo-router';
import { useState } from 'react';
import { ConfirmSheet, Row } from '@/components/ui';
import { openComparison } from '../links';
import { Menu } from '../Menu';
import { useDeleteStudy } from '../queries';
import { useStudyText } from './text';

export function StudyActions({ id }: { id: string }) {
  const t = useStudyText();
  const deletion = useDeleteStudy(id);
  const [asking, setAsking] = useState(false);
  const leave = () => {
    setAsking(false);
    router.dismissTo('/health');
  };
  return (
    <Menu>
      <Row icon="compare-arrows" title={t('compare')} onPress={() => openComparison(id)} />
      <Row
        icon="edit"
        title={t('correct')}
        onPress={() => router.push({ pathname: '/study/[id]/edit', params: { id } })}
      />
      <Row
        icon="delete-outline"
        tone="danger"
        title={t('delete')}
        onPress={() => setAsking(true)}
      />
      <ConfirmSheet
        open={asking}
        onClose={() => setAsking(false)}
        icon="delete-outline"
        tone="danger"
        title={t('deleteTitle')}
        message={t('deleteHint')}
        confirmLabel={t('deleteConfirm')}
        busy={deletion.isPending}
        error={deletion.error}
        onConfirm={() => deletion.mutate(undefined, { onSuccess: leave })}
      />
    </Menu>
  );
}

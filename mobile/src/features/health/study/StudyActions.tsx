import type { Study } from '@govproc/core/studies';
import { router } from 'expo-router';
import { useState } from 'react';
import { ConfirmSheet, Row } from '@/components/ui';
import { openComparison } from '../links';
import { Menu } from '../Menu';
import { MoveStudySheet } from '../people/MoveStudySheet';
import { usePeopleText } from '../people/text';
import { useDeleteStudy } from '../queries';
import { useStudyText } from './text';

export function StudyActions({ study }: { study: Study }) {
  const t = useStudyText();
  const people = usePeopleText();
  const { id } = study;
  const [moving, setMoving] = useState(false);
  const [asking, setAsking] = useState(false);
  const deletion = useDeleteStudy(id, () => {
    setAsking(false);
    router.dismissTo('/health');
  });
  return (
    <Menu>
      <Row icon="compare-arrows" title={t('compare')} onPress={() => openComparison(id)} />
      <Row
        icon="edit"
        title={t('correct')}
        onPress={() => router.push({ pathname: '/study/[id]/edit', params: { id } })}
      />
      <Row icon="switch-account" title={people('move')} onPress={() => setMoving(true)} />
      {moving && <MoveStudySheet study={study} onClose={() => setMoving(false)} />}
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
        onConfirm={() => deletion.mutate()}
      />
    </Menu>
  );
}

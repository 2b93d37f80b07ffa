import { router } from 'expo-router';
import { Card, Divider, Row } from '@/components/ui';
import { useStudyText } from './text';

export function Explanations({ id }: { id: string }) {
  const t = useStudyText();
  return (
    <Card>
      <Row
        icon="menu-book"
        title={t('reading')}
        hint={t('readingHint')}
        onPress={() => router.push({ pathname: '/study/[id]/reading', params: { id } })}
      />
      <Divider />
      <Row
        icon="summarize"
        title={t('report')}
        hint={t('reportHint')}
        onPress={() => router.push({ pathname: '/study/[id]/report', params: { id } })}
      />
    </Card>
  );
}

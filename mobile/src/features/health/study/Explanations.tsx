import { router } from 'expo-router';
import { Card, Row } from '@/components/ui';
import { useStudyText } from './text';

export function Explanations({ id }: { id: string }) {
  const t = useStudyText();
  return (
    <Card className="gap-y-0 py-1.5">
      <Row
        icon="menu-book"
        title={t('reading')}
        onPress={() => router.push({ pathname: '/study/[id]/reading', params: { id } })}
      />
      <Row
        icon="summarize"
        title={t('report')}
        onPress={() => router.push({ pathname: '/study/[id]/report', params: { id } })}
      />
    </Card>
  );
}

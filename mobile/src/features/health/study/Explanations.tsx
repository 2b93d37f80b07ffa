import { router } from 'expo-router';
import { Row } from '@/components/ui';
import { Menu } from '../Menu';
import { useStudyText } from './text';

export function Explanations({ id }: { id: string }) {
  const t = useStudyText();
  return (
    <Menu>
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
    </Menu>
  );
}

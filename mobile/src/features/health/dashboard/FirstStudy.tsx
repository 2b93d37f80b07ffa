import { Card, EmptyState, Row } from '@/components/ui';
import { addStudy } from '../links';
import { useText } from '../text';

export function FirstStudy() {
  const t = useText();
  return (
    <>
      <EmptyState
        icon="insights"
        title={t('emptyTitle')}
        message={`${t('emptyHint')} ${t('private')}`}
        action={{ label: t('addStudy'), onPress: addStudy }}
      />
      <Card>
        <Row icon="photo-camera" title={t('stepAdd')} hint={t('stepAddHint')} />
        <Row icon="fact-check" title={t('stepCheck')} hint={t('stepCheckHint')} />
        <Row icon="show-chart" title={t('stepFollow')} hint={t('stepFollowHint')} />
      </Card>
    </>
  );
}

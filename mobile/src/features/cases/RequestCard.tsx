import type { AgencyRequest } from '@govproc/core/cases';
import { router } from 'expo-router';
import { Button, Card, Fact, Notice, Text } from '@/components/ui';
import { useFormat } from '@/i18n';
import { useText } from './text';

export function RequestCard({ caseId, request }: { caseId: string; request: AgencyRequest }) {
  const t = useText();
  const format = useFormat();
  const { note, requestedDocs, answeredAt, signFileKey } = request;
  return (
    <Card title={t(answeredAt ? 'answeredRequest' : 'request')} icon="feedback">
      {!!note && <Text selectable>{note}</Text>}
      {requestedDocs.length > 0 && (
        <Fact label={t('requested')} value={requestedDocs.map(({ label }) => label).join('\n')} />
      )}
      {!!answeredAt && (
        <Notice tone="success" text={t('answered', { date: format.dateTime(answeredAt) })} />
      )}
      <Button
        variant={answeredAt || signFileKey ? 'soft' : 'filled'}
        label={t(answeredAt ? 'respondAgain' : 'respond')}
        onPress={() => router.push(`/case/${caseId}/respond`)}
      />
    </Card>
  );
}

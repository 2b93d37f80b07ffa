import {
  labelOfPart,
  missingDocuments,
  partWith,
  whatIsAwaited,
  type AgencyRequest,
} from '@govproc/core/cases';
import type { Form } from '@govproc/core/forms';
import { router } from 'expo-router';
import { Button, Card, Fact, Notice, Text } from '@/components/ui';
import { useFormat } from '@/i18n';
import { useText } from './text';

interface Props {
  caseId: string;
  form: Form;
  request: AgencyRequest;
}

function Labels({ title, labels }: { title: string; labels: string[] }) {
  return labels.length > 0 ? <Fact label={title} value={labels.join('\n')} /> : null;
}

export function RequestCard({ caseId, form, request }: Props) {
  const t = useText();
  const format = useFormat();
  const { note, requestedDocs, correctFields = [], sentDocs, answeredAt, dueOn } = request;
  const awaited = whatIsAwaited(request);
  const replied = Boolean(sentDocs ?? answeredAt);
  const toCorrect = correctFields.flatMap((key) => partWith(form, key) ?? []);
  return (
    <Card title={t(awaited ? 'request' : 'answeredRequest')} icon="feedback">
      {!!note && <Text selectable>{note}</Text>}
      <Labels title={t('requested')} labels={requestedDocs.map(({ label }) => label)} />
      <Labels title={t('toCorrect')} labels={toCorrect.map(labelOfPart)} />
      {replied && (
        <Labels title={t('notSent')} labels={missingDocuments(request).map(({ label }) => label)} />
      )}
      {awaited && !!dueOn && (
        <Fact icon="event" label={t('dueOn')} value={format.calendarDate(dueOn)} />
      )}
      {!!request.signFileKey && replied && <Notice tone="warning" text={t('stillToSign')} />}
      {!awaited && !!answeredAt && (
        <Notice tone="success" text={t('answered', { date: format.dateTime(answeredAt) })} />
      )}
      <Button
        variant={awaited === 'response' ? 'filled' : 'soft'}
        label={t(replied ? 'respondAgain' : 'respond')}
        onPress={() => router.push(`/case/${caseId}/respond`)}
      />
    </Card>
  );
}

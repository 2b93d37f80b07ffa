import type { AgencyRequest, CaseDetail } from '@govproc/core/cases';
import { LIMITS } from '@govproc/core/limits';
import { useLocalSearchParams } from 'expo-router';
import { Questions } from '@/components/forms';
import { Screen } from '@/components/layout';
import {
  Button,
  Card,
  EmptyState,
  ErrorNotice,
  Fact,
  Notice,
  Text,
  TextField,
} from '@/components/ui';
import { SlotCard, StillNeeded } from '@/features/documents';
import { useOnline } from '@/services/network';
import { useCase } from '@/state/cases';
import { useText } from './text';
import { useResponse } from './use-response';

function ResponseForm({ detail, request }: { detail: CaseDetail; request: AgencyRequest }) {
  const t = useText();
  const online = useOnline();
  const { draft, update, slots, lacks, asking, respond, send, isEmpty, missing, earlier } =
    useResponse(detail, request);
  const limit = LIMITS.messageChars;
  const tooLong = draft.text.length > limit;
  const correcting = asking.parts.length > 0;
  const needs =
    lacks.length === 0 && isEmpty ? [t(correcting ? 'emptyCorrection' : 'emptyAnswer')] : lacks;

  if (earlier) {
    const files = draft.files.map(({ name }) => name);
    return (
      <Screen title={t('respond')} subtitle={detail.procedureName}>
        <Card title={t('newRequest')} icon="feedback">
          {!!request.note && <Text>{request.note}</Text>}
          <Notice tone="warning" text={t('earlierDraft')} />
          <Fact
            label={t('earlierAnswer')}
            value={[draft.text, ...files].filter(Boolean).join('\n')}
          />
          <Button label={t('startAgain')} onPress={earlier.discard} />
          <Button variant="soft" label={t('useEarlier')} onPress={earlier.keep} />
        </Card>
      </Screen>
    );
  }
  return (
    <Screen
      title={t('respond')}
      subtitle={detail.procedureName}
      footer={
        <>
          <ErrorNotice error={respond.error} />
          <Button
            label={t('send')}
            disabled={!online || tooLong || needs.length > 0}
            busy={respond.isPending}
            onPress={send}
          />
        </>
      }
    >
      <Card title={t('request')} icon="feedback">
        {!!request.note && <Text>{request.note}</Text>}
        {correcting && (
          <Text tone="muted">
            {t(detail.procedure.needsSignature ? 'correctAndSign' : 'correctBelow')}
          </Text>
        )}
        <TextField
          multiline
          label={t('yourAnswer')}
          optional={request.requestedDocs.length > 0 || correcting}
          value={draft.text}
          error={tooLong ? t('answerTooLong', { limit }) : undefined}
          onChangeText={(text) => update(() => ({ text }))}
        />
      </Card>
      <Questions asking={asking} />
      {slots.map((slot) => (
        <SlotCard key={slot.rules.key} slot={slot} />
      ))}
      {!isEmpty && missing.length > 0 && (
        <Notice
          tone="warning"
          text={t('sendingWithout', { labels: missing.map(({ label }) => label).join(', ') })}
        />
      )}
      <StillNeeded needs={needs.map((text) => ({ text }))} />
    </Screen>
  );
}

export function RespondScreen() {
  const t = useText();
  const query = useCase(useLocalSearchParams<{ id: string }>().id);
  if (query.data?.request) return <ResponseForm detail={query.data} request={query.data.request} />;
  return (
    <Screen title={t('respond')} query={query}>
      <EmptyState icon="task-alt" title={t('noRequest')} />
    </Screen>
  );
}

import type { AgencyRequest, CaseDetail, CaseResponse } from '@govproc/core/cases';
import { LIMITS } from '@govproc/core/limits';
import { randomUUID } from 'expo-crypto';
import { router, useLocalSearchParams } from 'expo-router';
import { Screen } from '@/components/layout';
import { Button, Card, EmptyState, ErrorNotice, Text, TextField } from '@/components/ui';
import { SlotCard, StillNeeded, useDocuments } from '@/features/documents';
import { hasCode } from '@/services/errors';
import { useOnline } from '@/services/network';
import { UNSENT } from '@/services/storage';
import { useApi } from '@/state/api';
import { useCase } from '@/state/cases';
import { discardDraft, useSavedRecord, type Update, type WithFiles } from '@/state/drafts';
import { useCaseAction } from './queries';
import { useText } from './text';

interface ResponseDraft extends WithFiles {
  id: string;
  text: string;
}

function ResponseForm({ detail, request }: { detail: CaseDetail; request: AgencyRequest }) {
  const t = useText();
  const online = useOnline();
  const api = useApi(detail.id);
  const key = [...api.scope, UNSENT, 'responses', detail.id];
  const [draft, save] = useSavedRecord<ResponseDraft>(key, () => ({ id: '', text: '', files: [] }));
  // A retry keeps its id and counts once. An edit gets a new one, or it could pass for a retry.
  const update: Update<ResponseDraft> = (change) =>
    save((current) => ({ ...change(current), id: randomUUID() }));
  // A second answer adds to the first, which brought all that was required.
  const wanted = request.requestedDocs.map((doc) => ({
    ...doc,
    required: doc.required && !request.answeredAt,
  }));
  const documents = useDocuments(api, wanted, draft, update);
  const respond = useCaseAction<CaseResponse>(detail.id, 'responses');

  const limit = LIMITS.messageChars;
  const tooLong = draft.text.length > limit;
  const empty = !draft.text.trim() && documents.attachments.length === 0;
  const lacks = documents.lacks.length === 0 && empty ? [t('emptyAnswer')] : documents.lacks;

  const send = () =>
    respond.mutate(
      { id: draft.id, text: draft.text, attachments: documents.attachments },
      {
        onSuccess() {
          router.dismissTo(`/case/${detail.id}`);
          void discardDraft(key);
        },
        onError: (error) => hasCode(error, 'file_missing') && documents.uploadAgain(),
      },
    );

  return (
    <Screen
      title={t('respond')}
      subtitle={detail.procedureName}
      footer={
        <>
          <ErrorNotice error={respond.error} />
          <Button
            label={t('send')}
            disabled={!online || tooLong || lacks.length > 0}
            busy={respond.isPending}
            onPress={send}
          />
        </>
      }
    >
      <Card title={t('request')} icon="feedback">
        {!!request.note && <Text>{request.note}</Text>}
        <TextField
          multiline
          label={t('yourAnswer')}
          optional={wanted.length > 0}
          value={draft.text}
          error={tooLong ? t('answerTooLong', { limit }) : undefined}
          onChangeText={(text) => update(() => ({ text }))}
        />
      </Card>
      {documents.slots.map((slot) => (
        <SlotCard key={slot.rules.key} slot={slot} />
      ))}
      <StillNeeded needs={lacks.map((text) => ({ text }))} />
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

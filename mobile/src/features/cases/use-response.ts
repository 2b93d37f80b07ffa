import {
  correctable,
  documentsAdded,
  missingDocuments,
  otherDocuments,
  responseSlots,
  type AgencyRequest,
  type CaseDetail,
  type CaseResponse,
} from '@govproc/core/cases';
import { translate } from '@govproc/core/catalog';
import { formParts, type TypedAnswers } from '@govproc/core/forms';
import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { useEffect, useEffectEvent, useMemo } from 'react';
import { useAnswers, useAsking } from '@/components/forms';
import { useDocuments } from '@/features/documents';
import { useLanguage } from '@/i18n';
import { hasCode } from '@/services/errors';
import { UNSENT } from '@/services/storage';
import { useApi } from '@/state/api';
import { discardDraft, useSavedRecord, type Update, type WithFiles } from '@/state/drafts';
import { useCaseAction } from './queries';
import { useText } from './text';

interface ResponseDraft extends WithFiles {
  id: string;
  /** The request that it was written for. A draft that 0.2.0 saved has only its time. */
  requestId?: string;
  savedAt?: string;
  text: string;
  answers?: TypedAnswers;
}

function isForEarlierRequest(
  { requestId, savedAt }: ResponseDraft,
  { request, events }: CaseDetail,
) {
  if (requestId) return requestId !== request?.id;
  const askedAt = events.findLast(({ kind }) => kind === 'status')?.at ?? '';
  return savedAt !== undefined && savedAt < askedAt;
}

/** The answers that the agency opened for correction, starting from those on file. */
function useCorrection(
  detail: CaseDetail,
  { correctFields = [], correction }: AgencyRequest,
  draft: ResponseDraft,
  update: Update<ResponseDraft>,
) {
  const language = useLanguage();
  const procedure = useMemo(
    () => translate(detail.procedure, language),
    [detail.procedure, language],
  );
  const onFile = correction?.answers ?? detail.answers;
  const open = correctable(procedure, correctFields);
  const form = useAnswers(
    procedure,
    draft.answers ?? onFile,
    (change) => update(({ answers = onFile }) => ({ answers: change(answers) })),
    detail.createdAt,
  );
  const asking = useAsking(
    form,
    formParts(procedure).filter(({ key }) => open.has(key)),
  );
  const sent = Object.fromEntries([...open].map((key) => [key, form.answers[key] ?? null]));
  const changed = [...open].some(
    (key) => JSON.stringify(form.answers[key]) !== JSON.stringify(onFile[key]),
  );
  return {
    asking,
    answers: changed ? sent : undefined,
    documents: changed ? documentsAdded(procedure, detail.answers, form.answers, form.today) : [],
  };
}

/** The citizen's answer to a request, saved after every change. */
export function useResponse(detail: CaseDetail, request: AgencyRequest) {
  const t = useText();
  const api = useApi(detail.id);
  const key = [...api.scope, UNSENT, 'responses', detail.id];
  const [draft, save] = useSavedRecord<ResponseDraft>(key, () => ({ id: '', text: '', files: [] }));
  // A retry keeps its id and counts once. An edit gets a new one, or it could pass for a retry.
  const update: Update<ResponseDraft> = (change) =>
    save((current) => ({
      requestId: current.requestId ?? request.id,
      ...change(current),
      id: randomUUID(),
    }));

  const correction = useCorrection(detail, request, draft, update);
  const other = otherDocuments(t('otherDocuments'));
  const slots = responseSlots(request, correction.documents, detail.attachments, other);
  const documents = useDocuments(api, slots, draft, update);
  const { attachments } = documents;
  const respond = useCaseAction<CaseResponse>(detail.id, 'responses');

  // The timeline tells that an answer has arrived, also when the reply to it was lost.
  const hasArrived = detail.events.some(({ id }) => id === draft.id);
  const finish = useEffectEvent(() => {
    void discardDraft(key);
    if (respond.isIdle) return;
    if (request.correction) router.replace(`/case/${detail.id}/sign`);
    else router.dismissTo(`/case/${detail.id}`);
  });
  useEffect(() => {
    if (hasArrived) finish();
  }, [hasArrived]);

  const send = () =>
    respond.mutate(
      {
        id: draft.id,
        requestId: request.id,
        text: draft.text,
        answers: correction.answers,
        attachments,
      },
      {
        onError: (error) => hasCode(error, 'file_missing') && documents.uploadAgain(),
      },
    );

  const slotKeys = slots.map((slot) => slot.key);
  return {
    draft,
    update,
    // A requested document does not block the answer, but it must not read as optional.
    slots: documents.slots.map((slot) => ({
      ...slot,
      rules: request.requestedDocs.find(({ key }) => key === slot.rules.key) ?? slot.rules,
    })),
    lacks: documents.lacks,
    asking: correction.asking,
    respond,
    send: correction.asking.submit(send),
    isEmpty: !draft.text.trim() && attachments.length === 0 && !correction.answers,
    missing: missingDocuments(request).filter(
      (slot) => !attachments.some(({ docKey }) => docKey === slot.key),
    ),
    earlier: isForEarlierRequest(draft, detail) && {
      discard: () => discardDraft(key),
      keep: () =>
        update(({ files }) => ({
          requestId: request.id,
          answers: undefined,
          files: files.map((file) =>
            slotKeys.includes(file.docKey) ? file : { ...file, docKey: other.key },
          ),
        })),
    },
  };
}

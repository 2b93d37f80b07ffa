import { settledNotices, translate, whatApplies, type Procedure } from '@govproc/core/catalog';
import { pinLocale } from '@govproc/core/forms';
import { useIsMutating } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useCallback, useEffect, useEffectEvent, useMemo } from 'react';
import { useAnswers, type ChangeAnswers } from '@/components/forms';
import { useDocuments } from '@/features/documents';
import { useLanguage } from '@/i18n';
import { useApi } from '@/state/api';
import { draftKey, takeCarriedAnswers, useSavedRecord, type Draft } from '@/state/drafts';
import { allSteps, isNeeded, placeNotices, type Step } from './steps';
import { askedBy, signedTerms, useNews } from './use-news';

export type Filing = ReturnType<typeof useFiling>;

export const submitKey = (caseId: string) => ['submit', caseId];

/** The draft, the steps that its answers call for, and where the citizen is among them. */
export function useFiling(published: Procedure) {
  const api = useApi();
  const language = useLanguage();
  const procedure = useMemo(() => translate(published, language), [published, language]);
  const terms = useMemo(() => signedTerms(published), [published]);
  const key = useMemo(() => draftKey(api, published.id), [api, published.id]);
  const [draft, update] = useSavedRecord<Draft>(key, () => ({
    caseId: randomUUID(),
    procedureId: procedure.id,
    procedureName: procedure.name,
    asked: askedBy(published),
    answers: {},
    files: [],
    savedAt: '',
  }));
  const saveAnswers: ChangeAnswers = useCallback(
    (change) => update(({ answers }) => ({ answers: change(answers) })),
    [update],
  );
  const form = useAnswers(procedure, draft.answers, saveAnswers);
  const open = useEffectEvent(() => {
    const added = {
      ...pinLocale(procedure, draft.answers, form.locale),
      ...takeCarriedAnswers(api, procedure.id),
    };
    if (Object.keys(added).length > 0) form.update(() => added);
  });
  useEffect(() => open(), []);

  const applies = whatApplies(procedure, form.answers, form.today);
  const documents = useDocuments(api, applies.documents, draft, update);
  const submitting = useIsMutating({ mutationKey: submitKey(draft.caseId) }) > 0;

  const all = useMemo(() => allSteps(procedure), [procedure]);
  const steps = all.filter((each) => isNeeded(each, form, applies));
  const left = all.findIndex(({ id }) => id === draft.stepId);
  const step = all.find((each, at) => at >= left && steps.includes(each)) as Step;
  const settled = settledNotices(procedure, form, form.today);
  const notices = placeNotices(all, steps[0] as Step, form, settled);

  return {
    procedure,
    key,
    draft,
    update,
    form,
    applies,
    documents,
    steps,
    step,
    notices,
    terms,
    /** While the case is on its way, nothing may change. */
    submitting,
    goTo: (stepId: string) =>
      submitting || update(() => ({ stepId, ...(step.kind === 'review' && { reviewed: true }) })),
    news: useNews(published, draft.asked, (part) => form.shown.has(part)),
    acceptNews: () => update(() => ({ asked: askedBy(published) })),
    body: {
      id: draft.caseId,
      procedureId: procedure.id,
      procedureVersion: procedure.version,
      answers: form.answers,
      attachments: documents.attachments,
      location: procedure.needsLocation ? draft.location : undefined,
    },
  };
}

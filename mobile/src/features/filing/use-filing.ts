import type { Procedure } from '@govproc/core/catalog';
import { documentSlots } from '@govproc/core/catalog';
import { checkAnswers } from '@govproc/core/forms';
import { randomUUID } from 'expo-crypto';
import { useDocuments, type Need } from '@/features/documents';
import { useLanguage } from '@/i18n';
import { useApi } from '@/state/api';
import { draftKey, useSavedRecord, type Draft } from '@/state/drafts';
import { useAgency } from '@/state/session';
import { demandsOf, stepsOf, type Step } from './steps';
import { useText } from './text';

export type Filing = ReturnType<typeof useFiling>;

/** All that the wizard knows: the draft, where it stands, and what it still lacks. */
export function useFiling(procedure: Procedure) {
  const t = useText();
  const api = useApi();
  const agency = useAgency();
  const language = useLanguage();
  // Whoever reads the app in Spanish writes numbers and dates the Spanish way, at any agency.
  const locale = language === 'es' ? 'es' : agency.locale;
  const key = draftKey(api, procedure.id);
  const demands = demandsOf(procedure);
  const asked = demands.map(({ rule }) => rule);

  const [draft, update] = useSavedRecord<Draft>(key, () => ({
    caseId: randomUUID(),
    procedureId: procedure.id,
    procedureName: procedure.name,
    asked,
    answers: {},
    files: [],
    savedAt: '',
  }));
  const documents = useDocuments(api, documentSlots(procedure), draft, update);
  const { answers, problems } = checkAnswers(procedure.fields, draft.answers, locale, language);
  const faults = new Map(Object.entries(problems));

  const steps = stepsOf(procedure);
  const step = (steps.find(({ id }) => id === draft.stepId) ?? steps[0]) as Step;
  const goTo = (stepId: string) => update(() => ({ stepId }));
  const need = (stepId: string, text: string): Need => ({ text, onPress: () => goTo(stepId) });

  const content = JSON.stringify([answers, documents.attachments]);
  const signed = draft.signedContent === content;
  const contentNeeds = [
    ...steps.flatMap(({ id, fields }) =>
      fields
        .flatMap((field) => faults.get(field.key) ?? [])
        .map(({ message }) => need(id, message)),
    ),
    ...documents.lacks.map((lack) => need('documents', lack)),
  ];
  const signatureVoid = draft.signedContent !== undefined && !signed;
  const needs = [
    ...contentNeeds,
    ...(procedure.needsLocation && !draft.location ? [need('location', t('locationNeeded'))] : []),
    ...(procedure.needsSignature && !signed
      ? [need('signature', t(signatureVoid ? 'signatureVoid' : 'signatureNeeded'))]
      : []),
  ];

  return {
    procedure,
    locale,
    key,
    draft,
    update,
    documents,
    steps,
    step,
    goTo,
    /** What a signature covers, and what must be mended before it can be signed. */
    content,
    contentNeeds,
    signed,
    signatureVoid,
    needs,
    news: demands
      .filter(({ rule }) => !draft.asked.includes(rule))
      .map(({ label, kind }) => label ?? t(kind)),
    acceptNews: () => update(() => ({ asked })),
    body: {
      id: draft.caseId,
      procedureId: procedure.id,
      answers,
      attachments: documents.attachments,
      location: procedure.needsLocation ? draft.location : undefined,
    },
  };
}

import type { Need } from '@/features/documents';
import { useUser } from '@/state/session';
import { useText } from './text';
import type { Filing } from './use-filing';

export type Needs = ReturnType<typeof useNeeds>;

/** What stands between a draft and its signature or submission. */
export function useNeeds({
  procedure,
  draft,
  form,
  documents,
  steps,
  notices,
  goTo,
  terms,
  body,
}: Filing) {
  const t = useText();
  const user = useUser();
  const need = (stepId: string, text: string): Need => ({ text, onPress: () => goTo(stepId) });

  const { procedureVersion, ...filed } = body;
  const content = JSON.stringify([user?.fullName, user?.nationalId, terms, filed]);
  const signed = draft.signedContent === content;
  const signatureVoid = procedure.needsSignature && draft.signedContent !== undefined && !signed;
  const stop = notices.find(({ notice }) => notice.stops);
  const beforeSigning = stop
    ? [need(stop.step.id, t('stopped'))]
    : [
        ...steps.flatMap(({ id, parts }) =>
          form.problemsIn(parts).map(({ message }) => need(id, message)),
        ),
        ...documents.lacks.map((lack) => need('documents', lack)),
        ...(procedure.needsLocation && !body.location
          ? [need('location', t('locationNeeded'))]
          : []),
      ];
  const signature = need('signature', t(signatureVoid ? 'signatureVoid' : 'signatureNeeded'));
  return {
    /** All that a signature covers. */
    content,
    signed,
    signatureVoid,
    beforeSigning,
    beforeSubmitting: [
      ...beforeSigning,
      ...(procedure.needsSignature && !signed ? [signature] : []),
      ...(signed && draft.awaitsOthers ? [need('signature', t('othersNeeded'))] : []),
    ],
  };
}

import type { AgencyRequest } from '@govproc/core/cases';
import type { TypedAnswers } from '@govproc/core/forms';
import type { SigningOffer } from '@govproc/core/signing';
import { useMemo, useState } from 'react';
import { Questions, useAnswers, useAsking } from '@/components/forms';
import { Screen } from '@/components/layout';
import { Button, ErrorNotice, Notice } from '@/components/ui';
import { useFormat } from '@/i18n';
import { useApi } from '@/state/api';
import { useSavedRecord } from '@/state/drafts';
import { DeclineSigning } from './DeclineSigning';
import { inputsKey, useFill, useOffer, type Signing } from './queries';
import { openDocument } from './reader/queries';
import { SigningDesk } from './SigningDesk';
import { useText } from './text';

interface Props {
  caseId: string;
  procedureName: string;
  request: AgencyRequest;
  signing: Signing;
  /** Whether it took the place of another request while the screen was open. */
  isReplacement: boolean;
  onDeclined: () => void;
}

function Preface({ request: { note, dueOn }, isReplacement }: Props) {
  const t = useText();
  const format = useFormat();
  const words = [note, dueOn && t('dueOn', { date: format.calendarDate(dueOn) })].filter(Boolean);
  return (
    <>
      {isReplacement && <Notice tone="warning" text={t('requestReplaced')} />}
      {words.length > 0 && <Notice icon="feedback" text={words.join('\n\n')} />}
    </>
  );
}

function Inputs({
  offer,
  onFilled,
  ...props
}: Props & { offer: SigningOffer; onFilled: () => void }) {
  const t = useText();
  const { caseId, procedureName, request, onDeclined } = props;
  const fill = useFill(`/cases/${caseId}`);
  const key = [...inputsKey(useApi(), `/cases/${caseId}`), request.id];
  const [typed, update] = useSavedRecord(key, () => ({
    answers: offer.answers as TypedAnswers,
  }));
  const form = useMemo(() => ({ fields: offer.inputs }), [offer.inputs]);
  const answers = useAnswers(form, typed.answers, (change) =>
    update((saved) => ({ answers: change(saved.answers) })),
  );
  const asking = useAsking(answers);
  const next = asking.submit(() => fill.mutate(answers.answers, { onSuccess: onFilled }));
  return (
    <Screen
      title={t('fillIn')}
      subtitle={procedureName}
      footer={
        <>
          <ErrorNotice error={fill.error} />
          <Button label={t('toDocument')} busy={fill.isPending} onPress={next} />
        </>
      }
    >
      <Preface {...props} />
      <Notice icon="edit-note" text={t('fillFirst')}>
        <Button small variant="outlined" label={t('view')} onPress={() => openDocument(offer)} />
      </Notice>
      <Questions asking={asking} />
      <DeclineSigning desk={`/cases/${caseId}`} requestId={request.id} onDeclined={onDeclined} />
    </Screen>
  );
}

/** A PDF that the agency sent: first its empty fields, if it has any, then the signature. */
export function RequestedDocument(props: Props) {
  const t = useText();
  const { caseId, procedureName, request, signing, onDeclined } = props;
  const query = useOffer(`/cases/${caseId}`, request.id);
  const [filled, setFilled] = useState(false);
  if (query.data?.inputs.length && !filled)
    return <Inputs {...props} offer={query.data} onFilled={() => setFilled(true)} />;
  return (
    <Screen title={t('readAndSign')} subtitle={procedureName} query={query}>
      {(offer) => (
        <>
          <Preface {...props} />
          <SigningDesk offer={offer} signing={signing} />
          {filled && (
            <Button
              variant="outlined"
              icon="edit"
              label={t('changeAnswers')}
              onPress={() => setFilled(false)}
            />
          )}
          <DeclineSigning
            desk={`/cases/${caseId}`}
            requestId={request.id}
            onDeclined={onDeclined}
          />
        </>
      )}
    </Screen>
  );
}

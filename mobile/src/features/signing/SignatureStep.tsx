import type { Answers, Form } from '@govproc/core/forms';
import { allHaveSigned, type Signers } from '@govproc/core/signing';
import { useEffect, useEffectEvent } from 'react';
import { AnswerList } from '@/components/forms';
import { Pending } from '@/components/layout';
import { Card, Notice } from '@/components/ui';
import { useOffer, useSign, type Signing } from './queries';
import { Receipt } from './Receipt';
import { useSigners } from './signers/queries';
import { SignersCard } from './signers/SignersCard';
import { SigningDesk } from './SigningDesk';
import { useText } from './text';

export type SigningProgress = 'unsigned' | 'awaits_others' | 'signed';

interface Props {
  caseId: string;
  form: Form;
  answers: Answers;
  /** Told what the server says, at first and whenever that changes. */
  onProgress?: (progress: SigningProgress) => void;
}

function progressOf(signers: Signers): SigningProgress {
  if (!signers.applicant) return 'unsigned';
  return allHaveSigned(signers) ? 'signed' : 'awaits_others';
}

function Unsigned({
  caseId,
  form,
  answers,
  signers,
  signing,
}: Props & { signers: Signers; signing: Signing }) {
  const t = useText();
  const offer = useOffer(`/cases/${caseId}`);
  if (!offer.data) return <Pending query={offer} />;
  // An official form has hundreds of boxes that most people leave blank. The PDF shows those.
  const fields = form.fields.filter(({ key, group = key }) => Object.hasOwn(answers, group));
  const hasAnswers = fields.length > 0;
  const others = signers.items.map(({ label }) => label).join(', ');
  return (
    <>
      <SigningDesk
        offer={offer.data}
        signing={signing}
        lead={hasAnswers ? t('answersFirst') : undefined}
      >
        {hasAnswers && (
          <Card title={t('yourAnswers')} icon="list-alt">
            <AnswerList form={{ ...form, fields }} answers={answers} />
          </Card>
        )}
      </SigningDesk>
      {!!others && <Notice icon="group" text={t('othersAfter', { others })} />}
    </>
  );
}

/** Gathers every signature on an application that is not filed yet: a draft, or a correction. */
export function SignatureStep(props: Props) {
  const t = useText();
  const { caseId, onProgress } = props;
  const query = useSigners(caseId);
  const signing = useSign(`/cases/${caseId}`);
  const signers = query.data;
  const progress = signers && progressOf(signers);
  const report = useEffectEvent((now: SigningProgress) => onProgress?.(now));
  useEffect(() => {
    if (progress) report(progress);
  }, [progress]);

  if (!signers) return <Pending query={query} />;
  if (!signers.applicant) return <Unsigned {...props} signers={signers} signing={signing} />;
  return (
    <Receipt
      record={signers.applicant}
      message={t(progress === 'signed' ? 'submitNext' : 'othersNext')}
      enrolmentFailed={signing.data?.enrolmentFailed}
    >
      {signers.items.length > 0 && <SignersCard caseId={caseId} signers={signers.items} />}
    </Receipt>
  );
}

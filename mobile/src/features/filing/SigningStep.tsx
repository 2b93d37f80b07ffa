import { Pending } from '@/components/layout';
import { Notice } from '@/components/ui';
import { StillNeeded } from '@/features/documents';
import { SignatureStep, type SigningProgress } from '@/features/signing';
import { useOnline } from '@/services/network';
import { useServerDraft } from './queries';
import { StepScreen } from './StepScreen';
import { useText } from './text';
import type { Filing } from './use-filing';
import { useNeeds, type Needs } from './use-needs';

function Application({ filing, needs }: { filing: Filing; needs: Needs }) {
  const saved = useServerDraft(filing, needs);
  const follow = (progress: SigningProgress) =>
    filing.update(({ signedContent }) => ({
      // An empty one says that there was a signature, and that it no longer counts.
      signedContent: progress === 'unsigned' ? signedContent && '' : needs.content,
      awaitsOthers: progress === 'awaits_others',
    }));
  if (!saved.data) return <Pending query={saved} />;
  return (
    <SignatureStep
      key={needs.content}
      caseId={saved.data.id}
      form={filing.procedure}
      answers={filing.form.answers}
      onProgress={follow}
    />
  );
}

export function SigningStep({ filing }: { filing: Filing }) {
  const t = useText();
  const online = useOnline();
  const needs = useNeeds(filing);
  // Sign is below the document. A Next button in view would be pressed instead.
  const awaitsSignature = online && !needs.signed && needs.beforeSigning.length === 0;
  return (
    <StepScreen filing={filing} footer={awaitsSignature ? false : undefined}>
      {needs.beforeSigning.length > 0 ? (
        <>
          <Notice text={t('signLater')} />
          <StillNeeded needs={needs.beforeSigning} />
        </>
      ) : (
        <Application filing={filing} needs={needs} />
      )}
    </StepScreen>
  );
}

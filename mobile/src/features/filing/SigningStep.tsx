import { Pending } from '@/components/layout';
import { Notice } from '@/components/ui';
import { StillNeeded } from '@/features/documents';
import { SignatureStep } from '@/features/signing';
import { useOnline } from '@/services/network';
import { useServerDraft } from './queries';
import { StepScreen } from './StepScreen';
import { useText } from './text';
import type { Filing } from './use-filing';

function Application({ filing }: { filing: Filing }) {
  const saved = useServerDraft(filing);
  if (!saved.data) return <Pending query={saved} />;
  return (
    <SignatureStep
      key={filing.content}
      caseId={saved.data.id}
      onSigned={() => filing.update(() => ({ signedContent: filing.content }))}
    />
  );
}

export function SigningStep({ filing }: { filing: Filing }) {
  const t = useText();
  const online = useOnline();
  // Sign is below the document. A Next button in view would be pressed instead.
  const awaitsSignature = online && !filing.signed && filing.contentNeeds.length === 0;
  return (
    <StepScreen filing={filing} footer={awaitsSignature ? false : undefined}>
      {filing.contentNeeds.length > 0 ? (
        <>
          <Notice text={t('signLater')} />
          <StillNeeded needs={filing.contentNeeds} />
        </>
      ) : (
        <Application filing={filing} />
      )}
    </StepScreen>
  );
}

import { Pending } from '@/components/layout';
import { Button, Notice } from '@/components/ui';
import { StillNeeded } from '@/features/documents';
import { SignatureStep } from '@/features/signing';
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
  // Until it is signed, Sign is this step's one filled button.
  const skip = (
    <Button variant="outlined" label={t('next')} onPress={() => filing.goTo('review')} />
  );
  return (
    <StepScreen filing={filing} footer={filing.signed ? undefined : skip}>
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

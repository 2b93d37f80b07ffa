import { Pending } from '@/components/layout';
import { Notice } from '@/components/ui';
import { StillNeeded } from '@/features/documents';
import { useServerDraft } from './queries';
import { StepScreen } from './StepScreen';
import { useText } from './text';
import type { Filing } from './use-filing';

function Application({ filing }: { filing: Filing }) {
  const saved = useServerDraft(filing);
  if (!saved.data) return <Pending query={saved} />;
  return (
    null
  );
}

export function SigningStep({ filing }: { filing: Filing }) {
  const t = useText();
  return (
    <StepScreen filing={filing}>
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

import { Questions, useAsking } from '@/components/forms';
import { StepNotices } from './StepNotices';
import { StepScreen } from './StepScreen';
import type { Filing } from './use-filing';

export function FormStep({ filing }: { filing: Filing }) {
  const asking = useAsking(filing.form, filing.step.parts);
  return (
    <StepScreen filing={filing} beforeNext={asking.submit}>
      <Questions asking={asking} after={(key) => <StepNotices filing={filing} under={key} />} />
    </StepScreen>
  );
}

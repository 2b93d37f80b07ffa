import type { Procedure } from '@govproc/core/catalog';
import { SlotCard } from '@/features/documents';
import { FormStep } from './FormStep';
import { LocationStep } from './LocationStep';
import { ReviewStep } from './ReviewStep';
import { SigningStep } from './SigningStep';
import { StepScreen } from './StepScreen';
import { useFiling, type Filing } from './use-filing';

function DocumentsStep({ filing }: { filing: Filing }) {
  return (
    <StepScreen filing={filing}>
      {filing.documents.slots.map((slot) => (
        <SlotCard key={slot.rules.key} slot={slot} />
      ))}
    </StepScreen>
  );
}

const STEPS = {
  form: FormStep,
  documents: DocumentsStep,
  location: LocationStep,
  signature: SigningStep,
  review: ReviewStep,
};

export function Wizard({ procedure }: { procedure: Procedure }) {
  const filing = useFiling(procedure);
  const Step = STEPS[filing.step.kind];
  return <Step key={filing.step.id} filing={filing} />;
}

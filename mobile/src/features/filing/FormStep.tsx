import { checkAnswers, type FieldDef } from '@govproc/core/forms';
import type { Language } from '@govproc/core/language';
import { zodResolver } from '@hookform/resolvers/zod';
import { memo } from 'react';
import { useController, useForm, type Control } from 'react-hook-form';
import { z } from 'zod';
import { Card } from '@/components/ui';
import { useLanguage } from '@/i18n';
import { AnswerField } from './AnswerField';
import { StepScreen } from './StepScreen';
import type { Filing } from './use-filing';

// Answers go by position, since react-hook-form reads dots and brackets in a key as a path.
function pageSchema(fields: FieldDef[], locale: string, language: Language) {
  return z.object({
    typed: z.array(z.string()).superRefine((typed, context) => {
      fields.forEach((field, index) => {
        const { problems } = checkAnswers([field], { [field.key]: typed[index] }, locale, language);
        for (const { message } of Object.values(problems)) {
          context.addIssue({ code: 'custom', path: [index], message });
        }
      });
    }),
  });
}

interface AnswerProps {
  control: Control<{ typed: string[] }>;
  index: number;
  field: FieldDef;
  locale: string;
  update: Filing['update'];
}

// Each key saves the draft, which draws the step again. Only the field that changed need follow.
const Answer = memo(function Answer({ control, index, field, locale, update }: AnswerProps) {
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name: `typed.${index}` });
  return (
    <AnswerField
      ref={ref}
      field={field}
      locale={locale}
      value={value}
      error={error?.message}
      onChange={(typed) => {
        onChange(typed);
        update(({ answers }) => ({ answers: { ...answers, [field.key]: typed } }));
      }}
    />
  );
});

export function FormStep({ filing }: { filing: Filing }) {
  const { step, draft, locale, update } = filing;
  const saved = new Map(Object.entries(draft.answers));
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(pageSchema(step.fields, locale, useLanguage())),
    defaultValues: { typed: step.fields.map(({ key }) => saved.get(key) ?? '') },
  });

  return (
    <StepScreen filing={filing} beforeNext={handleSubmit}>
      <Card className="gap-5">
        {step.fields.map((field, index) => (
          <Answer key={field.key} {...{ control, index, field, locale, update }} />
        ))}
      </Card>
    </StepScreen>
  );
}

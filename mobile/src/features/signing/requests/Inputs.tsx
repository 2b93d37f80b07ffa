import { formPages, type Part, type TypedAnswers } from '@govproc/core/forms';
import type { SigningOffer } from '@govproc/core/signing';
import { useMemo, useState, type ComponentProps, type ReactNode } from 'react';
import { Questions, useAnswers, useAsking, type FormAnswers } from '@/components/forms';
import { Screen } from '@/components/layout';
import { Button, ErrorNotice, ProgressBar, Text } from '@/components/ui';
import { useApi } from '@/state/api';
import { useSavedRecord } from '@/state/drafts';
import { inputsKey, useFill, type Desk } from '../queries';
import { openDocument } from '../reader/queries';
import { useText } from '../text';

interface PageProps extends Pick<ComponentProps<typeof Screen>, 'subtitle' | 'onBack'> {
  answers: FormAnswers;
  parts: Part[];
  next: { label: string; onValid: () => void; busy: boolean; error: unknown };
  above: ReactNode;
  below: ReactNode;
}

function InputPage({ answers, parts, next, above, below, ...screen }: PageProps) {
  const t = useText();
  const asking = useAsking(answers, parts);
  const footer = (
    <>
      <ErrorNotice error={next.error} />
      <Button label={next.label} busy={next.busy} onPress={asking.submit(next.onValid)} />
    </>
  );
  return (
    <Screen {...screen} title={t('fillIn')} footer={footer}>
      {above}
      <Questions asking={asking} />
      {below}
    </Screen>
  );
}

interface Props {
  desk: Desk;
  requestId: string;
  offer: SigningOffer;
  subtitle: string;
  /** Stand above and below the first page of questions. */
  preface: ReactNode;
  decline: ReactNode;
  onFilled: () => void;
}

/** A PDF's empty fields as ordinary questions, a page at a time. What is typed is kept. */
export function Inputs({ desk, requestId, offer, subtitle, preface, decline, onFilled }: Props) {
  const t = useText();
  const fill = useFill(desk);
  const [saved, update] = useSavedRecord([...inputsKey(useApi(), desk), requestId], () => ({
    answers: offer.answers as TypedAnswers,
  }));
  const form = useMemo(() => ({ fields: offer.inputs }), [offer.inputs]);
  const answers = useAnswers(form, saved.answers, (change) =>
    update((current) => ({ answers: change(current.answers) })),
  );
  const pages = useMemo(() => formPages(form), [form]);
  const [index, setIndex] = useState(0);
  const { title, parts = [] } = pages[index] ?? {};
  const isLast = index === pages.length - 1;
  const count = t('partOf', { number: index + 1, total: pages.length });

  function turnTo(target: number) {
    fill.reset();
    setIndex(target);
  }
  const onValid = () =>
    isLast ? fill.mutate(answers.answers, { onSuccess: onFilled }) : turnTo(index + 1);

  return (
    <InputPage
      key={index}
      {...{ answers, parts, subtitle }}
      onBack={index > 0 ? () => turnTo(index - 1) : undefined}
      next={{
        label: t(isLast ? 'toDocument' : 'next'),
        onValid,
        busy: fill.isPending,
        error: fill.error,
      }}
      above={
        <>
          {index === 0 && preface}
          {index === 0 && <Text tone="muted">{t('fillFirst')}</Text>}
          {pages.length > 1 && (
            <>
              <Text variant="small" weight="bold" tone="brand" level={2}>
                {[count, title].filter(Boolean).join(' · ')}
              </Text>
              <ProgressBar label={count} share={(index + 1) / pages.length} />
            </>
          )}
        </>
      }
      below={
        <>
          <Button
            variant="soft"
            icon="description"
            label={t('view')}
            onPress={() => openDocument(offer)}
          />
          {index === 0 && decline}
        </>
      }
    />
  );
}

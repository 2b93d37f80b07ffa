import { expectedOn, type Case } from '@govproc/core/cases';
import { inLanguage, type Fee, type Procedure } from '@govproc/core/catalog';
import type { ReactNode } from 'react';
import { Card, Fact, Text } from '@/components/ui';
import { FeeFact, Prose } from '@/features/catalog';
import { defineText, useFormat, useLanguage } from '@/i18n';
import { useAgencyDay } from '@/state/session';

const [useText] = defineText(
  'whatNext',
  {
    title: 'What happens next',
    expected: 'Expected by',
    reference: 'Give your case number as the reference:\n{{number}}',
    referenceLater: 'Your case number will be the reference. You get it when you submit.',
    noPayments: 'The app takes no payments.',
  },
  {
    title: 'Qué sigue',
    expected: 'Fecha prevista',
    reference: 'Indique su número de caso como referencia:\n{{number}}',
    referenceLater: 'La referencia será su número de caso, que recibirá al enviar.',
    noPayments: 'La aplicación no cobra pagos.',
  },
);

interface Props {
  procedure: Procedure;
  fee: Fee | null | undefined;
  /** Left out before the case is submitted. */
  filed?: Pick<Case, 'number' | 'createdAt'>;
  /** What there is to say or do about a visit. */
  children?: ReactNode;
}

/** What a case costs, how to pay, and when to expect an answer. */
export function WhatNext({ procedure, fee, filed, children }: Props) {
  const t = useText();
  const format = useFormat();
  const language = useLanguage();
  const filedOn = useAgencyDay(filed?.createdAt);
  const expected = expectedOn(procedure, filedOn);
  const say = (text = '') => inLanguage(procedure, language, text);
  const nextSteps = say(procedure.nextSteps);
  const costs = !!fee && (fee.amount === undefined ? !!fee.text : fee.amount > 0);
  if (!costs && fee?.amount !== 0 && !nextSteps && !expected && !children) return null;

  return (
    <Card title={t('title')} icon="flag">
      {!!expected && (
        <Fact icon="schedule" label={t('expected')} value={format.calendarDate(expected)} />
      )}
      {fee && <FeeFact fee={{ ...fee, text: say(fee.text) }} />}
      {!!nextSteps && <Prose text={nextSteps} />}
      {(costs || !!nextSteps) && (
        <Text variant="small" weight="semibold" selectable>
          {filed ? t('reference', { number: filed.number }) : t('referenceLater')}
        </Text>
      )}
      {costs && (
        <Text variant="small" tone="muted">
          {t('noPayments')}
        </Text>
      )}
      {children}
    </Card>
  );
}

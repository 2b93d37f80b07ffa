import { View } from 'react-native';
import { AnswerList } from '@/components/forms';
import { useGradual, useJustShown } from '@/components/layout';
import { goToSignIn, useHere } from '@/components/navigation';
import { AgencyText, Badge, Button, Card, ErrorNotice, Fact, Text } from '@/components/ui';
import { LocationFacts, WhatNext } from '@/features/cases';
import { StillNeeded } from '@/features/documents';
import { IdentityNeeded, useLacksIdentity } from '@/features/identity';
import { useCommonText } from '@/i18n';
import { useOnline } from '@/services/network';
import { useAgency, useUser } from '@/state/session';
import { useLargeText } from '@/theme';
import { DiscardDraft } from './DiscardDraft';
import { FiledEarlier } from './FiledEarlier';
import { useSubmit } from './queries';
import type { Step } from './steps';
import { StepScreen } from './StepScreen';
import { useText } from './text';
import type { Filing } from './use-filing';
import { useNeeds } from './use-needs';

const FIRST_STEPS = 4;

function Summary({ filing, step, signed }: { filing: Filing; step: Step; signed: boolean }) {
  const t = useText();
  const large = useLargeText();
  const { answers, location } = filing.body;
  const name = step.title ?? t(step.kind);
  const fields = step.parts.flatMap((part) => ('field' in part ? part.field : part.fields));
  const content = {
    form: <AnswerList oneSection form={{ ...filing.procedure, fields }} answers={answers} />,
    documents: filing.documents.slots.map(({ rules, label, entries }) => (
      <Fact
        key={rules.key}
        label={label}
        value={entries.map(({ file }) => file.name).join('\n') || t('nothingAttached')}
      />
    )),
    location: location && <LocationFacts location={location} />,
    signature: signed && <Badge tone="success" icon="verified" label={t('signed')} />,
    review: null,
  }[step.kind];
  if (!content) return null;
  return (
    <Card>
      <View className={large ? 'items-start' : '-my-2 -mr-3 flex-row items-center'}>
        <Text variant="heading" level={2} className={large ? '' : 'flex-1 py-2'}>
          {name}
        </Text>
        <Button
          small
          variant="quiet"
          label={t('edit')}
          aria-label={t('editNamed', { name })}
          disabled={filing.submitting}
          onPress={() => filing.goTo(step.id)}
        />
      </View>
      {content}
    </Card>
  );
}

export function ReviewStep({ filing }: { filing: Filing }) {
  const t = useText();
  const common = useCommonText();
  const online = useOnline();
  const agency = useAgency();
  const user = useUser();
  const submit = useSubmit(filing);
  const needs = useNeeds(filing);
  const here = useHere();
  const lacksIdentity = useLacksIdentity(filing.procedure);
  const steps = useGradual(filing.steps, FIRST_STEPS);
  const justShown = useJustShown();
  const { procedure, applies, submitting } = filing;
  return (
    <StepScreen
      filing={filing}
      footer={
        <>
          {online ? (
            <ErrorNotice error={submit.error} />
          ) : (
            <Text
              role="alert"
              aria-live="polite"
              variant="small"
              weight="bold"
              tone="warning"
              className="text-center"
            >
              {common('offline')}
            </Text>
          )}
          <Button
            label={t('submit')}
            disabled={justShown || !online || lacksIdentity || needs.beforeSubmitting.length > 0}
            busy={filing.submitting}
            onPress={() => submit.mutate()}
          />
        </>
      }
    >
      {lacksIdentity && <IdentityNeeded />}
      {needs.beforeSubmitting.length > 0 && <FiledEarlier draft={filing.draft} />}
      <StillNeeded needs={needs.beforeSubmitting} />
      <Text>{t('reviewHint', { agency: agency.name })}</Text>
      {steps.map((step) => (
        <Summary key={step.id} filing={filing} step={step} signed={needs.signed} />
      ))}
      <WhatNext procedure={procedure} fee={applies.fee}>
        {procedure.needsAppointment && (
          <Fact icon="event" label={t('visit')} value={t('visitLater')} />
        )}
      </WhatNext>
      {/* With a signature, it stands above Sign. */}
      {!!procedure.declaration && !procedure.needsSignature && (
        <Card title={t('declaration')} icon="gavel">
          <AgencyText text={procedure.declaration} />
          <Text variant="small" tone="muted">
            {t('declares')}
          </Text>
        </Card>
      )}
      {!user && (
        <Button
          variant="soft"
          label={t('signInToKeep')}
          onPress={() => goToSignIn(here)}
          disabled={submitting}
        />
      )}
      <DiscardDraft draft={filing.draft} disabled={submitting} />
    </StepScreen>
  );
}

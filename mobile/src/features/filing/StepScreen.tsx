import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { Screen } from '@/components/layout';
import { goBack } from '@/components/navigation';
import { Button, Notice, ProgressBar, Text } from '@/components/ui';
import { useHasUnsaved } from '@/services/storage';
import { useLargeText } from '@/theme';
import { StepNotices } from './StepNotices';
import { useText } from './text';
import type { Filing } from './use-filing';
import { useNeeds } from './use-needs';

interface Props {
  filing: Filing;
  /** Wraps the move to the next step, to check this one first. */
  beforeNext?: (next: () => void) => () => void;
  /** Replaces the Next button. */
  footer?: ReactNode;
  children: ReactNode;
}

function VoidSignature({ filing }: { filing: Filing }) {
  const t = useText();
  const text = [t('signatureVoid'), filing.procedure.signers?.length && t('othersVoid')];
  return (
    useNeeds(filing).signatureVoid && (
      <Notice tone="warning" text={text.filter(Boolean).join(' ')} />
    )
  );
}

/** What every step of the wizard has: progress, its title, Back and Next. */
export function StepScreen({ filing, beforeNext = (next) => next, footer, children }: Props) {
  const t = useText();
  const large = useLargeText();
  const unsaved = useHasUnsaved();
  const { steps, step, goTo, news, draft } = filing;
  const index = steps.indexOf(step);
  const previousId = steps[index - 1]?.id;
  const title = step.title ?? t(step.kind);
  const count = t('stepCount', { number: index + 1, total: steps.length });

  useEffect(() => AccessibilityInfo.announceForAccessibility(`${count}: ${title}`), [count, title]);

  return (
    <Screen
      onBack={() => (previousId ? goTo(previousId) : goBack())}
      offlineText={step.kind === 'review' ? null : undefined}
      footer={
        footer ?? (
          <Button
            label={t('next')}
            disabled={filing.notices.some((placed) => placed.step === step && placed.notice.stops)}
            onPress={beforeNext(() => goTo(steps[index + 1]?.id ?? step.id))}
          />
        )
      }
    >
      <View className="gap-2">
        <View className="flex-row flex-wrap justify-between gap-x-3">
          <Text variant="small" weight="bold" tone="brand">
            {count}
          </Text>
          {!!draft.savedAt && !unsaved && (
            <Text variant="small" tone="muted">
              {t('draftSaved')}
            </Text>
          )}
        </View>
        <ProgressBar label={count} share={(index + 1) / steps.length} />
      </View>
      <View className="gap-1 py-1">
        <Text variant="title" level={1}>
          {title}
        </Text>
        {/* Enlarged, a long name would push every step's first question off the screen. */}
        {(!large || index === 0 || step.kind === 'review') && (
          <Text variant="small" tone="muted">
            {filing.procedure.name}
          </Text>
        )}
      </View>
      {news.length > 0 && (
        <Notice text={[t('changed'), ...news].join('\n• ')}>
          <Button small variant="outlined" label={t('understood')} onPress={filing.acceptNews} />
        </Notice>
      )}
      {draft.signedContent !== undefined && step.kind !== 'review' && (
        <VoidSignature filing={filing} />
      )}
      <StepNotices filing={filing} />
      {children}
      {draft.reviewed && index < steps.length - 2 && (
        <Button variant="quiet" label={t('toReview')} onPress={beforeNext(() => goTo('review'))} />
      )}
    </Screen>
  );
}

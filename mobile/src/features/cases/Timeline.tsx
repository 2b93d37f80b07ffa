import { listChanges, type StatusEvent } from '@govproc/core/cases';
import type { Form } from '@govproc/core/forms';
import { View } from 'react-native';
import { Card, IconCircle, Text, type IconName } from '@/components/ui';
import { useFormat, useStatusText } from '@/i18n';
import type { Tone } from '@/theme';
import { useText } from './text';

type Step = Pick<StatusEvent, 'to' | 'at'> & Partial<StatusEvent>;

/** The form that a case answers and the day it was filed, by which corrections are listed. */
interface Filed {
  form: Form;
  day: string;
}

function markOf({ kind = 'status', to }: Step, isLast: boolean): { name: IconName; tone: Tone } {
  if (kind === 'visit_cancelled') return { name: 'event-busy', tone: 'warning' };
  if (kind === 'declined' || to === 'cancelled') return { name: 'close', tone: 'neutral' };
  if (to === 'rejected') return { name: 'close', tone: 'danger' };
  if (to === 'closed') return { name: 'lock-outline', tone: 'neutral' };
  return isLast && to !== 'approved'
    ? { name: 'circle', tone: 'brand' }
    : { name: 'check', tone: 'success' };
}

/** What a request asked for, and what a correction changed. */
function Details({ step: { asked, correction }, filed }: { step: Step; filed?: Filed }) {
  const t = useText();
  const format = useFormat();
  const changes =
    filed && correction
      ? listChanges(filed.form, correction, { locale: format.locale, today: filed.day })
      : [];
  const lines = [
    ...(asked?.documents ?? []).map((label) => t('askedDocument', { label })),
    ...(asked?.corrections ?? []).map((label) => t('askedCorrection', { label })),
    asked?.signature && t('askedSignature', { label: asked.signature }),
    asked?.dueOn && t('due', { date: format.calendarDate(asked.dueOn) }),
    ...changes.map(({ label, before = '—', after = '—' }) =>
      t('changed', { label, before, after }),
    ),
  ].filter(Boolean);
  return lines.map((line, index) => (
    <Text key={index} selectable variant="small" className="pt-1">
      {line}
    </Text>
  ));
}

/** Oldest first. */
export function Timeline({ events, filed }: { events: Step[]; filed?: Filed }) {
  const t = useText();
  const status = useStatusText();
  const format = useFormat();
  return (
    <Card title={t('timeline')} icon="history">
      <View role="list" aria-label={t('timeline')}>
        {events.map((step, index) => {
          const { kind = 'status', to, at, note } = step;
          const last = index === events.length - 1;
          return (
            <View key={index} role="listitem" className="flex-row gap-3">
              <View className="items-center">
                <IconCircle size={28} {...markOf(step, last)} />
                {!last && <View className="w-0.5 flex-1 bg-line" />}
              </View>
              <View className={`flex-1 pt-0.5 ${last ? '' : 'pb-4'}`}>
                <Text weight="bold">{kind === 'status' ? status(to) : t(kind)}</Text>
                <Text variant="small" tone="muted">
                  {format.dateTime(at)}
                </Text>
                {!!note && (
                  <Text selectable className="pt-1">
                    {note}
                  </Text>
                )}
                <Details step={step} filed={filed} />
              </View>
            </View>
          );
        })}
      </View>
    </Card>
  );
}

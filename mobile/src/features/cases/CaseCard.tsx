import type { Case, CaseStatus } from '@govproc/core/cases';
import { router } from 'expo-router';
import { Fragment } from 'react';
import { Platform, View } from 'react-native';
import { Badge, Card, CardFooter, Text } from '@/components/ui';
import { useFormat, useStatusText } from '@/i18n';
import { useLargeText } from '@/theme';
import { isAnswered, StatusBadge, useStatusBadges } from './StatusBadge';
import { useText } from './text';

const STAGE: Partial<Record<CaseStatus, number>> = {
  submitted: 0,
  in_review: 1,
  action_required: 1,
  approved: 3,
  rejected: 2,
};

/** Three dots that repeat the status at a glance: done, current and ahead. */
function Rail({ stage, rejected }: { stage: number; rejected: boolean }) {
  const t = useText();
  const status = useStatusText();
  const current = rejected ? 'bg-danger' : 'bg-brand';
  const names = [status('submitted'), status('in_review'), t('decision')];
  return (
    <View aria-hidden className="gap-1.5 rounded-xl bg-inset py-3">
      <View className="flex-row items-center px-[15%]">
        {names.map((name, index) => (
          <Fragment key={name}>
            {index > 0 && (
              <View
                className={`h-0.5 flex-1 ${index > stage ? 'bg-line' : rejected && index === stage ? current : 'bg-success'}`}
              />
            )}
            <View
              className={`h-3 w-3 rounded-full ${index < stage ? 'bg-success' : index === stage ? current : 'bg-outline'}`}
            />
          </Fragment>
        ))}
      </View>
      <View className="flex-row">
        {names.map((name, index) => (
          <Text
            key={name}
            variant="caption"
            weight={index === stage ? 'bold' : 'regular'}
            tone={index !== stage ? 'muted' : rejected ? 'danger' : 'brand'}
            className="flex-1 text-center"
          >
            {name}
          </Text>
        ))}
      </View>
    </View>
  );
}

export function CaseBadges({ item }: { item: Case }) {
  return (
    <View className="flex-row flex-wrap justify-between gap-2">
      <Badge tone="brand" label={item.number} />
      <StatusBadge standing={item} />
    </View>
  );
}

function useTurn(item: Case): string | undefined {
  const t = useText();
  const format = useFormat();
  if (isAnswered(item)) return t('agencyTurn');
  if (!item.awaits) return undefined;
  const due = item.dueOn ? ` ${t('due', { date: format.calendarDate(item.dueOn) })}` : '';
  return t(item.awaits === 'signature' ? 'yourTurnToSign' : 'yourTurn') + due;
}

export function CaseCard({ item }: { item: Case }) {
  const t = useText();
  const format = useFormat();
  const large = useLargeText();
  const { id, number, status, outcome, procedureName } = item;
  const stage = STAGE[outcome ?? status];
  const turn = useTurn(item);
  const badges = useStatusBadges(item).map(({ label }) => label);
  const updated = t('updated', { date: format.date(item.updatedAt) });
  // Left to itself, VoiceOver reads all the text inside a button, the hidden rail's too.
  const label = [number, ...badges, procedureName, turn, updated, t('details')]
    .filter(Boolean)
    .join(', ');
  return (
    <Card
      aria-label={Platform.OS === 'ios' ? label : undefined}
      onPress={() => router.push(`/case/${id}`)}
    >
      <CaseBadges item={item} />
      <Text variant="heading">{procedureName}</Text>
      {!!turn && (
        <Text
          variant="small"
          weight="semibold"
          tone={item.awaits ? 'warning' : 'muted'}
          className="-mt-2"
        >
          {turn}
        </Text>
      )}
      {stage !== undefined && !large && <Rail stage={stage} rejected={outcome === 'rejected'} />}
      <CardFooter note={updated} action={t('details')} />
    </Card>
  );
}

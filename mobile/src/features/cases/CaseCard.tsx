import type { Case, CaseStatus } from '@govproc/core/cases';
import { router } from 'expo-router';
import { Fragment } from 'react';
import { View } from 'react-native';
import { Badge, Card, CardFooter, Text } from '@/components/ui';
import { useFormat, useStatusText } from '@/i18n';
import { useLargeText } from '@/theme';
import { StatusBadge } from './StatusBadge';
import { useText } from './text';

const STAGE: Partial<Record<CaseStatus, number>> = {
  submitted: 0,
  in_review: 1,
  action_required: 1,
  approved: 3,
  rejected: 2,
  closed: 2,
};

/** Three dots that repeat the status at a glance: done, current and ahead. */
function Rail({ stage }: { stage: number }) {
  const t = useText();
  const status = useStatusText();
  const names = [status('submitted'), status('in_review'), t('decision')];
  return (
    <View aria-hidden className="gap-1.5 rounded-xl bg-inset py-3">
      <View className="flex-row items-center px-[15%]">
        {names.map((name, index) => (
          <Fragment key={name}>
            {index > 0 && (
              <View className={`h-0.5 flex-1 ${index <= stage ? 'bg-success' : 'bg-line'}`} />
            )}
            <View
              className={`h-3 w-3 rounded-full ${index < stage ? 'bg-success' : index === stage ? 'bg-brand' : 'bg-outline'}`}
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
            tone={index === stage ? 'brand' : 'muted'}
            className="flex-1 text-center"
          >
            {name}
          </Text>
        ))}
      </View>
    </View>
  );
}

export function CaseBadges({ number, status }: Pick<Case, 'number' | 'status'>) {
  return (
    <View className="flex-row flex-wrap justify-between gap-2">
      <Badge tone="brand" label={number} />
      <StatusBadge status={status} />
    </View>
  );
}

export function CaseCard({
  item: { id, number, status, procedureName, updatedAt },
}: {
  item: Case;
}) {
  const t = useText();
  const format = useFormat();
  const large = useLargeText();
  const stage = STAGE[status];
  return (
    <Card onPress={() => router.push(`/case/${id}`)}>
      <CaseBadges number={number} status={status} />
      <Text variant="heading">{procedureName}</Text>
      {stage !== undefined && !large && <Rail stage={stage} />}
      <CardFooter note={t('updated', { date: format.date(updatedAt) })} action={t('details')} />
    </Card>
  );
}

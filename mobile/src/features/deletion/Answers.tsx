import type { AgencyDeletion } from '@govproc/core/deletion';
import { View } from 'react-native';
import { Badge, Text } from '@/components/ui';
import { useText } from './text';

const TONES = {
  pending: 'info',
  erased: 'success',
  kept: 'warning',
  withdrawn: 'neutral',
} as const;

export function Answers({ agencies }: { agencies: AgencyDeletion[] }) {
  const t = useText();
  return agencies.map(({ id, agencyName, outcome, reason }) => (
    <View key={id} role="group" aria-label={agencyName} className="gap-1 rounded-xl bg-inset p-3">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text weight="semibold">{agencyName}</Text>
        <Badge tone={TONES[outcome]} label={t(outcome)} />
      </View>
      {!!reason && (
        <Text variant="small" tone="muted" selectable>
          {reason}
        </Text>
      )}
    </View>
  ));
}

import type { Procedure } from '@govproc/core/catalog';
import { guestMayFile } from '@govproc/core/catalog';
import { View } from 'react-native';
import { Badge, Card, Icon, Text } from '@/components/ui';
import { useLargeText } from '@/theme';
import { useDetailText } from './text';

export function Needs({ procedure }: { procedure: Procedure }) {
  const t = useDetailText();
  const large = useLargeText();
  const needs = [
    { name: 'account', icon: 'person', needed: !guestMayFile(procedure) },
    { name: 'signature', icon: 'draw', needed: procedure.needsSignature },
    { name: 'appointment', icon: 'event', needed: procedure.needsAppointment },
    { name: 'location', icon: 'place', needed: procedure.needsLocation },
  ] as const;

  return (
    <Card title={t('needs')} icon="flag">
      {needs.map(({ name, icon, needed }) => (
        <View key={name} accessible testID={`needs-${name}`} className="flex-row gap-3">
          {!large && <Icon name={icon} color={needed ? 'warning' : 'outline'} />}
          <View className="flex-1 gap-0.5">
            <View className="flex-row flex-wrap items-center justify-between gap-x-3">
              <Text weight={needed ? 'semibold' : 'regular'}>{t(name)}</Text>
              <Badge
                tone={needed ? 'warning' : 'neutral'}
                label={t(needed ? 'needed' : 'notNeeded')}
              />
            </View>
            {needed && (
              <Text variant="small" tone="muted">
                {t(`${name}Hint`)}
              </Text>
            )}
          </View>
        </View>
      ))}
    </Card>
  );
}

import type { StatusEvent } from '@govproc/core/cases';
import { View } from 'react-native';
import { Card, IconCircle, Text } from '@/components/ui';
import { useFormat, useStatusText } from '@/i18n';
import { useText } from './text';

type Line = Pick<StatusEvent, 'to' | 'at'> & Partial<Pick<StatusEvent, 'kind' | 'note'>>;

/** Oldest first; the last line is where the case stands. */
export function Timeline({ events }: { events: Line[] }) {
  const t = useText();
  const status = useStatusText();
  const format = useFormat();
  return (
    <Card title={t('timeline')} icon="history">
      <View role="list" aria-label={t('timeline')}>
        {events.map(({ kind = 'status', to, at, note }, index) => {
          const last = index === events.length - 1;
          return (
            <View key={index} role="listitem" className="flex-row gap-3">
              <View className="items-center">
                <IconCircle
                  size={28}
                  name={last ? 'circle' : 'check'}
                  tone={last ? 'brand' : 'success'}
                />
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
              </View>
            </View>
          );
        })}
      </View>
    </Card>
  );
}

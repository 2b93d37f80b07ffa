import { View } from 'react-native';
import { Card, Text } from '@/components/ui';
import { useLargeText } from '@/theme';
import { ShowMore } from '../ShowMore';
import { Prose } from './Prose';
import { useDetailText } from './text';

const FIRST_STEPS = 6;

export function Steps({ steps }: { steps?: string[] }) {
  const t = useDetailText();
  const large = useLargeText();
  if (!steps?.length) return null;
  return (
    <Card title={t('steps')} icon="format-list-numbered">
      <View>
        <ShowMore items={steps} first={FIRST_STEPS}>
          {(step, index) => {
            const isLast = index === steps.length - 1;
            return (
              <View key={index} className={large ? 'gap-1' : 'flex-row gap-3'}>
                <View className={large ? 'items-start' : 'items-center'}>
                  <View className="min-w-7 items-center rounded-full bg-brand-soft px-1.5 py-1">
                    <Text variant="small" weight="bold" tone="brand">
                      {index + 1}
                    </Text>
                  </View>
                  {!isLast && !large && <View className="w-0.5 flex-1 bg-line" />}
                </View>
                <View className={`pt-0.5 ${large ? '' : 'flex-1'} ${isLast ? '' : 'pb-4'}`}>
                  <Prose text={step} />
                </View>
              </View>
            );
          }}
        </ShowMore>
      </View>
    </Card>
  );
}

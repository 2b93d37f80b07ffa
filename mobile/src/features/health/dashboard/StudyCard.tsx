import type { Study } from '@govproc/core/studies';
import { View } from 'react-native';
import { Card, Icon, IconCircle, Text } from '@/components/ui';
import { useLargeText } from '@/theme';
import { openStudy } from '../links';
import { StudyBadges } from '../Result';
import { useWording } from '../wording';

export function StudyCard({ study }: { study: Study }) {
  const say = useWording();
  const large = useLargeText();
  return (
    <Card onPress={() => openStudy(study.id)} className="flex-row items-center">
      {!large && <IconCircle name="description" tone="info" />}
      <View className="flex-1">
        <Text variant="heading">{say.date(study.date)}</Text>
        <Text variant="small" tone="muted" className="mb-2">
          {say.lab(study.lab)}
        </Text>
        <StudyBadges study={study} />
      </View>
      {!large && <Icon name="chevron-right" />}
    </Card>
  );
}

import { View } from 'react-native';
import { Screen } from '@/components/layout';
import { Card, Icon, IconCircle, Notice, Text, type IconName } from '@/components/ui';
import { Refusals } from '@/features/documents';
import { useLargeText, type Tone } from '@/theme';
import { EarlierImports } from '../import/EarlierImports';
import { useText } from './text';
import type { Pages } from './use-pages';

interface SourceProps {
  source: 'pdf' | 'history' | 'camera' | 'photos' | 'byHand';
  icon: IconName;
  tone: Tone;
  onPress: () => void;
}

function Source({ source, icon, tone, onPress }: SourceProps) {
  const t = useText();
  const large = useLargeText();
  return (
    <Card onPress={() => onPress()} className="flex-row items-center">
      {!large && <IconCircle name={icon} tone={tone} />}
      <View className="flex-1 gap-0.5">
        <Text variant="heading">{t(source)}</Text>
        <Text variant="small" tone="muted">
          {t(`${source}Hint`)}
        </Text>
      </View>
      <Icon name="chevron-right" />
    </Card>
  );
}

export function SourceStep({ pages, onEnterByHand }: { pages: Pages; onEnterByHand: () => void }) {
  const t = useText();
  const { slot } = pages;
  return (
    <Screen title={t('title')} subtitle={t('subtitle')}>
      {slot.busy && <Notice icon="hourglass-top" text={t('preparing')} />}
      <Refusals slot={slot} />
      <Source source="pdf" icon="picture-as-pdf" tone="brand" onPress={pages.choosePdfs} />
      <Source source="history" icon="history" tone="brand" onPress={pages.chooseHistory} />
      <Source source="camera" icon="photo-camera" tone="info" onPress={() => slot.pick('camera')} />
      <Source
        source="photos"
        icon="photo-library"
        tone="success"
        onPress={() => slot.pick('photos')}
      />
      <Source source="byHand" icon="edit-note" tone="warning" onPress={onEnterByHand} />
      <View className="flex-row gap-2 px-1 pt-2">
        <Icon name="lock-outline" size={18} />
        <Text variant="small" tone="muted" className="flex-1">
          {t('privacy')}
        </Text>
      </View>
      <EarlierImports />
    </Screen>
  );
}

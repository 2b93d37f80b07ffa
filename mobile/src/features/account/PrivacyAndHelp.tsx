import type { Agency } from '@govproc/core/agencies';
import { View } from 'react-native';
import { Card, Text } from '@/components/ui';
import { Prose } from '@/features/catalog';
import { useText } from './text';

const TOPICS = ['privacyNotice', 'helpContact'] as const;

/** The agency's own words on what it does with personal data, and whom to ask for help. */
export function PrivacyAndHelp({ agency }: { agency: Agency }) {
  const t = useText();
  const topics = TOPICS.filter((topic) => agency[topic]);
  if (topics.length === 0) return null;
  return (
    <Card title={t('privacyAndHelp')} icon="privacy-tip">
      {topics.map((topic) => (
        <View key={topic} className="gap-1">
          <Text variant="small" tone="muted">
            {t(topic, { agency: agency.name })}
          </Text>
          <Prose text={agency[topic]} />
        </View>
      ))}
    </Card>
  );
}

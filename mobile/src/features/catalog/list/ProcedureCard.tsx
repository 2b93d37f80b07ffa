import type { Procedure } from '@govproc/core/catalog';
import { Text as Span, View } from 'react-native';
import { Card, Icon, IconCircle, Text } from '@/components/ui';
import { useFormat } from '@/i18n';
import { useLargeText } from '@/theme';
import { Badges } from '../Badges';
import { briefDuration, feeSpan } from '../describe';
import { openProcedure } from '../links';
import { useText } from '../text';
import { topicOf } from '../topics';
import { useTranslation } from '../translation';
import { excerptOf, teaserOf, type Highlight } from './excerpt';
import { useRoomy } from './use-roomy';

const STATED = { variant: 'small', weight: 'semibold' } as const;
const UNSTATED = { variant: 'caption', tone: 'muted' } as const;

function Marked({ text, highlight }: { text: string; highlight?: Highlight }) {
  if (!highlight) return text;
  return highlight(text).map((segment, index) =>
    segment.matched ? (
      <Span key={index} testID="match" className="bg-warning-soft text-warning">
        {segment.text}
      </Span>
    ) : (
      segment.text
    ),
  );
}

interface Props {
  procedure: Procedure;
  highlight?: Highlight;
  /** By default it opens at the active agency. */
  onPress?: () => void;
}

export function ProcedureCard({ procedure: published, highlight, onPress }: Props) {
  const t = useText();
  const { locale } = useFormat();
  const large = useLargeText();
  // On a narrow phone the name needs the icon's room.
  const roomy = useRoomy();
  const procedure = useTranslation()(published);
  const { icon, tone } = topicOf(published);
  const excerpt = highlight ? excerptOf(procedure, highlight) : roomy ? teaserOf(procedure) : null;
  const duration = briefDuration(procedure, t);
  const fee = feeSpan(procedure, t, locale);
  const facts = [duration ?? t('noDuration'), fee];

  return (
    <Card
      testID="procedure"
      onPress={onPress ?? (() => openProcedure(procedure.id))}
      className="flex-row"
    >
      {roomy && <IconCircle name={icon} tone={tone} />}
      <View className="-my-1 flex-1 gap-0.5">
        <Text variant="heading">
          <Marked text={procedure.name} highlight={highlight} />
        </Text>
        {!!procedure.department && (
          <Text variant="caption" tone="muted">
            <Marked text={procedure.department} highlight={highlight} />
          </Text>
        )}
        {!!excerpt?.text && (
          <Text variant="small" tone="muted">
            {excerpt.lead && t(excerpt.lead)}
            <Marked text={excerpt.text} highlight={highlight} />
          </Text>
        )}
        <Text {...(duration || fee ? STATED : UNSTATED)}>{facts.filter(Boolean).join(' · ')}</Text>
        <View className="flex-row flex-wrap gap-1.5 pt-1">
          <Badges procedure={procedure} />
        </View>
      </View>
      {!large && (
        <View className="-ml-3 -mr-2 justify-center">
          <Icon name="chevron-right" color="brand" />
        </View>
      )}
    </Card>
  );
}

import type { Procedure } from '@govproc/core/catalog';
import { Text as Span, View } from 'react-native';
import { Card, CardFooter, IconCircle, Text } from '@/components/ui';
import { useFormat } from '@/i18n';
import { useLargeText } from '@/theme';
import { Badges } from '../Badges';
import { briefDuration, briefFee } from '../describe';
import { openProcedure } from '../links';
import { useText } from '../text';
import { topicOf } from '../topics';
import { excerptOf, type Highlight } from './excerpt';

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
}

export function ProcedureCard({ procedure, highlight }: Props) {
  const t = useText();
  const { locale } = useFormat();
  const large = useLargeText();
  const { icon, tone } = topicOf(procedure);
  const excerpt = excerptOf(procedure, highlight);
  const facts = [
    briefDuration(procedure, t) ?? t('noDuration'),
    briefFee(procedure.fee, t, locale),
  ];

  return (
    <Card testID="procedure" onPress={() => openProcedure(procedure.id)}>
      {/* Reversed, so that a screen reader says the name before the badges. */}
      <View className="flex-col-reverse gap-2.5">
        <View className="gap-1">
          <Text variant="heading">
            <Marked text={procedure.name} highlight={highlight} />
          </Text>
          {!!procedure.department && (
            <Text variant="caption" weight="semibold" tone="muted">
              <Marked text={procedure.department} highlight={highlight} />
            </Text>
          )}
          {!!excerpt.text && (!large || highlight) && (
            <Text variant="small" tone="muted">
              {excerpt.lead && t(excerpt.lead)}
              <Marked text={excerpt.text} highlight={highlight} />
            </Text>
          )}
        </View>
        <View className="flex-row items-center gap-3">
          {!large && <IconCircle name={icon} tone={tone} />}
          <View className={`flex-1 flex-row flex-wrap gap-1.5 ${large ? '' : 'justify-end'}`}>
            <Badges procedure={procedure} />
          </View>
        </View>
      </View>
      <CardFooter note={facts.filter(Boolean).join(' · ')} action={t('details')} />
    </Card>
  );
}

import type { HeldDocument } from '@govproc/core/signing';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Badge, Card, Divider, IconCircle, Text } from '@/components/ui';
import { CaseFile } from '@/features/documents';
import { useFormat } from '@/i18n';
import { useLargeText } from '@/theme';
import { StandingBadge, StandingFacts } from './Standing';
import { useStandingText } from './text';

interface Props {
  held: HeldDocument;
  title: string;
  children?: ReactNode;
}

export function HeldDocumentCard({ held, title, children }: Props) {
  const t = useStandingText();
  const format = useFormat();
  const large = useLargeText();
  const { document, standing, caseId } = held;
  return (
    <Card>
      <View className="flex-row items-center justify-between gap-3">
        {!large && <IconCircle name={document === 'issued' ? 'workspace-premium' : 'draw'} />}
        <View className="shrink">
          {standing ? (
            <StandingBadge standing={standing} />
          ) : (
            <Badge tone="neutral" label={t('unsealed')} />
          )}
        </View>
      </View>
      <View>
        <Text variant="heading" level={2}>
          {title}
        </Text>
        <Text variant="small" tone="muted">
          {t(document)} · {format.date(held.at)}
        </Text>
      </View>
      <StandingFacts held={held} />
      <Divider />
      <CaseFile file={{ ...held, caseId: caseId ?? undefined }} />
      {children}
    </Card>
  );
}

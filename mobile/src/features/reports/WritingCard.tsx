import type { Reading, Report } from '@govproc/core/reports';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Badge, Card, ListenButton } from '@/components/ui';
import { Prose } from './Prose';
import { useText } from './text';

/** A reading or a report under its labels. `children` are more actions, beside Listen. */
export function WritingCard({
  writing,
  children,
}: {
  writing: Reading | Report;
  children?: ReactNode;
}) {
  const t = useText();
  return (
    <Card>
      <View className="flex-row flex-wrap gap-2">
        <Badge icon="school" label={t('educational')} />
        {'writtenBy' in writing && <Badge tone="neutral" label={t(writing.writtenBy)} />}
      </View>
      <View className="flex-row flex-wrap gap-2">
        <View className="max-w-full grow gap-2">
          <ListenButton text={writing.text} locale={writing.locale} />
        </View>
        {children}
      </View>
      <Prose text={writing.text} />
    </Card>
  );
}

import type { Reading, Report, VisitSummary } from '@govproc/core/reports';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Badge, Card, ListenButton } from '@/components/ui';
import { Prose } from './Prose';
import { useText } from './text';

interface Props {
  writing: Reading | Report | VisitSummary;
  title?: string;
  /** Read out after the text, but not shown. */
  alsoHeard?: string;
  /** More actions, beside Listen. */
  children?: ReactNode;
}

/** Something that we wrote, under its labels. */
export function WritingCard({ writing, title, alsoHeard = '', children }: Props) {
  const t = useText();
  return (
    <Card title={title} icon="summarize">
      <View className="flex-row flex-wrap gap-2">
        <Badge icon="school" label={t('educational')} />
        {'writtenBy' in writing && <Badge tone="neutral" label={t(writing.writtenBy)} />}
      </View>
      <View className="flex-row flex-wrap gap-2">
        <View className="max-w-full grow gap-2">
          <ListenButton text={`${writing.text}\n${alsoHeard}`} locale={writing.locale} />
        </View>
        {children}
      </View>
      <Prose text={writing.text} />
    </Card>
  );
}

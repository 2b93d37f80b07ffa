import type { Reviewed, Strip } from '@govproc/core/extraction';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button, Card, IconButton, Text } from '@/components/ui';
import { PrintedResult } from '@/features/health';
import { useLargeText } from '@/theme';
import { PageStrip } from './PageStrip';
import { useText } from './text';

interface Props {
  entry: Reviewed;
  strip?: Strip | null;
  onRemove: (isRemoved: boolean) => void;
  onEdit: () => void;
  /** Its question, if it has one. */
  children?: ReactNode;
}

export function ValueCard({ entry, strip, onRemove, onEdit, children }: Props) {
  const t = useText();
  const large = useLargeText();
  const { name } = entry.value;

  if (entry.isRemoved) {
    return (
      <View className="flex-row flex-wrap items-center justify-between rounded-card bg-inset py-1 pl-4 pr-1">
        <Text variant="small" tone="muted" aria-live="polite">
          {t('removed', { name })}
        </Text>
        <Button
          small
          variant="quiet"
          label={t('undo')}
          aria-label={t('undoNamed', { name })}
          onPress={() => onRemove(false)}
        />
      </View>
    );
  }
  return (
    <Card role="group" aria-label={name}>
      <View className={large ? '' : 'flex-row items-start'}>
        <View className={`gap-1 ${large ? '' : 'flex-1'}`}>
          <Text weight="bold" level={3}>
            {name}
          </Text>
          {entry.doubts[0] !== 'ambiguous_number' && <PrintedResult value={entry.value} />}
        </View>
        <View className={`flex-row justify-end ${large ? '' : '-mr-2 -mt-2'}`}>
          <IconButton icon="edit" label={t('editNamed', { name })} onPress={onEdit} />
          <IconButton
            icon="delete-outline"
            color="muted"
            label={t('removeNamed', { name })}
            onPress={() => onRemove(true)}
          />
        </View>
      </View>
      {strip && <PageStrip strip={strip} name={name} />}
      {children}
    </Card>
  );
}

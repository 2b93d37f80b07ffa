import { useState } from 'react';
import { View } from 'react-native';
import { Badge, Button, Card, ErrorNotice, Text } from '@/components/ui';
import { useCommonText } from '@/i18n';
import { formatNames } from '@/services/file-types';
import { photoTypeFor } from '@/services/photos';
import { FileStrip } from './FileStrip';
import { useText } from './text';
import type { Slot } from './use-documents';

export function SlotCard({ slot }: { slot: Slot }) {
  const t = useText();
  const common = useCommonText();
  const { rules, label, entries, busy } = slot;
  const [replacingId, setReplacingId] = useState<string>();
  // The choice lapses by itself once that file is replaced or removed.
  const replacing = entries.find(({ file }) => file.id === replacingId)?.file;

  return (
    <Card role="group" aria-label={label}>
      <View className="gap-1">
        <Badge
          tone={rules.required ? 'warning' : 'neutral'}
          label={rules.required ? t('required') : common('optional')}
        />
        <Text variant="heading" level={2}>
          {label}
        </Text>
        {!!rules.hint && <Text variant="small">{rules.hint}</Text>}
        <Text variant="small" tone="muted">
          {t('rules', { formats: formatNames(rules.mimeTypes), limit: rules.maxMB })}
        </Text>
      </View>
      {entries.map((entry) => (
        <FileStrip
          key={entry.file.id}
          entry={entry}
          onReplace={() => setReplacingId(entry.file.id)}
          onRemove={() => slot.remove(entry.file.id)}
        />
      ))}
      {entries.length === 0 ? (
        <View className="rounded-xl bg-inset p-3">
          <Text variant="small" weight="semibold" tone="muted">
            {t('none')}
          </Text>
        </View>
      ) : (
        <Text
          variant="small"
          tone={replacing ? 'ink' : 'muted'}
          weight={replacing ? 'bold' : 'regular'}
          aria-live="polite"
        >
          {replacing ? t('replaceWith', { name: replacing.name }) : t('morePages')}
        </Text>
      )}
      {slot.refusals.map((error, index) => (
        <ErrorNotice key={index} error={error} />
      ))}
      <View className="flex-row flex-wrap gap-2">
        {!!photoTypeFor(rules.mimeTypes) && (
          <Button
            small
            variant="soft"
            className="grow"
            icon="photo-camera"
            label={t('takePhoto')}
            disabled={busy}
            onPress={() => slot.takePhoto(replacing?.id)}
          />
        )}
        <Button
          small
          variant="soft"
          className="grow"
          icon="upload-file"
          label={t('chooseFile')}
          busy={busy}
          onPress={() => slot.chooseFile(replacing?.id)}
        />
        {replacing && (
          <Button
            small
            variant="quiet"
            className="grow"
            label={common('cancel')}
            onPress={() => setReplacingId(undefined)}
          />
        )}
      </View>
    </Card>
  );
}

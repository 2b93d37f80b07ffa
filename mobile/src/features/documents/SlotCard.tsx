import { useState } from 'react';
import { View } from 'react-native';
import { Badge, Button, Card, Hint, Text } from '@/components/ui';
import { useCommonText } from '@/i18n';
import { formatNames } from '@/services/file-types';
import { FileStrip } from './FileStrip';
import { KeptFiles } from './KeptFiles';
import { Refusals } from './Refusals';
import { SourceButtons, sourcesFor } from './SourceButtons';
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
        <Hint text={rules.hint} />
        <Text variant="small" tone="muted">
          {t('rules', { formats: formatNames(rules.mimeTypes), limit: rules.maxMB })}
        </Text>
        {(rules.minFiles ?? 0) > 1 && (
          <Text variant="small" tone="muted">
            {t('atLeast', { limit: rules.minFiles ?? 0 })}
          </Text>
        )}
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
      <Refusals slot={slot} />
      <SourceButtons
        sources={sourcesFor(rules)}
        busy={busy}
        onPick={(source) => slot.pick(source, replacing?.id)}
      />
      <KeptFiles slot={slot} replacingId={replacing?.id} />
      {replacing && (
        <Button
          small
          variant="quiet"
          label={common('cancel')}
          onPress={() => setReplacingId(undefined)}
        />
      )}
    </Card>
  );
}

import { View } from 'react-native';
import { Chip, IconButton, Text } from '@/components/ui';
import { useLargeText } from '@/theme';
import { useText } from './text';

export type ReadingMode = 'pages' | 'text';

const MODE_ICONS = { pages: 'description', text: 'notes' } as const;

export function ModeSwitch({
  mode,
  onChange,
}: {
  mode: ReadingMode;
  onChange: (mode: ReadingMode) => void;
}) {
  const t = useText();
  const large = useLargeText();
  return (
    <View role="radiogroup" aria-label={t('mode')} className="max-w-full flex-row flex-wrap gap-2">
      {(['pages', 'text'] as const).map((each) => (
        <Chip
          key={each}
          role="radio"
          icon={large ? undefined : MODE_ICONS[each]}
          label={t(each)}
          selected={mode === each}
          onPress={() => onChange(each)}
        />
      ))}
    </View>
  );
}

export function Pager({
  page,
  total,
  onChange,
}: {
  page: number;
  total: number;
  onChange: (page: number) => void;
}) {
  const t = useText();
  return (
    <View className="flex-row items-center">
      {total > 1 && (
        <IconButton
          icon="chevron-left"
          label={t('previous')}
          disabled={page <= 1}
          onPress={() => onChange(page - 1)}
        />
      )}
      <Text
        variant="small"
        weight="semibold"
        tone="muted"
        aria-live="polite"
        className="flex-1 text-center"
      >
        {t('pageOf', { page, total })}
      </Text>
      {total > 1 && (
        <IconButton
          icon="chevron-right"
          label={t('next')}
          disabled={page >= total}
          onPress={() => onChange(page + 1)}
        />
      )}
    </View>
  );
}

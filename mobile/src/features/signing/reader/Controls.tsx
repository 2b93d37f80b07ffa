import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { z } from 'zod';
import { FormField } from '@/components/forms';
import { Chip, ConfirmSheet, Icon, IconButton, Text, Touchable } from '@/components/ui';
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

interface PagerProps {
  page: number;
  total: number;
  onChange: (page: number) => void;
}

function JumpSheet({
  total,
  onChange,
  onClose,
}: Omit<PagerProps, 'page'> & { onClose: () => void }) {
  const t = useText();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ page: z.coerce.number<string>().int().min(1).max(total) })),
  });
  const jump = handleSubmit(({ page }) => {
    onClose();
    onChange(page);
  });
  return (
    <ConfirmSheet open onClose={onClose} title={t('jump')} confirmLabel={t('go')} onConfirm={jump}>
      <FormField
        control={control}
        name="page"
        label={t('pageNumber')}
        invalidText={t('pageRange', { total })}
        inputMode="numeric"
        onSubmitEditing={jump}
      />
    </ConfirmSheet>
  );
}

/** Says which page this is, and opens a way to any other. */
export function PageNumber({ page, total, onChange }: PagerProps) {
  const t = useText();
  const [jumping, setJumping] = useState(false);
  const label = t('pageOf', { page, total });
  if (total === 1) {
    return (
      <Text variant="small" weight="semibold" tone="muted" className="shrink py-1 text-center">
        {label}
      </Text>
    );
  }
  return (
    <>
      <Touchable
        aria-label={`${label}. ${t('jump')}`}
        onPress={() => setJumping(true)}
        className="shrink flex-row items-center justify-center"
      >
        <Text
          variant="small"
          weight="bold"
          tone="brand"
          aria-live="polite"
          className="shrink text-center"
        >
          {label}
        </Text>
        <Icon name="arrow-drop-down" color="brand" />
      </Touchable>
      {jumping && <JumpSheet total={total} onChange={onChange} onClose={() => setJumping(false)} />}
    </>
  );
}

export function Pager({ page, total, onChange }: PagerProps) {
  const t = useText();
  return (
    <View className={`flex-row items-center ${total > 1 ? 'justify-between' : 'justify-center'}`}>
      {total > 1 && (
        <IconButton
          icon="chevron-left"
          label={t('previous')}
          disabled={page <= 1}
          onPress={() => onChange(page - 1)}
        />
      )}
      <PageNumber page={page} total={total} onChange={onChange} />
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

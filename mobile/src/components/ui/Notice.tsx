import type { ReactNode } from 'react';
import { Linking, Platform, View } from 'react-native';
import { useCommonText, useErrorText } from '@/i18n';
import { PermissionError } from '@/services/errors';
import { SOFT_BACKGROUND, useLargeText, type Tone } from '@/theme';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { useAnnouncement } from './LiveText';
import { Text } from './Text';

const ICONS: Partial<Record<Tone, IconName>> = {
  success: 'check-circle',
  warning: 'warning',
  danger: 'error',
};

interface Props {
  text: string;
  tone?: Tone;
  icon?: IconName;
  /** Actions or details, under the text. */
  children?: ReactNode;
}

/** A tinted strip. Screen readers announce it when it appears or changes. */
export function Notice({ text, tone = 'info', icon, children }: Props) {
  const large = useLargeText();
  useAnnouncement(text, { onAppearing: true });

  return (
    <View
      role={tone === 'danger' ? 'alert' : 'status'}
      aria-live="polite"
      className={`flex-row gap-2.5 rounded-xl p-3 ${SOFT_BACKGROUND[tone]}`}
    >
      {!large && <Icon name={icon ?? ICONS[tone] ?? 'info'} size={20} color={tone} />}
      <View className="flex-1 items-start gap-2">
        <Text variant="small" weight="semibold" tone={tone}>
          {text}
        </Text>
        {children}
      </View>
    </View>
  );
}

/** Explains any error, and shows nothing when there is none. */
export function ErrorNotice({ error, onRetry }: { error: unknown; onRetry?: () => void }) {
  const t = useCommonText();
  const errorText = useErrorText();
  if (!error) return null;
  const needsSettings = error instanceof PermissionError && error.forGood && Platform.OS !== 'web';
  return (
    <Notice tone="danger" text={errorText(error)}>
      {needsSettings && (
        <Button
          small
          variant="outlined"
          label={t('openSettings')}
          onPress={() => Linking.openSettings()}
        />
      )}
      {onRetry && <Button small variant="outlined" label={t('retry')} onPress={() => onRetry()} />}
    </Notice>
  );
}

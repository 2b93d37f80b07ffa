import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useCommonText } from '@/i18n';
import { Hint } from './AgencyText';
import { Text } from './Text';

export interface FieldText {
  label: string;
  hint?: string;
  error?: string;
  optional?: boolean;
}

/** A label and hint above a control, and its error right under it. `id` names the description. */
export function FieldFrame({
  id,
  label,
  hint,
  error,
  optional,
  children,
}: FieldText & { id?: string; children: ReactNode }) {
  const t = useCommonText();
  return (
    <View className="gap-1.5">
      <View className="flex-row flex-wrap items-baseline gap-x-2">
        <Text variant="small" weight="bold">
          {label}
        </Text>
        {optional && (
          <Text variant="small" tone="muted">
            {t('optional')}
          </Text>
        )}
      </View>
      <Hint id={error ? undefined : id} text={hint} />
      {children}
      {!!error && (
        <Text
          id={id}
          role="alert"
          aria-live="polite"
          variant="small"
          weight="semibold"
          tone="danger"
        >
          {error}
        </Text>
      )}
    </View>
  );
}

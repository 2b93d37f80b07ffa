import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useLargeText } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface RowProps {
  title: string;
  hint?: string;
  icon?: IconName;
  tone?: 'ink' | 'danger';
  /** Makes the row a button with a chevron. */
  onPress?: () => void;
  /** Shown at the end of the row. */
  children?: ReactNode;
}

/** A bold name over a muted hint. */
export function Row({ title, hint, icon, tone = 'ink', onPress, children }: RowProps) {
  const large = useLargeText();
  const Box = onPress ? Touchable : View;
  return (
    <Box {...(onPress && { onPress })} className="flex-row items-center gap-3">
      {icon && !large && <Icon name={icon} color={tone === 'ink' ? 'brand' : tone} />}
      <View className="flex-1">
        <Text weight="semibold" tone={tone}>
          {title}
        </Text>
        {!!hint && (
          <Text variant="small" tone="muted">
            {hint}
          </Text>
        )}
      </View>
      {children}
      {onPress && <Icon name="chevron-right" />}
    </Box>
  );
}

/** A muted label over its value. */
export function Fact({ label, value, icon }: { label: string; value: string; icon?: IconName }) {
  const large = useLargeText();
  return (
    <View className="flex-row items-center gap-3">
      {icon && !large && <Icon name={icon} />}
      <View className="flex-1">
        <Text variant="small" tone="muted">
          {label}
        </Text>
        <Text weight="semibold" selectable>
          {value}
        </Text>
      </View>
    </View>
  );
}

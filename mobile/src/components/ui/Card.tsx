import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { SHADOWS, useLargeText } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props extends Omit<ViewProps, 'style' | 'hitSlop'> {
  title?: string;
  icon?: IconName;
  /** Tints the card, as for something unread. */
  highlighted?: boolean;
  /** Makes the whole card one button. */
  onPress?: () => void;
  children?: ReactNode;
}

export function Card({
  title,
  icon,
  highlighted,
  onPress,
  className = '',
  children,
  ...rest
}: Props) {
  const large = useLargeText();
  const Box = onPress ? Touchable : View;
  const look = `${large ? 'p-3' : 'p-4'} ${highlighted ? 'bg-info-soft' : 'bg-card'}`;
  return (
    <Box
      {...(onPress && { onPress })}
      style={SHADOWS.card}
      className={`gap-3 rounded-card border border-line ${look} ${className}`}
      {...rest}
    >
      {title !== undefined && (
        <View className="flex-row items-center gap-2">
          {icon && !large && <Icon name={icon} color="brand" />}
          <Text variant="heading" level={2} className="shrink">
            {title}
          </Text>
        </View>
      )}
      {children}
    </Box>
  );
}

export function Divider() {
  return <View className="h-px bg-line" />;
}

/** The last line of a card that leads somewhere: a quiet note, and the action with a chevron. */
export function CardFooter({ note, action }: { note?: string; action: string }) {
  return (
    <View className="flex-row flex-wrap items-center gap-x-3 border-t border-line pt-3">
      {note !== undefined && (
        <Text variant="small" tone="muted">
          {note}
        </Text>
      )}
      <View className="ml-auto max-w-full flex-row items-center">
        <Text variant="small" weight="bold" tone="brand" className="shrink">
          {action}
        </Text>
        <Icon name="chevron-right" size={20} color="brand" />
      </View>
    </View>
  );
}

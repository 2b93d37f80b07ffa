import { ActivityIndicator } from 'react-native';
import { useColors, useLargeText, type ColorName } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const VARIANTS = {
  filled: { box: 'border-brand bg-brand', tone: 'on-brand' },
  outlined: { box: 'border-brand bg-transparent', tone: 'brand' },
  soft: { box: 'border-brand-soft bg-brand-soft', tone: 'brand' },
  quiet: { box: 'border-transparent bg-transparent', tone: 'brand' },
  danger: { box: 'border-danger-soft bg-danger-soft', tone: 'danger' },
} as const;
const DISABLED = { box: 'border-line bg-inset', tone: 'muted' } as const;

interface Props extends Omit<TouchableProps, 'children'> {
  label: string;
  icon?: IconName;
  variant?: keyof typeof VARIANTS;
  /** For a secondary action inside a card. */
  small?: boolean;
  busy?: boolean;
}

export function Button({
  label,
  icon,
  variant = 'filled',
  small,
  busy,
  disabled,
  className = '',
  ...rest
}: Props) {
  const colors = useColors();
  const large = useLargeText();
  const { box, tone } = disabled ? DISABLED : VARIANTS[variant];
  const padding = small || large ? 'px-3.5 py-1.5' : 'px-5 py-3';
  return (
    <Touchable
      disabled={disabled || busy}
      aria-busy={busy}
      className={`max-w-full flex-row items-center justify-center gap-2 rounded-[26px] border-[1.5px] ${padding} ${box} ${className}`}
      {...rest}
    >
      {busy && <ActivityIndicator aria-hidden color={colors[tone]} />}
      {icon && !busy && !large && <Icon name={icon} size={small ? 18 : 20} color={tone} />}
      <Text
        variant={small ? 'small' : 'body'}
        weight="bold"
        tone={tone}
        className="shrink text-center"
      >
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  /** What a screen reader says. */
  label: string;
  icon: IconName;
  color?: ColorName;
}

export function IconButton({
  label,
  icon,
  color = 'brand',
  className = '',
  ...rest
}: IconButtonProps) {
  return (
    <Touchable
      aria-label={label}
      className={`items-center justify-center rounded-full ${className}`}
      {...rest}
    >
      <Icon name={icon} size={24} color={rest.disabled ? 'outline' : color} />
    </Touchable>
  );
}

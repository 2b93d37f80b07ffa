import { View } from 'react-native';
import { SOFT_BACKGROUND, type Tone } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export function Badge({
  label,
  tone = 'info',
  icon,
}: {
  label: string;
  tone?: Tone;
  icon?: IconName;
}) {
  return (
    <View
      className={`max-w-full flex-row items-center gap-1 self-start rounded-md px-2 py-1 ${SOFT_BACKGROUND[tone]}`}
    >
      {icon && <Icon name={icon} size={14} color={tone} />}
      <Text variant="caption" weight="bold" tone={tone} className="shrink">
        {label}
      </Text>
    </View>
  );
}

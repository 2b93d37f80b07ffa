import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  selected: boolean;
  onPress: () => void;
  icon?: IconName;
  /** `radio` for one of a set, inside a view with the role `radiogroup`. */
  role?: 'checkbox' | 'radio';
}

/** A capsule filter. */
export function Chip({ label, selected, onPress, icon, role = 'checkbox' }: Props) {
  const tone = selected ? 'on-brand' : 'muted';
  const look = selected ? 'border-brand bg-brand' : 'border-line bg-card';
  return (
    <Touchable
      role={role}
      aria-checked={selected}
      onPress={onPress}
      className={`max-w-full flex-row items-center justify-center gap-1.5 rounded-3xl border px-3.5 py-1 ${look}`}
    >
      {icon && <Icon name={icon} size={16} color={tone} />}
      <Text variant="small" weight="semibold" tone={tone} className="shrink">
        {label}
      </Text>
    </Touchable>
  );
}

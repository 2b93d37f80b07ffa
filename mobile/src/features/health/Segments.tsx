import { View } from 'react-native';
import { Text, Touchable } from '@/components/ui';
import { feelSelection } from '@/services/haptics';
import { SHADOWS, useLargeText } from '@/theme';

interface Props<Value> {
  label: string;
  options: readonly Value[];
  labelOf: (option: Value) => string;
  value: Value;
  onChange: (value: Value) => void;
}

/** Pick one of a few, side by side in one capsule. With large text they wrap. */
export function Segments<Value extends string>({
  label,
  options,
  labelOf,
  value,
  onChange,
}: Props<Value>) {
  const large = useLargeText();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="flex-row flex-wrap rounded-3xl bg-neutral-soft p-0.5"
    >
      {options.map((option) => {
        const chosen = option === value;
        return (
          <Touchable
            key={option}
            role="radio"
            aria-checked={chosen}
            onPress={() => {
              feelSelection();
              onChange(option);
            }}
            style={chosen ? SHADOWS.card : undefined}
            className={`max-w-full grow items-center justify-center rounded-3xl border px-2 ${large ? '' : 'basis-0'} ${chosen ? 'border-line bg-card' : 'border-transparent'}`}
          >
            <Text
              variant="small"
              weight={chosen ? 'bold' : 'semibold'}
              tone={chosen ? 'brand' : 'neutral'}
              className="text-center"
            >
              {labelOf(option)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

import { useImperativeHandle, useRef, type ReactNode, type Ref } from 'react';
import { View } from 'react-native';
import { focusControl } from '../layout/reveal';
import { FieldFrame, type FieldText } from './FieldFrame';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Focusable {
  focus: () => void;
}

interface ChoiceProps<Value extends string> extends FieldText {
  options: { value: Value; label: string }[];
  /** With a list, the options are boxes to tick. */
  value: Value | Value[] | undefined;
  onChange: (value: Value) => void;
  /** Moves focus to the first option. */
  ref?: Ref<Focusable>;
  /** Shown between the label and the options. */
  children?: ReactNode;
}

/** Beside a paragraph, the box stands at its first line. */
const LONG_OPTION = 80;

const ONE = {
  group: 'radiogroup',
  role: 'radio',
  on: 'radio-button-checked',
  off: 'radio-button-unchecked',
} as const;
const SEVERAL = {
  group: 'group',
  role: 'checkbox',
  on: 'check-box',
  off: 'check-box-outline-blank',
} as const;

/** Pick one of a few, or several. `onChange` gets the option that was tapped. */
export function Choice<Value extends string>({
  options,
  value,
  onChange,
  ref,
  children,
  ...text
}: ChoiceProps<Value>) {
  const kind = Array.isArray(value) ? SEVERAL : ONE;
  const group = useRef<View>(null);
  const first = useRef<View>(null);
  useImperativeHandle(
    ref,
    () => ({
      focus() {
        if (first.current && group.current) focusControl(first.current, group.current);
      },
    }),
    [],
  );

  return (
    <FieldFrame {...text}>
      {children}
      <View ref={group} role={kind.group} aria-label={text.label} className="gap-2">
        {options.map((option, index) => {
          const checked = [value].flat().some((chosen) => chosen === option.value);
          const look = checked ? 'border-brand bg-brand-soft' : 'border-line bg-card';
          const align = option.label.length > LONG_OPTION ? '' : 'items-center';
          return (
            <Touchable
              key={option.value}
              ref={index === 0 ? first : undefined}
              role={kind.role}
              aria-checked={checked}
              onPress={() => onChange(option.value)}
              className={`flex-row gap-3 rounded-field border px-3 py-2.5 ${align} ${look}`}
            >
              <Icon name={checked ? kind.on : kind.off} color={checked ? 'brand' : 'outline'} />
              <Text className="flex-1">{option.label}</Text>
            </Touchable>
          );
        })}
      </View>
    </FieldFrame>
  );
}

interface CheckboxProps {
  label: string;
  hint?: string;
  checked: boolean;
  onChange: (checked: boolean) => void;
  disabled?: boolean;
  /** Regular weight, for a label that is a whole sentence. */
  plain?: boolean;
  /** Shown under the hint. */
  children?: ReactNode;
}

export function Checkbox({ checked, onChange, disabled, ...text }: CheckboxProps) {
  return (
    <Touchable
      role="checkbox"
      aria-checked={checked}
      disabled={disabled}
      onPress={() => onChange(!checked)}
      className="flex-row gap-3 py-2.5"
    >
      <Icon
        name={checked ? 'check-box' : 'check-box-outline-blank'}
        size={24}
        color={checked ? 'brand' : 'outline'}
      />
      <Labelled {...text} />
    </Touchable>
  );
}

/** A setting that is on or off. The whole row is the target. */
export function Toggle({ label, hint, checked, onChange, disabled }: CheckboxProps) {
  return (
    <Touchable
      role="switch"
      aria-checked={checked}
      disabled={disabled}
      onPress={() => onChange(!checked)}
      className="flex-row items-center gap-3"
    >
      <Labelled label={label} hint={hint} />
      <View className={`w-12 rounded-full p-1 ${checked ? 'items-end bg-brand' : 'bg-outline'}`}>
        <View className="h-5 w-5 rounded-full bg-card" />
      </View>
    </Touchable>
  );
}

function Labelled({ label, hint, plain, children }: Omit<CheckboxProps, 'checked' | 'onChange'>) {
  return (
    <View className="flex-1">
      <Text weight={plain ? 'regular' : 'semibold'}>{label}</Text>
      {!!hint && (
        <Text variant="small" tone="muted">
          {hint}
        </Text>
      )}
      {children}
    </View>
  );
}

import { withoutMarks } from '@govproc/core/markdown';
import { useId, useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { useCommonText } from '@/i18n';
import { useColors } from '@/theme';
import { revealFocusedField } from '../layout/reveal';
import { IconButton } from './Button';
import { FieldFrame, type FieldText } from './FieldFrame';
import { Icon } from './Icon';

interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>;
  before?: ReactNode;
  /** Shown inside the box, after the text. */
  after?: ReactNode;
}

function Input({
  before,
  after,
  invalid,
  onFocus,
  onBlur,
  ...input
}: InputProps & { invalid?: boolean }) {
  const colors = useColors();
  const [focused, setFocused] = useState(false);
  const border = invalid ? 'border-danger' : focused ? 'border-brand' : 'border-outline';
  return (
    <View
      className={`flex-row items-center rounded-field bg-card ${focused ? 'border-2' : 'border p-px'} ${border}`}
    >
      {before}
      <TextInput
        aria-invalid={invalid}
        placeholderTextColor={colors.muted}
        textAlignVertical={input.multiline ? 'top' : 'center'}
        className={`min-w-0 flex-1 px-3 py-2.5 font-regular text-[16px] text-ink web:outline-none ${input.multiline ? 'min-h-28' : 'min-h-12'}`}
        onFocus={(event) => {
          setFocused(true);
          revealFocusedField();
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        {...input}
      />
      {after}
    </View>
  );
}

export type TextFieldProps = FieldText & InputProps;

/** With `secureTextEntry`, it also offers to show what was typed. */
export function TextField({
  label,
  hint,
  error,
  optional,
  secureTextEntry,
  after,
  ...input
}: TextFieldProps) {
  const t = useCommonText();
  const id = useId();
  const [revealed, setRevealed] = useState(false);
  const reveal = secureTextEntry && (
    <IconButton
      icon={revealed ? 'visibility-off' : 'visibility'}
      color="muted"
      label={t(revealed ? 'hidePassword' : 'showPassword')}
      onPress={() => setRevealed(!revealed)}
    />
  );
  return (
    <FieldFrame id={id} label={label} hint={hint} error={error} optional={optional}>
      <Input
        aria-label={label}
        aria-describedby={error || hint ? id : undefined}
        accessibilityHint={error ?? (hint && withoutMarks(hint))}
        invalid={!!error}
        secureTextEntry={secureTextEntry && !revealed}
        {...(secureTextEntry && { autoCapitalize: 'none', autoCorrect: false })}
        after={reveal || after}
        {...input}
      />
    </FieldFrame>
  );
}

/** Keep the placeholder to one word: it cannot wrap. */
export function SearchBox({ label, ...input }: InputProps & { label: string }) {
  const t = useCommonText();
  return (
    <Input
      role="searchbox"
      aria-label={label}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      before={
        <View className="pl-3">
          <Icon name="search" />
        </View>
      }
      after={
        !!input.value && (
          <IconButton
            icon="close"
            color="muted"
            label={t('clearSearch')}
            onPress={() => input.onChangeText?.('')}
          />
        )
      }
      {...input}
    />
  );
}

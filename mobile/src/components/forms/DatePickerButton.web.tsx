import { useRef } from 'react';
import { View } from 'react-native';
import { useCommonText } from '@/i18n';
import { IconButton } from '../ui';
import type { DatePickerButtonProps } from './DatePickerButton';

export function DatePickerButton({ value, onPick }: DatePickerButtonProps) {
  const t = useCommonText();
  const input = useRef<HTMLInputElement>(null);
  return (
    <View>
      <IconButton
        icon="calendar-month"
        label={t('pickDate')}
        onPress={() => input.current?.showPicker()}
      />
      <input
        ref={input}
        type="date"
        value={value ?? ''}
        onChange={({ target }) => onPick(target.value)}
        style={{ position: 'absolute', right: 0, bottom: 0, visibility: 'hidden' }}
      />
    </View>
  );
}

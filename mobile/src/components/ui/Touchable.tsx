import type { Ref } from 'react';
import { Pressable, type PressableProps, type View } from 'react-native';

export type TouchableProps = PressableProps & { className?: string; ref?: Ref<View> };

/** Anything that can be tapped: it has a role, fits a thumb, and shows that it is pressed. */
export function Touchable({ role = 'button', className = '', ...rest }: TouchableProps) {
  return (
    <Pressable
      role={role}
      className={`min-h-11 min-w-11 active:opacity-60 ${className}`}
      {...rest}
    />
  );
}

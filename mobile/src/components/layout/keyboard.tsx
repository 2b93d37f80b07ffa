import type { ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAvoidingView, useKeyboardState } from 'react-native-keyboard-controller';

export { KeyboardProvider } from 'react-native-keyboard-controller';

/** Fills the window, less the keyboard. */
export function KeyboardRoom({ children }: { children: ReactNode }) {
  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1, pointerEvents: 'box-none' }}>
      <View style={{ flex: 1, pointerEvents: 'box-none' }}>{children}</View>
    </KeyboardAvoidingView>
  );
}

export function useKeyboardOpen(): boolean {
  return useKeyboardState(({ isVisible }) => isVisible);
}

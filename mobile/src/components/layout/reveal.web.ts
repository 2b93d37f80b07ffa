import type { View } from 'react-native';

export const reveal = (target: unknown) =>
  (target as Element | null)?.scrollIntoView({ block: 'nearest' });

// A browser scrolls to whatever has focus by itself.
export const revealFocusedField = () => {};
export const useRevealOnShrink = () => undefined;
export const focusControl = (control: View) => control.focus();

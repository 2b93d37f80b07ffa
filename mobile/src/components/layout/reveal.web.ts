import type { View } from 'react-native';

// A browser scrolls to whatever has focus by itself.
export const revealFocusedField = () => {};
export const useRevealOnShrink = () => undefined;
export const focusControl = (control: View) => control.focus();

import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';
import type { Colors, Scheme } from './colors';

/** Themes what lies outside React: the root view, the keyboard and system dialogs. */
export function paintWindow(colors: Colors, chosen?: Scheme): void {
  Appearance.setColorScheme(chosen ?? 'unspecified');
  void setBackgroundColorAsync(colors.page);
}

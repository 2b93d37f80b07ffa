import type { Colors, Scheme } from './colors';

/** Sheets render outside the app's root element, so the document needs the variables too. */
export function paintWindow(colors: Colors, chosen?: Scheme): void {
  const { style } = document.documentElement;
  for (const [name, color] of Object.entries(colors)) style.setProperty(`--${name}`, color);
  style.colorScheme = chosen ?? 'light dark';
}

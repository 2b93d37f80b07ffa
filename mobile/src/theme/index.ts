export {
  colorsFor,
  SHADOWS,
  SOFT_BACKGROUND,
  type ColorName,
  type Colors,
  type Scheme,
  type Tone,
} from './colors';
export { useFontScale } from './font-scale';
export { useLargeText } from './large-text';
export { loadFonts } from './load-fonts';
export { ThemeProvider, useColors, useScheme } from './ThemeProvider';

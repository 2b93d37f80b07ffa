import { Platform } from 'react-native';
import { getWarnings, registerCSS, setupAllComponents } from 'react-native-css-interop/test';

/** Gives `className` the effect that it has on a phone. There is still no layout. */
export function loadStyles() {
  setupAllComponents();
  registerCSS(process.env[`STYLE_SHEET_${Platform.OS}`], { inlineRem: 16 });
}

// Vendor prefixes, and what `allowFontScaling` does on a phone.
const BROWSER_ONLY = /^-|^text-size-adjust$/;

/** The styles that a drawn class asked for and a phone lacks. */
export const lackingStyles = () =>
  [...getWarnings()].flatMap(([name, warnings]) =>
    warnings.flatMap(({ property }) => (BROWSER_ONLY.test(property) ? [] : `${name}: ${property}`)),
  );

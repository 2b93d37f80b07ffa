import { useRef } from 'react';
import type { View, ViewProps } from 'react-native';

export const reveal = (target: unknown) =>
  (target as Element | null)?.scrollIntoView({ block: 'nearest' });

// A browser scrolls to whatever has focus by itself.
export const revealFocusedField = () => {};
export const focusControl = (control: View) => control.focus();

/**
 * A covered screen has no size, so a late scroll event tells its list that it is at the top. The
 * browser restores the place without an event, which would leave the list blank.
 */
export function useKeepPlace(): ViewProps['onLayout'] {
  const wasCovered = useRef(false);
  return ({ nativeEvent }) => {
    const { layout, target } = nativeEvent as typeof nativeEvent & { target: Element };
    if (wasCovered.current && target.scrollTop > 0) target.dispatchEvent(new Event('scroll'));
    wasCovered.current = layout.height === 0;
  };
}

import { useRef } from 'react';
import {
  AccessibilityInfo,
  TextInput,
  type ScrollView,
  type View,
  type ViewProps,
} from 'react-native';

/** Room for a field's label above it and its error or button below. */
const MARGIN = 80;

/** React Native's views have these parts of the DOM; only a scroll view has `scrollTo`. */
interface Placed extends Partial<Pick<ScrollView, 'scrollTo'>> {
  parentElement: Placed | null;
  scrollTop: number;
  getBoundingClientRect(): DOMRect;
}

/** Scrolls as little as it takes to show a view, or the end of one that does not fit. */
export function reveal(target: unknown): void {
  const view = target as Placed | null;
  let scroller = view?.parentElement;
  while (scroller && !scroller.scrollTo) scroller = scroller.parentElement;
  if (!view || !scroller) return;

  const box = view.getBoundingClientRect();
  const room = scroller.getBoundingClientRect();
  const margin = Math.max(0, Math.min(MARGIN, (room.height - box.height) / 2));
  const above = Math.min(0, box.top - margin - room.top);
  const shift = Math.max(above, box.bottom + margin - room.bottom);
  if (shift !== 0) scroller.scrollTo?.({ y: scroller.scrollTop + shift, animated: false });
}

export const revealFocusedField = () => reveal(TextInput.State.currentlyFocusedInput());

/** A scroll view's `onLayout`. When the keyboard shrinks one, iOS leaves its field out of sight. */
export function useKeepPlace(): ViewProps['onLayout'] {
  const lastHeight = useRef(0);
  return ({ nativeEvent: { layout } }) => {
    if (layout.height < lastHeight.current) revealFocusedField();
    lastHeight.current = layout.height;
  };
}

/** On a phone, `focus()` does nothing to a control that takes no text. */
export function focusControl(control: View, group: View): void {
  reveal(group);
  AccessibilityInfo.sendAccessibilityEvent(control, 'focus');
}

import { useState } from 'react';
import { Dimensions, type LayoutChangeEvent } from 'react-native';

export interface Size {
  width: number;
  height: number;
}

/** A view's size, and its `onLayout`. Until it is measured, the window's size stands in. */
export function useSize() {
  const [size, setSize] = useState<Size>(() => Dimensions.get('window'));
  function onLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    // A screen that another one covers measures zero in a browser.
    if (layout.width > 0) setSize(layout);
  }
  return [size, onLayout] as const;
}

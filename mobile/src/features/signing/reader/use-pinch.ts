import { useRef, useState } from 'react';
import { Animated, type GestureResponderEvent, type ViewProps } from 'react-native';
import { clampZoom } from './layout';

function spreadOf({ nativeEvent: { touches } }: GestureResponderEvent): number {
  const [a, b] = Array.from(touches);
  return a && b ? Math.hypot(a.pageX - b.pageX, a.pageY - b.pageY) : 0;
}

/** Two fingers stretch the view as it is; the pages are laid out anew only when they lift. */
export function usePinch(zoom: number, onZoom: (zoom: number) => void) {
  const [scale] = useState(() => new Animated.Value(1));
  const [pinching, setPinching] = useState(false);
  const pinch = useRef({ startSpread: 0, zoom });

  function finish() {
    scale.setValue(1);
    setPinching(false);
    onZoom(pinch.current.zoom);
  }

  const isPinch = (event: GestureResponderEvent) => spreadOf(event) > 0;
  const handlers: ViewProps = {
    onStartShouldSetResponderCapture: isPinch,
    onMoveShouldSetResponderCapture: isPinch,
    onResponderGrant(event) {
      pinch.current = { startSpread: spreadOf(event), zoom };
      setPinching(true);
      // Keeps Android's scroll views from taking the touches.
      return true;
    },
    onResponderMove(event) {
      if (!isPinch(event)) return;
      pinch.current.zoom = clampZoom((zoom * spreadOf(event)) / pinch.current.startSpread);
      scale.setValue(pinch.current.zoom / zoom);
    },
    onResponderTerminationRequest: () => false,
    onResponderRelease: finish,
    onResponderTerminate: finish,
  };
  return { scale, pinching, handlers };
}

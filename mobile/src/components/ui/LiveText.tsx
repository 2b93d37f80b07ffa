import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, useRef } from 'react';
import { AccessibilityInfo, Platform, Text, type TextProps } from 'react-native';

/** iOS has no live regions. This has it say a text when it changes, or also when it appears. */
export function useAnnouncement(text: string, { onAppearing = false } = {}): void {
  const said = useRef(onAppearing ? '' : text);
  const screen = use(NavigationContext);
  useEffect(() => {
    const inSight = screen?.isFocused() ?? true;
    if (Platform.OS === 'ios' && inSight && text && text !== said.current)
      AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
    said.current = text;
  }, [screen, text]);
}

/** What `Text` with `aria-live` is on a phone, where React Native reads that prop only on views. */
export function LiveText(props: TextProps) {
  const text = typeof props.children === 'string' ? props.children : '';
  useAnnouncement(text, { onAppearing: props.role === 'alert' });
  return <Text accessibilityLiveRegion="polite" {...props} />;
}

import { useEffect, useRef } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { reveal } from '@/components/layout';
import { IconCircle, Statement, type IconName } from '@/components/ui';
import type { Tone } from '@/theme';

interface Props {
  icon: IconName;
  tone: Tone;
  title: string;
  message: string;
}

/** The head of a card that gives a result. It replaces what had the focus, so it is announced and shown. */
export function Outcome({ icon, tone, title, message }: Props) {
  const view = useRef<View>(null);
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);
  return (
    <View
      ref={view}
      onLayout={() => reveal(view.current)}
      role="status"
      className="items-center gap-2 py-2"
    >
      <IconCircle name={icon} size={64} tone={tone} />
      <Statement title={title} message={message} />
    </View>
  );
}

import { useEffect, useState } from 'react';
import { AccessibilityInfo, Animated, Platform, View } from 'react-native';
import { useCommonText } from '@/i18n';
import { Card } from './Card';

/** Pulsing cards that stand in for what is loading. */
export function Skeleton({ cards = 3 }: { cards?: number }) {
  const t = useCommonText();
  const [opacity] = useState(() => new Animated.Value(1));

  useEffect(() => {
    // In a browser Animated renders every frame, which on a slow CPU starves what is loading.
    if (Platform.OS === 'web') return;
    const fadeTo = (toValue: number) =>
      Animated.timing(opacity, { toValue, duration: 700, useNativeDriver: true });
    const pulse = Animated.loop(Animated.sequence([fadeTo(0.45), fadeTo(1)]));
    let shown = true;
    void AccessibilityInfo.isReduceMotionEnabled().then(
      (still) => shown && !still && pulse.start(),
    );
    return () => {
      shown = false;
      pulse.stop();
    };
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-busy
      aria-label={t('loading')}
      style={{ opacity, gap: 12 }}
    >
      {Array.from({ length: cards }, (_, index) => (
        <Card key={index} className="web:motion-safe:animate-pulse">
          <View className="h-11 w-11 rounded-full bg-line" />
          <View className="h-4 w-2/3 rounded bg-line" />
          <View className="h-3 rounded bg-line" />
        </Card>
      ))}
    </Animated.View>
  );
}

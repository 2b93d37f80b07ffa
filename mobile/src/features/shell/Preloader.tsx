import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useEffect, useEffectEvent } from 'react';
import { afterFrame, whenIdle } from '@/services/idle';

/** Draws the other tabs while the app is idle. Health waits to be opened. */
export function Preloader({ navigation }: Pick<BottomTabBarProps, 'navigation'>) {
  const prepareTab = useEffectEvent((name: string) => {
    const { routes, index } = navigation.getState();
    if (routes[index]?.name !== name) navigation.preload(name);
  });
  useEffect(
    () =>
      whenIdle([
        afterFrame,
        () => prepareTab('catalog'),
        () => prepareTab('cases'),
        () => prepareTab('track'),
        () => prepareTab('profile'),
      ]),
    [],
  );
  return null;
}

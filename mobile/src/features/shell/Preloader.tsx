import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useEffect, useEffectEvent } from 'react';
import { ProfileScreen } from '@/features/account';
import { CaseScreen } from '@/features/cases';
import { FilingScreen } from '@/features/filing';
import { NotificationsScreen } from '@/features/notifications';
import { TrackScreen } from '@/features/tracking';
import { afterFrame, whenIdle } from '@/services/idle';

/** Prepares the screens that a tap or two leads to. Health, chat and signing wait to be opened. */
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
        CaseScreen.preload,
        NotificationsScreen.preload,
        FilingScreen.preload,
        TrackScreen.preload,
        () => prepareTab('track'),
        ProfileScreen.preload,
        () => prepareTab('profile'),
      ]),
    [],
  );
  return null;
}

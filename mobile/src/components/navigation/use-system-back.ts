import { NavigationContext } from '@react-navigation/native';
import { use, useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Gives Android's Back button to the screen in view. */
export function useSystemBack(onBack: (() => void) | undefined): void {
  const screen = use(NavigationContext);
  useEffect(() => {
    if (!onBack || Platform.OS !== 'android') return;
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      if (screen?.isFocused() === false) return false;
      onBack();
      return true;
    });
    return () => listener.remove();
  }, [onBack, screen]);
}

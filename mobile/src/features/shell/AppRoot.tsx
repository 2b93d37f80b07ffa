import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { useLocales } from 'expo-localization';
import { Stack } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { KeyboardProvider } from '@/components/layout';
import { AgencyRefresher } from '@/features/agencies';
import { ReminderKeeper } from '@/features/appointments';
import { ChatOutbox } from '@/features/chat';
import { DeletionWatcher } from '@/features/deletion';
import { NotificationListener } from '@/features/notifications';
import { watchConnectivity } from '@/services/connectivity';
import { openLocalData } from '@/state/local-data';
import { queryClient } from '@/state/queries';
import { useSession } from '@/state/session';
import { applySettings, useSettings } from '@/state/settings';
import { FONTS, ThemeProvider } from '@/theme';
import { Gate } from './Gate';

void SplashScreen.preventAutoHideAsync();

function useStarted(): boolean {
  const [fontsLoaded, fontsFailed] = useFonts(FONTS);
  const [opened, setOpened] = useState<{ error?: unknown }>();
  // A browser swaps fonts in as they arrive; a phone must have them first.
  const started = !!opened && (Platform.OS === 'web' || fontsLoaded || !!fontsFailed);

  useEffect(() => {
    watchConnectivity();
    openLocalData().then(
      () => setOpened({}),
      (error) => setOpened({ error }),
    );
  }, []);
  useEffect(() => {
    if (started) SplashScreen.hide();
  }, [started]);

  if (opened?.error) throw opened.error;
  return started;
}

export function AppRoot() {
  const { scheme } = useSettings();
  const agencyColor = useSession(({ agency }) => agency?.primaryColor);
  const [{ languageTag }] = useLocales();
  useEffect(() => applySettings(), [languageTag]);
  if (!useStarted()) return null;

  return (
    <QueryClientProvider client={queryClient}>
      <ThemeProvider chosen={scheme} agencyColor={agencyColor}>
        <KeyboardProvider>
          <NotificationListener />
          <Stack
            screenOptions={{ headerShown: false }}
            screenLayout={({ route, children }) => <Gate route={route.name}>{children}</Gate>}
          />
          <AgencyRefresher />
          <ReminderKeeper />
          <ChatOutbox />
          <DeletionWatcher />
        </KeyboardProvider>
      </ThemeProvider>
    </QueryClientProvider>
  );
}

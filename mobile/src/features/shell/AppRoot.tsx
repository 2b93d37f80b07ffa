import { QueryClientProvider } from '@tanstack/react-query';
import { Stack } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { KeyboardProvider } from '@/components/layout';
import { AccountKeeper } from '@/features/account';
import { AgencyRefresher } from '@/features/agencies';
import { ReminderKeeper } from '@/features/appointments';
import { ChatOutbox } from '@/features/chat';
import { DeletionWatcher } from '@/features/deletion';
import { NotificationListener } from '@/features/notifications';
import { useDeviceLocale } from '@/i18n';
import { afterFrame } from '@/services/idle';
import { queryClient } from '@/state/queries';
import { useSession } from '@/state/session';
import { applySettings, useSettings } from '@/state/settings';
import { ThemeProvider } from '@/theme';
import { Gate } from './Gate';
import { useStarted } from './start-up';

function Screens() {
  const [drawn, setDrawn] = useState(false);
  useEffect(() => {
    SplashScreen.hide();
    void afterFrame().then(() => setDrawn(true));
  }, []);

  return (
    <KeyboardProvider>
      {/* What works unseen waits for the first screen. */}
      {drawn && (
        <>
          <NotificationListener />
          <AccountKeeper />
          <AgencyRefresher />
          <ReminderKeeper />
          <ChatOutbox />
          <DeletionWatcher />
        </>
      )}
      <Stack
        screenOptions={{ headerShown: false }}
        screenLayout={({ route, children }) => <Gate route={route.name}>{children}</Gate>}
      />
    </KeyboardProvider>
  );
}

export function AppRoot() {
  const started = useStarted();
  const { scheme } = useSettings();
  const agencyColor = useSession(({ agency }) => agency?.primaryColor);
  const deviceLocale = useDeviceLocale();
  useEffect(() => applySettings(), [deviceLocale]);

  return (
    <QueryClientProvider client={queryClient}>
      <ThemeProvider chosen={scheme} agencyColor={agencyColor}>
        {started && <Screens />}
      </ThemeProvider>
    </QueryClientProvider>
  );
}

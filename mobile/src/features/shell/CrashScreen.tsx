import type { ErrorBoundaryProps } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import { ScrollView, View } from 'react-native';
import { COLUMN } from '@/components/layout';
import { Welcome } from '@/components/navigation';
import { Button } from '@/components/ui';
import { reportCrash, startAfresh } from '@/services/crashes';
import { useSettings } from '@/state/settings';
import { ThemeProvider } from '@/theme';
import { useText } from './text';

/** Stands in for the whole app, so it relies on neither navigation nor the session. */
export function CrashScreen({ error }: ErrorBoundaryProps) {
  const t = useText();
  const { scheme } = useSettings();
  useEffect(() => {
    SplashScreen.hide();
    reportCrash(error);
  }, [error]);

  return (
    <ThemeProvider chosen={scheme}>
      <ScrollView
        role="main"
        className="bg-page"
        contentContainerClassName="grow justify-center py-16"
      >
        <View className={`gap-3 ${COLUMN}`}>
          <Welcome title={t('crashed')} message={t('crashedHint')} />
          <Button label={t('recover')} onPress={startAfresh} />
        </View>
      </ScrollView>
    </ThemeProvider>
  );
}

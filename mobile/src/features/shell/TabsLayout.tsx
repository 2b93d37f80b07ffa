import { Tabs } from 'expo-router';
import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { HeaderActions, TabBar, type Tab } from '@/components/navigation';
import { NotificationBell } from '@/features/notifications';
import { PerPerson } from './Gate';
import { useText } from './text';

/** A browser would let the keyboard reach the tabs behind the open one. */
function WhileOpen({ children }: { children: ReactNode }) {
  const hidden = !useIsFocused() && Platform.OS === 'web';
  return <View style={{ flex: 1, display: hidden ? 'none' : 'flex' }}>{children}</View>;
}

export function TabsLayout() {
  const t = useText();
  const tabs: Tab[] = [
    { name: 'catalog', label: t('catalog'), icon: 'grid-view' },
    { name: 'cases', label: t('cases'), icon: 'assignment' },
    { name: 'track', label: t('track'), icon: 'manage-search', raised: true },
    { name: 'health', label: t('health'), icon: 'monitor-heart' },
    { name: 'profile', label: t('profile'), icon: 'account-circle' },
  ];
  return (
    <HeaderActions value={<NotificationBell />}>
      <Tabs
        screenOptions={{ headerShown: false }}
        screenLayout={({ children }) => (
          <WhileOpen>
            <PerPerson>{children}</PerPerson>
          </WhileOpen>
        )}
        tabBar={(props) => <TabBar {...props} tabs={tabs} />}
      >
        {tabs.map(({ name }) => (
          <Tabs.Screen key={name} name={name} />
        ))}
      </Tabs>
    </HeaderActions>
  );
}

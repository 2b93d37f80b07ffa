import { Tabs } from 'expo-router';
import { useIsFocused } from '@react-navigation/native';
import { useDeferredValue, type ReactNode } from 'react';
import { View } from 'react-native';
import { HeaderActions, TabBar, type Tab } from '@/components/navigation';
import { NotificationBell } from '@/features/notifications';
import { PerPerson } from './Gate';
import { Preloader } from './Preloader';
import { useText } from './text';

function TabScreen({ children }: { children: ReactNode }) {
  const open = useIsFocused();
  // A tab that is prepared behind the open one is drawn in the background.
  const ready = useDeferredValue(true, open) || open;
  return (
    // A browser would let the keyboard reach the tabs behind the open one.
    <View className={`flex-1 ${open ? '' : 'web:invisible'}`}>
      {ready && <PerPerson>{children}</PerPerson>}
    </View>
  );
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
        screenLayout={({ children }) => <TabScreen>{children}</TabScreen>}
        tabBar={(props) => (
          <>
            <TabBar {...props} tabs={tabs} />
            <Preloader navigation={props.navigation} />
          </>
        )}
      >
        {tabs.map(({ name }) => (
          <Tabs.Screen key={name} name={name} />
        ))}
      </Tabs>
    </HeaderActions>
  );
}

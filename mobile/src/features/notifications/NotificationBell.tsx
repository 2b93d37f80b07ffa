import { router } from 'expo-router';
import { View } from 'react-native';
import { IconButton } from '@/components/ui';
import { useUnread } from './queries';
import { useText } from './text';

export function NotificationBell() {
  const t = useText();
  const count = useUnread().reduce((sum, agency) => sum + agency.count, 0);
  return (
    <View>
      <IconButton
        icon="notifications"
        label={count > 0 ? t('bell', { count }) : t('title')}
        onPress={() => router.push('/notifications')}
      />
      {count > 0 && (
        <View className="pointer-events-none absolute right-2 top-2 h-3 w-3 rounded-full border-2 border-card bg-danger" />
      )}
    </View>
  );
}

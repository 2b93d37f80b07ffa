import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';

const onPhone = (buzz: () => Promise<void>) => () => {
  // A phone without the hardware rejects, which changes nothing for its user.
  if (Platform.OS !== 'web') buzz().catch(() => {});
};

export const feelSelection = onPhone(() => Haptics.selectionAsync());
export const feelSuccess = onPhone(() =>
  Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
);

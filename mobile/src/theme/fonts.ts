import { PublicSans_400Regular } from '@expo-google-fonts/public-sans/400Regular';
import { PublicSans_600SemiBold } from '@expo-google-fonts/public-sans/600SemiBold';
import { PublicSans_700Bold } from '@expo-google-fonts/public-sans/700Bold';
import { PublicSans_800ExtraBold } from '@expo-google-fonts/public-sans/800ExtraBold';
import MaterialIcons from '@expo/vector-icons/MaterialIcons';

export const FONTS = {
  'PublicSans-Regular': PublicSans_400Regular,
  'PublicSans-SemiBold': PublicSans_600SemiBold,
  'PublicSans-Bold': PublicSans_700Bold,
  'PublicSans-ExtraBold': PublicSans_800ExtraBold,
  ...MaterialIcons.font,
};

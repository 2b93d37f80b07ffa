import { useWindowDimensions } from 'react-native';
import { useLargeText } from '@/theme';

const ROOMY_WIDTH = 360;

/** False on a narrow phone, and with large text. */
export function useRoomy() {
  const large = useLargeText();
  return useWindowDimensions().width >= ROOMY_WIDTH && !large;
}

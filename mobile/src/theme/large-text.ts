import { useFontScale } from './font-scale';

/** True when text is so large that things side by side should stack instead. */
export function useLargeText(): boolean {
  return useFontScale() >= 1.3;
}

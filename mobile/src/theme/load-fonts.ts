import { loadAsync } from 'expo-font';
import { FONTS } from './fonts';

/** A phone must have its fonts before it draws text. If they fail, the system's font serves. */
export const loadFonts = (): Promise<void> => loadAsync(FONTS).catch(() => {});

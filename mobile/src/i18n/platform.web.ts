import type { Language } from '@govproc/core/language';
import { useSyncExternalStore } from 'react';

// expo-localization would also work out each locale's number format, on every call.
export const deviceLocales = () => navigator.languages;

function onLanguageChange(listener: () => void) {
  addEventListener('languagechange', listener);
  return () => removeEventListener('languagechange', listener);
}

export const useDeviceLocale = () =>
  useSyncExternalStore(onLanguageChange, () => deviceLocales()[0]);

export function announceLanguage(language: Language): void {
  document.documentElement.lang = language;
}

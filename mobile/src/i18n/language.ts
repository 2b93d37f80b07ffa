import { languageOf, type Language } from '@govproc/core/language';
import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { create } from 'zustand';
import { announceLanguage } from './platform';

const deviceLanguage = () =>
  languageOf(getLocales().find(({ languageTag }) => /^e[ns]\b/.test(languageTag))?.languageTag);

export const useLanguage = create<Language>(deviceLanguage);
export const currentLanguage = (): Language => useLanguage.getState();

export const i18n = createInstance();
void i18n.init({
  lng: currentLanguage(),
  fallbackLng: 'en',
  resources: {},
  initAsync: false,
  keySeparator: false,
  nsSeparator: false,
  // Text is only ever rendered as text, so HTML escaping would show as entities.
  interpolation: { escapeValue: false },
});

/** Leave the language out to follow the phone. */
export function applyLanguage(language: Language = deviceLanguage()): void {
  useLanguage.setState(language);
  announceLanguage(language);
}

/** The phone's own region for a language, such as `es-MX`, which decides how numbers look. */
export function localeFor(language: Language): string {
  const locale = getLocales().find(({ languageCode }) => languageCode === language);
  return /^[a-z]{2}-[A-Z]{2}/.exec(locale?.languageTag ?? '')?.[0] ?? language;
}

import { languageOf, type Language } from '@govproc/core/language';
import { createInstance } from 'i18next';
import { create } from 'zustand';
import { announceLanguage, deviceLocales } from './platform';

const deviceLanguage = () => languageOf(deviceLocales().find((tag) => /^e[ns]\b/.test(tag)));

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
  const locale = deviceLocales().find((tag) => tag.split('-')[0] === language);
  return /^[a-z]{2}-[A-Z]{2}/.exec(locale ?? '')?.[0] ?? language;
}

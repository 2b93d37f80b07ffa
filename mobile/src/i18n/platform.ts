// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';
import type { Language } from '@govproc/core/language';
import { getLocales, useLocales } from 'expo-localization';

/** BCP 47 tags, the preferred one first. */
export const deviceLocales = (): readonly string[] =>
  getLocales().map(({ languageTag }) => languageTag);

export const useDeviceLocale = (): string | undefined => useLocales()[0].languageTag;

/** A phone's screen reader picks its own voice; only a web page declares its language. */
export const announceLanguage: (language: Language) => void = () => {};

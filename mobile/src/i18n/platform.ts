// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';
import type { Language } from '@govproc/core/language';

/** A phone's screen reader picks its own voice; only a web page declares its language. */
export const announceLanguage: (language: Language) => void = () => {};

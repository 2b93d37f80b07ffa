import { translate, type Procedure } from '@govproc/core/catalog';
import type { Language } from '@govproc/core/language';
import { useLanguage } from '@/i18n';

const translated = {
  en: new WeakMap<Procedure, Procedure>(),
  es: new WeakMap<Procedure, Procedure>(),
};

/** Kept, since a row is drawn many times and its procedure may have hundreds of questions. */
export function inLanguage(procedure: Procedure, language: Language): Procedure {
  const kept = translated[language].get(procedure) ?? translate(procedure, language);
  translated[language].set(procedure, kept);
  return kept;
}

/** Gives a procedure in the reader's language, as far as its agency has translated it. */
export function useTranslation() {
  const language = useLanguage();
  return (procedure: Procedure) => inLanguage(procedure, language);
}

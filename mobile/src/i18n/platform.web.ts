import type { Language } from '@govproc/core/language';

export function announceLanguage(language: Language): void {
  document.documentElement.lang = language;
}

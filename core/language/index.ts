export const LANGUAGES = ['en', 'es'] as const;
export type Language = (typeof LANGUAGES)[number];

/** The product's language for a BCP 47 locale such as `es-GT`. */
export function languageOf(locale: string | null | undefined): Language {
  return /^es\b/i.test(locale ?? '') ? 'es' : 'en';
}

/** Lower case without accents, for comparing text the way people type it. */
export function fold(text: string): string {
  if (!/[^\t -~]/.test(text)) return text.toLowerCase();
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

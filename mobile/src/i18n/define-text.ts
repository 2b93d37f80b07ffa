import type { Language } from '@govproc/core/language';
import { currentLanguage, i18n, useLanguage } from './language';

type WithoutPlural<Key> = Key extends `${infer Base}_${'one' | 'other'}` ? Base : Key;
export type TextValues = Record<string, string | number>;
export type Translate<Key extends string> = (
  key: WithoutPlural<Key>,
  values?: TextValues,
) => string;

/**
 * Declares a feature's text, and returns a hook for components and a plain function for other
 * code. A key missing from Spanish fails to compile. Plurals are `key_one` and `key_other`,
 * chosen by `count`; values are written `{{name}}`.
 */
export function defineText<Key extends string>(
  namespace: string,
  en: Record<Key, string>,
  es: Record<NoInfer<Key>, string>,
) {
  // Spanish has a third plural form, for millions, which reads like the second.
  const millions = Object.entries<string>(es)
    .filter(([key]) => key.endsWith('_other'))
    .map(([key, text]) => [key.replace(/other$/, 'many'), text]);
  i18n.addResourceBundle('en', namespace, en);
  i18n.addResourceBundle('es', namespace, { ...es, ...Object.fromEntries(millions) });

  const inLanguage =
    (lng: Language): Translate<Key> =>
    (key, values) =>
      i18n.t(key as string, {
        lng,
        ns: namespace,
        replace: values,
        count: typeof values?.count === 'number' ? values.count : undefined,
      });
  const translators = { en: inLanguage('en'), es: inLanguage('es') };

  function useText() {
    'use no memo';
    return translators[useLanguage()];
  }
  const text: Translate<Key> = (key, values) => translators[currentLanguage()](key, values);
  return [useText, text] as const;
}

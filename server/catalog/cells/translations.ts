import type { ProcedureContent } from '@govproc/core/catalog';
import { LANGUAGES, type Language } from '@govproc/core/language';
import { plainWords } from '../../platform/spreadsheets';
import { quote } from '../files/problem';

export type Translations = NonNullable<ProcedureContent['translations']>;

const HEADINGS = { en: /^(?:english|ingles|en):$/, es: /^(?:spanish|espanol|es):$/ };
const ARROW = ' => ';

/** Lines of `published text => translation`, under "English:" or "Español:" unless in `usual`. */
export function readTranslations(text: string, usual: Language): Translations {
  const pairs = new Map<Language, [string, string][]>();
  let language = usual;
  for (const line of text.split('\n').filter(Boolean)) {
    const heading = LANGUAGES.find((it) => HEADINGS[it].test(plainWords(line)));
    if (heading) {
      language = heading;
      continue;
    }
    const [published, translated, extra] = line.split(line.includes('=>') ? '=>' : '=');
    if (!published || !translated || extra !== undefined) {
      throw new Error(`${quote(line)}: Write each line as published text${ARROW}its translation`);
    }
    if (!pairs.has(language)) pairs.set(language, []);
    pairs.get(language)?.push([published.trim(), translated.trim()]);
  }
  return Object.fromEntries([...pairs].map(([it, texts]) => [it, Object.fromEntries(texts)]));
}

export function writeTranslations(translations: Translations): string {
  return Object.entries(translations)
    .flatMap(([language, texts]) => [
      language === 'es' ? 'Español:' : 'English:',
      ...Object.entries(texts).map((pair) => pair.join(ARROW)),
    ])
    .join('\n');
}

import { fold, type Language } from '../language';
import type { Analyte } from './analyte';
import { identify } from './identify';
import { ANALYTES } from './table';

const wordsOf = (text: string) => fold(text).match(/[a-z0-9]+/g) ?? [];

/** Tests to offer while someone types a name by hand, the likeliest first. */
export function suggestTests(typed: string, language: Language, limit = 5): Analyte[] {
  const starts = wordsOf(typed);
  if (starts.length === 0) return [];
  const exact = identify({ name: typed });
  const begun = ANALYTES.filter((analyte) => {
    const words = wordsOf(analyte.names[language]);
    return (
      analyte !== exact && starts.every((start) => words.some((word) => word.startsWith(start)))
    );
  });
  return [...(exact ? [exact] : []), ...begun].slice(0, limit);
}

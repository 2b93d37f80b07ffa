import { fold, type Language } from '../language';
import type { Analyte } from './analyte';
import { identify, type PrintedTest, testsNamed } from './identify';
import { questionValue } from './plausible';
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

const unitsOf = ({ name, specimen }: PrintedTest) =>
  testsNamed(name, specimen ?? 'blood').flatMap(({ units }) => units);

/** Whether a known test that is always measured in some unit has none. */
export function lacksUnit(test: PrintedTest): boolean {
  const units = test.unit ? [] : unitsOf(test);
  return units.length > 0 && !units.includes('');
}

/** The usual units of a test, those in which its value is possible first. */
export function suggestUnits(result: PrintedTest & { value: number | null }): string[] {
  const units = [...new Set(unitsOf(result))].filter(Boolean);
  const possible = units.filter(
    (unit) => questionValue({ ...result, unit })?.reason !== 'implausible',
  );
  return [...new Set([...possible, ...units])];
}

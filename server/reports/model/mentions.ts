import { type Analyte, analyteByKey, ANALYTES } from '@govproc/core/analytes';
import { fold } from '@govproc/core/language';
import type { Finding } from '../findings';

/** What people call a test, where no lab prints it so. */
const EVERYDAY_NAMES: Record<string, string[]> = {
  glucose: ['blood sugar', 'azucar en sangre', 'azucar en la sangre', 'glucemia'],
  hba1c: ['a1c', 'hemoglobina a1c', 'hemoglobina glicosilada', 'glycated hemoglobin'],
  hdl: ['good cholesterol', 'colesterol bueno'],
  ldl: ['bad cholesterol', 'colesterol malo'],
  red_cells: ['red blood cell', 'red cells', 'globulos rojos'],
  white_cells: ['white blood cell', 'white cells', 'globulos blancos'],
  platelets: ['platelet'],
  hemoglobin: ['haemoglobin'],
};

const QUALIFIERS = /,.*|\b(total(es)?|free|libre|absolutos|estimated|estimado)\b|%/g;

function fullNames({ key, names }: Analyte): string[] {
  // "Lipoprotein (a)" without its letter is any lipoprotein.
  const parts = Object.values(names).flatMap((name) => name.split(/ \((?=..+\))|(?<=\w\w)\)/));
  return [...parts.map(fold), ...(EVERYDAY_NAMES[key] ?? [])].filter((name) => name.length > 2);
}

function shortNames(analyte: Analyte): string[] {
  const acronyms =
    Object.values(analyte.names)
      .join(' ')
      .match(/\b[A-Z][A-Z\d]+\b/g) ?? [];
  const shortened = fullNames(analyte).map((name) => name.replace(QUALIFIERS, '').trim());
  return [analyte.key, ...acronyms.map(fold), ...shortened].filter((name) => /[a-z]/.test(name));
}

export interface Mention {
  name: string;
  start: number;
  end: number;
  /** Those that the name may mean; none for a test that the model was not given. */
  findings: Finding[];
}

const LONGEST_FIRST = [
  ...new Set([...ANALYTES.flatMap(fullNames), ...ANALYTES.flatMap(shortNames)]),
]
  .sort((a, b) => b.length - a.length)
  .map((name) => name.replace(/[^\w ]/g, '\\$&'));
const ANY_NAME = new RegExp(`(?<![\\w-])(?:${LONGEST_FIRST.join('|')})(?![\\w-])`, 'g');

/** Returns a function that finds the tests named in folded text, in either language. */
export function mentionFinder(findings: Finding[]): (text: string) => Mention[] {
  const given = findings.flatMap((finding) => {
    const analyte = analyteByKey(finding.analyteKey);
    return analyte ? { finding, full: fullNames(analyte), short: shortNames(analyte) } : [];
  });
  return (text) =>
    [...text.matchAll(ANY_NAME)].map(({ 0: name, index }) => {
      const exact = given.filter(({ full }) => full.includes(name));
      const meant = exact.length > 0 ? exact : given.filter(({ short }) => short.includes(name));
      return {
        name,
        start: index,
        end: index + name.length,
        findings: meant.map(({ finding }) => finding),
      };
    });
}

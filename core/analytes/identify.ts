import { fold } from '../language';
import type { Specimen } from '../studies';
import type { Analyte } from './analyte';
import { unitFor } from './convert';
import { analyteByLoinc } from './loinc';
import { buildLexicon, type Lexicon, readingsOf } from './lexicon';
import { remembered } from '../remembered';
import { ANALYTES } from './table';
import { recogniseUnit } from './units';
import { NEUTRAL_WORDS } from './words';

export interface PrintedTest {
  name: string;
  unit?: string | null;
  specimen?: Specimen | null;
  /** The LOINC code that its record gave. */
  code?: string | null;
}

interface Pattern {
  analyte: Analyte;
  spellings: string[][];
  ratios: [top: string[], bottom: string[]][];
  may: Set<string>;
}

const NAMED_SPECIMENS: Specimen[] = ['urine', 'saliva', 'stool'];
/** Overrides a heading. "Blood" does not: urine has its own red blood cells. */
const SAYS_SERUM = /serum|seric|suero|plasma/;
const SPECIMEN_CODE = /^(?:(u|uri)|f?[spb]|sr|srm|pla|san)[\s.‐-―-]+|(?:, ?| ?\()(ua?)\)?$/i;
const wordsOf = (text = '') => text.split(' ').filter(Boolean);
const hasAll = (words: string[], wanted: string[]) => wanted.every((word) => words.includes(word));

function patternOf(analyte: Analyte): Pattern {
  const spellings = analyte.spellings.split('|').map((spelling) => spelling.split('/'));
  return {
    analyte,
    spellings: spellings.filter((sides) => sides.length === 1).map(([words]) => wordsOf(words)),
    ratios: spellings
      .filter((sides) => sides.length === 2)
      .map(([top, bottom]) => [wordsOf(top), wordsOf(bottom)]),
    may: new Set([...wordsOf(analyte.may), analyte.specimen]),
  };
}

let index: { byWord: Map<string, Pattern[]>; lexicon: Lexicon } | undefined;

function buildIndex() {
  const patterns = ANALYTES.map(patternOf);
  const words = patterns.flatMap(({ spellings, ratios, may }) => [
    ...spellings.flat(),
    ...ratios.flat(2),
    ...may,
  ]);
  const byWord = new Map<string, Pattern[]>();
  for (const pattern of patterns) {
    for (const word of new Set([...pattern.spellings.flat(), ...pattern.ratios.flat(2)])) {
      byWord.set(word, [...(byWord.get(word) ?? []), pattern]);
    }
  }
  return { byWord, lexicon: buildLexicon(words) };
}

/** Whether every word is accounted for. One word left over may be what makes it another test. */
function explains({ spellings, may }: Pattern, words: string[], also: string[] = []): boolean {
  const spelled = spellings.filter((spelling) => hasAll(words, spelling)).flat();
  return words.every(
    (word) =>
      spelled.includes(word) || also.includes(word) || may.has(word) || NEUTRAL_WORDS.has(word),
  );
}

function spellsTest(pattern: Pattern, words: string[], heading: Specimen): boolean {
  const sampled = heading === 'blood' ? [] : [heading];
  const isSpelled = (spelling: string[]) =>
    spelling.every((word) => words.includes(word) || word === sampled[0]);
  if (!pattern.spellings.some(isSpelled)) return false;
  // "AST/GOT" names one test twice, but "Cholesterol/HDL" is not HDL cholesterol.
  const sides = words.join(' ').split('/');
  return sides.every((side) => explains(pattern, [...wordsOf(side), ...sampled]));
}

function spellsRatio(pattern: Pattern, words: string[]): boolean {
  return pattern.ratios.some(([top, bottom]) => {
    const slash = words.indexOf('/');
    if (slash < 0 && !words.includes('ratio') && !words.includes('index')) return false;
    const divide = slash < 0 ? words.lastIndexOf(bottom[0] ?? '') : slash;
    return (
      divide > 0 &&
      hasAll(words.slice(0, divide), top) &&
      hasAll(words.slice(divide), bottom) &&
      explains(pattern, words, [...top, ...bottom, '/', 'ratio', 'index'])
    );
  });
}

const readings = remembered(5000, (name: string) =>
  readingsOf(name, (index ??= buildIndex()).lexicon),
);

function findTests(name: string, heading: Specimen): Analyte[] {
  const { byWord } = (index ??= buildIndex());
  const found = readings(name).flatMap((words) => {
    const named = NAMED_SPECIMENS.find((specimen) => words.includes(specimen));
    const specimen = named ?? (SAYS_SERUM.test(fold(name)) ? 'blood' : heading);
    const sharingAWord = new Set(words.flatMap((word) => byWord.get(word) ?? []));
    return [...sharingAWord].filter(
      (pattern) =>
        (specimen === 'blood' || pattern.analyte.specimen === specimen) &&
        (spellsTest(pattern, words, specimen) || spellsRatio(pattern, words)),
    );
  });
  return [...new Set(found)].map(({ analyte }) => analyte);
}

/** Many labs give the specimen as a code: "S-Glucose", "U-Albumin", "Creatinine (U)", "Glucose, UA". */
function findCodedTests(name: string, heading: Specimen): Analyte[] {
  const found = findTests(name, heading);
  const [code, before, after] = SPECIMEN_CODE.exec(name) ?? [];
  if (found.length > 0 || !code) return found;
  return findTests(name.replace(SPECIMEN_CODE, ''), (before ?? after) ? 'urine' : 'blood');
}

const foundBySpecimen = remembered(5000, (): Partial<Record<Specimen, Analyte[]>> => ({}));

export function testsNamed(name: string, specimen: Specimen): Analyte[] {
  return (foundBySpecimen(name)[specimen] ??= findCodedTests(name, specimen));
}

/** Whether a piece of text is the name of a test in the table, in blood or in urine. */
export function isKnownTest(name: string): boolean {
  return testsNamed(name, 'blood').length > 0 || testsNamed(name, 'urine').length > 0;
}

/**
 * The test that a printed name, unit and specimen stand for. The unit settles names that two
 * tests share ("Neutrophils", "PCT"). In any doubt the answer is null, since a value on the wrong
 * chart misleads and a value on a chart of its own does not.
 */
export function identify({ name, unit, specimen, code }: PrintedTest): Analyte | null {
  const spelled = testsNamed(name, specimen ?? 'blood');
  const coded = analyteByLoinc(code);
  // A name may say more than its code: random glucose has that of any glucose.
  const isRefined = !coded || spelled.some(({ loinc }) => loinc === coded.loinc);
  const named = isRefined ? spelled : [coded];
  const [best, next] = named
    .flatMap((analyte) => {
      const fit = unitFor(analyte, unit ?? '');
      return fit ? [{ analyte, distance: fit.distance }] : [];
    })
    .sort((a, b) => a.distance - b.distance);
  if (best) return best.distance === next?.distance ? null : best.analyte;
  // A unit of another kind means another test: albumin in % comes from an electrophoresis.
  return named.length === 1 && !recogniseUnit(unit ?? '') ? (named[0] ?? null) : null;
}

import { ANALYTES, isKnownTest, recogniseUnit } from '@govproc/core/analytes';
import { fold } from '@govproc/core/language';

/** OCR confuses O with 0, l with 1 and ó with 6. The neighbouring characters tell which it was. */
export const mendWord = (text: string) =>
  text
    .replace(/(?<=[a-z]i)6(?=n)/g, 'ó')
    .replace(/(?<=\p{L}{3})0(?=:|$)/gu, 'o')
    .replace(/(?<!\p{L})[Il](?=mm\^?3|cu?mm|[uμ]L$|hpf|campo)/gu, '/')
    .replace(/(?<=\p{L}\p{Ll}1?)[01](?=1?\p{Ll}{2}(?![/\d]))/gu, (digit) =>
      digit === '0' ? 'o' : 'l',
    )
    .replace(/(?<=\d[.,]?)o+(?![a-df-z])|(?<![a-z])o(?=[.,]\d)/gi, (os) => '0'.repeat(os.length));

export function mendUnit(unit: string): string {
  const mended = unit
    .replace(/^([mnpuμ]?(?:g|mol|Eq|[Il]?U))[iIl1]??([dm]?[lL])$/, '$1/$2')
    .replace(/(?<=\/[dmuμ]?|^f)[1I]$|(?<=mo)[1I]/g, 'l')
    .replace(/(?<=^[muμk]?)[l1](?=U\/)|(?<=^[muμk]?U)[l1](?=\/)/, 'I')
    .replace(/(?<=^[mnpuμ]?)q(?=\/)/, 'g')
    .replace(/g\/[dm]$/, '$&L')
    .replace('μ', 'µ');
  return recogniseUnit(mended) ? mended : unit;
}

const QUALIFIERS = ['fasting', 'ayunas', 'serum', 'suero', 'count', 'calculated', 'level'];

let vocabulary: Map<string, string> | undefined;

/** The words of known tests' names, by their form without accents. */
function knownWords(): Map<string, string> {
  const words = () =>
    ANALYTES.flatMap(
      ({ names, spellings }) =>
        `${spellings} ${names.es} ${names.en}`.toLowerCase().match(/\p{L}{4,}/gu) ?? [],
    );
  return (vocabulary ??= new Map([...words(), ...QUALIFIERS].map((word) => [fold(word), word])));
}

function isOneSlipFrom(read: string, word: string): boolean {
  let same = 0;
  while (same < read.length && read[same] === word[same]) same += 1;
  const longest = Math.max(read.length, word.length);
  const rest = (text: string) => text.slice(text.length === longest ? same + 1 : same);
  return rest(read) === rest(word);
}

function inCaseOf(read: string, word: string): string {
  if (!/\p{Ll}/u.test(read)) return word.toUpperCase();
  return /^\p{Lu}/u.test(read) ? word.charAt(0).toUpperCase() + word.slice(1) : word;
}

/** The known test that a name from OCR is a letter away from, or else the name as it was read. */
export function mendName(name: string): string {
  if (isKnownTest(name)) return name;
  // In an abbreviation every letter counts.
  const guesses = [...name.matchAll(/[\p{L}\d]{5,}|\p{L}?\p{Ll}{3}/gu)].flatMap(
    ({ 0: read, index }) => {
      const plain = fold(read);
      if (knownWords().has(plain)) return [];
      return [...knownWords()]
        .filter(([known]) => isOneSlipFrom(plain, known))
        .map(
          ([, word]) =>
            name.slice(0, index) + inCaseOf(read, word) + name.slice(index + read.length),
        );
    },
  );
  const withoutFootnote = name.replace(/ ?[oa°'"]\d?$|0\d$/, '');
  return [withoutFootnote, ...guesses].find(isKnownTest) ?? name;
}

let accented: Map<string, string> | undefined;

/** OCR drops most accents. Capitals are left alone, since labs often print them without. */
export function restoreAccents(name: string): string {
  const words = () =>
    ANALYTES.flatMap(({ names }) => names.es.toLowerCase().match(/\p{L}*[áéíóúñ]\p{L}*/gu) ?? []);
  accented ??= new Map(words().map((word) => [fold(word), word]));
  return name.replace(/\p{L}\p{Ll}{3,}/gu, (read) =>
    inCaseOf(read, accented?.get(fold(read)) ?? read),
  );
}

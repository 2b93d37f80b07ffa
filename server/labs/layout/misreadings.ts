import { ANALYTES, isKnownTest, recogniseUnit } from '@govproc/core/analytes';
import { fold } from '@govproc/core/language';

/** OCR confuses O with 0, l with 1 and ó with 6. The neighbouring characters tell which it was. */
export const mendWord = (text: string) =>
  text
    .replace(/(?<=[a-z]i)6(?=n)/g, 'ó')
    .replace(/(?<=\p{L}\p{Ll})[01](?=\p{Ll}{2}(?![/\d]))/gu, (digit) => (digit === '0' ? 'o' : 'l'))
    .replace(/(?<=\d[.,]?)o+(?![a-df-z])|(?<![a-z])o(?=[.,]\d)/gi, (os) => '0'.repeat(os.length));

export function mendUnit(unit: string): string {
  const mended = unit
    .replace(/(?<=\/[dmuμ]?|^f)[1I]$|(?<=mo)[1I]/g, 'l')
    .replace(/(?<=^[muμk]?)[l1](?=U\/)|(?<=^[muμk]?U)[l1](?=\/)/, 'I')
    .replace(/(?<=^[mnpuμ]?)q(?=\/)/, 'g')
    .replace('μ', 'µ');
  return recogniseUnit(mended) ? mended : unit;
}

let spellings: Map<string, string> | undefined;

/** The words of known tests' names, by their form without accents. */
function knownWords(): Map<string, string> {
  const words = () =>
    ANALYTES.flatMap(
      ({ names }) => `${names.es} ${names.en}`.toLowerCase().match(/\p{L}{5,}/gu) ?? [],
    );
  return (spellings ??= new Map(words().map((word) => [fold(word), word])));
}

function isOneSlipFrom(read: string, word: string): boolean {
  let same = 0;
  while (same < read.length && read[same] === word[same]) same += 1;
  const longest = Math.max(read.length, word.length);
  const rest = (text: string) => text.slice(text.length === longest ? same + 1 : same);
  return rest(read) === rest(word);
}

/** The known test that a name from OCR is a letter away from, or else the name as it was read. */
export function mendName(name: string): string {
  if (isKnownTest(name)) return name;
  const mended = name.replace(/[\p{L}\d]{5,}/gu, (read) => {
    const plain = fold(read);
    if (knownWords().has(plain)) return read;
    const [word] = [...knownWords()].filter(([known]) => isOneSlipFrom(plain, known));
    if (!word) return read;
    const [, spelled] = word;
    if (!/\p{Ll}/u.test(read)) return spelled.toUpperCase();
    return /^\p{Lu}/u.test(read) ? spelled.charAt(0).toUpperCase() + spelled.slice(1) : spelled;
  });
  return isKnownTest(mended) ? mended : name;
}

import { fold } from '../language';
import type { Range } from './range';

const word = (pattern: string) => new RegExp(`(?<![a-z])(?:${pattern})(?![a-z])`, 'g');

const FOUND =
  'reactiv[eoa]s?|detect(?:ed|ad[oa]s?|able)|present(?:es?)?|seen|observed|found|isolated|contiene|hay|se (?:observa|detecta|aprecia|aisla|encuentra|(?:observ|detect|aisl|encontr)(?:o|aro))n?|growth|desarrollo';
/** "Gram-negative rods" names what was found. */
const TRAIT = '(?<!(?:gram|(?:coagul|oxid|catal)as[ae]|lactos[ae])[ -])';
const NEGATIVE = word(
  `(?:no[nt]?|none|sin)[ -]?(?:${FOUND})|${TRAIT}neg(?:ativ[eoa]s?)?|absent|ausen(?:tes?|cia)|nil|none|ningun[oa]|(?:un|in)detect(?:able|ed)`,
);
const POSITIVE = word(`pos(?:itiv[eoa]s?)?|${FOUND}`);
const NORMAL = word(
  'no abnormal[a-z]*(?: (?:detected|seen|found))?|within normal (?:limits|range)|wnl|sin alteracion(?:es)?',
);
const CLEAR = word('clear|(?:clar|limpid)[oa]|transparente?');
const YELLOW_SHADE = word('straw|amber|ambar|paj(?:iz)?|citrin');
/** Says why there is no result, or where to find the reference. */
const NO_FINDING = word(
  'pend(?:ing|iente)|h(?:a?e)moli[sz](?:ed|ad[oa])|h(?:a?e)moly[sz]ed|cancel[a-z]*|insuf+icient[e]?|qns|tnp|n/?[adr]|not (?:applicable|done|performed|available|estab[a-z]*)|no (?:aplica[a-z]*|realizad[oa]|disponible)|see|ver|vease|en proceso|to follow|invalid[oa]?|inade[cq]ua[a-z]+',
);
const NOT_NORMAL =
  /POSITIVE|\+|\b(?:ab?normal|not? normal|high|low|elevat|elevad|increas|decreas|aumentad|disminuid|alterad|alt\b|baj\b)/;
const ALTERNATIVES = /[/,;:()-]| (?:or|o|to|a) /;
const TITRE = /^\D*?1 ?[:/] ?(\d+)\D*$/;
const SPAN = /^(\d+) ?(?:-|a|to) ?(\d+)(?![\d.,:+])/;
const COUNTLESS = /\btntc\b|too numerou|incontabl|camp llen/;

/** The same for words that say the same: "Non-reactive", "NEG" and "No se observan". */
function plain(text: string): string {
  return fold(text)
    .replace(/[‐-―−]/g, '-')
    .replace(/\s+/g, ' ')
    .replace(/\bnon-/g, 'non ')
    .replace(/^\((.*)\)$/, (_, inner) => (inner === '-' ? 'negative' : inner))
    .replace(/^0$/, 'negative')
    .replace(NORMAL, 'normal')
    .replace(CLEAR, 'clear')
    .replace(NEGATIVE, 'NEGATIVE')
    .replace(POSITIVE, 'POSITIVE')
    .replace(/(?<=[a-z]{3})[aeo]?s?\b/g, '')
    .replace(/[.*]+$/, '')
    .trim();
}

/** Whether two results in words say the same. */
export const sameWords = (a: string, b: string) => plain(a) === plain(b);

function titreAgrees(text: string, reference: string): boolean | null {
  const [dilution, limit] = [text, reference].map((titre) => Number(TITRE.exec(titre)?.[1]));
  // "Positive: >=1:80" and ">1:10" say where a finding begins, and not whether it is wanted.
  if (!limit || /[>≥]|POSITIVE|greater|abov|mayor|superior|significa/.test(reference)) return null;
  if (text.includes('NEGATIVE')) return true;
  if (text.includes('POSITIVE')) return false;
  if (!dilution) return null;
  if (text.includes('<')) return dilution <= limit || null;
  const isStrict = /<(?! ?(?:=|or?\b))|less|menor|inferior/.test(reference);
  return isStrict || text.includes('>') ? dilution < limit : dilution <= limit;
}

function countAgrees(text: string, { refLow, refHigh, refHighStrict }: Range): boolean | null {
  if (refHigh === null) return null;
  if (text.includes('NEGATIVE')) return !refLow || null;
  if (COUNTLESS.test(text) || Number(/^> ?(\d+)/.exec(text)?.[1]) >= refHigh) return false;
  const [, from, to] = (SPAN.exec(text) ?? []).map(Number);
  if (from === undefined || to === undefined) return null;
  return from >= (refLow ?? 0) && (refHighStrict ? to < refHigh : to <= refHigh);
}

function phraseAgrees(text: string, reference: string): boolean | null {
  const allowed = reference.split(ALTERNATIVES).map((phrase) => phrase.trim());
  const says = (phrase: string) => phrase !== '' && allowed.includes(phrase);
  // A reference that lists both explains the test, and does not say which one is expected.
  if (says('NEGATIVE') && says('POSITIVE')) return text === 'NEGATIVE' || null;
  if (text === reference || says(text.replace(/ ?\(.*\)$/, ''))) return true;
  if (text === 'normal' || text === '-') return null;
  if (reference === 'normal')
    return NOT_NORMAL.test(text) && !/^not (?!normal)/.test(text) ? false : null;
  if (!/[a-z+]/i.test(reference)) return null;
  if (text.includes('NEGATIVE')) return says('NEGATIVE') || (says('POSITIVE') ? false : null);
  if (/\b(?:high|alt)\b/.test(text) && /\b(?:low|baj)\b/.test(reference)) return false;
  // "Pale yellow" is a shade of "Yellow", and may or may not be what the lab expects.
  const words = text.replace(YELLOW_SHADE, 'yellow amarill').split(' ');
  return allowed.some((phrase) => phrase.split(' ').some((one) => words.includes(one))) && null;
}

/** Whether a result in words is what its reference expects. Null when that cannot be told. */
export function wordsAgree(result: string, reference: string, range: Range): boolean | null {
  if ([result, reference].some((words) => fold(words).search(NO_FINDING) >= 0)) return null;
  const [text, expected] = [plain(result), plain(reference)];
  if (text.includes('NEGATIVE') && /POSITIVE|\+/.test(text)) return null;
  if (TITRE.test(expected)) return titreAgrees(text, expected);
  const count = countAgrees(text, range);
  if (count !== null || expected === '') return count;
  return phraseAgrees(text, expected);
}

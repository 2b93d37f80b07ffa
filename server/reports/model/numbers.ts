import { recogniseUnit } from '@govproc/core/analytes';
import { fold, LANGUAGES } from '@govproc/core/language';
import { changeBetween } from '@govproc/core/studies';
import type { Finding } from '../findings';
import { noteOn } from '../notes';
import { anyOf, phrases } from './phrases';

const MONTHS = Array.from({ length: 12 }, (_, month) =>
  LANGUAGES.flatMap((language) =>
    (['long', 'short'] as const).map((style) =>
      fold(
        new Date(Date.UTC(2000, month)).toLocaleDateString(language, {
          month: style,
          timeZone: 'UTC',
        }),
      ),
    ),
  ),
);
const DAY = '(\\d{1,2})(?:st|nd|rd|th)?';
const WRITTEN_DATE = new RegExp(
  `(?:(?<![\\d.,])${DAY} (?:de |of )?)?(${anyOf(...MONTHS.flat())})(?:\\.? ${DAY}\\b(?![.,]\\d))?(?:,? (?:del? )?(\\d{4})\\b)?`,
  'g',
);

/** Not the digits of "T4", nor of a unit such as 10^3/µL or mL/min/1.73m². */
const NUMBER = /(?<![\w^.,/])((?<![\d%] )[-−])?(?!10(?:\^|[³⁶⁹¹]))(\.?\d+(?:[.,]\d+)*)/g;
const UNIT_AFTER = /^ ?((?:[x×] ?)?[^\s,;:()|]*[^\s.,;:()|])/;
const SPELLED_OUT = phrases(
  '(?:thir|four|fif|six|seven|eigh|nine)teen|(?:twen|thir|for|fif|six|seven|eigh|nine)ty|hundred|twice|doubled?|tripled?|halved',
  'veint\\w+|treinta|(?:cuar|cincu|ses|set|och|nov)enta|cien|(?<!por )ciento|\\w+cientos|doble|(?:du|tri)plic\\w+',
  '(?:two|three|four|five|ten) times|(?:dos|tres|cuatro|cinco|diez) veces',
);
const COUNTED =
  /^ (?:(?:of|de) (?:\w+ )?\d+ )?(?:lab )?(?:tests?|results?|values?|pruebas?|resultados?|valor(?:es)?)\b/;
const A_PERIOD =
  /^(?: ?(?:to|a|or|o|-|–) ?\d+)?[ -](?:months?|weeks?|hours?|meses|semanas|horas?)\b/;
/** Words after which a number is given as the present result, and not as a limit or an old one. */
const INTRODUCES_RESULT =
  /^\W*(?:(?:your|the|su|tu|el|la|current|latest|nivel|resultado|valor|de) )*(?:analyte|result|resultado)(?: (?:level|result|value|count|actual))?(?::| is| es| es de| esta en) (?:now |ahora )?$/;
const A_DIFFERENCE = /^\S* ?\S* (?:higher|lower|more|less|mas|menos|mayor|menor)/;
const ENDS_A_CHANGE =
  /\b(?:went|gone|rose|fell|up|down|(?!ranged)\w+ed|paso|subio|disminuyo|aumento) (?:from|de) \S+ (?:\S+ )?(?:to|a) $/;

/** "1,250" is one number in Mexico and another in Spain, and a model may write as either. */
function readingsOf(digits: string): number[] {
  return [
    /^(?:[1-9]\d{0,2}(?:,\d{3})+|\d*)(?:\.\d+)?$/.test(digits)
      ? Number(digits.replaceAll(',', ''))
      : NaN,
    /^(?:[1-9]\d{0,2}(?:\.\d{3})+|\d+)(?:,\d+)?$/.test(digits)
      ? Number(digits.replaceAll('.', '').replace(',', '.'))
      : NaN,
  ];
}

function numbersIn(text: string) {
  return [...text.matchAll(NUMBER)].map(({ 0: whole, 1: minus, 2: digits = '', index }) => ({
    readings: readingsOf(digits).map((reading) => (minus ? -reading : reading)),
    before: text.slice(0, index),
    after: text.slice(index + whole.length),
  }));
}

export function quotes(text: string, value: number | null | undefined): boolean {
  return value != null && numbersIn(text).some(({ readings }) => readings.includes(value));
}

export const quotesResult = (text: string, { value }: Finding) => quotes(text, value);

/** Takes out each way of writing this date, so that the numbers of any other stay in. */
function withoutDate(text: string, date: string): string {
  const [year = 0, month = 0, day] = date.split('-').map(Number);
  return text
    .replaceAll(date, '')
    .replace(new RegExp(`\\b0?(?:${day}/0?${month}|${month}/0?${day})/${year}\\b`, 'g'), '')
    .replace(WRITTEN_DATE, (whole, first?: string, name = '', second?: string, inYear?: string) =>
      MONTHS[month - 1]?.includes(name) &&
      Number(first ?? second ?? day) === day &&
      Number(inYear ?? year) === year
        ? ''
        : whole,
    )
    .replace(new RegExp(`\\b(?:in|since|from|en|desde) ${year}\\b`, 'g'), '');
}

function hasOtherUnit(after: string, { unit }: Finding): boolean {
  const written = UNIT_AFTER.exec(after)?.[1] ?? '';
  const [theirs, ours] = [written, unit].map(recogniseUnit);
  // Any short word spells some unit, so only what looks like a lab's counts.
  if (!theirs || !/[/%]/.test(written) || fold(ours?.label ?? '').startsWith(written)) return false;
  return theirs.dimension !== ours?.dimension || Math.abs(theirs.scale / ours.scale - 1) > 1e-9;
}

/** Whether each number in a folded passage was given for this finding, with its unit. */
export function numbersAgree(passage: string, finding: Finding, testCount: number): boolean {
  const { value, refLow, refHigh, previous, analyteKey, names } = finding;
  const text = previous ? withoutDate(passage, previous.date) : passage;
  const change = changeBetween(previous, finding);
  const measured = [value, refLow, refHigh, previous?.value, change, change && -change];
  const described = `${names.en} ${noteOn(analyteKey, 'en')?.text}`;

  return (
    !SPELLED_OUT.test(text) &&
    numbersIn(text).every(({ readings, before, after }) => {
      if (COUNTED.test(after)) return readings.some((count) => count <= testCount);
      if (A_PERIOD.test(after) || /^-[a-z]/.test(after))
        return readings.some((reading) => quotes(described, reading));
      const isPresent =
        (INTRODUCES_RESULT.test(before) && !A_DIFFERENCE.test(after)) || ENDS_A_CHANGE.test(before);
      const allowed = isPresent ? [value] : measured;
      return readings.some((reading) => allowed.includes(reading)) && !hasOtherUnit(after, finding);
    })
  );
}

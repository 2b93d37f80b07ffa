import type { ProcedureContent } from '@govproc/core/catalog';
import type { Language } from '@govproc/core/language';
import { plainWords } from '../../platform/spreadsheets';
import { withFigures } from './number-words';

export type Duration = Pick<
  ProcedureContent,
  'durationDays' | 'durationMinDays' | 'businessDays' | 'durationText'
>;

const DAY = 24 * 60;
const MONTH = 30 * DAY;
const OFFICE_DAY = 8 * 60;
const LONGEST_DAYS = 3650;
const UNITS: [names: string, minutes: number][] = [
  ['seconds?|segundos?', 1 / 60],
  ['minutes?|minutos?|mins?', 1],
  ['hours?|horas?|hrs?|hs?', 60],
  ['(?:work|week)?days?|dias?|d', DAY],
  ['weeks?|wks?|semanas?', 7 * DAY],
  ['months?|mes(?:es)?', MONTH],
  ['years?|anos?', 365 * DAY],
];
const UNIT_TESTS = UNITS.map(
  ([names, minutes]) => [new RegExp(`^(?:${names})$`), minutes] as const,
);
const UNIT = UNITS.map(([names]) => names).join('|');
const BUSINESS = 'business|working|work|ha+bil(?:es)?|laborables?|laboral(?:es)?|utiles';
const KIND = `${BUSINESS}|calendar(?:ios?)?|natural(?:es)?|corridos?|continuos?`;
// Three decimals could as well be thousands, so they do not match.
const FIGURE = '\\d{1,5}(?:[.,]\\d{1,2})?';
const UNIT_PHRASE = ` ?-?(?:(?:${KIND}) )?(${UNIT})\\b\\.?(?: (?:${KIND})\\b)?`;
const TERM = new RegExp(`(${FIGURE})${UNIT_PHRASE}`, 'g');
const SUM = `${TERM.source}(?:,? (?:(?:and|y|con|&) )?${TERM.source}){0,4}`;
const LEAD_IN =
  '(?:it )?takes|(?:el (?:tiempo|tramite|plazo) es)|about|around|approx(?:imately)?|usually|typically|normally|generally|estimated|average|within|in|up to|from|between|max(?:imum|imo)?|of|a|no more than|less than|under|menos de|aprox(?:imadamente)?|alrededor|dentro|de|en|entre|hasta|unos|unas|promedio|plazo|no mayor';
const AT_ONCE =
  '(?:on )?(?:the )?same[ -](?:business |working )?day(?: service)?|immediate(?:ly)?|instant(?:ly|aneous|ane[oa])?|on the spot|while you wait|real[ -]time|(?:en )?(?:el )?mismo dia|(?:de |respuesta |entrega |de forma |de manera )?inmediat[oa](?:mente)?|al (?:instante|momento)|en el (?:acto|momento|dia)|(?:en )?tiempo real';
const STATEMENT = new RegExp(
  `^(?<lead>(?:[^:\\d]{1,80}: ?)?(?:~ ?|(?:${LEAD_IN})[.,]? ){0,4})` +
    `(?:(?:${AT_ONCE})\\b|(?:(?:(?<low>${FIGURE})(?: ?(?:[-–—]|to|a|or|o|and|y|hasta) ?))|(?<lowSum>${SUM}) ?(?:[-–—]|to|a|hasta) ?)?(?<high>${SUM}))` +
    '(?<rest>.*)$',
);
const REMARK =
  /^ ?(?:$|[.,;(*]|(?:aprox|approx|max|depend)|(?:after|from|upon|once|if|on average|or less|subject to|despues|tras|luego de|desde|a partir|contados|posteriores|si|segun|en promedio|como maximo)\b)/;
/** Signs of a second period, a lower bound, a deadline or how long a document stays valid. */
const OTHER_MEANING = new RegExp(
  `\\d|\\b(?:(?!h\\b|d\\b)(?:${UNIT})|minim\\w+|least|more|longer|plus|then|followed|exclu\\w+|before|prior|advance|valid\\w*|expir\\w+|mas|(?:al|lo) menos|adicional\\w*|antes|anticipacion|vigen\\w+)\\b`,
);

interface Term {
  figure: number;
  unit: number;
}

const figureOf = (text: string) => Number(text.replace(',', '.'));

function termsOf(sum: string): Term[] {
  return [...sum.matchAll(TERM)].map(([, figure = '', unit = '']) => ({
    figure: figureOf(figure),
    unit: UNIT_TESTS.find(([names]) => names.test(unit))?.[1] ?? NaN,
  }));
}

/** Rounds up, so that nobody is promised a result sooner than the agency said. */
function daysOf(terms: Term[]): number {
  // "2 days, 4 hours" adds up, but "5 days, 10 days" lists two cases.
  if (terms.some(({ unit }, at) => unit >= (terms[at - 1]?.unit ?? Infinity))) return NaN;
  const minutesOf = ({ figure, unit }: Term) =>
    // Twelve months are a year, not 360 days.
    figure * unit + (unit === MONTH ? Math.floor(figure / 12) * 5 * DAY : 0);
  const minutes = terms.reduce((total, term) => total + minutesOf(term), 0);
  return minutes <= OFFICE_DAY ? 0 : Math.ceil(minutes / DAY);
}

/**
 * Reads a duration as people write it. The words are kept unless the days say all that they do,
 * and the days are null unless the words state exactly one period or range.
 */
export function readDuration(text: string): Duration {
  if (!text) return { durationDays: null };
  const unclear = { durationDays: null, durationText: text };
  const words = withFigures(
    plainWords(text)
      .replace(/\((e?s)\)|\/(s)\b/g, '$1$2')
      .replace(/\buna vez\b/g, 'tras')
      .replace(/^(?:half an hour|media hora)/, '30 min')
      .replace(/^(?:an?|next) (?=(?:business |working )?day$|hour$)|^a (?=week$|month$)/, '1 '),
  );
  const match = STATEMENT.exec(words)?.groups;
  if (!match) return unclear;
  const { lead = '', low, lowSum = '', high = '', rest = '' } = match;
  if (!REMARK.test(rest) || OTHER_MEANING.test(`${lead} ${rest}`)) return unclear;

  const longest = termsOf(high);
  const unit = longest[0]?.unit ?? DAY;
  const shortest = low ? [{ figure: figureOf(low), unit }] : lowSum ? termsOf(lowSum) : longest;
  const [least, most] = [daysOf(shortest), daysOf(longest)];
  const business = most > 0 && new RegExp(`${BUSINESS}|weekday`).test(lowSum + high);
  // Only the agency knows how many business days its "40 working hours" are.
  if (!(least <= most && most <= LONGEST_DAYS) || (business && unit !== DAY)) return unclear;

  const wholeDays = [...shortest, ...longest].every(
    (term) => term.unit === DAY && Number.isInteger(term.figure),
  );
  const saysAll = wholeDays && !rest && /^(?:(?:de|entre|from|between) )?$/.test(lead);
  return {
    durationDays: most,
    ...(least < most && { durationMinDays: least }),
    ...(business && { businessDays: true }),
    ...(!saysAll && { durationText: text }),
  };
}

/** The unit that a header such as "Processing time (business days)" gives to its bare numbers. */
export function unitIn(headerWords: string): string {
  const [unit = '', ...others] = headerWords.match(new RegExp(`\\b${UNIT_PHRASE}`, 'g')) ?? [];
  // "Hours or days" settles nothing, and "min" may mean minimum.
  return others.length > 0 || unit.trim() === 'min' ? '' : unit.trim();
}

export function writeDuration(duration: Duration, language: Language): string {
  const { durationDays: days, durationMinDays: least, businessDays, durationText } = duration;
  if (durationText || days === null) return durationText ?? '';
  if (days === 0) return language === 'es' ? 'Mismo día' : 'Same day';
  const [one, many] = {
    en: businessDays ? ['business day', 'business days'] : ['day', 'days'],
    es: businessDays ? ['día hábil', 'días hábiles'] : ['día', 'días'],
  }[language];
  return `${least === undefined ? '' : `${least}-`}${days} ${days === 1 ? one : many}`;
}

import { fold } from '../language';
import { remembered } from '../remembered';

export interface Unit {
  /** The usual spelling, such as `µg/dL` for "mcg/100 ml". */
  label: string;
  ucum: string;
  /** Units of one dimension convert by `scale` alone, whatever the test. */
  dimension: string;
  scale: number;
}

type Part = [spelling: RegExp, unit: Unit];

function part(spelling: string, label: string, dimension: string, scale = 1, ucum = label): Part {
  return [
    new RegExp(`^(?:${spelling})$`),
    { label, dimension, scale, ucum: ucum.replace('µ', 'u') },
  ];
}

const PREFIXES: [spelling: string, label: string, scale: number][] = [
  ['', '', 1],
  ['k', 'k', 1e3],
  ['m|mill?i', 'm', 1e-3],
  ['u|mc|micro', 'µ', 1e-6],
  ['n|nano', 'n', 1e-9],
  ['p|pico', 'p', 1e-12],
  ['f', 'f', 1e-15],
];

function prefixed(spelling: string, label: string, dimension: string, scale = 1, ucum = label) {
  return PREFIXES.map(([prefix, sign, size]) =>
    part(`(?:${prefix})(?:${spelling})`, sign + label, dimension, size * scale, sign + ucum),
  );
}

const CELLS = '(?:cells?|cel|cels|celulas|leu|leuc|ery|eri|hem|plaq)?';
const power = (exponent: number, ...words: string[]) =>
  part(
    `[x*]?(?:${[`(?:10[e^*]{0,2}|e)${exponent}`, ...words].join('|')})(?:de)?${CELLS}`,
    `10^${exponent}`,
    'count',
    10 ** exponent,
    `10*${exponent}`,
  );

/** One enzyme unit turns over a micromole a minute; a katal, a mole a second. */
const UNITS_IN_A_KATAL = 6e7;

const AMOUNTS = [
  ...prefixed('gs?|gr|grs|gm|gms|grams?|gramos?', 'g', 'mass'),
  ...prefixed('mol|moles', 'mol', 'moles'),
  ...prefixed('eq', 'Eq', 'charge', 1, 'eq'),
  ...prefixed('u|units?|unidades', 'U', 'activity'),
  ...prefixed('iu|ui|lu|ul', 'IU', 'activity', 1, '[IU]'),
  ...prefixed('kat', 'kat', 'activity', UNITS_IN_A_KATAL),
  ...prefixed('osm|osmol', 'Osm', 'osmoles', 1, 'osm'),
  part('ml|cc', 'mL', 'volume', 1e-3),
  part('l', 'L', 'volume'),
  part('mm', 'mm', 'length'),
  part('copies|copias', 'copies', 'copies', 1, '{copies}'),
  part(`[1#p]|${CELLS}`, '', 'count'),
  // "mil" is a thousand in Spanish and a million in English, and "G" is giga or grams in
  // capitals. Both readings are kept; the test chooses between them.
  power(3, '1000', 'k', 'th', 'thou', 'thous', 'thousands?', 'mil', 'miles'),
  power(5, 'lakhs?', 'lacs?'),
  power(6, 'm', 'mil', 'mill', 'mio', 'millions?', 'millon', 'millones'),
  power(9, 'g', 'giga', 'gpt'),
  power(12, 't', 'tera', 'tpt'),
];

// OCR reads the l of a litre as 1 or I.
const DIVISORS = [
  part('[l1i]|lt|litro|liter|litre', 'L', 'volume'),
  part('d[l1i]|100ml|100cc', 'dL', 'volume', 0.1),
  part('m[l1i]|cc', 'mL', 'volume', 1e-3),
  part('u[l1i]|mcl|microl|microlit(?:er|re|ro)|mm\\^?3|cumm|cmm|mmc', 'µL', 'volume', 1e-6),
  part('nl', 'nL', 'volume', 1e-9),
  part('pl', 'pL', 'volume', 1e-12),
  part('kg(?:h2o)?', 'kg', 'mass', 1e3),
  part('gr?', 'g', 'mass'),
  part('mg', 'mg', 'mass', 1e-3),
  part('mol', 'mol', 'moles'),
  part('mmol', 'mmol', 'moles', 1e-3),
  part('24(?:h|hs|hrs?|hours?|horas)|d|day|dia', '24 h', 'time', 24, '(24.h)'),
  part('(?:1|1st|1a|1ra|1era)?(?:h|hs|hrs?|hour|hora)', 'h', 'time'),
  part('min|minuto|minute', 'min', 'time', 1 / 60),
  part('s|sec|seg', 's', 'time', 1 / 3600),
  part('hpf|campo|cpo|c', 'HPF', 'field', 1, '[HPF]'),
  part('lpf', 'LPF', 'wide field', 1, '[LPF]'),
];

const WHOLE_UNITS = [
  part('|ratio|index|indice|razon|inr', '', 'number', 1, '1'),
  part('%|vol%|percent|porciento', '%', 'percent'),
  part('f[l1i]|um?\\^?3|micras?\\^?3|cumicrons?|femtolit(?:er|re|ro)s?', 'fL', 'cell volume'),
  part('(?:pg|uug|picogram(?:o?s)?)(?:/cel(?:l|ula)?)?', 'pg', 'cell mass'),
  part('cumm|cmm|mm\\^?3', '/µL', 'count/volume', 1e6),
  part('fmol', 'fmol', 'cell moles'),
  part('s|sg|secs?|segs?|seconds?|segundos?', 's', 'time'),
  part('mins?|minutes|minutos', 'min', 'time', 60),
  part('mmhg|torr', 'mmHg', 'pressure', 1, 'mm[Hg]'),
  part('kpa', 'kPa', 'pressure', 7.50062),
  part('ml|cc', 'mL', 'volume', 1e-3),
  part('mm', 'mm', 'length'),
  part('mm(?:in|at|en|ala|enla)?(?:1|1st|1a|1ra|1era)?(?:h|hr|hour|hora)', 'mm/h', 'length/time'),
  part(
    'ml/mi?n(?:uto)?[/x]?1,?73(?:m[*^]?2?|sqm)?(?:sc)?',
    'mL/min/1.73m²',
    'filtration',
    1,
    'mL/min/{1.73_m2}',
  ),
  part('ml/s(?:ec)?/1,?73(?:m\\^?2?)?', 'mL/s/1.73m²', 'filtration', 60, 'mL/s/{1.73_m2}'),
];

/** What was measured, or how warm: "mg/g creatinine", "% of total Hgb", "U/L 37°C". */
const TRAILING_NOTE = /(de|of)?(total)?(creatinin[ae]|creat?|cr|hg?b|suero|serum)$|(at?)?37°?c$/;

/** A unit's text without what varies between printers: case, spaces, dots, brackets, µ. */
export function plainUnit(text: string): string {
  return fold(text.replace(/[⁰¹²³⁴-⁹]+/g, '^$&').normalize('NFKC'))
    .replace(/μ/g, 'u')
    .replace(/[×·]/g, 'x')
    .replace(/(^|\s)(per|por)\s(?!cent|ciento)|^x\s*(?=campo|mm)/g, '/')
    .replace(/[\s.()[\]{}_]/g, '')
    .replace(/(g[rm]?s?)%$/, '$1/dl')
    .replace(TRAILING_NOTE, '');
}

const matching = (parts: Part[], text: string) =>
  parts.filter(([spelling]) => spelling.test(text)).map(([, unit]) => unit);

function readUnit(text: string): Unit[] {
  const plain = plainUnit(text);
  if (plain === '' && text.trim() !== '') return [];
  const whole = matching(WHOLE_UNITS, plain);
  if (whole.length > 0) return whole;

  // D-dimer is reported against two standards, one about twice the other.
  const standard = /feu|ddu/.exec(plain)?.[0] ?? '';
  const suffix = standard && ` ${standard.toUpperCase()}`;
  const [top = '', bottom, ...rest] = plain.replace(standard, '').split('/');
  const [divisor] = bottom === undefined || rest.length > 0 ? [] : matching(DIVISORS, bottom);
  if (!divisor) return [];
  return matching(AMOUNTS, top).map((amount) => ({
    label: `${amount.label}/${divisor.label}${suffix}`,
    ucum: `${amount.ucum}${suffix && `{${suffix.trim()}}`}/${divisor.ucum}`,
    dimension: `${amount.dimension}/${divisor.dimension}${suffix}`,
    scale: amount.scale / divisor.scale,
  }));
}

/** Every way to read a printed unit, the most usual first. */
export const unitReadings = remembered(5000, readUnit);

/** The unit that a piece of text spells, or null if it spells none. */
export function recogniseUnit(text: string): Unit | null {
  return text.trim() === '' ? null : (unitReadings(text)[0] ?? null);
}

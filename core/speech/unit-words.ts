import { recogniseUnit } from '../analytes';
import type { Language } from '../language';

type Words = [english: string, spanish: string];

const PREFIXES: Record<string, Words> = {
  k: ['kilo', 'kilo'],
  d: ['deci', 'deci'],
  m: ['milli', 'mili'],
  µ: ['micro', 'micro'],
  n: ['nano', 'nano'],
  p: ['pico', 'pico'],
  f: ['femto', 'femto'],
};

/** A plural's ending is in brackets. */
const PARTS: Record<string, Words> = {
  '': ['', ''],
  '%': ['percent', 'por ciento'],
  g: ['gram(s)', 'gramo(s)'],
  L: ['liter(s)', 'litro(s)'],
  mol: ['mole(s)', 'mol(es)'],
  Eq: ['equivalent(s)', 'equivalente(s)'],
  U: ['unit(s)', 'unidad(es)'],
  IU: ['international unit(s)', 'unidad(es) internacional(es)'],
  kat: ['katal(s)', 'katal(es)'],
  Osm: ['osmole(s)', 'osmol(es)'],
  Pa: ['pascal(s)', 'pascal(es)'],
  mm: ['millimeter(s)', 'milímetro(s)'],
  mmHg: ['millimeter(s) of mercury', 'milímetro(s) de mercurio'],
  s: ['second(s)', 'segundo(s)'],
  min: ['minute(s)', 'minuto(s)'],
  h: ['hour(s)', 'hora(s)'],
  '24 h': ['day', 'día'],
  HPF: ['microscope field', 'campo'],
  copies: ['copies', 'copias'],
  '1.73m²': ['standard body surface', 'superficie corporal estándar'],
  '10^3': ['thousand', 'mil'],
  '10^5': ['hundred thousand', 'cientos de miles'],
  '10^6': ['million', 'millones'],
  '10^9': ['billion', 'mil millones'],
  '10^12': ['trillion', 'billones'],
};

function partInWords(part: string, side: 0 | 1, plural: boolean): string {
  const [prefix, base] = [PREFIXES[part.charAt(0)], PARTS[part.slice(1)]];
  const words = PARTS[part]?.[side] ?? (prefix && base ? prefix[side] + base[side] : part);
  return words.replace(/\((\w+)\)/g, plural ? '$1' : '').replace(/\B(?=international)/, '-');
}

/** A unit as it is said, however the lab spelled it; null if the text is no unit. */
export function unitInWords(printed: string, language: Language, plural: boolean): string | null {
  const label = recogniseUnit(printed)?.label;
  if (!label) return null;
  const side = language === 'es' ? 1 : 0;
  const [unit = '', standard = ''] = label.split(/ (?=FEU|DDU)/);
  const parts = unit.split('/').map((part, index) => partInWords(part, side, plural && !index));
  return `${parts.join(side ? ' por ' : ' per ')} ${standard}`.trim();
}

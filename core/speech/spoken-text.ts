import type { Language } from '../language';
import { unitInWords } from './unit-words';

const SIGNS: Record<Language, Record<string, string>> = {
  en: {
    '<': 'less than',
    '>': 'more than',
    '≤': 'at most',
    '≥': 'at least',
    '%': 'percent',
    '−': 'minus',
  },
  es: {
    '<': 'menos de',
    '>': 'más de',
    '≤': 'como máximo',
    '≥': 'al menos',
    '%': 'por ciento',
    '−': 'menos',
  },
};

/** A number, and the few words after it among which its unit may be, as in "4.5 x 10^3 / uL". */
const AMOUNT = /(^|[^\w.,^])(\d+(?:[.,]\d+)*)(?=( ?[^\s\d]\S*(?: \S+){0,4}| \d\S*(?: \S+){0,3}))/g;

function withoutMarkdown(line: string): string {
  return line
    .replace(/^\s*(#+|[-*+>])\s+|^[\s|:*_-]+$/, '')
    .replace(/!?\[([^\]]*)\]\([^)]*\)/g, '$1')
    .replace(/<?(https?:\/\/|www\.)\S+/gi, '')
    .replace(/\\(.)|[*_`~|]/g, '$1');
}

function withUnitsInWords(line: string, language: Language): string {
  let spoken = '';
  let done = 0;
  for (const { 0: amount, 2: number, 3: after = '', index } of line.matchAll(AMOUNT)) {
    const start = index + amount.length;
    if (start <= done) continue;
    const words = after.match(/ ?\S+/g) ?? [];
    for (let count = words.length; count > 0; count--) {
      const unit = words
        .slice(0, count)
        .join('')
        .replace(/[.,;:?!)]+$/, '');
      const said = unitInWords(unit, language, number !== '1');
      if (!said || /[.,;:] /.test(unit)) continue;
      spoken += `${line.slice(done, start)} ${said}`;
      done = start + unit.length;
      break;
    }
  }
  return spoken + line.slice(done);
}

/** Text or Markdown as a voice should read it: units in words, no marks and no addresses. */
export function spokenText(text: string, language: Language): string {
  return text
    .split('\n')
    .map((line) =>
      withUnitsInWords(withoutMarkdown(line), language)
        .replace(/<=/g, '≤')
        .replace(/>=/g, '≥')
        .replace(
          /(?<![\w.,-])(\d[\d.,]*) ?[–-] ?(?=\d[\d.,]*(?![\d-]))/g,
          language === 'es' ? '$1 a ' : '$1 to ',
        )
        .replace(/[<>≤≥%−]/g, (sign) => ` ${SIGNS[language][sign]} `)
        .replace(/\s+/g, ' ')
        .replace(/ (?=[.,;:?])/g, '')
        .trim(),
    )
    .filter(Boolean)
    .map((line) => (/[.:?!]$/.test(line) ? line : `${line}.`))
    .join(' ');
}

/** Pieces of at most `longest` characters, cut after a sentence or else after a word. */
export function splitForSpeech(text: string, longest: number): string[] {
  const pieces: string[] = [];
  let start = 0;
  while (text.length - start > longest) {
    const room = text.slice(start, start + longest);
    const length = (/^.*[.?!] /.exec(room) ?? /^.* /.exec(room))?.[0].length ?? longest;
    pieces.push(room.slice(0, length));
    start += length;
  }
  return [...pieces, text.slice(start)].filter(Boolean);
}

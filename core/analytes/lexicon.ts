import { fold } from '../language';
import { recogniseUnit } from './units';
import { CONNECTORS, formsOf, NEUTRAL_WORDS, SHORTEST_FULL_WORD, SYNONYMS } from './words';

/** From each printed form to the words it can stand for. */
export type Lexicon = Map<string, string[]>;

const LONGEST_FORM = 30;
const MOST_READINGS = 48;
/** How a test was ordered or run, where the slash makes no ratio: "w/reflex to FT4", "LC/MS". */
const ORDERING_NOTE =
  /(w\/|with) ?(reflex|rfx).*|lc[/-]ms([/-]ms)?|(?<=serum|plasma)( or |\/)(serum|plasma|blood)|; ?(c\.? ?(sust|masa|cat|num)|fr\. ?\w+)\.?$|(using|per 1\.73) .*/;
const SIGNS: Record<string, string> = {
  '%': 'percent',
  '#': 'absolute',
  α: 'alpha',
  β: 'beta',
  ß: 'beta',
  γ: 'gamma',
};

export function buildLexicon(tableWords: string[]): Lexicon {
  const lexicon: Lexicon = new Map();
  const ownWords = new Set([...tableWords, ...NEUTRAL_WORDS, ...CONNECTORS, '/']);
  for (const group of [...SYNONYMS, ...[...ownWords].map((word) => [word])]) {
    const [meaning = ''] = group;
    for (const form of group.flatMap(formsOf)) {
      const meanings = lexicon.get(form) ?? [];
      if (!meanings.includes(meaning)) lexicon.set(form, [...meanings, meaning]);
    }
  }
  return lexicon;
}

function printedWords(name: string): string[] {
  const withoutUnit = name.replace(/[([]([^()[\]]*\/[^()[\]]*)[)\]]/g, (whole, inside: string) =>
    recogniseUnit(inside) || /\/vol(ume)?$/i.test(inside) ? ' ' : whole,
  );
  return fold(withoutUnit.normalize('NFKC'))
    .replace(ORDERING_NOTE, ' ')
    .replace(/[%#αβßγ]/g, (sign) => ` ${SIGNS[sign]} `)
    .split(/[\s.,;:*^†_'’"()[\]+·•\u00ad\u200b‐-―-]+/)
    .filter(Boolean);
}

/**
 * Every way to read a whole name as known words; none if any part of it is unknown. Spaces are
 * ignored, because OCR drops them and labs disagree on them ("HbA1c", "Hb A1C", "V.C.M.").
 */
export function readingsOf(name: string, lexicon: Lexicon): string[][] {
  const words = printedWords(name);
  const text = words.join('');
  const loneLetterEnds = new Set<number>();
  const abbreviationEnds = new Set<number>();
  const wordEnds = new Set<number>();
  const connectorStarts = new Set<number>();
  let position = 0;
  for (const word of words) {
    if (CONNECTORS.has(word)) connectorStarts.add(position);
    position += word.length;
    wordEnds.add(position);
    if (/^[a-z]$/.test(word)) loneLetterEnds.add(position);
    if (/^[a-z]{4}$/.test(word) && lexicon.has(word)) abbreviationEnds.add(position);
  }

  const from: string[][][] = [];
  from[text.length] = [[]];
  for (let start = text.length - 1; start >= 0; start--) {
    const readings: string[][] = [];
    // Rules out a connector here: "indirect" is not "in direct".
    let longerWordFits = false;
    for (let end = Math.min(text.length, start + LONGEST_FORM); end > start; end--) {
      const tails = from[end] ?? [];
      // "Protein S" and "Hemoglobin A" are not a plural and a Spanish word.
      const swallowsLetter = end - start > SHORTEST_FULL_WORD && loneLetterEnds.has(end);
      // Nor is "Bili" "Bil I".
      const shedsLetter = end - start === 1 && abbreviationEnds.has(end);
      if (tails.length === 0 || swallowsLetter || shedsLetter) continue;
      for (const meaning of lexicon.get(text.slice(start, end)) ?? []) {
        if (!CONNECTORS.has(meaning)) {
          // "IGF-II" is not IGF-I with its letter said twice.
          const fitting = tails.filter(([next]) => meaning.length > 1 || next !== meaning);
          readings.push(...fitting.map((tail) => [meaning, ...tail]));
          // But "del tiroides" does not begin with a word that ends inside the next.
          longerWordFits ||= !connectorStarts.has(start) || wordEnds.has(end);
        } else if (start > 0 && end < text.length && !longerWordFits) readings.push(...tails);
      }
    }
    from[start] = readings.sort((a, b) => a.length - b.length).slice(0, MOST_READINGS);
  }
  return from[0] ?? [];
}

import { MONTH_PATTERN } from '@govproc/core/forms';
import type { Word } from '../pages/word';
import { apart, cellsOf, type Line, lineOf, plainIn, type Span, wordsIn } from './lines';
import { BAD_TIER, FEMALE, GOOD_TIER, MALE } from './vocabulary';

const FIGURE = String.raw`(?<![a-z\d])\d+`;
// Not "Max" or "Hasta", which also head columns of numbers.
const OPEN_LIMIT = '[<>≤≥]=?|than|(?:up|equal) to|(?:menor|mayor|[fp]erior|igual) (?:a|de|que)';
const TIER = [GOOD_TIER, BAD_TIER, MALE, FEMALE].map(({ source }) => source).join('|');

/** A date opens its cell, or follows its label. */
const DATE_START = '(?<=^|\t|: )';

const AFTER_NOT =
  /^(?:appli|apli|detect|reactiv|i[mn]mun|seen|done|perform|realiz|avail|estab|observ|se |contiene|not[ae]|com+ent)/;

/** How a cell ends where it was broken, how its rest begins, and whether they are one word. */
const BREAKS = [
  {
    end: String.raw`${DATE_START}(?:\d\d?[-/.]\d\d?|(?:\d\d?[-/.])?(?:${MONTH_PATTERN})\.?)[-/.]`,
    rest: /^(?:19|20)?\d\d\b/,
    isOneWord: true,
  },
  {
    end: String.raw`${DATE_START}(?:19|20)\d\d-(?:\d\d-)?`,
    rest: /^\d\d(?:-\d\d)?\b/,
    isOneWord: true,
  },
  { end: `${FIGURE}(?: ?[-~]| to)|${OPEN_LIMIT}`, rest: /^[\d.,]/ },
  { end: `(?:${TIER}) ?:`, rest: /^(?:[<>≤≥]=? ?|[\d.,]+ ?- ?)[\d.,]+$/ },
  { end: '(?<![a-z])x', rest: /^(?:10[^\d.,\s]|e\d|mm)/ },
  { end: String.raw`[a-z³⁶⁹]/|\^\d+/|/1\.`, rest: /^\S+$/, isOneWord: true },
  { end: `${FIGURE}-`, rest: /^[a-z]/, isOneWord: true },
  { end: '(?<=^|\t)(?:not?|none|no se|see|ver)', rest: AFTER_NOT },
  { end: '(?<![a-z])(?:above|below|out of|fuera del?)', rest: /^(?:rang|normal)/ },
  {
    end: '(?<=^|\t)(?:(?:valor(?:es)?|rangos?|intervalos?|limites)(?: de)?|de|reference|normal)',
    rest: /^(?:(?:de )?referencia|normales|ranges?|values?|intervals?)$/,
  },
  { end: `${DATE_START}(?:${MONTH_PATTERN}|\\d\\d?,)`, rest: /^(?:\d\d?, )?(?:19|20)\d\d\b/ },
  {
    end: String.raw`${DATE_START}\d\d?(?: de)?`,
    rest: new RegExp(String.raw`^(?:de )?(?:${MONTH_PATTERN}) (?:del? )?\d{4}`),
  },
  {
    end: '(?<=^|\t)(?:ambar|amarill[oa]|pale|dark|light|slightly|ligeramente)',
    rest: /^(?:oscur|clar[oa]|paja|yellow|amber|cloudy|turbi)/,
  },
  {
    end: String.raw`thousand|million|mil(?:es|lones)?|cells|10[\^*e]\d+`,
    rest: /^\/\S+$/,
    isOneWord: true,
  },
  { end: '(?<=^|\t)(?:last|ultimo)', rest: /^(?:result|val)[a-z]*$/ },
  { end: '(?<=^|\t)non?-', rest: AFTER_NOT, isOneWord: true },
  {
    end: String.raw`${DATE_START}(?:\d\d?(?:[ -]| de )[a-z]{3,10}(?: del?)?|[a-z]{3,10} \d\d?,)`,
    rest: /^(?:del? )?(?:19|20)\d\d\b/,
  },
].map((kind) => ({ ...kind, ending: new RegExp(`(?:${kind.end})$`) }));
const ANY_BREAK = new RegExp(`(?:${BREAKS.map(({ end }) => end).join('|')})(?=\t|$)`);

/** A line keeps its place even with no words left, since gaps tell one row from the next. */
const withWords = ({ page, y, size }: Line, words: Word[]) => ({ ...lineOf(words, page), y, size });

/** Beside a centred row, the next line of a cell is not the next line of the page. */
function cellUnder(cell: Span, following: Line[]): Span | undefined {
  const { y, size } = cell.line;
  return following
    .filter((line) => line.y - y < 1.5 * size)
    .flatMap(cellsOf)
    .find((other) => apart(other, cell) < 0);
}

/** The two lines after a cell's rest has moved up, if it is its rest. */
function mended(cell: Span, rest: Span): [upper: Line, lower: Line] | undefined {
  const kind = BREAKS.find(
    (kind) => kind.ending.test(plainIn(cell)) && kind.rest.test(plainIn(rest)),
  );
  const [last, moved] = [wordsIn(cell).at(-1), wordsIn(rest)];
  if (!kind || !last) return undefined;
  const added = moved.map((word) => ({ ...word, left: last.right, right: last.right }));
  const text = last.text + (kind.isOneWord ? added.shift()?.text : '');
  const upper = cell.line.words.flatMap((own) =>
    own === last ? [{ ...own, text }, ...added] : own,
  );
  const lower = rest.line.words.filter((own) => !moved.includes(own));
  return [withWords(cell.line, upper), withWords(rest.line, lower)];
}

/** Brings up the rest of each range, unit, date, "Not detected" or "25-OH" that a narrow column broke in two. */
export function unwrapCells(broken: Line[]): Line[] {
  const lines = [...broken];
  const margin = Math.min(...lines.map(({ words }) => words[0]?.left ?? Infinity));
  const isName = (cell: Span) =>
    cell.left < margin + 4 * cell.line.size && !/\d/.test(plainIn(cell));
  // From the bottom, so that a rest is whole before it moves.
  for (const [index, line] of [...broken.entries()].reverse()) {
    if (!line.plain.includes('\t') && line.words.length > 10) continue;
    if (!ANY_BREAK.test(line.plain)) continue;
    for (const nth of cellsOf(line).keys()) {
      const cell = cellsOf(lines[index] ?? line)[nth];
      const rest = cell && !isName(cell) && cellUnder(cell, lines.slice(index + 1, index + 3));
      const both = rest && mended(cell, rest);
      if (both) [lines[index], lines[lines.indexOf(rest.line, index)]] = both;
    }
  }
  return lines;
}

import { withDigits } from '@govproc/core/extraction';
import { fold } from '@govproc/core/language';
import { median, type Word } from '../pages/word';
import { mendWord } from './misreadings';

/** Words that share a baseline. In `text`, a tab stands wherever one cell ends and another begins. */
export interface Line {
  page: number;
  y: number;
  size: number;
  words: Word[];
  /** Where each word begins in `text`. */
  starts: number[];
  text: string;
  /** `text` in lower case, without accents and with digits in its numbers, character for character. */
  plain: string;
}

// Distances are in type sizes.
export const SAME_LINE = 0.5;
const NO_GAP = 0.12;
export const CELL_GAP = 0.8;
/** OCR knows less exactly where a word ends. */
const OCR_CELL_GAP = 1.15;
/** More characters than fit across any page. */
const LONGEST_LINE = 600;
const SUPERSCRIPTS = '⁰¹²³⁴⁵⁶⁷⁸⁹';
/** Dotted leaders and the rules of a table drawn in characters. */
const RULES = /(?:[._·] ?){2,}[._·]|\.\.|…+\.*|[-=]{3,}|[|¦─-╿]/;
/** A test's code beside its name, which would pass for a range. */
const CODE = /[([](?:(?:LOINC|CPT|CUPS)[:# ]+[\d-]+|\d{3,6}-\d)[)\]]:?/;
const FILLER = new RegExp(`${RULES.source}|${CODE.source}`, 'g');
const FOOTNOTE = /^([\d,]{1,5}|[a-z*†‡®](,\d*)?)$/i;

export function linesOf(words: Word[], page: number): Line[] {
  const usual = median(words.map(({ size }) => size));
  // A watermark crosses rows that it does not belong to.
  const isHuge = ({ size, text }: Word) => size > 2.2 * usual && !/\d/.test(text);
  return [words.filter((word) => !isHuge(word)), words.filter(isHuge)]
    .flatMap(groupByHeight)
    .map((group) => lineOf(joinFragments(group), page))
    .filter(({ text }) => text.trim() !== '' && text.length <= LONGEST_LINE)
    .sort((a, b) => a.y - b.y);
}

function groupByHeight(words: Word[]): Word[][] {
  const groups: Word[][] = [];
  for (const word of words.toSorted((a, b) => a.y - b.y)) {
    const group = groups.at(-1);
    const middle = group?.[group.length >> 1];
    if (middle && word.y - middle.y < (SAME_LINE * (word.size + middle.size)) / 2) group.push(word);
    else groups.push([word]);
  }
  return groups;
}

/** Mends words that a PDF draws in pieces or twice (for bold), and drops footnote marks. */
export function joinFragments(group: Word[]): Word[] {
  const words: Word[] = [];
  let drawn: Word | undefined;
  for (const word of group.sort((a, b) => a.left - b.left)) {
    if (word.text === drawn?.text && word.left - drawn.left < NO_GAP * word.size) continue;
    drawn = word;
    const last = words.at(-1);
    // A footnote mark may have wrapped from the name above.
    const isSmall = word.size < 0.75 * (group.at(-1)?.size ?? 0) && !word.confidence;
    if (!last && isSmall && FOOTNOTE.test(word.text)) continue;
    if (!last || word.confidence) {
      words.push(word);
      continue;
    }
    const gap = (word.left - last.right) / last.size;
    const isRaised = word.size < 0.85 * last.size && last.y - word.y > 0.08 * last.size && gap < 1;
    const isExponent = isRaised && /^\d+$/.test(word.text) && /(10|[\d/cm]m|^m)$/.test(last.text);
    if (isRaised && !isExponent && FOOTNOTE.test(word.text)) continue;
    if (isExponent || (gap < NO_GAP && gap > -0.5)) {
      const text = last.text + (isExponent ? superscript(word.text) : word.text);
      words[words.length - 1] = {
        ...last,
        text,
        right: word.right,
        // The rest of a word that was broken over two lines is not seen beside it.
        seenAt: isSeenBeside(last, word) ? [last.seenAt[0], word.seenAt[1]] : last.seenAt,
      };
    } else words.push(word);
  }
  return words;
}

export const isSeenBeside = ({ seenAt: [, end], size }: Word, { seenAt: [start] }: Word) =>
  Math.hypot(start.x - end.x, start.y - end.y) < size;

const superscript = (digits: string) => [...digits].map((digit) => SUPERSCRIPTS[+digit]).join('');

export function lineOf(words: Word[], page: number): Line {
  const starts: number[] = [];
  let joined = '';
  words.forEach((word, index) => {
    const before = words[index - 1];
    const gap = word.confidence ? OCR_CELL_GAP : CELL_GAP;
    if (before)
      joined += word.left - before.right > gap * Math.min(word.size, before.size) ? '\t' : ' ';
    starts.push(joined.length);
    joined += word.confidence ? mendWord(word.text) : word.text;
  });
  const text = joined.replace(/[‐-―−]/g, '-').replace(FILLER, ({ length }) => '\t'.repeat(length));
  return {
    page,
    y: median(words.map(({ y }) => y)),
    size: median(words.map(({ size }) => size)),
    words,
    starts,
    text,
    plain: withDigits(text)
      .replace(/[^\t -~]/g, (letter) => fold(letter)[0] ?? ' ')
      .toLowerCase(),
  };
}

/** A stretch of a line's text. */
export interface Span {
  line: Line;
  from: number;
  to: number;
  left: number;
  right: number;
}

function wordAt({ starts }: Line, offset: number): number {
  let [low, high] = [0, starts.length - 1];
  while (low < high) {
    const middle = (low + high + 1) >> 1;
    if ((starts[middle] ?? 0) <= offset) low = middle;
    else high = middle - 1;
  }
  return low;
}

function edgeAt({ words, starts }: Line, index: number, offset: number): number {
  const word = words[index];
  if (!word) return 0;
  const share = Math.min(1, (offset - (starts[index] ?? 0)) / word.text.length);
  return word.left + (word.right - word.left) * share;
}

export function spanOf(line: Line, from: number, to: number): Span {
  const left = edgeAt(line, wordAt(line, from), from);
  return { line, from, to, left, right: edgeAt(line, wordAt(line, to - 1), to) };
}

export const wordsIn = ({ line, from, to }: Span) =>
  line.words.slice(wordAt(line, from), wordAt(line, to - 1) + 1);

/** OCR's lowest confidence in a span's characters; 1 for a PDF's own text. */
export function confidenceIn({ line, from, to }: Span, counted = /./): number {
  let lowest = 1;
  for (let offset = from; offset < to; offset++) {
    const index = wordAt(line, offset);
    const confidence = line.words[index]?.confidence?.[offset - (line.starts[index] ?? 0)] ?? 1;
    if (confidence < lowest && counted.test(line.plain.charAt(offset))) lowest = confidence;
  }
  return lowest;
}

export const textIn = ({ line, from, to }: Span) => line.text.slice(from, to);
export const plainIn = ({ line, from, to }: Span) => line.plain.slice(from, to);

/** As `matchAll`, which copies its pattern on each call: costly for ones as long as ours. */
export function matchesOf(text: string, pattern: RegExp): RegExpExecArray[] {
  const matches = [];
  for (let match; (match = pattern.exec(text));) matches.push(match);
  return matches;
}

export const spansMatching = (line: Line, pattern: RegExp) =>
  matchesOf(line.plain, pattern).map(({ 0: found, index }) =>
    spanOf(line, index, index + found.length),
  );

export const cellsOf = (line: Line) => spansMatching(line, /\S+(?: \S+)*/g);

export type Extent = Pick<Span, 'left' | 'right'>;

export const middle = ({ left, right }: Extent) => (left + right) / 2;

/** The white space between two things across the page; negative where they overlap. */
export const apart = (a: Extent, b: Extent) =>
  Math.max(a.left, b.left) - Math.min(a.right, b.right);

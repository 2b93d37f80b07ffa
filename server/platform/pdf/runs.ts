import bidiFactory from 'bidi-js';
import type { Font } from 'fontkit';
import { LineBreaker } from 'linebreak';
import { LRUCache } from 'lru-cache';
import { fontFor, mainFont, type Weight } from './fonts';

export type Direction = 'ltr' | 'rtl';

/** Text for one font. `font.layout(text)` gives its glyphs from left to right. */
export interface TextRun {
  font: Font;
  text: string;
}

const bidi = bidiFactory();
const segmenter = new Intl.Segmenter();
const LATIN = /^[\x20-\x7e\xa0-\xac\xae-\u017f]*$/;
const SEGMENTER_WINDOW = /[^]{1,500}[\p{M}\u200d]{0,30}/gu;

/** In windows, because the segmenter's time grows with the square of a string's length. */
export function graphemesOf(text: string): string[] {
  if (LATIN.test(text)) return [...text];
  return (text.match(SEGMENTER_WINDOW) ?? []).flatMap((window) =>
    Array.from(segmenter.segment(window), ({ segment }) => segment),
  );
}

export const paragraphsOf = (text: string) => text.split(/\r\n|[\n\r\u2028\u2029]/);

function standIn(character: string): string {
  return `[U+${character.codePointAt(0)?.toString(16).toUpperCase().padStart(4, '0')}]`;
}

/** One line as it will be drawn: a character that no font has becomes its code, as in [U+1F600]. */
export function drawable(line: string): string {
  const text = line.normalize('NFC').replace(/[\t\n\v\f\r\u2028\u2029]/g, ' ');
  if (LATIN.test(text)) return text;
  const spell = (character: string) =>
    fontFor(character, 'regular') && !/\p{Cc}/u.test(character) ? character : standIn(character);
  return Array.from(text, spell).join('');
}

export function directionOf(paragraph: string): Direction {
  if (LATIN.test(paragraph)) return 'ltr';
  return bidi.getEmbeddingLevels(paragraph).paragraphs[0]?.level ? 'rtl' : 'ltr';
}

/** fontkit takes direction from the script, which is wrong for Arabic digits and for brackets. */
function orient({ font, text }: TextRun, direction: Direction): TextRun {
  if (font.layout(text).direction === direction) return { font, text };
  const mirror = (part: string) => (direction === 'rtl' && bidi.getMirroredCharacter(part)) || part;
  return { font, text: graphemesOf(text).reverse().map(mirror).join('') };
}

/** Splits one line by font and direction. The runs come in drawing order, from left to right. */
export function splitIntoRuns(line: string, weight: Weight, direction?: Direction): TextRun[] {
  const text = drawable(line);
  if (LATIN.test(text)) return text ? [{ font: mainFont(weight), text }] : [];

  const embedding = bidi.getEmbeddingLevels(text, direction);
  const places: number[] = [];
  bidi.getReorderedIndices(text, embedding).forEach((index, place) => (places[index] = place));

  const runs: (TextRun & { level: number; indic: boolean; place: number })[] = [];
  let next = 0;
  // A letter and an accent that no one font has together are drawn from two fonts.
  const parts = graphemesOf(text).flatMap((part) => (fontFor(part, weight) ? part : [...part]));
  for (const part of parts) {
    const index = next;
    next += part.length;
    if (/^\p{Default_Ignorable_Code_Point}+$/u.test(part)) continue;
    const font = fontFor(part, weight) ?? mainFont(weight);
    const level = embedding.levels[index] ?? 0;
    // fontkit shapes a run by its first script, and Devanagari shares its font with Latin.
    const indic = /\p{Script=Devanagari}/u.test(part);
    const last = runs.at(-1);
    if (last?.font === font && last.level === level && last.indic === indic) last.text += part;
    else runs.push({ font, text: part, level, indic, place: places[index] ?? 0 });
  }
  return runs
    .sort((a, b) => a.place - b.place)
    .map((run) => orient(run, run.level % 2 ? 'rtl' : 'ltr'));
}

/** Latin text looks the same shaped word by word, and its words come again and again. */
export const shapesByWord = (text: string) => LATIN.test(text);

const widths = new LRUCache<string, number, TextRun>({
  maxSize: 100_000,
  sizeCalculation: (_, key) => key.length,
  memoMethod: (_key, _stale, { context: { font, text } }) =>
    font.layout(text).advanceWidth / font.unitsPerEm,
});

/** The width at font size 1. */
export function widthOfRuns(runs: TextRun[]): number {
  let sum = 0;
  for (const { font, text: whole } of runs) {
    for (const text of shapesByWord(whole) ? whole.split(/( )/) : [whole])
      sum += widths.memo(`${font.postscriptName} ${text}`, { context: { font, text } });
  }
  return sum;
}

/** Breaks a paragraph into lines of at most `width` at font size 1, inside a word if it must. */
export function wrap(paragraph: string, weight: Weight, width: number): string[] {
  const measure = (text: string) => widthOfRuns(splitIntoRuns(text, weight));
  const pieces = Array.from(new LineBreaker(drawable(paragraph))).flatMap(({ substring }) =>
    measure(substring.trimEnd()) > width ? graphemesOf(substring) : substring,
  );
  const lines: string[] = [];
  let line = '';
  let used = 0;
  for (const piece of pieces) {
    const word = piece.trimEnd();
    if (line && used + measure(word) > width) {
      lines.push(line.trimEnd());
      [line, used] = ['', 0];
    }
    line += piece;
    used += measure(word) + measure(piece.slice(word.length));
  }
  return [...lines, line.trimEnd()];
}

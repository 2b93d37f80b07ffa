import { remembered } from '@govproc/core/remembered';
import bidiFactory from 'bidi-js';
import { LineBreaker } from 'linebreak';
import { fontFor, mainFont, type Weight } from './fonts';
import { runsFromRight, widthOfRuns, type TextRun } from './shape';

export type Direction = 'ltr' | 'rtl';

const bidi = bidiFactory();
const segmenter = new Intl.Segmenter();
const LATIN = /^[\x20-\x7e\xa0-\xac\xae-\u017f]*$/;
const CHINESE = /^[\x20-\x7e\u3001-\u3029\u3400-\u9fff\uff01-\uff5e]*$/;
const SEGMENTER_WINDOW = /[^]{1,500}[\p{M}\u200d]{0,30}/gu;

/** In windows, because the segmenter's time grows with the square of a string's length. */
export function graphemesOf(text: string): string[] {
  if (LATIN.test(text) || CHINESE.test(text)) return [...text];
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

/** Shaping takes direction from the script, which is wrong for Arabic digits and for brackets. */
function orient({ font, text }: TextRun, direction: Direction): TextRun {
  if (runsFromRight(text) === (direction === 'rtl')) return { font, text };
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

  const runs: (TextRun & { level: number; place: number })[] = [];
  let next = 0;
  // A letter and an accent that no one font has together are drawn from two fonts.
  const parts = graphemesOf(text).flatMap((part) => (fontFor(part, weight) ? part : [...part]));
  for (const part of parts) {
    const index = next;
    next += part.length;
    if (/^\p{Default_Ignorable_Code_Point}+$/u.test(part)) continue;
    const level = embedding.levels[index] ?? 0;
    const last = runs.at(-1);
    // A space stays in the font before it, so that a phrase is one run.
    const staysIn = part === ' ' && last?.font.hasGlyphForCodePoint(0x20) ? last.font : undefined;
    const font = staysIn ?? fontFor(part, weight) ?? mainFont(weight);
    if (last?.font === font && last.level === level) last.text += part;
    else runs.push({ font, text: part, level, place: places[index] ?? 0 });
  }
  return runs
    .sort((a, b) => a.place - b.place)
    .map((run) => orient(run, run.level % 2 ? 'rtl' : 'ltr'));
}

const measured = remembered(
  30_000,
  ([text, weight]: [string, Weight]) => widthOfRuns(splitIntoRuns(text, weight)),
  ([text, weight]) => weight + text,
);

/** Breaks a paragraph into lines of at most `width` at font size 1, inside a word if it must. */
export function wrap(paragraph: string, weight: Weight, width: number): string[] {
  const measure = (text: string) => measured([text, weight]);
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

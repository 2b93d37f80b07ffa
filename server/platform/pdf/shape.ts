import { remembered } from '@govproc/core/remembered';
import type { Font, Glyph } from 'fontkit';

/** Text for one font. Its script decides whether it runs from the right. */
export interface TextRun {
  font: Font;
  text: string;
}

export interface Position {
  xAdvance: number;
  xOffset: number;
  yOffset: number;
}

/** Glyphs from left to right, in the font's units. */
export interface Shaped {
  glyphs: Glyph[];
  positions: Position[];
  advanceWidth: number;
}

/**
 * Shaping is slow, so it is done for the smallest pieces that look the same alone, which come
 * again and again: a Chinese character, a Devanagari syllable, a space, and otherwise a word.
 */
const PIECES =
  /[\p{sc=Han}\p{sc=Hira}\p{sc=Kana}\p{sc=Hangul}]\p{M}*|(?:\p{sc=Deva}\p{M}*(?<=\u094d)[\u200c\u200d]?)*\p{sc=Deva}\p{M}*| |[^ \p{sc=Han}\p{sc=Hira}\p{sc=Kana}\p{sc=Hangul}\p{sc=Deva}]+/gu;
const IDEOGRAPH = /^[\u3400-\u9fff\uac00-\ud7a3]$/;
const STARTS_FROM_RIGHT =
  /^[\p{sc=Common}\p{sc=Inherited}]*[\p{sc=Arabic}\p{sc=Hebrew}\p{sc=Syriac}\p{sc=Thaana}\p{sc=Nko}]/u;

export const runsFromRight = (text: string) => STARTS_FROM_RIGHT.test(text);

/** Each glyph at its own width. */
export function unshaped({ font, text }: TextRun): Shaped {
  const glyphs = font.glyphsForString(text);
  const positions = glyphs.map(({ advanceWidth }) => ({
    xAdvance: advanceWidth,
    xOffset: 0,
    yOffset: 0,
  }));
  return {
    glyphs,
    positions,
    advanceWidth: positions.reduce((sum, { xAdvance }) => sum + xAdvance, 0),
  };
}

const fontIds = new WeakMap<Font, number>();
let fontCount = 0;
const idOf = (font: Font) => fontIds.get(font) ?? fontIds.set(font, ++fontCount).get(font);

const shapePiece = remembered(
  30_000,
  ({ font, text, direction }: TextRun & { direction: 'ltr' | 'rtl' }): Shaped => {
    if (IDEOGRAPH.test(text)) return unshaped({ font, text });
    const { glyphs, positions, advanceWidth } = font.layout(
      text,
      undefined,
      undefined,
      undefined,
      direction,
    );
    return { glyphs, positions, advanceWidth };
  },
  ({ font, text, direction }) => `${idOf(font)}${direction}${text}`,
);

function piecesOf({ font, text }: TextRun): Shaped[] {
  const direction = runsFromRight(text) ? 'rtl' : 'ltr';
  const pieces = (text.match(PIECES) ?? []).map((piece) =>
    shapePiece({ font, text: piece, direction }),
  );
  return direction === 'rtl' ? pieces.reverse() : pieces;
}

const sumOf = (pieces: Shaped[]) => pieces.reduce((sum, { advanceWidth }) => sum + advanceWidth, 0);

/** The result is the caller's own to change. */
export function shapeRun(run: TextRun): Shaped {
  const shaped: Shaped = { glyphs: [], positions: [], advanceWidth: 0 };
  for (const { glyphs, positions, advanceWidth } of piecesOf(run)) {
    for (const glyph of glyphs) shaped.glyphs.push(glyph);
    for (const { xAdvance, xOffset, yOffset } of positions)
      shaped.positions.push({ xAdvance, xOffset, yOffset });
    shaped.advanceWidth += advanceWidth;
  }
  return shaped;
}

/** The width at font size 1. */
export const widthOfRuns = (runs: TextRun[]) =>
  runs.reduce((sum, run) => sum + sumOf(piecesOf(run)) / run.font.unitsPerEm, 0);

import type { Font, Glyph } from 'fontkit';
import type { Weight } from '../../../platform/pdf/fonts';
import { splitIntoRuns, type Direction, type TextRun } from '../../../platform/pdf/runs';
import { USUAL_CHARACTERS } from './embed-font';

export interface ShapedRun {
  font: Font;
  glyphs: Glyph[];
  /** Given when shaping may have split, joined or reordered its characters. */
  text?: string;
  positions: { xAdvance: number; xOffset?: number; yOffset?: number }[];
}

export interface PlacedLine {
  runs: ShapedRun[];
  size: number;
  x: number;
  baseline: number;
}

function shapeRun({ font, text }: TextRun): ShapedRun {
  // Shaping is slow, and all that it would do for the usual characters is kern them.
  if (![...text].every((character) => USUAL_CHARACTERS.includes(character))) {
    const { glyphs, positions } = font.layout(text);
    return { font, glyphs, positions, text };
  }
  const glyphs = font.glyphsForString(text);
  return { font, glyphs, positions: glyphs.map((glyph) => ({ xAdvance: glyph.advanceWidth })) };
}

/** A line's glyphs from left to right, and its width at font size 1. */
export function shapeLine(line: string, weight: Weight, direction: Direction) {
  const runs = splitIntoRuns(line, weight, direction).map(shapeRun);
  let width = 0;
  for (const { font, positions } of runs) {
    for (const { xAdvance } of positions) width += xAdvance / font.unitsPerEm;
  }
  return { runs, width };
}

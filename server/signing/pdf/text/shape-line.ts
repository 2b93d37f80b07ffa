import type { Weight } from '../../../platform/pdf/fonts';
import { splitIntoRuns, type Direction } from '../../../platform/pdf/runs';
import { shapeRun, unshaped, type Shaped, type TextRun } from '../../../platform/pdf/shape';
import { USUAL_CHARACTERS } from './embed-font';

export interface ShapedRun extends Shaped, Pick<TextRun, 'font'> {
  /** Given when shaping may have split, joined or reordered its characters. */
  text?: string;
}

export interface PlacedLine {
  runs: ShapedRun[];
  size: number;
  x: number;
  baseline: number;
}

/** All that shaping would do for the usual characters is kern them. */
const shape = (run: TextRun): ShapedRun =>
  [...run.text].every((character) => USUAL_CHARACTERS.includes(character))
    ? { font: run.font, ...unshaped(run) }
    : { ...run, ...shapeRun(run) };

/** A line's glyphs from left to right, and its width at font size 1. */
export function shapeLine(line: string, weight: Weight, direction: Direction) {
  const runs = splitIntoRuns(line, weight, direction).map(shape);
  const width = runs.reduce(
    (sum, { font, advanceWidth }) => sum + advanceWidth / font.unitsPerEm,
    0,
  );
  return { runs, width };
}

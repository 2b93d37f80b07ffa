import type { Font, Glyph } from 'fontkit';
import type { Weight } from '../../../platform/pdf/fonts';
import { directionOf, splitIntoRuns, wrap, type TextRun } from '../../../platform/pdf/runs';
import { remembered } from '../../pki/remembered';
import { heightOf, widthOf, type Box } from '../geometry';
import { USUAL_CHARACTERS } from './embed-font';
import type { MarkText } from './mark-text';

interface Paragraph {
  text: string;
  weight: Weight;
}

interface ShapedRun {
  font: Font;
  glyphs: Glyph[];
  /** Given when shaping may have split, joined or reordered its characters. */
  text?: string;
  positions: { xAdvance: number; xOffset?: number; yOffset?: number }[];
}

interface ShapedLine {
  runs: ShapedRun[];
  /** Both relative to the size of the small text. */
  size: number;
  width: number;
}

export interface MarkLayout {
  qr: Box;
  lines: { runs: ShapedLine['runs']; size: number; x: number; baseline: number }[];
}

const SIZES: Record<Weight, number> = { regular: 1, bold: 1.3 };
const LINE_HEIGHT = 1.3;
const LARGEST_TEXT = 9;
const LARGEST_QR = 96;
/** Text shrinks this far before it wraps. */
const SHRINK_BEFORE_WRAPPING = 0.72;

function shapeRun({ font, text }: TextRun): ShapedRun {
  // Shaping is slow, and all that it would do for the usual characters is kern them.
  if (![...text].every((character) => USUAL_CHARACTERS.includes(character))) {
    const { glyphs, positions } = font.layout(text);
    return { font, glyphs, positions, text };
  }
  const glyphs = font.glyphsForString(text);
  return { font, glyphs, positions: glyphs.map((glyph) => ({ xAdvance: glyph.advanceWidth })) };
}

function shapeLine({ text, weight, line = text }: Paragraph & { line?: string }): ShapedLine {
  const runs = splitIntoRuns(line, weight, directionOf(text)).map(shapeRun);
  let ems = 0;
  for (const { font, positions } of runs) {
    for (const { xAdvance } of positions) ems += xAdvance / font.unitsPerEm;
  }
  return { runs, size: SIZES[weight], width: ems * SIZES[weight] };
}

const shape = remembered(200, shapeLine);

const heightOfLines = (lines: ShapedLine[]) =>
  lines.reduce((sum, { size }) => sum + size * LINE_HEIGHT, 0);

/** The lines, and the largest size at which all of them fit. Nothing is ever cut. */
function fit(paragraphs: Paragraph[], area: Box, largest: number) {
  const tallest = (lines: ShapedLine[]) => Math.min(largest, heightOf(area) / heightOfLines(lines));
  const sized = (lines: ShapedLine[]) => ({
    lines,
    size: Math.min(tallest(lines), ...lines.map(({ width }) => widthOf(area) / width)),
  });
  let best = sized(paragraphs.map((paragraph) => shape(paragraph)));
  const ceiling = tallest(best.lines);
  if (best.size >= ceiling * SHRINK_BEFORE_WRAPPING) return best;

  for (let size = ceiling * 0.85; size > best.size; size *= 0.85) {
    const lines = paragraphs.flatMap((paragraph) =>
      wrap(paragraph.text, paragraph.weight, widthOf(area) / size / SIZES[paragraph.weight]).map(
        (line) => shape({ ...paragraph, line }),
      ),
    );
    const wrapped = sized(lines);
    if (wrapped.size > best.size) best = wrapped;
  }
  return best;
}

/** Arranges the QR code and the text in a box of any shape. `scale` is the page's `markScale`. */
export function layoutMark(
  width: number,
  height: number,
  scale: number,
  text: MarkText,
): MarkLayout {
  const [role, name, time, code] = text;
  const isWide = width > height * 1.3;
  const side = Math.min(LARGEST_QR * scale, width, height, isWide ? width * 0.36 : height * 0.46);
  const padding = Math.min(4 * scale, Math.min(width, height) * 0.06);
  const qr: Box = isWide
    ? [0, (height - side) / 2, side, (height + side) / 2]
    : [(width - side) / 2, height - side, (width + side) / 2, height];
  const area: Box = isWide
    ? [side, padding, width - padding, height - padding]
    : [padding, padding, width - padding, height - side];

  const isSlim = height < 26 * scale && width > height * 6;
  const paragraphs = [role, name, ...(isSlim ? [`${time} · ${code}`] : [time, code])].map(
    (line, index): Paragraph => ({ text: line, weight: index === 1 ? 'bold' : 'regular' }),
  );
  const { lines, size } = fit(paragraphs, area, LARGEST_TEXT * scale);
  let top = area[3] - (heightOf(area) - heightOfLines(lines) * size) / 2;
  return {
    qr,
    lines: lines.map((line) => {
      const baseline = top - line.size * size;
      top -= line.size * size * LINE_HEIGHT;
      return { runs: line.runs, size: line.size * size, x: area[0], baseline };
    }),
  };
}

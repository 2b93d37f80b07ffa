import type { Weight } from '../../../platform/pdf/fonts';
import { directionOf, wrap } from '../../../platform/pdf/runs';
import { heightOf, widthOf, type Box } from '../geometry';
import { shapeLine, type PlacedLine, type ShapedRun } from '../text/shape-line';
import type { MarkText } from './mark-text';

interface Paragraph {
  text: string;
  weight: Weight;
}

interface ShapedLine {
  runs: ShapedRun[];
  /** Both relative to the size of the small text. */
  size: number;
  width: number;
}

interface MarkLayout {
  qr: Box;
  lines: PlacedLine[];
}

const SIZES: Record<Weight, number> = { regular: 1, bold: 1.3 };
const LINE_HEIGHT = 1.3;
const LARGEST_TEXT = 9;
const LARGEST_QR = 96;
const SLIM = 34;
/** Text shrinks this far before it wraps. */
const SHRINK_BEFORE_WRAPPING = 0.72;

function shape({ text, weight }: Paragraph, line = text): ShapedLine {
  const { runs, width } = shapeLine(line, weight, directionOf(text));
  return { runs, size: SIZES[weight], width: width * SIZES[weight] };
}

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
        (line) => shape(paragraph, line),
      ),
    );
    const wrapped = sized(lines);
    if (wrapped.size > best.size) best = wrapped;
  }
  return best;
}

/** A form's signature box is often one line high, and there fewer lines can be larger. */
function arrangements([role, name, time, code]: MarkText, isSlim: boolean): Paragraph[][] {
  const small = (...parts: string[]): Paragraph => ({ text: parts.join(' · '), weight: 'regular' });
  const signer: Paragraph = { text: name, weight: 'bold' };
  if (!isSlim) return [[small(role), signer, small(time), small(code)]];
  const opening = small(`${role}: ${name}`);
  return [
    [small(role), signer, small(time, code)],
    [opening, small(time, code)],
    [small(opening.text, time, code)],
  ];
}

/** Arranges the QR code and the text in a box of any shape. `scale` is the page's `markScale`. */
export function layoutMark(
  width: number,
  height: number,
  scale: number,
  text: MarkText,
): MarkLayout {
  const isWide = width > height * 1.3;
  const side = Math.min(LARGEST_QR * scale, width, height, isWide ? width * 0.36 : height * 0.46);
  const padding = Math.min(4 * scale, Math.min(width, height) * 0.06);
  const qr: Box = isWide
    ? [0, (height - side) / 2, side, (height + side) / 2]
    : [(width - side) / 2, height - side, (width + side) / 2, height];
  const area: Box = isWide
    ? [side, padding, width - padding, height - padding]
    : [padding, padding, width - padding, height - side];

  const { lines, size } = arrangements(text, isWide && height < SLIM * scale)
    .map((paragraphs) => fit(paragraphs, area, LARGEST_TEXT * scale))
    .reduce((best, next) => (next.size > best.size ? next : best));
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

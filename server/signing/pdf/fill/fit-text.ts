import { directionOf, graphemesOf, paragraphsOf, wrap } from '../../../platform/pdf/runs';
import { shapeLine, type PlacedLine } from '../text/shape-line';

/** A box as its text sees it: upright, with the origin at its lower left. */
export interface Frame {
  width: number;
  height: number;
  /** The form's own font size; 0 leaves it to the reader. */
  size: number;
  /** 0, 0.5 or 1 of the spare width goes before each line. */
  align: number;
  isMultiline: boolean;
  /** Set for a box that is ruled into cells of one letter. */
  cells?: number;
}

/** In points: the small print of the forms themselves. */
export const READABLE_SIZE = 6;
/** In a box too low for that size, the share of it that can still be read. */
const LOW_BOX = 0.75;
export const USUAL_SIZE = 10;
export const PADDING = 2;
/** Noto Sans, in ems. */
const CAP_HEIGHT = 0.714;
const DESCENT = 0.24;
const LINE_HEIGHT = 1.18;
const NARROWEST_LETTER = 0.2;
/** Letters that join, stack or run from the right cannot be dealt out to cells. */
const FITS_CELLS =
  /^[\p{sc=Latin}\p{sc=Greek}\p{sc=Cyrillic}\p{sc=Common}\p{sc=Inherited}\p{sc=Han}\p{sc=Hangul}\p{sc=Kana}\p{sc=Hira}]*$/u;

const shape = (line: string, paragraph = line) => {
  const direction = directionOf(paragraph);
  return { ...shapeLine(line, 'regular', direction), direction, line };
};
type Line = ReturnType<typeof shape>;

const innerWidth = ({ width }: Frame) => width - 2 * Math.min(PADDING, width / 10);
const largestSize = ({ size, height }: Frame) =>
  Math.min(Math.max(size || USUAL_SIZE, READABLE_SIZE), height / LINE_HEIGHT);
const rowsAt = ({ height }: Frame, size: number) =>
  Math.max(1, Math.floor((height - 1) / (size * LINE_HEIGHT)));

/** Capitals are centred, as a hand would write them, unless that would cut off descenders. */
const centredBaseline = (height: number, size: number) =>
  Math.max((height - CAP_HEIGHT * size) / 2, DESCENT * size);

function inCells(text: string, frame: Frame): PlacedLine[] | undefined {
  const { cells, width, height, align } = frame;
  if (!cells || text.length > 4 * cells || !FITS_CELLS.test(text)) return undefined;
  const letters = graphemesOf(text).map((letter) => shape(letter));
  const cell = width / cells;
  const size = Math.min(largestSize(frame), ...letters.map((letter) => cell / letter.width));
  if (letters.length > cells || size < Math.min(READABLE_SIZE, largestSize(frame)))
    return undefined;
  const first = Math.floor((cells - letters.length) * align);
  return letters.map(({ runs, width: ems }, index) => ({
    runs,
    size,
    x: (first + index + 0.5) * cell - (ems * size) / 2,
    baseline: centredBaseline(height, size),
  }));
}

function place(lines: Line[], size: number, frame: Frame): PlacedLine[] {
  const { width, height, isMultiline } = frame;
  const step = size * LINE_HEIGHT;
  const centred =
    centredBaseline(height - (lines.length - 1) * step, size) + (lines.length - 1) * step;
  const top = isMultiline ? Math.max(centred, height - size - 1) : centred;
  return lines.map(({ runs, width: ems, direction }, row) => {
    // Kerning, which `wrap` counts on and the usual characters go without, can leave a hair over.
    const fitted = Math.min(size, innerWidth(frame) / ems);
    const align = direction === 'rtl' && frame.align === 0 ? 1 : frame.align;
    const x = (width - innerWidth(frame)) / 2 + (innerWidth(frame) - ems * fitted) * align;
    return { runs, size: fitted, x, baseline: top - row * step };
  });
}

const wrapped = (text: string, ems: number) =>
  paragraphsOf(text).flatMap((paragraph) =>
    wrap(paragraph, 'regular', ems).map((line) => ({ line, paragraph })),
  );

/** More characters than this cannot fit at `size`, so they need not be measured. */
const capacity = (frame: Frame, size: number) =>
  Math.ceil((rowsAt(frame, size) * innerWidth(frame)) / size / NARROWEST_LETTER);

/** The whole text, at the largest size that fits. Undefined if that is below `smallest`. */
export function fitText(text: string, frame: Frame, smallest = READABLE_SIZE) {
  const largest = largestSize(frame);
  const floor = Math.min(smallest, largest);
  if (floor < smallest * LOW_BOX || text.length > capacity(frame, floor)) return undefined;
  const dealt = inCells(text, frame);
  if (dealt) return dealt;
  if (!frame.isMultiline) {
    const line = shape(text);
    const size = Math.min(largest, innerWidth(frame) / line.width);
    if (size >= floor) return place([line], size, frame);
  }
  for (let size = largest; ; size = Math.max(floor, size * 0.9)) {
    const rows = wrapped(text, innerWidth(frame) / size);
    if (rows.length <= rowsAt(frame, size))
      return place(
        rows.map(({ line, paragraph }) => shape(line, paragraph)),
        size,
        frame,
      );
    if (size === floor) return undefined;
  }
}

/** As much of the text as fits at a readable size, and then `pointer`, which says where it is. */
export function fitStart(text: string, frame: Frame, pointer: string): PlacedLine[] {
  const size = Math.min(READABLE_SIZE, largestSize(frame));
  const ems = innerWidth(frame) / size;
  const rows = wrapped(text.slice(0, capacity(frame, size)), ems).slice(0, rowsAt(frame, size));
  const { line = '', paragraph = '' } = rows.pop() ?? {};
  const room = ems - shape(pointer).width;
  const [kept = ''] = room > 1 ? wrap(line, 'regular', room) : [];
  const lines = [...rows, { line: kept + pointer, paragraph }];
  return place(
    lines.map((row) => shape(row.line, row.paragraph)),
    size,
    frame,
  );
}

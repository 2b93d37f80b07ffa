import {
  type Amount,
  isOutOfRange,
  type Judged,
  type Limits,
  type Point,
} from '@govproc/core/studies';
import {
  type Document,
  drawRule,
  heightOfText,
  INK,
  keepRoom,
  type TextStyle,
  writeText,
} from '../../platform/pdf/document';
import type { Wording } from '../wording';
import { COLORS } from './colors';
import { oneLine } from './parts';

const GAP = 2.5;
const GUTTER = 8;

interface Row {
  cells: string[];
  flagged: boolean;
}

/** A label, then the result with what was printed if that differs, its range and its standing, then any `more`. */
export function resultRow(
  label: string,
  result: Amount & Limits & Judged & Partial<Pick<Point, 'printed'>>,
  unit: string,
  say: Wording,
  ...more: string[]
): Row {
  const { converted, printed } = result;
  const original =
    converted && printed
      ? ` (${say.amount({ ...printed, comparator: result.comparator }, printed.unit)})`
      : '';
  return {
    cells: [
      label,
      say.amount(result, unit) + original,
      say.words.range(result),
      say.words.standing(result),
      ...more,
    ],
    flagged: isOutOfRange(result.standing),
  };
}

/** Repeats its titles on each page. */
export function drawTable(doc: Document, titles: string[], widths: number[], rows: Row[]): void {
  const leftOf = (column: number) =>
    widths.slice(0, column).reduce((left, width) => left + width + GUTTER, doc.page.margins.left);

  function drawRow(cells: string[], style: TextStyle) {
    const columns = widths.map((width, column) => ({
      ...style,
      size: 9,
      width,
      x: leftOf(column),
    }));
    const height = Math.max(...cells.map((cell, index) => heightOfText(doc, cell, columns[index])));
    const { page } = doc;
    keepRoom(doc, height + 2 * GAP);
    if (doc.page !== page) drawHeader();
    const top = doc.y;
    cells.forEach((cell, index) => {
      doc.y = top;
      writeText(doc, cell, columns[index]);
    });
    doc.y = top + height;
    drawRule(doc, GAP);
  }

  const drawHeader = () => drawRow(titles, { weight: 'bold', color: INK.muted });

  keepRoom(doc, 54);
  drawHeader();
  for (const { cells, flagged } of rows)
    drawRow(cells.map(oneLine), flagged ? { weight: 'bold', color: COLORS.flagged } : {});
}

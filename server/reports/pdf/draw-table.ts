import { isOutOfRange } from '@govproc/core/studies';
import {
  type Document,
  drawRule,
  heightOfText,
  INK,
  keepRoom,
  type TextStyle,
  writeText,
} from '../../platform/pdf/document';
import type { Finding } from '../findings';
import type { Wording } from '../wording';
import { COLORS } from './colors';

const COLUMNS = [
  { left: 0, width: 188 },
  { left: 196, width: 104 },
  { left: 308, width: 84 },
  { left: 400, width: 83 },
];
const GAP = 2.5;

export function drawTable(doc: Document, findings: Finding[], say: Wording): void {
  const placed = (style: TextStyle) =>
    COLUMNS.map(({ left, width }) => ({
      ...style,
      size: 9,
      width,
      x: doc.page.margins.left + left,
    }));

  function drawRow(cells: string[], style: TextStyle) {
    const columns = placed(style);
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

  const drawHeader = () => drawRow(say.t.columns, { weight: 'bold', color: INK.muted });

  drawHeader();
  for (const finding of findings) {
    const range = say.range(finding, '');
    const standing = say.t.flags[range ? finding.flag : 'none'];
    drawRow(
      [say.name(finding), say.amount(finding, finding.unit), range, standing].map((cell) =>
        cell.replace(/\s+/g, ' '),
      ),
      isOutOfRange(finding.flag) ? { weight: 'bold', color: COLORS.flagged } : {},
    );
  }
}

import { bandPaths, layoutChart, markerPath, type TimeUnit } from '@govproc/core/charts';
import { isOutOfRange } from '@govproc/core/studies';
import {
  type Document,
  heightOfText,
  INK,
  keepRoom,
  type TextStyle,
  writeText,
} from '../../platform/pdf/document';
import type { Finding } from '../findings';
import type { Wording } from '../wording';
import { COLORS } from './colors';

const FRAME = { width: 182, height: 78, inset: 9, valueSteps: 4, timeTicks: 3 };
const AXIS_WIDTH = 40;
const COLUMN_WIDTH = 250;
const ROOM_BELOW = 26;
const TITLE: TextStyle = { size: 9, weight: 'bold', width: AXIS_WIDTH + FRAME.width };

const TICK_DATES: Record<TimeUnit, Intl.DateTimeFormatOptions> = {
  day: { day: 'numeric', month: 'short', year: 'numeric' },
  month: { month: 'short', year: 'numeric' },
  year: { year: 'numeric' },
};

function drawChart(doc: Document, { history }: Finding, left: number, top: number, say: Wording) {
  const { marks, bands, valueTicks, timeTicks, timeUnit, breaks } = layoutChart(history, FRAME);
  const { area, edges } = bandPaths(bands);

  doc.save().translate(left, top);
  if (area) doc.path(area).fill(COLORS.band);
  for (const { y } of valueTicks)
    doc.path(`M0 ${y}H${FRAME.width}`).lineWidth(0.3).stroke(INK.rule);
  if (edges) doc.path(edges).lineWidth(0.5).stroke(COLORS.bandEdge);
  for (const y of breaks) doc.path(`M-4 ${y}l8 -3m-8 6l8 -3`).lineWidth(0.8).stroke(INK.muted);
  doc
    .path(`M${marks.map(({ x, y }) => `${x} ${y}`).join('L')}`)
    .lineWidth(1.2)
    .stroke(COLORS.brand);
  for (const { point, x, y } of marks) {
    const color = isOutOfRange(point.flag) ? COLORS.flagged : COLORS.brand;
    doc
      .save()
      .translate(x, y)
      .scale(0.7)
      .path(markerPath(point))
      .fillAndStroke(color, color)
      .restore();
  }
  doc.restore();

  const label = (text: string, y: number, style: TextStyle) => {
    doc.y = top + y;
    writeText(doc, text, { size: 7, color: INK.muted, ...style });
  };
  const dates = new Intl.DateTimeFormat(say.locale, { ...TICK_DATES[timeUnit], timeZone: 'UTC' });
  for (const { value, y } of valueTicks) {
    label(say.number(Number(value.toPrecision(6))), y - 5, {
      x: left - 64,
      width: 60,
      align: 'right',
    });
  }
  for (const { date, x } of timeTicks) {
    label(dates.format(new Date(date)), FRAME.height + 1, {
      x: left + x - 30,
      width: 60,
      align: 'center',
    });
  }
}

/** A small chart for each finding, two to a row. */
export function drawCharts(doc: Document, findings: Finding[], say: Wording): void {
  const titleOf = (finding: Finding) =>
    `${say.name(finding)}: ${say.amount(finding, finding.unit)}`.replace(/\s+/g, ' ');
  for (let start = 0; start < findings.length; start += 2) {
    const row = findings.slice(start, start + 2);
    const titleHeight =
      4 + Math.max(...row.map((finding) => heightOfText(doc, titleOf(finding), TITLE)));
    const height = titleHeight + FRAME.height + ROOM_BELOW;
    keepRoom(doc, height);
    const top = doc.y;
    row.forEach((finding, column) => {
      const x = doc.page.margins.left + column * COLUMN_WIDTH;
      doc.y = top;
      writeText(doc, titleOf(finding), { ...TITLE, x });
      drawChart(doc, finding, x + AXIS_WIDTH, top + titleHeight, say);
    });
    doc.y = top + height;
  }
}

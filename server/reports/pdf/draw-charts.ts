import {
  bandPaths,
  type ChartLayout,
  type Frame,
  layoutChart,
  markerPath,
  noteMarks,
  thinMarks,
  type TimeUnit,
} from '@govproc/core/charts';
import { isNumeric, isOutOfRange, type NumericPoint } from '@govproc/core/studies';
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
import { oneLine } from './parts';

const SMALL = { width: 182, height: 78, inset: 9, valueSteps: 4, timeTicks: 3 };
export const AXIS_WIDTH = 40;
const COLUMN_WIDTH = 250;
const ROOM_BELOW = 26;
const TITLE: TextStyle = { size: 9, weight: 'bold', width: AXIS_WIDTH + SMALL.width };
const NOTE_RADIUS = 6.5;

const TICK_DATES: Record<TimeUnit, Intl.DateTimeFormatOptions> = {
  day: { day: 'numeric', month: 'short', year: 'numeric' },
  month: { month: 'short', year: 'numeric' },
  year: { year: 'numeric' },
};

type Layout = ChartLayout<NumericPoint>;

function drawPlot(doc: Document, layout: Layout, { width, height }: Frame) {
  const { area, edges } = bandPaths(layout.bands);
  if (area) doc.path(area).fill(COLORS.band);
  for (const { y } of layout.valueTicks)
    doc.path(`M0 ${y}H${width}`).lineWidth(0.3).stroke(INK.rule);
  if (edges) doc.path(edges).lineWidth(0.5).stroke(COLORS.bandEdge);
  for (const y of layout.breaks)
    doc.path(`M-4 ${y}l8 -3m-8 6l8 -3`).lineWidth(0.8).stroke(INK.muted);
  doc.save().dash(1, { space: 2 });
  for (const x of layout.noteXs) doc.path(`M${x} 0V${height}`).lineWidth(0.7).stroke(INK.muted);
  doc.dash(5, { space: 3 });
  for (const y of layout.targetYs) doc.path(`M0 ${y}H${width}`).lineWidth(1.1).stroke(INK.text);
  doc.restore();

  doc
    .path(`M${layout.marks.map(({ x, y }) => `${x} ${y}`).join('L')}`)
    .lineWidth(1.2)
    .stroke(COLORS.brand);
  for (const { point, x, y } of thinMarks(layout.marks, 8)) {
    const isJudged = point.flag !== 'unknown';
    const color = isOutOfRange(point.flag) ? COLORS.flagged : isJudged ? COLORS.brand : INK.muted;
    doc
      .save()
      .translate(x, y)
      .scale(0.7)
      .path(markerPath(point))
      .fillAndStroke(isJudged ? color : 'white', color)
      .restore();
  }
}

/** Draws a chart whose plot starts at `left`, `top`. Its labels stand outside that. */
export function drawChart(
  doc: Document,
  layout: Layout,
  frame: Frame,
  [left, top]: [number, number],
  say: Wording,
) {
  doc.save().translate(left, top);
  drawPlot(doc, layout, frame);
  doc.restore();

  const label = (text: string, x: number, y: number, style?: TextStyle) => {
    doc.y = top + y;
    writeText(doc, text, {
      size: 7,
      color: INK.muted,
      x: left + x - 30,
      width: 60,
      align: 'center',
      ...style,
    });
  };
  const dates = new Intl.DateTimeFormat(say.locale, {
    ...TICK_DATES[layout.timeUnit],
    timeZone: 'UTC',
  });
  for (const { value, y } of layout.valueTicks)
    label(say.words.number(Number(value.toPrecision(6))), -34, y - 5, { align: 'right' });
  for (const { date, x } of layout.timeTicks)
    label(dates.format(new Date(date)), x, frame.height + 1);
  for (const note of noteMarks(layout.noteXs, 2 * NOTE_RADIUS + 1)) {
    if (!note.label) continue;
    doc.circle(left + note.x, top - NOTE_RADIUS, NOTE_RADIUS).fill(INK.muted);
    label(note.label, note.x, -NOTE_RADIUS - 5.2, { color: 'white', weight: 'bold' });
  }
}

/** A small chart for each finding, two to a row. */
export function drawSmallCharts(doc: Document, findings: Finding[], say: Wording): void {
  const titleOf = (finding: Finding) =>
    oneLine(`${say.name(finding)}: ${say.amount(finding, finding.unit)}`);
  for (let start = 0; start < findings.length; start += 2) {
    const row = findings.slice(start, start + 2);
    const titleHeight =
      4 + Math.max(...row.map((finding) => heightOfText(doc, titleOf(finding), TITLE)));
    const height = titleHeight + SMALL.height + ROOM_BELOW;
    keepRoom(doc, height);
    const top = doc.y;
    row.forEach((finding, column) => {
      const x = doc.page.margins.left + column * COLUMN_WIDTH;
      doc.y = top;
      writeText(doc, titleOf(finding), { ...TITLE, x });
      const layout = layoutChart(finding.history.filter(isNumeric), SMALL);
      drawChart(doc, layout, SMALL, [x + AXIS_WIDTH, top + titleHeight], say);
    });
    doc.y = top + height;
  }
}

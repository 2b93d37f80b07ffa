import { layoutChart, notesNear } from '@govproc/core/charts';
import { isNumeric, type Note, type Series, shownPoint } from '@govproc/core/studies';
import {
  type Document,
  finishDocument,
  heightOfText,
  keepRoom,
  writeText,
} from '../../platform/pdf/document';
import type { VisitContent } from '../visit/compose-visit';
import { VISIT_TEXT } from '../visit/text';
import { type Wording, wordingFor } from '../wording';
import { AXIS_WIDTH, drawChart } from './draw-charts';
import { drawTable, resultRow } from './draw-table';
import { NOTE, oneLine, startDocument, writeHeading, writeSection, writeSources } from './parts';

const FRAME = { width: 440, height: 104, inset: 10, valueSteps: 5, timeTicks: 7 };
const ABOVE_CHART = 20;
const BELOW_CHART = 16;
const CHART_HEIGHT = ABOVE_CHART + FRAME.height + BELOW_CHART;
const BODY = { size: 9.5 };

function drawHistory(doc: Document, { points, target }: Series, allNotes: Note[], say: Wording) {
  const t = VISIT_TEXT[say.language];
  const notes = notesNear(allNotes, points);
  const noteDates = notes.map(({ date }) => date);
  const layout = layoutChart(points.filter(isNumeric), FRAME, { target, noteDates });
  keepRoom(doc, CHART_HEIGHT);
  const top = doc.y;
  drawChart(doc, layout, FRAME, [doc.page.margins.left + AXIS_WIDTH, top + ABOVE_CHART], say);
  doc.y = top + CHART_HEIGHT;
  const legend = [layout.bands.length > 0 && t.band, target && t.targetLine];
  const keyed = notes.map(
    ({ date, text }, index) => `(${index + 1}) ${say.shortDate(date)}: ${oneLine(text)}`,
  );
  for (const line of [legend.filter(Boolean).join(' '), keyed.join('   ')])
    if (line) writeText(doc, line, { ...NOTE, size: 8 });
}

export function drawVisit({ content, locale }: { content: VisitContent; locale: string }) {
  const say = wordingFor(locale);
  const t = VISIT_TEXT[say.language];
  const { tests, notes, sections } = content;
  const [, , ...otherTitles] = say.t.columns;
  const unitOf = ({ inWords, unit }: Series, printed: { unit: string }) =>
    inWords ? printed.unit : unit;
  const doc = startDocument(t.title, content.subtitle, say);

  writeSection(doc, sections.questions);
  if (tests.length > 1) {
    writeHeading(doc, t.latestResults);
    const rows = tests.flatMap(({ series }) => {
      const point = shownPoint(series);
      if (!point) return [];
      const unit = unitOf(series, point.printed);
      return [resultRow(say.name(series), point, unit, say, say.shortDate(point.date))];
    });
    drawTable(doc, [...say.t.columns, t.date], [126, 124, 70, 69, 62], rows);
  }
  const drawn = new Set(
    tests.flatMap(({ series }) => (series.inWords ? [] : notesNear(notes, series.points))),
  );
  // One chart's own list of notes is enough, if it has them all.
  if (tests.length > 1 || drawn.size < notes.length) writeSection(doc, sections.notes);
  writeSection(doc, sections.untested);

  for (const { series, about, description } of tests) {
    const hasChart = !series.inWords;
    const lead = heightOfText(doc, `${about}\n${description}`, BODY);
    writeHeading(doc, say.name(series), lead + 70 + (hasChart ? CHART_HEIGHT : 0));
    if (about) writeText(doc, about, NOTE);
    writeText(doc, oneLine(description), BODY);
    if (hasChart) drawHistory(doc, series, notes, say);
    doc.y += 6;
    const rows = series.points
      .toReversed()
      .map((point) =>
        resultRow(say.shortDate(point.date), point, unitOf(series, point.printed), say, point.lab),
      );
    // Titled by its test, since a table may start or go on over the page.
    drawTable(
      doc,
      [t.date, oneLine(say.name(series)), ...otherTitles, t.lab],
      [62, 124, 66, 62, 137],
      rows,
    );
  }

  writeSection(doc, sections.labs);
  doc.y += 4;
  writeSources(doc, content.sources);
  return finishDocument(doc, say.t.footer);
}

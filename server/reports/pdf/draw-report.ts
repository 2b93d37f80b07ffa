import { isNumeric, isOutOfRange, trendOf } from '@govproc/core/studies';
import { finishDocument, writeText } from '../../platform/pdf/document';
import type { ReportContent } from '../compose-report';
import type { Finding } from '../findings';
import { wordingFor } from '../wording';
import { drawSmallCharts } from './draw-charts';
import { drawTable, resultRow } from './draw-table';
import { NOTE, startDocument, writeHeading, writeSection, writeSources } from './parts';

interface Printable extends ReportContent {
  findings: Finding[];
  subtitle: string;
  locale: string;
}

export function drawReport({
  sections,
  sources,
  findings,
  subtitle,
  locale,
}: Printable): Promise<Buffer> {
  const say = wordingFor(locale);
  const { t } = say;
  const doc = startDocument(t.title, subtitle, say);

  writeSection(doc, sections.outOfRange);
  const charted = findings.filter(
    ({ flag, history }) => history.some(isNumeric) && (isOutOfRange(flag) || trendOf(history)),
  );
  if (charted.length > 0) {
    writeHeading(doc, t.charts, 185);
    writeText(doc, t.legend, NOTE);
    doc.y += 6;
    drawSmallCharts(doc, charted, say);
  }
  writeSection(doc, sections.questions);
  writeHeading(doc, t.table);
  const rows = findings.map((finding) => resultRow(say.name(finding), finding, finding.unit, say));
  drawTable(doc, t.columns, [180, 96, 96, 87], rows);
  writeSection(doc, sections.changes);
  writeHeading(doc, t.sources);
  writeSources(doc, sources);
  return finishDocument(doc, t.footer);
}

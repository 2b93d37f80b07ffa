import { randomUUID } from 'node:crypto';
import type { Report } from '@govproc/core/reports';
import { discardFiles } from '../files';
import type { Context } from '../platform';
import { composeReport, type ReportContent, sectionsMarkdown } from './compose-report';
import type { Findings } from './findings';
import { drawers, savePdf } from './pdf/workers';
import { type Wording, wordingFor } from './wording';
import { type Asker, currentWriting } from './writings';

async function drawPdf(ctx: Context, found: Findings, content: ReportContent, say: Wording) {
  const { userId, date, lab } = found.study;
  const subtitle = [found.personName, say.t.study(say.date(date)), lab].filter(Boolean).join(' · ');
  const drawing = { ...content, findings: found.findings, subtitle, locale: say.locale };
  return savePdf(ctx, userId, `${say.t.fileName}-${date}`, await drawers.run('report', drawing));
}

export function writeReport(ctx: Context, asker: Asker, withPdf: boolean): Promise<Report> {
  const say = wordingFor(asker.locale);
  return currentWriting(ctx, 'report', asker, {
    serves: ({ pdfKey }) => !withPdf || pdfKey !== undefined,
    async write(found, common) {
      const content = composeReport(found.findings, say);
      return {
        ...common,
        id: randomUUID(),
        userId: asker.userId,
        text: sectionsMarkdown(Object.values(content.sections), say),
        sources: content.sources,
        pdfKey: withPdf ? await drawPdf(ctx, found, content, say) : undefined,
      };
    },
    discard: ({ pdfKey }) => discardFiles(ctx, pdfKey ? [{ fileKey: pdfKey }] : []),
  });
}

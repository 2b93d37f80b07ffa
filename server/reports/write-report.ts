import { randomUUID } from 'node:crypto';
import type { Report } from '@govproc/core/reports';
import { discardFiles, saveFile } from '../files';
import { type Context, MINUTE } from '../platform';
import { createWorkerPool } from '../platform/workers';
import { composeReport, type ReportContent, reportMarkdown } from './compose-report';
import type { Findings } from './findings';
import type tasks from './pdf/report.worker';
import { type Wording, wordingFor } from './wording';
import { type Asker, currentWriting } from './writings';

const workers = createWorkerPool<typeof tasks>({
  file: new URL('./pdf/report.worker', import.meta.url),
  timeLimitMs: 2 * MINUTE,
});

async function savePdf(ctx: Context, found: Findings, content: ReportContent, say: Wording) {
  const { userId, date, lab } = found.study;
  const { fullName } = await ctx.db
    .selectFrom('users')
    .select('fullName')
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  const subtitle = [fullName, say.t.study(say.date(date)), lab].filter(Boolean).join(' · ');
  const drawing = { ...content, findings: found.findings, subtitle, locale: say.locale };
  const { fileKey } = await saveFile(ctx, {
    ownerId: userId,
    agencyId: null,
    name: `${say.t.fileName}-${date}.pdf`,
    mime: 'application/pdf',
    bytes: await workers.run('draw', drawing),
  });
  return fileKey;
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
        text: reportMarkdown(content, say),
        sources: content.sources,
        pdfKey: withPdf ? await savePdf(ctx, found, content, say) : undefined,
      };
    },
    discard: ({ pdfKey }) => discardFiles(ctx, pdfKey ? [{ fileKey: pdfKey }] : []),
  });
}

import { randomUUID } from 'node:crypto';
import type { Report } from '@govproc/core/reports';
import { discardFiles, saveFile } from '../files';
import { type Context, MINUTE } from '../platform';
import { createWorkerPool } from '../platform/workers';
import { composeReport, reportMarkdown } from './compose-report';
import type tasks from './pdf/report.worker';
import { wordingFor } from './wording';
import { type Asker, currentWriting } from './writings';

const workers = createWorkerPool<typeof tasks>({
  file: new URL('./pdf/report.worker', import.meta.url),
  timeLimitMs: 2 * MINUTE,
  size: 2,
});

export function writeReport(ctx: Context, asker: Asker): Promise<Report> {
  const { userId, locale } = asker;
  const say = wordingFor(locale);
  return currentWriting(ctx, 'report', asker, {
    async write({ study: { date, lab }, findings }, common) {
      const content = composeReport(findings, say);
      const { fullName } = await ctx.db
        .selectFrom('users')
        .select('fullName')
        .where('id', '=', userId)
        .executeTakeFirstOrThrow();
      const subtitle = [fullName, say.t.study(say.date(date)), lab].filter(Boolean).join(' · ');
      const { fileKey } = await saveFile(ctx, {
        ownerId: userId,
        agencyId: null,
        name: `${say.t.fileName}-${date}.pdf`,
        mime: 'application/pdf',
        bytes: await workers.run('draw', { ...content, findings, subtitle, locale }),
      });
      const text = reportMarkdown(content, say);
      return {
        ...common,
        id: randomUUID(),
        userId,
        text,
        sources: content.sources,
        pdfKey: fileKey,
      };
    },
    discard: ({ pdfKey }) => discardFiles(ctx, [{ fileKey: pdfKey }]),
  });
}

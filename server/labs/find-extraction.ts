import {
  type ExtractedReport,
  type Extraction,
  NO_QUESTIONS,
  NOBODY,
} from '@govproc/core/extraction';
import { UNRECORDED } from '@govproc/core/studies';
import { type Context, notFound } from '../platform';
import { NOTHING_LEFT_OUT, reportOf } from './studies';
import { fileKeysOf } from './tables';

/** Up to release 0.2.0, a report was one study. */
function storedReport(json: string): ExtractedReport {
  const report: Omit<ExtractedReport, 'studies'> & Partial<ExtractedReport> = JSON.parse(json);
  if (report.studies) return { ...report, studies: report.studies };
  const values = report.values.map((value) => ({
    ...UNRECORDED,
    ...NO_QUESTIONS,
    ...value,
    rangeChoices: value.rangeChoices.map((choice) => ({ ...UNRECORDED, ...choice })),
  }));
  const { date, dateChoices, lab, unreadPages, unreadTests } = report;
  const study = { date, dateChoices, dateDoubt: null, lab, patient: NOBODY, values };
  return reportOf({ studies: [study], leftOut: NOTHING_LEFT_OUT, unreadPages, unreadTests });
}

export async function ownExtraction(ctx: Context, userId: string, id: string): Promise<Extraction> {
  const row = await ctx.db
    .selectFrom('extractions')
    .selectAll()
    .where('id', '=', id)
    .where('userId', '=', userId)
    .executeTakeFirstOrThrow(() => notFound('Extraction'));
  const { status, pagesRead, pageCount, failure } = row;
  const earlier = ctx.db
    .selectFrom('extractions')
    .select('id')
    .where('status', '=', 'queued')
    .where('queuedAt', '<', row.queuedAt);
  return {
    id,
    status,
    pagesRead,
    pageCount,
    failure,
    fileKeys: fileKeysOf(row),
    ahead: status === 'queued' ? (await earlier.execute()).length : 0,
    report: row.report === null ? null : storedReport(row.report),
  };
}

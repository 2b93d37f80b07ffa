import type { visitRequestSchema, VisitSummary } from '@govproc/core/reports';
import { HISTORY_POINTS } from '@govproc/core/studies';
import type { z } from 'zod';
import { discardFiles, eraseFiles } from '../../files';
import { describePerson, findSeries, notesOf, personOf } from '../../health';
import { ApiError, type Context, notFound, timestamp } from '../../platform';
import { sectionsMarkdown } from '../compose-report';
import { drawers, savePdf } from '../pdf/workers';
import { wordingFor } from '../wording';
import { checkQuoted, holdPdf } from '../writings';
import { composeVisit, spokenSections, type VisitContent } from './compose-visit';
import { VISIT_TEXT } from './text';

type Wanted = z.output<typeof visitRequestSchema> & { locale: string };

/** Each is made for one download, so only an account's newest stay. */
const KEPT_PDFS = 10;

async function gather(ctx: Context, userId: string, wanted: Wanted) {
  const person = personOf(userId, wanted.patientId);
  const keys = [...new Set(wanted.keys)];
  const { from, to } = wanted;
  const found = await findSeries(ctx, person, keys, { from, to, most: HISTORY_POINTS });
  const absent = keys.filter((key) => !found.some((one) => one.key === key));
  const untested = await findSeries(ctx, person, absent, { most: 1 });
  if (untested.length < absent.length) throw notFound('Series');
  if (found.length === 0)
    throw new ApiError(422, 'empty_period', 'None of these tests has a result in this period');
  const notes = await notesOf(ctx, person);
  return {
    patient: await describePerson(ctx, person),
    series: found.sort((a, b) => keys.indexOf(a.key) - keys.indexOf(b.key)),
    untested,
    notes: notes.filter(({ date }) => date >= (from ?? date) && date <= (to ?? date)),
    questions: wanted.questions,
  };
}

/** It is stored as a writing, so deleting any study that it quotes erases it. */
async function keep(tx: Context, userId: string, { tests }: VisitContent, pdfKey: string) {
  const ids = [
    ...new Set(tests.flatMap(({ series }) => series.points.map(({ studyId }) => studyId))),
  ];
  await checkQuoted(tx, userId, ids);
  const earlier = await tx.db
    .selectFrom('study_writings')
    .select('key')
    .where('userId', '=', userId)
    .where('key', 'like', 'visit:%')
    .orderBy('key', 'desc')
    .execute();
  for (const { key } of earlier.slice(KEPT_PDFS - 1)) {
    await tx.db.deleteFrom('study_writings').where('key', '=', key).execute();
    await eraseFiles(tx, key);
  }
  const key = `visit:${timestamp(tx)}:${pdfKey}`;
  await tx.db
    .insertInto('study_writings')
    .values({ key, userId, studyIds: ids.join(' '), fingerprint: '', body: '{}' })
    .execute();
  await holdPdf(tx, key, userId, pdfKey);
}

export async function writeVisitSummary(
  ctx: Context,
  userId: string,
  wanted: Wanted,
): Promise<VisitSummary> {
  const { locale } = wanted;
  const say = wordingFor(locale);
  const content = composeVisit(await gather(ctx, userId, wanted), say);
  const text = sectionsMarkdown(spokenSections(content, say), say);
  const summary = { text, locale, educational: true as const, sources: content.sources };
  if (!wanted.pdf) return summary;

  const bytes = await drawers.run('visit', { content, locale });
  const pdfKey = await savePdf(ctx, userId, VISIT_TEXT[say.language].fileName, bytes);
  try {
    await ctx.transaction((tx) => keep(tx, userId, content, pdfKey));
  } catch (error) {
    await discardFiles(ctx, [{ fileKey: pdfKey }]);
    throw error;
  }
  return { ...summary, pdfKey };
}

import { buildSeries, createPlacer, type Placer, type StudyResults } from '@govproc/core/series';
import { type Series, type Study, type StudyValue, UNRECORDED } from '@govproc/core/studies';
import { z } from 'zod';
import { type Context, notFound, pageOf, type pageQuery, readCursor } from '../platform';
import { readProfile } from './profile';
import type { StudyRow } from './tables';

export const studiesOf = (ctx: Context, userId: string) =>
  ctx.db.selectFrom('studies').where('userId', '=', userId);

export const fileKeysOf = (row: StudyRow) => JSON.parse(row.fileKeys) as string[];

export function resultsOf({ id, date, lab, results }: StudyRow): StudyResults {
  const stored = JSON.parse(results) as StudyValue[];
  const values = stored.map((value) =>
    value.mark === undefined ? { ...value, ...UNRECORDED } : value,
  );
  return { id, date, lab, values };
}

export function presentStudy(row: StudyRow, placeOf: Placer): Study {
  const { userId, revision, createdAt, updatedAt } = row;
  const study = resultsOf(row);
  const fileKeys = fileKeysOf(row);
  const seriesKeys = study.values.map((printed) =>
    printed.value === null ? null : placeOf(printed, row.lab).key,
  );
  return {
    ...study,
    userId,
    fileKey: fileKeys[0] ?? null,
    fileKeys,
    seriesKeys,
    revision,
    createdAt,
    updatedAt,
  };
}

export function ownStudyRow(ctx: Context, userId: string, id: string): Promise<StudyRow> {
  return studiesOf(ctx, userId)
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('Study'));
}

export async function placerFor(ctx: Context, userId: string): Promise<Placer> {
  return createPlacer((await readProfile(ctx, userId)).choices);
}

export async function ownStudy(ctx: Context, userId: string, id: string): Promise<Study> {
  return presentStudy(await ownStudyRow(ctx, userId, id), await placerFor(ctx, userId));
}

/** Oldest first, the order in which series are built. */
export async function allStudies(ctx: Context, userId: string): Promise<StudyResults[]> {
  const rows = await studiesOf(ctx, userId)
    .selectAll()
    .orderBy('date')
    .orderBy('position')
    .execute();
  return rows.map(resultsOf);
}

export async function allSeries(ctx: Context, userId: string): Promise<Series[]> {
  return buildSeries(await allStudies(ctx, userId), (await readProfile(ctx, userId)).choices);
}

/** Newest first. */
export async function listStudies(
  ctx: Context,
  userId: string,
  { cursor, limit }: z.output<typeof pageQuery>,
) {
  const after = readCursor(cursor, z.tuple([z.iso.date(), z.int32()]));
  const rows = await studiesOf(ctx, userId)
    .selectAll()
    .$call((query) =>
      after
        ? query.where((row) => row(row.refTuple('date', 'position'), '<', row.tuple(...after)))
        : query,
    )
    .orderBy('date', 'desc')
    .orderBy('position', 'desc')
    .limit(limit + 1)
    .execute();
  const { items, nextCursor } = pageOf(rows, limit, (row) => [row.date, row.position]);
  const placeOf = await placerFor(ctx, userId);
  return { items: items.map((row) => presentStudy(row, placeOf)), nextCursor };
}

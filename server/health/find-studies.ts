import { createPlacer, type Placer, summarise } from '@govproc/core/series';
import type { Study } from '@govproc/core/studies';
import { z } from 'zod';
import { type Context, inBatches, notFound, pageOf, type pageQuery, readCursor } from '../platform';
import { type Person, personOf, readChoices } from './profile';
import { resultsOf } from './stored-results';
import type { StudyRow } from './tables';

/** How many results are read or written before other requests get a turn. */
const RESULTS_A_BATCH = 1000;
/** A page of studies ends early once it has this many results. */
const RESULTS_A_PAGE = 10_000;

export const studiesOf = (ctx: Context, userId: string) =>
  ctx.db.selectFrom('studies').where('userId', '=', userId);

export const studiesAbout = (ctx: Context, { userId, patientId }: Person) =>
  studiesOf(ctx, userId).where('patientId', '=', patientId);

export const fileKeysOf = (row: StudyRow) => JSON.parse(row.fileKeys) as string[];

type Sized = Pick<StudyRow, 'resultCount'>;

/** Cuts studies into runs of about `most` results. */
export function runsOf<Row extends Sized>(rows: Row[], most: number): Row[][] {
  const runs: Row[][] = [];
  let size = Infinity;
  for (const row of rows) {
    if (size >= most) {
      runs.push([]);
      size = 0;
    }
    runs.at(-1)?.push(row);
    size += row.resultCount;
  }
  return runs;
}

/** Goes through studies a few at a time, so that other requests are answered in between. */
export async function* fewAtATime<Row extends Sized>(rows: Row[]): AsyncGenerator<Row[]> {
  for await (const runs of inBatches(runsOf(rows, RESULTS_A_BATCH), 1)) yield* runs;
}

/** The whole rows of studies that were listed without their results, oldest first. */
export function wholeRows(ctx: Context, listed: { id: string }[]): Promise<StudyRow[]> {
  const ids = listed.map(({ id }) => id);
  return ctx.db
    .selectFrom('studies')
    .selectAll()
    .where('id', 'in', ids)
    .orderBy('date')
    .orderBy('position')
    .execute();
}

export function presentStudy(row: StudyRow, placeOf: Placer): Study {
  const { userId, patientId, revision, createdAt, updatedAt } = row;
  const study = resultsOf(row);
  const fileKeys = fileKeysOf(row);
  return {
    ...study,
    ...summarise(study, placeOf),
    userId,
    patientId: patientId || null,
    fileKey: fileKeys[0] ?? null,
    fileKeys,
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

export async function placerFor(ctx: Context, person: Person): Promise<Placer> {
  return createPlacer(await readChoices(ctx, person));
}

export async function ownStudy(ctx: Context, userId: string, id: string): Promise<Study> {
  const row = await ownStudyRow(ctx, userId, id);
  return presentStudy(row, await placerFor(ctx, row));
}

const listing = (ctx: Context, person: Person) =>
  studiesAbout(ctx, person).select(['id', 'date', 'position', 'resultCount']);

/** Oldest first, the order in which series are built. */
export const listAll = (ctx: Context, person: Person) =>
  listing(ctx, person).orderBy('date').orderBy('position').execute();

async function readWhole<Item>(
  ctx: Context,
  listed: (Sized & { id: string })[],
  present: (row: StudyRow) => Item,
): Promise<Item[]> {
  const items: Item[] = [];
  for await (const some of fewAtATime(listed))
    items.push(...(await wholeRows(ctx, some)).map(present));
  return items;
}

export async function allStudyRows(ctx: Context, person: Person): Promise<StudyRow[]> {
  return readWhole(ctx, await listAll(ctx, person), (row) => row);
}

/** A person's studies of the given days, oldest first. */
export async function studiesOnDays(
  ctx: Context,
  userId: string,
  patientId: string | null | undefined,
  dates: string[],
): Promise<Study[]> {
  const person = personOf(userId, patientId);
  const placeOf = await placerFor(ctx, person);
  const days = new Set(dates);
  const wanted = (await listAll(ctx, person)).filter(({ date }) => days.has(date));
  return readWhole(ctx, wanted, (row) => presentStudy(row, placeOf));
}

/** Newest first. */
export async function listStudies(
  ctx: Context,
  person: Person,
  { cursor, limit }: z.output<typeof pageQuery>,
) {
  const placeOf = await placerFor(ctx, person);
  const after = readCursor(cursor, z.tuple([z.iso.date(), z.int32()]));
  const listed = await listing(ctx, person)
    .$call((query) =>
      after
        ? query.where((row) => row(row.refTuple('date', 'position'), '<', row.tuple(...after)))
        : query,
    )
    .orderBy('date', 'desc')
    .orderBy('position', 'desc')
    .limit(limit + 1)
    .execute();
  const fitting = Math.min(limit, runsOf(listed, RESULTS_A_PAGE)[0]?.length ?? limit);
  const { items, nextCursor } = pageOf(listed, fitting, (row) => [row.date, row.position]);
  const studies = await readWhole(ctx, items.toReversed(), (row) => presentStudy(row, placeOf));
  return { items: studies.reverse(), nextCursor };
}

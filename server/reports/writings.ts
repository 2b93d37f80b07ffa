import { languageOf } from '@govproc/core/language';
import type { Reading, Report } from '@govproc/core/reports';
import { eraseFiles, holdFiles } from '../files';
import { lockProfile } from '../health';
import { type Context, notFound, perServer, takingTurns, timestamp } from '../platform';
import { EDITION, type Findings, gatherFindings } from './findings';

interface Kinds {
  reading: Reading;
  report: Report;
}

export interface Asker {
  userId: string;
  studyId: string;
  locale: string;
}

const keyOf = (kind: keyof Kinds, { studyId, locale }: Asker) =>
  `${kind}:${studyId}:${languageOf(locale)}`;

const turns = perServer(takingTurns);

async function lookUp<Kind extends keyof Kinds>(ctx: Context, kind: Kind, asker: Asker) {
  const found = await gatherFindings(ctx, asker.userId, asker.studyId);
  const row = await ctx.db
    .selectFrom('study_writings')
    .selectAll()
    .where('key', '=', keyOf(kind, asker))
    .executeTakeFirst();
  const stored = row && {
    ...(JSON.parse(row.body) as Kinds[Kind]),
    outdated: row.fingerprint !== found.fingerprint,
  };
  return { found, stored, isOfEarlierEdition: row && !row.fingerprint.startsWith(EDITION) };
}

/** The last one written, even if outdated. One that an earlier release judged is written again. */
export async function storedWriting<Kind extends keyof Kinds>(
  ctx: Context,
  kind: Kind,
  asker: Asker,
  rewrite: (stored: Kinds[Kind]) => Promise<Kinds[Kind]>,
): Promise<Kinds[Kind]> {
  const { stored, isOfEarlierEdition } = await lookUp(ctx, kind, asker);
  if (!stored) throw notFound(kind === 'reading' ? 'Reading' : 'Report');
  return isOfEarlierEdition ? rewrite(stored) : stored;
}

/** A study deleted while something was being written must not live on in it. */
export async function checkQuoted(tx: Context, userId: string, ids: string[]): Promise<void> {
  await lockProfile(tx, userId);
  const existing = await tx.db.selectFrom('studies').select('id').where('id', 'in', ids).execute();
  if (existing.length < ids.length) throw notFound('Study');
}

export const holdPdf = (tx: Context, holder: string, personId: string, pdfKey: string) =>
  holdFiles(tx, { holder, personId, agencyId: null, shared: false }, [pdfKey]);

async function keep(tx: Context, key: string, found: Findings, writing: Reading | Report) {
  const {
    study: { id, userId },
    findings,
    fingerprint,
  } = found;
  const quoted = findings.flatMap(({ history }) => history.map(({ studyId }) => studyId));
  const ids = [...new Set([id, ...quoted])];
  await checkQuoted(tx, userId, ids);

  const content = { studyIds: ids.join(' '), fingerprint, body: JSON.stringify(writing) };
  await tx.db
    .insertInto('study_writings')
    .values({ key, userId, ...content })
    .onConflict((conflict) => conflict.column('key').doUpdateSet(content))
    .execute();
  if (!('sources' in writing)) return;
  await eraseFiles(tx, key);
  if (writing.pdfKey) await holdPdf(tx, key, userId, writing.pdfKey);
}

type Common = Pick<Reading, 'studyId' | 'locale' | 'educational' | 'outdated' | 'createdAt'>;

interface Writer<Writing> {
  write: (found: Findings, common: Common) => Promise<Writing>;
  /** Whether one that is not outdated still serves. */
  serves?: (stored: Writing, found: Findings) => boolean;
  /** Undoes `write` when its result cannot be kept. */
  discard?: (writing: Writing) => Promise<void>;
}

/** The stored writing while it is current, or else a new one in its place. */
export function currentWriting<Kind extends keyof Kinds>(
  ctx: Context,
  kind: Kind,
  asker: Asker,
  { write, serves = () => true, discard }: Writer<Kinds[Kind]>,
): Promise<Kinds[Kind]> {
  const { userId, studyId, locale } = asker;
  const key = keyOf(kind, asker);
  return turns(ctx)(`${userId} ${key}`, async () => {
    const { found, stored } = await lookUp(ctx, kind, asker);
    if (stored?.locale === locale && !stored.outdated && serves(stored, found)) return stored;

    const createdAt = timestamp(ctx);
    const writing = await write(found, {
      studyId,
      locale,
      createdAt,
      educational: true,
      outdated: false,
    });
    try {
      await ctx.transaction((tx) => keep(tx, key, found, writing));
    } catch (error) {
      await discard?.(writing);
      throw error;
    }
    return writing;
  });
}

/** Erases what was written about a study, and whatever quotes its values. */
export async function eraseWritings(tx: Context, studyId: string): Promise<void> {
  const erased = await tx.db
    .deleteFrom('study_writings')
    .where('userId', '=', tx.db.selectFrom('studies').select('userId').where('id', '=', studyId))
    .where('studyIds', 'like', `%${studyId}%`)
    .returning('key')
    .execute();
  for (const { key } of erased) await eraseFiles(tx, key);
}

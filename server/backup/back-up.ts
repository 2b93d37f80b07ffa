import { createWriteStream } from 'node:fs';
import { readdir } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';
import { createGzip } from 'node:zlib';
import { hashPassword } from '../accounts';
import { OperatorError, timestamp, type Context } from '../platform';
import { version } from '../platform/package-root';
import { makeFolder, writeDurably } from '../platform/store/folder';
import { openVault } from '../vault';
import { backupAt, readWhole, type Manifest, type Progress } from './layout';
import { listTables, readRows } from './tables';

const MOST_PASSES = 10;

/** JSON leaves these two as they are, and some line readers break at them. */
const asLine = (rows: unknown) =>
  `${JSON.stringify(rows).replaceAll('\u2028', '\\u2028').replaceAll('\u2029', '\\u2029')}\n`;

/** All tables as of one moment, while the server goes on writing. */
function copyTables({ db, dialect }: Context, folder: string, progress: Progress) {
  const snapshot =
    dialect === 'postgres'
      ? db.transaction().setIsolationLevel('repeatable read')
      : db.transaction();
  return snapshot.execute(async (db) => {
    const tables = await listTables({ db, dialect });
    const applied = await db.selectFrom('schema_versions').selectAll().execute();
    const rowCounts: Manifest['rowCounts'] = {};
    let done = 0;
    for (const table of tables.filter((name) => name !== 'schema_versions')) {
      const before = done;
      await pipeline(
        async function* () {
          for await (const rows of readRows({ db, dialect }, table)) {
            progress('Records', (done += rows.length));
            yield asLine(rows);
          }
        },
        createGzip({ level: 3 }),
        createWriteStream(backupAt(folder).tableFile(table), { mode: 0o600, flush: true }),
      );
      rowCounts[table] = done - before;
    }
    return {
      rowCounts,
      versions: Object.fromEntries(applied.map((row) => [row.domain, row.version])),
    };
  });
}

/** Copies the files that the copied tables list, except those in `copied`, which it keeps current. */
async function copyFiles(
  ctx: Context,
  folder: string,
  total: number | undefined,
  copied: Set<string>,
  progress: Progress,
) {
  const backup = backupAt(folder);
  const unlisted = new Set(copied);
  const missing = { absentFiles: [] as string[], lostFiles: [] as string[], wasErased: false };
  await backup.forEachFile(total, progress, async (file) => {
    const { fileKey, looseSince } = file;
    if (unlisted.delete(fileKey)) return;
    const bytes = await readWhole(ctx.store, file);
    if (bytes) {
      await backup.files.put(fileKey, bytes);
      copied.add(fileKey);
      return;
    }
    missing.absentFiles.push(fileKey);
    if (looseSince) return;
    const now = ctx.db.selectFrom('files').select('fileKey').where('fileKey', '=', fileKey);
    if (await now.executeTakeFirst()) missing.lostFiles.push(fileKey);
    else missing.wasErased = true;
  });
  for (const fileKey of unlisted) {
    await backup.files.delete(fileKey);
    copied.delete(fileKey);
  }
  return missing;
}

/**
 * A record that is erased between the two steps would be restored without its files. So the tables
 * are then copied again, which leaves only the files that arrived meanwhile to copy.
 */
async function copyAll(ctx: Context, folder: string, progress: Progress) {
  const copied = new Set<string>();
  for (let pass = 0; pass < MOST_PASSES; pass++) {
    const createdAt = timestamp(ctx);
    const tables = await copyTables(ctx, folder, progress);
    const { wasErased, ...files } = await copyFiles(
      ctx,
      folder,
      tables.rowCounts.files,
      copied,
      progress,
    );
    if (!wasErased) return { createdAt, ...tables, ...files };
  }
  throw new OperatorError(
    'Records kept being erased while they were copied. Empty the folder and try again.',
  );
}

/** Copies records, files and signing keys. `lostFiles` are held by a record but not whole in the store. */
export async function backUp(ctx: Context, folder: string, progress: Progress) {
  if (!(await listTables(ctx)).includes('schema_versions'))
    throw new OperatorError('The database is empty');
  // A backup made under another secret than the server's could never be opened.
  await openVault(ctx);
  await makeFolder(folder);
  if ((await readdir(folder)).length > 0) throw new OperatorError(`${folder} is not empty`);
  const { lostFiles, ...contents } = await copyAll(ctx, folder, progress);
  const keysSecretHash = await hashPassword(ctx.keysSecret);
  const manifest: Manifest = { format: 1, release: version, ...contents, keysSecretHash };

  const backup = backupAt(folder);
  // A secret that the operator set is theirs to keep apart from the keys that it opens.
  if (!ctx.config.KEYS_SECRET) await writeDurably(backup.keysSecretFile, `${ctx.keysSecret}\n`);
  await writeDurably(backup.manifestFile, `${JSON.stringify(manifest, null, 2)}\n`);
  return { manifest, lostFiles };
}

import { readFile } from 'node:fs/promises';
import { sql } from 'kysely';
import { matchesPassword } from '../accounts';
import { discardFiles } from '../files';
import { OperatorError, type Context } from '../platform';
import { checkVersions, migrate } from '../platform/db/migrate';
import { errorCode } from '../platform/errors';
import { keysSecretFile } from '../platform/open';
import { writeDurably } from '../platform/store/folder';
import { backupAt, manifestSchema, readWhole, type Manifest, type Progress } from './layout';
import { advanceSerialKeys, listTables, writeRows } from './tables';

type Backup = ReturnType<typeof backupAt>;

const damaged = (part: string) => new OperatorError(`The backup is damaged at ${part}`);

async function readManifest({ manifestFile }: Backup) {
  try {
    return manifestSchema.parse(JSON.parse(await readFile(manifestFile, 'utf8')));
  } catch {
    throw new OperatorError(
      `Cannot read ${manifestFile}: this is no finished backup of this or an earlier release`,
    );
  }
}

async function findKeysSecret({ config }: Context, backup: Backup, { keysSecretHash }: Manifest) {
  const carried = (await readFile(backup.keysSecretFile, 'utf8').catch(() => '')).trim();
  const secret = config.KEYS_SECRET ?? carried;
  if (await matchesPassword(keysSecretHash, secret)) return secret;
  const where = carried
    ? `the text in ${backup.keysSecretFile}`
    : 'that of the server that was backed up';
  throw new OperatorError(`KEYS_SECRET: To open the backup’s signing keys, set it to ${where}`);
}

async function loadTables(
  tx: Context,
  backup: Backup,
  { rowCounts }: Manifest,
  progress: Progress,
) {
  const total = Object.values(rowCounts).reduce((sum, count) => sum + count, 0);
  let done = 0;
  for (const table of (await listTables(tx)).filter((name) => name !== 'schema_versions')) {
    const before = done;
    try {
      for await (const rows of backup.rowsOf(table)) {
        await writeRows(tx, table, rows);
        progress('Records', (done += rows.length), total);
      }
    } catch (error) {
      const unreadable =
        error instanceof SyntaxError || /^(Z_|ENOENT)/.test(errorCode(error) ?? '');
      throw unreadable ? damaged(backup.tableFile(table)) : error;
    }
    if (done - before !== rowCounts[table]) throw damaged(backup.tableFile(table));
  }
}

/** Fills an empty installation, of either kind. Its records arrive all at once or not at all. */
export async function restore(ctx: Context, folder: string, progress: Progress): Promise<Manifest> {
  const backup = backupAt(folder);
  const manifest = await readManifest(backup);
  checkVersions(ctx, manifest.versions);
  if ((await listTables(ctx)).length > 0) {
    throw new OperatorError('The database is not empty. Restore into a new DATA_DIR or database.');
  }
  const secret = await findKeysSecret(ctx, backup, manifest);
  if (!ctx.config.KEYS_SECRET) await writeDurably(keysSecretFile(ctx.config), `${secret}\n`);

  const absent = new Set(manifest.absentFiles);
  await backup.forEachFile(manifest.rowCounts.files, progress, async (file) => {
    if (absent.has(file.fileKey)) return;
    const bytes = await readWhole(backup.files, file);
    if (!bytes) throw damaged(`the file ${file.fileKey}`);
    await ctx.store.put(file.fileKey, bytes);
  });

  await ctx.transaction(async (tx) => {
    // The rows fit the tables of the release that wrote them; later migrations then apply as usual.
    await migrate(tx, manifest.versions);
    await loadTables(tx, backup, manifest, progress);
    await advanceSerialKeys(tx);
    await migrate(tx);
    await discardFiles(
      tx,
      manifest.absentFiles.map((fileKey) => ({ fileKey })),
    );
  });
  if (ctx.dialect === 'postgres') {
    const tables = (await listTables(ctx)).map((table) => sql.id(table));
    await sql`analyze ${sql.join(tables)}`.execute(ctx.db);
  }
  return manifest;
}

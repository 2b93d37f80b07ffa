import { createWriteStream } from 'node:fs';
import { mkdir, readdir } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';
import { createGzip } from 'node:zlib';
import { hashPassword } from '../accounts';
import { readFileBytes } from '../files';
import { ApiError, OperatorError, timestamp, type Context } from '../platform';
import { version } from '../platform/package-root';
import { writeDurably } from '../platform/store/folder';
import { backupAt, type Manifest, type Progress } from './layout';
import { listTables, readRows } from './tables';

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
    if (!tables.includes('schema_versions')) throw new OperatorError('The database is empty');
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

/** Copies records, files and signing keys. `lostFiles` are held by a record but not in the store. */
export async function backUp(ctx: Context, folder: string, progress: Progress) {
  await mkdir(folder, { recursive: true, mode: 0o700 });
  if ((await readdir(folder)).length > 0) throw new OperatorError(`${folder} is not empty`);
  const backup = backupAt(folder);
  const manifest: Manifest = {
    format: 1,
    release: version,
    createdAt: timestamp(ctx),
    ...(await copyTables(ctx, folder, progress)),
    keysSecretHash: await hashPassword(ctx.keysSecret),
    absentFiles: [],
  };

  const lostFiles: string[] = [];
  await backup.forEachFile(manifest.rowCounts.files, progress, async ({ fileKey, looseSince }) => {
    try {
      await backup.files.put(fileKey, await readFileBytes(ctx, fileKey));
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      manifest.absentFiles.push(fileKey);
      const now = ctx.db.selectFrom('files').select('fileKey').where('fileKey', '=', fileKey);
      if (!looseSince && (await now.executeTakeFirst())) lostFiles.push(fileKey);
    }
  });

  // A secret that the operator set is theirs to keep apart from the keys that it opens.
  if (!ctx.config.KEYS_SECRET) await writeDurably(backup.keysSecretFile, `${ctx.keysSecret}\n`);
  await writeDurably(backup.manifestFile, `${JSON.stringify(manifest, null, 2)}\n`);
  return { manifest, lostFiles };
}

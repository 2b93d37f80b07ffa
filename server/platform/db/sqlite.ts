import { chmodSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import type Sqlite from 'better-sqlite3';
import { Kysely, SqliteDialect } from 'kysely';
import { LRUCache } from 'lru-cache';
import type { Db } from '.';
import type { Config } from '../config';
import { errorCode, OperatorError } from '../errors';

// Version 12 needs an install script, which npm 12 does not run. Version 13 needs none, but it
// crashes without Node-API 10, which Node 20 lacks and every Node that runs npm 12 has.
const Database: typeof Sqlite = createRequire(import.meta.url)(
  Number(process.versions.napi) >= 10 ? 'better-sqlite3-13' : 'better-sqlite3',
);

export const sqliteFile = ({ DATA_DIR }: Config) => join(DATA_DIR, 'govproc.sqlite');

/** Kysely compiles a statement for every query, which costs more than running most of them. */
class StatementKeepingDatabase extends Database {
  private readonly statements = new LRUCache<string, Sqlite.Statement>({
    max: 300,
    memoMethod: (source) => super.prepare(source),
  });

  override prepare(source: string) {
    return this.statements.memo(source) as never;
  }
}

export function openSqlite(config: Config): Db {
  const file = config.memory ? ':memory:' : sqliteFile(config);
  try {
    const database = new StatementKeepingDatabase(file);
    if (!config.memory) chmodSync(file, 0o600);
    database.pragma('journal_mode = WAL');
    // A reopened WAL file falls back to NORMAL, which can lose the last commits in a power cut.
    database.pragma('synchronous = FULL');
    // Erased rows must not linger in free pages.
    database.pragma('secure_delete = ON');
    // From here only a checkpoint waits, for a backup's reading, and it stalls every request.
    database.pragma('busy_timeout = 100');
    return new Kysely({ dialect: new SqliteDialect({ database }) });
  } catch (error) {
    if (!(error instanceof Database.SqliteError)) throw error;
    throw new OperatorError(`DATA_DIR: Cannot open ${file} (${error.message})`);
  }
}

/**
 * Keeps a second server off the folder, since the two would not hear each other's events. The
 * operating system drops the lock when the process ends, however it ends. Returns its release.
 */
export function claimDataFolder({ DATA_DIR }: Config): () => void {
  const lock = new Database(join(DATA_DIR, 'server.lock'), { timeout: 0 });
  try {
    lock.exec('pragma journal_mode = memory; begin exclusive');
    return () => lock.close();
  } catch (error) {
    lock.close();
    if (errorCode(error) !== 'SQLITE_BUSY') throw error;
    throw new OperatorError(
      `DATA_DIR: Another server is using ${DATA_DIR}. Several processes need DATABASE_URL.`,
    );
  }
}

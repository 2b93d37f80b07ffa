import { join } from 'node:path';
import Database from 'better-sqlite3';
import { Kysely, SqliteDialect } from 'kysely';
import type { Db } from '.';
import type { Config } from '../config';

export const sqliteFile = ({ DATA_DIR }: Config) => join(DATA_DIR, 'govproc.sqlite');

export function openSqlite(config: Config): Db {
  const database = new Database(config.memory ? ':memory:' : sqliteFile(config));
  database.pragma('journal_mode = WAL');
  // A reopened WAL file falls back to NORMAL, which can lose the last commits in a power cut.
  database.pragma('synchronous = FULL');
  // Erased rows must not linger in free pages.
  database.pragma('secure_delete = ON');
  return new Kysely({ dialect: new SqliteDialect({ database }) });
}

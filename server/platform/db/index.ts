import type { Kysely } from 'kysely';
import type { Config } from '../config';
import type { PlatformTables } from '../tables';

/**
 * Every table. A domain adds its own with `declare module '../platform/db'`.
 *
 * Columns are `text` (also ISO times, JSON and base64), `integer` (also 0 or 1 for flags) and
 * `double precision`: those read back the same from both databases, and backups carry them across.
 */
// eslint-disable-next-line @typescript-eslint/no-empty-object-type
export interface Tables extends PlatformTables {}

export type Db = Kysely<Tables>;
export type Dialect = 'sqlite' | 'postgres';

export interface Database {
  db: Db;
  dialect: Dialect;
}

export async function openDatabase(config: Config): Promise<Database> {
  if (config.DATABASE_URL && !config.memory) {
    const { openPostgres } = await import('./postgres');
    return { db: await openPostgres(config), dialect: 'postgres' };
  }
  const { openSqlite } = await import('./sqlite');
  return { db: openSqlite(config), dialect: 'sqlite' };
}

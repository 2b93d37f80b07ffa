import type { CreateTableBuilder } from 'kysely';
import type { Db, Dialect } from '.';
import type { Context } from '../context';
import { errorCode, OperatorError } from '../errors';
import { lock } from './locks';

export type Migration = (db: Db, dialect: Dialect) => Promise<void>;

/** A rising integer primary key: `createTable(…).$call(serialKey('seq', dialect))`. */
export const serialKey =
  (name: string, dialect: Dialect) => (table: CreateTableBuilder<string, string>) =>
    dialect === 'postgres'
      ? table.addColumn(name, 'bigserial', (column) => column.primaryKey())
      : table.addColumn(name, 'integer', (column) => column.primaryKey().autoIncrement());

type Versions = Record<string, number>;

export function checkVersions({ domains }: Context, versions: Versions): void {
  const known = new Map(domains.map(({ name, migrations = [] }) => [name, migrations.length]));
  if (Object.entries(versions).some(([domain, version]) => version > (known.get(domain) ?? 0))) {
    throw new OperatorError('This data is from a newer release. Upgrade govproc to open it.');
  }
}

const INSUFFICIENT_PRIVILEGE = '42501';

/** Since PostgreSQL 15, a user who can connect may not create tables by default. */
function explainRefusal(error: Error): never {
  if (errorCode(error) !== INSUFFICIENT_PRIVILEGE) throw error;
  throw new OperatorError(`DATABASE_URL: Make its user the database’s owner (${error.message})`);
}

/** Brings every domain's tables up to date, or up to the `target` versions, all or nothing. */
export function migrate(ctx: Context, target?: Versions): Promise<void> {
  return ctx.transaction(async (tx) => {
    const { db, dialect, domains } = tx;
    await lock(tx, 'migrations');
    await db.schema
      .createTable('schema_versions')
      .ifNotExists()
      .addColumn('domain', 'text', (column) => column.primaryKey())
      .addColumn('version', 'integer', (column) => column.notNull())
      .execute()
      .catch(explainRefusal);
    const rows = await db.selectFrom('schema_versions').selectAll().execute();
    const applied = Object.fromEntries(rows.map(({ domain, version }) => [domain, version]));
    checkVersions(tx, applied);
    for (const { name: domain, migrations = [] } of domains) {
      const version = target ? (target[domain] ?? 0) : migrations.length;
      const pending = migrations.slice(applied[domain], version);
      if (pending.length === 0) continue;
      for (const migration of pending) await migration(db, dialect);
      await db
        .insertInto('schema_versions')
        .values({ domain, version })
        .onConflict((conflict) => conflict.column('domain').doUpdateSet({ version }))
        .execute();
    }
  });
}

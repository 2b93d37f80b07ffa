import { sql, type CreateTableBuilder } from 'kysely';
import type { Db, Dialect } from '.';
import type { Context } from '../context';
import { OperatorError } from '../errors';

export type Migration = (db: Db, dialect: Dialect) => Promise<void>;

/** A rising integer primary key: `createTable(…).$call(serialKey('seq', dialect))`. */
export const serialKey =
  (name: string, dialect: Dialect) => (table: CreateTableBuilder<string, string>) =>
    dialect === 'postgres'
      ? table.addColumn(name, 'bigserial', (column) => column.primaryKey())
      : table.addColumn(name, 'integer', (column) => column.primaryKey().autoIncrement());

/** Makes transactions that lock the same name take turns. On SQLite they all do already. */
export async function lock(tx: Context, name: string): Promise<void> {
  if (tx.dialect === 'sqlite') return;
  await sql`select pg_advisory_xact_lock(hashtextextended(${name}, 0))`.execute(tx.db);
}

/** Brings every domain's tables up to date, all or nothing. */
export function migrate(ctx: Context): Promise<void> {
  return ctx.transaction(async (tx) => {
    const { db, dialect, domains } = tx;
    await lock(tx, 'migrations');
    await db.schema
      .createTable('schema_versions')
      .ifNotExists()
      .addColumn('domain', 'text', (column) => column.primaryKey())
      .addColumn('version', 'integer', (column) => column.notNull())
      .execute();
    const applied = await db.selectFrom('schema_versions').selectAll().execute();
    const known = new Map(domains.map(({ name, migrations = [] }) => [name, migrations]));
    if (applied.some(({ domain, version }) => version > (known.get(domain)?.length ?? 0))) {
      throw new OperatorError('The database is from a newer release. Upgrade govproc to open it.');
    }
    for (const [domain, migrations] of known) {
      const pending = migrations.slice(applied.find((row) => row.domain === domain)?.version);
      if (pending.length === 0) continue;
      for (const migration of pending) await migration(db, dialect);
      const version = migrations.length;
      await db
        .insertInto('schema_versions')
        .values({ domain, version })
        .onConflict((conflict) => conflict.column('domain').doUpdateSet({ version }))
        .execute();
    }
  });
}

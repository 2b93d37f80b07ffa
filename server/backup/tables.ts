import { sql } from 'kysely';
import type { Database } from '../platform/db';

export type Row = Record<string, string | number | null>;

const ROWS_AT_ONCE = 500;

/** In the order they were created, which puts each after those that it refers to. */
export async function listTables({ db, dialect }: Database): Promise<string[]> {
  const query =
    dialect === 'postgres'
      ? sql<{ name: string }>`select relname as name from pg_class
          where relkind = 'r' and relnamespace = to_regnamespace(quote_ident(current_schema())) order by oid`
      : sql<{ name: string }>`select name from sqlite_master
          where type = 'table' and name not like 'sqlite%' order by rowid`;
  return (await query.execute(db)).rows.map(({ name }) => name);
}

/** A table's rows, a few at a time. `db` must be a transaction. */
export async function* readRows({ db, dialect }: Database, table: string): AsyncGenerator<Row[]> {
  if (dialect === 'postgres') {
    await sql`declare backup cursor for select * from ${sql.id(table)}`.execute(db);
    for (;;) {
      const { rows } = await sql<Row>`fetch ${sql.lit(ROWS_AT_ONCE)} from backup`.execute(db);
      if (rows.length === 0) return void (await sql`close backup`.execute(db));
      yield rows;
    }
  }
  for (let after = Number.MIN_SAFE_INTEGER; ;) {
    const { rows } = await sql<Row>`select *, rowid as "$rowid" from ${sql.id(table)}
      where rowid > ${after} order by rowid limit ${ROWS_AT_ONCE}`.execute(db);
    if (rows.length === 0) return;
    after = Number(rows.at(-1)?.$rowid);
    yield rows.map(({ $rowid, ...row }) => row);
  }
}

export async function writeRows({ db, dialect }: Database, table: string, rows: Row[]) {
  const into = sql.id(table);
  const names = Object.keys(rows[0] ?? {});
  const columns = sql.join(names.map((name) => sql.id(name)));
  const json = JSON.stringify(rows);
  const values =
    dialect === 'postgres'
      ? sql`${columns} from json_populate_recordset(null::${into}, ${json})`
      : sql`${sql.join(names.map((name) => sql`value ->> ${sql.lit(name)}`))} from json_each(${json})`;
  await sql`insert into ${into} (${columns}) select ${values}`.execute(db);
}

/** PostgreSQL's counters do not follow the keys that are inserted; SQLite's do. */
export async function advanceSerialKeys({ db, dialect }: Database): Promise<void> {
  if (dialect === 'sqlite') return;
  const { rows } = await sql<{ table: string; column: string }>`
    select table_name as "table", column_name as "column" from information_schema.columns
    where table_schema = current_schema() and column_default like 'nextval%'`.execute(db);
  for (const { table, column } of rows) {
    await sql`select setval(pg_get_serial_sequence(quote_ident(${table}), ${column}), max(${sql.id(column)}))
      from ${sql.id(table)}`.execute(db);
  }
}

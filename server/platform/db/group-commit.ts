import { CompiledQuery } from 'kysely';
import type { Db, Tables } from '.';
import { errorCode } from '../errors';
import { batched } from './batch';
import { keepPlanned } from './prepared';

export interface Insert {
  table: keyof Tables;
  row: object;
}

/** Errors after which nothing was written, and of which one row may be the cause. */
const REFUSED_ROW = /^((22|23|40|54)\w{3}|SQLITE_(CONSTRAINT|TOOBIG)\w*)$/;

export async function insertEach(db: Db, inserts: Insert[]): Promise<void> {
  for (const { table, row } of inserts) await db.insertInto(table).values(row).execute();
}

const inTransaction = (db: Db, inserts: Insert[]) =>
  db.transaction().execute((tx) => insertEach(tx, inserts));

/** Rows for the same columns of one table. */
interface Group {
  table: string;
  columns: string[];
  rows: object[];
}

function groupByColumns(inserts: Insert[]): Group[] {
  const groups: Group[] = [];
  for (const { table, row } of inserts) {
    const columns = Object.keys(row).filter((name) => Reflect.get(row, name) !== undefined);
    const group = groups.find(
      (each) =>
        each.table === table &&
        each.columns.length === columns.length &&
        each.columns.every((name, at) => name === columns[at]),
    );
    if (group) group.rows.push(row);
    else groups.push({ table, columns, rows: [row] });
  }
  return groups;
}

/** One statement is atomic without BEGIN and COMMIT, so it costs one round trip and one sync. */
async function inOneStatement(db: Db, inserts: Insert[]) {
  const groups = groupByColumns(inserts);
  const steps = groups.map(({ table, columns }, at) => {
    const names = `"${columns.join('","')}"`;
    const rows = `json_populate_recordset(null::"${table}", $${at + 1})`;
    return `step${at} as (insert into "${table}" (${names}) select ${names} from ${rows})`;
  });
  const parameters = groups.map(({ rows }) => JSON.stringify(rows));
  await db.executeQuery(keepPlanned(CompiledQuery.raw(`with ${steps.join()} select`, parameters)));
}

/**
 * Commits a transaction that only inserts, together with any others that are waiting. Each is
 * still all or nothing and durable before it resolves, and one's refusal does not fail the rest.
 */
export const commitInserts = batched<Insert[], void>(async ({ db, dialect }, transactions) => {
  try {
    await (dialect === 'postgres' ? inOneStatement : inTransaction)(db, transactions.flat());
    return () => {};
  } catch (error) {
    if (!REFUSED_ROW.test(errorCode(error) ?? '')) throw error;
    return (inserts) => inTransaction(db, inserts);
  }
});

import { CompiledQuery } from 'kysely';
import type { Db, Dialect, Tables } from '.';
import { errorCode } from '../errors';
import { batched } from './batch';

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

/** One statement is atomic without BEGIN and COMMIT, so it costs one round trip and one sync. */
async function inOneStatement(db: Db, inserts: Insert[]) {
  const shapes = new Map<string, object[]>();
  for (const { table, row } of inserts) {
    const names = Object.entries(row).filter(([, value]) => value !== undefined);
    const columns = names.map(([name]) => `"${name}"`).join();
    const shape = `insert into "${table}" (${columns}) select ${columns} from json_populate_recordset(null::"${table}"`;
    if (!shapes.get(shape)?.push(row)) shapes.set(shape, [row]);
  }
  const steps = [...shapes.keys()].map((shape, at) => `step${at} as (${shape}, $${at + 1}))`);
  const parameters = [...shapes.values()].map((rows) => JSON.stringify(rows));
  await db.executeQuery(CompiledQuery.raw(`with ${steps.join()} select`, parameters));
}

function grouped(write: typeof inTransaction) {
  return batched<Insert[], void>(async (db, transactions) => {
    try {
      await write(db, transactions.flat());
      return () => {};
    } catch (error) {
      if (!REFUSED_ROW.test(errorCode(error) ?? '')) throw error;
      return (inserts) => inTransaction(db, inserts);
    }
  });
}

/**
 * Commits a transaction that only inserts, together with any others that are waiting. Each is
 * still all or nothing and durable before it resolves, and one's refusal does not fail the rest.
 */
export const commitInserts: Record<Dialect, (db: Db, inserts: Insert[]) => Promise<void>> = {
  sqlite: grouped(inTransaction),
  postgres: grouped(inOneStatement),
};

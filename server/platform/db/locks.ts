import { sql } from 'kysely';
import type { Database } from '.';

/** Makes transactions that lock the same name take turns. On SQLite they all do already. */
export async function lock(tx: Database, name: string): Promise<void> {
  if (tx.dialect === 'sqlite') return;
  const key = sql`hashtextextended(current_schema() || ${name}, 0)`;
  await sql`select pg_advisory_xact_lock(${key})`.execute(tx.db);
}

/** Keeps the rows of a select from other writers until the transaction ends: `.$call(lockingRows(tx))`. */
export const lockingRows =
  ({ dialect }: Database) =>
  <Query extends { forNoKeyUpdate(): Query }>(query: Query) =>
    dialect === 'sqlite' ? query : query.forNoKeyUpdate();

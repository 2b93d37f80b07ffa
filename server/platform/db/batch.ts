import { setImmediate as nextTurn } from 'node:timers/promises';
import { sql } from 'kysely';
import type { Database, Db } from '.';

interface Waiting<Item, Result> {
  item: Item;
  resolve(result: Result | PromiseLike<Result>): void;
  reject(error: unknown): void;
}

const MAX_BATCH = 200;

/**
 * Lets concurrent requests share one round trip. `run` takes their items and returns a function
 * that picks each one's result. A lone caller waits for nobody: a batch is whatever gathered while
 * the last one ran. Nothing is cached, so every result is as fresh as a query of its own.
 */
export function batched<Item, Result>(
  run: (database: Database, items: Item[]) => Promise<(item: Item) => Result | Promise<Result>>,
): (database: Database, item: Item) => Promise<Result> {
  const queues = new WeakMap<Db, Waiting<Item, Result>[]>();

  async function drain(database: Database, queue: Waiting<Item, Result>[]) {
    const { db } = database;
    queues.set(db, queue);
    while (queue.length > 0) {
      await nextTurn();
      const batch = queue.splice(0, MAX_BATCH);
      const items = batch.map(({ item }) => item);
      try {
        const resultOf = await run(database, items);
        for (const { item, resolve } of batch) resolve(resultOf(item));
      } catch (error) {
        for (const { reject } of batch) reject(error);
      }
    }
    queues.delete(db);
  }

  return (database, item) =>
    new Promise((resolve, reject) => {
      const queue = queues.get(database.db);
      if (queue) queue.push({ item, resolve, reject });
      else void drain(database, [{ item, resolve, reject }]);
    });
}

/** A batch's ids as one parameter, so that a batch of any size runs the same prepared query. */
export type IdList = ReturnType<typeof idList>;

export function idList({ dialect }: Database, wanted: (string | undefined)[]) {
  // PostgreSQL refuses a NUL, and one caller's bad id must not fail the others.
  const ids = [...new Set(wanted)].filter((id) => id !== undefined && !id.includes('\0'));
  return dialect === 'postgres' ? ids : JSON.stringify(ids);
}

export const idIsIn = ({ dialect }: Database, ids: IdList) =>
  dialect === 'postgres'
    ? sql<boolean>`id = any(${ids})`
    : sql<boolean>`id in (select value from json_each(${ids}))`;

import { setImmediate as nextTurn } from 'node:timers/promises';
import type { Db } from '.';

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
  run: (db: Db, items: Item[]) => Promise<(item: Item) => Result | Promise<Result>>,
): (db: Db, item: Item) => Promise<Result> {
  const queues = new WeakMap<Db, Waiting<Item, Result>[]>();

  async function drain(db: Db, queue: Waiting<Item, Result>[]) {
    queues.set(db, queue);
    while (queue.length > 0) {
      await nextTurn();
      const batch = queue.splice(0, MAX_BATCH);
      const items = batch.map(({ item }) => item);
      try {
        const resultOf = await run(db, items);
        for (const { item, resolve } of batch) resolve(resultOf(item));
      } catch (error) {
        for (const { reject } of batch) reject(error);
      }
    }
    queues.delete(db);
  }

  return (db, item) =>
    new Promise((resolve, reject) => {
      const queue = queues.get(db);
      if (queue) queue.push({ item, resolve, reject });
      else void drain(db, [{ item, resolve, reject }]);
    });
}

/** A batched lookup by id. */
export function batchedById<Row extends { id: string }>(
  read: (db: Db, ids: string[]) => Promise<Row[]>,
) {
  return batched<string, Row | undefined>(async (db, ids) => {
    // PostgreSQL refuses a NUL, and one caller's bad id must not fail the others.
    const rows = await read(
      db,
      [...new Set(ids)].map((id) => id.replaceAll('\0', '')),
    );
    const byId = new Map(rows.map((row) => [row.id, row]));
    return (id) => byId.get(id);
  });
}

import { setImmediate } from 'node:timers/promises';

const BATCH_SIZE = 400;

/** SQLite answers without ever yielding, so other requests get their turn between batches. */
export async function* inBatches<Item>(items: Item[]): AsyncGenerator<Item[]> {
  for (let start = 0; start < items.length; start += BATCH_SIZE) {
    if (start > 0) await setImmediate();
    yield items.slice(start, start + BATCH_SIZE);
  }
}

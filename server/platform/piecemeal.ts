import { setImmediate as nextTurn } from 'node:timers/promises';

/** Splits long work on the main thread, so that other requests get their turn between batches. */
export async function* inBatches<Item>(items: Item[], size: number): AsyncGenerator<Item[]> {
  for (let start = 0; start < items.length; start += size) {
    if (start > 0) await nextTurn();
    yield items.slice(start, start + size);
  }
}

/** Copies each chunk as it arrives: joining many megabytes at the end would stall the server. */
export async function fillFrom<Bytes extends Uint8Array>(
  chunks: AsyncIterable<Uint8Array>,
  bytes: Bytes,
): Promise<Bytes> {
  let filled = 0;
  for await (const chunk of chunks) {
    bytes.set(chunk, filled);
    filled += chunk.length;
  }
  return bytes.subarray(0, filled) as Bytes;
}

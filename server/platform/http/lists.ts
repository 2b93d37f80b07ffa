import { z } from 'zod';
import { invalid } from '../errors';

export const idParams = z.object({ id: z.string().max(200) });

/** The `response` of a route that answers `reply.code(204).send()`. */
export const noContent = { 204: z.undefined().describe('Done') };

export const listOf = <Item extends z.ZodType>(item: Item) =>
  z.object({ items: z.array(item), nextCursor: z.string().optional() });

export const pageQuery = z.object({
  cursor: z.string().max(500).optional(),
  limit: z.coerce.number().int().min(1).max(200).default(20),
});

/** Makes a page from a query for `limit + 1` rows. `positionOf` gives a row's sort key. */
export function pageOf<Row>(rows: Row[], limit: number, positionOf: (row: Row) => unknown) {
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit),
    nextCursor: last
      ? Buffer.from(JSON.stringify(positionOf(last))).toString('base64url')
      : undefined,
  };
}

/** The sort key that `pageOf` put in a cursor. */
export function readCursor<Position>(cursor: string | undefined, schema: z.ZodType<Position>) {
  if (!cursor) return undefined;
  try {
    return schema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw invalid('The cursor is not from this list', { cursor: 'Use a nextCursor as it came' });
  }
}

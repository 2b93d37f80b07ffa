import type { AgencyRow } from '../agencies';
import { perServer, type Context } from '../platform';

/** How many to write or read before other requests get a turn, since SQLite never yields. */
export const PROCEDURES_AT_ONCE = 100;

export interface Listing {
  /** The version of each procedure by its id, in the agency's order. */
  versions: Map<string, string>;
  /** As JSON. */
  synonyms: string;
}

export async function readListing({ db }: Context, agencyId: string): Promise<Listing> {
  const row = await db
    .selectFrom('catalogs')
    .select(['listing', 'synonyms'])
    .where('agencyId', '=', agencyId)
    .executeTakeFirst();
  return { versions: new Map(JSON.parse(row?.listing ?? '[]')), synonyms: row?.synonyms ?? '[]' };
}

interface Remembered<Value> {
  revision: string;
  value: Promise<Value>;
  /** Set until the value has loaded. */
  loadingOn?: Context['db'];
}

/** Remembers what `load` gives for an agency until that agency publishes again. */
export function perPublication<Value>(load: (ctx: Context, agencyId: string) => Promise<Value>) {
  const caches = perServer(() => new Map<string, Remembered<Value>>());
  return (ctx: Context, { id, catalogVersion: revision }: AgencyRow): Promise<Value> => {
    const cache = caches(ctx);
    const known = cache.get(id);
    // On SQLite, a transaction that waited for a query outside it would wait forever.
    if (known?.revision === revision && (known.loadingOn ?? ctx.db) === ctx.db) return known.value;
    const fresh: Remembered<Value> = { revision, value: load(ctx, id), loadingOn: ctx.db };
    cache.set(id, fresh);
    fresh.value.then(
      () => delete fresh.loadingOn,
      () => cache.delete(id),
    );
    return fresh.value;
  };
}

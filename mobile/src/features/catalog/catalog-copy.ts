import type { Catalog, Procedure } from '@govproc/core/catalog';
import { takingTurns } from '@govproc/core/turns';
import { clearCache, readCache, writeCache } from '@/services/cache';
import type { StorageKey } from '@/services/storage-key';
import { countCategories, type CategoryCount } from './filters';

/** A catalog as the phone holds it. While it is being read, `items` is only its first screenful. */
export interface CatalogCopy extends Catalog {
  etag: string | null;
  /** When the server last confirmed it. */
  checkedAt: number;
  total: number;
  categories: CategoryCount[];
}

/** The small record that is read first. It names the shelf that holds the rest, in parts. */
interface Head {
  copy: CatalogCopy;
  shelf: 'a' | 'b';
  parts: number;
}

const FIRST_ROWS = 12;
// About 300 KB of a real catalog: read or written without a visible pause.
const PART_LENGTH = 100;

export const isWhole = ({ items, total }: CatalogCopy) => items.length === total;

export function copyOf({ items, synonyms }: Catalog, etag: string | null): CatalogCopy {
  const categories = countCategories(items);
  return { items, synonyms, etag, checkedAt: Date.now(), total: items.length, categories };
}

const headKey = (folder: StorageKey) => [...folder, 'head'];
const partKey = (folder: StorageKey, shelf: string, part: number) => [...folder, shelf, `${part}`];

/** The first rows, which are as quick to read whatever the catalog's size. */
export const readHead = async (folder: StorageKey) =>
  (await readCache<Head>(headKey(folder)))?.copy;

export async function readCopy(folder: StorageKey) {
  const head = await readCache<Head>(headKey(folder));
  if (!head) return undefined;
  const items = [...head.copy.items];
  for (let part = 0; part < head.parts; part++) {
    const more = await readCache<Procedure[]>(partKey(folder, head.shelf, part));
    if (!more) {
      await clearCache(folder);
      return undefined;
    }
    items.push(...more);
  }
  return { ...head.copy, items };
}

async function writeParts(folder: StorageKey, { shelf, parts }: Head, items: Procedure[]) {
  await clearCache([...folder, shelf]);
  for (let part = 0; part < parts; part++) {
    const start = FIRST_ROWS + part * PART_LENGTH;
    const procedures = items.slice(start, start + PART_LENGTH);
    if (!(await writeCache(partKey(folder, shelf, part), procedures))) return false;
  }
  return true;
}

async function write(folder: StorageKey, whole: CatalogCopy) {
  const old = await readCache<Head>(headKey(folder));
  const copy = { ...whole, items: whole.items.slice(0, FIRST_ROWS) };
  if (old && whole.etag !== null && old.copy.etag === whole.etag) {
    await writeCache(headKey(folder), { ...old, copy });
    return;
  }
  // The old copy stays until the new one is whole, so closing the app midway loses nothing.
  const [shelf, other] = old?.shelf === 'a' ? (['b', 'a'] as const) : (['a', 'b'] as const);
  const head = { copy, shelf, parts: Math.ceil((whole.total - copy.items.length) / PART_LENGTH) };
  const kept =
    (await writeParts(folder, head, whole.items)) && (await writeCache(headKey(folder), head));
  await clearCache([...folder, kept ? other : shelf]);
}

const inTurn = takingTurns();

/** Writes take turns. One that fails leaves the earlier copy, and the next refresh tries again. */
export function writeCopy(folder: StorageKey, whole: CatalogCopy): Promise<void> {
  return inTurn(folder.join('/'), () => write(folder, whole)).catch(() => {});
}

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

/** The small record that is read first. Up to 0.2.0 it also named the parts that held the rest. */
interface Head {
  copy: CatalogCopy;
  shelf?: string;
  parts?: number;
}

const FIRST_ROWS = 12;

export const isWhole = ({ items, total }: CatalogCopy) => items.length === total;

export function copyOf({ items, synonyms }: Catalog, etag: string | null): CatalogCopy {
  const categories = countCategories(items);
  return { items, synonyms, etag, checkedAt: Date.now(), total: items.length, categories };
}

const headKey = (folder: StorageKey) => [...folder, 'head'];
const wholeKey = (folder: StorageKey) => [...folder, 'whole'];

/** The first rows, which are as quick to read whatever the catalog's size. */
export const readHead = async (folder: StorageKey) =>
  (await readCache<Head>(headKey(folder)))?.copy;

async function readParts(folder: StorageKey, { copy, shelf = '', parts = 0 }: Head) {
  const keys = Array.from({ length: parts }, (_, part) => [...folder, shelf, `${part}`]);
  const rest = await Promise.all(keys.map((key) => readCache<Procedure[]>(key)));
  return { ...copy, items: [...copy.items, ...rest.flatMap((part) => part ?? [])] };
}

export async function readCopy(folder: StorageKey): Promise<CatalogCopy | undefined> {
  const head = await readCache<Head>(headKey(folder));
  if (!head) return undefined;
  const copy = (await readCache<CatalogCopy>(wholeKey(folder))) ?? (await readParts(folder, head));
  if (isWhole(copy)) return { ...copy, checkedAt: head.copy.checkedAt };
  await clearCache(folder);
  return undefined;
}

async function write(folder: StorageKey, whole: CatalogCopy) {
  const old = await readCache<Head>(headKey(folder));
  const isKept = old && !old.shelf && whole.etag !== null && old.copy.etag === whole.etag;
  if (!isKept && !(await writeCache(wholeKey(folder), whole))) return;
  const head: Head = { copy: { ...whole, items: whole.items.slice(0, FIRST_ROWS) } };
  if ((await writeCache(headKey(folder), head)) && old?.shelf) {
    await clearCache([...folder, old.shelf]);
  }
}

const inTurn = takingTurns();

/** A write that fails leaves the earlier copy, and the next refresh tries again. */
export const writeCopy = (folder: StorageKey, whole: CatalogCopy): Promise<void> =>
  inTurn(folder.join('/'), () => write(folder, whole)).catch(() => {});

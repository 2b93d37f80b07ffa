import type { Agency } from '@govproc/core/agencies';
import type { Catalog, Procedure } from '@govproc/core/catalog';
import { useQuery } from '@tanstack/react-query';
import type { Loadable } from '@/components/layout';
import type { Api } from '@/services/api';
import { afterFrame } from '@/services/idle';
import type { StorageKey } from '@/services/storage-key';
import { apiFor, useApi } from '@/state/api';
import { queryClient } from '@/state/queries';
import { GUEST, useSession } from '@/state/session';
import { copyOf, isWhole, readCopy, readHead, writeCopy, type CatalogCopy } from './catalog-copy';
import { useTranslation } from './translation';

// A catalog is public, so everyone who uses the phone shares one copy.
const keyOf = (api: Pick<Api, 'server' | 'agencyId'>) => [
  'catalog',
  api.server,
  api.agencyId ?? '',
];

async function refresh(api: Api, held: CatalogCopy | undefined): Promise<CatalogCopy> {
  const reply = await api.request<Catalog>('GET', '/procedures', undefined, {
    anonymous: true,
    headers: held?.etag ? { 'If-None-Match': held.etag } : undefined,
  });
  const etag = reply.header('ETag');
  // A phone's own HTTP cache may turn a 304 into a 200 with the same tag.
  const unchanged = held && (reply.status === 304 || (etag !== null && etag === held.etag));
  return unchanged ? { ...held, checkedAt: Date.now() } : copyOf(reply.body, etag);
}

const shownAt = (key: StorageKey) => queryClient.getQueryData<CatalogCopy>(key);
const show = (key: StorageKey, copy?: CatalogCopy) =>
  queryClient.setQueryData<CatalogCopy>(key, copy);

/** Run at start-up, so that the first screen is drawn once, with its rows. */
export async function readFirstRows(): Promise<void> {
  const { agency } = useSession.getState();
  const key = agency && keyOf({ server: agency.apiBase, agencyId: agency.id });
  if (key) show(key, await readHead(key));
}

async function readWhole(key: StorageKey): Promise<CatalogCopy | undefined> {
  const shown = shownAt(key) ?? show(key, await readHead(key));
  if (!shown || isWhole(shown)) return shown;
  await afterFrame();
  return show(key, await readCopy(key));
}

async function loadCatalog(api: Api): Promise<CatalogCopy> {
  const key = keyOf(api);
  const fresh = await refresh(api, await readWhole(key));
  void writeCopy(key, fresh);
  return fresh;
}

/** The active agency's catalog: the phone's copy at once, then whatever the server has changed. */
export function useCatalog(options?: { refetchOnMount: boolean }) {
  const api = useApi();
  return useQuery({
    queryKey: keyOf(api),
    queryFn: () => loadCatalog(api),
    // Comparing megabytes of procedures would only repeat what the ETag says.
    structuralSharing: false,
    ...options,
  });
}

const indexes = new WeakMap<Procedure[], Map<string, Procedure>>();

export function findProcedure(catalog: Catalog | undefined, id: string): Procedure | undefined {
  if (!catalog) return undefined;
  const { items } = catalog;
  const byId = indexes.get(items) ?? new Map(items.map((procedure) => [procedure.id, procedure]));
  indexes.set(items, byId);
  return byId.get(id);
}

/** `data` is null once the server has confirmed that the agency does not offer the procedure. */
export function useProcedure(id: string): Loadable<Procedure | null> & { catalog?: CatalogCopy } {
  const { data: catalog, error, fetchStatus, isFetching, refetch } = useCatalog();
  // A procedure missing from an old copy may be new rather than withdrawn.
  const confirmed = !!catalog && fetchStatus === 'idle' && !error;
  const data = findProcedure(catalog, id) ?? (confirmed ? null : undefined);
  return { data, catalog, error, isFetching, refetch };
}

/** Another procedure of the catalog that is on show, for a link to it. */
export function useTranslatedProcedure(id: string): Procedure | undefined {
  const translated = useTranslation();
  const catalog = useCatalog({ refetchOnMount: false }).data;
  const procedure = findProcedure(catalog, id);
  return procedure && translated(procedure);
}

/** Another agency's catalog, for one look. It is not kept, and the phone's copy saves the download. */
export async function fetchCatalogOf({ id, apiBase }: Agency): Promise<Catalog> {
  const api = apiFor(apiBase, GUEST, id);
  const held = await readCopy(keyOf(api));
  return refresh(api, held).catch((error) => held ?? Promise.reject(error));
}

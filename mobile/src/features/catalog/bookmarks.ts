import type { Procedure } from '@govproc/core/catalog';
import { useEffect } from 'react';
import type { Api } from '@/services/api';
import { clearStored, readStored, store, useStored } from '@/services/storage';
import { useApi } from '@/state/api';

/** It keeps the name, so that it shows before the catalog is read and after a withdrawal. */
export type Bookmark = Pick<Procedure, 'id' | 'name'>;

const RECENT_LENGTH = 8;
const NONE: Bookmark[] = [];

const savedKey = (api: Api) => [...api.scope, 'saved-procedures'];
const recentKey = (api: Api) => [...api.scope, 'recent-procedures'];
const without = (list: Bookmark[], id: string) => list.filter((other) => other.id !== id);

export function useSaved() {
  const key = savedKey(useApi());
  const saved = useStored<Bookmark[]>(key) ?? NONE;
  const isSaved = (id: string) => saved.some((other) => other.id === id);
  const toggleSaved = ({ id, name }: Bookmark) =>
    void store(key, isSaved(id) ? without(saved, id) : [{ id, name }, ...saved]);
  return { saved, isSaved, toggleSaved };
}

export function useRecent() {
  const key = recentKey(useApi());
  return { recent: useStored<Bookmark[]>(key) ?? NONE, clearRecent: () => void clearStored(key) };
}

export function useRecordView({ id, name }: Bookmark) {
  const api = useApi();
  useEffect(() => {
    const earlier = without(readStored<Bookmark[]>(recentKey(api)) ?? NONE, id);
    void store(recentKey(api), [{ id, name }, ...earlier].slice(0, RECENT_LENGTH));
  }, [api, id, name]);
}

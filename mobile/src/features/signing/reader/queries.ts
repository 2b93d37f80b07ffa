import { MAX_PAGE_WIDTH, type DocumentOutline, type PageText } from '@govproc/core/signing';
import { keepPreviousData, useQuery, useQueryClient } from '@tanstack/react-query';
import { fromByteArray } from 'base64-js';
import { router } from 'expo-router';
import { PixelRatio } from 'react-native';
import { useShareFile } from '@/features/documents';
import { useApi } from '@/state/api';
import { turnTo } from './place';

export interface CaseFile {
  /** Needed for a case that may be a guest's. */
  caseId?: string;
  fileKey: string;
}

/** Few sizes, so that a small change of zoom or screen needs no new picture. */
const PICTURE_WIDTHS = [800, 1200, 1800];
/** Pictures are large, so those scrolled away from are soon let go. */
const KEEP_PICTURE_MS = 20_000;

export function openDocument({ caseId, fileKey }: CaseFile, at: { zoom?: number } = {}) {
  router.push({ pathname: '/document/[fileKey]', params: { fileKey, caseId, ...at } });
}

export const useShareDocument = (file: CaseFile, name: string) =>
  useShareFile({ ...file, name, mime: 'application/pdf' });

/** A file never changes, so nothing about it goes stale. */
function usePages({ caseId, fileKey }: CaseFile, part = '') {
  const api = useApi(caseId);
  const path = `/files/${encodeURIComponent(fileKey)}/pages${part}`;
  return { api, path, options: { queryKey: [...api.scope, path], staleTime: Infinity } };
}

export function useOutline(file: CaseFile) {
  const { api, path, options } = usePages(file);
  return useQuery({ ...options, queryFn: () => api.get<DocumentOutline>(path) });
}

/** Turns to a page that failed, and asks for it again. */
export function useReloadPage({ fileKey }: Pick<CaseFile, 'fileKey'>) {
  const queries = useQueryClient();
  return (page: number) => {
    turnTo(fileKey, page);
    void queries.refetchQueries({ type: 'active', predicate: ({ state }) => !!state.error });
  };
}

export function usePageText(file: CaseFile, page: number) {
  const { api, path, options } = usePages(file, `/${page}/text`);
  return useQuery({ ...options, queryFn: ({ signal }) => api.get<PageText>(path, { signal }) });
}

/** A page, sharp at `width` points. While a sharper one loads, the last one stays. */
export function usePagePicture(file: CaseFile, page: number, width: number) {
  const pixels = PICTURE_WIDTHS.find((size) => size >= width * PixelRatio.get()) ?? MAX_PAGE_WIDTH;
  const { api, path, options } = usePages(file, `/${page}?width=${pixels}`);
  return useQuery({
    ...options,
    queryFn: async ({ signal }) => ({
      uri: `data:image/webp;base64,${fromByteArray(await api.download(path, { signal }))}`,
    }),
    placeholderData: keepPreviousData,
    gcTime: KEEP_PICTURE_MS,
  });
}

import { useFormat } from '@/i18n';
import { useOnline } from '@/services/network';
import type { CatalogCopy } from './catalog-copy';
import { useText } from './text';

/** The offline banner's sentence, which dates the copy on show. */
export function useOfflineText(catalog: CatalogCopy | undefined): string | undefined {
  const t = useText();
  const format = useFormat();
  if (useOnline() || !catalog) return undefined;
  return t('offlineSince', { date: format.date(catalog.checkedAt) });
}

import { useFormat } from '@/i18n';
import type { CatalogCopy } from './catalog-copy';
import { useText } from './text';

/** The offline banner's sentence, which dates the copy on show. */
export function useOfflineText(catalog: CatalogCopy | undefined): string | undefined {
  const t = useText();
  const format = useFormat();
  return catalog && t('offlineSince', { date: format.date(catalog.checkedAt) });
}

import type { Import } from '@govproc/core/imports';
import { useFormat } from '@/i18n';
import { useText } from './text';

type Extent = Pick<Import, 'resultCount' | 'studyCount' | 'firstDate' | 'lastDate'>;

/** How much an import holds, and the years that it spans. */
export function useTally() {
  const t = useText();
  const format = useFormat();
  return ({ resultCount, studyCount, firstDate, lastDate }: Extent) => {
    const [from, to] = [format.calendarDate(firstDate), format.calendarDate(lastDate)];
    return {
      size: `${t('results', { count: resultCount })} · ${t('studies', { count: studyCount })}`,
      span: firstDate === lastDate ? from : t('span', { from, to }),
    };
  };
}

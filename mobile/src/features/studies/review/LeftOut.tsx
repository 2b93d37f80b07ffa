import { type ExtractedReport, OMISSIONS } from '@govproc/core/extraction';
import { Notice } from '@/components/ui';
import { useText } from './text';

interface Props {
  /** Each with its file's name, where there are several. */
  reports: { name?: string; report: ExtractedReport }[];
}

/** All that was in the files and will not be saved. */
export function LeftOut({ reports }: Props) {
  const t = useText();
  const omitted = OMISSIONS.flatMap((reason) => {
    const count = reports.reduce((sum, { report }) => sum + report.leftOut[reason], 0);
    return count > 0 ? t(reason, { count }) : [];
  });
  const unread = reports.flatMap(({ name, report: { unreadPages: pages, unreadTests: tests } }) =>
    [
      pages.length > 0 && t('unreadPages', { count: pages.length, pages: pages.join(', ') }),
      tests.length > 0 && t('unreadTests', { tests: tests.join(', ') }),
    ].flatMap((text) => (text ? (name ? `${name}: ${text}` : text) : [])),
  );
  return (
    <>
      {omitted.length > 0 && <Notice icon="filter-alt" text={omitted.join('\n')} />}
      {unread.length > 0 && <Notice tone="warning" text={unread.join('\n')} />}
    </>
  );
}

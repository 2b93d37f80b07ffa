import { whyNotOpen, type Procedure } from '@govproc/core/catalog';
import { Notice } from '@/components/ui';
import { useFormat } from '@/i18n';
import { useToday } from '../today';
import { useDetailText } from './text';

/** When and where a procedure can be started, unless that is any time and here. */
export function Availability({ procedure }: { procedure: Procedure }) {
  const t = useDetailText();
  const format = useFormat();
  const why = whyNotOpen(procedure, useToday());
  const { start, url } = procedure;
  const [opens = '', closes = ''] = [procedure.opensOn, procedure.closesOn].map(
    (day) => day && format.calendarDate(day),
  );
  if (why === 'closed')
    return <Notice tone="danger" icon="event-busy" text={t('closedOn', { closes })} />;
  if (why === 'not_yet') {
    return (
      <Notice
        tone="warning"
        icon="event"
        text={t(closes ? 'openBetween' : 'opensOn', { opens, closes })}
      />
    );
  }
  return (
    <>
      {!!closes && <Notice icon="event-available" text={t('openUntil', { closes })} />}
      {why === 'elsewhere' && (
        <Notice text={t(start === 'link' && url ? 'doneOnSite' : 'notInApp')} />
      )}
    </>
  );
}

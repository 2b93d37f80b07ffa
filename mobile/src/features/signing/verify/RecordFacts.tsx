import type { CodeRecord } from '@govproc/core/signing';
import { Fact } from '@/components/ui';
import { useFormat } from '@/i18n';
import { StandingDates } from '../standing/Standing';
import { useStandingText } from '../standing/text';
import { useText } from './text';

/** What the document is, whose it is, and its dates. */
export function RecordFacts({ record }: { record: CodeRecord }) {
  const t = useText();
  const kindText = useStandingText();
  const format = useFormat();
  const { document, procedureName, agencyName, signedAt, kind } = record;
  return (
    <>
      {!!document && <Fact label={t('document')} value={procedureName ?? kindText(document)} />}
      <Fact label={t('agencyName')} value={agencyName} />
      <Fact label={t(`${kind}Date`)} value={format.dateTime(signedAt)} />
      <StandingDates record={record} />
    </>
  );
}

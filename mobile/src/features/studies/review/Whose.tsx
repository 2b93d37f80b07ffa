import type { PrintedPatient } from '@govproc/core/extraction';
import { Card, Fact, Notice } from '@/components/ui';
import { PersonChoice, usePeople } from '@/features/health';
import { useFormat } from '@/i18n';
import { useText } from './text';

interface Props {
  printed: PrintedPatient;
  /** Undefined while the printed name fits nobody who was chosen. */
  patientId: string | null | undefined;
  /** Keeps the choice in view once it has been made. */
  wasAsked: boolean;
  isMissed: boolean;
  onChange: (patientId: string | null) => void;
}

/** The person named on a report, and whose results it will become. */
export function Whose({ printed, patientId, wasAsked, isMissed, onChange }: Props) {
  const t = useText();
  const format = useFormat();
  const hasChoice = usePeople().length > 1 || patientId === undefined || wasAsked;
  const born = printed.birthDate && t('born', { date: format.calendarDate(printed.birthDate) });
  const named = [printed.name, born].filter(Boolean).join(' · ');
  if (!named && !hasChoice) return null;
  return (
    <Card>
      {!!named && <Fact icon="person-outline" label={t('printedName')} value={named} />}
      {patientId === undefined && <Notice tone="warning" text={t('someoneElse')} />}
      {hasChoice && (
        <PersonChoice
          value={patientId}
          suggested={printed}
          error={isMissed && patientId === undefined ? t('whoseMissing') : undefined}
          onChange={onChange}
        />
      )}
    </Card>
  );
}

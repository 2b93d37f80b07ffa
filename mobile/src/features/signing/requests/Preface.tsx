import type { AgencyRequest } from '@govproc/core/cases';
import { Notice } from '@/components/ui';
import { useFormat } from '@/i18n';
import { useText } from '../text';

interface Props {
  request: AgencyRequest;
  /** Whether it took the place of another request while the screen was open. */
  isReplacement: boolean;
}

/** What the agency said with its PDF. */
export function Preface({ request: { note, dueOn }, isReplacement }: Props) {
  const t = useText();
  const format = useFormat();
  const words = [note, dueOn && t('dueOn', { date: format.calendarDate(dueOn) })].filter(Boolean);
  return (
    <>
      {isReplacement && <Notice tone="warning" text={t('requestReplaced')} />}
      {words.length > 0 && <Notice icon="feedback" text={words.join('\n\n')} />}
    </>
  );
}

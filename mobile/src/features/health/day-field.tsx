import { readDate } from '@govproc/core/forms';
import { daySchema } from '@govproc/core/studies';
import { useState } from 'react';
import { DateField } from '@/components/forms';
import { useFormat } from '@/i18n';
import { today } from './periods';
import { useText } from './text';

/** A field for a day that has begun. `read` gives undefined, and shows why, if it holds none. */
export function useDayField(label: string, initial: string | null, optional = false) {
  const t = useText();
  const { locale } = useFormat();
  const [typed, setTyped] = useState(initial ?? '');
  const [error, setError] = useState<string>();

  function read(): string | null | undefined {
    if (optional && typed.trim() === '') return null;
    const [day, other] = readDate(typed, locale);
    if (!day || !daySchema.safeParse(day).success) setError(t('dayInvalid'));
    else if (other) setError(t('dayAmbiguous'));
    else if (day > today()) setError(t('dayAhead'));
    else return day;
    return undefined;
  }
  const onChange = (text: string) => {
    setTyped(text);
    setError(undefined);
  };
  return {
    read,
    field: <DateField {...{ label, locale, optional, error, onChange }} value={typed} />,
  };
}

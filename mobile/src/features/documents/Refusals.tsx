import { Button, ErrorNotice, Notice } from '@/components/ui';
import { useErrorText } from '@/i18n';
import { useText } from './text';
import type { Slot } from './use-documents';

/** The files that a slot did not take, each until it is replaced or dismissed. */
export function Refusals({ slot }: { slot: Slot }) {
  const t = useText();
  const errorText = useErrorText();
  return (
    <>
      {slot.refusals.map(({ id, name, error }) => {
        const reason = errorText(error);
        return (
          <Notice
            key={id}
            tone="danger"
            text={reason.includes(name) ? reason : `${name}: ${reason}`}
          >
            <Button
              small
              variant="outlined"
              label={t('dismiss')}
              aria-label={t('dismissNamed', { name })}
              onPress={() => slot.dismiss(id)}
            />
          </Notice>
        );
      })}
      <ErrorNotice error={slot.pickerError} />
    </>
  );
}

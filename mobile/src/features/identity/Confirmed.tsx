import type { Identity } from '@govproc/core/identity';
import { Badge, Fact, Text } from '@/components/ui';
import { useFormat } from '@/i18n';
import { useAgency } from '@/state/session';
import { useText } from './text';

export function Confirmed({
  confirmation,
}: {
  confirmation: NonNullable<Identity['confirmation']>;
}) {
  const t = useText();
  const format = useFormat();
  const agency = useAgency().name;
  const { fullName, method, confirmedAt } = confirmation;
  return (
    <>
      <Badge tone="success" icon="verified-user" label={t('confirmed')} />
      <Fact label={t('confirmedName')} value={fullName} />
      <Text variant="small" tone="muted">
        {t(method, { agency, date: format.date(confirmedAt) })}
      </Text>
    </>
  );
}

import { whyNotOpen, type Procedure } from '@govproc/core/catalog';
import { Badge } from '@/components/ui';
import { isOpenToGuests } from './filters';
import { useText } from './text';
import { useToday } from './today';

export function Badges({ procedure }: { procedure: Procedure }) {
  const t = useText();
  const why = whyNotOpen(procedure, useToday());
  const elsewhere = procedure.start === 'link' ? 'onTheirSite' : 'informs';
  return (
    <>
      <Badge tone={procedure.mode === 'in_person' ? 'warning' : 'info'} label={t(procedure.mode)} />
      {why === 'elsewhere' && <Badge tone="neutral" label={t(elsewhere)} />}
      {why && why !== 'elsewhere' && <Badge tone="danger" label={t(why)} />}
      {!why && isOpenToGuests(procedure) && <Badge tone="success" label={t('guestBadge')} />}
    </>
  );
}

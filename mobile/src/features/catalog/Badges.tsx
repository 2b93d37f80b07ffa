import type { Procedure } from '@govproc/core/catalog';
import { guestMayFile } from '@govproc/core/catalog';
import { Badge } from '@/components/ui';
import { useText } from './text';

export function Badges({ procedure }: { procedure: Procedure }) {
  const t = useText();
  return (
    <>
      <Badge tone={procedure.mode === 'in_person' ? 'warning' : 'info'} label={t(procedure.mode)} />
      {guestMayFile(procedure) && <Badge tone="success" label={t('guestBadge')} />}
    </>
  );
}

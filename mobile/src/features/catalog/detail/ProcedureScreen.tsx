import { Redirect } from 'expo-router';
import { useParams } from '@/components/navigation';
import { LinkedAgency } from '@/features/agencies';
import { useSession } from '@/state/session';
import { procedurePath } from '../links';
import { ProcedureDetail } from './ProcedureDetail';
import { useDetailText } from './text';

export function ProcedureScreen() {
  const t = useDetailText();
  const { id, agency } = useParams<{ id: string; agency?: string }>();
  const hasAgency = useSession((session) => session.agency !== null);
  const detail = <ProcedureDetail key={id} id={id} />;
  if (agency) {
    return (
      <LinkedAgency agencyId={agency} title={t('procedure')}>
        {detail}
      </LinkedAgency>
    );
  }
  if (hasAgency) return detail;
  return <Redirect href={{ pathname: '/agencies', params: { next: procedurePath(id) } }} />;
}

import type { Study } from '@govproc/core/studies';
import { useState } from 'react';
import { Button, ErrorNotice, Sheet } from '@/components/ui';
import { useDirectoryApi } from '@/state/api';
import { recheckHealth } from '../copies';
import { useCorrectStudy } from '../queries';
import { PersonChoice } from './PersonChoice';
import { usePeopleText } from './text';

export function MoveStudySheet({ study, onClose }: { study: Study; onClose: () => void }) {
  const t = usePeopleText();
  const moving = useCorrectStudy(study.id);
  const [patientId, setPatientId] = useState(study.patientId);
  const api = useDirectoryApi();
  // If another phone has corrected the study, the next try moves it as it now is.
  const onError = () => void recheckHealth(api);
  return (
    <Sheet open onClose={onClose} title={t('move')} message={t('moveHint')}>
      <PersonChoice value={patientId} onChange={setPatientId} />
      <ErrorNotice error={moving.error} />
      <Button
        label={t('moveConfirm')}
        disabled={patientId === study.patientId}
        busy={moving.isPending}
        onPress={() => moving.mutate({ ...study, patientId }, { onSuccess: onClose, onError })}
      />
    </Sheet>
  );
}

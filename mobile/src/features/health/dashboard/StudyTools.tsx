import type { ExportFormat } from '@govproc/core/studies';
import { EXPORT_FORMATS, EXPORTS } from '@govproc/core/studies';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { Button, ErrorNotice, Row, Sheet } from '@/components/ui';
import { shareFile } from '@/services/sharing';
import { useDirectoryApi } from '@/state/api';
import { openComparison } from '../links';
import { Menu } from '../Menu';
import { usePatientId } from '../people/queries';
import { useText } from '../text';

function useExport() {
  const api = useDirectoryApi();
  const patientId = usePatientId() ?? undefined;
  return useMutation({
    mutationFn: async (format: ExportFormat) =>
      shareFile({
        ...EXPORTS[format],
        content: await api.download('/studies/export', { query: { format, patientId } }),
      }),
  });
}

export function StudyTools({ studyCount }: { studyCount: number }) {
  const t = useText();
  const exporting = useExport();
  const [open, setOpen] = useState(false);
  return (
    <Menu>
      {studyCount > 1 && (
        <Row icon="compare-arrows" title={t('compare')} onPress={() => openComparison()} />
      )}
      <Row icon="ios-share" title={t('export')} onPress={() => setOpen(true)} />
      <Sheet
        open={open}
        onClose={() => setOpen(false)}
        icon="ios-share"
        title={t('export')}
        message={t('exportHint')}
      >
        {EXPORT_FORMATS.map((format) => (
          <Button
            key={format}
            variant="outlined"
            label={t(format)}
            busy={exporting.isPending && exporting.variables === format}
            onPress={() => exporting.mutate(format)}
          />
        ))}
        <ErrorNotice error={exporting.error} />
      </Sheet>
    </Menu>
  );
}

import type { VisitRequest, VisitSummary } from '@govproc/core/reports';
import { useMutation } from '@tanstack/react-query';
import { useFormat } from '@/i18n';
import { type OutgoingFile, shareFile } from '@/services/sharing';
import { useDirectoryApi } from '@/state/api';
import { usePatientId } from './people/queries';
import { today } from './periods';
import { useText } from './text';

/** Has a PDF of the chosen person's charts drawn, and hands it to the share sheet or the printer. */
export function useChartsPdf(send: (file: OutgoingFile) => Promise<void> = shareFile) {
  const t = useText();
  const api = useDirectoryApi();
  const patientId = usePatientId();
  const { locale } = useFormat();
  return useMutation({
    async mutationFn(wanted: VisitRequest) {
      const { pdfKey } = await api.post<VisitSummary>('/studies/summary', {
        ...wanted,
        patientId,
        locale,
      });
      await send({
        name: `${t('fileName')}-${today()}.pdf`,
        mime: 'application/pdf',
        content: await api.download(`/files/${pdfKey}`),
      });
    },
  });
}

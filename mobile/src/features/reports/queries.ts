import { LIMITS } from '@govproc/core/limits';
import type { Reading, Report } from '@govproc/core/reports';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useParams } from '@/components/navigation';
import { healthKey, usePeople, useStudy } from '@/features/health';
import { useFormat } from '@/i18n';
import { hasCode } from '@/services/errors';
import type { OutgoingFile } from '@/services/sharing';
import { useDirectoryApi } from '@/state/api';
import { keepOffline } from '@/state/queries';
import { useText } from './text';

interface Kinds {
  reading: Reading;
  report: Report;
}

/** The server gives up on a slow model first, and says so. */
const PATIENT = { silenceMs: (LIMITS.readingSeconds + 15) * 1000 };

const pathOf = (studyId: string, kind: keyof Kinds) =>
  `/studies/${encodeURIComponent(studyId)}/${kind}`;

/** The route's study with its reading or report, which is written when first asked for. */
export function useWriting<Kind extends keyof Kinds>(kind: Kind) {
  const t = useText();
  const api = useDirectoryApi();
  const { locale, calendarDate } = useFormat();
  const { id } = useParams<{ id: string }>();
  const study = useStudy(id);
  const path = pathOf(id, kind);
  const wanted = kind === 'report' ? { locale, pdf: false } : { locale };
  const write = () => api.post<Kinds[Kind]>(path, wanted, PATIENT);

  const query = useQuery<Kinds[Kind]>({
    // Under the health area's key, so that any change to a study asks again whether it is outdated.
    queryKey: healthKey(api, path, locale),
    queryFn: () =>
      api.get<Kinds[Kind]>(path, { query: { locale } }).catch((error: unknown) => {
        if (hasCode(error, 'not_found')) return write();
        throw error;
      }),
    persister: keepOffline(api),
    // A second try unasked would double the wait for a slow model.
    retry: false,
  });
  const update = useMutation({ mutationFn: write, onSuccess: () => query.refetch() });
  const whose = usePeople().find((person) => person.id && person.id === study.data?.patientId);
  const dated = study.data && t('study', { date: calendarDate(study.data.date) });
  const subtitle = [whose?.name, dated].filter(Boolean).join(' · ');
  return { id, study, query, update, subtitle };
}

/** Has a report's PDF drawn, and hands it to the share sheet or the printer. */
export function usePdf(send: (file: OutgoingFile) => Promise<void>, date: string | undefined) {
  const t = useText();
  const api = useDirectoryApi();
  return useMutation({
    async mutationFn({ studyId, locale }: Report) {
      const { pdfKey } = await api.post<Report>(pathOf(studyId, 'report'), { locale }, PATIENT);
      await send({
        name: `${[t('fileName'), date].filter(Boolean).join('-')}.pdf`,
        mime: 'application/pdf',
        content: await api.download(`/files/${pdfKey}`),
      });
    },
  });
}

import type { HeldDocument } from '@govproc/core/signing';
import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import type { Page } from '@/services/api';
import { useApi } from '@/state/api';
import { casesKey } from '@/state/cases';
import { keepOffline } from '@/state/queries';

/** A person's issued and signed documents at the active agency, or those of one case. */
export function useHeldDocuments(caseId?: string) {
  const api = useApi(caseId);
  const path = caseId ? `/cases/${caseId}/documents` : '/documents';
  return useQuery({
    queryKey: [...casesKey(api), path],
    queryFn: () => api.get<Page<HeldDocument>>(path),
    persister: keepOffline(api),
    subscribed: useIsFocused(),
  });
}

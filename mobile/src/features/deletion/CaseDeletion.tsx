import type { Deletion } from '@govproc/core/deletion';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { Button, Card, ConfirmSheet, ErrorNotice, Text } from '@/components/ui';
import { useFormat } from '@/i18n';
import type { Api } from '@/services/api';
import { hasCode } from '@/services/errors';
import { store, useStored, useStoredUnder } from '@/services/storage';
import { apiFor, useApi } from '@/state/api';
import { useLive } from '@/state/cases';
import { forgetReceipt } from '@/state/receipts';
import { GUEST, useServer } from '@/state/session';
import { Answers } from './Answers';
import { lookUp } from './receipts';
import { useText } from './text';

/** All that the phone keeps of a guest's request. Once the case is erased, its code finds nothing. */
interface CaseRequest {
  caseId: string;
  receipt: string;
  requestedAt: string;
}

const requestsKey = ({ server }: Api) => [server, GUEST, '', 'case-deletions'];

/** Reads the agency's answer. The phone then stops offering an erased case's code. */
async function followRequest(api: Api, { caseId, receipt }: CaseRequest) {
  const deletion = await lookUp(api, receipt);
  for (const { agencyId } of deletion.agencies.filter(({ outcome }) => outcome === 'erased')) {
    forgetReceipt(apiFor(api.server, GUEST, agencyId), caseId);
  }
  return deletion;
}

function RequestCard({ api, request }: { api: Api; request: CaseRequest }) {
  const t = useText();
  const format = useFormat();
  const { caseId, receipt, requestedAt } = request;
  const { data, error, refetch } = useQuery({
    queryKey: [...requestsKey(api), receipt],
    queryFn: () => followRequest(api, request),
    ...useLive(),
  });
  const settled =
    data?.agencies.every(({ answeredAt }) => answeredAt) || hasCode(error, 'not_found');
  return (
    <Card title={t('caseRequest')} icon="delete-forever">
      <Text variant="small" tone="muted">
        {t('caseRequested', { date: format.date(requestedAt) })}
      </Text>
      {data ? (
        <Answers agencies={data.agencies} />
      ) : (
        <ErrorNotice error={error} onRetry={refetch} />
      )}
      {settled && (
        <Button
          small
          variant="soft"
          label={t('dismiss')}
          onPress={() => store([...requestsKey(api), caseId], undefined)}
        />
      )}
    </Card>
  );
}

/** The requests that guests made on this phone, with their answers. */
export function GuestDeletions() {
  const api = apiFor(useServer(), GUEST, null);
  return useStoredUnder<CaseRequest>(requestsKey(api)).map((request) => (
    <RequestCard key={request.caseId} api={api} request={request} />
  ));
}

/** Lets a guest ask for one case to be erased. An account asks in Profile, for all of its data. */
export function CaseDeletion({ caseId, gone }: { caseId: string; gone?: boolean }) {
  const t = useText();
  const api = useApi(caseId);
  const key = [...requestsKey(api), caseId];
  const request = useStored<CaseRequest>(key);
  const [asking, setAsking] = useState(false);
  const ask = useMutation({
    async mutationFn() {
      const { receipt, deletionRequestedAt } = await api.post<Deletion>(
        `/cases/${caseId}/deletion`,
      );
      setAsking(false);
      await store(key, { caseId, receipt, requestedAt: deletionRequestedAt } satisfies CaseRequest);
    },
  });

  if (api.scope[1] !== GUEST) return null;
  if (request) return <RequestCard api={api} request={request} />;
  if (gone) return null;
  return (
    <>
      <Button
        variant="quiet"
        icon="delete-forever"
        label={t('askCase')}
        onPress={() => setAsking(true)}
      />
      <ConfirmSheet
        open={asking}
        onClose={() => setAsking(false)}
        icon="delete-forever"
        tone="danger"
        title={t('caseTitle')}
        message={t('caseExplanation')}
        confirmLabel={t('confirmCase')}
        onConfirm={ask.mutate}
        busy={ask.isPending}
        error={ask.error}
      />
    </>
  );
}

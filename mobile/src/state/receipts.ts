import type { Case } from '@govproc/core/cases';
import type { Api } from '@/services/api';
import {
  clearStored,
  readStored,
  store,
  storedKeysUnder,
  useStoredUnder,
} from '@/services/storage';
import { useApi } from './api';

export interface Receipt
  extends
    Pick<Case, 'id' | 'number' | 'procedureName' | 'trackingCode'>,
    // A receipt from before 0.3.0 lacks these.
    Partial<Pick<Case, 'procedureId' | 'userId' | 'fee' | 'createdAt'>> {
  /** An earlier attempt, whose reply was lost, had already filed it. */
  filedEarlier: boolean;
}

const receiptsKey = (api: Api) => [...api.scope, 'receipt'];

/** Stored until its result screen is left on purpose, so that nothing else can lose a guest's code. */
export function keepReceipt(api: Api, filed: Case, filedEarlier: boolean) {
  const { id, number, procedureId, procedureName, trackingCode, userId, fee, createdAt } = filed;
  const receipt = { id, number, procedureId, procedureName, trackingCode, userId, fee, createdAt };
  return store([...receiptsKey(api), id], { ...receipt, filedEarlier } satisfies Receipt);
}

export function forgetReceipt(api: Api, id: string): void {
  const key = storedKeysUnder(receiptsKey(api)).find(
    (each) => readStored<Receipt>(each)?.id === id,
  );
  if (key) void clearStored(key);
}

/** The latest submission whose result has not been put away. */
export function useReceipt(): Receipt | undefined {
  const receipts = useStoredUnder<Receipt>(receiptsKey(useApi()));
  return [...receipts].sort((a, b) => (b.createdAt ?? '').localeCompare(a.createdAt ?? ''))[0];
}

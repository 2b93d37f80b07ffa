import type { Case } from '@govproc/core/cases';
import type { Api } from '@/services/api';
import { useStored } from '@/services/storage';
import { useApi } from '@/state/api';

export interface Receipt extends Pick<Case, 'id' | 'number' | 'procedureName' | 'trackingCode'> {
  /** An earlier attempt, whose reply was lost, had filed it with other content. */
  filedEarlier: boolean;
}

export const receiptKey = (api: Api) => [...api.scope, 'receipt'];

/** The last submission, stored until its result screen is left so that a killed app keeps the code. */
export const useReceipt = () => useStored<Receipt>(receiptKey(useApi()));

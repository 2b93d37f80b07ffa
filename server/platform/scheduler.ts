import { AsyncLocalStorage } from 'node:async_hooks';
import { setMaxListeners } from 'node:events';
import { createTurns } from '@govproc/core/turns';

/** Whose turn a piece of heavy work takes. */
export interface Requester {
  id: string;
  /** Aborts when nobody waits for the result any more. */
  gone?: AbortSignal;
}

type Reason =
  'worker_busy' | 'worker_dropped' | 'worker_timeout' | 'worker_memory' | 'worker_crashed';

/** Heavy work was refused or ended early. An error that the work itself threw is passed on instead. */
export class WorkerError extends Error {
  override readonly name = 'WorkerError';

  constructor(readonly code: Reason) {
    super(code);
  }
}

/** Pieces of one kind of work that a requester may have running or waiting. */
export const MOST_PENDING = 1000;

const requesters = new AsyncLocalStorage<Requester>();

export const currentRequester = (): Requester => requesters.getStore() ?? { id: 'server' };

/** Charges all the heavy work that `work` leads to. Every request and job already runs so. */
export function onBehalfOf<Result>(requester: Requester, work: () => Result): Result {
  if (requester.gone) setMaxListeners(0, requester.gone);
  return requesters.run(requester, work);
}

/**
 * Shares `size` places for one kind of heavy work. Requesters are served in rotation, none holds
 * more than half of the places, and work whose requester has gone is not started.
 */
export function fairShare(size: number, mostPending = MOST_PENDING) {
  const inTurn = createTurns({ size, share: Math.ceil(size / 2) });
  const pending = new Map<string, number>();

  return async <Result>(work: () => Promise<Result>): Promise<Result> => {
    const { id, gone } = currentRequester();
    const before = pending.get(id) ?? 0;
    if (before >= mostPending) throw new WorkerError('worker_busy');
    pending.set(id, before + 1);
    try {
      return await inTurn(id, work, gone);
    } catch (error) {
      throw gone?.aborted && error === gone.reason ? new WorkerError('worker_dropped') : error;
    } finally {
      const left = (pending.get(id) ?? 1) - 1;
      if (left > 0) pending.set(id, left);
      else pending.delete(id);
    }
  };
}

interface Room {
  /** Tasks at once, in all. */
  size: number;
  /** Tasks at once under one key. */
  share: number;
}

interface Queue {
  running: number;
  waiting: Set<() => void>;
}

/**
 * Returns a function that runs each task when its key's turn comes, within this process. A task
 * whose `signal` aborts stops waiting.
 */
export function createTurns({ size, share }: Room) {
  /** The key that was served longest ago comes first. */
  const queues = new Map<string, Queue>();
  let running = 0;

  // The last place is kept for a key that has none.
  const mayStart = (queue: Queue) =>
    queue.running < share && running < (queue.running > 0 ? size - 1 : size);

  function serveWaiting() {
    for (const [key, queue] of queues) {
      const [start] = queue.waiting;
      if (!start || !mayStart(queue)) continue;
      queue.waiting.delete(start);
      queue.running += 1;
      running += 1;
      queues.delete(key);
      queues.set(key, queue);
      start();
    }
  }

  function turnIn(queue: Queue, signal?: AbortSignal) {
    return new Promise<void>((resolve, reject) => {
      function start() {
        signal?.removeEventListener('abort', leave);
        resolve();
      }
      function leave() {
        queue.waiting.delete(start);
        reject(signal?.reason);
      }
      signal?.addEventListener('abort', leave);
      queue.waiting.add(start);
      serveWaiting();
    });
  }

  return async <Result>(key: string, task: () => Promise<Result>, signal?: AbortSignal) => {
    signal?.throwIfAborted();
    const queue = queues.get(key) ?? { running: 0, waiting: new Set() };
    queues.set(key, queue);
    try {
      await turnIn(queue, signal);
      try {
        return await task();
      } finally {
        queue.running -= 1;
        running -= 1;
      }
    } finally {
      if (queue.running + queue.waiting.size === 0 && queues.get(key) === queue) queues.delete(key);
      serveWaiting();
    }
  };
}

/** Turns in which the tasks of one key run one after another. */
export const takingTurns = () => createTurns({ size: Infinity, share: 1 });

import { availableParallelism } from 'node:os';
import { currentRequester, fairShare } from './scheduler';
import { WorkerProcess, type Call } from './worker-process';

type Tasks = Record<string, (input: never) => unknown>;

export interface PoolOptions {
  /** The `*.worker.ts` file beside the caller, without its extension. */
  file: URL;
  /** How long one task may run, not counting its wait for a turn. */
  timeLimitMs: number;
  /** How much memory a worker may take. */
  memoryMB?: number;
  /** Tasks at once. By default one for each core, from 3 to 8. */
  size?: number;
  idleMs?: number;
}

/** Inputs and results are structured clones. */
export interface WorkerPool<T extends Tasks> {
  run<Name extends keyof T & string>(
    name: Name,
    input: Parameters<T[Name]>[0],
  ): Promise<Awaited<ReturnType<T[Name]>>>;
  /** Ends the workers now. A later task starts them again. */
  stop(): void;
}

const WATCH_MS = 100;
/** A task this long would be felt by the next requester, so a worker is started for them. */
const LONG_TASK_MS = 500;
/** Starting a worker takes longer than most tasks, so an unwanted one gets this long to finish. */
const GRACE_MS = 1000;

/** The default export of a `*.worker.ts` file. */
export const defineTasks = <T extends Tasks>(tasks: T): T => tasks;

/**
 * Runs tasks in worker processes, each in its requester's turn. A pool costs nothing until its
 * first task, so it can be a module's constant. Idle workers stop by themselves.
 */
export function createWorkerPool<T extends Tasks>({
  file,
  timeLimitMs,
  memoryMB = 1024,
  size = Math.min(Math.max(availableParallelism(), 3), 8),
  idleMs = 60_000,
}: PoolOptions): WorkerPool<T> {
  const inTurn = fairShare(size);
  const busy = new Set<WorkerProcess>();
  /** The one that worked last comes last. */
  const idle = new Map<WorkerProcess, NodeJS.Timeout>();

  function rest(worker: WorkerProcess) {
    const retire = () => idle.delete(worker) && worker.end();
    idle.set(worker, setTimeout(retire, idleMs).unref());
  }

  function take(): WorkerProcess {
    const [worker, retirement] = [...idle].at(-1) ?? [];
    if (!worker) return new WorkerProcess(file, memoryMB);
    clearTimeout(retirement);
    idle.delete(worker);
    return worker.ended ? take() : worker;
  }

  /** Holds a running task to its limits. The timer also keeps this process alive meanwhile. */
  function watch(worker: WorkerProcess, isFirstTask: boolean) {
    const { gone } = currentRequester();
    const started = performance.now();
    return setInterval(() => {
      const elapsedMs = performance.now() - started;
      if (elapsedMs > timeLimitMs) worker.end('worker_timeout');
      else if (worker.residentMB() > memoryMB) worker.end('worker_memory');
      else if (gone?.aborted && elapsedMs > GRACE_MS) worker.end('worker_dropped');
      // A first task is long anyway, since it loads the worker's code.
      const isLong = elapsedMs > LONG_TASK_MS * (isFirstTask ? 4 : 1);
      if (isLong && idle.size === 0 && busy.size < size) rest(new WorkerProcess(file, memoryMB));
    }, WATCH_MS);
  }

  async function dispatch(call: Call) {
    const isCold = idle.size + busy.size === 0;
    const worker = take();
    const watcher = watch(worker, isCold);
    busy.add(worker);
    try {
      return await worker.run(call);
    } finally {
      clearInterval(watcher);
      busy.delete(worker);
      // What one task left behind must not count against the next.
      if (worker.residentMB() > memoryMB / 2) worker.end();
      if (!worker.ended) rest(worker);
    }
  }

  return {
    async run(name, input) {
      const outcome = await inTurn(() => dispatch({ name, input }));
      if ('thrown' in outcome) throw Object.assign(new Error(), outcome.thrown);
      return outcome.value as never;
    },
    stop() {
      for (const worker of [...busy, ...idle.keys()]) worker.end();
    },
  };
}

import { availableParallelism } from 'node:os';
import { extname } from 'node:path';
import { fileURLToPath } from 'node:url';
import { kTransferable, kValue, Tinypool } from 'tinypool';

type Tasks = Record<string, (input: never) => unknown>;
type Outcome = { value: unknown } | { thrown: Record<string, unknown> };
type TaskHandler<T extends Tasks> = ((call: Call) => Promise<Outcome>) & { tasks: T };
interface Call {
  name: string;
  input: unknown;
}

export interface PoolOptions {
  /** The `*.worker.ts` file beside the caller, without its extension. */
  file: URL;
  /** How long one task may run, not counting its wait in the queue. */
  timeLimitMs: number;
  /** Tasks at once. By default, one for each core, up to 4. */
  size?: number;
  /** Tasks that may wait for a worker before more are refused. */
  maxWaiting?: number;
  idleMs?: number;
  /** A process gives its native memory back when it stops, and cannot crash the server. */
  runtime?: 'thread' | 'process';
}

/** Inputs and results are structured clones, so a Buffer arrives as a Uint8Array. */
export interface WorkerPool<T extends Tasks> {
  run<Name extends keyof T & string>(
    name: Name,
    input: Parameters<T[Name]>[0],
  ): Promise<Awaited<ReturnType<T[Name]>>>;
  /** Ends the workers now. A later task starts them again. */
  stop(): Promise<void>;
}

/** The pool could not finish a task. An error that the task itself threw is passed on instead. */
export class WorkerError extends Error {
  override readonly name = 'WorkerError';
  readonly code: 'worker_busy' | 'worker_timeout' | 'worker_crashed';

  constructor(code: WorkerError['code'], options?: ErrorOptions) {
    super(code, options);
    this.code = code;
  }
}

const handedOver = new WeakSet<object>();

/**
 * Has bytes move between threads, where they would be copied while other requests wait. The sender
 * is left with none. They must be a thread's input or result, or a member of it.
 */
export function handOver<Bytes extends Uint8Array>(bytes: Bytes): Bytes {
  // Small buffers share their memory with others.
  if (bytes.length > Buffer.poolSize) handedOver.add(bytes);
  return bytes;
}

function transfersIn(value: unknown) {
  if (typeof value !== 'object' || value === null) return [];
  const members = value instanceof Uint8Array ? [value] : Object.values(value);
  return members.filter((member) => handedOver.has(member)).map(({ buffer }) => buffer);
}

/** The default export of a `*.worker.ts` file. */
export function defineTasks<T extends Tasks>(tasks: T): TaskHandler<T> {
  async function handle({ name, input }: Call): Promise<Outcome> {
    try {
      const outcome = { value: await tasks[name]?.(input as never) };
      const transfers = transfersIn(outcome.value);
      if (transfers.length === 0) return outcome;
      return Tinypool.move({ [kTransferable]: transfers, [kValue]: outcome }) as never;
    } catch (error) {
      // Cloning an Error would drop its own fields, such as `code`.
      const failure = error instanceof Error ? error : new Error(String(error));
      const { name, message, stack } = failure;
      return { thrown: { ...failure, name, message, stack } };
    }
  }
  return Object.assign(handle, { tasks });
}

const EXTENSION = extname(fileURLToPath(import.meta.url));
const NODE_ARGUMENTS =
  EXTENSION === '.ts' ? ['--import', new URL('./workers-typescript.js', import.meta.url).href] : [];

/** Admits `size` holders at a time, in order of arrival. */
function createGate(size: number, maxWaiting: number) {
  const waiting: (() => void)[] = [];
  let inside = 0;
  return {
    async enter() {
      if (inside < size) inside += 1;
      else if (waiting.length >= maxWaiting) throw new WorkerError('worker_busy');
      else await new Promise<void>((admit) => waiting.push(admit));
    },
    leave() {
      const admit = waiting.shift();
      if (admit) admit();
      else inside -= 1;
    },
  };
}

/**
 * A pool costs nothing until its first task, so it can be a module's constant. Idle workers stop
 * by themselves and never keep the process alive.
 */
export function createWorkerPool<Handler extends TaskHandler<Tasks>>({
  file,
  timeLimitMs,
  size = Math.min(4, availableParallelism()),
  maxWaiting = 500,
  idleMs = 60_000,
  runtime = 'thread',
}: PoolOptions): WorkerPool<Handler['tasks']> {
  const gate = createGate(size, maxWaiting);
  let pool: Tinypool | undefined;

  function start() {
    const started = new Tinypool({
      runtime: runtime === 'thread' ? 'worker_threads' : 'child_process',
      execArgv: NODE_ARGUMENTS,
      env: { ...process.env } as Record<string, string>,
      serialization: 'advanced',
      // A thread that waits on atomics runs no finalizers, so it would hold native memory.
      useAtomics: false,
      minThreads: 0,
      maxThreads: size,
      idleTimeout: idleMs,
    });
    // A worker that dies between tasks is replaced by the next task; unheard, this would throw.
    return started.on('error', () => {});
  }

  async function dispatch(call: Call): Promise<Outcome> {
    await gate.enter();
    const signal = AbortSignal.timeout(timeLimitMs);
    try {
      pool ??= start();
      const transferList = transfersIn(call.input);
      return await pool.run(call, { filename: file.href + EXTENSION, signal, transferList });
    } catch (cause) {
      throw new WorkerError(signal.aborted ? 'worker_timeout' : 'worker_crashed', { cause });
    } finally {
      gate.leave();
    }
  }

  return {
    async run(name, input) {
      const outcome = await dispatch({ name, input });
      if ('thrown' in outcome) throw Object.assign(new Error(), outcome.thrown);
      return outcome.value as never;
    },
    async stop() {
      const stopping = pool;
      pool = undefined;
      await stopping?.destroy();
    },
  };
}

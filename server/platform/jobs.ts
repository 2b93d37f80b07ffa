import { publish } from './bus';
import type { Context } from './context';
import { onBehalfOf } from './scheduler';
import { takingTurns } from '@govproc/core/turns';

/**
 * Background work. It runs at start, then every `everyMs` and when woken, one run at a time in
 * each process. Every process runs it, so claim a row with a conditional update before acting.
 */
export interface Job {
  name: string;
  everyMs: number;
  /** `stopping` aborts when the server is shutting down, which waits for the run to end. */
  run(ctx: Context, stopping: AbortSignal): Promise<unknown>;
}

/** Runs a job soon in every process, once the transaction commits. */
export const wakeJob = (ctx: Context, name: string) => publish(ctx, 'job.wake', { name });

function schedule(ctx: Context, job: Job, stopping: AbortSignal) {
  const inTurn = takingTurns();
  /** The run that has not begun, which answers every call until it does. */
  let next: Promise<void> | undefined;

  async function attempt() {
    next = undefined;
    try {
      // Not on behalf of the request that happened to wake it.
      if (!stopping.aborted) await onBehalfOf({ id: job.name }, () => job.run(ctx, stopping));
    } catch (err) {
      ctx.log.error({ err, job: job.name }, 'job failed');
    }
  }

  const run = () => (next ??= inTurn(job.name, attempt));

  const timer = setInterval(run, job.everyMs);
  stopping.addEventListener('abort', () => clearInterval(timer));
  ctx.bus.subscribe('job.wake', ({ name }) => name === job.name && run());
  void run();
  return run;
}

export function startJobs(ctx: Context) {
  const jobs = ctx.domains
    .flatMap((domain) => domain.jobs ?? [])
    .map((job) => {
      const stopper = new AbortController();
      return { name: job.name, stopper, run: schedule(ctx, job, stopper.signal) };
    });

  /** Runs one job, or all, and waits for the end. */
  async function run(name?: string) {
    await Promise.all(jobs.filter((job) => !name || job.name === name).map((job) => job.run()));
  }

  return {
    run,
    stop() {
      jobs.forEach(({ stopper }) => stopper.abort());
      return run();
    },
  };
}

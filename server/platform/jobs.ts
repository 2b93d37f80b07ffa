import { publish } from './bus';
import type { Context } from './context';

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
  let latest = Promise.resolve();
  let waiting = false;

  async function attempt() {
    waiting = false;
    try {
      if (!stopping.aborted) await job.run(ctx, stopping);
    } catch (err) {
      ctx.log.error({ err, job: job.name }, 'job failed');
    }
  }

  function run() {
    if (!waiting) latest = latest.then(attempt);
    waiting = true;
    return latest;
  }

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

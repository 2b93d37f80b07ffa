import { MINUTE } from '../platform';
import { createWorkerPool } from '../platform/workers';
import { tasks } from './tasks';

type Tasks = typeof tasks;

/** About 2,000 results, which take far less time than starting a worker. */
const LIGHT_CHARS = 500_000;

const workers = createWorkerPool<Tasks>({
  file: new URL('./tasks.worker', import.meta.url),
  timeLimitMs: MINUTE,
});

export async function compute<Name extends keyof Tasks>(
  name: Name,
  input: Parameters<Tasks[Name]>[0],
): Promise<Awaited<ReturnType<Tasks[Name]>>> {
  const size = input.rows.reduce((sum, { results }) => sum + results.length, 0);
  return size > LIGHT_CHARS ? workers.run(name, input) : (tasks[name](input as never) as never);
}

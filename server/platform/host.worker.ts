// The program of every worker process: it runs the tasks of the file that it is given.
import type { Call, Outcome } from './worker-process';

type Tasks = Record<string, (input: unknown) => unknown>;

process.on('disconnect', () => process.exit());
// These reach the whole process group, while the server still finishes its requests.
process.on('SIGINT', () => {}).on('SIGTERM', () => {});
// What a library prints about a file would land in the server's log, and may quote the file.
for (const method of ['debug', 'info', 'log', 'warn', 'error'] as const) console[method] = () => {};

const { default: tasks } = (await import(process.argv[2] ?? '')) as { default: Tasks };

async function perform({ name, input }: Call): Promise<Outcome> {
  try {
    return { value: await tasks[name]?.(input) };
  } catch (error) {
    // Cloning an Error would drop its own fields, such as `code`.
    const failure = error instanceof Error ? error : new Error(String(error));
    const { name, message, stack } = failure;
    return { thrown: { ...failure, name, message, stack } };
  }
}

process.on('message', async (call: Call) => process.send?.(await perform(call)));
// Node would print the error's message, which may quote a citizen's data.
process.on('uncaughtException', () => process.exit(1));

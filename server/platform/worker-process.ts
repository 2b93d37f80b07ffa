import { fork, type ChildProcess } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { extname } from 'node:path';
import { fileURLToPath } from 'node:url';
import { WorkerError } from './scheduler';

export interface Call {
  name: string;
  input: unknown;
}
export type Outcome = { value: unknown } | { thrown: Record<string, unknown> };

const EXTENSION = extname(fileURLToPath(import.meta.url));
const HOST = new URL(`./host.worker${EXTENSION}`, import.meta.url);
const LOADER =
  EXTENSION === '.ts' ? ['--import', new URL('./workers-typescript.js', import.meta.url).href] : [];

// A worker in the middle of a task would not notice that the server has ended.
const children = new Set<ChildProcess>();
process.on('exit', () => children.forEach((child) => child.kill('SIGKILL')));

/**
 * Runs one task at a time. Unlike a thread, a process can be measured and ended whatever it is
 * doing, gives native memory back, and cannot crash the server.
 */
export class WorkerProcess {
  ended = false;
  private readonly child: ChildProcess;
  private task?: { resolve(outcome: Outcome): void; reject(error: WorkerError): void };

  constructor(file: URL, memoryMB: number) {
    this.child = fork(HOST, [file.href + EXTENSION], {
      // Where the system does not tell a process's memory, at least its heap is capped.
      execArgv: [...LOADER, `--max-old-space-size=${memoryMB}`],
      serialization: 'advanced',
    })
      .on('message', (outcome: Outcome) => this.task?.resolve(outcome))
      .on('error', () => this.end())
      .on('exit', (_code, signal) => this.end(signal === 'SIGABRT' ? 'worker_memory' : undefined));
    children.add(this.child);
    this.child.unref();
    this.child.channel?.unref();
  }

  /** Zero on systems other than Linux. */
  residentMB(): number {
    try {
      const status = readFileSync(`/proc/${this.child.pid}/status`, 'latin1');
      return Number(/VmRSS:\s*(\d+)/.exec(status)?.[1] ?? 0) / 1024;
    } catch {
      return 0;
    }
  }

  run(call: Call): Promise<Outcome> {
    return new Promise((resolve, reject) => {
      this.task = { resolve, reject };
      this.child.send(call);
    });
  }

  end(reason: WorkerError['code'] = 'worker_crashed'): void {
    this.ended = true;
    this.task?.reject(new WorkerError(reason));
    this.child.kill('SIGKILL');
    children.delete(this.child);
  }
}

import { spawn, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { setTimeout as pause } from 'node:timers/promises';
import type { Environment } from '../platform/config';
import { actorsAt, ADMIN_KEY } from './actors';
import { GOVPROC } from './cli';

const READY_WITHIN_MS = 120_000;
const KEPT_OUTPUT = 200_000;

export async function freePorts(count: number): Promise<number[]> {
  const servers = Array.from({ length: count }, () => createServer().listen(0, '127.0.0.1'));
  await Promise.all(servers.map((server) => once(server, 'listening')));
  const ports = servers.map((server) => (server.address() as AddressInfo).port);
  await Promise.all(servers.map((server) => once(server.close(), 'close')));
  return ports;
}

export type Program = Awaited<ReturnType<typeof startProgram>>;

/** Starts a program and waits until `ready` holds. It does not outlive this process. */
export async function startProgram(
  [program = '', ...args]: string[],
  options: SpawnOptions,
  ready: (output: string) => unknown,
) {
  const child = spawn(program, args, { stdio: ['ignore', 'pipe', 'pipe'], ...options });
  const abandon = () => child.kill('SIGKILL');
  process.on('exit', abandon);
  const ended = once(child, 'exit').finally(() => process.off('exit', abandon));
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream?.on('data', (chunk) => (output = (output + chunk).slice(-KEPT_OUTPUT)));
  }

  const deadline = Date.now() + READY_WITHIN_MS;
  const isReady = async () => ready(output);
  while (!(await isReady().catch(() => false))) {
    if (child.exitCode !== null || child.signalCode || Date.now() > deadline) {
      abandon();
      throw new Error(`${program} did not start:\n${output}`);
    }
    await pause(50);
  }

  return {
    pid: child.pid ?? 0,
    output: () => output,
    /** Resolves with the exit status. */
    async stop(signal: NodeJS.Signals = 'SIGTERM'): Promise<number | null> {
      child.kill(signal);
      return (await ended)[0];
    },
  };
}

export type ServerProcess = Awaited<ReturnType<typeof startServerProcess>>;

/** `govproc serve` in a process of its own, with none of this one's settings. */
export async function startServerProcess(env: Environment, command = [...GOVPROC, 'serve']) {
  const address = /is at (\S+)\n/;
  const program = await startProgram(
    command,
    { env: { PATH: process.env.PATH, PORT: '0', ADMIN_KEY, ...env } },
    (output) => address.test(output),
  );
  return { ...program, ...actorsAt(program.output().match(address)?.[1] ?? '') };
}

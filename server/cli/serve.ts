import type { Command } from 'commander';
import { startServer } from '../app';
import { readConfig, type Modes } from '../platform/config';

async function serve(modes: Modes) {
  const server = await startServer(readConfig(process.env, modes));
  console.log(`Government Procedures is at ${server.ctx.publicUrl()}`);
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, server.stop);
}

export function define(command: Command): void {
  command
    .option('--demo', 'add made-up agencies and a demo account')
    .option('--memory', 'keep records and files in memory only')
    .action(serve);
}

import type { Command } from 'commander';
import { restore } from '../backup';
import { readConfig } from '../platform/config';
import { printBackup, withInstallation } from './installation';
import type { OutputOptions } from './output';

async function run(folder: string, options: OutputOptions) {
  const manifest = await withInstallation(readConfig(process.env), (ctx, progress) =>
    restore(ctx, folder, progress),
  );
  printBackup(options, folder, manifest);
}

export function define(command: Command): void {
  command
    .argument('<folder>', 'a folder made by govproc backup')
    .option('--json', 'print JSON')
    .action(run);
}

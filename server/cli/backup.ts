import { existsSync } from 'node:fs';
import type { Command } from 'commander';
import { backUp } from '../backup';
import { OperatorError } from '../platform';
import { readConfig } from '../platform/config';
import { sqliteFile } from '../platform/db/sqlite';
import { printBackup, withInstallation } from './installation';
import type { OutputOptions } from './output';

async function run(folder: string, options: OutputOptions) {
  const config = readConfig(process.env);
  if (!config.DATABASE_URL && !existsSync(sqliteFile(config))) {
    throw new OperatorError(`DATA_DIR: There is no database in ${config.DATA_DIR}`);
  }
  const { manifest, lostFiles } = await withInstallation(config, (ctx, progress) =>
    backUp(ctx, folder, progress),
  );
  printBackup(options, folder, manifest);
  if (lostFiles.length > 0) {
    throw new OperatorError(
      `The backup lacks ${lostFiles.length} of the files, which are missing or damaged in the file store; its manifest.json lists them. Are DATA_DIR and the S3 settings the server’s?`,
    );
  }
}

export function define(command: Command): void {
  command.argument('<folder>', 'a new or empty folder').option('--json', 'print JSON').action(run);
}

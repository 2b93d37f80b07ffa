import type { Manifest, Progress } from '../backup';
import { domains } from '../domains';
import { SECOND, type Config, type Context } from '../platform';
import { ownUrl } from '../platform/http/exposure';
import { closeContext, openContext } from '../platform/open';
import { printRecord, type OutputOptions } from './output';

/** One line that keeps changing on a terminal, and a line now and then in a log. */
function showProgress() {
  const { stderr } = process;
  const everyMs = stderr.isTTY ? SECOND / 10 : 2 * SECOND;
  let shown = { step: '', at: 0 };
  const clear = () => stderr.isTTY && stderr.cursorTo(0) && stderr.clearLine(0);
  const progress: Progress = (step, done, total) => {
    if (step === shown.step && done !== total && Date.now() - shown.at < everyMs) return;
    shown = { step, at: Date.now() };
    clear();
    stderr.write(`${step}: ${done}${total ? ` of ${total}` : ''}${stderr.isTTY ? '' : '\n'}`);
  };
  return { progress, clear };
}

/** Opens the database and the file store that `serve` would, for a long command. */
export async function withInstallation<Result>(
  config: Config,
  work: (ctx: Context, progress: Progress) => Promise<Result>,
) {
  const publicUrl = () => config.PUBLIC_URL ?? ownUrl(config, config.PORT);
  const ctx = await openContext({ config, domains, now: () => new Date(), publicUrl });
  const { progress, clear } = showProgress();
  try {
    return await work(ctx, progress);
  } finally {
    clear();
    await closeContext(ctx);
  }
}

export function printBackup(options: OutputOptions, folder: string, manifest: Manifest): void {
  const { createdAt, rowCounts, absentFiles } = manifest;
  const { users: accounts = 0, cases = 0 } = rowCounts;
  const files = (rowCounts.files ?? 0) - absentFiles.length;
  const lines = { Backup: folder, Made: createdAt, Accounts: accounts, Cases: cases, Files: files };
  printRecord(options, { folder, createdAt, accounts, cases, files }, lines);
}

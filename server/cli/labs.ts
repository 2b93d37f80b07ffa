import { readFile, stat } from 'node:fs/promises';
import type { ExtractedReport, ExtractedValue } from '@govproc/core/extraction';
import { LIMITS, MB } from '@govproc/core/limits';
import { type Command, Option } from 'commander';
import { failureOf, readReport, steps } from '../labs/cli';
import { ApiError, errorCode } from '../platform/errors';
import { plain, printJson, printRows, type OutputOptions } from './output';

interface Options extends OutputOptions {
  password?: string;
}

async function readOne(file: string, password?: string): Promise<ExtractedReport> {
  if ((await stat(file)).size > LIMITS.uploadMB * MB)
    throw new ApiError(413, 'too_large', `A file may have ${LIMITS.uploadMB} MB at most`);
  const bytes = await readFile(file);
  return readReport([async () => bytes], steps, { password });
}

function rangeText({ refLow, refHigh }: ExtractedValue): string {
  if (refLow === null) return refHigh === null ? '' : `up to ${refHigh}`;
  return refHigh === null ? `from ${refLow}` : `${refLow} to ${refHigh}`;
}

function print(file: string, { date, dateChoices, lab, values }: ExtractedReport, json?: boolean) {
  if (json) {
    const printed = values.map(({ strip, ...value }) => ({
      ...value,
      doubtful: value.doubts.length > 0,
    }));
    return printJson({ file, date, dateChoices, lab, values: printed });
  }
  console.log(
    plain(
      `${file}: ${lab ?? 'lab not found'}, ${date ?? ['date not found', ...dateChoices].join('; maybe ')}`,
    ),
  );
  printRows([
    ['Test', 'Result', 'Unit', 'Range', 'Check'],
    ...values.map((value) => [
      value.name,
      value.text ?? `${value.comparator ?? ''}${value.value}`,
      value.unit,
      rangeText(value),
      value.doubts.join(', ').replaceAll('_', ' '),
    ]),
  ]);
}

/** One file that cannot be read does not stop the others. */
async function extract(files: string[], { json, password }: Options) {
  for (const file of files) {
    try {
      print(file, await readOne(file, password), json);
    } catch (thrown) {
      const isExplained =
        thrown instanceof Error &&
        (thrown instanceof ApiError || 'syscall' in thrown || failureOf(thrown));
      if (!isExplained) throw thrown;
      const error = { code: errorCode(thrown), message: thrown.message };
      if (json) printJson({ file, date: null, lab: null, values: [], error });
      console.error(plain(`error: ${file}: ${error.message}`));
      process.exitCode = 1;
    }
  }
}

export function define(command: Command): void {
  command
    .command('extract')
    .description('Print the date, lab and values of each report')
    .argument('<file...>', 'PDFs or photos, one report each')
    .addOption(new Option('--password <password>', 'opens protected PDFs').env('PDF_PASSWORD'))
    .option('--json', 'one line of JSON a file')
    .action(extract);
}

import { readFile, stat } from 'node:fs/promises';
import {
  type ExtractedReport,
  type ExtractedStudy,
  type ExtractedValue,
  type Omission,
  OMISSIONS,
} from '@govproc/core/extraction';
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

const LEFT_OUT: Record<Omission, string> = {
  undated: 'with no date',
  notLab: 'not lab results',
  inError: 'entered in error',
  noResult: 'with no result',
};

function rangeText({ refText, refLow, refHigh }: ExtractedValue): string {
  if (refText) return refText;
  if (refLow === null) return refHigh === null ? '' : `up to ${refHigh}`;
  return refHigh === null ? `from ${refLow}` : `${refLow} to ${refHigh}`;
}

const withoutStrips = <Study extends ExtractedStudy>(study: Study) => ({
  ...study,
  values: study.values.map(({ strip, ...value }) => ({
    ...value,
    doubtful: value.doubts.length > 0,
  })),
});

function printStudy(file: string, { date, dateChoices, lab, patient, values }: ExtractedStudy) {
  const day = date ?? ['date not found', ...new Set(dateChoices)].join('; maybe ');
  console.log(
    plain(`${file}: ${[patient.name ?? [], lab ?? 'lab not found', day].flat().join(', ')}`),
  );
  printRows([
    ['Test', 'Result', 'Unit', 'Range', 'Mark', 'Check'],
    ...values.map((value) => [
      value.name,
      value.text ?? `${value.comparator ?? ''}${value.digits ?? value.value}`,
      value.unit,
      rangeText(value),
      value.category ?? value.mark ?? '',
      value.doubts.join(', ').replaceAll('_', ' '),
    ]),
  ]);
}

function print(file: string, report: ExtractedReport, json?: boolean) {
  const { studies, leftOut, unreadTests } = report;
  if (json)
    return printJson({ file, ...withoutStrips(report), studies: studies.map(withoutStrips) });
  for (const study of studies) printStudy(file, study);
  const omitted = OMISSIONS.flatMap((why) =>
    leftOut[why] ? `${leftOut[why]} ${LEFT_OUT[why]}` : [],
  );
  if (omitted.length > 0) console.log(`Left out: ${omitted.join(', ')}`);
  if (unreadTests.length > 0) console.log(plain(`Not read: ${unreadTests.join(', ')}`));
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
      if (json) printJson({ file, date: null, lab: null, values: [], studies: [], error });
      console.error(plain(`error: ${file}: ${error.message}`));
      process.exitCode = 1;
    }
  }
}

export function define(command: Command): void {
  command
    .command('extract')
    .description('Print the dates, lab, patient and values of each file')
    .argument('<file...>', 'PDFs, photos, CSV, XLSX, FHIR JSON or NDJSON, each read by itself')
    .addOption(new Option('--password <password>', 'opens protected PDFs').env('PDF_PASSWORD'))
    .option('--json', 'one line of JSON a file')
    .action(extract);
}

import { MODES, STARTS, type Mode } from '@govproc/core/catalog';
import { InvalidArgumentError, Option, type Command } from 'commander';
import {
  COLUMN_NAMES,
  columnNamed,
  isError,
  quote,
  readCatalogFile,
  type CatalogFile,
  type Problem,
  type ReadOptions,
} from '../catalog/cli';
import { OperatorError } from '../platform/errors';
import { plain, type OutputOptions } from './output';

export interface FileOptions extends OutputOptions {
  locale: string;
  mode?: Mode;
  start?: ReadOptions['start'];
  column?: ReadOptions['columns'];
  sheet?: string;
}

/** How many of each column's problems are printed for people. */
const SHOWN = { warning: 5, error: 50 };

function addColumn(choice: string, chosen: FileOptions['column']): FileOptions['column'] {
  const [, name = '', header = ''] = /^([^=]*)=(.*)$/s.exec(choice) ?? [];
  const column = columnNamed(name);
  if (!column)
    throw new InvalidArgumentError(
      `Use NAME=HEADER, where NAME is one of ${COLUMN_NAMES.join(', ')}.`,
    );
  return { ...chosen, [column]: header.trim() };
}

export const localeOption = (meaning: string) =>
  new Option('--locale <locale>', meaning).argParser((locale) => {
    const tag = locale.trim().replace('_', '-');
    // Intl would take "spanish" for a language that it does not know, and so for English.
    if (/^[a-z]{2,3}(-[a-z]{4})?(-[a-z]{2}|-\d{3})?$/i.test(tag))
      return new Intl.Locale(tag).baseName;
    throw new InvalidArgumentError('Use a locale such as en or es-GT.');
  });

export const withFileOptions = (command: Command) =>
  command
    .argument('<file>', 'a JSON, CSV or XLSX catalog')
    .addOption(new Option('--mode <mode>', 'for rows that state none').choices(MODES))
    .addOption(
      new Option('--start <start>', 'for rows with no form that state none').choices(STARTS),
    )
    .option('--column <name=header>', 'read a column from this header; may be repeated', addColumn)
    .option('--sheet <name>', 'read only this sheet of a workbook');

export const readFile = (path: string, { locale, mode, start, column, sheet }: FileOptions) =>
  readCatalogFile(path, { locale, mode, start, columns: column, sheet });

function lineOf({ severity, sheet, row, column, message }: Problem): string {
  const place = [
    sheet && `sheet ${quote(sheet)}`,
    row && `row ${row}`,
    column && `column ${quote(column)}`,
  ];
  return plain([severity, place.filter(Boolean).join(', '), message].filter(Boolean).join(': '));
}

/** Errors come last, where a terminal leaves them in view. */
export function printProblems(problems: Problem[], print: (line: string) => void): void {
  for (const severity of ['warning', 'error'] as const) {
    const counts = new Map<string | undefined, number>();
    const all = problems.filter((problem) => problem.severity === severity);
    const shown = all.filter(({ column }) => {
      const count = (counts.get(column) ?? 0) + 1;
      counts.set(column, count);
      return count <= SHOWN[severity];
    });
    for (const problem of shown) print(lineOf(problem));
    if (shown.length < all.length)
      print(`${severity}: ${all.length - shown.length} more; --json lists them all`);
  }
}

export function refuseErrors(
  { problems }: Pick<CatalogFile, 'problems'>,
  consequence: string,
): void {
  if (!problems.some(isError)) return;
  printProblems(problems.filter(isError), console.error);
  throw new OperatorError(consequence);
}

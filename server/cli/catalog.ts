import { extname } from 'node:path';
import type { Catalog } from '@govproc/core/catalog';
import { languageOf } from '@govproc/core/language';
import { Option, type Command } from 'commander';
import {
  filesOf,
  FORMATS,
  isError,
  templateCatalog,
  writeCatalog,
  type CatalogContent,
  type CatalogStatus,
  type Format,
} from '../catalog/cli';
import { OperatorError } from '../platform/errors';
import { saveFiles } from './catalog-attachments';
import {
  localeOption,
  printProblems,
  readFile,
  refuseErrors,
  withFileOptions,
  type FileOptions,
} from './catalog-file';
import { importCatalog } from './catalog-import';
import { connect, withServerOptions, type ServerOptions } from './client';
import { defineFromPdf } from './from-pdf';
import { plain, printJson, printRows, type OutputOptions } from './output';
import { saveFile } from './save-file';

const BEST_RESULTS = 10;

interface SaveOptions extends OutputOptions {
  locale?: string;
  format?: Format;
  overwrite?: boolean;
}

async function check(path: string, options: FileOptions) {
  const { procedures, problems, columns } = await readFile(path, options);
  const errors = problems.filter(isError).length;
  if (errors > 0) process.exitCode = 1;
  if (options.json) return printJson({ procedures, problems });

  if (columns.size > 0) printRows([['HEADER', 'READ AS'], ...columns, []]);
  printProblems(problems, console.log);
  console.log(
    `Procedures: ${procedures.length}. Errors: ${errors}. Warnings: ${problems.length - errors}.`,
  );
}

async function search(path: string, queries: string[], options: FileOptions) {
  const [{ createSearch }, file] = await Promise.all([
    import('@govproc/core/search'),
    readFile(path, options),
  ]);
  refuseErrors(file, 'The file has errors');
  const find = createSearch(file.procedures, { locale: options.locale, synonyms: file.synonyms });
  for (const query of queries) {
    const { procedures, partial } = find(query);
    const best = procedures.slice(0, BEST_RESULTS);
    if (options.json) {
      printJson({ query, ids: best.map(({ id }) => id), partial });
      continue;
    }
    const verdict =
      best.length === 0 ? ' nothing matches' : partial ? ' no full match; the closest are' : '';
    console.log(`${plain(query)}:${verdict}`);
    printRows([...best.map(({ id, name }) => ['', id, name]), []]);
  }
}

function formatFor(path: string | undefined, options: SaveOptions): Format {
  const ending = path ? extname(path).slice(1).toLowerCase() : 'json';
  const format = options.format ?? FORMATS.find((name) => name === ending);
  if (!format)
    throw new OperatorError('End the file’s name in .json, .csv or .xlsx, or give --format');
  return format;
}

async function save(catalog: CatalogContent, path: string | undefined, options: SaveOptions) {
  const bytes = await writeCatalog(catalog, formatFor(path, options), languageOf(options.locale));
  if (!path) return void process.stdout.write(bytes);
  await saveFile(path, bytes, { overwrite: options.overwrite });
  if (options.json) printJson({ file: path, count: catalog.items.length });
  else console.log(`Wrote ${path}. Procedures: ${catalog.items.length}.`);
}

async function exportCatalog(path: string | undefined, options: SaveOptions & ServerOptions) {
  const server = connect(options);
  const { locale, files } = await server.get<CatalogStatus>('/office/catalog');
  const { items, synonyms } = await server.get<Catalog>('/office/procedures');
  const contents = items.map(({ agencyId, version, ...content }) => content);
  if (!path && contents.some((content) => filesOf(content).length > 0)) {
    console.error('warning: Templates and blank forms are saved only when a file is named');
  }
  const portable = path ? await saveFiles(server, contents, files, path) : contents;
  await save({ items: portable, synonyms }, path, { locale, ...options });
}

const withSaveOptions = (command: Command) =>
  command
    .addOption(localeOption('the language of the headers'))
    .addOption(new Option('--format <format>', 'by default, the file’s ending').choices(FORMATS))
    .option('--overwrite', 'replace the file if it exists');

export function define(catalog: Command): void {
  const offline = (name: string) =>
    withFileOptions(catalog.command(name))
      .addOption(localeOption('the file’s language and country').default('en'))
      .option('--json', 'print JSON');

  offline('check').description('Read a catalog file and list its problems').action(check);

  withServerOptions(withFileOptions(catalog.command('import')))
    .description('Publish a file as the agency’s catalog, all or nothing')
    .addOption(localeOption('the file’s language and country, if not the agency’s'))
    .option('--dry-run', 'only show what would be added, changed and withdrawn')
    .option('--withdraw-most', 'allow withdrawing more than half of the catalog')
    .action(importCatalog);

  withServerOptions(withSaveOptions(catalog.command('export')))
    .description('Save the published catalog in a form that imports back unchanged')
    .argument('[file]', 'a .json, .csv or .xlsx file; without one, JSON is printed')
    .action(exportCatalog);

  offline('search')
    .description('Search a catalog file as the app does')
    .argument('<query...>', 'what a citizen would type')
    .action(search);

  defineFromPdf(catalog.command('from-pdf'));

  withSaveOptions(catalog.command('template'))
    .description('Write a file with every column and one example')
    .argument('<file>', 'a .json, .csv or .xlsx file')
    .action((path: string, options: SaveOptions) =>
      save(templateCatalog(languageOf(options.locale)), path, options),
    );
}

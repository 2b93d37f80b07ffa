import { createReadStream } from 'node:fs';
import type { ProcedureContent } from '@govproc/core/catalog';
import { LIMITS, MB } from '@govproc/core/limits';
import { decodeText, isWorkbook, readSheets, SheetError } from '../../platform/spreadsheets';
import { assignIds } from './assign-ids';
import { chooseSheets, type SheetOptions } from './choose-sheets';
import type { ColumnName } from './column-names';
import { headerScore, tableOf } from './headers';
import { TOO_LARGE, TOO_MANY_PROCEDURES } from './limits';
import { checkLocalFiles } from './local-files';
import { CatalogFileError, errorAt, quote, warningAt, type Problem } from './problem';
import { readJson } from './read-json';
import { readTable, type Entry, type TableOptions } from './read-table';
import type { Property, Table } from './table';

export type ReadOptions = SheetOptions & TableOptions;

export interface CatalogFile {
  /** Those that could be read. They are the whole file only if no problem is an error. */
  procedures: ProcedureContent[];
  problems: Problem[];
  /** Undefined where the file has no place for them, as in a spreadsheet. */
  synonyms?: string[][];
  entries: Entry[];
  /** What the file decides. An import leaves a procedure's other properties as they are. */
  properties: Set<Property>;
  /** What each header was read as. */
  columns: Map<string, ColumnName>;
}

interface Source {
  tables: Table[];
  exactProperties?: Property[];
  synonyms?: string[][];
}

const CODE_FENCE = /^\s*```/;
/** A CSV file may open with a bracketed title or header, such as "[Draft] Services". */
const JSON_START = /^\s*(?:\{|\[(?!\p{Lu}|\w+\].)|\/[/*])/u;

export const isError = ({ severity }: Problem) => severity === 'error';

async function open(bytes: Buffer, options: ReadOptions, problems: Problem[]): Promise<Source> {
  if (bytes.length > LIMITS.catalogMB * MB) throw new CatalogFileError(TOO_LARGE);
  const text = isWorkbook(bytes) ? '' : decodeText(bytes);
  if (CODE_FENCE.test(text))
    throw new CatalogFileError('The file is a Markdown code block. Remove its two ``` lines');
  if (JSON_START.test(text)) {
    const { table, ...rest } = readJson(text, options);
    return { tables: [table], ...rest };
  }
  const sheets = await readSheets(bytes, (cells) => headerScore(cells, options));
  const tables = sheets.map(({ name, grid }) => ({ sheet: name, ...tableOf(grid, options) }));
  return { tables: isWorkbook(bytes) ? chooseSheets(tables, options, problems) : tables };
}

function checkWhole(entries: Entry[], problems: Problem[]) {
  if (entries.length > LIMITS.catalogProcedures) throw new CatalogFileError(TOO_MANY_PROCEDURES);
  if (entries.length === 0 && !problems.some(isError))
    throw new CatalogFileError('The file has no procedures');
  const size = entries.reduce(
    (sum, { procedure }) => sum + Buffer.byteLength(JSON.stringify(procedure)),
    0,
  );
  if (size > LIMITS.catalogMB * MB) throw new CatalogFileError(TOO_LARGE);

  const ids = new Set(entries.map(({ procedure }) => procedure.id));
  for (const { procedure, place } of entries) {
    const links = {
      relatedIds: procedure.relatedIds ?? [],
      requiredDocs: procedure.requiredDocs.flatMap(({ issuedBy }) => issuedBy ?? []),
      notices: procedure.notices?.flatMap(({ useInstead }) => useInstead ?? []) ?? [],
    };
    for (const [column, targets] of Object.entries(links)) {
      const lost = targets.find((id) => !ids.has(id));
      if (lost)
        problems.push(
          warningAt({ ...place, column }, `Links to ${quote(lost)}, which is no procedure's id`),
        );
    }
  }
  const modeless = entries.filter(({ hasMode }) => !hasMode).length;
  if (modeless > 0) {
    problems.unshift(
      warningAt(
        {},
        `No mode is stated for ${modeless} of the procedures. New ones are listed as in person; choose otherwise with --mode`,
      ),
    );
  }
}

const unreadable = (problem: Problem): CatalogFile => ({
  procedures: [],
  problems: [problem],
  entries: [],
  properties: new Set(),
  columns: new Map(),
});

/** Reads a JSON, CSV or XLSX catalog, told apart by content. Its faults come back as problems. */
export async function readCatalogBytes(bytes: Buffer, options: ReadOptions): Promise<CatalogFile> {
  const problems: Problem[] = [];
  try {
    const { tables, exactProperties = [], synonyms } = await open(bytes, options, problems);
    const read = tables
      .filter(({ rows }) => rows.length > 0)
      .map((table) => readTable(table, options, problems));
    const entries = assignIds(
      read.flatMap((table) => table.entries),
      problems,
    );
    checkWhole(entries, problems);
    return {
      procedures: entries.map(({ procedure }) => procedure),
      problems: problems.sort(
        (a, b) => (a.sheet ?? '').localeCompare(b.sheet ?? '') || (a.row ?? 0) - (b.row ?? 0),
      ),
      synonyms,
      entries,
      properties: new Set([...exactProperties, ...read.flatMap((table) => table.properties)]),
      columns: new Map(read.flatMap((table) => table.columns)),
    };
  } catch (error) {
    if (error instanceof SheetError) return unreadable(errorAt({ row: error.row }, error.message));
    if (!(error instanceof CatalogFileError)) throw error;
    return unreadable(errorAt(error.place, error.message));
  }
}

export async function readCatalogFile(path: string, options: ReadOptions): Promise<CatalogFile> {
  let chunks: Buffer[];
  try {
    // One byte past the limit is enough to refuse a file of any size.
    chunks = await createReadStream(path, {
      end: LIMITS.catalogMB * MB,
      highWaterMark: MB,
    }).toArray();
  } catch (error) {
    return unreadable(errorAt({}, `The file cannot be opened (${(error as Error).message})`));
  }
  const file = await readCatalogBytes(Buffer.concat(chunks), options);
  file.problems.push(...(await checkLocalFiles(path, file.entries)));
  return file;
}

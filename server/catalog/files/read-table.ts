import { procedureSchema, type Mode, type ProcedureContent } from '@govproc/core/catalog';
import { LIMITS } from '@govproc/core/limits';
import { dateLocale, isBlank, isFormulaError } from '../../platform/spreadsheets';
import { readStart } from '../cells/answers';
import { unitIn } from '../cells/duration';
import { priceUnitIn, thousandsMark } from '../cells/fee';
import { defaultStart } from '../default-start';
import { explainIssue } from '../explain-issue';
import { keysMeant } from '../unknown-keys';
import { COLUMN_NAMES, type ColumnName } from './column-names';
import { DECLARED } from './form-topics';
import { headerWords, mapHeaders, translatedColumns, type HeaderOptions } from './headers';
import { isRecord } from './json-text';
import { TOO_MANY_PROCEDURES } from './limits';
import { CatalogFileError, errorAt, quote, warningAt, type Place, type Problem } from './problem';
import { procedureRows } from './procedure-rows';
import { jsonIn, RowReader, type Layout } from './row-reader';
import type { Row, Table, Values } from './table';
import type { Topic } from './topic';
import { TOPICS } from './topics';

export interface TableOptions extends HeaderOptions {
  /** For rows that state none. */
  mode?: Mode;
  start?: ProcedureContent['start'];
}

export interface Entry {
  procedure: ProcedureContent;
  /** Where its id is, or else its name. */
  place: Place;
  /** False where the file gave none and one was filled in. */
  hasId: boolean;
  hasMode: boolean;
  hasStart: boolean;
}

/** Promises the least: nobody is told that they need not come to the office. */
const DEFAULT_MODE: Mode = 'in_person';

const declares = (column: ColumnName) => DECLARED.some((property) => property === column);

/** Reads a topic's cells. JSON in the catalog's own shape is taken as it is. */
export function readTopic(topic: Topic, row: RowReader, earlier: Values): Values {
  const [column] = topic.columns;
  const json = jsonIn(row.raw(column));
  if (
    isRecord(json) &&
    Object.keys(json).every((key) => topic.properties.some((own) => own === key))
  )
    return json;
  return declares(column) && json && [json].flat().every(isRecord)
    ? { [column]: json }
    : topic.read(row, earlier);
}

function checkHeaders(
  table: Table,
  { mapping, translated }: Layout,
  options: HeaderOptions,
  problems: Problem[],
) {
  const { sheet, headerRow: row, headers, rows } = table;
  const found = `The headers are ${headers.filter(Boolean).slice(0, 40).map(quote).join(', ') || 'missing'}`;
  for (const column of COLUMN_NAMES) {
    const chosen = options.columns?.[column];
    if (chosen && !mapping.has(column)) {
      throw new CatalogFileError(`No column is headed ${quote(chosen)}. ${found}`, { sheet, row });
    }
  }
  if (!mapping.has('name') && headers.length > 0 && !rows.some(({ exact }) => exact?.name)) {
    throw new CatalogFileError(
      `No column holds the procedure's name. ${found}. Choose one with --column name=HEADER`,
      { sheet, row },
    );
  }
  const read = [...mapping.values(), translated.map(({ at }) => at)].flat();
  // A procedure must not go live without its signature for want of a letter.
  const unread = COLUMN_NAMES.filter(
    (column) =>
      column.startsWith('needs') && !mapping.has(column) && !(column in (options.columns ?? {})),
  );
  headers.forEach((header, at) => {
    if (read.includes(at) || rows.every(({ cells }) => isBlank(cells[at]))) return;
    const place = { sheet, row, column: header || `number ${at + 1}` };
    const twin = read.find((other) => headers[other] === header);
    const [meant] = keysMeant(header, unread);
    if (twin !== undefined && rows.some(({ cells }) => cells[at] !== cells[twin])) {
      problems.push(errorAt(place, 'Two columns that differ have this header. Rename one'));
    } else if (meant) {
      const advice = `Correct it, or leave it unread with --column ${meant}=`;
      problems.push(errorAt(place, `This looks like "${meant}" misspelt. ${advice}`));
    } else {
      problems.push(warningAt(place, 'This column is not read. To use it, name it with --column'));
    }
  });
}

function layoutOf({ headers, rows }: Table, options: HeaderOptions): Layout {
  const { locale } = options;
  const mapping = mapHeaders(headers, options);
  const at = (column: ColumnName) => mapping.get(column)?.[0] ?? headers.length;
  const texts = (column: ColumnName) =>
    rows.map(({ cells }) => cells[at(column)]).filter((cell) => typeof cell === 'string');
  return {
    headers,
    mapping,
    translated: translatedColumns(headers, mapping, locale),
    locale,
    thousands: thousandsMark(texts('fee'), locale),
    dateLocale: dateLocale((['updatedOn', 'opensOn', 'closesOn'] as const).flatMap(texts), locale),
    priceUnit: priceUnitIn(headers[at('fee')] ?? ''),
    durationUnit: unitIn(headerWords(headers[at('duration')] ?? '')),
  };
}

function readRow(
  row: Row,
  { sheet, isExport }: Table,
  layout: Layout,
  topics: Topic[],
  { mode, start }: TableOptions,
  problems: Problem[],
): Entry | undefined {
  const placeOf = (column: ColumnName, property: string = column) => ({
    sheet,
    row: row.number,
    column: layout.headers[layout.mapping.get(column)?.[0] ?? layout.headers.length] ?? property,
  });
  const reader = new RowReader(row.cells, layout);
  const values: Values = { ...row.exact };
  for (const topic of topics) {
    try {
      const read = readTopic(topic, reader, values);
      for (const property of topic.properties) {
        if (read[property] !== undefined) values[property] = read[property];
      }
    } catch (error) {
      problems.push(errorAt(placeOf(topic.columns[0]), (error as Error).message));
    }
  }
  Object.assign(values, row.exact);
  for (const column of layout.mapping.keys()) {
    const cell = String(reader.raw(column));
    if (isFormulaError(cell))
      reader.warn(column, `${quote(cell)} is a formula’s error, so it is read as empty`);
  }
  for (const { column, message } of reader.warnings)
    problems.push(warningAt(placeOf(column), message));

  const hasId = values.id !== undefined;
  const hasMode = (values.mode ?? mode) !== undefined;
  const hasStart = !!(isExport || values.start || readStart(reader.line('start')));
  // The stand-in id is replaced once every row's name is known.
  const result = procedureSchema.safeParse({ id: '-', mode: mode ?? DEFAULT_MODE, ...values });
  if (result.success) {
    const procedure = result.data;
    const usual = hasStart ? undefined : defaultStart(procedure);
    if (usual) procedure.start = start ?? usual;
    return {
      procedure,
      place: placeOf(hasId ? 'id' : 'name'),
      hasId,
      hasMode,
      hasStart: hasStart || !!(usual && start),
    };
  }
  for (const issue of result.error.issues) {
    const property = String(issue.path[0]);
    const topic = TOPICS.find(({ properties }) => properties.some((own) => own === property));
    const fault =
      property === 'name' && !values.name
        ? 'The procedure has no name'
        : explainIssue(values, issue);
    problems.push(errorAt(placeOf(topic?.columns[0] ?? 'name', property), fault));
  }
}

/** Reads a table's procedures, and tells which of their properties the table decides. */
export function readTable(table: Table, options: TableOptions, problems: Problem[]) {
  const layout = layoutOf(table, options);
  const { headers, mapping, translated } = layout;
  checkHeaders(table, layout, options, problems);
  const rows = table.headerRow ? procedureRows(table, mapping, problems) : table.rows;
  if (rows.length > LIMITS.catalogProcedures) throw new CatalogFileError(TOO_MANY_PROCEDURES);

  const isFed = (column: ColumnName) => column === 'translations' && translated.length > 0;
  const topics = TOPICS.filter(({ columns }) =>
    columns.some((column) => mapping.has(column) || isFed(column)),
  );
  // A template's unused column must not wipe the forms that were published some other way.
  const isUnused = (column: ColumnName) =>
    !isFed(column) && rows.every(({ cells }) => isBlank(new RowReader(cells, layout).raw(column)));
  const properties = topics
    .filter(({ columns: [column] }) => !(declares(column) && isUnused(column)))
    .flatMap((topic) => topic.properties);
  return {
    entries: rows.flatMap((row) => readRow(row, table, layout, topics, options, problems) ?? []),
    properties,
    columns: headers.flatMap((header, at) =>
      [...mapping].flatMap(([column, positions]) =>
        positions.includes(at) ? [[header, column] as const] : [],
      ),
    ),
  };
}

import { procedureSchema, synonymsSchema } from '@govproc/core/catalog';
import { dropUnsetFields } from '../../platform/http/nulls';
import { hasMarkup, SHEET_LIMITS, TOO_MANY_COLUMNS, type Cell } from '../../platform/spreadsheets';
import { SERVED } from '../unknown-keys';
import { DECLARED } from './form-topics';
import { mapHeaders, type HeaderOptions } from './headers';
import { flatten, isRecord, parseJson } from './json-text';
import { CatalogFileError } from './problem';
import { PROPERTIES, type Property, type Table, type Values } from './table';

/** Marks an export, which holds the whole catalog: what it leaves out is meant to be absent. */
export const EXPORT_FORMAT = 'govproc-catalog-1';

export interface JsonCatalog {
  table: Table;
  /** The properties that the file gives in the catalog's own shape. */
  exactProperties: Property[];
  synonyms?: string[][];
}

const isProperty = (key: string): key is Property => Object.hasOwn(procedureSchema.shape, key);

/** The file's list of records: the file itself, its `items`, or the only such list inside it. */
function recordsIn(json: unknown): unknown[] | undefined {
  if (Array.isArray(json)) return json;
  if (!isRecord(json)) return undefined;
  if (Array.isArray(json.items)) return json.items;
  if ('requiredDocs' in json || 'mode' in json) return [json];
  const lists = Object.values(json)
    .map(recordsIn)
    .filter((list) => list?.some(isRecord));
  return lists.length === 1 ? lists[0] : undefined;
}

/** Whether a value goes to the schema as it is, rather than being read like a typed cell. */
function isExact(property: Property, value: unknown): boolean {
  if (typeof value === 'string' && (hasMarkup(value) || /[\0\x1b]/.test(value))) return false;
  if (property === 'durationDays') return typeof value === 'number';
  // Declarations are never reduced to text: a mistake in one has to be reported.
  if (DECLARED.includes(property) && typeof value === 'object')
    return ![value].flat().some((item) => typeof item === 'string');
  if (property === 'fee' && isRecord(value))
    return typeof value.amount === 'number' || 'text' in value;
  return procedureSchema.shape[property].safeParse(value).success;
}

function synonymsIn(json: unknown): string[][] | undefined {
  const result = synonymsSchema.optional().safeParse(isRecord(json) ? json.synonyms : undefined);
  if (result.success) return result.data;
  throw new CatalogFileError('Synonyms must be lists of 2 to 50 words or phrases', {
    column: 'synonyms',
  });
}

export function readJson(text: string, options: HeaderOptions): JsonCatalog {
  const json = parseJson(text);
  const records = recordsIn(json);
  if (!records)
    throw new CatalogFileError('The JSON must be a list of procedures, or hold one under "items"');

  const isExport = isRecord(json) && json.format === EXPORT_FORMAT;
  const exactProperties = new Set(isExport ? PROPERTIES : []);
  const hasColumn = new Set(
    [...mapHeaders(PROPERTIES, { locale: 'en' }).values()].flat().map((at) => PROPERTIES[at]),
  );
  const chosen = new Set(Object.entries(options.columns ?? {}).flat());
  const positions = new Map<string, number>();

  const rows = records.map((record, index) => {
    if (!isRecord(record))
      throw new CatalogFileError('A procedure must be an object', { row: index + 1 });
    const cells: Cell[] = [];
    const exact: Values = {};
    for (const [key, value] of Object.entries(record)) {
      if (SERVED.includes(key)) continue;
      if (isProperty(key)) dropUnsetFields(procedureSchema.shape[key], value);
      if (
        isProperty(key) &&
        !chosen.has(key) &&
        (isExport || value === null || !hasColumn.has(key) || isExact(key, value))
      ) {
        exactProperties.add(key);
        if (value !== null) exact[key] = value;
        continue;
      }
      const at = positions.get(key) ?? positions.size;
      if (at >= SHEET_LIMITS.columns) throw new CatalogFileError(TOO_MANY_COLUMNS);
      positions.set(key, at);
      cells[at] = typeof value === 'number' ? value : flatten(value);
    }
    return { number: index + 1, cells, exact };
  });
  return {
    table: { headers: [...positions.keys()], rows, isExport },
    exactProperties: [...exactProperties],
    synonyms: synonymsIn(json),
  };
}

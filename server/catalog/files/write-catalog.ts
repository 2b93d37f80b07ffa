import { procedureSchema, type ProcedureContent } from '@govproc/core/catalog';
import type { Language } from '@govproc/core/language';
import { writeSheet } from '../../platform/spreadsheets';
import { titleOf } from './headers';
import { EXPORT_FORMAT } from './read-json';
import { readTopic } from './read-table';
import { RowReader, type Layout } from './row-reader';
import { sameValue, type Values } from './table';
import type { Topic } from './topic';
import { TOPICS } from './topics';

export const FORMATS = ['json', 'csv', 'xlsx'] as const;
export type Format = (typeof FORMATS)[number];

export interface CatalogContent {
  items: ProcedureContent[];
  synonyms: string[][];
}

/** What UTF-8 or a workbook's XML would lose or alter. */
const FRAGILE = /[\p{Cs}\p{Noncharacter_Code_Point}\x7f-\x9f\ufffd]|_(?=x[\da-f]{4}_)/giu;

const escaped = (text: string) =>
  text.replace(/[^]/g, (unit) => `\\u${unit.charCodeAt(0).toString(16).padStart(4, '0')}`);

const columnsOf = (topic: Topic) => topic.columns.slice(0, topic.written ?? 1);

/** Writes a topic as people do where that reads back the same, and as JSON where it does not. */
function cellWriter(topic: Topic, language: Language) {
  const columns = columnsOf(topic);
  const layout: Layout = {
    headers: [],
    translated: [],
    locale: language,
    mapping: new Map(columns.map((column, at) => [column, [at]])),
    // With both marks allowed, any amount that a locale could read otherwise fails to read back.
    thousands: '.,',
    dateLocale: language,
  };

  function readsBack(cells: string[], procedure: ProcedureContent): boolean {
    if (cells.some((cell) => cell.search(FRAGILE) >= 0)) return false;
    try {
      const values = readTopic(topic, new RowReader(cells, layout), procedure);
      return topic.properties.every((property) => {
        const { success, data } = procedureSchema.shape[property].safeParse(values[property]);
        return success && sameValue(data, procedure[property]);
      });
    } catch {
      return false;
    }
  }

  const padded = (cells: (string | undefined)[]) => columns.map((_, at) => cells[at] ?? '');
  // Most values recur down a column, and reading back is the slow part of an export.
  const written = new Map<string, string[]>();

  return (procedure: ProcedureContent) => {
    const values: Values = {};
    for (const property of topic.properties) values[property] = procedure[property];
    const exact = JSON.stringify(values);
    // A condition is written with the labels of its own procedure.
    let cells = exact.includes('"when"') ? undefined : written.get(exact);
    if (!cells) {
      const plain = padded(topic.write(procedure, language));
      cells = readsBack(plain, procedure) ? plain : padded([exact.replace(FRAGILE, escaped)]);
      written.set(exact, cells);
    }
    return cells;
  };
}

/** A file that imports back as the same procedures. Only JSON has a place for the synonyms. */
export async function writeCatalog(
  catalog: CatalogContent,
  format: Format,
  language: Language,
): Promise<Buffer> {
  if (format === 'json') {
    // One procedure a line compares well, and keeps the largest catalog within the file limit.
    const items = catalog.items.map((item) => JSON.stringify(item)).join(',\n');
    return Buffer.from(
      `{"format":"${EXPORT_FORMAT}","synonyms":${JSON.stringify(catalog.synonyms)},"items":[\n${items}\n]}\n`,
    );
  }
  const writers = TOPICS.map((topic) => cellWriter(topic, language));
  const grid = [
    TOPICS.flatMap(columnsOf).map((column) => titleOf(column, language)),
    ...catalog.items.map((procedure) => writers.flatMap((write) => write(procedure))),
  ];
  return writeSheet(grid, format);
}

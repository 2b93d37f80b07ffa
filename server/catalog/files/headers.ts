import { fold, languageOf, LANGUAGES, type Language } from '@govproc/core/language';
import { isBlank, type Cell } from '../../platform/spreadsheets';
import { COLUMN_NAMES, COLUMNS, type ColumnName } from './column-names';
import type { Table } from './table';

export interface HeaderOptions {
  locale: string;
  /** Headers chosen by hand. An empty one leaves that column unread. */
  columns?: Partial<Record<ColumnName, string>>;
}

/** The positions that each column is read from. */
export type Mapping = Map<ColumnName, number[]>;

const HEADER_SEARCH_ROWS = 30;
/** Official forms put a sentence of guidance in each header. */
const LONGEST_HEADER = 300;
/** Lists that agencies spread over several columns, which are read one after another. */
const JOINED: ColumnName[] = ['requirements', 'keywords'];
/** Headers that are just as likely to be the cells of an ordinary row. */
const ALSO_VALUES: ColumnName[] = ['online', 'inPerson', 'free'];
/** Added to the rank of a header that is marked as being in another language than the file. */
const FOREIGN = 200;
const FILLER = /\b(?:the|of|or|and|an?|del?|el|la|los|las|o|y|administrativo|government|public)\b/g;
const SUBJECT = /tramites?(?!\w)|servicios?|procedimientos?|services?|procedures?/g;
const LANGUAGE_TAG =
  /(?<!ques?) (?:(?<en>en|eng|english|ingles)|(?<es>es|spa|spanish|espanol)|fr|french)$/;
/** Headers that resemble a column but hold something else: its code, a deadline, a validity. */
const LOOKALIKE =
  /\b(?:id|code|codigo|slug|url|link|waivers?|late|type|vigencia|validez|validity|prevencion|presentar solicitud|payment|per transaction)\b/;

export const headerWords = (header: string) =>
  fold(header.slice(0, LONGEST_HEADER).replace(/(\p{Ll})(\p{Lu})/gu, '$1 $2'))
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim();

export const titleOf = (column: ColumnName, language: Language) =>
  COLUMNS[column][language].replace(/\|.*/, '');

function keyOf(words: string): string {
  const meaningful = words.replace(FILLER, '');
  const key = meaningful.replace(SUBJECT, '').replaceAll(' ', '');
  return key || (meaningful.trim() && 'procedure');
}

interface Reading {
  column: ColumnName;
  /** Lower is likelier. */
  rank: number;
}

const KNOWN = new Map<string, Reading>();
for (const column of COLUMN_NAMES) {
  for (const language of LANGUAGES) {
    COLUMNS[column][language].split('|').forEach((name, rank) => {
      const key = keyOf(headerWords(name));
      if (!KNOWN.has(key)) KNOWN.set(key, { column, rank });
    });
  }
}

function readingsOf(header: string, language: Language): Reading[] {
  // The API's own name declares upload slots; an agency's "Required docs" is free text.
  if (header.trim() === 'requiredDocs') return [{ column: 'requiredDocs', rank: 0 }];
  if (header.length > LONGEST_HEADER) return [];
  const tag = LANGUAGE_TAG.exec(headerWords(header));
  const foreign = tag && !tag.groups?.[language] ? FOREIGN : 0;
  const words = headerWords(header.replace(/[([].*[)\]]/, ''))
    .replace(LANGUAGE_TAG, '')
    .replace(/^\d+ | ?\d+$/g, '');

  const known = KNOWN.get(keyOf(words));
  // Beside another name, "Procedure" heads the steps.
  if (/^proced(?:ure|imiento)s?$/.test(words)) {
    return [
      { column: 'name', rank: 4 + foreign },
      { column: 'steps', rank: 50 + foreign },
    ];
  }
  if (known) return [{ ...known, rank: known.rank + foreign }];
  if (LOOKALIKE.test(words)) return [];
  const similar = COLUMN_NAMES.find((column) => COLUMNS[column].like?.test(words));
  return similar ? [{ column: similar, rank: 100 + foreign }] : [];
}

/** Gives each column its likeliest header, and each header at most one column. */
export function mapHeaders(headers: string[], { locale, columns = {} }: HeaderOptions): Mapping {
  const mapping: Mapping = new Map();
  for (const column of COLUMN_NAMES) {
    const chosen = columns[column];
    if (!chosen) continue;
    const words = headerWords(chosen);
    const at = headers.includes(chosen)
      ? headers.indexOf(chosen)
      : headers.findIndex((header) => words && headerWords(header) === words);
    if (at >= 0) mapping.set(column, [at]);
  }
  const taken = new Set([...mapping.values()].flat());
  const readings = headers
    .flatMap((header, at) =>
      readingsOf(header, languageOf(locale)).map((reading) => ({ ...reading, at })),
    )
    // Ties go by spelling, so that the order of the columns decides nothing.
    .sort((a, b) => a.rank - b.rank || byWords(headers[a.at], headers[b.at]));
  for (const { column, at, rank } of readings) {
    const filled = mapping.get(column);
    const joins = JOINED.includes(column) && rank < FOREIGN;
    if (taken.has(at) || column in columns || (filled && !joins)) continue;
    mapping.set(column, [...(filled ?? []), at]);
    taken.add(at);
  }
  return mapping;
}

const TRANSLATABLE: ColumnName[] = [
  ...(['name', 'category', 'description', 'department', 'eligibility', 'outcome'] as const),
  ...(['requirements', 'steps', 'nextSteps', 'legalBasis'] as const),
];

export interface TranslatedColumn {
  column: ColumnName;
  language: Language;
  at: number;
}

/** The headers such as "Name (Spanish)" that stand beside the same column in another language. */
export function translatedColumns(headers: string[], mapping: Mapping, locale: string) {
  return headers.flatMap((header, at): TranslatedColumn[] => {
    const tagged = LANGUAGE_TAG.exec(headerWords(header))?.groups ?? {};
    const language = LANGUAGES.find((it) => tagged[it] && it !== languageOf(locale));
    const column = readingsOf(header, 'en')[0]?.column;
    if (!language || !column || !TRANSLATABLE.includes(column)) return [];
    return mapping.has(column) && !mapping.get(column)?.includes(at)
      ? [{ column, language, at }]
      : [];
  });
}

const byWords = (a = '', b = '') =>
  headerWords(a).localeCompare(headerWords(b), 'en', { numeric: true });

const widthOf = (cells: Cell[]) => cells.filter((cell) => !isBlank(cell)).length;

/** How much a row looks like the header of a catalog. */
export function headerScore(cells: Cell[], options: HeaderOptions): number {
  const mapping = mapHeaders(cells.map(String), options);
  const known = [...mapping.keys()].filter((column) => !ALSO_VALUES.includes(column)).length;
  // A title such as "Trámites" is a known header too, but it stands alone in its row.
  return widthOf(cells) < 2 ? (widthOf(cells) + known) / 4 : 0.4 + known;
}

/** The top rows, down to the second that fills the table's width: a header may have two levels. */
function possibleHeaders(grid: Cell[][]): Cell[][] {
  const top = grid.slice(0, HEADER_SEARCH_ROWS);
  const fullWidth = Math.max(3, ...top.map((cells) => widthOf(cells) * 0.7));
  const [, second] = top.filter((cells) => widthOf(cells) >= fullWidth);
  return second ? top.slice(0, top.indexOf(second) + 1) : top;
}

/** Finds the header under any title rows, and numbers the rows below it as a spreadsheet does. */
export function tableOf(grid: Cell[][], options: HeaderOptions): Table {
  const scores = possibleHeaders(grid).map((cells) => headerScore(cells, options));
  const headerRow = scores.indexOf(Math.max(...scores)) + 1;
  return {
    headerRow,
    headers: (grid[headerRow - 1] ?? []).map((cell) => String(cell).trim()),
    rows: grid.flatMap((cells, at) =>
      at < headerRow || cells.every(isBlank) ? [] : { number: at + 1, cells },
    ),
  };
}

/** The column that somebody means by a name such as `fee`, `durationDays` or `costo`. */
export const columnNamed = (name: string) =>
  COLUMN_NAMES.find((column) => column === name) ?? readingsOf(name, 'en')[0]?.column;

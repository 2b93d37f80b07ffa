import type { ProcedureContent } from '@govproc/core/catalog';
import type { Language } from '@govproc/core/language';
import type { ColumnName } from './column-names';
import type { RowReader } from './row-reader';
import type { Property, Values } from './table';

/** One thing that a row says of a procedure, with the way to read it and to write it. */
export interface Topic {
  /** The first is the main one. A file with any of them decides `properties`. */
  columns: [ColumnName, ...ColumnName[]];
  /** How many of the columns an export has, when more than the first. */
  written?: number;
  properties: Property[];
  /** `earlier` is what the topics before this one have read from the row. */
  read(row: RowReader, earlier: Values): Values;
  write(procedure: ProcedureContent, language: Language): (string | undefined)[];
}

export type Shared = ColumnName & Property;

/** A topic of one column and one property. */
export function single<Name extends Shared>(
  name: Name,
  read: (text: string, row: RowReader, earlier: Values) => unknown,
  write: (
    value: NonNullable<ProcedureContent[Name]>,
    language: Language,
    procedure: ProcedureContent,
  ) => string = String,
): Topic {
  return {
    columns: [name],
    properties: [name],
    read(row, earlier) {
      const text = row.text(name);
      return text ? { [name]: read(text, row, earlier) } : {};
    },
    write(procedure, language) {
      const value = procedure[name];
      return [value == null ? '' : write(value, language, procedure)];
    },
  };
}

import { procedureSchema, type ProcedureContent } from '@govproc/core/catalog';
import type { Cell } from '../../platform/spreadsheets';

export type Property = keyof ProcedureContent;
export const PROPERTIES = Object.keys(procedureSchema.shape) as Property[];
/** What a row says of a procedure, before the schema has checked it. */
export type Values = Partial<Record<Property, unknown>>;

export interface Row {
  number: number;
  cells: Cell[];
  /** The values of a JSON record that already have the catalog's own shape. */
  exact?: Values;
}

export interface Table {
  sheet?: string;
  headerRow?: number;
  headers: string[];
  rows: Row[];
  /** True for our own JSON, in which what is left out is meant to be absent. */
  isExport?: boolean;
}

/** For values that came out of the schema, which puts keys in one order. */
export const sameValue = (a: unknown, b: unknown) =>
  a === b || JSON.stringify(a) === JSON.stringify(b);

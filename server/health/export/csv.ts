import { stringify } from 'csv-stringify/sync';
import type { ExportedStudy } from './results';

const COLUMNS = [
  'date',
  'lab',
  'name',
  'comparator',
  'value',
  'text',
  'unit',
  'refLow',
  'refHigh',
  'flag',
  'specimen',
  'test',
  'loinc',
  'studyId',
];

/** One row a result. The byte order mark makes Excel read µ and accents rightly. */
export function toCsv(studies: ExportedStudy[]): string {
  const rows = studies.flatMap(({ id, date, lab, values }) =>
    values.map((result) => ({ ...result, date, lab, studyId: id, test: result.test?.names.en })),
  );
  return stringify(rows, {
    columns: COLUMNS,
    header: true,
    bom: true,
    escape_formulas: true,
    record_delimiter: 'windows',
    quoted_match: /[\r\n;]/,
  });
}

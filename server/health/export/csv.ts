import { writeCsv } from '../../platform/csv';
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
  'digits',
  'refText',
  'refLowStrict',
  'refHighStrict',
  'mark',
  'category',
  'code',
] as const;

export const CSV_HEAD = writeCsv([[...COLUMNS]]);

/** One row a result, to follow the head. */
export function csvRows(studies: ExportedStudy[]): string {
  const rows = studies.flatMap(({ id, date, lab, values }) =>
    values.map((result) => ({
      ...result,
      date,
      lab,
      studyId: id,
      test: result.test?.names.en,
      refLowStrict: result.refLowStrict?.toString(),
      refHighStrict: result.refHighStrict?.toString(),
    })),
  );
  return writeCsv(rows.map((row) => COLUMNS.map((column) => row[column]))).replace(/^\ufeff/, '');
}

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

/** One row a result. */
export function toCsv(studies: ExportedStudy[]): string {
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
  return writeCsv([[...COLUMNS], ...rows.map((row) => COLUMNS.map((column) => row[column]))]);
}

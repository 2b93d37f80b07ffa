import { NOBODY } from '@govproc/core/extraction';
import { numberOf } from '@govproc/core/forms';
import type { StudyValueInput } from '@govproc/core/studies';
import type { Sheet } from '../../platform/spreadsheets';
import type { History } from './history';

const SIGNATURE = ['name', 'value', 'refLow', 'refHigh', 'loinc', 'studyId'];

export const isOwnExport = ({ grid: [header = []] }: Sheet) =>
  SIGNATURE.every((title) => header.includes(title));

/** Our own export has a column for each field of a value. Its `flag` is ours, and not the lab's. */
export function readOwnExport({ grid: [header = [], ...rows] }: Sheet, history: History): void {
  for (const row of rows.filter((cells) => cells.some((cell) => cell !== ''))) {
    const cells = Object.fromEntries(
      header.map((title, index) => [title, String(row[index] ?? '')]),
    );
    const number = (text = '') => (text === '' ? null : Number(text) || numberOf(text, ','));
    const isTrue = (text = '') => (text === '' ? null : /^(?:true|verdadero)$/i.test(text));
    const value = {
      ...Object.fromEntries(Object.entries(cells).filter(([, cell]) => cell !== '')),
      value: number(cells.value),
      refLow: number(cells.refLow),
      refHigh: number(cells.refHigh),
      refLowStrict: isTrue(cells.refLowStrict),
      refHighStrict: isTrue(cells.refHighStrict),
    };
    const { date = '', lab, studyId } = cells;
    history.addStored(value as StudyValueInput, { date, lab, studyId, patient: NOBODY });
  }
}

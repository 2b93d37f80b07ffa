import { NOBODY } from '@govproc/core/extraction';
import { fold } from '@govproc/core/language';
import { cleanText, readSheets, type Sheet } from '../../platform/spreadsheets';
import { kindOf } from '../layout/collection-date';
import { NAME_LABEL } from '../layout/patient-name';
import { type Contents } from '../studies';
import { dateReader, isDate, statedOrder } from './dates';
import { headerScore, isFigure, isTest, type Row, tablesIn } from './find-tables';
import { newHistory, type Origin } from './history';
import { isOwnExport, readOwnExport } from './own-csv';
import { READERS } from './read-tables';
import { roleOf } from './titles';

/** What the rows over a table say of all of it: "Patient: Ana", "Collected, 3 May 2024". */
function originIn(above: Row[], outer: Origin): Origin {
  const origin = { ...outer, patient: { ...outer.patient } };
  const cells = above
    .flat()
    .flatMap((cell) => String(cell).split(/:(?!\d)/))
    .map((cell) => cell.trim())
    .filter(Boolean);
  cells.forEach((label, index) => {
    const [role, text = ''] = [roleOf(label), cells[index + 1]];
    const kind = kindOf(fold(label));
    if (role === 'birth') origin.patient.birthDate = dateReader([text])(text).date;
    else if (role === 'lab') origin.lab = text;
    else if (NAME_LABEL.test(fold(label)) && !isTest(text)) origin.patient.name = text || null;
    else if (/^(?:sexo?|gender|genero)$/.test(fold(label)))
      origin.patient.sex = /^(?:f|muj)/i.test(text)
        ? 'female'
        : /^[hv]|^ma/i.test(text)
          ? 'male'
          : undefined;
    else if (isDate(text) && (kind === 'collected' || (kind === 'plain' && role === 'date')))
      origin.date = text;
  });
  return origin;
}

/** Only these are normalised, since that would also turn 10³ into 103. */
const FULL_WIDTH = /[！-～]/g;

const cleaned = ({ grid }: Sheet): Row[] =>
  grid.map((row) =>
    row.map((cell) =>
      typeof cell === 'string'
        ? cleanText(cell).replace(FULL_WIDTH, (sign) => sign.normalize('NFKC'))
        : cell,
    ),
  );

/** The lab results in a CSV file, or in every tab of a workbook. */
export async function readSpreadsheet(bytes: Uint8Array): Promise<Contents> {
  const history = newHistory();
  const unreadPages: number[] = [];
  const titles: string[] = [];
  let { patient }: Pick<Origin, 'patient'> = { patient: NOBODY };

  for (const [index, sheet] of (await readSheets(bytes, headerScore)).entries()) {
    if (isOwnExport(sheet)) {
      readOwnExport(sheet, history);
      continue;
    }
    const [before, grid, tab = ''] = [history.count(), cleaned(sheet), sheet.name];
    let origin: Origin = { date: isDate(tab) ? tab : '', section: tab, page: index + 1, patient };
    for (const table of tablesIn(grid)) {
      origin = originIn(table.above, origin);
      READERS[table.shape](table, origin, history);
      titles.push(...[...table.above.flat(), ...table.header].map(String));
    }
    // A workbook names its patient once, on the first tab.
    patient = origin.patient;
    const hasResults = grid.some((row) => row.some(isTest) && row.some(isFigure));
    if (hasResults && history.count() === before) unreadPages.push(index + 1);
  }
  return { ...history.finish({ order: titles.map(statedOrder).find(Boolean) }), unreadPages };
}

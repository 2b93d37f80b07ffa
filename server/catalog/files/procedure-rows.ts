import { isBlank, plainWords } from '../../platform/spreadsheets';
import type { ColumnName } from './column-names';
import type { Mapping } from './headers';
import { errorAt, quote, warningAt, type Problem } from './problem';
import type { Row, Table } from './table';

const LISTS: ColumnName[] = [
  'requirements',
  'steps',
  'requiredDocs',
  'fields',
  'notices',
  'fees',
  'legalBasis',
];
const WORDS = /\s|^\p{Lu}\p{L}{3,}$/u;
const TOTAL = /^(?:grand |sub ?)?total(?:e?s| general| de \p{L}+)?:?(?: \d+.{0,20})?$/u;
const FOOTNOTE =
  /^(?:[#*]|(?:source|fuente|not[ae]s?) ?:|(?:generated|exported|printed|last updated|end of|generado|exportado|elaborado|actualizado)\b|(?:page|pagina) \d|\(?\d+ (?:rows|records|filas|registros))/;

/**
 * The rows that describe procedures. Repeated headers, headings, totals and footnotes are left
 * out, and a list that runs on below merged cells is joined to the row where it starts.
 */
export function procedureRows(table: Table, mapping: Mapping, problems: Problem[]): Row[] {
  const positions = (...columns: ColumnName[]) =>
    columns.flatMap((column) => mapping.get(column) ?? []);
  const [names, ids, lists] = [positions('name'), positions('id'), positions(...LISTS)];
  const mapped = positions(...mapping.keys());
  const rows: Row[] = [];

  for (const row of table.rows) {
    const { cells } = row;
    const place = { sheet: table.sheet, row: row.number };
    const filled = cells.flatMap((cell, at) => (isBlank(cell) ? [] : at));
    const [first = 0] = filled;
    const opening = String(cells[first]).trim();
    const words = plainWords(opening.slice(0, 100));
    const named = names.some((at) => filled.includes(at));
    const read = filled.filter((at) => mapped.includes(at));
    const above = rows.at(-1);

    if (filled.every((at) => String(cells[at]).trim() === table.headers[at])) continue;
    if (above && read.length > 0 && read.every((at) => lists.includes(at))) {
      for (const at of read) above.cells[at] = `${above.cells[at] ?? ''}\n${cells[at]}`;
      problems.push(warningAt(place, `Has no name, so it is read as part of row ${above.number}`));
      continue;
    }
    const isId = ids.includes(first) && !WORDS.test(opening);
    const isHeading = !named && !isId && first <= Math.min(...mapped);
    const isTotal =
      TOTAL.test(words) && filled.slice(1).every((at) => !/\p{L}{4}/u.test(String(cells[at])));
    if (isTotal || (filled.length === 1 && (isHeading || FOOTNOTE.test(words)))) {
      problems.push(
        warningAt(place, `${quote(opening)} is a heading, total or note, so it is skipped`),
      );
    } else if (filled.some((at) => at >= table.headers.length)) {
      problems.push(
        errorAt(
          place,
          `Has ${cells.length} cells under ${table.headers.length} headers. Put quotation marks around any cell that contains the separator`,
        ),
      );
    } else {
      rows.push(row);
    }
  }
  return rows;
}

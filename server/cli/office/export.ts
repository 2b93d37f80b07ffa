import type { Procedure } from '@govproc/core/catalog';
import { formParts, listAnswers, type ListedAnswer } from '@govproc/core/forms';
import type { ListedCase, OfficeCase } from '../../cases';
import { OperatorError } from '../../platform/errors';
import { writeSheet, type Cell } from '../../platform/spreadsheets';
import { connect } from '../client';
import { printRecord } from '../output';
import { saveFile } from '../save-file';
import { clockTime, once, readList, type NewCommand, type Options } from './shared';

const ABOUT_CASE: Record<string, (filed: ListedCase) => Cell | null | undefined> = {
  Number: ({ number }) => number,
  Filed: ({ createdAt }) => clockTime(createdAt),
  Updated: ({ updatedAt }) => clockTime(updatedAt),
  Status: ({ status }) => status,
  Decision: ({ outcome }) => outcome,
  Applicant: ({ applicant }) => applicant?.fullName,
  'ID number': ({ applicant }) => applicant?.nationalId,
  'E-mail': ({ applicant, guestEmail }) => applicant?.email ?? guestEmail,
  Phone: ({ applicant }) => applicant?.phone,
  Fee: ({ fee }) => fee?.amount ?? fee?.text,
  Currency: ({ fee }) => fee?.currency,
  Location: ({ location }) => location && `${location.lat}, ${location.lng}`,
};

const cellOf = ({ answer }: ListedAnswer) => (Array.isArray(answer) ? answer.join('\n') : answer);

/** A case that is updated while the list is read moves to its front, so that part is read again. */
async function readCases(options: Options, filter: { procedureId: string; status?: string }) {
  const read = (most?: number) => readList<ListedCase>(options, '/office/cases', filter, most);
  const all = await read();
  const newest = all[0]?.updatedAt ?? '';
  for (let most = 200; ; most *= 2) {
    const front = await read(most);
    if ((front[most - 1]?.updatedAt ?? '') <= newest)
      return [...new Map([...all, ...front].map((filed) => [filed.id, filed])).values()];
  }
}

interface Column {
  heading: string;
  path: string;
  place: number;
  cells: Map<string, Cell>;
}

/** Forms ask "Name" more than once, so such a heading also gets its key, as `office case` shows it. */
function headerOf(columns: Column[]): string[] {
  const uses = new Map(Object.keys(ABOUT_CASE).map((heading) => [heading, 1]));
  for (const { heading } of columns) uses.set(heading, (uses.get(heading) ?? 0) + 1);
  return [
    ...Object.keys(ABOUT_CASE),
    ...columns.map(({ heading, path }) =>
      uses.get(heading) === 1 ? heading : `${heading} [${path}]`,
    ),
  ];
}

/** A question that was reworded between versions gets a column for each wording. */
function answerColumns(cases: ListedCase[], procedures: Map<string, Procedure>) {
  const columns = new Map<string, Column>();
  for (const { id, answers, filedOn, procedureVersion } of cases) {
    const procedure = procedures.get(procedureVersion) as Procedure;
    const places = new Map(formParts(procedure).map(({ key }, place) => [key, place]));
    const reading = { locale: 'en', today: filedOn };
    for (const { entry, rows } of listAnswers(procedure, answers, reading)) {
      for (const row of rows) {
        if (!row.field) continue;
        const heading = entry ? `${entry}: ${row.label}` : row.label;
        const key = JSON.stringify([row.path, heading]);
        const place = places.get(row.field.group ?? row.field.key) ?? 0;
        const column = columns.get(key) ?? { heading, path: row.path, place, cells: new Map() };
        columns.set(key, column);
        column.cells.set(id, cellOf(row) ?? '');
      }
    }
  }
  return [...columns.values()].sort((a, b) => a.place - b.place);
}

async function exportCases(
  procedureId: string,
  options: Options & { to: string; status?: string; overwrite?: boolean },
) {
  const format = /\.(csv|xlsx)$/i.exec(options.to)?.[1]?.toLowerCase() as
    'csv' | 'xlsx' | undefined;
  if (!format) throw new OperatorError('End the name in --to with .csv or .xlsx');
  const cases = await readCases(options, { procedureId, status: options.status });
  if (cases.length === 0) throw new OperatorError(`The procedure ${procedureId} has no such cases`);
  cases.sort((a, b) => a.createdAt.localeCompare(b.createdAt) || a.number.localeCompare(b.number));

  const procedures = new Map<string, Procedure>();
  for (const { id, procedureVersion } of cases) {
    if (procedures.has(procedureVersion)) continue;
    const { procedure } = await connect(options).get<OfficeCase>(`/office/cases/${id}`);
    procedures.set(procedureVersion, procedure);
  }
  const columns = answerColumns(cases, procedures);
  const rows = cases.map((filed) => [
    ...Object.values(ABOUT_CASE).map((cell) => cell(filed) ?? ''),
    ...columns.map(({ cells }) => cells.get(filed.id) ?? ''),
  ]);
  await saveFile(options.to, await writeSheet([headerOf(columns), ...rows], format), {
    overwrite: options.overwrite,
    mode: 0o600,
  });
  printRecord(
    options,
    { file: options.to, cases: cases.length },
    { File: options.to, Cases: cases.length },
  );
}

export function defineExport(command: NewCommand): void {
  command('export <procedure-id>', 'Write a procedure’s cases and answers to a spreadsheet')
    .requiredOption('--to <file>', 'a name that ends in .csv or .xlsx', once)
    .option('--status <status>', 'only those with this status', once)
    .option('--overwrite', 'replace the file if it exists')
    .action(exportCases);
}

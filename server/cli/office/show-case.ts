import {
  isOpen,
  listChanges,
  missingDocuments,
  type Case,
  type StatusEvent,
} from '@govproc/core/cases';
import { listAnswers } from '@govproc/core/forms';
import type { SignatureRecord } from '@govproc/core/signing';
import type { OfficeCase } from '../../cases';
import { connect } from '../client';
import { plain, printRecord, printRows } from '../output';
import { confirmationLines } from './identities';
import { casePath, clockTime, type Options } from './shared';

type Row = (string | null | undefined)[];

export const statusOf = ({ status, outcome }: Case) =>
  status === 'closed' && outcome ? `closed (${outcome})` : status;

export function turnOf({ status, awaits }: Case): string | undefined {
  if (awaits) return `citizen (${awaits})`;
  if (status === 'action_required') return 'agency (answered)';
  return isOpen(status) ? 'agency' : undefined;
}

const readingOf = ({ filedOn }: OfficeCase) => ({ locale: 'en', today: filedOn });

/** Each line of the last cell gets a row, so that no line of a citizen's can pass for a label. */
function printSection(title: string, rows: Row[]) {
  if (rows.length === 0) return;
  console.log(`\n${plain(title)}`);
  printRows(
    rows.flatMap((row) => {
      const labels = row.slice(0, -1);
      const lines = (row.at(-1) ?? '').split(/\r\n?|\n/);
      return lines.map((line, at) => ['', ...labels.map((label) => (at > 0 ? '' : label)), line]);
    }),
  );
}

function printAnswers(detail: OfficeCase) {
  const blocks = listAnswers(detail.procedure, detail.answers, readingOf(detail));
  for (const { section = 'Answers', entry, rows } of blocks) {
    printSection(
      entry ? `${section}: ${entry}` : section,
      rows.map(({ label, path, text }) => [`[${path}]`, label, text]),
    );
  }
}

function detailsOf(detail: OfficeCase, { note, asked, correction }: StatusEvent): string {
  const changes = correction ? listChanges(detail.procedure, correction, readingOf(detail)) : [];
  return [
    note,
    ...(asked?.documents ?? []).map((label) => `Document: ${label}`),
    ...(asked?.corrections ?? []).map((label) => `To correct: ${label}`),
    asked?.signature && `To sign: ${asked.signature}`,
    asked?.dueOn && `Due: ${asked.dueOn}`,
    ...changes.map(
      ({ label, before, after }) => `${label}: ${before ?? '(none)'} → ${after ?? '(none)'}`,
    ),
  ]
    .filter(Boolean)
    .join('\n');
}

/** The names and ID numbers that the applicant has signed under, other than those filed. */
async function otherNames(options: Options, path: string): Promise<string> {
  const { items } = await connect(options).get<{ items: SignatureRecord[] }>(`${path}/signatures`);
  const names = items.flatMap(({ filedAs, signerName, signerNationalId }) =>
    filedAs ? `${signerName} (ID number ${signerNationalId})` : [],
  );
  return [...new Set(names)].join('; ');
}

export async function showCase(reference: string, options: Options) {
  const path = await casePath(options, reference);
  const detail = await connect(options).get<OfficeCase>(path);
  const { applicant, location, fee, attachments, events, request } = detail;
  printRecord(options, detail, {
    Number: detail.number,
    Id: detail.id,
    Procedure: detail.procedureName,
    Status: statusOf(detail),
    Turn: turnOf(detail),
    Applicant: applicant?.fullName ?? 'A guest',
    'ID number': applicant?.nationalId,
    'Signed as': await otherNames(options, path),
    ...(detail.identity && confirmationLines(detail.identity)),
    'E-mail': applicant?.email ?? detail.guestEmail,
    Phone: applicant?.phone,
    Fee: [fee?.amount, fee?.currency, fee?.text].filter((part) => part !== undefined).join(' '),
    Location: location && `${location.lat}, ${location.lng} (within ${location.accuracyM} m)`,
    'Not sent yet':
      request &&
      missingDocuments(request)
        .map(({ label }) => label)
        .join('; '),
  });
  if (options.json) return;
  printAnswers(detail);
  printSection(
    'Files',
    attachments.map(({ role, label, name, outcome }) => [
      role,
      label,
      outcome ? `${name}: ${outcome}` : name,
    ]),
  );
  printSection(
    'Timeline',
    events.map((event) => [
      clockTime(event.at),
      event.kind === 'status' ? event.to : event.kind,
      detailsOf(detail, event),
    ]),
  );
}

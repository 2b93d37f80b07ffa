import { mkdir, writeFile } from 'node:fs/promises';
import { listAnswers } from '@govproc/core/forms';
import { join } from 'node:path';
import type { Case, StoredFile } from '@govproc/core/cases';
import type { SignatureRecord } from '@govproc/core/signing';
import type { OfficeCase } from '../../cases';
import { connect } from '../client';
import { printList, printRecord, printRows } from '../output';
import { readChat } from './chat';
import { confirmationLines } from './identities';
import { casePath, clockTime, count, readList, type NewCommand, type Options } from './shared';

/** Short enough that 4-byte characters still fit a file system's 255 bytes. */
const NAME_LENGTH = 60;

async function listCases(options: Options & { status?: string; limit: number }) {
  const { status, limit } = options;
  const cases = await readList<Case>(options, '/office/cases', { status }, limit + 1);
  printList(options, cases.slice(0, limit), {
    NUMBER: ({ number }) => number,
    STATUS: (filed) => filed.status,
    UPDATED: ({ updatedAt }) => clockTime(updatedAt),
    PROCEDURE: ({ procedureName }) => procedureName,
  });
  if (cases.length > limit)
    console.error(`There are more than ${limit}. Raise --limit to see them.`);
}

async function showCase(reference: string, options: Options) {
  const detail = await connect(options).get<OfficeCase>(await casePath(options, reference));
  const { applicant, location, procedure, answers, attachments, events, request } = detail;
  printRecord(options, detail, {
    Number: detail.number,
    Id: detail.id,
    Procedure: detail.procedureName,
    Status: detail.status,
    Applicant: applicant?.fullName ?? 'A guest',
    'ID number': applicant?.nationalId,
    ...(detail.identity && confirmationLines(detail.identity)),
    'E-mail': applicant?.email ?? detail.guestEmail,
    Phone: applicant?.phone,
    Location: location && `${location.lat}, ${location.lng} (within ${location.accuracyM} m)`,
    'Asked for': request?.requestedDocs.map(({ label }) => label).join('; '),
  });
  if (options.json) return;
  const reading = { locale: 'en', today: detail.createdAt.slice(0, 10) };
  const sections = {
    Answers: listAnswers(procedure, answers, reading).flatMap(({ entry, rows }) =>
      rows.map(({ label, text }) => [entry ? `${entry}, ${label}` : label, text]),
    ),
    Files: attachments.map(({ role, label, name }) => [role, label, name]),
    Timeline: events.map(({ at, kind, to, note }) => [
      clockTime(at),
      kind === 'status' ? to : kind,
      note,
    ]),
  };
  for (const [title, rows] of Object.entries(sections)) {
    if (rows.length === 0) continue;
    console.log(`\n${title}`);
    printRows(rows.map((row) => ['', ...row]));
  }
}

async function listSignatures(reference: string, options: Options) {
  const path = `${await casePath(options, reference)}/signatures`;
  printList(options, await readList<SignatureRecord>(options, path), {
    SIGNED: ({ signedAt }) => clockTime(signedAt),
    BY: ({ signerName }) => signerName,
    WITH: ({ method }) => method,
    CODE: ({ verificationCode }) => verificationCode,
    FILE: ({ fileName }) => fileName,
  });
}

async function download(reference: string, options: Options & { to?: string }) {
  const client = connect(options);
  const path = await casePath(options, reference);
  const { number, attachments } = await client.get<OfficeCase>(path);
  const inChat = (await readChat(options, path)).flatMap(({ attachment }) => attachment ?? []);
  const { downloadName } = await import('../../files');
  const folder = options.to ?? number;
  await mkdir(folder, { recursive: true, mode: 0o700 });

  const saved: (StoredFile & { path: string })[] = [];
  for (const [prefix, files] of [
    ['', attachments],
    ['chat-', inChat],
  ] as const) {
    for (const [index, file] of files.entries()) {
      // Citizens choose the names: two may be alike, and none may lead out of the folder.
      const name = [...downloadName(file).replace(/[\\/:*?"<>|\p{C}]/gu, '_')]
        .slice(-NAME_LENGTH)
        .join('');
      const target = join(folder, `${prefix}${index + 1}-${name}`);
      await writeFile(target, await client.download(`/office/files/${file.fileKey}`), {
        mode: 0o600,
      });
      saved.push({ ...file, path: target });
    }
  }
  printList(options, saved, { FILE: (file) => file.path, BYTES: ({ sizeBytes }) => sizeBytes });
}

export function defineCases(command: NewCommand): void {
  command('cases', 'List cases, the latest update first')
    .option('--status <status>', 'only those with this status')
    .option('--limit <count>', 'how many at most', count, 50)
    .action(listCases);
  command('case <case>', 'Show a case: applicant, answers, files and timeline').action(showCase);
  command('signatures <case>', 'List who signed a case’s documents, when and how').action(
    listSignatures,
  );
  command('download <case>', 'Save a case’s files, with those of its chat')
    .option('--to <folder>', 'where to (default: a folder named after the case)')
    .action(download);
}

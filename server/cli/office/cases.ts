import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { StoredFile } from '@govproc/core/cases';
import type { SignatureRecord } from '@govproc/core/signing';
import type { ListedCase, OfficeCase } from '../../cases';
import { connect } from '../client';
import { printList } from '../output';
import { readChat } from './chat';
import {
  casePath,
  clockTime,
  count,
  once,
  readList,
  type NewCommand,
  type Options,
} from './shared';
import { showCase, statusOf, turnOf } from './show-case';

/** Short enough that 4-byte characters still fit a file system's 255 bytes. */
const NAME_LENGTH = 60;

interface ListOptions extends Options {
  status?: string;
  procedure?: string;
  applicant?: string;
  overdue?: boolean;
  answered?: boolean;
  limit: number;
}

async function listCases(options: ListOptions) {
  const { status, procedure: procedureId, applicant, overdue, answered, limit } = options;
  const filter = { status, procedureId, applicant, overdue, answered };
  const cases = await readList<ListedCase>(options, '/office/cases', filter, limit + 1);
  printList(options, cases.slice(0, limit), {
    NUMBER: ({ number }) => number,
    STATUS: statusOf,
    TURN: (filed) => [turnOf(filed), filed.overdue && 'overdue'].filter(Boolean).join(', '),
    UPDATED: ({ updatedAt }) => clockTime(updatedAt),
    APPLICANT: (filed) => filed.applicant?.fullName ?? 'A guest',
    PROCEDURE: ({ procedureName }) => procedureName,
  });
  if (cases.length > limit)
    console.error(`There are more than ${limit}. Raise --limit to see them.`);
}

async function listSignatures(reference: string, options: Options) {
  const path = `${await casePath(options, reference)}/signatures`;
  printList(options, await readList<SignatureRecord>(options, path), {
    SIGNED: ({ signedAt }) => clockTime(signedAt),
    AS: ({ signerLabel }) => signerLabel ?? 'Applicant',
    BY: ({ signerName }) => signerName || '(erased)',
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
    .option('--status <status>', 'only those with this status', once)
    .option('--procedure <id>', 'only those of this procedure', once)
    .option(
      '--applicant <name-or-id>',
      'only those with these words in the name, or this ID number',
      once,
    )
    .option('--overdue', 'only open ones past their expected date, or past a request’s due date')
    .option('--answered', 'only those whose request the citizen has answered')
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

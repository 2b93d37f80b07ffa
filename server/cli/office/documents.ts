import type { CodeRecord, HeldDocument } from '@govproc/core/signing';
import { connect } from '../client';
import { printList, printRecord } from '../output';
import { casePath, readList, type NewCommand, type Options } from './shared';

async function listDocuments(reference: string, options: Options) {
  const path = `${await casePath(options, reference)}/documents`;
  printList(options, await readList<HeldDocument>(options, path), {
    CODE: ({ verificationCode }) => verificationCode,
    STANDING: ({ standing }) => standing ?? 'unsealed',
    KIND: ({ document }) => document,
    'LAST DAY': ({ validUntil }) => validUntil,
    FILE: ({ name }) => name,
  });
}

async function revoke(code: string, options: Options & { reason: string }) {
  const revoked = await connect(options).post<CodeRecord>(
    `/office/documents/${encodeURIComponent(code)}/revoke`,
    { reason: options.reason },
  );
  printRecord(options, revoked, { [revoked.code]: revoked.standing });
}

export function defineDocuments(command: NewCommand): void {
  command(
    'documents <case>',
    'List a case’s issued and signed documents, and their standing',
  ).action(listDocuments);

  command('revoke <code>', 'Revoke an issued document for good, by its verification code')
    .requiredOption('--reason <text>', 'why; only its holder reads it')
    .action(revoke);
}

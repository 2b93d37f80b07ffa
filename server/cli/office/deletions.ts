import { Argument } from 'commander';
import type { OfficeDeletion } from '../../deletion';
import { connect } from '../client';
import { printList, printRecord } from '../output';
import { clockTime, once, readList, type NewCommand, type Options } from './shared';

const numbersOf = (cases: OfficeDeletion['cases']) => cases.map(({ number }) => number).join(' ');

async function listDeletions(options: Options & { outcome: string }) {
  const filter = { outcome: options.outcome };
  printList(options, await readList<OfficeDeletion>(options, '/office/deletions', filter), {
    ID: ({ id }) => id,
    REQUESTED: ({ requestedAt }) => clockTime(requestedAt),
    OUTCOME: ({ outcome }) => outcome,
    PERSON: ({ applicant, answeredAt }) =>
      applicant ? `${applicant.fullName} (${applicant.nationalId})` : answeredAt ? '' : 'A guest',
    CASES: ({ cases }) => numbersOf(cases),
    'ALSO SIGNED': ({ signedCases }) => numbersOf(signedCases),
  });
}

async function answer(id: string, outcome: string, options: Options & { reason?: string }) {
  const answered = await connect(options).post<OfficeDeletion>(
    `/office/deletions/${encodeURIComponent(id)}/answer`,
    { outcome, reason: options.reason },
  );
  printRecord(options, answered, { Outcome: answered.outcome, Reason: answered.reason });
}

export function defineDeletions(command: NewCommand): void {
  command('deletions', 'List requests to delete a person’s data')
    .option('--outcome <outcome>', 'pending, erased, kept or withdrawn', 'pending')
    .action(listDeletions);

  command('answer-deletion <id>', 'Erase a person’s cases and files for good, or keep them')
    .addArgument(new Argument('<outcome>').choices(['erased', 'kept']))
    .option('--reason <text>', 'why they are kept; the citizen reads it', once)
    .action(answer);
}

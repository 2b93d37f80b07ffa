import type { OfficeConfirmation } from '@govproc/core/identity';
import { connect } from '../client';
import { printList, printRecord } from '../output';
import { clockTime, count, once, readList, type NewCommand, type Options } from './shared';

const METHODS = { desk: 'at the desk', oidc: 'by government sign-in' };
const ENDINGS = {
  profile_edit: 'the account’s name or ID number was edited',
  password_reset: 'the password was reset',
  withdrawal: 'withdrawn',
  replacement: 'confirmed again',
};

const ending = ({ endedAt, endedBy, endReason }: OfficeConfirmation) =>
  endedAt && endedBy && [clockTime(endedAt), ENDINGS[endedBy], endReason ?? []].flat().join(', ');

/** A confirmation, as lines of a record. */
export function confirmationLines(confirmation: OfficeConfirmation) {
  const { id, fullName, nationalId, method, confirmedBy, confirmedAt, sameNumber } = confirmation;
  return {
    'Confirmed as': `${fullName} (${nationalId})`,
    Confirmed: `${clockTime(confirmedAt)}, ${METHODS[method]} (${confirmedBy})`,
    Confirmation: id,
    'No longer confirmed': ending(confirmation),
    'Other accounts with this number': sameNumber
      .map((other) => `${other.fullName} (${other.id})`)
      .join('; '),
  };
}

async function send(options: Options, path: string, body: object) {
  const confirmation = await connect(options).post<OfficeConfirmation>(path, body);
  printRecord(options, confirmation, confirmationLines(confirmation));
}

async function listIdentities(options: Options & { nationalId?: string; limit: number }) {
  const { nationalId, limit } = options;
  const found = await readList<OfficeConfirmation>(
    options,
    '/office/identities',
    { nationalId },
    limit + 1,
  );
  printList(options, found.slice(0, limit), {
    ID: ({ id }) => id,
    CONFIRMED: ({ confirmedAt }) => clockTime(confirmedAt),
    HOW: ({ method }) => METHODS[method],
    PERSON: (person) => `${person.fullName} (${person.nationalId})`,
    'OTHER ACCOUNTS': ({ sameNumber }) => sameNumber.length,
    ENDED: ending,
  });
  if (found.length > limit)
    console.error(`There are more than ${limit}. Raise --limit to see them.`);
}

export function defineIdentities(command: NewCommand): void {
  command('confirm-identity <code...>', 'Confirm the person who shows this code and their document')
    .requiredOption('--name <full name>', 'as on the document', once)
    .requiredOption('--national-id <number>', 'as on the document', once)
    .option('--clerk <name>', 'who saw the document', once)
    .action(
      (halves: string[], options: Options & Record<'name' | 'nationalId' | 'clerk', string>) => {
        const { name: fullName, nationalId, clerk } = options;
        return send(options, '/office/identities', {
          code: halves.join(''),
          fullName,
          nationalId,
          clerk,
        });
      },
    );

  command('identities', 'List confirmed identities, the latest first')
    .option('--national-id <number>', 'only those with this ID number', once)
    .option('--limit <count>', 'how many at most', count, 50)
    .action(listIdentities);

  command('withdraw-identity <id>', 'Withdraw a confirmation')
    .requiredOption('--reason <text>', 'the citizen reads it', once)
    .action((id: string, options: Options & { reason: string }) =>
      send(options, `/office/identities/${encodeURIComponent(id)}/withdraw`, {
        reason: options.reason,
      }),
    );
}

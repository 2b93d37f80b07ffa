import type { Agency, AgencyInput } from '@govproc/core/agencies';
import type { Command } from 'commander';
import type { AgencyKey } from '../agencies';
import { OperatorError } from '../platform/errors';
import { defineSignIn } from './agency-sign-in';
import { connect, withServerOptions, type ServerOptions } from './client';
import { printList, printRecord, type OutputOptions } from './output';

type Options = ServerOptions & OutputOptions;
type Details = Options & Partial<AgencyInput> & { color?: string };

const DETAILS = [
  ['--name <name>', 'as citizens see it'],
  ['--region <region>', 'shown under the name'],
  ['--color <hex>', 'its colour, such as "#176B87"'],
  ['--locale <locale>', 'the language of its catalog, such as en or es-GT'],
  ['--time-zone <zone>', 'such as America/Guatemala'],
] as const;

interface SigningKey {
  fingerprint: string;
  createdAt: string;
  distrustedFrom: string | null;
}

const pathOf = (id: string) => `/admin/agencies/${encodeURIComponent(id)}`;
const listAgencies = async (options: Options) =>
  (await connect(options).get<{ items: Agency[] }>('/admin/agencies')).items;

function printAgency(options: Options, agency: Agency) {
  printRecord(options, agency, {
    Id: agency.id,
    Name: agency.name,
    Region: agency.region,
    Colour: agency.primaryColor,
    Locale: agency.locale,
    'Time zone': agency.timeZone,
    Server: agency.apiBase,
    'Privacy notice': agency.privacyNotice,
    Help: agency.helpContact,
    Logo: agency.logoUrl,
    Listed: agency.active ? 'yes' : 'no',
  });
}

async function create(id: string, options: Details & { replace?: boolean; hidden?: boolean }) {
  if (!options.replace && (await listAgencies(options)).some((agency) => agency.id === id)) {
    throw new OperatorError(`Agency ${id} exists. Add --replace to change it.`);
  }
  const { name, region, color: primaryColor, locale, timeZone, apiBase, hidden } = options;
  const details = { name, region, primaryColor, locale, timeZone, apiBase, active: !hidden };
  const { privacyNotice, helpContact } = options;
  const agency = { ...details, privacyNotice, helpContact };
  printAgency(options, await connect(options).put<Agency>(pathOf(id), agency));
}

export function define(program: Command): void {
  const command = (usage: string, description: string) =>
    withServerOptions(program.command(usage).description(description), 'ADMIN_KEY');

  command('list', 'List the agencies').action(async (options: Options) =>
    printList(options, await listAgencies(options), {
      ID: ({ id }) => id,
      NAME: ({ name }) => name,
      REGION: ({ region }) => region,
      LISTED: ({ active }) => (active ? 'yes' : 'no'),
      SERVER: ({ apiBase }) => apiBase,
    }),
  );

  const creation = command('create <id>', 'Create an agency').action(create);
  for (const [flags, help] of DETAILS) creation.requiredOption(flags, help);
  creation
    .option('--privacy-notice <text>', 'shown at registration and in Profile; may hold a link')
    .option('--help-contact <text>', 'whom citizens can ask: a phone, an e-mail, a link')
    .option('--api-base <address>', 'its own server, if not this one')
    .option('--hidden', 'leave it out of the agency picker')
    .option('--replace', 'replace an existing agency’s details; its data stays');

  command('logo <id> <image>', 'Set an agency’s logo').action(
    async (id: string, image: string, options: Options) =>
      printAgency(options, await connect(options).upload(`${pathOf(id)}/logo`, image, 'PUT')),
  );

  command('issue-key <id>', 'Issue a back-office key, and print it this once')
    .option('--label <text>', 'who or what will use it')
    .action(async (id: string, options: Options & { label?: string }) => {
      const issued = await connect(options).post<{ key: string }>(`${pathOf(id)}/keys`, {
        label: options.label,
      });
      console.log(options.json ? JSON.stringify(issued) : issued.key);
    });

  async function printKeys(id: string, options: Options) {
    const { items } = await connect(options).get<{ items: AgencyKey[] }>(`${pathOf(id)}/keys`);
    printList(options, items, {
      ID: (key) => key.id,
      LABEL: ({ label }) => label,
      ISSUED: ({ createdAt }) => createdAt,
      REVOKED: ({ revokedAt }) => revokedAt,
    });
  }

  defineSignIn(command);

  command('keys <id>', 'List an agency’s keys').action(printKeys);

  command('revoke-key <id> <key-id>', 'Revoke a key at once').action(
    async (id: string, keyId: string, options: Options) => {
      await connect(options).delete(`${pathOf(id)}/keys/${encodeURIComponent(keyId)}`);
      await printKeys(id, options);
    },
  );

  command(
    'rotate-signing-keys <id>',
    'Make new signing keys, and print their root certificate',
  ).action(async (id: string, options: Options) => {
    const authority = await connect(options).post<{ rootPem: string }>(`${pathOf(id)}/authority`);
    console.log(options.json ? JSON.stringify(authority) : authority.rootPem);
  });

  command('signing-keys <id>', 'List the signing keys, newest first').action(
    async (id: string, options: Options) => {
      const { items } = await connect(options).get<{ items: SigningKey[] }>(
        `${pathOf(id)}/authorities`,
      );
      printList(options, items, {
        FINGERPRINT: (key) => key.fingerprint,
        MADE: (key) => key.createdAt,
        'DISTRUSTED FROM': (key) => key.distrustedFrom,
      });
    },
  );

  command('distrust-signing-key <id>', 'Withdraw trust from a stolen signing key, and replace it')
    .requiredOption(
      '--from <date>',
      'since when it may be stolen: YYYY-MM-DD in UTC, or an ISO time',
    )
    .option('--fingerprint <hex>', 'which key, as signing-keys lists it; by default the one in use')
    .action(async (id: string, options: Options & { from: string; fingerprint?: string }) => {
      const { from, fingerprint } = options;
      const key = await connect(options).post<SigningKey>(`${pathOf(id)}/distrust`, {
        from,
        fingerprint,
      });
      printRecord(options, key, { Key: key.fingerprint, 'Distrusted from': key.distrustedFrom });
    });
}

import { Option } from 'commander';
import type { ShownSignIn } from '../identity';
import { connect } from './client';
import { printRecord } from './output';
import { repeated, type NewCommand, type Options } from './office/shared';

interface Given extends Options {
  nameClaim?: string[];
  idClaim: string[];
}

const pathOf = (id: string) => `/admin/agencies/${encodeURIComponent(id)}/sign-in`;

function print(options: Options, signIn: ShownSignIn) {
  printRecord(options, signIn, {
    Name: signIn.name,
    Issuer: signIn.issuer,
    Client: signIn.clientId,
    Scope: signIn.scope,
    'Name from': signIn.nameClaims.join(' '),
    'ID number from': signIn.idClaims.join(' '),
    'Web app': signIn.webAppUrl,
    'Redirect URI': signIn.redirectUri,
  });
}

async function save(id: string, options: Given) {
  const { url, key, json, nameClaim: nameClaims, idClaim: idClaims, ...rest } = options;
  print(options, await connect(options).put(pathOf(id), { ...rest, nameClaims, idClaims }));
}

export function defineSignIn(command: NewCommand): void {
  command('set-sign-in <id>', 'Let an agency confirm identity through OpenID Connect')
    .requiredOption('--name <name>', 'what citizens know the sign-in as')
    .requiredOption('--issuer <address>', 'the provider’s issuer')
    .requiredOption('--client-id <id>', 'as the provider gave it')
    .addOption(new Option('--client-secret <secret>', 'if there is one').env('OIDC_CLIENT_SECRET'))
    .option('--scope <scopes>', 'separated by spaces (default: "openid profile")')
    .option(
      '--name-claim <claim>',
      'holds the name; repeat to join several (default: name)',
      repeated,
    )
    .requiredOption('--id-claim <claim>', 'holds the ID number; repeat to join several', repeated)
    .option('--web-app-url <address>', 'the web app, if another server serves it')
    .action(save);

  command('sign-in <id>', 'Show an agency’s OpenID Connect settings').action(
    async (id: string, options: Options) => print(options, await connect(options).get(pathOf(id))),
  );

  command('remove-sign-in <id>', 'Stop offering it; its confirmations stay').action(
    (id: string, options: Options) => connect(options).delete(pathOf(id)),
  );
}

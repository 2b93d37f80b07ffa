import { randomBytes } from 'node:crypto';
import { assembleAuthority } from './authority';
import { USAGE } from './certificate';
import { issueIdentity } from './issue';
import { fitName, plainName } from './signer-certificate';
import type { Authority, SigningAgency } from './types';

const LIFETIME_YEARS = 30;

/** Makes an agency's own root authority and timestamp unit. */
export async function createAuthority(agency: SigningAgency): Promise<Authority> {
  const now = new Date();
  const notAfter = new Date(now);
  notAfter.setUTCFullYear(now.getUTCFullYear() + LIFETIME_YEARS);
  const name = plainName(agency.name);
  const root = issueIdentity(
    {
      name: [
        ['organization', fitName(name)],
        // Certificate stores go by name, so the roots before and after a rotation must differ.
        ['serialNumber', randomBytes(6).toString('hex')],
        ['commonName', fitName(name, ' signing authority')],
      ],
      usage: USAGE.issue | USAGE.revoke,
      isAuthority: true,
      notAfter,
    },
    now,
  );
  return assembleAuthority(root);
}

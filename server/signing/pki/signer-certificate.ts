import type { Language } from '@govproc/core/language';
import { USAGE, type Certificate } from './certificate';
import { context, sequence, tagged } from './der';
import { extension, issueIdentity } from './issue';
import type { Identity } from './keys';
import { OID } from './oids';
import type { Confirmation, Signer } from './types';

/** What the authority states about a signature. Of all this, a citizen chooses only `name`. */
export interface SignerClaims {
  kind: Signer['kind'];
  agencyId: string;
  code: string;
  agencyName: string;
  name: string;
  confirmedBy?: Confirmation;
}

const CLAIMS_PREFIX = 'urn:govproc:signer:1:';

/** Part of the common name, because that is all that most PDF readers show of a signer. */
const ROLES: Record<Language, Record<Signer['kind'] | Confirmation, string>> = {
  en: {
    citizen: 'self-declared name',
    agency: 'agency seal',
    desk: 'confirmed in person',
    oidc: 'confirmed by sign-in',
  },
  es: {
    citizen: 'nombre declarado',
    agency: 'sello del organismo',
    desk: 'confirmado en persona',
    oidc: 'confirmado en línea',
  },
};
const UNITS: Record<Signer['kind'] | Confirmation, string> = {
  agency: 'Agency seal',
  citizen: 'Citizen signature: name declared by the signer',
  desk: 'Citizen signature: name confirmed at the agency desk',
  oidc: 'Citizen signature: name confirmed by government sign-in',
};

/** One line with nothing in it that could hide or reorder the words that follow it. */
export const plainName = (name: string) =>
  name
    .normalize('NFC')
    .replace(/\p{Surrogate}/gu, '\ufffd')
    .replace(/\p{Bidi_Control}/gu, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();

/** X.520 allows 64 characters. The name gives way and its role stays; the claims hold it whole. */
export function fitName(name: string, role = ''): string {
  const room = 64 - role.length;
  const letters = [...name];
  return (letters.length > room ? `${letters.slice(0, room - 1).join('')}…` : name) + role;
}

function claimsUri({ kind, agencyId, code, agencyName, name, confirmedBy }: SignerClaims): string {
  const parts = [kind, agencyId, code, agencyName, name, ...(confirmedBy ? [confirmedBy] : [])];
  return CLAIMS_PREFIX + parts.map(encodeURIComponent).join(':');
}

/** Believe these only of a certificate from a trusted authority. */
export function readClaims({ uris }: Certificate): SignerClaims | undefined {
  const uri = uris.find((candidate) => candidate.startsWith(CLAIMS_PREFIX));
  const [kind, agencyId = '', code = '', agencyName = '', name = '', method] =
    uri?.slice(CLAIMS_PREFIX.length).split(':').map(decodeURIComponent) ?? [];
  if (kind !== 'citizen' && kind !== 'agency') return undefined;
  const confirmedBy = method === 'desk' || method === 'oidc' ? method : undefined;
  return { kind, agencyId, code, agencyName, name, confirmedBy };
}

function distributionPoint(url: string): Buffer {
  const fullName = context(0, tagged(0x86, Buffer.from(new URL(url).href)));
  return extension(OID.crlDistributionPoints, sequence(sequence(context(0, fullName))));
}

/** The key and certificate for one signature. */
export function issueSigner(
  issuer: Identity,
  claims: SignerClaims,
  language: Language,
  now: Date,
  revocationUrl?: string,
) {
  const role = claims.confirmedBy ?? claims.kind;
  const alternativeNames = sequence(tagged(0x86, Buffer.from(claimsUri(claims))));
  return issueIdentity(
    {
      name: [
        ['organization', claims.kind === 'agency' ? fitName(claims.agencyName) : ''],
        ['unit', UNITS[role]],
        ['commonName', fitName(claims.name, ` (${ROLES[language][role]})`)],
      ],
      usage: USAGE.sign | USAGE.commit,
      extensions: [
        extension(OID.subjectAltName, alternativeNames),
        ...(revocationUrl ? [distributionPoint(revocationUrl)] : []),
      ],
      // Many readers judge a certificate by today's date, so it lasts as long as its issuer.
      notAfter: issuer.certificate.notAfter,
    },
    now,
    issuer,
  );
}

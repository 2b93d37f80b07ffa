import type { Language } from '@govproc/core/language';
import { USAGE, type Certificate } from './certificate';
import { sequence, tagged } from './der';
import { extension, issueIdentity } from './issue';
import type { Identity } from './keys';
import { OID } from './oids';
import type { Signer } from './types';

/** What the authority states about a signature. Of all this, a citizen chooses only `name`. */
export interface SignerClaims {
  kind: Signer['kind'];
  agencyId: string;
  code: string;
  agencyName: string;
  name: string;
}

const CLAIMS_PREFIX = 'urn:govproc:signer:1:';

/** Part of the common name, because that is all that most PDF readers show of a signer. */
const ROLES: Record<Language, Record<Signer['kind'], string>> = {
  en: { citizen: 'self-declared name', agency: 'agency seal' },
  es: { citizen: 'nombre declarado', agency: 'sello del organismo' },
};

/** One line with nothing in it that could hide or reorder the words that follow it. */
export const plainName = (name: string) =>
  name
    .normalize('NFC')
    .replace(/\p{Surrogate}/gu, '\ufffd')
    .replace(/\p{Bidi_Control}/gu, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();

function claimsUri({ kind, agencyId, code, agencyName, name }: SignerClaims): string {
  return CLAIMS_PREFIX + [kind, agencyId, code, agencyName, name].map(encodeURIComponent).join(':');
}

/** Believe these only of a certificate from a trusted authority. */
export function readClaims({ uris }: Certificate): SignerClaims | undefined {
  const uri = uris.find((candidate) => candidate.startsWith(CLAIMS_PREFIX));
  const [kind, agencyId = '', code = '', agencyName = '', name = ''] =
    uri?.slice(CLAIMS_PREFIX.length).split(':').map(decodeURIComponent) ?? [];
  if (kind !== 'citizen' && kind !== 'agency') return undefined;
  return { kind, agencyId, code, agencyName, name };
}

/** The key and certificate for one signature. */
export function issueSigner(issuer: Identity, claims: SignerClaims, language: Language, now: Date) {
  const commonName = `${claims.name} (${ROLES[language][claims.kind]})`;
  const alternativeNames = sequence(tagged(0x86, Buffer.from(claimsUri(claims))));
  return issueIdentity(
    {
      name:
        claims.kind === 'agency'
          ? [
              ['organization', claims.agencyName],
              ['unit', 'Agency seal'],
              ['commonName', commonName],
            ]
          : [
              ['unit', 'Citizen signature: name declared by the signer'],
              ['commonName', commonName],
            ],
      usage: USAGE.sign | USAGE.commit,
      extensions: [extension(OID.subjectAltName, alternativeNames)],
      // Many readers judge a certificate by today's date, so it lasts as long as its issuer.
      notAfter: issuer.certificate.notAfter,
    },
    now,
    issuer,
  );
}

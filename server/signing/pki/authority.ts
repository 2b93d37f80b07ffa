import { createPrivateKey, X509Certificate } from 'node:crypto';
import { pemToDer, readCertificate, USAGE } from './certificate';
import { oid, sequence } from './der';
import { extension, issueIdentity } from './issue';
import { privateKeyPem, type CertificateFields, type Identity } from './keys';
import { OID } from './oids';
import { remembered } from '@govproc/core/remembered';
import type { Authority } from './types';

interface OpenAuthority {
  issuer: Identity;
  timestamping: Identity;
  chain: Buffer[];
  revocationLists: Buffer[];
}

const toPem = ({ der }: CertificateFields) => new X509Certificate(der).toString();

/** Gives an issuer its timestamp unit, and puts both in the form in which they are stored. */
export function assembleAuthority(
  issuer: Identity,
  above: CertificateFields[] = [],
  revocationLists: string[] = [],
): Authority {
  const purpose = sequence(oid(OID.timestamping));
  const unit = issueIdentity(
    {
      name: [['commonName', 'Government Procedures timestamp unit']],
      usage: USAGE.sign | USAGE.commit,
      extensions: [extension(OID.extendedKeyUsage, purpose, { critical: true })],
      notAfter: issuer.certificate.notAfter,
    },
    new Date(),
    issuer,
  );
  return {
    version: 1,
    privateKey: privateKeyPem(issuer.key),
    chain: [issuer.certificate, ...above].map(toPem),
    revocationLists,
    timestamping: { privateKey: privateKeyPem(unit.key), certificate: toPem(unit.certificate) },
  };
}

export const identity = (privateKey: string, certificate = ''): Identity => ({
  key: createPrivateKey(privateKey),
  certificate: readCertificate(pemToDer(certificate)),
});

/** Remembered, since reading the keys takes longer than signing with them. */
export const openAuthority = remembered(
  64,
  ({ privateKey, chain, revocationLists, timestamping }: Authority): OpenAuthority => ({
    issuer: identity(privateKey, chain[0]),
    timestamping: identity(timestamping.privateKey, timestamping.certificate),
    chain: chain.map(pemToDer),
    revocationLists: revocationLists.map(pemToDer),
  }),
);

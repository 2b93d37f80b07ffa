import { X509Certificate } from 'node:crypto';
import { BitString, OctetString } from 'asn1js';
import * as pkijs from 'pkijs';
import { digest, type CertificateFields } from './keys';
import { OID } from './oids';
import { remembered } from '@govproc/core/remembered';
import { unlessInvalid } from './unless-invalid';

/** The bits of the key usage extension's first byte. */
export const USAGE = { sign: 0x80, commit: 0x40, issue: 0x04, revoke: 0x02 } as const;
const ANY_USAGE = 0xff;
const MAX_CHAIN = 8;
const MAX_BYTES = 32_768;

export interface Certificate extends CertificateFields {
  x509: X509Certificate;
  name: string;
  issuerName: string;
  notBefore: Date;
  usage: number;
  isForTimestamps: boolean;
  /** The URIs among its alternative names. */
  uris: string[];
}

function displayName({ typesAndValues }: pkijs.RelativeDistinguishedNames): string {
  const find = (type: string) => typesAndValues.findLast((entry) => entry.type === type);
  const entry = find(OID.commonName) ?? find(OID.organization) ?? typesAndValues.at(-1);
  return entry?.value.valueBlock.value ?? '';
}

function parse(der: Buffer): Certificate {
  if (der.length > MAX_BYTES) throw new RangeError('The certificate is too large.');
  const x509 = new X509Certificate(der);
  const parsed = pkijs.Certificate.fromBER(new Uint8Array(x509.raw));
  const extension = (id: string): unknown =>
    parsed.extensions?.find(({ extnID }) => extnID === id)?.parsedValue;
  const keyId = extension(OID.subjectKeyId);
  const usage = extension(OID.keyUsage);
  const purposes = extension(OID.extendedKeyUsage);
  const names = extension(OID.subjectAltName);
  return {
    x509,
    der: x509.raw,
    serial: Buffer.from(parsed.serialNumber.valueBlock.valueHexView),
    subject: Buffer.from(parsed.subject.valueBeforeDecode),
    issuer: Buffer.from(parsed.issuer.valueBeforeDecode),
    name: displayName(parsed.subject),
    issuerName: displayName(parsed.issuer),
    keyId: keyId instanceof OctetString ? Buffer.from(keyId.getValue()) : undefined,
    notBefore: parsed.notBefore.value,
    notAfter: parsed.notAfter.value,
    usage: usage instanceof BitString ? (usage.valueBlock.valueHexView[0] ?? 0) : ANY_USAGE,
    isForTimestamps:
      purposes instanceof pkijs.ExtKeyUsage && purposes.keyPurposes.includes(OID.timestamping),
    uris: (names instanceof pkijs.AltName ? names.altNames : [])
      .filter(({ type }) => type === 6)
      .map(({ value }) => String(value)),
  };
}

export const readCertificate = remembered(1000, parse, (der) =>
  digest('sha256', der).toString('hex'),
);

export const pemBlocks = (text: string, label: string): string[] =>
  text.match(new RegExp(`-----BEGIN ${label}-----[^-]+-----END ${label}-----`, 'g')) ?? [];

export const pemToDer = (block: string) =>
  Buffer.from(block.replace(/-----.+?-----/g, ''), 'base64');

export const readCertificates = (pem: string) =>
  pemBlocks(pem, 'CERTIFICATE').map(pemToDer).map(readCertificate);

export const issuedBy = ({ x509 }: Certificate, issuer: Certificate) =>
  issuer.x509.ca &&
  x509.checkIssued(issuer.x509) &&
  unlessInvalid(() => x509.verify(issuer.x509.publicKey)) === true;

export const inForceAt = (time: Date, { notBefore, notAfter }: Certificate) =>
  notBefore <= time && time <= notAfter;

/** The certificates from `start` up to one of `roots`, both included, if there is such a path. */
export function chainToRoot(start: Certificate, others: Certificate[], roots: Certificate[]) {
  const chain = [start];
  const candidates = [...roots, ...others];
  for (let last = start; chain.length <= MAX_CHAIN; chain.push(last)) {
    const current = last;
    if (roots.some((root) => root.der.equals(current.der))) return chain;
    const issuer = candidates.find((other) => !chain.includes(other) && issuedBy(current, other));
    if (!issuer) break;
    last = issuer;
  }
  return undefined;
}

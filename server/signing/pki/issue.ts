import type { KeyObject } from 'node:crypto';
import { bits, context, integer, octets, oid, sequence, set, tagged } from './der';
import { TRUE, utf8, x509Time } from './der';
import { digest, newKeyPair, randomSerial, signatureAlgorithm, signWith } from './keys';
import type { Identity } from './keys';
import { OID } from './oids';

/** A new certificate must already be in force for a reader whose clock runs behind. */
const CLOCK_SKEW_MS = 10 * 60_000;

type NamePart = 'organization' | 'unit' | 'commonName' | 'serialNumber';

interface Profile {
  name: [NamePart, string][];
  /** Bits of `USAGE`. */
  usage: number;
  isAuthority?: boolean;
  extensions?: Buffer[];
  notAfter: Date;
}

export const extension = (id: string, value: Buffer, { critical = false } = {}) =>
  sequence(oid(id), ...(critical ? [TRUE] : []), octets(value));

function distinguishedName(parts: Profile['name']): Buffer {
  const encode = (part: NamePart, text: string) =>
    part === 'serialNumber' ? tagged(0x13, Buffer.from(text)) : utf8(text);
  return sequence(
    ...parts
      .filter(([, text]) => text)
      .map(([part, text]) => set(sequence(oid(OID[part]), encode(part, text)))),
  );
}

const authorityKeyId = (keyId?: Buffer) =>
  keyId ? [extension(OID.authorityKeyId, sequence(tagged(0x80, keyId)))] : [];

const signed = (body: Buffer, key: KeyObject) =>
  sequence(body, signatureAlgorithm(key), bits(signWith(key, body)));

/** Makes a P-256 key and its certificate, which is self-signed when there is no issuer. */
export function issueIdentity(profile: Profile, now: Date, issuer?: Identity): Identity {
  const { privateKey, publicKey } = newKeyPair();
  const { usage, notAfter } = profile;
  const keyInfo = publicKey.export({ type: 'spki', format: 'der' });
  const keyId = digest('sha256', keyInfo).subarray(0, 20);
  const serial = randomSerial();
  const subject = distinguishedName(profile.name);
  const signingKey = issuer?.key ?? privateKey;
  const parent = issuer?.certificate ?? { subject, keyId };

  const constraints = profile.isAuthority ? sequence(TRUE, integer(0)) : sequence();
  const unusedBits = Math.log2(usage & -usage);
  const extensions = sequence(
    extension(OID.basicConstraints, constraints, { critical: true }),
    extension(OID.keyUsage, bits(Buffer.of(usage), unusedBits), { critical: true }),
    extension(OID.subjectKeyId, octets(keyId)),
    ...authorityKeyId(parent.keyId),
    ...(profile.extensions ?? []),
  );
  const body = sequence(
    context(0, integer(2)),
    integer(serial),
    signatureAlgorithm(signingKey),
    parent.subject,
    sequence(x509Time(new Date(now.getTime() - CLOCK_SKEW_MS)), x509Time(notAfter)),
    subject,
    keyInfo,
    context(3, extensions),
  );
  const der = signed(body, signingKey);
  return {
    key: privateKey,
    certificate: { der, serial, subject, issuer: parent.subject, keyId, notAfter },
  };
}

/** RFC 5280, 5.3.1. */
const REASONS = { keyCompromise: 1, privilegeWithdrawn: 9 };
/** A validator may go on using a list for this long before it fetches a new one. */
const LIST_LIFETIME_MS = 24 * 3_600_000;

export interface Revocation {
  serial: Buffer;
  at: Date;
  reason: keyof typeof REASONS;
}

export function issueRevocationList(
  { key, certificate }: Identity,
  now: Date,
  revoked: Revocation[] = [],
): Buffer {
  const entries = revoked.map(({ serial, at, reason }) => {
    const why = extension(OID.reasonCode, tagged(0x0a, Buffer.of(REASONS[reason])));
    return sequence(integer(serial), x509Time(at), sequence(why));
  });
  const extensions = sequence(
    ...authorityKeyId(certificate.keyId),
    extension(OID.crlNumber, integer(now.getTime())),
  );
  const body = sequence(
    integer(1),
    signatureAlgorithm(key),
    certificate.subject,
    x509Time(now),
    x509Time(new Date(now.getTime() + LIST_LIFETIME_MS)),
    ...(entries.length > 0 ? [sequence(Buffer.concat(entries))] : []),
    context(0, extensions),
  );
  return signed(body, key);
}

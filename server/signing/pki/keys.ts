import { createHash, generateKeyPairSync, randomBytes, sign, type KeyObject } from 'node:crypto';
import { NULL, oid, sequence } from './der';
import { OID } from './oids';

/** What signing under a certificate needs to know of it. Names are DER. */
export interface CertificateFields {
  der: Buffer;
  serial: Buffer;
  subject: Buffer;
  issuer: Buffer;
  keyId?: Buffer;
  notAfter: Date;
}

/** A private key and its certificate. */
export interface Identity {
  key: KeyObject;
  certificate: CertificateFields;
}

export const newKeyPair = () => generateKeyPairSync('ec', { namedCurve: 'P-256' });

export function digest(algorithm: string, ...parts: Uint8Array[]): Buffer {
  const hash = createHash(algorithm);
  for (const part of parts) hash.update(part);
  return hash.digest();
}

/** 126 random bits that read as a positive DER integer of fixed length. */
export function randomSerial(): Buffer {
  const serial = randomBytes(16);
  serial.writeUInt8((serial.readUInt8() & 0x3f) | 0x40);
  return serial;
}

export const signatureAlgorithm = (key: KeyObject) =>
  key.asymmetricKeyType === 'rsa'
    ? sequence(oid(OID.rsaWithSha256), NULL)
    : sequence(oid(OID.ecdsaWithSha256));

export const signWith = (key: KeyObject, data: Uint8Array) => sign('sha256', data, key);

export const privateKeyPem = (key: KeyObject) =>
  key.export({ type: 'pkcs8', format: 'pem' }).toString();

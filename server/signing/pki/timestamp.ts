import { TSTInfo } from 'pkijs';
import { generalizedTime, integer, octets, oid, sequence } from './der';
import { digest, randomSerial, type Identity } from './keys';
import { DIGESTS, OID } from './oids';
import { readMessage, type SignedMessage } from './read-cms';
import { unlessInvalid } from './unless-invalid';
import { SHA256, signDigest, writeMessage } from './write-cms';

export interface Timestamp {
  time: Date;
  nonce?: Uint8Array;
  message: SignedMessage;
}

const MAX_DRIFT_MS = 5 * 60_000;

/** Whether a timestamp bears out the time that the signing server gave. */
export const agreesWith = ({ time }: Timestamp, claimed: Date) =>
  Math.abs(time.getTime() - claimed.getTime()) <= MAX_DRIFT_MS;

export const imprintOf = (sha256: Uint8Array) => sequence(SHA256, octets(sha256));

/** An RFC 3161 token over a SHA-256 digest, from the built-in timestamp unit. */
export function issueTimestamp(unit: Identity, sha256: Uint8Array, now: Date): Buffer {
  const timestampInfo = sequence(
    integer(1),
    oid(OID.anyPolicy),
    imprintOf(sha256),
    integer(randomSerial()),
    generalizedTime(now),
  );
  const signed = signDigest(unit, OID.timestampInfo, digest('sha256', timestampInfo));
  return writeMessage({ ...signed, timestampInfo });
}

/** Undefined unless `token` is an unaltered timestamp over `data`. Says nothing of trust. */
export function readTimestamp(token: Uint8Array, data: Uint8Array[]): Timestamp | undefined {
  const message = readMessage(token);
  const content = message?.contentType === OID.timestampInfo && message.content;
  if (!content || !message.signer.isForTimestamps || !message.signs([content])) return undefined;
  const info = unlessInvalid(() => TSTInfo.fromBER(new Uint8Array(content)));
  if (!info) return undefined;
  const { hashAlgorithm, hashedMessage } = info.messageImprint;
  const algorithm = DIGESTS[hashAlgorithm.algorithmId];
  const matches =
    algorithm && digest(algorithm, ...data).equals(hashedMessage.valueBlock.valueHexView);
  if (!matches || Number.isNaN(info.genTime.getTime())) return undefined;
  return { time: info.genTime, nonce: info.nonce?.valueBlock.valueHexView, message };
}

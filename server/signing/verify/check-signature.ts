import { signatureHex } from '../pdf/embed-signature';
import { chainToRoot, inForceAt, issuedBy, USAGE, type Certificate } from '../pki/certificate';
import { digest } from '../pki/keys';
import { readMessage, type SignedMessage } from '../pki/read-cms';
import { readClaims, type SignerClaims } from '../pki/signer-certificate';
import { agreesWith, readTimestamp, type Timestamp } from '../pki/timestamp';
import { writeMessage } from '../pki/write-cms';
import type { FoundSignature } from './find-signatures';

/** One signature judged by itself, whatever was appended after it. */
export interface CheckedSignature extends FoundSignature {
  isTimestamp: boolean;
  /** The bytes that it covers are the ones that were signed. */
  isUnaltered: boolean;
  isTrusted: boolean;
  /** The known root that its chain ends in. */
  root?: Certificate;
  isDistrusted?: true;
  signer?: Certificate;
  /** Only from a trusted authority. */
  claims?: SignerClaims;
  timestamp?: Timestamp;
  time?: Date;
}

function signsFile(message: SignedMessage, { covered, format }: FoundSignature): boolean {
  const { content } = message;
  if (!covered) return false;
  if (format !== 'adbe.pkcs7.sha1' || !content) return message.signs(covered.parts);
  return content.equals(digest('sha1', ...covered.parts)) && message.signs([content]);
}

/**
 * No signature covers its own envelope, padding or timestamp. For one of ours, every byte of
 * those can be derived again, so that a change there shows too.
 */
function isAsWritten(found: FoundSignature, message: SignedMessage, timestamp?: Timestamp) {
  const { covered, claimedTime } = found;
  if (!covered || !timestamp || (claimedTime && !agreesWith(timestamp, claimedTime))) return false;
  const { signer, certificates } = message;
  const selfSigned = certificates.filter((certificate) => issuedBy(certificate, certificate));
  const [, ...chain] = chainToRoot(signer, certificates, selfSigned) ?? [];
  const stamp = timestamp.message;
  const isBuiltIn = stamp.signer.issuer.equals(signer.issuer) && !timestamp.nonce;
  const written = writeMessage({
    ...message,
    chain: chain.map(({ der }) => der),
    timestampToken: isBuiltIn
      ? writeMessage({ ...stamp, timestampInfo: stamp.content })
      : message.timestampToken,
  });
  return covered.hex === signatureHex(written, covered.hex.length);
}

export function checkSignature(found: FoundSignature, roots: Certificate[]): CheckedSignature {
  const isTimestamp = found.format === 'ETSI.RFC3161';
  const message = readMessage(found.contents);
  if (!message) return { ...found, isTimestamp, isUnaltered: false, isTrusted: false };

  const { signer, timestampToken } = message;
  const timestamp = isTimestamp
    ? found.covered && readTimestamp(found.contents, found.covered.parts)
    : timestampToken && readTimestamp(timestampToken, [message.signature]);
  const time = timestamp?.time ?? found.claimedTime;
  const chain = chainToRoot(signer, message.certificates, roots);
  const isTrusted =
    Boolean(chain?.every((link) => inForceAt(time ?? new Date(), link))) &&
    signer.isForTimestamps === isTimestamp &&
    (signer.usage & (USAGE.sign | USAGE.commit)) !== 0;
  const claims = isTrusted ? readClaims(signer) : undefined;
  const isUnaltered = isTimestamp
    ? timestamp !== undefined
    : signsFile(message, found) && (!claims || isAsWritten(found, message, timestamp));
  return {
    ...found,
    isTimestamp,
    isUnaltered,
    isTrusted,
    root: chain?.at(-1),
    signer,
    claims,
    timestamp,
    time,
  };
}

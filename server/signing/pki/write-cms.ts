import { context, integer, octets, oid, sequence, set, sorted, tagged } from './der';
import { digest, signWith, type CertificateFields, type Identity } from './keys';
import { OID } from './oids';

/** Everything that varies in the signed messages (RFC 5652) that this service writes. */
export interface MessageParts {
  signer: CertificateFields;
  /** The DER set over which `signature` was made. */
  signedAttributes: Buffer;
  signature: Buffer;
  /** The certificates above the signer's. */
  chain?: Buffer[];
  /** The content, when the message is a timestamp token. A PDF's signature carries none. */
  timestampInfo?: Buffer;
  timestampToken?: Buffer;
}

export const SHA256 = sequence(oid(OID.sha256));

const attribute = (type: string, value: Buffer) => sequence(oid(type), set(value));

/** Signs a SHA-256 digest with the attributes that PAdES and RFC 3161 both ask for. */
export function signDigest(identity: Identity, contentType: string, contentDigest: Buffer) {
  const { key, certificate } = identity;
  const issuerAndSerial = sequence(
    sequence(context(4, certificate.issuer)),
    tagged(0x02, certificate.serial),
  );
  const certificateId = sequence(octets(digest('sha256', certificate.der)), issuerAndSerial);
  const signedAttributes = set(
    attribute(OID.contentType, oid(contentType)),
    attribute(OID.messageDigest, octets(contentDigest)),
    attribute(OID.signingCertificateV2, sequence(sequence(certificateId))),
  );
  return { signer: certificate, signedAttributes, signature: signWith(key, signedAttributes) };
}

/**
 * The verifier writes a message again from its parts to see that no byte of it was altered, so
 * this encoding can change only together with the version in the signer's claims.
 */
export function writeMessage(parts: MessageParts): Buffer {
  const { signer, chain = [], timestampInfo, timestampToken } = parts;
  const signerInfo = sequence(
    integer(1),
    sequence(signer.issuer, tagged(0x02, signer.serial)),
    SHA256,
    Buffer.concat([Buffer.of(0xa0), parts.signedAttributes.subarray(1)]),
    sequence(oid(OID.ecdsaWithSha256)),
    octets(parts.signature),
    ...(timestampToken ? [context(1, attribute(OID.timestampToken, timestampToken))] : []),
  );
  const content = timestampInfo
    ? sequence(oid(OID.timestampInfo), context(0, octets(timestampInfo)))
    : sequence(oid(OID.data));
  const signedData = sequence(
    integer(timestampInfo ? 3 : 1),
    set(SHA256),
    content,
    context(0, ...sorted([signer.der, ...chain])),
    set(signerInfo),
  );
  return sequence(oid(OID.signedData), context(0, signedData));
}

import { constants, verify, type VerifyKeyObjectInput } from 'node:crypto';
import { Constructed, fromBER, ObjectIdentifier, OctetString } from 'asn1js';
import type { AsnType } from 'asn1js';
import * as pkijs from 'pkijs';
import { readCertificate, type Certificate } from './certificate';
import { digest } from './keys';
import { DIGESTS, OID } from './oids';
import { unlessInvalid } from './unless-invalid';

/** A CMS signed message (RFC 5652) from any source. */
export interface SignedMessage {
  signer: Certificate;
  certificates: Certificate[];
  contentType: string;
  content?: Buffer;
  /** Empty when the signature is directly over the content. */
  signedAttributes: Buffer;
  signature: Buffer;
  timestampToken?: Buffer;
  /** Whether the signer's key signed exactly these bytes. */
  signs(content: Uint8Array[]): boolean;
}

const MAX_CERTIFICATES = 30;
/** Some signers embed a whole revocation list. */
const MAX_NODES = 300_000;

const childrenOf = (block: unknown): AsnType[] =>
  block instanceof Constructed ? block.valueBlock.value : [];
const bytesOf = (block: unknown) =>
  block instanceof OctetString ? Buffer.from(block.getValue()) : undefined;
const asWritten = (block: AsnType) => Buffer.from(block.valueBeforeDecodeView);

const attribute = (all: pkijs.SignedAndUnsignedAttributes | undefined, id: string) =>
  all?.attributes.find(({ type }) => type === id)?.values[0] as AsnType | undefined;

function certificatesIn(signedData: AsnType[]): Certificate[] {
  const bag = signedData.find(({ idBlock }) => idBlock.tagNumber === 0);
  return childrenOf(bag)
    .slice(0, MAX_CERTIFICATES)
    .flatMap((block) => unlessInvalid(() => readCertificate(asWritten(block))) ?? []);
}

function isNamedBy({ sid }: pkijs.SignerInfo, certificate: Certificate): boolean {
  if (sid instanceof pkijs.IssuerAndSerialNumber) {
    return certificate.serial.equals(sid.serialNumber.valueBlock.valueHexView);
  }
  const keyId: Uint8Array = (childrenOf(sid)[0] ?? sid).valueBlock.valueHexView;
  return certificate.keyId?.equals(keyId) ?? false;
}

/** Signed attributes may pin the certificate, so that no other for the same key can stand in. */
function isPinnedBy({ signedAttrs }: pkijs.SignerInfo, { der }: Certificate): boolean {
  const current = attribute(signedAttrs, OID.signingCertificateV2);
  const pin = current ?? attribute(signedAttrs, OID.signingCertificate);
  if (!pin) return true;
  return childrenOf(childrenOf(pin)[0]).some((id) => {
    const [first, second] = childrenOf(id);
    const [named] = childrenOf(first);
    const usual = current ? 'sha256' : 'sha1';
    const algorithm = named instanceof ObjectIdentifier ? DIGESTS[named.getValue()] : usual;
    return algorithm && bytesOf(named ? second : first)?.equals(digest(algorithm, der));
  });
}

function parse(encoded: Uint8Array): SignedMessage | undefined {
  const { result } = fromBER(new Uint8Array(encoded), { maxNodes: MAX_NODES });
  const signedData = childrenOf(new pkijs.ContentInfo({ schema: result }).content);
  // Read part by part, as pkijs's SignedData would parse every certificate a second time.
  const encapContentInfo = new pkijs.EncapsulatedContentInfo({ schema: signedData[2] });
  const info = new pkijs.SignerInfo({ schema: childrenOf(signedData.at(-1))[0] });
  const certificates = certificatesIn(signedData);
  const signer = certificates.find((other) => isNamedBy(info, other) && isPinnedBy(info, other));
  const algorithm = DIGESTS[info.digestAlgorithm.algorithmId];
  if (!signer || !algorithm) return undefined;

  const { publicKey } = signer.x509;
  const signedAttributes = Buffer.from(info.signedAttrs?.encodedValue ?? new ArrayBuffer(0));
  const signature = Buffer.from(info.signature.getValue());
  const scheme = info.signatureAlgorithm.algorithmId;
  const key: VerifyKeyObjectInput = {
    key: publicKey,
    padding: scheme === OID.rsaPss ? constants.RSA_PKCS1_PSS_PADDING : undefined,
    dsaEncoding: scheme.startsWith(OID.plainEcdsa) ? 'ieee-p1363' : 'der',
  };
  const isSigned = (data: Buffer) => {
    const hashesItself = publicKey.asymmetricKeyType?.startsWith('ed');
    return unlessInvalid(() => verify(hashesItself ? null : algorithm, data, key, signature));
  };
  const token = attribute(info.unsignedAttrs, OID.timestampToken);
  return {
    signer,
    certificates,
    contentType: encapContentInfo.eContentType,
    content: bytesOf(encapContentInfo.eContent),
    signedAttributes,
    signature,
    timestampToken: token && asWritten(token),
    signs(content) {
      if (!info.signedAttrs) return Boolean(isSigned(Buffer.concat(content)));
      const stated = bytesOf(attribute(info.signedAttrs, OID.messageDigest));
      return Boolean(isSigned(signedAttributes) && stated?.equals(digest(algorithm, ...content)));
    },
  };
}

/** Undefined when the bytes are not a signed message that includes its signer's certificate. */
export const readMessage = (encoded: Uint8Array) => unlessInvalid(() => parse(encoded));

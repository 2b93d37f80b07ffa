import { createPrivateKey } from 'node:crypto';
import { assembleAuthority } from './authority';
import { chainToRoot, inForceAt, issuedBy, pemBlocks, readCertificates } from './certificate';
import { USAGE } from './certificate';
import type { Authority, OperatorKeys } from './types';

const MIN_RSA_BITS = 2048;

function refuse(problem: string): never {
  throw new Error(`The signing authority cannot be used: ${problem}.`);
}

function reading<Result>(read: () => Result, problem: string): Result {
  try {
    return read();
  } catch {
    return refuse(problem);
  }
}

/** Takes an operator's own authority, RSA or elliptic-curve. Throws an error that says why not. */
export async function loadAuthority(files: OperatorKeys): Promise<Authority> {
  const key = reading(
    () => createPrivateKey({ key: files.privateKey, passphrase: files.passphrase }),
    'its private key is not PEM, or the passphrase is missing or wrong',
  );
  const isStrongRsa =
    key.asymmetricKeyType === 'rsa' &&
    (key.asymmetricKeyDetails?.modulusLength ?? 0) >= MIN_RSA_BITS;
  if (key.asymmetricKeyType !== 'ec' && !isStrongRsa) {
    refuse(`its key must be elliptic-curve (ECDSA), or RSA of at least ${MIN_RSA_BITS} bits`);
  }

  const all = reading(() => readCertificates(files.certificates), 'a certificate is damaged');
  const certificate =
    all.find(({ x509 }) => x509.checkPrivateKey(key)) ??
    refuse('none of its certificates belongs to its private key');
  if (!certificate.x509.ca || !(certificate.usage & USAGE.revoke)) {
    refuse('its certificate needs CA:TRUE, with the key usages keyCertSign and cRLSign');
  }
  const roots = all.filter((candidate) => issuedBy(candidate, candidate));
  const chain =
    chainToRoot(certificate, all, roots) ??
    refuse('its certificates must include every issuer up to the root');
  const lapsed = chain.find((link) => !inForceAt(new Date(), link));
  if (lapsed) refuse(`the certificate "${lapsed.name}" has expired or is not yet valid`);

  const revocationLists = pemBlocks(files.certificates, 'X509 CRL');
  return assembleAuthority({ key, certificate }, chain.slice(1), revocationLists);
}

import type { Confirmation } from '../pki/types';

export interface VerifyRequest {
  pdf: Uint8Array;
  /** Trusted root certificates as PEM; an entry may hold several. */
  roots: string[];
  /** Those of `roots` whose key was stolen. */
  distrusted?: string[];
  /** The `sha256` of the signatures that count although they are under such a root. */
  recorded?: string[];
  /** Judges the file as it would be under one more trusted signature, which covers any fills. */
  trustsNextSignature?: boolean;
}

export type SignatureStatus = 'intact' | 'changed' | 'unknown_signer';

export interface VerifiedSignature {
  /**
   * `changed`: the signed bytes differ, or something other than signatures, their marks,
   * timestamps and validation data came later. `unknown_signer`: unchanged, but not under `roots`.
   */
  status: SignatureStatus;
  /** `citizen` and `agency` are given only when a trusted authority says so in the certificate. */
  kind: 'citizen' | 'agency' | 'timestamp' | 'other';
  signerName: string;
  /** True when the name is only what the signer declared. */
  nameDeclared: boolean;
  /** How the agency had confirmed a citizen's name, if it had. */
  confirmedBy: Confirmation | null;
  /** The agency under whose authority it was made; null for an unknown signer. */
  agencyId: string | null;
  agencyName: string | null;
  issuerName: string;
  /** ISO time from the timestamp, or else the time that the signer claims. */
  signedAt: string | null;
  timestamped: boolean;
  verificationCode: string | null;
  certificateSerial: string | null;
  /** Hex SHA-256 of the file as it was right after this signature: `Signed.sha256`. */
  sha256: string | null;
  /** Set for an unknown signer whose authority is known, but whose key was stolen. */
  isDistrusted?: true;
  /** What is wrong, as one English sentence; null when intact. */
  problem: string | null;
}

export interface Verification {
  /** A trusted authority signed it, and it has not changed since. */
  valid: boolean;
  verdict: SignatureStatus | 'unsigned' | 'damaged' | 'unreadable';
  /** Oldest first. */
  signatures: VerifiedSignature[];
}

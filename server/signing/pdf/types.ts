import type { Language } from '@govproc/core/language';
import type { Authority, Signer, SigningAgency, TimestampService } from '../pki/types';

export type RefusalCause =
  | 'not_a_pdf'
  | 'damaged'
  | 'password_required'
  | 'permissions_forbid_signing'
  | 'certified_no_changes'
  | 'dynamic_form'
  | 'too_many_pages';

/** Why a PDF cannot be signed. `message` is one English sentence for the back-office. */
export interface Refusal {
  ok: false;
  cause: RefusalCause;
  message: string;
}

export interface Signable {
  ok: true;
  pages: number;
  /** Signatures and document timestamps that the file already has. */
  signatures: number;
}

export interface SignRequest {
  pdf: Uint8Array;
  authority: Authority;
  timestampService?: TimestampService;
  agency: SigningAgency;
  signer: Signer;
  /** The verification code, as the mark prints it. */
  code: string;
  /** What the mark's QR code opens. */
  verifyUrl: string;
  language: Language;
  /** IANA zone in which the mark gives the time. */
  timeZone: string;
  /** Shown by PDF readers in their signature panel. */
  reason?: string;
}

export interface Signed {
  ok: true;
  pdf: Uint8Array;
  /** Hex SHA-256 of the signed file. */
  sha256: string;
  /** ISO time, the one in the mark. */
  signedAt: string;
  /** Hex serial number of the certificate made for this signature. */
  certificateSerial: string;
  /** The page that shows the mark, from 1. Null if an earlier signature forbids a new mark. */
  markPage: number | null;
}

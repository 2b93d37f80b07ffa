import type { Answers, FieldDef } from '@govproc/core/forms';
import type { Language } from '@govproc/core/language';
import type { SignerFills } from '../forms/signer-fills';
import type { Authority, Signer, SigningAgency, TimestampService } from '../pki/types';

export type RefusalCause =
  | 'not_a_pdf'
  | 'damaged'
  | 'password_required'
  | 'permissions_forbid_signing'
  | 'certified_no_changes'
  | 'dynamic_form'
  | 'too_many_pages'
  | 'too_complex'
  | 'several_boxes'
  | 'unknown_box'
  | 'bad_value'
  | 'does_not_fit'
  | 'locked_field'
  | 'already_signed'
  | 'would_not_verify';

/** Why a PDF cannot be signed. `message` is one English sentence for the back-office. */
export interface Refusal {
  ok: false;
  cause: RefusalCause;
  message: string;
}

/** By the full name of a PDF's field. A tick box takes true or false, a list one or more options. */
export type FieldValues = Record<string, string | number | boolean | string[]>;

/** Where a mark will go. In blank space it has no label, and no place until it is signed. */
export interface MarkBox {
  /** What `signPdf` takes to use this box. */
  signField: string;
  label: string | null;
  /** From 1. */
  page: number | null;
  /** As shares of the page as it is shown. */
  rect: { left: number; top: number; width: number; height: number } | null;
}

export interface InspectRequest {
  pdf: Uint8Array;
  /** A field's name, `none`, `at:PAGE,LEFT,TOP,WIDTH,HEIGHT`, or one of the roles in `roles.ts`. */
  signField?: string;
  locale: string;
  /** The roots under which the signed file has to verify. */
  roots: string[];
}

export interface FillRequest {
  pdf: Uint8Array;
  locale: string;
  values?: FieldValues;
  /** Keyed by the `inputs` that `inspectPdf` gives for the same file. */
  answers?: Answers;
  /** As `inspectPdf` resolved it, since a text box that takes the mark is no input. */
  signField?: string;
}

export interface Signable {
  ok: true;
  pages: number;
  /** Signatures and document timestamps that the file already has. */
  signatures: number;
  box: MarkBox;
  /** Its empty fields, as questions. */
  inputs: FieldDef[];
}

export interface SignRequest {
  pdf: Uint8Array;
  /** As for `inspectPdf`. Without it, a seal takes only a box that was reserved for one. */
  signField?: string;
  /** Filled in under the same signature. */
  values?: FieldValues;
  /** The same, from a template: see `signerFills`. */
  signerFills?: SignerFills;
  /** A file that would not verify under these roots is refused. */
  roots?: string[];
  authority: Authority;
  timestampService?: TimestampService;
  agency: SigningAgency;
  signer: Signer;
  /** The verification code, as the mark prints it. */
  code: string;
  /** What the mark's QR code opens. */
  verifyUrl: string;
  /** Where the authority's revocation list is published. The certificate names it. */
  revocationUrl?: string;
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

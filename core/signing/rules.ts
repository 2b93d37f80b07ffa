import { CODE_ALPHABET, normalizeCode } from '../cases';
import type { Language } from '../language';

/** The app shows this sentence, and the audit record keeps it. */
export const CONSENT: Record<Language, string> = {
  en: 'By signing, I confirm that I have read this document and agree to sign it electronically.',
  es: 'Al firmar, confirmo que he leído este documento y acepto firmarlo de forma electrónica.',
};

/** Longer than a tracking code, so that one is never taken for the other. */
export const VERIFICATION_CODE_LENGTH = 12;
const VERIFICATION_CODE = new RegExp(`^[${CODE_ALPHABET}]{${VERIFICATION_CODE_LENGTH}}$`);

/** A code as it is printed and stored, such as `7KQM-X2PD-9RTA`, from one typed in any way. */
export function formatCode(typed: string): string {
  return normalizeCode(typed).replace(/(.{4})(?=.)/g, '$1-');
}

export const isVerificationCode = (typed: string) => VERIFICATION_CODE.test(normalizeCode(typed));

export const INVITATION_CODE_LENGTH = 16;
const INVITATION_CODE = new RegExp(`^[${CODE_ALPHABET}]{${INVITATION_CODE_LENGTH}}$`);

export const isInvitationCode = (typed: string) => INVITATION_CODE.test(normalizeCode(typed));

/** What a device key signs. It names the case and the document, so it is of no use for another. */
export function deviceStatement(signing: { caseId: string; sha256: string; challenge: string }) {
  return ['govproc-sign-v1', signing.caseId, signing.sha256, signing.challenge].join('\n');
}

/** The widest picture of a page that the server draws, in pixels. */
export const MAX_PAGE_WIDTH = 2400;

import { LIMITS } from '@govproc/core/limits';
import { LockedPdf } from './syntax/encryption';
import { NotAPdf } from './syntax/open-pdf';
import { MalformedPdf, TooComplexPdf } from './syntax/values';
import type { Refusal, RefusalCause } from './types';

const MESSAGES = {
  not_a_pdf: 'The file is not a PDF.',
  damaged: 'The PDF is damaged or incomplete. Export it again from its source.',
  password_required: 'The PDF needs a password to open. Send a copy without one.',
  permissions_forbid_signing:
    "The PDF's permissions do not allow signing. Send a copy that allows it.",
  certified_no_changes:
    'The PDF is certified or locked against changes, so another signature would invalidate it.',
  dynamic_form:
    'The PDF is a dynamic XFA form, which the signer could not be shown. Print it to an ordinary PDF.',
  too_many_pages: `The PDF has more than ${LIMITS.signedPdfPages} pages.`,
  too_complex: 'The PDF holds too many objects to be checked. Print it to a simpler PDF.',
  already_signed:
    'The PDF is signed or certified, and the page that an application adds would void that. Use an unsigned copy.',
} satisfies Partial<Record<RefusalCause, string>>;

export const refusal = (cause: keyof typeof MESSAGES): Refusal => ({
  ok: false,
  cause,
  message: MESSAGES[cause],
});

/** Thrown inside `withSignable`, which answers with its refusal. */
export class Refused extends Error {
  readonly refusal: Refusal;

  constructor(cause: RefusalCause, message: string) {
    super(message);
    this.refusal = { ok: false, cause, message };
  }
}

/** Throws again any error that is not the file's doing. */
export function refusalFor(error: unknown): Refusal {
  if (error instanceof Refused) return error.refusal;
  if (error instanceof TooComplexPdf) return refusal('too_complex');
  if (error instanceof NotAPdf) return refusal('not_a_pdf');
  if (error instanceof MalformedPdf) return refusal('damaged');
  if (error instanceof LockedPdf) return refusal('password_required');
  throw error;
}

import { findSignatures } from '../verify/find-signatures';
import { verifyPdf } from '../verify/verify-pdf';
import type { SignableDocument } from './open-signable';
import { Refused } from './refusals';

/** A signature that the form no longer lists takes an earlier revision, so only then are the bytes searched. */
const hasSignatures = ({ file, signatures }: SignableDocument) =>
  signatures > 0 ||
  ((file.repaired || file.sections.length > 1) && findSignatures(file).length > 0);

/** Only the signatures that a file came with can keep a new one from verifying. */
export async function checkVerifies(
  document: SignableDocument,
  signed: Uint8Array,
  roots: string[],
) {
  if (!hasSignatures(document)) return;
  const { valid, signatures } = await verifyPdf({ pdf: signed, roots });
  if (!valid)
    throw wouldNotVerify(signatures.findLast(({ status }) => status === 'changed')?.problem);
}

/** The same, as far as it can be told before signing. */
export async function checkWouldVerify(document: SignableDocument, roots: string[]) {
  if (!hasSignatures(document)) return;
  const { verdict, signatures } = await verifyPdf({
    pdf: document.file.bytes,
    roots,
    trustsNextSignature: true,
  });
  const broken = signatures.find(({ status, agencyId }) => status === 'changed' && agencyId);
  if (broken || verdict === 'unreadable') throw wouldNotVerify(broken?.problem);
}

function wouldNotVerify(problem?: string | null) {
  const cause = problem ?? 'It has more signatures or objects than can be checked.';
  const message = `The PDF would not verify once signed, because of a signature that it already has. ${cause}`;
  return new Refused('would_not_verify', message);
}

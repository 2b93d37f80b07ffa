import { LockedPdf } from '../pdf/syntax/encryption';
import { isSpace } from '../pdf/syntax/lexer';
import { isCutShort, openPdf } from '../pdf/syntax/open-pdf';
import { PdfFile } from '../pdf/syntax/pdf-file';
import { asBuffer, MalformedPdf, TooComplexPdf } from '../pdf/syntax/values';
import { readCertificates } from '../pki/certificate';
import { digest } from '../pki/keys';
import { plainName } from '../pki/signer-certificate';
import { isCleanlyAppended } from './appended-bytes';
import { checkSignature, type CheckedSignature } from './check-signature';
import { RevisionComparison } from './compare-revisions';
import { findSignatures, MAX_SIGNATURES } from './find-signatures';
import { areOnlyMarks } from './later-marks';
import type { Verification, VerifiedSignature, VerifyRequest } from './types';

const PROBLEMS = {
  altered: 'The signature does not match the contents of the file.',
  unreadable: 'The signature is damaged, or of a kind that cannot be checked here.',
  malformed: 'Data that is not a well-formed update was added after this signature.',
  edited: 'The document was changed after this signature.',
  covered: 'A mark added after this signature changes what a page shows.',
  distrusted:
    'The key that it was signed under was stolen, and this file was not recorded before then.',
  unknown: 'The signer is not under an authority known here.',
};

function ignoreUnreadable(error: unknown): undefined {
  if (!(error instanceof MalformedPdf || error instanceof LockedPdf)) throw error;
}

async function laterChange(
  bytes: Buffer,
  end: number,
  later: CheckedSignature[],
  allowsFills: boolean,
) {
  if (bytes.subarray(end).every(isSpace)) return null;
  const signed = await openPdf(bytes.subarray(0, end));
  const final = await openPdf(bytes, end);
  if (!isCleanlyAppended(signed, final)) return PROBLEMS.malformed;
  const comparison = new RevisionComparison(signed, final, later, allowsFills);
  if (!comparison.addsOnlySignatures()) return PROBLEMS.edited;
  return (await areOnlyMarks(signed, final, comparison.marks)) ? null : PROBLEMS.covered;
}

async function changeSince(
  bytes: Buffer,
  signature: CheckedSignature,
  all: CheckedSignature[],
  allowsFills: boolean,
) {
  if (!signature.isUnaltered) return signature.signer ? PROBLEMS.altered : PROBLEMS.unreadable;
  const later = all.filter(({ end, isUnaltered }) => isUnaltered && end > signature.end);
  const change = await laterChange(bytes, signature.end, later, allowsFills).catch(
    ignoreUnreadable,
  );
  return change === undefined ? PROBLEMS.malformed : change;
}

const hashOf = (bytes: Buffer, { covered, end }: CheckedSignature) =>
  covered ? digest('sha256', bytes.subarray(0, end)).toString('hex') : null;

/** A thief can put any time in a signature, so only the server's record can date it. */
function applyDistrust(
  bytes: Buffer,
  checked: CheckedSignature,
  { distrusted = [], recorded = [] }: VerifyRequest,
): CheckedSignature {
  const isStolen = distrusted
    .flatMap(readCertificates)
    .some(({ der }) => checked.root?.der.equals(der));
  if (!isStolen || recorded.includes(hashOf(bytes, checked) ?? '')) return checked;
  return { ...checked, isTrusted: false, claims: undefined, isDistrusted: true };
}

function report(
  bytes: Buffer,
  checked: CheckedSignature,
  change: string | null,
): VerifiedSignature {
  const { claims, signer, isTrusted } = checked;
  return {
    status: change ? 'changed' : isTrusted ? 'intact' : 'unknown_signer',
    kind: claims?.kind ?? (checked.isTimestamp ? 'timestamp' : 'other'),
    signerName: claims?.name ?? plainName(signer?.name ?? ''),
    nameDeclared: claims?.kind === 'citizen' && !claims.confirmedBy,
    confirmedBy: claims?.confirmedBy ?? null,
    agencyId: claims?.agencyId ?? null,
    agencyName: claims?.agencyName ?? null,
    issuerName: plainName(signer?.issuerName ?? ''),
    signedAt: checked.time?.toISOString() ?? null,
    timestamped: checked.timestamp !== undefined,
    verificationCode: claims?.code ?? null,
    certificateSerial: signer?.serial.toString('hex') ?? null,
    sha256: hashOf(bytes, checked),
    problem:
      change ?? (isTrusted ? null : PROBLEMS[checked.isDistrusted ? 'distrusted' : 'unknown']),
    isDistrusted: checked.isDistrusted,
  };
}

const without = (verdict: Verification['verdict']) => ({ valid: false, verdict, signatures: [] });

async function verifyBytes(bytes: Buffer, request: VerifyRequest): Promise<Verification> {
  const { roots, trustsNextSignature } = request;
  const file = await openPdf(bytes).catch(ignoreUnreadable);
  const found = findSignatures(file ?? new PdfFile(bytes, 0, Infinity));
  if (found.length > MAX_SIGNATURES) return without('unreadable');
  const isWhole = found.some(({ covered }) => covered);
  if (!isWhole && bytes.subarray(0, 1024).includes('%PDF-') && isCutShort(bytes))
    return without('damaged');
  if (found.length === 0)
    return without(file?.dict(file.trailer, 'Root', 'Pages') ? 'unsigned' : 'unreadable');

  const trusted = roots.flatMap(readCertificates);
  const checked = found.map((signature) =>
    applyDistrust(bytes, checkSignature(signature, trusted), request),
  );
  const signatures: VerifiedSignature[] = [];
  // Newest first: a field may be filled later only under a trusted signature that still holds.
  let vouchedUpTo = trustsNextSignature ? Infinity : 0;
  for (const signature of checked.toReversed()) {
    const change = await changeSince(bytes, signature, checked, vouchedUpTo > signature.end);
    if (!change && signature.claims) vouchedUpTo = Math.max(vouchedUpTo, signature.end);
    signatures.unshift(report(bytes, signature, change));
  }

  // What happened before the first trusted signature is part of what that signer saw and signed.
  const first = checked.findIndex(({ isTrusted, isTimestamp }) => isTrusted && !isTimestamp);
  // One with a false byte range cannot be dated; had it come later, it would count as a change.
  const decisive = signatures.filter(
    (_, index) => first < 0 || index === first || (index > first && checked[index]?.covered),
  );
  const isChanged = decisive.some(({ status }) => status === 'changed');
  const isDisowned = checked.findLast(
    ({ isTrusted, isDistrusted }) => isTrusted || isDistrusted,
  )?.isDistrusted;
  const verdict = isChanged ? 'changed' : first < 0 || isDisowned ? 'unknown_signer' : 'intact';
  return { valid: verdict === 'intact', verdict, signatures };
}

/** Says whether a PDF is as it was signed, and by whom. Any bytes at all get an answer. */
export function verifyPdf(request: VerifyRequest): Promise<Verification> {
  return verifyBytes(asBuffer(request.pdf), request).catch((error: unknown) => {
    if (error instanceof TooComplexPdf) return without('unreadable');
    throw error;
  });
}

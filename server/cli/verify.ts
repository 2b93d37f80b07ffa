import { readFile } from 'node:fs/promises';
import type { Command } from 'commander';
import { OperatorError } from '../platform/errors';
import {
  readCertificate,
  readCertificates,
  unlessInvalid,
  verifyPdf,
  type Verification,
  type VerifiedSignature,
} from '../signing/cli';
import { printJson, printRecord, type OutputOptions } from './output';

const VERDICTS: Record<Verification['verdict'], string> = {
  intact: 'Valid: the document has not changed since it was signed.',
  changed: 'Not valid: the document was changed after it was signed.',
  unknown_signer: 'Not valid: no signature is from an authority given with --ca.',
  unsigned: 'Not valid: the document has no signature.',
  damaged: 'Not valid: the file is damaged; it was cut short.',
  unreadable: 'Not valid: the file is not a PDF that can be read, or needs a password.',
};

const STANDING_UNKNOWN =
  'Offline, this cannot know whether it was filed, has expired, or was replaced or revoked. Check its code with the agency.';

const NAMES = {
  declared: 'only declared by the signer',
  desk: 'confirmed by the agency at its desk',
  oidc: 'confirmed by the agency through the government’s sign-in',
};

const KINDS: Record<VerifiedSignature['kind'], string> = {
  citizen: 'citizen’s signature',
  agency: 'agency’s seal',
  timestamp: 'document timestamp',
  other: 'signature made elsewhere; the name is as its certificate gives it',
};

async function readRoots(path: string): Promise<string[]> {
  const bytes = await readFile(path);
  const roots = unlessInvalid(() =>
    bytes.includes('-----BEGIN') ? readCertificates(bytes.toString()) : [readCertificate(bytes)],
  );
  if (!roots?.length) throw new OperatorError(`${path} holds no readable certificate.`);
  return roots.map(({ x509 }) => x509.toString());
}

function printVerification({ valid, verdict, signatures }: Verification) {
  console.log(VERDICTS[verdict]);
  if (valid) console.log(STANDING_UNKNOWN);
  signatures.forEach((signature, index) => {
    console.log(`\n${index + 1}. ${KINDS[signature.kind]}`);
    printRecord({}, signature, {
      Name: signature.signerName,
      Identity: signature.kind === 'citizen' ? NAMES[signature.confirmedBy ?? 'declared'] : null,
      Status: signature.problem ?? 'Intact.',
      Agency: signature.agencyName,
      Issuer: signature.issuerName,
      [signature.timestamped ? 'Timestamp' : 'Claimed time']: signature.signedAt,
      Code: signature.verificationCode,
    });
  });
}

export function define(command: Command): void {
  command
    .argument('<file>', 'the PDF to check')
    .requiredOption(
      '--ca <file>',
      'root certificates to trust, as GET /api/certificates gives them; may be repeated',
      (path, earlier: string[] = []) => [...earlier, path],
    )
    .option(
      '--json',
      'print {valid, verdict, signatures}, and a standing of null: only the server knows it',
    )
    .action(async (file: string, { ca, json }: OutputOptions & { ca: string[] }) => {
      const roots = (await Promise.all(ca.map(readRoots))).flat();
      const verification = await verifyPdf({ pdf: await readFile(file), roots });
      if (json) printJson({ ...verification, standing: null });
      else printVerification(verification);
      if (!verification.valid) process.exitCode = 1;
    });
}

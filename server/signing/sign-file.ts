import { languageOf } from '@govproc/core/language';
import type { CodeRecord } from '@govproc/core/signing';
import type { AgencyRow } from '../agencies';
import type { CaseRow } from '../cases';
import { getFile, readFileBytes, saveFile, type FileRow } from '../files';
import { ApiError, OutageError, type Context } from '../platform';
import { initialsOf, newVerificationCode } from './codes';
import { currentAuthority } from './keys/authorities';
import type { Refusal } from './pdf/types';
import type { Signer } from './pki/types';
import { settingsOf } from './settings';
import { signingWorkers } from './workers';

/** A signed copy that is stored but still loose, and whose code is not yet recorded. */
export interface SignedCopy {
  ok: true;
  file: FileRow;
  code: CodeRecord & { caseId: string };
  certificateSerial: string;
}

const SIGNED = { en: 'signed', es: 'firmado' };

export const unsignable = ({ message }: Pick<Refusal, 'message'>) =>
  new ApiError(422, 'unsignable', message, { fields: { signFileKey: message } });

/** These two are the operator's to mend, and their messages hold nothing of the citizen's. */
function explainOutage(error: Error): never {
  const isOutage = /^The (timestamp service|signing authority)/.test(error.message);
  throw isOutage ? new OutageError(error.message.replace(/\.$/, '')) : error;
}

/** Signs a case's PDF for a citizen, or seals it for the agency. Call it outside a transaction. */
export async function signFile(
  ctx: Context,
  { agency, row }: { agency: AgencyRow; row: CaseRow },
  fileKey: string,
  signer: Signer,
): Promise<SignedCopy | Refusal> {
  const { TIMESTAMP_URL } = settingsOf(ctx);
  const language = languageOf(agency.locale);
  const code = newVerificationCode();
  const [{ name }, pdf, authority] = await Promise.all([
    getFile(ctx, fileKey),
    readFileBytes(ctx, fileKey),
    currentAuthority(ctx, agency),
  ]);
  const signed = await signingWorkers
    .run('signPdf', {
      pdf,
      authority,
      timestampService: TIMESTAMP_URL ? { url: TIMESTAMP_URL } : undefined,
      agency,
      signer,
      code,
      verifyUrl: `${ctx.publicUrl()}/verify?code=${code}`,
      language,
      timeZone: agency.timeZone,
    })
    .catch(explainOutage);
  if (!signed.ok) return signed;

  const byCitizen = signer.kind === 'citizen';
  const file = await saveFile(ctx, {
    ...(byCitizen
      ? { ownerId: row.personId, name: `${name.replace(/\.pdf$/i, '')} (${SIGNED[language]}).pdf` }
      : { ownerId: null, name }),
    agencyId: agency.id,
    mime: 'application/pdf',
    bytes: signed.pdf,
    sha256: signed.sha256,
    signed: true,
  });
  return {
    ok: true,
    file,
    certificateSerial: signed.certificateSerial,
    code: {
      code,
      caseId: row.id,
      kind: signer.kind,
      agencyName: agency.name,
      signedAt: signed.signedAt,
      initials: byCitizen ? initialsOf(signer.name) : null,
      sha256: signed.sha256,
    },
  };
}

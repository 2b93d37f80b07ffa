import { languageOf, type Language } from '@govproc/core/language';
import type { AgencyRow } from '../agencies';
import type { CaseRow } from '../cases';
import { getFile, readFileBytes, saveFile, type FileRow } from '../files';
import { OutageError, type Context } from '../platform';
import { currentAuthority, fingerprintOf, listRoots } from './keys/authorities';
import type { Refusal, SignRequest } from './pdf/types';
import { settingsOf } from './settings';
import { initialsOf, newVerificationCode } from './standing/codes';
import type { CodeRow } from './tables';
import { signingWorkers } from './workers';

/** A signed copy that is stored but that nothing holds, and whose code is not yet recorded. */
export interface SignedCopy {
  ok: true;
  file: FileRow;
  code: Pick<
    CodeRow,
    | 'code'
    | 'caseId'
    | 'kind'
    | 'agencyId'
    | 'agencyName'
    | 'signedAt'
    | 'initials'
    | 'nameDeclared'
    | 'sha256'
    | 'authority'
    | 'certificateSerial'
  >;
  certificateSerial: string;
}

const SIGNED = { en: 'signed', es: 'firmado' };

/** A second signer's copy keeps the name of the first's. */
function signedName(name: string, language: Language): string {
  const ending = ` (${SIGNED[language]}).pdf`;
  return name.endsWith(ending) ? name : name.replace(/\.pdf$/i, '') + ending;
}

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
  how: Pick<SignRequest, 'signer' | 'signField' | 'values' | 'signerFills'>,
): Promise<SignedCopy | Refusal> {
  const { signer } = how;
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
      ...how,
      roots: await listRoots(ctx),
      code,
      verifyUrl: `${ctx.publicUrl()}/verify?code=${code}`,
      revocationUrl: `${ctx.publicUrl()}/api/revocation-lists/${fingerprintOf(authority)}`,
      language,
      timeZone: agency.timeZone,
    })
    .catch(explainOutage);
  if (!signed.ok) return signed;

  const byCitizen = signer.kind === 'citizen';
  const file = await saveFile(ctx, {
    ...(byCitizen
      ? { ownerId: row.personId, name: signedName(name, language) }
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
      agencyId: agency.id,
      agencyName: agency.name,
      signedAt: signed.signedAt,
      initials: byCitizen ? initialsOf(signer.name) : null,
      nameDeclared: Number(byCitizen && !signer.confirmedBy),
      sha256: signed.sha256,
      authority: fingerprintOf(authority),
      certificateSerial: signed.certificateSerial,
    },
  };
}

import { isDeepStrictEqual } from 'node:util';
import { correctable, documentsAdded, type AgencyRequest } from '@govproc/core/cases';
import { inLanguage, translate, whatApplies } from '@govproc/core/catalog';
import { checkForm, dayIn, own, type Answers } from '@govproc/core/forms';
import { getAgency, type AgencyRow } from '../agencies';
import { procedureVersion } from '../catalog';
import { recordOfficeEvent } from '../feed';
import { ApiError, invalid, runHooks, type Context } from '../platform';
import type { Citizen } from './check-documents';
import type { CaseRow } from './tables';
import { TEXT } from './text';
import { recordCitizenAct, requestOf } from './timeline';

/** A correction is judged by the procedure and the day of the filing, as the other answers were. */
async function asFiled(ctx: Context, { timeZone }: AgencyRow, row: CaseRow) {
  return {
    procedure: await procedureVersion(ctx, row.procedureVersion),
    before: JSON.parse(row.answers) as Answers,
    today: dayIn(timeZone, new Date(row.createdAt)),
  };
}

/** The case's answers with those sent, and the documents that they add. Undefined if none changes. */
export async function checkCorrection(
  ctx: Context,
  { agency, language }: Citizen,
  row: CaseRow,
  { correctFields = [] }: AgencyRequest,
  sent: Record<string, unknown>,
) {
  const { procedure, before, today } = await asFiled(ctx, agency, row);
  const open = correctable(procedure, correctFields);
  const unasked = Object.keys(sent).find(
    (key) => !open.has(key) && !isDeepStrictEqual(sent[key], own(before, key)),
  );
  if (unasked !== undefined) {
    throw invalid(TEXT[language].notToCorrect, { [unasked]: TEXT[language].notToCorrect });
  }

  const checked = checkForm(
    translate(procedure, language),
    { ...before, ...sent },
    { locale: agency.locale, language, today },
  );
  const [problem] = checked.problems.values();
  if (problem) throw invalid(problem, Object.fromEntries(checked.problems));
  const { answers } = checked;
  if (isDeepStrictEqual(answers, before)) return undefined;
  const { stop } = whatApplies(procedure, answers, today);
  if (stop) throw new ApiError(422, 'not_eligible', inLanguage(procedure, language, stop.text));
  const documents = documentsAdded(procedure, before, answers, today);
  return { answers, documents, needsSignature: procedure.needsSignature };
}

/** Makes the request's corrected answers the locked case's own. The timeline keeps both versions. */
export async function applyCorrection(tx: Context, row: CaseRow): Promise<CaseRow> {
  const after = requestOf(row)?.correction?.answers;
  if (!after) return row;
  const { id: caseId, agencyId } = row;
  const { procedure, before, today } = await asFiled(tx, await getAgency(tx, agencyId), row);
  const { fee } = whatApplies(procedure, after, today);
  const changes = { answers: JSON.stringify(after), fee: fee ? JSON.stringify(fee) : null };
  await tx.db.updateTable('cases').set(changes).where('id', '=', caseId).execute();
  await recordOfficeEvent(tx, { agencyId, type: 'case.corrected', caseId });
  await runHooks(tx, 'caseCorrected', caseId);
  return recordCitizenAct(
    tx,
    { ...row, ...changes },
    { kind: 'corrected', correction: { before, after }, request: { correction: undefined } },
  );
}

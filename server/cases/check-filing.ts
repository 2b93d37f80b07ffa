import type { caseInputSchema } from '@govproc/core/cases';
import { documentSlots, guestMayFile, type Procedure } from '@govproc/core/catalog';
import { checkAnswers } from '@govproc/core/forms';
import type { z } from 'zod';
import { accountRequired } from '../access';
import { findProcedure } from '../catalog';
import { ApiError, invalid, sha256, type Context } from '../platform';
import { checkDocuments, type Citizen } from './check-documents';
import { TEXT } from './text';

export type Filing = z.output<typeof caseInputSchema>;
export type CheckedFiling = Awaited<ReturnType<typeof checkFiling>>;

/** The columns that hold what was sent, and the problems of its answers. */
export function readFiling({ agency, language }: Citizen, procedure: Procedure, filing: Filing) {
  const { answers, problems } = checkAnswers(
    procedure.fields,
    filing.answers,
    agency.locale,
    language,
  );
  // The order of a document's pages matters; the order of the documents does not.
  const pages = filing.attachments.toSorted(
    (a, b) => Number(a.docKey > b.docKey) - Number(a.docKey < b.docKey),
  );
  const content = {
    procedureId: procedure.id,
    procedureVersion: procedure.version,
    procedureName: procedure.name,
    answers: JSON.stringify(answers),
    // A location is kept only where the procedure must record one.
    location: procedure.needsLocation && filing.location ? JSON.stringify(filing.location) : null,
    contentHash: sha256(JSON.stringify([procedure.id, answers, pages])),
  };
  return { content, problems };
}

/** Refuses what the procedure does not allow. A draft may still lack its location. */
export async function checkFiling(ctx: Context, citizen: Citizen, filing: Filing) {
  const { agency, caller, language } = citizen;
  const procedure = agency.active
    ? await findProcedure(ctx, agency, filing.procedureId)
    : undefined;
  if (!procedure) {
    throw new ApiError(404, 'procedure_withdrawn', 'The agency does not offer this procedure');
  }
  if (!caller.userId && !guestMayFile(procedure)) throw accountRequired();

  const { content, problems: wrongAnswers } = readFiling(citizen, procedure, filing);
  const { attachments, problems } = await checkDocuments(
    ctx,
    citizen,
    documentSlots(procedure),
    filing.attachments,
  );
  for (const [key, { message }] of Object.entries(wrongAnswers)) problems[key] = message;
  if (procedure.needsLocation && !filing.location && !filing.draft) {
    problems.location = TEXT[language].locationRequired;
  }
  const [first] = Object.values(problems);
  if (first) throw invalid(first, problems);
  return { procedure, content, attachments };
}

import type { caseInputSchema } from '@govproc/core/cases';
import {
  documentSlots,
  guestMayFile,
  inLanguage,
  settledNotices,
  translate,
  whatApplies,
  whyNotOpen,
  type Procedure,
} from '@govproc/core/catalog';
import { checkForm, dayIn } from '@govproc/core/forms';
import type { z } from 'zod';
import { accountRequired } from '../access';
import { findProcedure } from '../catalog';
import { ApiError, invalid, sha256, type Context } from '../platform';
import { checkDocuments, type Citizen } from './check-documents';
import { TEXT } from './text';

/** A form has no more fields than this, but its groups can multiply them. */
const MOST_PROBLEMS = 1000;

export type Filing = z.output<typeof caseInputSchema>;
export type CheckedFiling = Awaited<ReturnType<typeof checkFiling>>;

/** What was sent at a moment, without the answers and files that the procedure's rules hide. */
export function readFiling(
  { agency, language }: Citizen,
  procedure: Procedure,
  filing: Filing,
  at: Date,
) {
  const today = dayIn(agency.timeZone, at);
  const checked = checkForm(translate(procedure, language), filing.answers, {
    locale: agency.locale,
    language,
    today,
  });
  const { answers, problems } = checked;
  const { documents, fee } = whatApplies(procedure, answers, today);
  const hidden = new Set(documentSlots(procedure).map(({ key }) => key));
  for (const { key } of documents) hidden.delete(key);
  const sent = filing.attachments.filter(({ docKey }) => !hidden.has(docKey));
  // The order of a document's pages matters; the order of the documents does not.
  const pages = sent.toSorted((a, b) => Number(a.docKey > b.docKey) - Number(a.docKey < b.docKey));
  const content = {
    procedureId: procedure.id,
    procedureVersion: procedure.version,
    procedureName: procedure.name,
    answers: JSON.stringify(answers),
    fee: fee ? JSON.stringify(fee) : null,
    // A location is kept only where the procedure must record one.
    location: procedure.needsLocation && filing.location ? JSON.stringify(filing.location) : null,
    contentHash: sha256(JSON.stringify([procedure.id, answers, pages])),
  };
  const stop = settledNotices(procedure, checked, today).find(({ notice }) => notice.stops)?.notice;
  return { content, problems, documents, stop, sent };
}

async function openProcedure(ctx: Context, { agency, caller, language }: Citizen, id: string) {
  const procedure = agency.active ? await findProcedure(ctx, agency, id) : undefined;
  if (!procedure) {
    throw new ApiError(404, 'procedure_withdrawn', 'The agency does not offer this procedure');
  }
  const why = whyNotOpen(procedure, dayIn(agency.timeZone, ctx.now()));
  if (why) throw new ApiError(422, 'procedure_not_open', TEXT[language].notOpen[why](procedure));
  if (!caller.userId && !guestMayFile(procedure)) throw accountRequired();
  return procedure;
}

/** Refuses what the procedure does not allow. A draft may still lack its location. */
export async function checkFiling(ctx: Context, citizen: Citizen, filing: Filing) {
  const procedure = await openProcedure(ctx, citizen, filing.procedureId);
  if ((filing.procedureVersion ?? procedure.version) !== procedure.version) {
    throw new ApiError(409, 'procedure_changed', 'The agency has changed this procedure');
  }
  const { content, problems, documents, stop, sent } = readFiling(
    citizen,
    procedure,
    filing,
    ctx.now(),
  );
  if (stop) {
    throw new ApiError(422, 'not_eligible', inLanguage(procedure, citizen.language, stop.text));
  }

  const { attachments, problems: lacks } = await checkDocuments(ctx, citizen, documents, sent);
  const all = [...Object.entries(lacks), ...problems].slice(0, MOST_PROBLEMS);
  if (procedure.needsLocation && !filing.location && !filing.draft) {
    all.push(['location', TEXT[citizen.language].locationRequired]);
  }
  if (all[0]) throw invalid(all[0][1], Object.fromEntries(all));
  return { procedure, content, attachments };
}

import { languageOf } from '@govproc/core/language';
import type { AgencyRow } from '../../agencies';
import { numberCase, presentCase, type CaseRow } from '../../cases';
import { readFileBytes, saveFile } from '../../files';
import type { Context } from '../../platform';
import { APPLICANT_BOX } from '../pdf/roles';
import type { MarkBox } from '../pdf/types';
import { unlessRefused } from '../refusals';
import { signingWorkers } from '../workers';
import type { Edition } from './edition';
import { TEXT } from './text';

/** Writes an application and stores it. Nothing holds it yet. */
export async function saveApplication(
  ctx: Context,
  agency: AgencyRow,
  row: CaseRow,
  { procedure, applicant, signsAs, answers, attachments, signers }: Edition,
) {
  const { number } = await numberCase(ctx, agency, row);
  const { pdf, boxes } = unlessRefused(
    await signingWorkers.run('writeApplication', {
      agency,
      procedure,
      templatePdf: procedure.template && (await readFileBytes(ctx, procedure.template.fileKey)),
      number,
      applicant,
      signsAs,
      signers,
      answers,
      location: presentCase(row).location,
      attachments,
      date: ctx.now(),
    }),
  );
  const file = await saveFile(ctx, {
    ownerId: row.personId,
    agencyId: agency.id,
    name: `${TEXT[languageOf(agency.locale)].application} ${number}.pdf`,
    mime: 'application/pdf',
    bytes: pdf,
  });
  return { file, box: boxes[APPLICANT_BOX] as MarkBox };
}

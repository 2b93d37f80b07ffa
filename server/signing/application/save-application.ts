import { languageOf } from '@govproc/core/language';
import type { UserRow } from '../../accounts';
import type { AgencyRow } from '../../agencies';
import { listAttachments, lockCase, presentCase, type CaseRow } from '../../cases';
import { procedureVersion } from '../../catalog';
import { saveFile } from '../../files';
import type { Context } from '../../platform';
import { documentChanged } from '../awaited';
import { signingWorkers } from '../workers';
import { TEXT } from './text';

/** Read under the lock, so that they belong to the same version of the draft as its answers. */
function attachmentsOf(ctx: Context, { id, contentHash }: CaseRow) {
  return ctx.transaction(async (tx) => {
    if ((await lockCase(tx, id)).contentHash !== contentHash) throw documentChanged();
    return (await listAttachments(tx, id)).filter(({ role }) => role === 'filed');
  });
}

/** Writes a draft's application and stores it, still loose. */
export async function saveApplication(
  ctx: Context,
  agency: AgencyRow,
  row: CaseRow,
  { fullName, nationalId }: UserRow,
) {
  const bytes = await signingWorkers.run('writeApplication', {
    agency,
    procedure: await procedureVersion(ctx, row.procedureVersion),
    number: row.number,
    signer: { fullName, nationalId },
    answers: presentCase(row).answers,
    attachments: await attachmentsOf(ctx, row),
    date: ctx.now(),
  });
  return saveFile(ctx, {
    ownerId: row.personId,
    agencyId: agency.id,
    name: `${TEXT[languageOf(agency.locale)].application} ${row.number}.pdf`,
    mime: 'application/pdf',
    bytes,
  });
}

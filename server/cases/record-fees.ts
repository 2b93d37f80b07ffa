import type { Procedure } from '@govproc/core/catalog';
import type { Db } from '../platform/db';

/** For cases filed before they kept their fee, when a procedure had only one. */
export async function recordFees(db: Db): Promise<void> {
  const versions = await db
    .selectFrom('cases')
    .select(['agencyId', 'procedureId', 'procedureVersion'])
    .distinct()
    .execute();
  for (const filedUnder of versions) {
    const { content } = await db
      .selectFrom('procedure_versions')
      .select('content')
      .where('version', '=', filedUnder.procedureVersion)
      .executeTakeFirstOrThrow();
    const { fee } = JSON.parse(content) as Procedure;
    if (!fee) continue;
    await db
      .updateTable('cases')
      .set({ fee: JSON.stringify(fee) })
      .where((eb) => eb.and(filedUnder))
      .execute();
  }
}

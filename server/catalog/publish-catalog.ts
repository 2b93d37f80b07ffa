import { randomUUID } from 'node:crypto';
import type { ProcedureContent } from '@govproc/core/catalog';
import { sha256, type Context } from '../platform';

const ROWS_PER_INSERT = 500;

function versioned(agencyId: string, procedure: ProcedureContent, position: number) {
  const version = sha256(JSON.stringify([agencyId, procedure])).slice(0, 24);
  const content = JSON.stringify({ ...procedure, agencyId, version });
  return {
    stored: { version, agencyId, content },
    listed: { agencyId, id: procedure.id, version, position },
  };
}

/** Replaces an agency's catalog, all or nothing. Without `synonyms`, the present ones stay. */
export function publishCatalog(
  ctx: Context,
  agencyId: string,
  { items, synonyms }: { items: ProcedureContent[]; synonyms?: string[][] },
): Promise<void> {
  const rows = items.map((procedure, position) => versioned(agencyId, procedure, position));
  return ctx.transaction(async ({ db }) => {
    // First, because the row's lock makes two publications take turns.
    await db
      .updateTable('agencies')
      .set({ catalogVersion: randomUUID() })
      .where('id', '=', agencyId)
      .execute();
    await db.deleteFrom('procedures').where('agencyId', '=', agencyId).execute();
    for (let start = 0; start < rows.length; start += ROWS_PER_INSERT) {
      const part = rows.slice(start, start + ROWS_PER_INSERT);
      await db
        .insertInto('procedure_versions')
        .values(part.map(({ stored }) => stored))
        .onConflict((conflict) => conflict.doNothing())
        .execute();
      await db
        .insertInto('procedures')
        .values(part.map(({ listed }) => listed))
        .execute();
    }
    if (!synonyms) return;
    const change = { synonyms: JSON.stringify(synonyms) };
    await db
      .insertInto('catalogs')
      .values({ agencyId, ...change })
      .onConflict((conflict) => conflict.column('agencyId').doUpdateSet(change))
      .execute();
  });
}

import { discardFiles } from '../files';
import { type Context, notFound } from '../platform';
import { fileKeysOf } from './tables';

/** Also erases its uploads, but for those that a saved study holds. */
export function deleteExtraction(ctx: Context, userId: string, id: string): Promise<void> {
  return ctx.transaction(async (tx) => {
    const row = await tx.db
      .deleteFrom('extractions')
      .where('id', '=', id)
      .where('userId', '=', userId)
      .returning('fileKeys')
      .executeTakeFirstOrThrow(() => notFound('Extraction'));
    await discardFiles(
      tx,
      fileKeysOf(row).map((fileKey) => ({ fileKey })),
    );
  });
}

export async function eraseExtractionsOf(tx: Context, userId: string): Promise<void> {
  await tx.db.deleteFrom('extractions').where('userId', '=', userId).execute();
}

import { drawLogo } from '../files';
import { notFound, sha256, type Context } from '../platform';

/** Stores any common image, SVG included, as a small PNG, which cannot carry a script. */
export async function saveLogo(ctx: Context, agencyId: string, image: Uint8Array) {
  const pngBase64 = (await drawLogo(image)).toString('base64');
  return ctx.transaction(async ({ db }) => {
    await db
      .insertInto('agency_logos')
      .values({ agencyId, pngBase64 })
      .onConflict((conflict) => conflict.column('agencyId').doUpdateSet({ pngBase64 }))
      .execute();
    return db
      .updateTable('agencies')
      .set({ logoVersion: sha256(pngBase64).slice(0, 16) })
      .where('id', '=', agencyId)
      .returningAll()
      .executeTakeFirstOrThrow();
  });
}

export async function readLogo(ctx: Context, agencyId: string): Promise<Buffer> {
  const { pngBase64 } = await ctx.db
    .selectFrom('agency_logos')
    .select('pngBase64')
    .where('agencyId', '=', agencyId)
    .executeTakeFirstOrThrow(() => notFound('Logo'));
  return Buffer.from(pngBase64, 'base64');
}

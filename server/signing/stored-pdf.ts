import type { AgencyRow } from '../agencies';
import { getFile, readFileBytes, saveFile } from '../files';
import type { Context } from '../platform';
import { listRoots } from './keys/authorities';
import type { FillRequest } from './pdf/types';
import { unlessRefused } from './refusals';
import { signingWorkers } from './workers';

/** Where a signature would go in a stored PDF, and which of its fields are empty. */
export async function inspectFile(
  ctx: Context,
  agency: AgencyRow,
  fileKey: string,
  signField?: string,
) {
  const [pdf, roots] = await Promise.all([readFileBytes(ctx, fileKey), listRoots(ctx)]);
  return signingWorkers.run('inspectPdf', { pdf, signField, locale: agency.locale, roots });
}

/** Stores a copy of a PDF with fields filled in. Nothing holds it yet. */
export async function fillFile(
  ctx: Context,
  agency: AgencyRow,
  fileKey: string,
  {
    ownerId,
    ...content
  }: Pick<FillRequest, 'values' | 'answers' | 'signField'> & { ownerId: string | null },
) {
  const [{ name, mime }, blank] = await Promise.all([
    getFile(ctx, fileKey),
    readFileBytes(ctx, fileKey),
  ]);
  const { pdf } = unlessRefused(
    await signingWorkers.run('fillPdf', { pdf: blank, locale: agency.locale, ...content }),
  );
  return saveFile(ctx, { ownerId, agencyId: agency.id, name, mime, bytes: pdf });
}

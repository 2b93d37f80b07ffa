import contentDisposition from 'content-disposition';
import type { FastifyReply } from 'fastify';
import { extension, lookup } from 'mime-types';
import type { Context } from '../platform';
import type { FileRow } from './tables';

/** The name to save a file under: its ending decides what opens it, so it must fit the content. */
export function downloadName({ name, mime }: Pick<FileRow, 'name' | 'mime'>): string {
  const ending = extension(mime);
  return ending && lookup(name) !== mime ? `${name}.${ending}` : name;
}

/** Sends a file as a download, which a browser never shows as a page. */
export async function sendFile(ctx: Context, reply: FastifyReply, file: FileRow) {
  const content = await ctx.store.open(file.fileKey);
  const name = downloadName(file);
  // An ASCII fallback makes every other name travel as UTF-8, which all clients read alike.
  const fallback = name.replace(/[^ -~]/g, '_');
  return reply
    .type(file.mime)
    .header('content-length', file.sizeBytes)
    .header('content-disposition', contentDisposition(name, { fallback }))
    .send(content);
}

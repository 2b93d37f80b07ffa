import { randomUUID } from 'node:crypto';
import { open, unlink, writeFile, type FileHandle } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { unescape } from 'node:querystring';
import { LIMITS, MB } from '@govproc/core/limits';
import type { FastifyRequest } from 'fastify';
import { ApiError, fairShare, invalid } from '../platform';

export interface Upload {
  name: string;
  bytes: Buffer;
}

/** Spread into the `schema` of a route that calls `withUpload`. */
export const MULTIPART = { consumes: ['multipart/form-data'] };

const FORM_OVERHEAD_BYTES = 64 * 1024;
const MAX_NAME_LENGTH = 255;
/** React Native percent-encodes the whole of a name; browsers send it as it is. */
const PERCENT_ENCODED = /^([\w.!~*'()-]|%[0-9A-F]{2})+$/;

// Apart, so that large uploads never keep small ones waiting.
const SMALL_BYTES = 2 * MB;
const smallInMemory = fairShare(16);
const largeInMemory = fairShare(3);

const tooLarge = (maxMB: number) =>
  new ApiError(413, 'too_large', `A file may be ${maxMB} MB at most`);
const notAnUpload = () => invalid('Send the whole file in the multipart field "file"');

function cleanName(sent = '') {
  const name = (PERCENT_ENCODED.test(sent) ? unescape(sent) : sent)
    .normalize('NFC')
    .replace(/[\p{Cc}\p{Bidi_Control}/\\]/gu, '')
    .trim();
  return [...name].slice(-MAX_NAME_LENGTH).join('') || 'file';
}

async function spoolTo(spool: FileHandle, request: FastifyRequest, maxMB: number) {
  try {
    const part = await request.file({
      limits: { fileSize: maxMB * MB, files: 1, fields: 10, fieldSize: 1024 },
    });
    if (!part) throw notAnUpload();
    part.file.once('limit', () => part.file.destroy(tooLarge(maxMB)));
    await writeFile(spool, part.file);
    if (part.file.truncated) throw tooLarge(maxMB);
    return cleanName(part.filename);
  } catch (error) {
    const ours = error instanceof ApiError || (error instanceof Error && 'syscall' in error);
    throw ours ? error : notAnUpload();
  }
}

/**
 * Receives the request's one file and hands it to `use`. It waits on disk until its turn, so
 * memory does not grow with the number of uploads, however slowly they arrive.
 */
export async function withUpload<Result>(
  request: FastifyRequest,
  use: (upload: Upload) => Promise<Result>,
  maxMB: number = LIMITS.uploadMB,
): Promise<Result> {
  if (Number(request.headers['content-length']) > maxMB * MB + FORM_OVERHEAD_BYTES)
    throw tooLarge(maxMB);
  const path = join(tmpdir(), `govproc-${randomUUID()}`);
  const spool = await open(path, 'wx+', 0o600);
  try {
    // Without a name, the file goes with its handle, even in a crash.
    await unlink(path);
    const name = await spoolTo(spool, request, maxMB);
    const { size } = await spool.stat();
    if (size === 0) throw new ApiError(422, 'empty_file', 'The file is empty');
    return await (size > SMALL_BYTES ? largeInMemory : smallInMemory)(async () => {
      const { buffer: bytes } = await spool.read(Buffer.alloc(size), 0, size, 0);
      return use({ name, bytes });
    });
  } finally {
    await spool.close();
  }
}

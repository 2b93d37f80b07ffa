import { randomUUID } from 'node:crypto';
import { open, unlink, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { unescape } from 'node:querystring';
import type { Readable } from 'node:stream';
import { LIMITS, MB } from '@govproc/core/limits';
import type { FastifyRequest } from 'fastify';
import { ApiError, fairShare, fillFrom, invalid } from '../platform';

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
const small = fairShare(16);
const large = fairShare(3);
// These take room on the disk from their first byte, however slowly the rest arrives.
const largeInHand = fairShare(Infinity, 100);

const MOST_IN_MEMORY = 32;
let waitingInMemory = 0;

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

/** Has `take` read the request's file. Returns its name, and what `take` gave. */
async function receive<Taken>(
  request: FastifyRequest,
  maxMB: number,
  take: (file: Readable) => Promise<Taken>,
) {
  try {
    const part = await request.file({
      limits: { fileSize: maxMB * MB, files: 1, fields: 10, fieldSize: 1024 },
    });
    if (!part) throw notAnUpload();
    part.file.once('limit', () => part.file.destroy(tooLarge(maxMB)));
    const taken = await take(part.file);
    if (part.file.truncated) throw tooLarge(maxMB);
    return { name: cleanName(part.filename), taken };
  } catch (error) {
    const ours = error instanceof ApiError || (error instanceof Error && 'syscall' in error);
    throw ours ? error : notAnUpload();
  }
}

/**
 * Receives the request's one file and hands it to `use` in the caller's turn. Unless it is small and
 * few others are in hand, it waits on disk, so memory does not grow with the number of uploads.
 */
export async function withUpload<Result>(
  request: FastifyRequest,
  use: (upload: Upload) => Promise<Result>,
  maxMB: number = LIMITS.uploadMB,
): Promise<Result> {
  const declared = Number(request.headers['content-length']);
  if (declared > maxMB * MB + FORM_OVERHEAD_BYTES) throw tooLarge(maxMB);

  function useInTurn(name: string, size: number, read: () => Promise<Buffer>) {
    if (size === 0) throw new ApiError(422, 'empty_file', 'The file is empty');
    return (size > SMALL_BYTES ? large : small)(async () => use({ name, bytes: await read() }));
  }

  if (declared <= SMALL_BYTES && waitingInMemory < MOST_IN_MEMORY) {
    waitingInMemory += 1;
    try {
      const { name, taken } = await receive(request, maxMB, (file) =>
        fillFrom(file, Buffer.alloc(declared)),
      );
      return await useInTurn(name, taken.length, async () => taken);
    } finally {
      waitingInMemory -= 1;
    }
  }

  async function useFromDisk() {
    const path = join(tmpdir(), `govproc-${randomUUID()}`);
    const spool = await open(path, 'wx+', 0o600);
    try {
      // Without a name, the file goes with its handle, even in a crash.
      await unlink(path);
      const { name } = await receive(request, maxMB, (file) => writeFile(spool, file));
      const { size } = await spool.stat();
      return await useInTurn(
        name,
        size,
        async () => (await spool.read(Buffer.alloc(size), 0, size, 0)).buffer,
      );
    } finally {
      await spool.close();
    }
  }
  // One that does not declare its size may be large.
  return declared <= SMALL_BYTES ? useFromDisk() : largeInHand(useFromDisk);
}

import { LIMITS } from '@govproc/core/limits';
import { ApiError, MINUTE } from '../platform';
import { errorCode } from '../platform/errors';
import { createWorkerPool, WorkerError } from '../platform/workers';
import type { default as tasks, PhotoFormat } from './images.worker';

/** What each kind of photo is stored as. A back-office can seldom open HEIC or AVIF. */
const STORED_AS: Record<string, PhotoFormat> = {
  'image/jpeg': 'jpeg',
  'image/png': 'png',
  'image/apng': 'png',
  'image/webp': 'webp',
  'image/tiff': 'tiff',
  'image/heic': 'jpeg',
  'image/heif': 'jpeg',
  'image/avif': 'jpeg',
};

const workers = createWorkerPool<typeof tasks>({
  file: new URL('./images.worker', import.meta.url),
  timeLimitMs: MINUTE,
  // A HEIC photo is decoded whole.
  memoryMB: 2048,
});

function refuse(error: unknown): never {
  if (error instanceof WorkerError) throw error;
  throw errorCode(error) === 'too_many_pixels'
    ? new ApiError(
        413,
        'too_large',
        `An image may have ${LIMITS.imagePixels / 1e6} megapixels at most`,
      )
    : new ApiError(422, 'damaged_file', 'The image is damaged or cannot be read');
}

/** A photo upright, at most 2000 px and without EXIF data. Any other file passes unchanged. */
export async function cleanPhoto(mime: string, bytes: Uint8Array) {
  const format = STORED_AS[mime];
  if (!format) return { mime, bytes };
  const cleaned = await workers.run('clean', { bytes, format }).catch(refuse);
  return { mime: `image/${format}`, bytes: cleaned ?? bytes };
}

export async function drawLogo(image: Uint8Array): Promise<Buffer> {
  return Buffer.from(await workers.run('logo', image).catch(refuse));
}

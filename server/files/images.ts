import type { PictureType } from '@govproc/core/cases';
import { LIMITS, MB } from '@govproc/core/limits';
import { ApiError, errorCode, WorkerError } from '../platform';
import type { PhotoFormat } from './files.worker';
import { stripJpeg } from './strip-jpeg';
import { workers } from './workers';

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

/** Searching a larger JPEG on the main thread could keep other requests waiting. */
const QUICK_BYTES = MB;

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

/** A photo upright, cut to size and without EXIF data. Any other file passes unchanged. */
export async function cleanPhoto(mime: string, bytes: Buffer, as?: PictureType) {
  if (!STORED_AS[mime]) return { mime, bytes };
  const format = STORED_AS[as ?? mime] as PhotoFormat;
  const isQuick = mime === 'image/jpeg' && format === 'jpeg' && bytes.length <= QUICK_BYTES;
  const stripped = isQuick ? stripJpeg(bytes) : undefined;
  const cleaned = stripped ?? (await workers.run('clean', { bytes, format }).catch(refuse));
  return { mime: `image/${format}`, bytes: cleaned ?? bytes };
}

export async function drawLogo(image: Uint8Array): Promise<Buffer> {
  return Buffer.from(await workers.run('logo', image).catch(refuse));
}

import { longestSide } from '@govproc/core/cases';
import { LIMITS } from '@govproc/core/limits';
import sharp from 'sharp';
import { defineTasks } from '../platform/workers';
import { stripJpeg } from './strip-jpeg';

export type PhotoFormat = 'jpeg' | 'png' | 'webp' | 'tiff';

const LOGO_EDGE = 256;
/** A PNG may keep these after its pixels, where reading the header does not find them. */
const PNG_METADATA_CHUNKS = ['eXIf', 'iTXt', 'tEXt', 'zTXt'];

sharp.cache(false);

async function inspect(bytes: Uint8Array) {
  const facts = await sharp(bytes, { limitInputPixels: false }).metadata();
  if (facts.width * facts.height * (facts.pages ?? 1) <= LIMITS.imagePixels) return facts;
  throw Object.assign(new Error('Too many pixels'), { code: 'too_many_pixels' });
}

// sharp's own build has no HEVC decoder.
async function decodeHeic(buffer: Uint8Array) {
  const { default: decode } = await import('heic-decode');
  const { width, height, data } = await decode({ buffer });
  return sharp(data, { raw: { width, height, channels: 4 } });
}

export default defineTasks({
  /** Returns null for a picture that is sound and needs no change. */
  async clean({ bytes, format }: { bytes: Uint8Array; format: PhotoFormat }) {
    const buffer = Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length);
    const facts = await inspect(bytes);
    const stripped = facts.format === 'jpeg' && format === 'jpeg' && stripJpeg(buffer);
    if (stripped) return stripped === buffer ? null : stripped;
    const image =
      facts.compression === 'hevc'
        ? await decodeHeic(bytes)
        : sharp(bytes, { failOn: 'error', pages: format === 'tiff' ? -1 : 1 }).autoOrient();
    const described =
      format === 'tiff' ||
      (facts.exif ?? facts.xmp ?? facts.iptc) !== undefined ||
      (format === 'png' && PNG_METADATA_CHUNKS.some((chunk) => buffer.includes(chunk)));
    const { width, height } = facts.autoOrient;
    const longest = longestSide(width, height, `image/${format}`);
    // Scans come as TIFF or PNG, and would become unreadable if shrunk.
    const oversized = (format === 'jpeg' || format === 'webp') && Math.max(width, height) > longest;

    if (!described && !oversized && facts.format === format) {
      await image.resize(8, 8, { fit: 'fill' }).raw().toBuffer();
      return null;
    }
    if (oversized) image.resize(longest, longest, { fit: 'inside' });
    if (format === 'jpeg') image.flatten({ background: 'white' });
    return image.toFormat(format, format === 'png' ? {} : { quality: 88 }).toBuffer();
  },

  /** Whether a PDF opens only with a password or a recipient's key. */
  async isLocked(bytes: Uint8Array) {
    const { PDF, SecurityError } = await import('@libpdf/core');
    return PDF.load(bytes).then(
      (pdf) => pdf.isEncrypted && !pdf.isAuthenticated,
      (error: unknown) => error instanceof SecurityError,
    );
  },

  async logo(bytes: Uint8Array) {
    await inspect(bytes);
    return sharp(bytes)
      .autoOrient()
      .resize(LOGO_EDGE, LOGO_EDGE, { fit: 'contain', background: 'transparent' })
      .png()
      .toBuffer();
  },
});

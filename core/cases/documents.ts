/** Whether a list of media types, which may hold wildcards such as `image/*`, takes this one. */
export function acceptsType(mimeTypes: readonly string[], mime: string): boolean {
  return [mime, mime.replace(/\/.*/, '/*'), '*/*'].some((type) => mimeTypes.includes(type));
}

const PHOTO_EDGE = 2000;
/** The most that WebP, and a phone's canvas, can hold. */
const STRIP_LENGTH = 16_000;
/** No camera's frame is this much longer than it is wide. */
const STRIP_SHAPE = 2.5;

/**
 * How long the longer side of an upright picture may be. A long screenshot or a till receipt would
 * be unreadable at a photo's length, so it keeps its width. Only a wide JPEG is a panorama.
 */
export function longestSide(width: number, height: number, mime: string): number {
  const shape = Math.max(height / width, mime === 'image/jpeg' ? 0 : width / height);
  return shape > STRIP_SHAPE ? Math.min(Math.round(PHOTO_EDGE * shape), STRIP_LENGTH) : PHOTO_EDGE;
}

/** What the server can store a picture as, when the phone cannot convert it. */
export const PICTURE_TYPES = ['image/jpeg', 'image/png', 'image/webp'] as const;
export type PictureType = (typeof PICTURE_TYPES)[number];

/** Why an agency could not open a PDF: it is cut short, or it needs a password. */
export const PDF_FLAWS = ['cut_short', 'locked'] as const;
export type PdfFlaw = (typeof PDF_FLAWS)[number];

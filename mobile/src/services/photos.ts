import { acceptsType, longestSide, PICTURE_TYPES, type PictureType } from '@govproc/core/cases';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

const FORMATS: Record<PictureType, SaveFormat> = {
  'image/jpeg': SaveFormat.JPEG,
  'image/png': SaveFormat.PNG,
  'image/webp': SaveFormat.WEBP,
};

/** The type to save a photo as: its own if that is accepted, else the first accepted one. */
export function photoTypeFor(accepted: readonly string[], own = 'image/jpeg') {
  const types = PICTURE_TYPES.filter((mime) => acceptsType(accepted, mime));
  return types.find((mime) => mime === own) ?? types[0];
}

/** Encodes even a small photo anew, which turns it upright and drops its EXIF and GPS data. */
export async function compressPhoto(uri: string, mime: PictureType): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  try {
    let image = await context.renderAsync();
    const { width, height } = image;
    const longest = longestSide(width, height, mime);
    if (Math.max(width, height) > longest) {
      image.release();
      image = await context
        .resize(width > height ? { width: longest } : { height: longest })
        .renderAsync();
    }
    const saved = await image.saveAsync({ format: FORMATS[mime], compress: 0.85 });
    image.release();
    return saved.uri;
  } finally {
    context.release();
  }
}

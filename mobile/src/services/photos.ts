import { acceptsType } from '@govproc/core/cases';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

const LONG_EDGE = 2000;

const FORMATS: Record<string, SaveFormat> = {
  'image/jpeg': SaveFormat.JPEG,
  'image/png': SaveFormat.PNG,
  'image/webp': SaveFormat.WEBP,
};

/** The type to save a photo as: its own if that is accepted, else the first accepted one. */
export function photoTypeFor(accepted: readonly string[], own = 'image/jpeg'): string | undefined {
  return [own, ...Object.keys(FORMATS)].find(
    (mime) => mime in FORMATS && acceptsType(accepted, mime),
  );
}

/** Encodes even a small photo anew, which turns it upright and drops its EXIF and GPS data. */
export async function compressPhoto(uri: string, mime: string): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  try {
    let image = await context.renderAsync();
    if (Math.max(image.width, image.height) > LONG_EDGE) {
      const size = image.width > image.height ? { width: LONG_EDGE } : { height: LONG_EDGE };
      image.release();
      image = await context.resize(size).renderAsync();
    }
    const saved = await image.saveAsync({ format: FORMATS[mime], compress: 0.85 });
    image.release();
    return saved.uri;
  } finally {
    context.release();
  }
}

import sharp from 'sharp';
import { cachedFile } from '../device';

export const SaveFormat = { JPEG: 'jpeg', PNG: 'png', WEBP: 'webp' };

function manipulate(uri) {
  const image = sharp(uri.replace('file://', '')).autoOrient();
  const context = {
    release() {},
    resize: (size) => image.resize(size) && context,
    async renderAsync() {
      const { data, info } = await image.clone().raw().toBuffer({ resolveWithObject: true });
      return {
        ...info,
        release() {},
        saveAsync: async ({ format }) =>
          cachedFile('saved', await sharp(data, { raw: info }).toFormat(format).toBuffer()),
      };
    },
  };
  return context;
}

export const ImageManipulator = { manipulate };

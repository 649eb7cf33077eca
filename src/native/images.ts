import {ImageManipulator, type ImageRef, SaveFormat} from 'expo-image-manipulator';

import type {ImageProcessor, ImageSize} from '@infra/device/media';

import {moveToCache} from './files';
import {convertPathToUri, convertUriToPath} from './fileUri';

const SAVE_FORMATS = {'image/jpeg': SaveFormat.JPEG, 'image/png': SaveFormat.PNG};

/** The library applies the EXIF orientation before resizing. The caller releases the bitmap. */
async function decodeImage(path: string, size?: ImageSize): Promise<ImageRef> {
  const context = ImageManipulator.manipulate(convertPathToUri(path));
  try {
    return await (size ? context.resize(size) : context).renderAsync();
  } finally {
    context.release();
  }
}

export const images: ImageProcessor = {
  async getImageSize(path) {
    const image = await decodeImage(path);
    const size = {width: image.width, height: image.height};
    image.release();
    return size;
  },

  async convertImage(path, {width, height, mime, quality}) {
    const image = await decodeImage(path, {width, height});
    try {
      const {uri} = await image.saveAsync({format: SAVE_FORMATS[mime], compress: quality});
      return await moveToCache(convertUriToPath(uri));
    } finally {
      image.release();
    }
  },
};

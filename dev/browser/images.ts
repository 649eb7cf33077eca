import type {ImageProcessor} from '@infra/device/media';

import {readFile, writeCacheFile} from './files';

/** Chromium has no HEIC decoder, so both methods reject a HEIC file that a phone converts. */
export const images: ImageProcessor = {
  async getImageSize(path) {
    const bitmap = await createImageBitmap(await readFile(path));
    const size = {width: bitmap.width, height: bitmap.height};
    bitmap.close();
    return size;
  },

  async convertImage(path, {width, height, mime, quality}) {
    const canvas = new OffscreenCanvas(width, height);
    const context = canvas.getContext('2d');
    if (!context) {
      throw new Error(`Cannot create a canvas: width=${width}, height=${height}`);
    }
    const bitmap = await createImageBitmap(await readFile(path));
    context.imageSmoothingQuality = 'high';
    context.drawImage(bitmap, 0, 0, width, height);
    bitmap.close();
    return writeCacheFile(await canvas.convertToBlob({type: mime, quality}));
  },
};

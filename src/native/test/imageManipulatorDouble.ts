/** expo-image-manipulator on sharp: it orients first, and stretches to any size it is given. */
import {readFileSync} from 'node:fs';
import {fileURLToPath, pathToFileURL} from 'node:url';

import sharp from 'sharp';

import {writeTemporaryFile} from './blobUtilDouble';

/** Contexts and images, each of which holds a native bitmap until it is released. */
export const unreleasedObjects = new Set<object>();

function createSharedObject<Members extends object>(members: Members) {
  unreleasedObjects.add(members);
  return {...members, release: () => unreleasedObjects.delete(members)};
}

function createContext(uri: string) {
  const pipeline = sharp(readFileSync(fileURLToPath(uri))).autoOrient();
  return createSharedObject({
    resize({width, height}: {width: number; height: number}) {
      pipeline.resize(width, height, {fit: 'fill'});
      return this;
    },
    async renderAsync() {
      const {data, info} = await pipeline.png().toBuffer({resolveWithObject: true});
      return createSharedObject({
        width: info.width,
        height: info.height,
        async saveAsync({format}: {format: 'jpeg' | 'png'}) {
          const content = await sharp(data).toFormat(format).toBuffer();
          return {uri: pathToFileURL(writeTemporaryFile(`saved image.${format}`, content)).href};
        },
      });
    },
  });
}

export const imageManipulatorDouble = {
  SaveFormat: {JPEG: 'jpeg', PNG: 'png'},
  ImageManipulator: {manipulate: createContext},
};

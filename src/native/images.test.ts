import sharp from 'sharp';

import {files} from './files';
import {images} from './images';
import {writeTemporaryFile} from './test/blobUtilDouble';
import {unreleasedObjects} from './test/imageManipulatorDouble';

jest.mock('react-native-blob-util', () => require('./test/blobUtilDouble').blobUtilDouble);
jest.mock('expo-crypto', () => require('./test/cryptoDouble').cryptoDouble);
jest.mock(
  'expo-image-manipulator',
  () => require('./test/imageManipulatorDouble').imageManipulatorDouble,
);

/** Grey levels of the upright quadrants: top left, top right, bottom left, bottom right. */
const [A, B, C, D] = [0, 80, 160, 240];
const LANDSCAPE = {width: 64, height: 32};
const PORTRAIT = {width: 32, height: 64};

/** How a camera stores the same landscape image under each EXIF orientation. */
const STORED_IMAGES = [
  {orientation: 1, size: LANDSCAPE, quadrants: [A, B, C, D]},
  {orientation: 2, size: LANDSCAPE, quadrants: [B, A, D, C]},
  {orientation: 3, size: LANDSCAPE, quadrants: [D, C, B, A]},
  {orientation: 4, size: LANDSCAPE, quadrants: [C, D, A, B]},
  {orientation: 5, size: PORTRAIT, quadrants: [A, C, B, D]},
  {orientation: 6, size: PORTRAIT, quadrants: [B, D, A, C]},
  {orientation: 7, size: PORTRAIT, quadrants: [D, B, C, A]},
  {orientation: 8, size: PORTRAIT, quadrants: [C, A, D, B]},
] as const;

const CONVERSION = {width: 32, height: 16, mime: 'image/jpeg', quality: 0.9} as const;

async function writeJpeg({orientation, size, quadrants}: (typeof STORED_IMAGES)[number]) {
  const content = await sharp(Buffer.from(quadrants), {raw: {width: 2, height: 2, channels: 1}})
    .resize(size.width, size.height, {fit: 'fill', kernel: 'nearest'})
    .withMetadata({orientation})
    .jpeg()
    .toBuffer();
  return writeTemporaryFile('Hold #2.jpg', content);
}

async function readQuadrants(path: string): Promise<number[]> {
  const pixels = await sharp(path)
    .resize(2, 2, {fit: 'fill', kernel: 'nearest'})
    .greyscale()
    .raw()
    .toBuffer();
  return Array.from(pixels, level => Math.round(level / B) * B);
}

describe.each(STORED_IMAGES)('EXIF orientation $orientation', storedImage => {
  it('reports the upright size', async () => {
    expect(await images.getImageSize(await writeJpeg(storedImage))).toEqual(LANDSCAPE);
  });

  it('writes an upright copy of the requested size', async () => {
    const path = await images.convertImage(await writeJpeg(storedImage), CONVERSION);
    expect(await sharp(path).metadata()).toMatchObject({format: 'jpeg', width: 32, height: 16});
    expect(await readQuadrants(path)).toEqual([A, B, C, D]);
  });
});

it('writes a PNG inside cacheDirectory', async () => {
  const path = await images.convertImage(await writeJpeg(STORED_IMAGES[0]), {
    ...CONVERSION,
    mime: 'image/png',
  });
  expect(path).toContain(`${files.cacheDirectory}/`);
  expect((await sharp(path).metadata()).format).toBe('png');
});

it('releases every bitmap', async () => {
  const path = await writeJpeg(STORED_IMAGES[0]);
  await images.getImageSize(path);
  await images.convertImage(path, CONVERSION);
  expect(unreleasedObjects.size).toBe(0);
});

it('releases the context when decoding fails', async () => {
  await expect(images.getImageSize(writeTemporaryFile('text', 'abc'))).rejects.toThrow(
    'unsupported',
  );
  expect(unreleasedObjects.size).toBe(0);
});

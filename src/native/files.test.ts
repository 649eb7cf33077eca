import {createAppDirectories, files, readBase64Range, STORAGE_DIRECTORY} from './files';
import {blobUtilDouble, CONTAINER_PATH, writeTemporaryFile} from './test/blobUtilDouble';
import {PLATFORMS, setPlatform} from './test/platform';

jest.mock('react-native-blob-util', () => require('./test/blobUtilDouble').blobUtilDouble);
jest.mock('expo-crypto', () => require('./test/cryptoDouble').cryptoDouble);

const targetPath = `${files.dataDirectory}/account/ship/copy.pdf`;

describe.each(PLATFORMS)('on %s', platform => {
  beforeEach(() => setPlatform(platform));

  describe.each(['moveFile', 'copyFile'] as const)('%s', method => {
    it('creates missing parent directories', async () => {
      await files[method](writeTemporaryFile('source', 'new'), targetPath);
      expect(await files.readText(targetPath)).toBe('new');
    });

    it('replaces an existing target', async () => {
      await files[method](writeTemporaryFile('first', 'old'), targetPath);
      await files[method](writeTemporaryFile('second', 'new'), targetPath);
      expect(await files.readText(targetPath)).toBe('new');
    });

    it('keeps the target when the source is missing', async () => {
      await files[method](writeTemporaryFile('first', 'old'), targetPath);
      await expect(files[method](`${CONTAINER_PATH}/missing`, targetPath)).rejects.toThrow(
        'does not exist',
      );
      expect(await files.readText(targetPath)).toBe('old');
    });
  });

  it('creates the same directory concurrently', async () => {
    const directory = `${files.dataDirectory}/account`;
    await Promise.all([files.createDirectory(directory), files.createDirectory(directory)]);
    expect(await files.listDirectory(files.dataDirectory)).toEqual(['account']);
  });

  it('removes a missing path without an error', async () => {
    await expect(files.removePath(targetPath)).resolves.toBeUndefined();
  });
});

it('distinguishes an empty file from a missing one', async () => {
  expect(await files.getFileSize(writeTemporaryFile('empty', ''))).toBe(0);
  expect(await files.getFileSize(targetPath)).toBeNull();
});

it('lists a missing directory as empty', async () => {
  expect(await files.listDirectory(targetPath)).toEqual([]);
});

it('computes the SHA-256 digest', async () => {
  expect(await files.computeSha256(writeTemporaryFile('text', 'abc'))).toBe(
    'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad',
  );
});

it('reads a header that is shorter than byteCount', async () => {
  const bytes = Uint8Array.of(0xff, 0xd8, 0x00);
  expect(await files.readHeader(writeTemporaryFile('image', bytes), 1024)).toEqual(bytes);
});

it('reads a range without leaving a temporary file', async () => {
  expect(await readBase64Range(writeTemporaryFile('text', '0123456789'), 2, 5)).toBe(btoa('234'));
  expect(await files.listDirectory(blobUtilDouble.fs.dirs.CacheDir)).toEqual([]);
});

it('replaces a file with UTF-8 text', async () => {
  const path = writeTemporaryFile('list.csv', 'old content');
  await files.writeText(path, 'Ålesund');
  expect(await files.readText(path)).toBe('Ålesund');
});

it('percent-encodes file URIs', async () => {
  expect(await files.getFileUri('/cache/Hold #2 50%.jpg')).toBe(
    'file:///cache/Hold%20%232%2050%25.jpg',
  );
});

it('excludes files and storage from iCloud backups', async () => {
  setPlatform('ios');
  await createAppDirectories();
  const [excludedPath] = blobUtilDouble.ios.excludeFromBackupKey.mock.lastCall;
  expect(files.dataDirectory).toContain(`${excludedPath}/`);
  expect(STORAGE_DIRECTORY).toContain(`${excludedPath}/`);
});

import {hash} from 'node:crypto';

import type {FileSystem} from '@infra/device/files';

export function createMemoryFiles(contents: Map<string, Buffer>): FileSystem {
  function readFile(path) {
    if (!contents.has(path)) {
      throw new Error(`No such file: path=${path}`);
    }
    return contents.get(path);
  }

  const listPathsUnder = directory =>
    [...contents.keys()].filter(path => path.startsWith(`${directory}/`));

  return {
    dataDirectory: '/data',
    cacheDirectory: '/cache',
    getFileSize: async path => contents.get(path)?.length ?? null,
    computeSha256: async path => hash('sha256', readFile(path)),
    readHeader: async (path, byteCount) => readFile(path).subarray(0, byteCount),
    readText: async path => readFile(path).toString(),
    writeText: async (path, text) => void contents.set(path, Buffer.from(text)),
    getFileUri: async path => `file://${path}`,
    createDirectory: async () => undefined,
    listDirectory: async directory => [
      ...new Set(listPathsUnder(directory).map(path => path.slice(directory.length).split('/')[1])),
    ],
    async copyFile(sourcePath, targetPath) {
      contents.set(targetPath, readFile(sourcePath));
    },
    async moveFile(sourcePath, targetPath) {
      contents.set(targetPath, readFile(sourcePath));
      contents.delete(sourcePath);
    },
    async removePath(path) {
      [path, ...listPathsUnder(path)].forEach(removed => contents.delete(removed));
    },
  };
}

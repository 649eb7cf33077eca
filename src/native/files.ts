import {randomUUID} from 'expo-crypto';
import {Platform} from 'react-native';
import BlobUtil from 'react-native-blob-util';

import type {FileSystem} from '@infra/device/files';

import {convertPathToUri} from './fileUri';

// Hermes implements `atob`, but React Native's types omit it.
declare function atob(base64: string): string;

const {fs} = BlobUtil;

const PERSISTENT_DIRECTORY = `${fs.dirs.DocumentDir}/keelmark`;
export const STORAGE_DIRECTORY = `${PERSISTENT_DIRECTORY}/storage`;

export async function createAppDirectories(): Promise<void> {
  for (const directory of [STORAGE_DIRECTORY, files.dataDirectory, files.cacheDirectory]) {
    await files.createDirectory(directory);
  }
  // Android's manifest disables backups for the whole app.
  if (Platform.OS === 'ios') {
    await BlobUtil.ios.excludeFromBackupKey(PERSISTENT_DIRECTORY);
  }
}

/** Moves a file that a library wrote into `files.cacheDirectory`, and resolves to its new path. */
export async function moveToCache(sourcePath: string): Promise<string> {
  const targetPath = `${files.cacheDirectory}/${randomUUID()}`;
  await files.moveFile(sourcePath, targetPath);
  return targetPath;
}

/** `end` is exclusive. The library has no positional read, so the range passes through a file. */
export async function readBase64Range(path: string, begin: number, end: number): Promise<string> {
  const slicePath = `${fs.dirs.CacheDir}/${randomUUID()}.slice`;
  try {
    await fs.slice(path, slicePath, begin, end);
    return (await fs.readFile(slicePath, 'base64')) as string;
  } finally {
    await files.removePath(slicePath);
  }
}

/** `mv` and `cp` fail when the parent directory is missing, and on iOS when the target exists. */
async function prepareTarget(sourcePath: string, targetPath: string) {
  if (!(await fs.exists(sourcePath))) {
    throw new Error(`File does not exist: sourcePath=${sourcePath}`);
  }
  await files.createDirectory(targetPath.slice(0, targetPath.lastIndexOf('/')));
  await files.removePath(targetPath);
}

export const files: FileSystem = {
  dataDirectory: `${PERSISTENT_DIRECTORY}/files`,
  // A subdirectory, so that clearing it spares the caches of the web view and other libraries.
  cacheDirectory: `${fs.dirs.CacheDir}/keelmark`,

  async getFileSize(path) {
    return (await fs.exists(path)) ? (await fs.stat(path)).size : null;
  },

  computeSha256: path => fs.hash(path, 'sha256'),

  async readHeader(path, byteCount) {
    const binary = atob(await readBase64Range(path, 0, byteCount));
    return Uint8Array.from(binary, character => character.charCodeAt(0));
  },

  readText: path => fs.readFile(path, 'utf8') as Promise<string>,

  async writeText(path, text) {
    await fs.writeFile(path, text, 'utf8');
  },

  async createDirectory(path) {
    try {
      await fs.mkdir(path);
    } catch (error) {
      if (!(await fs.isDir(path))) {
        throw error;
      }
    }
  },

  async listDirectory(path) {
    return (await fs.isDir(path)) ? fs.ls(path) : [];
  },

  async moveFile(sourcePath, targetPath) {
    await prepareTarget(sourcePath, targetPath);
    await fs.mv(sourcePath, targetPath);
  },

  async copyFile(sourcePath, targetPath) {
    await prepareTarget(sourcePath, targetPath);
    await fs.cp(sourcePath, targetPath);
  },

  async removePath(path) {
    try {
      await fs.unlink(path);
    } catch (error) {
      if (await fs.exists(path)) {
        throw error;
      }
    }
  },

  getFileUri: path => Promise.resolve(convertPathToUri(path)),
};

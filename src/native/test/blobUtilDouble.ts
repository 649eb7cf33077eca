/** react-native-blob-util on a temporary directory, with the failure modes of its native code. */
import {createHash} from 'node:crypto';
import fs from 'node:fs';
import {tmpdir} from 'node:os';

import {Platform} from 'react-native';

import {createNativeError} from './nativeError';

interface Part {
  name: string;
  data: string;
  filename?: string;
}

type Reply = {status: number; body: string; headers?: object} | 'network_error' | 'stall';

const FILE_PREFIX = 'ReactNativeBlobUtil-file://';
export const CONTAINER_PATH = fs.mkdtempSync(`${tmpdir()}/keelmark-container-`);

export const handleRequest = jest.fn<
  Reply,
  [{method: string; url: string; headers: object; parts: Part[]}]
>();

beforeEach(() => {
  handleRequest.mockReset();
  for (const name of ['Documents', 'Caches', 'tmp']) {
    fs.mkdirSync(`${CONTAINER_PATH}/${name}`, {recursive: true});
  }
});
afterEach(() => fs.rmSync(CONTAINER_PATH, {recursive: true}));

/** Writes a file outside the app's own directories and returns its path. */
export function writeTemporaryFile(name: string, content: string | Uint8Array): string {
  const path = `${CONTAINER_PATH}/tmp/${name}`;
  fs.writeFileSync(path, content);
  return path;
}

function assertAbsent(path: string) {
  if (fs.existsSync(path)) {
    throw createNativeError('EEXIST');
  }
}

async function copyFile(sourcePath: string, targetPath: string) {
  if (Platform.OS === 'ios') {
    assertAbsent(targetPath);
  }
  fs.copyFileSync(sourcePath, targetPath);
}

/** A missing file becomes an empty part. */
function loadPart(part: Part): Part {
  if (!part.filename) {
    return part;
  }
  const path = part.data.slice(FILE_PREFIX.length);
  return {...part, data: fs.existsSync(path) ? fs.readFileSync(path, 'utf8') : ''};
}

/** Resolves for every status. Only the returned promise has `cancel` and the progress methods. */
function createTask(reply: Reply, targetPath?: string) {
  let reportProgress: ((byteCount: number, totalBytes: number) => void) | undefined;
  let rejectTask: (error: Error) => void;
  const task = new Promise((resolve, reject) => {
    rejectTask = reject;
    setTimeout(() => {
      if (reply === 'network_error') {
        reject(new Error('Connection reset'));
      } else if (reply !== 'stall') {
        if (targetPath) {
          fs.writeFileSync(targetPath, reply.body);
        }
        reportProgress?.(reply.body.length, reply.body.length);
        resolve({
          info: () => ({status: reply.status, headers: reply.headers}),
          text: () => reply.body,
        });
      }
    });
  });
  function setProgressListener(listener: typeof reportProgress) {
    reportProgress = listener;
    return task;
  }
  return Object.assign(task, {
    progress: setProgressListener,
    uploadProgress: setProgressListener,
    cancel: () => rejectTask(new Error('canceled')),
  });
}

export const blobUtilDouble = {
  fs: {
    dirs: {
      DocumentDir: `${CONTAINER_PATH}/Documents`,
      CacheDir: `${CONTAINER_PATH}/Caches`,
      MainBundleDir: '/Bundle/Keelmark.app',
    },
    exists: async (path: string) => fs.existsSync(path),
    isDir: async (path: string) => fs.existsSync(path) && fs.statSync(path).isDirectory(),
    stat: async (path: string) => fs.statSync(path),
    ls: async (path: string) => fs.readdirSync(path),
    unlink: async (path: string) =>
      fs.rmSync(path, {recursive: true, force: Platform.OS === 'ios'}),
    readFile: async (path: string, encoding: 'utf8' | 'base64') => fs.readFileSync(path, encoding),
    writeFile: async (path: string, text: string, encoding: 'utf8') =>
      fs.writeFileSync(path, text, encoding),
    hash: async (path: string, algorithm: string) =>
      createHash(algorithm).update(fs.readFileSync(path)).digest('hex'),
    slice: async (path: string, targetPath: string, start: number, end: number) =>
      fs.writeFileSync(targetPath, fs.readFileSync(path).subarray(start, end)),
    cp: copyFile,
    async mv(sourcePath: string, targetPath: string) {
      await copyFile(sourcePath, targetPath);
      fs.rmSync(sourcePath);
    },
    async mkdir(path: string) {
      assertAbsent(path);
      fs.mkdirSync(path, {recursive: true});
    },
  },
  ios: {excludeFromBackupKey: jest.fn(), openDocument: jest.fn()},
  android: {actionViewIntent: jest.fn()},
  wrap: (path: string) => FILE_PREFIX + path,
  config: ({path}: {path?: string}) => ({
    fetch: (method: string, url: string, headers: object, parts: Part[] = []) =>
      createTask(handleRequest({method, url, headers, parts: parts.map(loadPart)}), path),
  }),
};

import type {FileSystem} from '@infra/device/files';

/**
 * The path of the origin private file system's root. Changing the localStorage key and reloading
 * moves every file and invalidates old absolute paths, as an update does to an iOS container.
 */
const CONTAINER_PATH = `/containers/${localStorage.getItem('keelmark.dev.containerId') ?? 'default'}`;

async function getDirectoryHandle(path: string, options?: FileSystemGetDirectoryOptions) {
  if (!`${path}/`.startsWith(`${CONTAINER_PATH}/`)) {
    throw new DOMException(`Path is outside ${CONTAINER_PATH}: path=${path}`, 'NotFoundError');
  }
  let directory = await navigator.storage.getDirectory();
  for (const name of path.slice(CONTAINER_PATH.length).split('/').filter(Boolean)) {
    directory = await directory.getDirectoryHandle(name, options);
  }
  return directory;
}

function getParentPath(path: string): string {
  return path.slice(0, path.lastIndexOf('/'));
}

function getFileName(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1);
}

function ignoreNotFound(error: unknown): null {
  if (error instanceof DOMException && error.name === 'NotFoundError') {
    return null;
  }
  throw error;
}

export async function readFile(path: string): Promise<File> {
  const directory = await getDirectoryHandle(getParentPath(path));
  return (await directory.getFileHandle(getFileName(path))).getFile();
}

/** Rejects when the parent directory does not exist. */
export async function writeFile(path: string, content: Blob): Promise<void> {
  const directory = await getDirectoryHandle(getParentPath(path));
  const file = await directory.getFileHandle(getFileName(path), {create: true});
  await content.stream().pipeTo(await file.createWritable());
}

/** Resolves to the path of the new file. */
export async function writeCacheFile(content: Blob): Promise<string> {
  const path = `${files.cacheDirectory}/${crypto.randomUUID()}`;
  await writeFile(path, content);
  return path;
}

/** The URL refers to a copy in memory, so it stays valid after the file is moved or removed. */
export async function createObjectUrl(file: File, mime = file.type): Promise<string> {
  return URL.createObjectURL(new Blob([await file.arrayBuffer()], {type: mime}));
}

export async function readBase64Range(path: string, begin: number, end: number): Promise<string> {
  const buffer = await (await readFile(path)).slice(begin, end).arrayBuffer();
  return btoa(Array.from(new Uint8Array(buffer), byte => String.fromCharCode(byte)).join(''));
}

export const files: FileSystem = {
  dataDirectory: `${CONTAINER_PATH}/data`,
  cacheDirectory: `${CONTAINER_PATH}/cache`,

  async getFileSize(path) {
    const file = await readFile(path).catch(ignoreNotFound);
    return file?.size ?? null;
  },

  async computeSha256(path) {
    const digest = await crypto.subtle.digest(
      'SHA-256',
      await (await readFile(path)).arrayBuffer(),
    );
    return Array.from(new Uint8Array(digest), byte => byte.toString(16).padStart(2, '0')).join('');
  },

  async readHeader(path, byteCount) {
    return new Uint8Array(await (await readFile(path)).slice(0, byteCount).arrayBuffer());
  },

  async readText(path) {
    return (await readFile(path)).text();
  },

  writeText: (path, text) => writeFile(path, new Blob([text])),

  async createDirectory(path) {
    await getDirectoryHandle(path, {create: true});
  },

  async listDirectory(path) {
    const directory = await getDirectoryHandle(path).catch(ignoreNotFound);
    const names: string[] = [];
    for await (const name of directory?.keys() ?? []) {
      names.push(name);
    }
    return names;
  },

  async moveFile(sourcePath, targetPath) {
    await files.copyFile(sourcePath, targetPath);
    await files.removePath(sourcePath);
  },

  async copyFile(sourcePath, targetPath) {
    await files.createDirectory(getParentPath(targetPath));
    await writeFile(targetPath, await readFile(sourcePath));
  },

  async removePath(path) {
    const directory = await getDirectoryHandle(getParentPath(path)).catch(ignoreNotFound);
    await directory?.removeEntry(getFileName(path), {recursive: true}).catch(ignoreNotFound);
  },

  async getFileUri(path) {
    return createObjectUrl(await readFile(path));
  },
};

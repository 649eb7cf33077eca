import {createHash, randomUUID} from 'node:crypto';
import {createWriteStream} from 'node:fs';
import {mkdir, open, readdir, rename, rm, stat, writeFile} from 'node:fs/promises';
import path from 'node:path';
import type {Readable} from 'node:stream';
import {pipeline} from 'node:stream/promises';
import {detectFileType, FILE_HEADER_BYTES, type DetectedFileType} from '@keelmark/core';

const TEMPORARY_DIRECTORY = 'tmp';
const TEMPORARY_FILE_LIFETIME_MS = 24 * 60 * 60 * 1000;
/** A backup creates this file before it dumps the database, and removes it after copying. */
const BACKUP_MARKER = 'backup-in-progress';
/** Holds one empty file, named like the stored file, for each removal that a backup deferred. */
const DEFERRED_REMOVALS_DIRECTORY = 'deferred-removals';
const DIRECTORY_OPTIONS = {recursive: true, mode: 0o750};

export interface TemporaryFile {
  path: string;
  /** The key that the file has once it is persisted. */
  fileKey: string;
  sizeBytes: number;
  sha256: string;
  type: DetectedFileType | null;
}

export function isMissingFileError(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'ENOENT';
}

function ignoreMissingFile(error: unknown): undefined {
  if (!isMissingFileError(error)) {
    throw error;
  }
}

function toFileKey(name: string): string {
  return `${name.slice(0, 2)}/${name}`;
}

async function syncDirectory(directory: string): Promise<void> {
  const handle = await open(directory, 'r');
  await handle.sync().finally(() => handle.close());
}

/** Immutable files under one directory, each addressed by a random key that is a relative path. */
export class FileStore {
  readonly rootDirectory: string;

  constructor(rootDirectory: string) {
    this.rootDirectory = path.resolve(rootDirectory);
  }

  getPath(fileKey: string): string {
    return path.join(this.rootDirectory, fileKey);
  }

  /** Creates the directory of temporary files when it is missing, and returns its path. */
  async prepareTemporaryDirectory(): Promise<string> {
    const directory = this.getPath(TEMPORARY_DIRECTORY);
    await mkdir(directory, DIRECTORY_OPTIONS);
    return directory;
  }

  /** Streams `source` to a temporary file and flushes it to disk. A failure leaves no file. */
  async writeTemporaryFile(source: Readable): Promise<TemporaryFile> {
    const name = randomUUID();
    const filePath = path.join(await this.prepareTemporaryDirectory(), name);
    const digest = createHash('sha256');
    let header = Buffer.alloc(0);
    let sizeBytes = 0;

    async function* inspectChunks(chunks: AsyncIterable<Buffer>) {
      for await (const chunk of chunks) {
        digest.update(chunk);
        sizeBytes += chunk.length;
        if (header.length < FILE_HEADER_BYTES) {
          header = Buffer.concat([header, chunk]);
        }
        yield chunk;
      }
    }

    // Opened first, so that the cleanup below cannot run before the file exists.
    const handle = await open(filePath, 'wx');
    try {
      await pipeline(source, inspectChunks, createWriteStream('', {fd: handle, flush: true}));
    } catch (error) {
      await rm(filePath, {force: true});
      throw error;
    }
    return {
      path: filePath,
      fileKey: toFileKey(name),
      sizeBytes,
      sha256: digest.digest('hex'),
      type: detectFileType(header),
    };
  }

  /** Moves `file` durably to the path of its key. Call it before its row's transaction commits. */
  async persistFile(file: TemporaryFile): Promise<void> {
    const targetPath = this.getPath(file.fileKey);
    const directory = path.dirname(targetPath);
    await mkdir(directory, DIRECTORY_OPTIONS);
    await rename(file.path, targetPath);
    await syncDirectory(directory);
    // A concurrent upload may have created `directory` and not yet flushed its entry.
    await syncDirectory(this.rootDirectory);
  }

  /** Lists every file under the root directory, except temporary files and markers. */
  async listFileKeys(): Promise<string[]> {
    const reservedNames = [TEMPORARY_DIRECTORY, DEFERRED_REMOVALS_DIRECTORY];
    const entries = await readdir(this.rootDirectory, {recursive: true, withFileTypes: true});
    return entries
      .filter(entry => entry.isFile())
      .map(entry => path.relative(this.rootDirectory, path.join(entry.parentPath, entry.name)))
      .filter(key => key !== BACKUP_MARKER && !reservedNames.includes(path.dirname(key)))
      .sort();
  }

  /** During a backup, whose dump may still have the file's row, the removal is only recorded. */
  async removeFile(fileKey: string): Promise<void> {
    if (await this.isBackupInProgress()) {
      const directory = this.getPath(DEFERRED_REMOVALS_DIRECTORY);
      await mkdir(directory, DIRECTORY_OPTIONS);
      await writeFile(path.join(directory, path.basename(fileKey)), '');
    } else {
      await rm(this.getPath(fileKey), {force: true});
    }
  }

  /** Completes deferred removals. `isReferenced` protects a file whose row a restore brought back. */
  async completeDeferredRemovals(
    isReferenced: (fileKey: string) => Promise<boolean>,
  ): Promise<void> {
    const directory = this.getPath(DEFERRED_REMOVALS_DIRECTORY);
    for (const name of (await readdir(directory).catch(ignoreMissingFile)) ?? []) {
      if (await this.isBackupInProgress()) {
        return;
      }
      const fileKey = toFileKey(name);
      if (!(await isReferenced(fileKey))) {
        await rm(this.getPath(fileKey), {force: true});
      }
      await rm(path.join(directory, name), {force: true});
    }
  }

  /** Removes temporary files over a day old. Younger ones may belong to another server's upload. */
  async sweepTemporaryFiles(): Promise<void> {
    const directory = await this.prepareTemporaryDirectory();
    for (const name of await readdir(directory)) {
      const filePath = path.join(directory, name);
      // An upload that finishes during the sweep moves its file away.
      const stats = await stat(filePath).catch(ignoreMissingFile);
      if (stats && Date.now() - stats.mtimeMs > TEMPORARY_FILE_LIFETIME_MS) {
        await rm(filePath, {force: true});
      }
    }
  }

  private async isBackupInProgress(): Promise<boolean> {
    return (await stat(this.getPath(BACKUP_MARKER)).catch(ignoreMissingFile)) !== undefined;
  }
}

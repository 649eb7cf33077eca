import {createHash} from 'node:crypto';
import {createReadStream} from 'node:fs';
import {pipeline} from 'node:stream/promises';

import type {Database} from '../database/connection';
import {isFileReferenced, listFileReferences, type FileReference} from './fileReferences';
import {isMissingFileError, type FileStore} from './fileStore';

export interface FileProblem {
  kind: 'missing' | 'damaged' | 'unreferenced';
  fileKey: string;
  reference?: FileReference;
}

/** A file that exists and cannot be read counts as damaged. */
async function verifyFile(filePath: string, sha256: string) {
  const digest = createHash('sha256');
  try {
    await pipeline(createReadStream(filePath), digest);
  } catch (error) {
    return isMissingFileError(error) ? 'missing' : 'damaged';
  }
  return digest.digest('hex') === sha256 ? 'intact' : 'damaged';
}

/**
 * Compares the stored files with their records. Servers may upload and delete meanwhile, so each
 * finding is confirmed against the database before it is reported.
 */
export async function* findFileProblems(
  database: Database,
  fileStore: FileStore,
): AsyncGenerator<FileProblem> {
  const references = await listFileReferences(database);
  for (const reference of references) {
    const {fileKey, sha256} = reference;
    const state = await verifyFile(fileStore.getPath(fileKey), sha256);
    if (state !== 'intact' && (await isFileReferenced(database, fileKey))) {
      yield {kind: state, fileKey, reference};
    }
  }

  const referencedKeys = new Set(references.map(({fileKey}) => fileKey));
  for (const fileKey of await fileStore.listFileKeys()) {
    if (!referencedKeys.has(fileKey) && !(await isFileReferenced(database, fileKey))) {
      yield {kind: 'unreferenced', fileKey};
    }
  }
}

import {readdir} from 'node:fs/promises';

import {backend} from './testBackend';

/** Lists the names of the files under `FILES_DIR`, temporary ones included. */
export async function listStoredFiles() {
  const entries = await readdir(backend.settings.FILES_DIR, {recursive: true, withFileTypes: true});
  return entries
    .filter(entry => entry.isFile())
    .map(({name}) => name)
    .sort();
}

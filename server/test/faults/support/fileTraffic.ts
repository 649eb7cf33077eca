import {hash} from 'node:crypto';

import {createFormData} from '../../../../dev/support/httpClient';
import {createCompanyClient, createShip, generatePdf} from '../../support/factories';
import {listItems} from '../../support/responses';
import {connectClient, createDocumentForm} from './servers';

export const FILES_PER_WRITER = 2;
const FILE_BYTES = 300_000;

/** Each call of `write` uploads a file, or deletes the oldest when the writer has too many. */
function createFileWriter(client, ship, collection, createForm) {
  /** Acknowledged uploads whose deletion has not been requested. */
  const storedFiles = [];
  /** Acknowledged deletions. */
  const deletedIds = [];

  async function write() {
    if (storedFiles.length > FILES_PER_WRITER) {
      const {id} = storedFiles.shift();
      await client.delete(`/${collection}/${id}`);
      deletedIds.push(id);
    } else {
      const content = generatePdf(FILE_BYTES);
      const {id} = await client.post(`/ships/${ship.id}/${collection}`, createForm(content));
      storedFiles.push({id, sha256: hash('sha256', content)});
    }
  }
  return {ship, collection, storedFiles, deletedIds, write};
}

/** Creates a writer of documents and a writer of attachments on each of two new ships. */
export async function createFileWriters(server) {
  const ships = [await createShip(), await createShip()];
  const owner = connectClient(server, await createCompanyClient(ships));
  const createAttachmentForm = content => createFormData({title: 'Crew list'}, content);
  return ships.flatMap(ship => [
    createFileWriter(connectClient(server), ship, 'documents', createDocumentForm),
    createFileWriter(owner, ship, 'attachments', createAttachmentForm),
  ]);
}

/** Downloads the file of every record in a writer's collection, and hashes what arrives. */
export async function downloadFiles(client, {ship, collection}) {
  const files = [];
  for (const {id, sha256} of await listItems(client, `/ships/${ship.id}/${collection}`)) {
    const response = await client.send('GET', `/${collection}/${id}/file`);
    const content = Buffer.from(await response.arrayBuffer());
    files.push({id, sha256, isIntact: hash('sha256', content) === sha256});
  }
  return files;
}

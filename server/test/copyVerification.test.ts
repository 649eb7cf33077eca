import {expect, test} from 'vitest';

import {
  createCertificate,
  createCompanyClient,
  createDocument,
  createShip,
  generatePdf,
} from './support/factories';
import {fetchResult} from './support/responses';
import {createDraftRecords, createPublishedRecords} from './support/scenarios';
import {setUpBackend, staff} from './support/testBackend';

setUpBackend();

function verifyCopy(client, {sha256}) {
  return fetchResult(client, 'GET', `/documents/verify?sha256=${sha256}`);
}

test('a hash in any case finds the document, its certificate and its ship', async () => {
  const {ship, certificate, document} = await createPublishedRecords();
  const owner = await createCompanyClient([ship]);
  expect((await verifyCopy(owner, {sha256: document.sha256.toUpperCase()})).body).toMatchObject({
    document: {id: document.id},
    certificate: {id: certificate.id},
    ship: {id: ship.id},
  });
});

test("a draft and another company's document answer as an unknown hash does", async () => {
  const records = await createPublishedRecords();
  const drafts = await createDraftRecords(records);
  const competitor = await createCompanyClient([await createShip()]);
  const unknown = await verifyCopy(competitor, {sha256: '0'.repeat(64)});
  expect(unknown.status).toBe(404);
  expect(await verifyCopy(competitor, records.document)).toEqual(unknown);
  expect(await verifyCopy(staff, drafts.document)).toEqual(unknown);
});

test('a copy that was uploaded again as another document still finds its certificate', async () => {
  const ship = await createShip();
  const file = generatePdf();
  const {id: certificateId} = await createCertificate(ship, {status: 'suspended'});
  const copy = await createDocument(ship, {kind: 'certificate_copy', certificateId}, file);
  await createDocument(ship, {kind: 'other'}, file);
  expect((await verifyCopy(staff, copy)).body.certificate).toMatchObject({status: 'suspended'});
});

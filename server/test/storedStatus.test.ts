import {expect, test} from 'vitest';

import {rebuildChangedShips, writeRecords} from '../src/records/writeRecords';
import {fetchShipStatus} from '../src/ships/shipQueries';
import {waitForBlockedBackend} from './faults/support/servers';
import {
  createCertificate,
  createCompanyClient,
  createDocument,
  createShip,
  publishVisit,
  unpublishVisit,
} from './support/factories';
import {createDraftRecords, createPublishedRecords} from './support/scenarios';
import {backend, setUpBackend, staff} from './support/testBackend';

setUpBackend();

/** Changes to the status that leave the deadlines alone, or that come from another record. */
const CHANGES = {
  'its owner is renamed': ({owner}) =>
    staff.patch(`/companies/${owner.companyId}`, {name: 'Renamed'}),
  'its class is suspended': ({ship}) =>
    staff.patch(`/ships/${ship.id}/class`, {status: 'suspended', statusReason: 'Overdue'}),
  'a certificate gets a new copy': ({ship, certificate}) =>
    createDocument(ship, {kind: 'certificate_copy', certificateId: certificate.id}),
  'a certificate loses its copy': async ({certificate}) => {
    const {documentId} = await staff.get(`/certificates/${certificate.id}`);
    await staff.delete(`/documents/${documentId}`);
  },
  'a certificate is replaced': ({ship, certificate}) =>
    createCertificate(ship, {replacesId: certificate.id}),
  'the last visit is corrected': ({visit}) => staff.patch(`/surveys/${visit.id}`, {port: 'Kiel'}),
  'an operation is reworded': ({operation}) =>
    staff.patch(`/operations/${operation.id}`, {description: 'Reworded'}),
  'a visit is published': async records => publishVisit((await createDraftRecords(records)).visit),
  'a visit is unpublished': ({visit}) => unpublishVisit(visit),
};

test.each(Object.entries(CHANGES))(
  "a ship's stored status is rebuilt when %s",
  async (_, applyChange) => {
    const records = await createPublishedRecords();
    const shipId = records.ship.id;
    const owner = await createCompanyClient([records.ship]);
    await staff.patch(`/ships/${shipId}`, {ownerCompanyId: owner.companyId});
    const {revision, ...initialStatus} = await owner.get(`/ships/${shipId}/status`);

    await applyChange({...records, owner});

    const reader = {...owner.session.profile, userId: owner.userId};
    const expected = await fetchShipStatus(backend.server.services.database, reader, shipId);
    expect(expected).not.toMatchObject(initialStatus);
    expect(await owner.get(`/ships/${shipId}/status`)).toEqual(expected);
  },
);

test('a stored status has the name that its owner got during the sale', async () => {
  const ship = await createShip();
  const owner = await createCompanyClient([ship]);
  let renaming;
  await writeRecords(backend.server.services, {actorId: null, shipIds: [ship.id]}, async writer => {
    await writer.updateRecord('ship', ship, {ownerCompanyId: owner.companyId});
    await rebuildChangedShips(writer);
    renaming = staff.patch(`/companies/${owner.companyId}`, {name: 'New Name'});
    await Promise.race([renaming, waitForBlockedBackend()]);
  });
  await renaming;

  const status = await owner.get(`/ships/${ship.id}/status`);
  expect(status.ship.ownerCompanyName).toBe('New Name');
});

test.each([
  ['br, gzip', 'gzip'],
  ['gzip;q=0.5', 'gzip'],
  ['gzip;q=0', null],
  ['identity', null],
])('a stored status for Accept-Encoding %s has the encoding %s', async (accepted, expected) => {
  const {ship} = await createPublishedRecords();
  const owner = await createCompanyClient([ship]);
  const path = `/ships/${ship.id}/status`;
  const response = await owner.send('GET', path, undefined, {'accept-encoding': accepted});
  expect(response.headers.get('content-encoding')).toBe(expected);
  expect(await response.json()).toEqual(await staff.get(path));
});

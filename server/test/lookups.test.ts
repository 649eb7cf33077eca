import {expect, test} from 'vitest';

import {
  createCertificate,
  createClient,
  createInspectorClient,
  createShip,
  createSurvey,
  createVisit,
  generateImoNumber,
  publishVisit,
  unpublishVisit,
} from './support/factories';
import {countValues, fetchResult, fetchStatus, listItems, runInParallel} from './support/responses';
import {runSql, setUpBackend, staff} from './support/testBackend';

setUpBackend();

function lookUpShip(client, input) {
  return fetchResult(client, 'GET', `/ships/lookup?imo=${encodeURIComponent(input)}`);
}

async function createCertifiedShip(fields = {}) {
  const ship = await createShip(fields);
  await createCertificate(ship);
  return ship;
}

function ageInspections({userId}, interval) {
  return runSql(
    `update inspections
    set "lookedUpAt" = "lookedUpAt" - $2::interval, "expiresAt" = "expiresAt" - $2::interval
    where "userId" = $1`,
    userId,
    interval,
  );
}

test('a lookup returns the status and puts the ship on Fleet', async () => {
  const ship = await createCertifiedShip({imoNumber: '9074729'});
  const officer = await createClient({role: 'psc'});
  expect(await listItems(officer, '/ships?q=9074729')).toEqual([]);
  const {body} = await lookUpShip(officer, 'IMO ９０７４７２９');
  expect(body).toEqual(await officer.get(`/ships/${ship.id}/status`));
  expect(await listItems(officer, '/ships')).toMatchObject([
    {id: ship.id, revision: body.revision},
  ]);
});

test('a wrong check digit is an invalid ID number', async () => {
  expect(await lookUpShip(await createClient({role: 'psc'}), '9074728')).toMatchObject({
    status: 400,
    body: {message: 'Invalid ID number'},
  });
});

test('a ship is found only while it has a published visit or certificate', async () => {
  const officer = await createClient({role: 'psc'});
  const ship = await createShip();
  const visit = await createVisit(ship);
  await createSurvey(ship);
  await createCertificate(ship, {visitId: visit.id});
  const missing = await lookUpShip(officer, generateImoNumber());
  expect(missing).toMatchObject({
    status: 404,
    body: {message: 'No published record for this number'},
  });
  expect(await lookUpShip(officer, ship.imoNumber)).toEqual(missing);

  await publishVisit(visit);
  expect((await lookUpShip(officer, ship.imoNumber)).status).toBe(200);
  await unpublishVisit(visit);
  expect(await fetchStatus(officer, 'GET', `/ships/${ship.id}`)).toBe(404);
});

test('a lookup opens the ship for 72 hours, and another reopens it', async () => {
  const ship = await createCertifiedShip();
  const officer = await createInspectorClient(ship);
  const getStatus = () => fetchStatus(officer, 'GET', `/ships/${ship.id}/certificates`);
  await ageInspections(officer, '71 hours 59 minutes');
  expect(await getStatus()).toBe(200);
  await ageInspections(officer, '1 minute');
  expect(await getStatus()).toBe(404);
  await lookUpShip(officer, ship.imoNumber);
  expect(await getStatus()).toBe(200);
});

test('an expired inspection stays on Fleet without the status', async () => {
  const ship = await createCertifiedShip();
  await staff.patch(`/ships/${ship.id}/class`, {status: 'suspended'});
  const officer = await createInspectorClient(ship);
  await ageInspections(officer, '72 hours');
  expect(await listItems(officer, '/ships')).toMatchObject([
    {id: ship.id, revision: null, classStatus: null, earliestDueDate: null},
  ]);
  expect(await listItems(officer, '/fleet/due')).toEqual([]);
});

test('a flag user finds only ships of their flag', async () => {
  const flagUser = await createClient({role: 'flag', flagCode: 'MT'});
  const ownShip = await createShip({flagCode: 'MT'});
  const foreignShip = await createCertifiedShip({flagCode: 'PA'});
  expect((await lookUpShip(flagUser, ownShip.imoNumber)).status).toBe(200);
  expect(await lookUpShip(flagUser, foreignShip.imoNumber)).toEqual(
    await lookUpShip(flagUser, generateImoNumber()),
  );
});

test('every lookup is logged, newest first', async () => {
  const ship = await createCertifiedShip();
  const officer = await createInspectorClient(ship);
  const unknownNumber = generateImoNumber();
  await lookUpShip(officer, unknownNumber);
  await lookUpShip(officer, '12\u00003');
  expect(await listItems(staff, `/lookups?userId=${officer.userId}`)).toMatchObject([
    {outcome: 'invalid', imoNumber: '123', shipId: null},
    {outcome: 'not_found', imoNumber: unknownNumber, shipId: null},
    {outcome: 'found', shipName: ship.name, userEmail: officer.session.profile.email},
  ]);
});

test('a user has 100 lookups an hour, also in parallel', async () => {
  const {imoNumber} = await createCertifiedShip();
  const officer = await createClient({role: 'psc'});
  for (const age of ['61 minutes', '58 minutes']) {
    await runSql(
      `insert into lookup_log ("userId", "createdAt", "imoNumber", outcome)
      select $1, now() - $2::interval, '1', 'invalid' from generate_series(1, 96)`,
      officer.userId,
      age,
    );
  }
  const results = await runInParallel(7, () => lookUpShip(officer, imoNumber));
  const entries = await listItems(staff, `/lookups?userId=${officer.userId}&limit=7`);
  expect(countValues(results.map(({status}) => status))).toEqual({200: 4, 429: 3});
  expect(countValues(entries.map(({outcome}) => outcome))).toEqual({found: 4, rate_limited: 3});
  expect((await lookUpShip(await createClient({role: 'psc'}), imoNumber)).status).toBe(200);
});

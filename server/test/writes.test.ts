import {randomUUID} from 'node:crypto';
import {describe, expect, test} from 'vitest';

import {
  createAttachment,
  createCertificate,
  createClient,
  createCompany,
  createCompanyClient,
  createShip,
  createSurvey,
  generateImoNumber,
} from './support/factories';
import {
  countValues,
  fetchResult,
  fetchStatus,
  listIds,
  listItems,
  runInParallel,
} from './support/responses';
import {runSql, setUpBackend, staff} from './support/testBackend';

setUpBackend();

async function getRevision(ship) {
  return (await staff.get(`/ships/${ship.id}/status`)).revision;
}

describe('a create with a client id', () => {
  test('makes one record when it is repeated in parallel', async () => {
    const body = {id: randomUUID(), name: 'Aurora', imoNumber: generateImoNumber()};
    const results = await runInParallel(4, () => fetchResult(staff, 'POST', '/ships', body));
    expect(countValues(results.map(({status}) => status))).toEqual({201: 1, 200: 3});
    expect(results).toMatchObject(Array(4).fill({body}));
  });

  test('conflicts when another caller repeats it', async () => {
    const {id, name, kind} = await createCompany({id: randomUUID()});
    expect(
      await fetchStatus(await createClient({role: 'staff'}), 'POST', '/companies', {
        id,
        name,
        kind,
      }),
    ).toBe(409);
  });

  test('conflicts when it is repeated on another ship', async () => {
    const {id} = await createSurvey(await createShip(), {id: randomUUID()});
    await expect(createSurvey(await createShip(), {id})).rejects.toThrow('returned 409');
  });

  test('does not restore a deleted record', async () => {
    const {id} = await createCompany({id: randomUUID()});
    await staff.delete(`/companies/${id}`);
    await expect(createCompany({id})).rejects.toThrow('returned 409');
  });
});

test('of several updates from one version, only one applies', async () => {
  const {id, version} = await createShip();
  const results = await runInParallel(3, index =>
    fetchResult(staff, 'PATCH', `/ships/${id}`, {name: `Name ${index}`, version}),
  );
  expect(countValues(results.map(({body}) => body.code ?? 'applied'))).toEqual({
    applied: 1,
    stale_version: 2,
  });
  expect(await staff.get(`/ships/${id}`)).toEqual(results.find(({status}) => status === 200).body);
});

describe('the revision', () => {
  test('is new after every visible change, even one that restores a value', async () => {
    const ship = await createShip();
    const revisions = new Set([await getRevision(ship)]);
    for (const name of ['Renamed', ship.name]) {
      await staff.patch(`/ships/${ship.id}`, {name});
      revisions.add(await getRevision(ship));
    }
    expect(revisions.size).toBe(3);
  });

  test("changes with the name of the ship's owner", async () => {
    const company = await createCompany();
    const ship = await createShip({ownerCompanyId: company.id});
    const revision = await getRevision(ship);
    await staff.patch(`/companies/${company.id}`, {name: 'Renamed Lines'});
    expect(await getRevision(ship)).not.toBe(revision);
  });

  test('ignores grants, attachments and updates that change nothing', async () => {
    const ship = await createShip();
    const revision = await getRevision(ship);
    await createAttachment(await createCompanyClient([ship]), ship);
    await staff.patch(`/ships/${ship.id}`, {name: ship.name, version: ship.version});
    expect(await getRevision(ship)).toBe(revision);
  });
});

test('of two first class records saved at once, one is a conflict', async () => {
  const path = `/ships/${(await createShip()).id}/class`;
  const statuses = await runInParallel(2, () =>
    fetchStatus(staff, 'PATCH', path, {status: 'in_class', version: 0}),
  );
  expect(countValues(statuses)).toEqual({200: 1, 409: 1});
});

test('a change of class status keeps its date and reason, and shows on Fleet', async () => {
  const ship = await createShip();
  await staff.patch(`/ships/${ship.id}/class`, {status: 'in_class', notation: '100A1'});
  const suspension = {
    status: 'suspended',
    statusDate: '2024-03-01',
    statusReason: 'Survey overdue',
  };
  expect(await staff.patch(`/ships/${ship.id}/class`, suspension)).toMatchObject({
    notation: '100A1',
    statusChanges: [{status: 'suspended', date: '2024-03-01', reason: 'Survey overdue'}],
  });
  expect(await listItems(staff, `/ships?q=${ship.imoNumber}`)).toMatchObject([
    {classStatus: 'suspended'},
  ]);
});

describe('a replacement certificate', () => {
  test("takes over the old one's deadline and surveys", async () => {
    const ship = await createShip();
    const previous = await createCertificate(ship);
    const survey = await createSurvey(ship, {certificateId: previous.id, dueDate: null});
    const renewal = await createCertificate(ship, {replacesId: previous.id});
    expect(await listItems(staff, `/fleet/due?shipId=${ship.id}`)).toMatchObject([
      {itemId: renewal.id},
    ]);
    expect((await staff.get(`/periodical-surveys/${survey.id}`)).certificateId).toBe(renewal.id);
  });

  test('cannot form a cycle', async () => {
    const ship = await createShip();
    const previous = await createCertificate(ship);
    const renewal = await createCertificate(ship, {replacesId: previous.id});
    expect(
      await fetchStatus(staff, 'PATCH', `/certificates/${previous.id}`, {replacesId: renewal.id}),
    ).toBe(400);
  });
});

test('a ship can be deleted only once it has no records', async () => {
  const ship = await createShip();
  const certificate = await createCertificate(ship);
  expect(await fetchStatus(staff, 'DELETE', `/ships/${ship.id}`)).toBe(409);
  await staff.delete(`/certificates/${certificate.id}`);
  expect(await fetchStatus(staff, 'DELETE', `/ships/${ship.id}`)).toBe(204);
  expect(await listIds(staff, '/ships')).not.toContain(ship.id);
});

describe('the audit log', () => {
  test('records who changed what, newest first', async () => {
    const ship = await createShip();
    await staff.patch(`/ships/${ship.id}`, {name: 'Borealis'});
    const owner = await createCompanyClient([ship]);
    const {id, title} = await createAttachment(owner, ship);
    await owner.delete(`/attachments/${id}`);
    expect(await listItems(staff, `/audit?shipId=${ship.id}`)).toMatchObject([
      {action: 'delete', entity: 'attachment', userId: owner.userId, before: {title}, after: null},
      {action: 'create', entity: 'attachment', before: null, after: {title}},
      {action: 'create', entity: 'grant'},
      {
        action: 'update',
        userEmail: staff.session.profile.email,
        before: {name: ship.name},
        after: {name: 'Borealis'},
      },
      {action: 'create', entity: 'ship'},
    ]);
  });

  test.each(['delete from audit_log', 'update audit_log set reason = null', 'truncate lookup_log'])(
    'refuses "%s"',
    async statement => {
      await expect(runSql(statement)).rejects.toThrow('append-only');
    },
  );
});

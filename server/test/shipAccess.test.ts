import {randomUUID} from 'node:crypto';
import {describe, expect, test} from 'vitest';

import {
  createAttachment,
  createCertificate,
  createClient,
  createCompany,
  createCompanyClient,
  createGrant,
  createInspectorClient,
  createShip,
  getRelativeDate,
} from './support/factories';
import {fetchResult, fetchStatus, listIds, listItems} from './support/responses';
import {runSql, setUpBackend, staff} from './support/testBackend';

setUpBackend();

async function canRead(client, ship) {
  return (await fetchStatus(client, 'GET', `/ships/${ship.id}/status`)) === 200;
}

describe('a grant', () => {
  test('is needed even by the registered owner', async () => {
    const owner = await createCompanyClient();
    const ship = await createShip({ownerCompanyId: owner.companyId});
    expect(await listIds(owner, '/ships')).toEqual([]);
    await createGrant(ship, {companyId: owner.companyId});
    expect(await listIds(owner, '/ships')).toEqual([ship.id]);
  });

  test('to a user does not extend to colleagues', async () => {
    const ship = await createShip();
    const owner = await createCompanyClient();
    const colleague = await createClient({role: 'owner', companyId: owner.companyId});
    await createGrant(ship, {userId: owner.userId});
    expect(await canRead(owner, ship)).toBe(true);
    expect(await canRead(colleague, ship)).toBe(false);
  });

  test('to both a user and their company lists the ship once', async () => {
    const ship = await createShip();
    const owner = await createCompanyClient([ship]);
    await createGrant(ship, {userId: owner.userId});
    expect(await listIds(owner, '/ships')).toEqual([ship.id]);
  });

  test('lasts through its end date', async () => {
    const ship = await createShip();
    const owner = await createCompanyClient();
    const grant = await createGrant(ship, {userId: owner.userId, expiresOn: getRelativeDate(0)});
    expect(await canRead(owner, ship)).toBe(true);
    await staff.patch(`/grants/${grant.id}`, {expiresOn: getRelativeDate(-1)});
    expect(await canRead(owner, ship)).toBe(false);
  });

  test('is revoked on the next request, for own attachments too', async () => {
    const ship = await createShip();
    const owner = await createCompanyClient();
    const grant = await createGrant(ship, {companyId: owner.companyId});
    const attachment = await createAttachment(owner, ship);
    await staff.delete(`/grants/${grant.id}`);
    expect(await canRead(owner, ship)).toBe(false);
    expect(await fetchStatus(owner, 'GET', `/attachments/${attachment.id}/file`)).toBe(404);
  });

  test.each(['role', 'companyId'])('to a user ends when their %s changes', async field => {
    const ship = await createShip();
    const owner = await createCompanyClient();
    await createGrant(ship, {userId: owner.userId});
    const newValues = {role: 'manager', companyId: (await createCompany()).id};
    await staff.patch(`/users/${owner.userId}`, {[field]: newValues[field]});
    expect(await listIds(owner, '/ships')).toEqual([]);
  });

  test('cannot name a port state control officer', async () => {
    const [ship, {userId}] = [await createShip(), await createClient({role: 'psc'})];
    const {body} = await fetchResult(staff, 'POST', '/grants', {shipId: ship.id, userId});
    expect(body.fields).toEqual({userId: 'Choose a user who is an owner or a manager'});
  });
});

describe('after a sale', () => {
  async function sellShip() {
    const ship = await createShip();
    const seller = await createCompanyClient([ship]);
    const manager = await createCompanyClient([ship], 'manager');
    await createGrant(ship, {userId: seller.userId});
    await staff.patch(`/ships/${ship.id}`, {
      ownerCompanyId: seller.companyId,
      managerCompanyId: manager.companyId,
    });
    const attachment = await createAttachment(seller, ship);
    const buyer = await createCompanyClient([ship]);
    await staff.patch(`/ships/${ship.id}`, {ownerCompanyId: buyer.companyId});
    return {ship, seller, manager, buyer, attachment};
  }

  test('the seller loses the ship and the manager keeps it', async () => {
    const {ship, seller, manager} = await sellShip();
    expect(await listIds(seller, '/ships')).toEqual([]);
    expect(await canRead(manager, ship)).toBe(true);
  });

  test("only staff see the seller's attachments", async () => {
    const {ship, buyer, attachment} = await sellShip();
    expect(await listIds(buyer, `/ships/${ship.id}/attachments`)).toEqual([]);
    expect(await fetchStatus(buyer, 'GET', `/attachments/${attachment.id}/file`)).toBe(404);
    expect(await listIds(staff, `/ships/${ship.id}/attachments`)).toEqual([attachment.id]);
  });

  test('a seller who becomes the manager keeps the ship', async () => {
    const seller = await createCompanyClient();
    const ship = await createShip({ownerCompanyId: seller.companyId});
    await createGrant(ship, {companyId: seller.companyId});
    await staff.patch(`/ships/${ship.id}`, {
      ownerCompanyId: (await createCompany()).id,
      managerCompanyId: seller.companyId,
    });
    expect(await canRead(seller, ship)).toBe(true);
  });
});

test('flag users follow the current flag', async () => {
  const ship = await createShip({flagCode: 'MT'});
  const malta = await createClient({role: 'flag', flagCode: 'MT'});
  const panama = await createClient({role: 'flag', flagCode: 'PA'});
  expect([await canRead(malta, ship), await canRead(panama, ship)]).toEqual([true, false]);
  await staff.patch(`/ships/${ship.id}`, {flagCode: 'PA'});
  expect([await canRead(malta, ship), await canRead(panama, ship)]).toEqual([false, true]);
});

test('a removed role takes effect on the next request', async () => {
  const owner = await createCompanyClient([await createShip()]);
  await staff.patch(`/users/${owner.userId}`, {role: null});
  expect(await fetchResult(owner, 'GET', '/ships')).toMatchObject({
    status: 403,
    body: {message: 'Account not authorised'},
  });
});

describe("a ship's readers", () => {
  test('are exactly the non-staff users who can read it, each with the reason', async () => {
    const ship = await createShip({flagCode: 'LR'});
    await createCertificate(ship);
    const clients = {
      company: await createCompanyClient([ship]),
      personal: await createCompanyClient([], 'manager'),
      flag: await createClient({role: 'flag', flagCode: 'LR'}),
      inspector: await createInspectorClient(ship),
      expiredGrant: await createCompanyClient(),
      expiredInspector: await createInspectorClient(ship),
      demotedInspector: await createInspectorClient(ship),
      deactivated: await createCompanyClient([ship]),
      otherCompany: await createCompanyClient([await createShip()]),
      otherFlag: await createClient({role: 'flag', flagCode: 'DE'}),
    };
    await createGrant(ship, {userId: clients.personal.userId});
    await createGrant(ship, {userId: clients.expiredGrant.userId, expiresOn: getRelativeDate(-1)});
    await runSql(
      'update inspections set "expiresAt" = now() where "userId" = $1',
      clients.expiredInspector.userId,
    );
    await staff.patch(`/users/${clients.demotedInspector.userId}`, {role: null});
    await staff.patch(`/users/${clients.deactivated.userId}`, {active: false});

    expect(await staff.get(`/ships/${ship.id}/readers`)).toMatchObject({
      items: [
        {userId: clients.company.userId, reason: 'company_grant'},
        {userId: clients.flag.userId, reason: 'flag'},
        {userId: clients.inspector.userId, reason: 'lookup'},
        {userId: clients.personal.userId, reason: 'user_grant'},
      ],
      nextCursor: null,
    });
    const readers = await listItems(staff, `/ships/${ship.id}/readers`);
    for (const [name, client] of Object.entries(clients)) {
      expect(await canRead(client, ship), name).toBe(
        readers.some(({userId}) => userId === client.userId),
      );
    }
  });

  test('are not found for a missing ship', async () => {
    const {body} = await fetchResult(staff, 'GET', `/ships/${randomUUID()}/readers`);
    expect(body.code).toBe('not_found');
  });
});

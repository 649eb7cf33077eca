import {afterAll, beforeAll, expect, test} from 'vitest';

import {TEST_PASSWORD} from '../../../dev/support/backend';
import {createTestDatabase} from '../../../dev/support/databases';
import {HttpClient} from '../../../dev/support/httpClient';
import {extractCode} from '../../../dev/support/mailCatcher';
import {createStaffAccount} from '../../src';
import {openDatabase} from '../../src/database/connection';
import {generateEmail, generateImoNumber} from '../support/factories';
import {startServerProcess} from '../support/processes';
import {countValues, fetchStatus, runInParallel} from '../support/responses';
import {backend, setUpBackend} from '../support/testBackend';
import {connectClient, createDocumentForm, killServer} from './support/servers';

let testDatabase;
let database;
let servers;
/** One staff session, with a client for each server. */
let staffClients;

async function redeemCode(email, code) {
  const body = {email, code, password: TEST_PASSWORD};
  const session = await new HttpClient(servers[0].url).post('/auth/code', body);
  return {...session, clients: servers.map(server => connectClient(server, session))};
}

/** Invites a user through the first server, and signs in there. */
async function inviteUser(fields) {
  const {email} = await staffClients[0].post('/users', {email: generateEmail(), ...fields});
  return redeemCode(email, extractCode(await backend.mailCatcher.takeMail(email)));
}

function registerShip() {
  return staffClients[0].post('/ships', {imoNumber: generateImoNumber(), name: 'Skarven'});
}

setUpBackend();
beforeAll(async () => {
  testDatabase = await createTestDatabase();
  database = openDatabase(testDatabase.url);
  servers = await runInParallel(2, () => startServerProcess({DATABASE_URL: testDatabase.url}));
  const email = generateEmail();
  staffClients = (await redeemCode(email, await createStaffAccount(database, email))).clients;
});
afterAll(async () => {
  await Promise.all(servers.map(killServer));
  await database.destroy();
  await testDatabase.drop();
});

test('two servers started at once on an empty database migrate it in one transaction', async () => {
  const transactionIds = database.selectFrom('kysely_migration').select('xmin');
  expect(new Set((await transactionIds.execute()).map(({xmin}) => xmin)).size).toBe(1);
});

test('a session from one server is refreshed by the other', async () => {
  const {clients, refreshToken, profile} = await inviteUser({role: 'psc'});
  const session = await clients[1].post('/auth/refresh', {refreshToken});
  expect(await connectClient(servers[0], session).get('/me')).toEqual(profile);
});

test('a file uploaded to one server is served by the other', async () => {
  const ship = await registerShip();
  const {id} = await staffClients[0].post(`/ships/${ship.id}/documents`, createDocumentForm());
  expect(await fetchStatus(staffClients[1], 'GET', `/documents/${id}/file`)).toBe(200);
});

test.each([
  ['a sign-out', 401, ({clients}) => clients[0].post('/auth/sign-out')],
  [
    'a deactivation',
    401,
    ({profile}) => staffClients[0].patch(`/users/${profile.id}`, {active: false}),
  ],
  [
    'a removed role',
    403,
    ({profile}) => staffClients[0].patch(`/users/${profile.id}`, {role: null, companyId: null}),
  ],
  ['a revoked grant', 404, (_, grant) => staffClients[0].delete(`/grants/${grant.id}`)],
])(
  "%s on one server gives the other's next request status %i",
  async (_, expected, revokeAccess) => {
    const ship = await registerShip();
    const company = await staffClients[0].post('/companies', {name: ship.imoNumber, kind: 'owner'});
    const owner = await inviteUser({role: 'owner', companyId: company.id});
    const grant = await staffClients[0].post('/grants', {shipId: ship.id, companyId: company.id});
    const path = `/ships/${ship.id}/status`;
    expect(await fetchStatus(owner.clients[1], 'GET', path)).toBe(200);

    await revokeAccess(owner, grant);
    expect(await fetchStatus(owner.clients[1], 'GET', path)).toBe(expected);
  },
);

/** Sends the same request `count` times to each server, and counts the statuses. */
async function countStatuses(clients, count, ...request) {
  const statuses = [];
  for (let index = 0; index < count; index++) {
    statuses.push(...(await Promise.all(clients.map(client => fetchStatus(client, ...request)))));
  }
  return countValues(statuses);
}

test('the servers share the limit on failed sign-ins', async () => {
  const {clients, profile} = await inviteUser({role: 'psc'});
  const body = {email: profile.email, password: 'incorrect password'};
  expect(await countStatuses(clients, 7, 'POST', '/auth/sign-in', body)).toEqual({401: 10, 429: 4});
});

test('the servers share the limit on lookups', async () => {
  const {clients} = await inviteUser({role: 'psc'});
  const path = `/ships/lookup?imo=${generateImoNumber()}`;
  expect(await countStatuses(clients, 52, 'GET', path)).toEqual({404: 100, 429: 4});
});

import type {Session, ShipStatus} from '@keelmark/core';
import {afterEach, beforeEach, expect, test, vi} from 'vitest';

import {buildCertificate} from '../fakeApi/seed/builders';
import {SEED_EMAILS, SEED_IDS} from '../fakeApi/seed/seedConstants';
import {startFakeApi, type FakeApi} from '../fakeApi/startFakeApi';
import type {SignedInClient} from '../support/backend';
import {HttpClient} from '../support/httpClient';
import {readError, signIn} from './apiAssertions';

let api: FakeApi;
let owner: SignedInClient;

beforeEach(async () => {
  api = await startFakeApi();
  owner = await signIn(api.url, SEED_EMAILS.owner);
});
afterEach(() => api.stop());

const refreshSession = () =>
  owner.post<Session>('/auth/refresh', {refreshToken: owner.session.refreshToken});

test('delayMs holds a response back while a later request completes', async () => {
  api.switches.delayMs = 60_000;
  owner.get('/ships').catch(() => undefined);
  await vi.waitUntil(() => api.requests.some(({path}) => path === '/ships'), 10_000);
  api.switches.delayMs = 0;
  await owner.get('/me');
  expect(api.requests.slice(1)).toMatchObject([
    {path: '/ships', status: null},
    {path: '/me', status: 200},
  ]);
});

test('isNetworkDown closes the connection without a response', async () => {
  api.switches.isNetworkDown = true;
  await expect(owner.send('GET', '/ships')).rejects.toThrow('fetch failed');
});

test('a forced 401 refuses the access token and the refresh token', async () => {
  api.switches.forcedStatus = 401;
  expect((await readError(owner.send('GET', '/ships'))).code).toBe('unauthenticated');
  await expect(refreshSession()).rejects.toThrow('401');
});

test('a forced 403 refuses only the routes that need a role', async () => {
  api.switches.forcedStatus = 403;
  expect((await readError(owner.send('GET', '/ships'))).code).toBe('forbidden');
  expect((await owner.send('GET', '/me')).status).toBe(200);
});

test('pathPattern limits a fault to the matching paths', async () => {
  Object.assign(api.switches, {forcedStatus: 403, pathPattern: /^\/fleet/});
  expect((await owner.send('GET', '/fleet/due')).status).toBe(403);
  expect((await owner.send('GET', '/ships')).status).toBe(200);
});

test('a refresh replaces an expired access token', async () => {
  api.switches.expireAccessTokens();
  expect((await owner.send('GET', '/ships')).status).toBe(401);
  const {accessToken} = await refreshSession();
  expect((await new HttpClient(api.url, accessToken).send('GET', '/ships')).status).toBe(200);
});

test.each([
  {draft: false, isRevised: true},
  {draft: true, isRevised: false},
])(
  'adding a row with draft=$draft changes the revision: $isRevised',
  async ({draft, isRevised}) => {
    const shipId = SEED_IDS.albatross;
    const fetchRevision = async () =>
      (await owner.get<ShipStatus>(`/ships/${shipId}/status`)).revision;
    const previousRevision = await fetchRevision();
    api.tables.certificates.push(buildCertificate({shipId, title: 'Added', draft}));
    expect((await fetchRevision()) !== previousRevision).toBe(isRevised);
  },
);

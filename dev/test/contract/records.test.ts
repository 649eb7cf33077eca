import {
  createPageSchema,
  fleetDeadlineSchema,
  fleetShipSchema,
  INSPECTION_ACCESS_HOURS,
  shipStatusSchema,
  visitSchema,
} from '@keelmark/core';
import {expect, test} from 'vitest';

import {getRelativeDate} from '../../fakeApi/seed/builders';
import {SAMPLE_PDF} from '../../fakeApi/seed/samplePdf';
import {SEED_IDS} from '../../fakeApi/seed/seedConstants';
import {fetchItems, parseExactly, readError} from '../apiAssertions';
import {describeContract} from './implementations';

describeContract('records', api => {
  test.each([
    ['owner', ['Albatross', 'Bittern', 'Curlew']],
    ['manager', ['Albatross']],
    ['flag', ['Albatross', 'Dunlin']],
    ['staff', ['Albatross', 'Bittern', 'Curlew', 'Dunlin']],
    ['noGrants', []],
  ] as const)('the fleet of %s is %j', async (user, expectedNames) => {
    const ships = await fetchItems(await api.signIn(user), '/ships', fleetShipSchema);
    expect(ships.map(ship => ship.name)).toEqual(expectedNames);
  });

  test('a user with no role is forbidden', async () => {
    const client = await api.signIn('noRole');
    expect((await readError(client.send('GET', '/ships'))).code).toBe('forbidden');
  });

  test('a ship without a grant is not found', async () => {
    const owner = await api.signIn('owner');
    const error = await readError(owner.send('GET', `/ships/${SEED_IDS.dunlin}/status`));
    expect(error.code).toBe('not_found');
  });

  test('a cursor continues the list', async () => {
    const owner = await api.signIn('owner');
    const {nextCursor} = parseExactly(
      createPageSchema(fleetShipSchema),
      await owner.get('/ships?limit=2'),
    );
    expect(await owner.get(`/ships?limit=2&cursor=${nextCursor}`)).toMatchObject({
      items: [{name: 'Curlew'}],
      nextCursor: null,
    });
  });

  test.each([
    ['overdue', ['Safety Radio Certificate']],
    ['in_window', ['Intermediate survey']],
    ['due_soon', ['R-02: Renew the wasted air pipe heads.']],
    ['ok', ['Continuous machinery survey', 'Bottom survey', 'Certificate of Class']],
  ])('the due list filters by the state %s', async (state, expectedTitles) => {
    const path = `/fleet/due?state=${state}&today=${getRelativeDate(0)}`;
    const deadlines = await fetchItems(await api.signIn('owner'), path, fleetDeadlineSchema);
    expect(deadlines.map(deadline => deadline.title)).toEqual(expectedTitles);
  });

  test.each([
    ['owner', ['Rotterdam', 'Singapore']],
    ['staff', ['Hamburg', 'Rotterdam', 'Singapore']],
  ] as const)('%s sees the visits at %j', async (user, expectedPorts) => {
    const visits = await fetchItems(
      await api.signIn(user),
      `/ships/${SEED_IDS.albatross}/surveys`,
      visitSchema,
    );
    expect(visits.map(visit => visit.port)).toEqual(expectedPorts);
  });

  test('a lookup opens the ship to the officer', async () => {
    const officer = await api.signIn('psc');
    const statusPath = `/ships/${SEED_IDS.albatross}/status`;
    expect((await officer.send('GET', statusPath)).status).toBe(404);
    const status = parseExactly(
      shipStatusSchema,
      await officer.get('/ships/lookup?imo=IMO+9074729'),
    );
    expect(await officer.get(statusPath)).toEqual(status);
  });

  test('a lookup lists the ship as an inspection with an expiry', async () => {
    const officer = await api.signIn('psc');
    await officer.get('/ships/lookup?imo=9574195');
    const [ship] = await fetchItems(officer, '/ships?q=Dunlin', fleetShipSchema);
    const remainingMs = Date.parse(ship?.inspection?.expiresAt ?? '') - Date.now();
    expect(remainingMs / 3_600_000).toBeCloseTo(INSPECTION_ACCESS_HOURS, 1);
  });

  test('an unchanged response answers 304 to its ETag', async () => {
    const owner = await api.signIn('owner');
    const etag = (await owner.send('GET', '/ships')).headers.get('etag') ?? '';
    const response = await owner.send('GET', '/ships', undefined, {'if-none-match': etag});
    expect(response.status).toBe(304);
  });

  test("another caller's ETag does not match", async () => {
    const [owner, manager] = await Promise.all([api.signIn('owner'), api.signIn('manager')]);
    const etag = (await owner.send('GET', '/ships')).headers.get('etag') ?? '';
    const response = await manager.send('GET', '/ships', undefined, {'if-none-match': etag});
    expect(response.status).toBe(200);
  });

  test('a document file has its bytes, type and length', async () => {
    const owner = await api.signIn('owner');
    const response = await owner.send('GET', `/documents/${SEED_IDS.certificateCopy}/file`);
    expect(response.headers.get('content-type')).toBe('application/pdf');
    expect(response.headers.get('content-length')).toBe(String(SAMPLE_PDF.length));
    expect(Buffer.from(await response.arrayBuffer())).toEqual(SAMPLE_PDF);
  });

  test('the file of a draft document is not found', async () => {
    const owner = await api.signIn('owner');
    const error = await readError(owner.send('GET', `/documents/${SEED_IDS.draftReport}/file`));
    expect(error.code).toBe('not_found');
  });
});

import {addCalendarDays, DUE_STATES, matchesDueState} from '@keelmark/core';
import {beforeAll, describe, expect, test} from 'vitest';

import {
  createCompanyClient,
  createContinuousItem,
  createRecommendation,
  createShip,
  createSurvey,
  createVisit,
} from './support/factories';
import {fetchResult, listIds, listItems} from './support/responses';
import {setUpBackend, staff} from './support/testBackend';

const DUE_DATE = '2027-06-15';

let ships;

setUpBackend();
beforeAll(async () => {
  ships = await Promise.all(
    ['Åland', 'ÅLAND', 'åland', '100% Sea_Star'].map(name => createShip({name})),
  );
  for (const ship of ships) {
    const survey = await createSurvey(ship, {dueDate: DUE_DATE});
    await createContinuousItem(survey, {dueDate: DUE_DATE});
    await createSurvey(ship, {
      dueDate: DUE_DATE,
      windowStart: '2027-06-05',
      windowEnd: '2027-06-20',
    });
    await createSurvey(ship, {
      dueDate: DUE_DATE,
      windowStart: '2027-05-01',
      windowEnd: '2027-05-06',
    });
    await createRecommendation(ship, {dueDate: '2027-01-01'});
    await createRecommendation(ship, {dueDate: null});
    await createRecommendation(ship, {kind: 'memorandum'});
    await createRecommendation(ship, {status: 'cleared'});
    await createVisit(ship);
  }
  await createCompanyClient(ships);
  await createCompanyClient(ships);
});

test.each([
  ['/ships', 4],
  ['/fleet/due', 20],
  ['/fleet/recommendations', 8],
  ['/surveys/drafts', 4],
  ['/grants', 8],
  ['/companies', 2],
  ['/users', 3],
])('paging %s through ties returns each of its %i rows once', async (path, rowCount) => {
  const pages = [await staff.get(`${path}?limit=1`)];
  while (pages.at(-1).nextCursor) {
    pages.push(await staff.get(`${path}?limit=1&cursor=${pages.at(-1).nextCursor}`));
  }
  expect(pages).toHaveLength(rowCount);
  expect(pages.flatMap(({items}) => items)).toEqual(await listItems(staff, path));
});

test.each([
  ['limit=1001', 'limit'],
  ['limit=0', 'limit'],
  ['cursor=garbage', 'cursor'],
  [`cursor=${Buffer.from('["a","b","c"]').toString('base64url')}`, 'cursor'],
  ['state=overdue', 'today'],
  ['today=2027-02-30', 'today'],
])('the query %s has an error in %s', async (query, field) => {
  const {status, body} = await fetchResult(staff, 'GET', `/fleet/due?${query}`);
  expect([status, Object.keys(body.fields)]).toEqual([400, [field]]);
});

describe('search', () => {
  const searchShips = text => listIds(staff, `/ships?q=${encodeURIComponent(text)}`);

  test('matches a part of the name in any case', async () => {
    expect(await searchShips('LaNd')).toHaveLength(3);
  });

  test.each(['sjovik aegir', 'SJØVIK'])('ignores the diacritics of a name for "%s"', async text => {
    const {id} = await staff.post('/companies', {
      name: `Sjøvik Ægir ${text.length}`,
      kind: 'owner',
    });

    expect(await listIds(staff, `/companies?q=${encodeURIComponent(text)}`)).toContain(id);
  });

  test('matches an ID number with its prefix', async () => {
    expect(await searchShips(`IMO ${ships[1].imoNumber}`)).toEqual([ships[1].id]);
  });

  test("finds a draft visit by its ship's name or ID number", async () => {
    for (const text of ['sea_star', ships[3].imoNumber]) {
      expect(await listItems(staff, `/surveys/drafts?q=${text}`)).toMatchObject([
        {shipId: ships[3].id},
      ]);
    }
  });

  test.each(['shipName', 'companyName'])('finds grants by %s', async field => {
    const grants = await listItems(staff, '/grants');
    const text = grants[0][field];
    expect(await listItems(staff, `/grants?q=${encodeURIComponent(text)}`)).toEqual(
      grants.filter(grant => grant[field] === text),
    );
  });

  test.each(['%', '_'])('treats %s literally', async text => {
    expect(await searchShips(text)).toEqual([ships[3].id]);
  });
});

describe('the due table', () => {
  test.each(DUE_STATES)("filters by %s exactly as core's rule does", async state => {
    const deadlines = await listItems(staff, '/fleet/due');
    // Both sides of every window end, of the 30-day threshold and of the due date.
    for (const dayOffset of [-46, -45, -40, -39, -31, -30, -11, -10, 0, 1, 5, 6]) {
      const today = addCalendarDays(DUE_DATE, dayOffset);
      expect(await listItems(staff, `/fleet/due?state=${state}&today=${today}`), today).toEqual(
        deadlines.filter(deadline => matchesDueState(deadline, state, today)),
      );
    }
  });

  test('filters by ship and sorts by date', async () => {
    const {id: shipId, name: shipName} = ships[3];
    expect(await listItems(staff, `/fleet/due?shipId=${shipId}`)).toMatchObject(
      ['2027-01-01', ...Array(4).fill(DUE_DATE)].map(dueDate => ({shipId, shipName, dueDate})),
    );
  });

  test('starts on the date given as from', async () => {
    expect(await listItems(staff, `/fleet/due?from=${DUE_DATE}`)).toHaveLength(16);
  });

  test('ends on the date given as to', async () => {
    expect(await listItems(staff, '/fleet/due?to=2027-01-01')).toHaveLength(4);
  });
});

test('open recommendations list the undated ones last', async () => {
  const recommendations = await listItems(staff, '/fleet/recommendations');
  expect(recommendations.map(({dueDate}) => dueDate)).toEqual([
    ...Array(4).fill('2027-01-01'),
    ...Array(4).fill(null),
  ]);
});

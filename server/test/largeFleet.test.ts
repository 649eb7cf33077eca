import {addCalendarDays} from '@keelmark/core';
import {beforeAll, describe, expect, test} from 'vitest';

import {MAX_SORTED_FLEET_SIZE} from '../src/fleet/deadlineQueries';
import {createCompanyClient, createGrant, createShip, createSurvey} from './support/factories';
import {listItems, runInParallel} from './support/responses';
import {setUpBackend, staff} from './support/testBackend';

let ships;
let foreignShip;

setUpBackend();
beforeAll(async () => {
  [foreignShip, ...ships] = await runInParallel(MAX_SORTED_FLEET_SIZE + 2, () => createShip());
  for (const ship of [foreignShip, ...ships.slice(0, 4), ships.at(-1)]) {
    for (const dayCount of [-1, 10, 100]) {
      await createSurvey(ship, {dueDate: addCalendarDays('2027-06-15', dayCount)});
    }
  }
});

async function listAllPages(client, path) {
  const pages = [await client.get(`${path}&limit=4`)];
  while (pages.at(-1).nextCursor) {
    pages.push(await client.get(`${path}&limit=4&cursor=${pages.at(-1).nextCursor}`));
  }
  return pages.flatMap(({items}) => items);
}

describe.each([3, MAX_SORTED_FLEET_SIZE + 1])('a manager of %i ships', shipCount => {
  let manager;
  let shipIds;

  beforeAll(async () => {
    shipIds = ships.slice(0, shipCount).map(({id}) => id);
    manager = await createCompanyClient(ships.slice(0, shipCount), 'manager');
    // A second grant for one ship must not repeat its deadlines.
    await createGrant(ships[0], {userId: manager.userId});
  });

  test.each([
    '',
    'from=2027-06-15',
    'today=2027-06-15&state=overdue,due_soon',
    'today=2027-06-15&state=overdue,ok',
  ])("pages through their part of staff's /fleet/due?%s", async query => {
    const deadlines = await listItems(staff, `/fleet/due?${query}`);
    const expected = deadlines.filter(({shipId}) => shipIds.includes(shipId));
    expect(expected.length).toBeGreaterThan(4);
    expect(await listAllPages(manager, `/fleet/due?${query}`)).toEqual(expected);
  });

  test("gets no deadlines by filtering for another company's ship", async () => {
    expect(await listItems(manager, `/fleet/due?shipId=${foreignShip.id}`)).toEqual([]);
  });
});

import {createFleetQuery, createUpcomingDeadlinesQuery} from '@domain/fleet/fleetApi';

import {buildCertificate, getRelativeDate} from '../../dev/fakeApi/seed/builders';
import {SEED_IDS} from '../../dev/fakeApi/seed/seedConstants';
import {
  api,
  delayNextResponse,
  listRequests,
  openSession,
  setUpTestContext,
} from '../test/support/testContext';
import {listItems} from './resourceCache';

let account;

setUpTestContext();

beforeEach(async () => {
  ({account} = await openSession());
});

/** Resolves when the fetch has ended, whether or not it succeeded. */
function runQuery(query) {
  return account.queryClient.prefetchQuery({...query, staleTime: 0});
}

function listStoredItems({queryKey}) {
  return listItems(account.storage.read(queryKey).content);
}

test('an unchanged list is revalidated with its ETag', async () => {
  await runQuery(createFleetQuery(account));
  await runQuery(createFleetQuery(account));

  expect(listRequests('/ships').map(({status}) => status)).toEqual([200, 304]);
});

test('a failed fetch keeps the stored list', async () => {
  const query = createFleetQuery(account);
  await runQuery(query);

  api.switches.isNetworkDown = true;
  await runQuery(query);

  expect(listStoredItems(query)).toHaveLength(3);
});

test('the late response of a cancelled fetch does not replace a newer list', async () => {
  const query = createFleetQuery(account);
  const staleResponse = delayNextResponse();
  void runQuery(query);
  await staleResponse.arrival;
  api.tables.ships[0].name = 'Avocet';
  await account.queryClient.cancelQueries(query);
  await runQuery(query);

  await staleResponse.deliver();

  expect(listStoredItems(query)[0].name).toBe('Avocet');
});

test('a list with a page limit keeps its stored pages when a later page fails', async () => {
  api.tables.certificates = Array.from({length: 2200}, () =>
    buildCertificate({shipId: SEED_IDS.curlew, title: 'Permit', expiryDate: getRelativeDate(90)}),
  );
  const query = createUpcomingDeadlinesQuery(account, getRelativeDate(0));
  await runQuery(query);

  const firstPage = delayNextResponse();
  const refetch = runQuery(query);
  await firstPage.arrival;
  api.switches.isNetworkDown = true;
  await firstPage.deliver();
  await refetch;

  expect(listStoredItems(query).length).toBe(2100);
});

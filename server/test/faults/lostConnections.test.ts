import {sql} from 'kysely';
import {afterAll, afterEach, beforeAll, beforeEach, expect, test, vi} from 'vitest';

import {createTestDatabase} from '../../../dev/support/databases';
import {openDatabase, REQUEST_POOL} from '../../src/database/connection';
import {isDatabaseUnavailable} from '../../src/database/databaseErrors';
import {startDatabaseProxy} from './support/databaseProxy';

const APP_TIMEOUT_MS = 20_000;

let testDatabase;
let proxy;
let database;

beforeAll(async () => {
  testDatabase = await createTestDatabase();
});
beforeEach(async () => {
  proxy = await startDatabaseProxy(testDatabase.url);
  // With one connection, a later query succeeds only if the lost one has left the pool.
  database = openDatabase(proxy.url, {...REQUEST_POOL, size: 1});
});
afterEach(async () => {
  vi.useRealTimers();
  proxy.cutConnections();
  proxy.stop();
  await database.destroy();
});
afterAll(() => testDatabase.drop());

/** Sends a query that gets no reply, and advances the clock to just before the app's timeout. */
async function runStalledQuery(connection) {
  proxy.stallConnections();
  vi.useFakeTimers({toFake: ['setTimeout', 'clearTimeout']});
  const result = sql`select`.execute(connection);
  await Promise.allSettled([result, vi.advanceTimersByTimeAsync(APP_TIMEOUT_MS - 1)]);
  vi.useRealTimers();
  return result;
}

test.each(['connection', 'transaction'])(
  'a %s that gets no reply fails as unavailable and is replaced',
  async scope => {
    await expect(database[scope]().execute(runStalledQuery)).rejects.toSatisfy(
      isDatabaseUnavailable,
    );
    expect((await sql`select 1 as value`.execute(database)).rows).toEqual([{value: 1}]);
  },
);

test("PostgreSQL has timeouts that release a lost connection's locks", async () => {
  const {rows} = await sql`
    select current_setting('statement_timeout') as statement,
      current_setting('idle_in_transaction_session_timeout') as transaction
  `.execute(database);
  expect(rows).toEqual([{statement: '15s', transaction: '1min'}]);
});

test('options in the URL do not change the time zone of a connection', async () => {
  const url = new URL(testDatabase.url);
  url.searchParams.set('options', '-c timezone=Asia/Kolkata');
  const otherDatabase = openDatabase(url.href);
  const {rows} = await sql`select timestamptz '2030-01-31 08:00Z' as time`
    .execute(otherDatabase)
    .finally(() => otherDatabase.destroy());
  expect(rows).toEqual([{time: '2030-01-31T08:00:00+00:00'}]);
});

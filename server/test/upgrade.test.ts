import {Migrator, sql} from 'kysely';
import {afterAll, beforeAll, expect, test} from 'vitest';

import {startBackend} from '../../dev/support/backend';
import {createTestDatabase} from '../../dev/support/databases';
import {HttpClient} from '../../dev/support/httpClient';
import {runLongTask} from '../src/database/connection';
import {MIGRATIONS} from '../src/database/migrate';
import {ENTITIES} from '../src/records/entities';
import {createAttachment, createCompanyClient} from './support/factories';
import {createDraftRecords, createPublishedRecords} from './support/scenarios';
import {backend, runSql, setUpBackend, staff} from './support/testBackend';

/** The migrations of release 0.1.0. */
const RELEASED_MIGRATIONS = Object.entries(MIGRATIONS).slice(0, 5);

/** In the order of their foreign keys. Stored statuses and deadlines are left for the upgrade. */
const COPIED_TABLES = [
  ...new Set(['companies', 'ships', 'visits', ...Object.values(ENTITIES).map(({table}) => table)]),
  ...['sessions', 'access_tokens', 'audit_log', 'fleet_ships'],
];

let releasedDatabase;
let upgradedBackend;
let ship;
let owner;

async function createReleasedSchema(database) {
  const migrations = RELEASED_MIGRATIONS.map(([name, statements]) => [
    name,
    {up: transaction => sql.raw(statements).execute(transaction)},
  ]);
  const provider = {getMigrations: async () => Object.fromEntries(migrations)};
  await new Migrator({db: database, provider}).migrateToLatest();
}

/** Copies the test backend's rows, without the columns that `database` lacks. */
async function copyRows(database) {
  for (const name of COPIED_TABLES) {
    const table = sql.table(name);
    const rowsJson = JSON.stringify(await runSql(`select * from ${name}`));
    await sql`
      insert into ${table} overriding system value
      select * from json_populate_recordset(null::${table}, ${rowsJson})
    `.execute(database);
  }
}

setUpBackend();
beforeAll(async () => {
  const records = await createPublishedRecords();
  await createDraftRecords(records);
  ship = records.ship;
  owner = await createCompanyClient([ship]);
  await createAttachment(owner, ship);

  releasedDatabase = await createTestDatabase();
  await runLongTask(releasedDatabase.url, async database => {
    await createReleasedSchema(database);
    await copyRows(database);
  });
  upgradedBackend = await startBackend({
    databaseUrl: releasedDatabase.url,
    filesDirectory: backend.settings.FILES_DIR,
  });
});
afterAll(async () => {
  await upgradedBackend.stop();
  await releasedDatabase.drop();
});

function fetchUpgraded({accessToken}, path) {
  return new HttpClient(upgradedBackend.server.url, accessToken).get(path);
}

test.each([
  '/ships',
  '/fleet/due',
  '/ships/:id/status',
  '/ships/:id/surveys',
  '/ships/:id/checklists',
  '/ships/:id/documents',
  '/ships/:id/attachments',
])('an upgraded database answers %s as a new one with the same records does', async route => {
  const path = route.replace(':id', ship.id);
  expect(await fetchUpgraded(owner, path)).toEqual(await owner.get(path));
  expect(await fetchUpgraded(staff, path)).toEqual(await staff.get(path));
});

test('an upgraded database keeps its audit log', async () => {
  expect(await fetchUpgraded(staff, '/audit')).toEqual(await staff.get('/audit'));
});

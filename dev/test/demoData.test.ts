import {randomBytes} from 'node:crypto';
import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {afterEach, beforeEach, expect, test, vi} from 'vitest';

import {prepareDemoData} from '../runner/demoData';
import {dropDatabase, ensureDatabase, runOnServer} from '../support/databases';

let options: Parameters<typeof prepareDemoData>[0];

/** The test's database, then its archived copies. */
async function listDatabases() {
  const {rows} = await runOnServer(client =>
    client.query<{datname: string}>(
      'select datname from pg_database where starts_with(datname, $1) order by datname',
      [options.databaseName],
    ),
  );
  return rows.map(row => row.datname);
}

beforeEach(async () => {
  options = {
    databaseName: `keelmark_test_${randomBytes(6).toString('hex')}`,
    dataDirectory: await mkdtemp(path.join(tmpdir(), 'keelmark-data-')),
    load: vi.fn(),
    log: vi.fn(),
  };
});

afterEach(async () => {
  await Promise.all((await listDatabases()).map(dropDatabase));
  await rm(options.dataDirectory, {recursive: true, force: true});
});

test('a run from another clone reuses the database and its files', async () => {
  const location = await prepareDemoData(options);
  const dataDirectory = path.join(options.dataDirectory, 'other-clone');
  expect(await prepareDemoData({...options, dataDirectory})).toEqual(location);
  expect(options.load).toHaveBeenCalledOnce();
});

test('concurrent runs load once', async () => {
  await Promise.all([prepareDemoData(options), prepareDemoData(options)]);
  expect(options.load).toHaveBeenCalledOnce();
});

test('an interrupted load is discarded and repeated', async () => {
  const load = () => Promise.reject(new Error('interrupted'));
  await expect(prepareDemoData({...options, load})).rejects.toThrow('interrupted');
  await prepareDemoData(options);
  expect(options.load).toHaveBeenCalledOnce();
  expect(await listDatabases()).toEqual([options.databaseName]);
});

test('a database that has lost its files is archived under a name that is logged', async () => {
  await prepareDemoData(options);
  await rm(options.dataDirectory, {recursive: true});
  await prepareDemoData(options);
  const [, archiveName] = await listDatabases();
  expect(options.load).toHaveBeenCalledTimes(2);
  expect(options.log).toHaveBeenCalledWith(expect.stringContaining(`kept as ${archiveName}`));
});

test('a database of unknown origin is archived, not dropped', async () => {
  await ensureDatabase(options.databaseName);
  await prepareDemoData(options);
  expect(await listDatabases()).toHaveLength(2);
});

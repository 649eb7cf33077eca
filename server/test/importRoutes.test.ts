import {randomUUID} from 'node:crypto';
import {writeFile} from 'node:fs/promises';
import path from 'node:path';
import {IMPORT_FIELDS, IMPORT_KINDS, MAX_IMPORT_BYTES} from '@keelmark/core';
import {sql} from 'kysely';
import {describe, expect, it, vi} from 'vitest';

import {createFormData} from '../../dev/support/httpClient';
import {generateImoNumber} from './support/factories';
import {runProcess} from './support/processes';
import {fetchResult, fetchStatus, listIds, runInParallel} from './support/responses';
import {backend, runSql, setUpBackend, staff} from './support/testBackend';

setUpBackend();

function createShipsCsv(imoNumbers) {
  return ['IMO,Name', ...imoNumbers.map(imoNumber => `${imoNumber},Aurora`)].join('\n');
}

function postFile(content, fields = {}, route = '/imports') {
  const form = createFormData({kind: 'ships', ...fields}, content && Buffer.from(content));
  return fetchResult(staff, 'POST', route, form);
}

describe('POST /imports', () => {
  it('imports the good rows with a mapping and fixed values, and lists the others', async () => {
    const imoNumber = generateImoNumber();
    const {status, body} = await postFile(`Nummer,Name\n${imoNumber},Aurora\n1234568,Borealis`, {
      mapping: '{"imoNumber": "Nummer"}',
      fixed: '{"buildYear": 2001}',
    });
    expect(status).toBe(200);
    expect(body).toMatchObject({
      columns: {imoNumber: 'Nummer', name: 'Name'},
      created: 1,
      rejected: [{row: 3, column: 'Nummer', message: '"1234568" is an invalid ID number'}],
    });
    const [shipId] = await listIds(staff, `/ships?q=${imoNumber}`);
    expect(await staff.get(`/ships/${shipId}`)).toMatchObject({buildYear: 2001});
  });

  it.each([
    ['file', undefined, {}],
    ['kind', 'IMO,Name', {kind: 'boats'}],
    ['mapping', 'IMO,Name', {mapping: '{'}],
    ['dryRun', 'IMO,Name', {dryRun: 'perhaps'}],
    ['dateOrder', 'IMO,Class entry date\n9074729,01/02/2020', {}],
  ])('answers 400 and names %s', async (field, content, fields) => {
    const {status, body} = await postFile(content, fields);
    expect([status, Object.keys(body.fields)]).toEqual([400, [field]]);
  });

  it('rejects a row with a NUL byte', async () => {
    const {body} = await postFile(`IMO,Name\n${generateImoNumber()},A\0B`);
    expect(body.rejected).toMatchObject([{row: 2, column: 'Name'}]);
  });

  it('refuses a file over the size limit', async () => {
    expect((await postFile(Buffer.alloc(MAX_IMPORT_BYTES + 1))).status).toBe(413);
  });

  it('runs simultaneous imports one after the other', async () => {
    const csv = createShipsCsv(Array.from({length: 500}, generateImoNumber));
    const replies = await runInParallel(2, () => postFile(csv));
    expect(replies.map(({body}) => [body.created, body.unchanged]).sort()).toEqual([
      [0, 500],
      [500, 0],
    ]);
  });
});

describe('an import that is blocked in its second batch', () => {
  /** Runs `task` while an uncommitted ship with the file's last ID number blocks the import. */
  async function runWhileBlocked(task) {
    const imoNumbers = Array.from({length: 2001}, generateImoNumber);
    const progressId = randomUUID();
    const progressPath = `/imports/progress?progressId=${progressId}`;
    const blocker = await backend.server.services.database.startTransaction().execute();
    await sql`insert into ships ("imoNumber", name) values (${imoNumbers.at(-1)}, 'A')`.execute(
      blocker,
    );
    const reply = postFile(createShipsCsv(imoNumbers), {progressId});
    try {
      const progress = await vi.waitFor(() => staff.get(progressPath), {timeout: 50_000});
      await task({progress, firstShipPath: `/ships?q=${imoNumbers[0]}`});
    } finally {
      await blocker.rollback().execute();
    }
    return {reply: await reply, progressPath, firstShipPath: `/ships?q=${imoNumbers[0]}`};
  }

  it('reports its progress until it ends', async () => {
    const {progressPath} = await runWhileBlocked(({progress}) =>
      expect(progress).toEqual({processedRowCount: 2000, rowCount: 2001}),
    );
    expect(await fetchStatus(staff, 'GET', progressPath)).toBe(404);
  });

  it('shows readers none of its rows until it ends', async () => {
    const {firstShipPath} = await runWhileBlocked(async ({firstShipPath}) =>
      expect(await listIds(staff, firstShipPath)).toEqual([]),
    );
    expect(await listIds(staff, firstShipPath)).toHaveLength(1);
  });

  it('saves nothing when its database connection is cut', async () => {
    const {reply, firstShipPath} = await runWhileBlocked(() =>
      runSql(`
        select pg_terminate_backend(pid) from pg_locks join pg_stat_activity using (pid)
        where locktype = 'advisory' and datname = current_database()`),
    );
    expect(reply.status).toBe(503);
    expect(await listIds(staff, firstShipPath)).toEqual([]);
  });
});

it.each(IMPORT_KINDS)('maps every column of the %s template', async kind => {
  const template = await fetchResult(staff, 'GET', `/imports/template.csv?kind=${kind}`);
  const {body} = await postFile(template.body, {kind}, '/imports/columns');
  expect(Object.entries(body.columns)).toEqual(
    IMPORT_FIELDS[kind].map(({name, heading}) => [name, heading]),
  );
});

describe('the import command', () => {
  async function runCommand(imoNumbers, ...options) {
    const filePath = path.join(backend.settings.FILES_DIR, `${randomUUID()}.csv`);
    await writeFile(filePath, createShipsCsv(imoNumbers));
    return runProcess('import', ['ships', filePath, ...options]);
  }

  it('saves nothing with --dry-run', async () => {
    const imoNumber = generateImoNumber();
    expect(await runCommand([imoNumber], '--dry-run')).toMatchObject({
      exitCode: 0,
      stdout: expect.stringContaining('Dry run, nothing saved: 1 created'),
    });
    expect(await listIds(staff, `/ships?q=${imoNumber}`)).toEqual([]);
  });

  it('saves the good rows and lists the rejected ones', async () => {
    const imoNumber = generateImoNumber();
    expect(await runCommand([imoNumber, '1234568'])).toMatchObject({
      exitCode: 0,
      stdout: expect.stringContaining('Row 3, IMO: "1234568" is an invalid ID number'),
    });
    expect(await listIds(staff, `/ships?q=${imoNumber}`)).toHaveLength(1);
  });

  it('prints its usage for an unknown kind', async () => {
    expect(await runProcess('import', ['boats', 'boats.csv'])).toMatchObject({
      exitCode: 1,
      stderr: expect.stringContaining('Usage: npm run import'),
    });
  });
});

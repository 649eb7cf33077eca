import {rename, rm, writeFile} from 'node:fs/promises';
import {afterAll, beforeAll, beforeEach, describe, expect, onTestFinished, test} from 'vitest';

import {createFormData} from '../../../dev/support/httpClient';
import {extractCode, startMailCatcher} from '../../../dev/support/mailCatcher';
import {createDocument, createShip, generateEmail, generatePdf} from '../support/factories';
import {startServerProcess} from '../support/processes';
import {fetchResult, fetchStatus, listIds} from '../support/responses';
import {anonymous, backend, runSql, setUpBackend, staff} from '../support/testBackend';
import {startDatabaseProxy} from './support/databaseProxy';
import {
  connectClient,
  createDocumentForm,
  killServer,
  lockShip,
  startUpload,
  waitForBlockedBackend,
  waitUntil,
} from './support/servers';

let proxy;
let server;
let client;
let ship;

setUpBackend();
beforeAll(async () => {
  // Only the server under test delivers mail, and only while a test runs an SMTP server.
  await backend.server.services.mailQueue.stop();
  await backend.mailCatcher.stop();
  proxy = await startDatabaseProxy(backend.settings.DATABASE_URL);
  server = await startServerProcess({DATABASE_URL: proxy.url});
  client = connectClient(server);
});
beforeEach(async () => {
  ship = await createShip();
});
afterAll(async () => {
  await killServer(server);
  proxy.stop();
});

function describeOutage(subject) {
  return {status: 503, body: {code: 'unavailable', message: expect.stringContaining(subject)}};
}

async function startSmtpServer(onMail?) {
  const port = Number(new URL(backend.settings.SMTP_URL).port);
  const mailCatcher = await startMailCatcher({port, onMail});
  onTestFinished(() => mailCatcher.stop());
  return mailCatcher;
}

/** Resolves once the server logs `text` after this call. */
function waitForLog(text) {
  const startIndex = server.logLines.length;
  return waitUntil(() => server.logLines.slice(startIndex).some(line => line.includes(text)));
}

describe('a database outage', () => {
  async function restoreDatabase() {
    proxy.restoreConnections();
    await waitUntil(async () => (await fetchStatus(client, 'GET', '/me')) === 200);
  }

  test.each([
    ['a read', 200, () => ['GET', `/ships/${ship.id}/status`]],
    ['a write', 200, () => ['PATCH', `/ships/${ship.id}`, {name: 'Renamed'}]],
    ['an upload', 201, () => ['POST', `/ships/${ship.id}/documents`, createDocumentForm()]],
    ['a refresh', 200, () => ['POST', '/auth/refresh', {refreshToken: staff.session.refreshToken}]],
  ])('fails %s with 503 until it ends', async (_, expected, createRequest) => {
    proxy.cutConnections();
    expect(await fetchResult(client, ...createRequest())).toMatchObject(describeOutage('database'));
    await restoreDatabase();
    expect(await fetchStatus(client, ...createRequest())).toBe(expected);
  });

  const createUpdate = () => ['PATCH', `/ships/${ship.id}`, {name: 'Renamed'}];
  const createImport = () => [
    'POST',
    '/imports',
    createFormData(
      {kind: 'ships', overwrite: 'true'},
      Buffer.from(`IMO,Name\n${ship.imoNumber},Renamed`),
    ),
  ];

  test.each([
    ['a write whose connection is cut', createUpdate, () => proxy.cutConnections()],
    [
      'a write whose backend is terminated',
      createUpdate,
      pid => runSql('select pg_terminate_backend($1)', pid),
    ],
    ['an import whose connection is cut', createImport, () => proxy.cutConnections()],
  ])('rolls back %s', async (_, createRequest, interruptConnection) => {
    const releaseLock = await lockShip(ship);
    const result = fetchResult(client, ...createRequest());
    await interruptConnection(await waitForBlockedBackend());
    expect(await result).toMatchObject(describeOutage('database'));

    await releaseLock();
    await restoreDatabase();
    expect(await client.patch(`/ships/${ship.id}`, {yard: 'Ulsan'})).toMatchObject({
      name: ship.name,
    });
  });

  test('that starts while a mail is being sent does not stop or repeat mail', async () => {
    const [firstEmail, secondEmail] = [generateEmail(), generateEmail()];
    const smtpServer = await startSmtpServer(({to}) => to === firstEmail && proxy.cutConnections());
    const failure = waitForLog('Cannot record the outcome of a mail job');
    await staff.post('/users', {email: firstEmail});
    await Promise.race([failure, server.exit]);

    await restoreDatabase();
    await client.post('/users', {email: secondEmail});
    await smtpServer.takeMail(secondEmail);
    expect(
      await runSql(`select state from pgboss.job where data->>'email' = $1`, firstEmail),
    ).toEqual([{state: 'completed'}]);
  });
});

test('an SMTP outage delays an invitation, whose code then works', async () => {
  const failure = waitForLog('Mail delivery failed');
  const {email} = await client.post('/users', {email: generateEmail()});
  await failure;

  const smtpServer = await startSmtpServer();
  const skipRetryDelay = `update pgboss.job set start_after = now() where state = 'retry'`;
  await waitUntil(async () => {
    await runSql(skipRetryDelay);
    return smtpServer.inbox.length > 0;
  });
  const code = extractCode(await smtpServer.takeMail(email));
  expect(await fetchStatus(anonymous, 'POST', '/auth/code', {email, code})).toBe(200);
});

describe('an unwritable files directory', () => {
  /** Replaces the directory with a regular file, because permissions would not stop root. */
  async function runWithoutStorage(task) {
    const directory = backend.settings.FILES_DIR;
    await rename(directory, `${directory}.moved`);
    await writeFile(directory, '');
    try {
      return await task();
    } finally {
      await rm(directory);
      await rename(`${directory}.moved`, directory);
    }
  }

  test('fails an upload with 503 until it is writable again', async () => {
    const path = `/ships/${ship.id}/documents`;
    const uploadDocument = () =>
      fetchResult(client, 'POST', path, createDocumentForm(generatePdf(5_000_000)));
    expect(await runWithoutStorage(uploadDocument)).toMatchObject(describeOutage('File storage'));
    const {body} = await uploadDocument();
    expect(await listIds(client, path)).toEqual([body.id]);
  });

  test('leaves no record of an upload that was under way', async () => {
    const finishUpload = await startUpload(server, ship);
    expect(await runWithoutStorage(finishUpload)).toMatchObject(describeOutage('File storage'));
    expect(await listIds(client, `/ships/${ship.id}/documents`)).toEqual([]);
  });

  test('fails a download with 503, because a 404 would make the app delete its copy', async () => {
    const {id} = await createDocument(ship);
    const result = await runWithoutStorage(() =>
      fetchResult(client, 'GET', `/documents/${id}/file`),
    );
    expect(result).toMatchObject(describeOutage('File storage'));
  });

  test('does not affect records without files', async () => {
    const renameShip = () => client.patch(`/ships/${ship.id}`, {name: 'Renamed'});
    expect(await runWithoutStorage(renameShip)).toMatchObject({name: 'Renamed'});
  });
});

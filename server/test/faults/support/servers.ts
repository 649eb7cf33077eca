import {once} from 'node:events';
import {Agent, request as createRequest} from 'node:http';
import {json} from 'node:stream/consumers';
import {onTestFinished, vi} from 'vitest';

import {createFormData, HttpClient} from '../../../../dev/support/httpClient';
import {generatePdf} from '../../support/factories';
import {startServerProcess} from '../../support/processes';
import {listStoredFiles} from '../../support/storedFiles';
import {backend, runSql, staff} from '../../support/testBackend';

export function waitUntil(condition) {
  return vi.waitUntil(condition, {timeout: 45_000, interval: 20});
}

export async function killServer({child, exit}) {
  child.kill('SIGKILL');
  await exit;
}

/** Starts a server process that is killed when the current test ends. */
export async function startServerForTest(environment = {}, spawnOptions = {}) {
  const server = await startServerProcess(environment, spawnOptions);
  onTestFinished(() => killServer(server));
  return server;
}

/** Returns a client of `server` with the session of `client`. */
export function connectClient(server, client = staff) {
  return new HttpClient(server.url, client.accessToken);
}

export function createDocumentForm(content = generatePdf()) {
  return createFormData({title: 'Report', kind: 'other'}, content);
}

export async function encodeForm(form) {
  const encoded = new Response(form);
  const contentType = encoded.headers.get('content-type');
  return {contentType, body: Buffer.from(await encoded.arrayBuffer())};
}

/** Sends half of an upload, and returns a function that sends the rest and reads the response. */
export async function startUpload(server, ship) {
  const {contentType, body} = await encodeForm(createDocumentForm(generatePdf(200_000)));
  const initialFileCount = (await listStoredFiles()).length;
  const request = createRequest(`${server.url}/ships/${ship.id}/documents`, {
    method: 'POST',
    // Like a reverse proxy, this agent keeps its connection open after the response.
    agent: new Agent({keepAlive: true}),
    headers: {authorization: `Bearer ${staff.accessToken}`, 'content-type': contentType},
  });
  const responseEvent = once(request, 'response');
  request.write(body.subarray(0, 100_000));
  await waitUntil(async () => (await listStoredFiles()).length > initialFileCount);

  return async function finishUpload() {
    request.end(body.subarray(100_000));
    const [response] = await responseEvent;
    return {status: response.statusCode, body: await json(response)};
  };
}

/** Blocks every write to `ship`, and returns a function that releases the lock. */
export async function lockShip(ship) {
  const transaction = await backend.server.services.database.startTransaction().execute();
  await transaction
    .selectFrom('ships')
    .select('id')
    .where('id', '=', ship.id)
    .forUpdate()
    .execute();
  async function releaseLock() {
    if (!transaction.isRolledBack) {
      await transaction.rollback().execute();
    }
  }
  onTestFinished(releaseLock);
  return releaseLock;
}

/** Resolves to the process id of a PostgreSQL backend that waits for a lock in the test database. */
export function waitForBlockedBackend() {
  return waitUntil(async () => {
    const [row] = await runSql(`
      select pid from pg_stat_activity
      where datname = current_database() and wait_event_type = 'Lock'`);
    return row?.pid;
  });
}

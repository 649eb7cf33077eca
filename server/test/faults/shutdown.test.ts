import {expect, test} from 'vitest';

import {createFormData} from '../../../dev/support/httpClient';
import {createShip} from '../support/factories';
import {fetchResult, listIds} from '../support/responses';
import {setUpBackend, staff} from '../support/testBackend';
import {
  connectClient,
  lockShip,
  startServerForTest,
  startUpload,
  waitForBlockedBackend,
  waitUntil,
} from './support/servers';

setUpBackend();

function waitUntilUnreachable(server) {
  return waitUntil(() =>
    fetch(`${server.url}/health`).then(
      () => false,
      () => true,
    ),
  );
}

test('SIGTERM lets an upload finish, then closes its connection and exits', async () => {
  const server = await startServerForTest();
  const ship = await createShip();
  const finishUpload = await startUpload(server, ship);

  server.child.kill('SIGTERM');
  await waitUntilUnreachable(server);
  const {body} = await finishUpload();

  expect(await listIds(staff, `/ships/${ship.id}/documents`)).toEqual([body.id]);
  expect(await server.exit).toEqual([0, null]);
});

// A service manager signals every process of the service, and npm forwards its own signal too.
test('a repeated SIGTERM to the whole process group lets an import finish', async () => {
  const server = await startServerForTest({}, {detached: true});
  const ship = await createShip();
  const releaseLock = await lockShip(ship);
  const content = Buffer.from(`IMO,Name\n${ship.imoNumber},Renamed`);
  const form = createFormData({kind: 'ships', overwrite: 'true'}, content);
  const result = fetchResult(connectClient(server), 'POST', '/imports', form);
  await waitForBlockedBackend();

  process.kill(-server.child.pid, 'SIGTERM');
  await waitUntilUnreachable(server);
  process.kill(-server.child.pid, 'SIGTERM');
  await releaseLock();

  expect(await result).toMatchObject({status: 200, body: {updated: 1}});
  expect(await server.exit).toEqual([0, null]);
});

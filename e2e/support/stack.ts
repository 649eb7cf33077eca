import type {Session} from '@keelmark/core';
import {CompiledQuery} from 'kysely';

import {loadDemoFleet} from '../../dev/demo/loadDemoFleet';
import {
  createStaffClient,
  STAFF_EMAIL,
  startTestBackend,
  TEST_PASSWORD,
} from '../../dev/support/backend';
import {startGateway} from '../../dev/support/gateway';
import {HttpClient} from '../../dev/support/httpClient';

/**
 * `shared`: one database per worker, in which each test creates its own records.
 * `empty`: a new database for the test, with only the staff user.
 * `demo`: one database per worker with the demo fleet, which tests must not change.
 */
export type DataSet = 'shared' | 'empty' | 'demo';

export type Stack = Awaited<ReturnType<typeof startStack>>;

/** Starts the real server, and a gateway that serves it and the built app on one origin. */
export async function startStack(dataSet: DataSet) {
  const backend = await startTestBackend();
  await (dataSet === 'demo' ? loadDemoFleet(backend) : createStaffClient(backend));
  const apiUrl = backend.server.url;
  const {accessToken} = await new HttpClient(apiUrl).post<Session>('/auth/sign-in', {
    email: STAFF_EMAIL,
    password: TEST_PASSWORD,
  });
  const runSql = (text: string, ...parameters: unknown[]) =>
    backend.server.services.database.executeQuery(CompiledQuery.raw(text, parameters));
  // A worker can outlive the 15 minutes of the staff client's token.
  await runSql(`update access_tokens set "expiresAt" = now() + interval '1 day'`);
  const gateway = await startGateway({apiUrl, app: {directory: process.env.E2E_APP_DIRECTORY}});
  return {
    url: gateway.url,
    backend,
    staff: new HttpClient(apiUrl, accessToken),
    runSql,
    async stop() {
      await gateway.stop();
      await backend.stop();
    },
  };
}

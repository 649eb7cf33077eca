import {CompiledQuery} from 'kysely';
import {afterAll, beforeAll} from 'vitest';

import {
  createStaffClient,
  startTestBackend,
  type Backend,
  type SignedInClient,
} from '../../../dev/support/backend';
import {HttpClient} from '../../../dev/support/httpClient';

export let backend: Backend;
export let staff: SignedInClient;
export let anonymous: HttpClient;

/** Gives the calling test file its own server, database, files directory and staff user. */
export function setUpBackend() {
  beforeAll(async () => {
    backend = await startTestBackend();
    staff = await createStaffClient(backend);
    anonymous = new HttpClient(backend.server.url);
  });
  afterAll(() => backend.stop());
}

/** Runs SQL on the test database and returns its rows. */
export async function runSql(text, ...parameters) {
  const {database} = backend.server.services;
  return (await database.executeQuery(CompiledQuery.raw(text, parameters))).rows;
}

export function createSessionClient(session) {
  return Object.assign(new HttpClient(backend.server.url, session.accessToken), {session});
}

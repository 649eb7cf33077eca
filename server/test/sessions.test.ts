import {describe, expect, test} from 'vitest';

import {createClient} from './support/factories';
import {fetchResult, fetchStatus, runInParallel} from './support/responses';
import {anonymous, createSessionClient, runSql, setUpBackend, staff} from './support/testBackend';

setUpBackend();

function refreshSession({refreshToken}) {
  return anonymous.post('/auth/refresh', {refreshToken});
}

function getRefreshStatus({refreshToken}) {
  return fetchStatus(anonymous, 'POST', '/auth/refresh', {refreshToken});
}

function getAccessStatus(session) {
  return fetchStatus(createSessionClient(session), 'GET', '/me');
}

/** Moves every timestamp of the user's sessions `interval` into the past. */
async function advanceTime({profile}, interval) {
  await runSql(
    `with aged_sessions as (
      update sessions set "expiresAt" = "expiresAt" - $2::interval where "userId" = $1 returning id
    ), aged_access_tokens as (
      update access_tokens set "expiresAt" = "expiresAt" - $2::interval
      where "sessionId" in (table aged_sessions)
    )
    update refresh_tokens set "supersededAt" = "supersededAt" - $2::interval
    where "sessionId" in (table aged_sessions)`,
    profile.id,
    interval,
  );
}

test('an access token lasts 15 minutes', async () => {
  const {session} = await createClient();
  await advanceTime(session, '14 minutes');
  expect(await getAccessStatus(session)).toBe(200);
  await advanceTime(session, '1 minute');
  expect(await getAccessStatus(session)).toBe(401);
  expect(await getAccessStatus(await refreshSession(session))).toBe(200);
});

test('access and refresh tokens are not interchangeable', async () => {
  const {session} = await createClient();
  expect(await getAccessStatus({accessToken: session.refreshToken})).toBe(401);
  expect(await getRefreshStatus({refreshToken: session.accessToken})).toBe(401);
});

describe('a refresh token', () => {
  test('lasts 90 days from its last use', async () => {
    const {session: first} = await createClient();
    await advanceTime(first, '89 days');
    const second = await refreshSession(first);
    await advanceTime(second, '89 days');
    const third = await refreshSession(second);
    await advanceTime(third, '90 days');
    expect(await getRefreshStatus(third)).toBe(401);
  });

  test('keeps working while the replies that carry its successors are lost', async () => {
    const {session} = await createClient();
    const lost = await refreshSession(session);
    await advanceTime(session, '30 days');
    const received = await refreshSession(session);
    expect([session.refreshToken, lost.refreshToken]).not.toContain(received.refreshToken);
    expect(await getRefreshStatus(received)).toBe(200);
  });

  test('serves five refreshes at once', async () => {
    const {session} = await createClient();
    const successors = await runInParallel(5, () => refreshSession(session));
    expect(await Promise.all(successors.map(getAccessStatus))).toEqual(Array(5).fill(200));
    expect(await getRefreshStatus(successors[2])).toBe(200);
  });

  test('is refused once a successor is used, and within five minutes ends nothing', async () => {
    const {session} = await createClient();
    const lost = await refreshSession(session);
    const current = await refreshSession(await refreshSession(session));
    await advanceTime(session, '4 minutes');
    expect(await getRefreshStatus(session)).toBe(401);
    expect(await getRefreshStatus(lost)).toBe(401);
    expect(await getRefreshStatus(current)).toBe(200);
  });

  test('ends the session when it is reused after five minutes', async () => {
    const {session} = await createClient();
    const current = await refreshSession(await refreshSession(session));
    await advanceTime(session, '5 minutes 1 second');
    expect(await getRefreshStatus(session)).toBe(401);
    expect(await getRefreshStatus(current)).toBe(401);
    expect(await getAccessStatus(current)).toBe(401);
  });
});

test('signing out revokes both tokens', async () => {
  const client = await createClient();
  await client.post('/auth/sign-out');
  expect(await getAccessStatus(client.session)).toBe(401);
  expect(await getRefreshStatus(client.session)).toBe(401);
});

test('deactivation ends the session, and reactivation does not restore it', async () => {
  const {session, userId} = await createClient({role: 'psc'});
  await staff.patch(`/users/${userId}`, {active: false});
  expect(await getAccessStatus(session)).toBe(401);
  await staff.patch(`/users/${userId}`, {active: true});
  expect(await getRefreshStatus(session)).toBe(401);
});

test('a user changes their reminder settings and nothing else', async () => {
  const client = await createClient({role: 'psc'});
  expect(await client.patch('/me', {remindersOn: true})).toMatchObject({
    remindersOn: true,
    reminderDays: 30,
  });
  expect(await fetchResult(client, 'PATCH', '/me', {role: 'staff'})).toMatchObject({
    status: 400,
    body: {fields: {role: 'Unknown field'}},
  });
});

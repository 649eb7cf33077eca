import {afterAll, beforeAll, describe, expect, test} from 'vitest';

import {createUserClient, TEST_PASSWORD} from '../../dev/support/backend';
import {HttpClient} from '../../dev/support/httpClient';
import {extractCode} from '../../dev/support/mailCatcher';
import {startServer} from '../src';
import {generateEmail} from './support/factories';
import {countValues, fetchResult, fetchStatus, runInParallel} from './support/responses';
import {
  anonymous,
  backend,
  createSessionClient,
  runSql,
  setUpBackend,
  staff,
} from './support/testBackend';

const NEW_PASSWORD = 'a new password';

setUpBackend();

async function takeCode(email) {
  return extractCode(await backend.mailCatcher.takeMail(email));
}

async function inviteUser() {
  const {id, email} = await staff.post('/users', {email: generateEmail(), role: 'psc'});
  return {id, email, code: await takeCode(email)};
}

async function registerUser() {
  const client = await createUserClient(backend, staff, {email: generateEmail(), role: 'psc'});
  return {...client.session.profile, client};
}

async function requestResetCode() {
  const user = await registerUser();
  await anonymous.post('/auth/request-code', {email: user.email});
  return {...user, code: await takeCode(user.email)};
}

function signIn(email, password = TEST_PASSWORD) {
  return fetchResult(anonymous, 'POST', '/auth/sign-in', {email, password});
}

function redeemCode(email, code, password?) {
  return fetchResult(anonymous, 'POST', '/auth/code', {email, code, password});
}

describe('a password', () => {
  test('signs in whatever the case and outer spaces of the address', async () => {
    const {id, email} = await registerUser();
    expect((await signIn(` ${email.toUpperCase()} `)).body.profile).toEqual({
      id,
      email,
      role: 'psc',
      companyId: null,
      companyName: null,
      flagCode: null,
      reminderDays: 30,
      remindersOn: false,
      publishMailOn: true,
      weeklyMailOn: false,
    });
  });

  test.each([
    [9, 400],
    [10, 200],
    [200, 200],
    [201, 400],
  ])('of %i characters gets status %i', async (length, expected) => {
    const {email, code} = await inviteUser();
    expect((await redeemCode(email, code, 'p'.repeat(length))).status).toBe(expected);
  });

  test('change ends the other sessions only', async () => {
    const {email, client} = await registerUser();
    const otherClient = createSessionClient((await signIn(email)).body);
    await client.post('/me/password', {currentPassword: TEST_PASSWORD, newPassword: NEW_PASSWORD});
    expect(await fetchStatus(client, 'GET', '/me')).toBe(200);
    expect(await fetchStatus(otherClient, 'GET', '/me')).toBe(401);
    expect((await signIn(email, NEW_PASSWORD)).status).toBe(200);
  });

  test('change needs the current one', async () => {
    const body = {currentPassword: 'wrong', newPassword: NEW_PASSWORD};
    expect(await fetchResult(staff, 'POST', '/me/password', body)).toMatchObject({
      status: 400,
      body: {fields: {currentPassword: 'This is not your current password'}},
    });
  });

  test('reset replaces the old one and ends its sessions', async () => {
    const {email, code, client} = await requestResetCode();
    await redeemCode(email, code, NEW_PASSWORD);
    expect(await fetchStatus(client, 'GET', '/me')).toBe(401);
    expect((await signIn(email)).status).toBe(401);
    expect((await signIn(email, NEW_PASSWORD)).status).toBe(200);
  });
});

describe('a one-time code', () => {
  test('works once, in any case, also under parallel requests', async () => {
    const {email, code} = await inviteUser();
    const results = await runInParallel(4, () => redeemCode(email, code.toLowerCase()));
    expect(countValues(results.map(({status}) => status))).toEqual({200: 1, 401: 3});
  });

  test.each([
    [4, 200],
    [5, 401],
  ])('after %i wrong tries gets status %i', async (tryCount, expected) => {
    const {email, code} = await inviteUser();
    await runInParallel(tryCount, () => redeemCode(email, 'WRONG'));
    expect((await redeemCode(email, code)).status).toBe(expected);
  });

  test.each([
    ['an invitation', '6 days 23 hours', 200, inviteUser],
    ['an invitation', '7 days', 401, inviteUser],
    ['a reset', '29 minutes', 200, requestResetCode],
    ['a reset', '30 minutes', 401, requestResetCode],
  ])('for %s after %s gets status %i', async (_, age, expected, obtainCode) => {
    const {id, email, code} = await obtainCode();
    await runSql(
      'update one_time_codes set "expiresAt" = "expiresAt" - $2::interval where "userId" = $1',
      id,
      age,
    );
    expect((await redeemCode(email, code)).status).toBe(expected);
  });

  test('is replaced when the invitation is sent again', async () => {
    const {id, email, code} = await inviteUser();
    await staff.post(`/users/${id}/invitation`);
    const newCode = await takeCode(email);
    expect((await redeemCode(email, code)).status).toBe(401);
    expect((await redeemCode(email, newCode)).status).toBe(200);
  });

  test('sent to a mistyped address is revoked when staff correct the address', async () => {
    const {id, code} = await inviteUser();
    const {email} = await staff.patch(`/users/${id}`, {email: generateEmail()});
    expect((await redeemCode(email, code)).status).toBe(401);
    expect((await redeemCode(email, await takeCode(email))).status).toBe(200);
  });
});

test.each([
  ['/auth/sign-in', 401, {password: 'wrong password'}],
  ['/auth/code', 401, {code: 'WRONG'}],
  ['/auth/request-code', 202, {}],
])('%s answers %i alike with and without an account', async (path, status, fields) => {
  const {email} = await registerUser();
  const known = await fetchResult(anonymous, 'POST', path, {email, ...fields});
  expect(known.status).toBe(status);
  expect(await fetchResult(anonymous, 'POST', path, {email: generateEmail(), ...fields})).toEqual(
    known,
  );
});

test('a deactivated user is refused like an unknown one', async () => {
  const {id, email} = await registerUser();
  await staff.patch(`/users/${id}`, {active: false});
  expect(await signIn(email)).toEqual(await signIn(generateEmail()));
});

test('no table holds a password, token or code in clear', async () => {
  const {email, code, client} = await requestResetCode();
  const [{dump}] = await runSql(`
    select string_agg(
      query_to_xml(format('table %I.%I', schemaname, tablename), false, false, '')::text, ''
    ) as dump
    from pg_tables where schemaname in ('public', 'pgboss')`);
  const secrets = [TEST_PASSWORD, code, client.session.accessToken, client.session.refreshToken];
  expect([email, '$argon2id$', ...secrets].filter(text => dump.includes(text))).toEqual([
    email,
    '$argon2id$',
  ]);
});

describe('throttling', () => {
  /** A second server on the same database, which takes the address from X-Forwarded-For. */
  let proxiedServer;

  beforeAll(async () => {
    proxiedServer = await startServer({...backend.settings, TRUST_PROXY: true}, false);
  });
  afterAll(() => proxiedServer.stop());

  function postFrom(ipAddress, path, body) {
    return fetchStatus(new HttpClient(proxiedServer.url), 'POST', path, body, {
      'x-forwarded-for': ipAddress,
    });
  }

  function signInFrom(ipAddress, email, password = TEST_PASSWORD) {
    return postFrom(ipAddress, '/auth/sign-in', {email, password});
  }

  test('blocks one account at one address after ten failures', async () => {
    const [{email}, crewMember] = await runInParallel(2, registerUser);
    const statuses = await runInParallel(12, () => signInFrom('192.0.2.1', email, 'wrong'));
    expect(countValues(statuses)).toEqual({401: 10, 429: 2});
    expect(await signInFrom('192.0.2.1', email)).toBe(429);
    expect(await signInFrom('192.0.2.2', email)).toBe(200);
    expect(await signInFrom('192.0.2.1', crewMember.email)).toBe(200);
  });

  test('is shared between servers, and ends after 15 minutes', async () => {
    const {email} = await registerUser();
    await runInParallel(10, () => signInFrom('127.0.0.1', email, 'wrong'));
    expect((await signIn(email)).status).toBe(429);
    await runSql(`update attempt_counters set "expiresAt" = "expiresAt" - interval '15 minutes'`);
    expect((await signIn(email)).status).toBe(200);
  });

  test('does not count successful attempts', async () => {
    const {email} = await registerUser();
    await runInParallel(10, () => signIn(email));
    expect((await signIn(email)).status).toBe(200);
  });

  test('has a higher limit for one e-mail address across IP addresses', async () => {
    const body = {email: generateEmail(), code: 'WRONG'};
    const statuses = await runInParallel(101, index =>
      postFrom(`198.51.100.${index}`, '/auth/code', body),
    );
    expect(countValues(statuses)).toEqual({401: 100, 429: 1});
  });

  test('ignores X-Forwarded-For unless TRUST_PROXY is set', async () => {
    const body = {email: generateEmail(), code: 'WRONG'};
    const statuses = await runInParallel(11, index =>
      fetchStatus(anonymous, 'POST', '/auth/code', body, {'x-forwarded-for': `192.0.2.${index}`}),
    );
    expect(countValues(statuses)).toEqual({401: 10, 429: 1});
  });
});

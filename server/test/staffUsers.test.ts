import {afterEach, expect, test} from 'vitest';

import {createClient} from './support/factories';
import {fetchResult, fetchStatus} from './support/responses';
import {runSql, setUpBackend, staff} from './support/testBackend';

setUpBackend();

// Makes the original staff user the only one again.
afterEach(() =>
  runSql(`update users set role = case when id = $1 then 'staff' end`, staff.session.profile.id),
);

function getUserPath(client) {
  return `/users/${client.session.profile.id}`;
}

test.each([
  ['demoted', 'PATCH', {role: 'psc'}],
  ['left without a role', 'PATCH', {role: null}],
  ['deactivated', 'PATCH', {active: false}],
  ['deleted', 'DELETE', undefined],
])('the last active staff user cannot be %s', async (_, method, body) => {
  const colleague = await createClient({role: 'staff'});
  await staff.patch(getUserPath(colleague), {active: false});
  expect(await fetchStatus(staff, method, getUserPath(staff), body)).toBe(409);
  expect(await fetchStatus(staff, 'GET', '/users')).toBe(200);
});

test('one of two staff users who demote each other at once remains', async () => {
  const colleague = await createClient({role: 'staff'});
  await Promise.all([
    fetchStatus(staff, 'PATCH', getUserPath(colleague), {role: 'psc'}),
    fetchStatus(colleague, 'PATCH', getUserPath(staff), {role: 'psc'}),
  ]);
  expect(await runSql(`select id from users where role = 'staff'`)).toHaveLength(1);
});

test('a staff user cannot delete their own account', async () => {
  const colleague = await createClient({role: 'staff'});
  expect(await fetchResult(colleague, 'DELETE', getUserPath(colleague))).toMatchObject({
    status: 409,
    body: {message: 'You cannot delete your own account'},
  });
});

import {profileSchema, sessionSchema} from '@keelmark/core';
import {expect, test} from 'vitest';

import {SEED_EMAILS} from '../../fakeApi/seed/seedConstants';
import {parseExactly, readError} from '../apiAssertions';
import {describeContract} from './implementations';

describeContract('accounts', api => {
  const postRefused = (path: string, body: object) =>
    readError(api.createClient().send('POST', path, body));

  async function refreshSession(refreshToken: string) {
    return parseExactly(
      sessionSchema,
      await api.createClient().post('/auth/refresh', {refreshToken}),
    );
  }

  async function requestCode(email: string) {
    await api.createClient().post('/auth/request-code', {email});
    return {email, code: await api.takeCode(email)};
  }

  test.each(['GET', 'HEAD'])('%s /health needs no session', async method => {
    expect((await api.createClient().send(method, '/health')).status).toBe(204);
  });

  test('sign-in returns the profile', async () => {
    const {session} = await api.signIn('owner');
    expect(session.profile).toMatchObject({role: 'owner', companyName: 'Northsound Shipping'});
  });

  test('a wrong password is refused', async () => {
    const error = await postRefused('/auth/sign-in', {email: SEED_EMAILS.owner, password: 'wrong'});
    expect(error).toEqual({
      code: 'invalid_credentials',
      message: 'The e-mail address or password is wrong',
    });
  });

  test('an invalid body is refused with a message per field', async () => {
    const error = await postRefused('/auth/sign-in', {email: 'owner', password: ''});
    expect(error.fields).toEqual({email: 'Enter a valid e-mail address', password: 'Required'});
  });

  test('an unknown access token is unauthenticated', async () => {
    const error = await readError(api.createClient('unknown').send('GET', '/ships'));
    expect(error.code).toBe('unauthenticated');
  });

  test('a code request for an unknown address is accepted', async () => {
    const response = await api
      .createClient()
      .send('POST', '/auth/request-code', {email: 'unknown@keelmark.test'});
    expect(response.status).toBe(202);
  });

  test('a code works once', async () => {
    const credentials = await requestCode(SEED_EMAILS.flag);
    const session = parseExactly(
      sessionSchema,
      await api.createClient().post('/auth/code', credentials),
    );
    expect(session.profile.role).toBe('flag');
    expect((await postRefused('/auth/code', credentials)).code).toBe('invalid_credentials');
  });

  test('a code sets a new password', async () => {
    const credentials = await requestCode(SEED_EMAILS.psc);
    await api.createClient().post('/auth/code', {...credentials, password: 'a new password'});
    expect((await api.signIn('psc', 'a new password')).session.profile.role).toBe('psc');
    await expect(api.signIn('psc')).rejects.toThrow('401');
  });

  test('a refresh returns a working access token', async () => {
    const {session} = await api.signIn('owner');
    const {accessToken} = await refreshSession(session.refreshToken);
    expect(await api.createClient(accessToken).get('/me')).toEqual(session.profile);
  });

  test('a refresh token works until one of its successors is used', async () => {
    const {refreshToken} = (await api.signIn('owner')).session;
    await refreshSession(refreshToken);
    const successor = await refreshSession(refreshToken);
    await refreshSession(successor.refreshToken);
    expect((await postRefused('/auth/refresh', {refreshToken})).code).toBe('unauthenticated');
  });

  test('sign-out revokes both tokens', async () => {
    const owner = await api.signIn('owner');
    const {refreshToken} = owner.session;
    expect((await owner.send('POST', '/auth/sign-out')).status).toBe(204);
    expect((await readError(owner.send('GET', '/me'))).code).toBe('unauthenticated');
    expect((await postRefused('/auth/refresh', {refreshToken})).code).toBe('unauthenticated');
  });

  test('PATCH /me changes only the settings sent', async () => {
    const manager = await api.signIn('manager');
    const profile = parseExactly(profileSchema, await manager.patch('/me', {reminderDays: 14}));
    expect(profile).toEqual({...manager.session.profile, reminderDays: 14});
    expect(await manager.get('/me')).toEqual(profile);
  });
});

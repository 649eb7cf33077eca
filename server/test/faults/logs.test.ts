import {beforeAll, expect, test} from 'vitest';

import {HttpClient} from '../../../dev/support/httpClient';
import {extractCode} from '../../../dev/support/mailCatcher';
import {generateEmail} from '../support/factories';
import {startServerProcess} from '../support/processes';
import {backend, runSql, setUpBackend, staff} from '../support/testBackend';
import {connectClient} from './support/servers';

const secrets = {
  password: 'first-secret-password',
  newPassword: 'second-secret-password',
  wrongPassword: 'wrong-secret-password',
  smtpPassword: 'smtp-secret-password',
  passwordHash: '$argon2id$',
};

let server;
let failedResponse;

/** Sends every kind of secret, in requests that succeed, are refused, and fail in the database. */
async function sendSecrets() {
  const {password, newPassword, wrongPassword} = secrets;
  const anonymous = new HttpClient(server.url);
  const {email} = await connectClient(server).post('/users', {email: generateEmail()});
  const code = extractCode(await backend.mailCatcher.takeMail(email));
  const {refreshToken} = await anonymous.post('/auth/code', {email, code, password});
  const session = await anonymous.post('/auth/refresh', {refreshToken});
  const {accessToken, refreshToken: nextRefreshToken} = session;
  Object.assign(secrets, {
    code,
    refreshToken,
    nextRefreshToken,
    accessToken,
    staffToken: staff.accessToken,
  });

  await anonymous.post('/auth/sign-in', {email, password});
  await anonymous.send('POST', '/auth/sign-in', {email, password: wrongPassword});
  await anonymous.send('POST', '/auth/code', {email, code, password: [password]});
  await anonymous.send('GET', `/me?access_token=${accessToken}`);
  await anonymous.send('GET', `/auth/sign-in?password=${password}`);
  await fetch(`${server.url}/auth/sign-in`, {
    method: 'POST',
    headers: {'content-type': 'application/json'},
    body: `{"password": ${password}}`,
  });

  // PostgreSQL's error for a violated check quotes the whole row, with its password hash.
  await runSql('alter table users add check ("passwordHash" is null) not valid');
  const body = {currentPassword: password, newPassword};
  failedResponse = await connectClient(server, session).send('POST', '/me/password', body);
}

function parseLog() {
  return server.logLines.map(line => JSON.parse(line));
}

setUpBackend();
beforeAll(async () => {
  await backend.server.services.mailQueue.stop();
  const SMTP_URL = backend.settings.SMTP_URL.replace('//', `//user:${secrets.smtpPassword}@`);
  server = await startServerProcess({SMTP_URL});
  await sendSecrets().finally(server.stop);
});

test('all output is JSON lines with a level, a time and a message', async () => {
  const entry = {level: expect.any(Number), time: expect.any(Number), msg: expect.any(String)};
  expect(parseLog()).toMatchObject(server.logLines.map(() => entry));
  expect(await server.stderr).toBe('');
});

test("a response's X-Request-Id finds its request, its error and its status", () => {
  const requestId = failedResponse.headers.get('x-request-id');
  expect(parseLog().filter(({reqId}) => reqId === requestId)).toMatchObject([
    {req: {method: 'POST', url: '/me/password'}},
    {msg: expect.stringContaining('violates check constraint'), stack: expect.any(String)},
    {res: {statusCode: 500}},
  ]);
});

test('the log holds no password, token or code', () => {
  const log = server.logLines.join('\n');
  expect(Object.keys(secrets).filter(name => log.includes(secrets[name]))).toEqual([]);
});

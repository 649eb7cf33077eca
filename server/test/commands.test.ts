import {fileURLToPath} from 'node:url';
import {describe, expect, onTestFinished, test} from 'vitest';

import {createTestDatabase, getDatabaseUrl} from '../../dev/support/databases';
import {HttpClient} from '../../dev/support/httpClient';
import {startServer} from '../src';
import {parseSettings, settingsSchema} from '../src/settings';
import {createClient} from './support/factories';
import {runProcess, startServerProcess} from './support/processes';
import {backend, setUpBackend} from './support/testBackend';

setUpBackend();

describe('create-staff', () => {
  test('migrates an empty database and prints a working code alone on the last line', async () => {
    const database = await createTestDatabase();
    onTestFinished(() => database.drop());
    const environment = {DATABASE_URL: database.url};

    const {stdout, exitCode} = await runProcess('createStaff', ['First@Example.test'], environment);
    const code = stdout.trimEnd().split('\n').at(-1);
    expect(exitCode).toBe(0);
    expect(code).toMatch(/^[A-Z0-9]+$/);

    const server = await startServer({...backend.settings, ...environment}, false);
    onTestFinished(() => server.stop());
    const session = await new HttpClient(server.url).post('/auth/code', {
      email: 'first@example.test',
      code,
    });
    expect(session.profile.role).toBe('staff');
  });

  test('prints its usage for an invalid address', async () => {
    expect(await runProcess('createStaff', ['nobody'])).toMatchObject({
      exitCode: 1,
      stderr: expect.stringContaining('Usage'),
    });
  });

  test('issues no code for a user who is not staff', async () => {
    const {session} = await createClient({role: 'psc'});
    expect(await runProcess('createStaff', [session.profile.email])).toMatchObject({
      exitCode: 1,
      stdout: '',
    });
  });
});

describe('the server command', () => {
  test('exits cleanly on SIGTERM', async () => {
    const server = await startServerProcess();
    expect(await server.stop()).toBe(0);
  });

  test('names every missing setting', async () => {
    const names = ['DATABASE_URL', 'PORT', 'FILES_DIR', 'SMTP_URL', 'MAIL_FROM'];
    const environment = Object.fromEntries(names.map(name => [name, undefined]));
    const {stderr, exitCode} = await runProcess('serve', [], environment);
    expect(exitCode).toBe(1);
    expect(stderr.match(/\w+(?= is not set)/g)).toEqual(names);
  });
});

describe('settings', () => {
  function parseWith(overrides) {
    return parseSettings(settingsSchema, {
      ...backend.settings,
      PORT: '80',
      TRUST_PROXY: undefined,
      ...overrides,
    });
  }

  test.each([
    ['DATABASE_URL', 'mysql://localhost/keelmark'],
    ['PORT', '65536'],
    ['PORT', 'http'],
    ['PORT', ' '],
    ['SMTP_URL', 'mail.example.test'],
    ['SMTP_URL', 'smtp://'],
    ['SMTP_URL', 'smtp://mail.example.test:port'],
    ['MAIL_FROM', 'Keelmark'],
    ['TRUST_PROXY', 'yes'],
    ['TRUST_PROXY', '1'],
  ])('%s="%s" is refused by name', (name, value) => {
    expect(() => parseWith({[name]: value})).toThrow(name);
  });

  test.each([
    [undefined, false],
    ['', false],
    ['true', true],
    ['192.0.2.0/24, ::1', '192.0.2.0/24, ::1'],
  ])('TRUST_PROXY=%j is read as %j', (value, expected) => {
    expect(parseWith({TRUST_PROXY: value}).TRUST_PROXY).toBe(expected);
  });

  test('a FILES_DIR that is not a directory is reported by name', async () => {
    const settings = {...backend.settings, FILES_DIR: fileURLToPath(import.meta.url)};
    await expect(startServer(settings, false)).rejects.toThrow('FILES_DIR');
  });

  test('a DATABASE_URL of a missing database is reported by name', async () => {
    const settings = {...backend.settings, DATABASE_URL: getDatabaseUrl('keelmark_test_missing')};
    await expect(startServer(settings, false)).rejects.toThrow('DATABASE_URL');
  });

  test('a PORT that is in use is reported by name', async () => {
    const settings = {...backend.settings, PORT: Number(new URL(backend.server.url).port)};
    await expect(startServer(settings, false)).rejects.toThrow('PORT');
  });
});

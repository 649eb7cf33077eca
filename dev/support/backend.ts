import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import type {CreateUserInput, Session} from '@keelmark/core';
import {createStaffAccount, startServer, type RunningServer, type Settings} from '@keelmark/server';

import {createTestDatabase} from './databases';
import {HttpClient} from './httpClient';
import {extractCode, startMailCatcher, type CaughtMail, type MailCatcher} from './mailCatcher';
import {LOOPBACK_HOST} from './ports';
import {STAFF_EMAIL, TEST_PASSWORD} from './testLogins';

export {STAFF_EMAIL, TEST_PASSWORD};

/** The real server with a mail catcher as its SMTP server. */
export interface Backend {
  server: RunningServer;
  settings: Settings;
  mailCatcher: MailCatcher;
  stop: () => Promise<void>;
}

export type SignedInClient = HttpClient & {session: Session};

export async function startBackend(options: {
  databaseUrl: string;
  filesDirectory: string;
  port?: number;
  onMail?: (mail: CaughtMail) => void;
}): Promise<Backend> {
  const mailCatcher = await startMailCatcher({onMail: options.onMail});
  const settings: Settings = {
    DATABASE_URL: options.databaseUrl,
    FILES_DIR: options.filesDirectory,
    HOST: LOOPBACK_HOST,
    PORT: options.port ?? 0,
    SMTP_URL: mailCatcher.smtpUrl,
    MAIL_FROM: 'Keelmark <no-reply@keelmark.test>',
    TRUST_PROXY: false,
  };
  const server = await startServer(settings, {level: 'error'});
  return {
    server,
    settings,
    mailCatcher,
    async stop() {
      await server.stop();
      await mailCatcher.stop();
    },
  };
}

/** Starts a backend on a new, empty database and files directory, which `stop` deletes. */
export async function startTestBackend(): Promise<Backend> {
  const database = await createTestDatabase();
  const filesDirectory = await mkdtemp(path.join(tmpdir(), 'keelmark-files-'));
  const backend = await startBackend({databaseUrl: database.url, filesDirectory});
  return {
    ...backend,
    async stop() {
      await backend.stop();
      await database.drop();
      await rm(filesDirectory, {recursive: true, force: true});
    },
  };
}

async function redeemCode({server}: Backend, email: string, code: string): Promise<SignedInClient> {
  const body = {email, code, password: TEST_PASSWORD};
  const session = await new HttpClient(server.url).post<Session>('/auth/code', body);
  return Object.assign(new HttpClient(server.url, session.accessToken), {session});
}

/** Creates a staff user with `TEST_PASSWORD`, as `npm run create-staff` does, and signs in. */
export async function createStaffClient(
  backend: Backend,
  email = STAFF_EMAIL,
): Promise<SignedInClient> {
  return redeemCode(
    backend,
    email,
    await createStaffAccount(backend.server.services.database, email),
  );
}

/** Invites a user, and signs in with the mailed code, setting `TEST_PASSWORD`. */
export async function createUserClient(
  backend: Backend,
  staff: HttpClient,
  user: CreateUserInput,
): Promise<SignedInClient> {
  await staff.post('/users', user);
  return redeemCode(
    backend,
    user.email,
    extractCode(await backend.mailCatcher.takeMail(user.email)),
  );
}

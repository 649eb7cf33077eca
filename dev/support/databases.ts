import {randomBytes} from 'node:crypto';
import {existsSync} from 'node:fs';
import {loadEnvFile} from '@keelmark/server';
import pg from 'pg';

/** Debian's socket directory, then that of PostgreSQL's own builds. */
const SOCKET_DIRECTORIES = ['/var/run/postgresql', '/tmp'];

const CONNECTION_HELP = `Keelmark needs a running PostgreSQL 15 or later and a role that may create databases.
Either set DATABASE_URL, such as postgres://user:password@localhost:5432/postgres,
or create a role for your user. On Debian: sudo -u postgres createuser --createdb $USER`;

/** The URL of the database `name` on the server of `DATABASE_URL`, or on the local socket. */
export function getDatabaseUrl(name: string): string {
  loadEnvFile();
  const environment: NodeJS.Dict<string> = process.env;
  const host = environment.PGHOST ?? SOCKET_DIRECTORIES.find(existsSync) ?? 'localhost';
  const url = new URL(environment.DATABASE_URL ?? `postgres:///?host=${host}`);
  url.pathname = `/${name}`;
  return url.href;
}

function throwWithConnectionHelp(error: unknown): never {
  throw new Error(`${CONNECTION_HELP}\nThe attempt failed with`, {cause: error});
}

/** Runs `task` on a connection to the server's maintenance database. */
export async function runOnServer<Result>(
  task: (client: pg.Client) => Promise<Result>,
): Promise<Result> {
  const client = new pg.Client({
    connectionString: getDatabaseUrl('postgres'),
    connectionTimeoutMillis: 10_000,
  });
  try {
    await client.connect().catch(throwWithConnectionHelp);
    return await task(client);
  } finally {
    await client.end();
  }
}

/** Creates the UTF-8 database `name` unless it exists, and returns its URL. */
export async function ensureDatabase(name: string): Promise<string> {
  await runOnServer(async client => {
    const {rowCount} = await client.query('select from pg_database where datname = $1', [name]);
    if (rowCount === 0) {
      await client
        .query(`create database ${pg.escapeIdentifier(name)} encoding 'UTF8' template template0`)
        .catch(throwWithConnectionHelp);
    }
  });
  return getDatabaseUrl(name);
}

export async function dropDatabase(name: string): Promise<void> {
  await runOnServer(async client => {
    // `with (force)` fails for a role without superuser rights while autovacuum is in the database.
    await client.query(
      'select pg_terminate_backend(pid) from pg_stat_activity where datname = $1 and usename = user',
      [name],
    );
    await client.query(`drop database if exists ${pg.escapeIdentifier(name)}`);
  });
}

export interface TestDatabase {
  url: string;
  drop: () => Promise<void>;
}

export async function createTestDatabase(): Promise<TestDatabase> {
  const name = `keelmark_test_${randomBytes(6).toString('hex')}`;
  return {url: await ensureDatabase(name), drop: () => dropDatabase(name)};
}

import {userInfo} from 'node:os';
import {Kysely, PostgresDialect, type PostgresPoolClient} from 'kysely';
import pg from 'pg';

import type {Tables} from './tables';

export type Database = Kysely<Tables>;

const POOL_SIZE = 16;
const CONNECTION_TIMEOUT_MS = 10_000;

// JIT compilation costs more than any of this server's queries take to run.
const SESSION_OPTIONS = '-c timezone=UTC -c datestyle=ISO -c jit=off';

const typeParsers = new pg.TypeOverrides();
typeParsers.setTypeParser(pg.types.builtins.DATE, text => text);
// Matches the format of PostgreSQL's own JSON output, such as 2030-01-31T08:00:00.5+00:00.
typeParsers.setTypeParser(pg.types.builtins.TIMESTAMPTZ, text => `${text.replace(' ', 'T')}:00`);

// Like psql, default to the operating system user; the driver relies on $USER being set.
pg.defaults.user ??= userInfo().username;

const statementNames = new Map<string, string>();

/**
 * Names a read, so that each connection parses and plans it once. Reads pass lists as array
 * parameters, which keeps the number of distinct statements bounded.
 */
function getStatementName(text: string): string | undefined {
  if (!statementNames.has(text) && /^\s*(select|with)\b/.test(text)) {
    statementNames.set(text, `statement_${statementNames.size}`);
  }
  return statementNames.get(text);
}

export function createPool(databaseUrl: string): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: POOL_SIZE,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    // Probes detect a connection that the network has dropped without a reset.
    keepAlive: true,
    keepAliveInitialDelayMillis: CONNECTION_TIMEOUT_MS,
    options: SESSION_OPTIONS,
    types: typeParsers,
  });
  // A lost connection rejects its pending query and leaves the pool. It also emits `error`, which
  // would end the process if nothing listened.
  const ignoreError = () => undefined;
  pool.on('error', ignoreError);
  pool.on('connect', client => client.on('error', ignoreError));
  return pool;
}

export function wrapPool(pool: pg.Pool): Database {
  async function connect(): Promise<PostgresPoolClient> {
    const client = await pool.connect();
    const query = (text: string, values: unknown[]) =>
      client.query({name: getStatementName(text), text, values});
    // The cursor overload of `query` is unused, because the dialect has no `cursor` option.
    return {
      query: query as unknown as PostgresPoolClient['query'],
      release: () => client.release(),
    };
  }

  return new Kysely<Tables>({
    dialect: new PostgresDialect({pool: {connect, end: () => pool.end()}}),
  });
}

export function openDatabase(databaseUrl: string): Database {
  return wrapPool(createPool(databaseUrl));
}

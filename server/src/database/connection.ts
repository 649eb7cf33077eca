import {userInfo} from 'node:os';
import {Kysely, PostgresDialect, type PostgresPoolClient} from 'kysely';
import pg from 'pg';

import {isReplyTimeout} from './databaseErrors';
import type {Tables} from './tables';

export type Database = Kysely<Tables>;

export interface PoolOptions {
  size: number;
  statementTimeoutMs: number;
}

/** For requests, which must fail before the app's own timeout of 20 seconds. */
export const REQUEST_POOL: PoolOptions = {size: 16, statementTimeoutMs: 15_000};
/** For migrations, imports and commands, which run long and may wait for one another's locks. */
export const LONG_TASK_POOL: PoolOptions = {size: 2, statementTimeoutMs: 15 * 60_000};

const CONNECTION_TIMEOUT_MS = 10_000;
/** A connection is lost if not even the statement timeout's error arrives within this margin. */
const REPLY_MARGIN_MS = 2000;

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

/** Not sent as startup options, which poolers refuse and `options` in the URL would replace. */
async function configureSession(client: pg.ClientBase, statementTimeoutMs: number): Promise<void> {
  // JIT compilation costs more than any of this server's queries take to run. The idle timeout
  // releases the locks of a transaction whose connection was lost without PostgreSQL noticing.
  await client.query(`
    set timezone = 'UTC';
    set datestyle = 'ISO';
    set jit = off;
    set statement_timeout = ${statementTimeoutMs};
    set idle_in_transaction_session_timeout = ${4 * statementTimeoutMs}
  `);
}

export function createPool(
  databaseUrl: string,
  {size, statementTimeoutMs} = REQUEST_POOL,
): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: size,
    query_timeout: statementTimeoutMs + REPLY_MARGIN_MS,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    // Probes detect a connection that the network has dropped without a reset.
    keepAlive: true,
    keepAliveInitialDelayMillis: CONNECTION_TIMEOUT_MS,
    // eslint-disable-next-line @typescript-eslint/no-misused-promises -- The pool awaits this hook.
    onConnect: client => configureSession(client, statementTimeoutMs),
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
    function closeIfUnresponsive(error: Error): never {
      if (isReplyTimeout(error)) {
        // The driver would keep it open, with the rollback and all later queries queued behind.
        void client.end();
      }
      throw error;
    }
    const query = (text: string, values: unknown[]) =>
      client.query({name: getStatementName(text), text, values}).catch(closeIfUnresponsive);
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

export function openDatabase(databaseUrl: string, options?: PoolOptions): Database {
  return wrapPool(createPool(databaseUrl, options));
}

/** Runs `task` on connections of its own, and closes them afterwards. */
export async function runLongTask<Result>(
  databaseUrl: string,
  task: (database: Database) => Promise<Result>,
): Promise<Result> {
  const database = openDatabase(databaseUrl, LONG_TASK_POOL);
  try {
    return await task(database);
  } finally {
    await database.destroy();
  }
}

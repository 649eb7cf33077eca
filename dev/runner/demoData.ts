import {existsSync} from 'node:fs';
import {mkdir, mkdtemp, rm, writeFile} from 'node:fs/promises';
import path from 'node:path';
import pg from 'pg';
import {z} from 'zod';

import {dropDatabase, ensureDatabase, getDatabaseUrl, runOnServer} from '../support/databases';

// The database's comment names the directory of its files. Every clone that shares the database
// therefore shares those files, and a database that has lost them is detected.

const loadStateSchema = z.object({directory: z.string(), isLoaded: z.boolean()});
type LoadState = z.infer<typeof loadStateSchema>;

/** A running server recreates a deleted files directory, but not this file. */
const MARKER_FILE = 'loaded';

export interface DataLocation {
  databaseUrl: string;
  filesDirectory: string;
}

interface DemoDataOptions {
  databaseName: string;
  /** The parent of the directory that a new load creates. */
  dataDirectory: string;
  load: (location: DataLocation) => Promise<void>;
  log: (message: string) => void;
}

function getLocation(databaseName: string, directory: string): DataLocation {
  return {databaseUrl: getDatabaseUrl(databaseName), filesDirectory: path.join(directory, 'files')};
}

function parseLoadState(comment: string | null): LoadState | null {
  try {
    return loadStateSchema.parse(JSON.parse(comment ?? ''));
  } catch {
    return null;
  }
}

async function writeLoadState(client: pg.Client, databaseName: string, state: LoadState) {
  const comment = pg.escapeLiteral(JSON.stringify(state));
  await client.query(`comment on database ${pg.escapeIdentifier(databaseName)} is ${comment}`);
}

/** Renames the database, which keeps whatever a developer entered in it. */
async function archiveDatabase(
  client: pg.Client,
  {databaseName, log}: DemoDataOptions,
  reason: string,
): Promise<void> {
  const archiveName = `${databaseName}_${new Date().toISOString().replace(/\D/g, '')}`;
  try {
    await client.query(
      `alter database ${pg.escapeIdentifier(databaseName)} rename to ${pg.escapeIdentifier(archiveName)}`,
    );
  } catch (error) {
    throw new Error(`The database ${databaseName} ${reason}, and renaming it failed`, {
      cause: error,
    });
  }
  log(`The database ${databaseName} ${reason}, so a new one replaces it.
The old one is kept as ${archiveName}; drop it when you no longer need it.`);
}

/** Returns the directory of a usable database. An unusable database is dropped or archived. */
async function recoverDatabase(
  client: pg.Client,
  options: DemoDataOptions,
): Promise<string | null> {
  const {databaseName, log} = options;
  const {
    rows: [database],
  } = await client.query<{comment: string | null}>(
    `select shobj_description(oid, 'pg_database') as comment from pg_database where datname = $1`,
    [databaseName],
  );
  if (!database) {
    return null;
  }

  const state = parseLoadState(database.comment);
  if (state === null) {
    await archiveDatabase(client, options, 'was not created by this command');
  } else if (!state.isLoaded) {
    log('The last load of the demo fleet was interrupted, so it starts again.');
    await dropDatabase(databaseName);
    await rm(getLocation(databaseName, state.directory).filesDirectory, {
      recursive: true,
      force: true,
    });
  } else if (existsSync(path.join(state.directory, MARKER_FILE))) {
    return state.directory;
  } else {
    await archiveDatabase(client, options, `has lost its files in ${state.directory}`);
  }
  return null;
}

/** Creates and loads the database, and returns its directory. */
async function loadDatabase(
  client: pg.Client,
  {databaseName, dataDirectory, load}: DemoDataOptions,
): Promise<string> {
  await ensureDatabase(databaseName);
  await mkdir(dataDirectory, {recursive: true});
  const directory = await mkdtemp(path.join(dataDirectory, `${databaseName}-`));
  await writeLoadState(client, databaseName, {directory, isLoaded: false});
  await load(getLocation(databaseName, directory));
  await writeFile(path.join(directory, MARKER_FILE), '');
  await writeLoadState(client, databaseName, {directory, isLoaded: true});
  return directory;
}

/** Returns a completely loaded database and its files, calling `load` only when there is none. */
export function prepareDemoData(options: DemoDataOptions): Promise<DataLocation> {
  return runOnServer(async client => {
    // Held until the connection closes, so a load in progress is never taken for an interrupted one.
    await client.query('select pg_advisory_lock(hashtext($1))', [options.databaseName]);
    const directory =
      (await recoverDatabase(client, options)) ?? (await loadDatabase(client, options));
    return getLocation(options.databaseName, directory);
  });
}

import {Migrator, sql, type Migration} from 'kysely';

import {upgradeReadModel} from '../readModel/readModel';
import type {Database} from './connection';
import {accountsMigration} from './migrations/0001-accounts';
import {registerMigration} from './migrations/0002-register';
import {logsMigration} from './migrations/0003-logs';
import {readModelMigration} from './migrations/0004-readModel';
import {recordViewsMigration} from './migrations/0005-recordViews';
import {draftSurveysMigration} from './migrations/0006-draftSurveys';
import {fleetItemJsonMigration} from './migrations/0007-fleetItemJson';
import {unaccentMigration} from './migrations/0008-unaccent';

/** A released migration is never edited; a schema change appends a new one. */
export const MIGRATIONS = {
  '0001-accounts': accountsMigration,
  '0002-register': registerMigration,
  '0003-logs': logsMigration,
  '0004-readModel': readModelMigration,
  '0005-recordViews': recordViewsMigration,
  '0006-draftSurveys': draftSurveysMigration,
  '0007-fleetItemJson': fleetItemJsonMigration,
  '0008-unaccent': unaccentMigration,
};

/** The last migration also rebuilds the read model, whose code works only on the latest schema. */
function listMigrations(): Record<string, Migration> {
  const entries = Object.entries(MIGRATIONS);
  return Object.fromEntries(
    entries.map(([name, statements], index) => {
      async function up(transaction: Database): Promise<void> {
        await sql.raw(statements).execute(transaction);
        if (index === entries.length - 1) {
          await upgradeReadModel(transaction);
        }
      }
      return [name, {up}];
    }),
  );
}

/** Applies pending migrations in one transaction. Concurrent callers wait on a database lock. */
export async function migrateDatabase(database: Database): Promise<void> {
  const migrator = new Migrator({
    db: database,
    provider: {getMigrations: () => Promise.resolve(listMigrations())},
  });
  const {error} = await migrator.migrateToLatest();
  if (error) {
    throw new Error('Cannot migrate the database named by DATABASE_URL', {cause: error});
  }
}

import {Migrator, sql, type Migration} from 'kysely';

import type {Database} from './connection';
import {accountsMigration} from './migrations/0001-accounts';
import {registerMigration} from './migrations/0002-register';
import {logsMigration} from './migrations/0003-logs';
import {readModelMigration} from './migrations/0004-readModel';
import {recordViewsMigration} from './migrations/0005-recordViews';
import {draftSurveysMigration} from './migrations/0006-draftSurveys';

function createMigration(statements: string): Migration {
  return {
    async up(database) {
      await sql.raw(statements).execute(database);
    },
  };
}

/** A released migration is never edited; a schema change appends a new one. */
const MIGRATIONS = {
  '0001-accounts': createMigration(accountsMigration),
  '0002-register': createMigration(registerMigration),
  '0003-logs': createMigration(logsMigration),
  '0004-readModel': createMigration(readModelMigration),
  '0005-recordViews': createMigration(recordViewsMigration),
  '0006-draftSurveys': createMigration(draftSurveysMigration),
};

/** Applies pending migrations in one transaction. Concurrent callers wait on a database lock. */
export async function migrateDatabase(database: Database): Promise<void> {
  const migrator = new Migrator({
    db: database,
    provider: {getMigrations: () => Promise.resolve(MIGRATIONS)},
  });
  const {error} = await migrator.migrateToLatest();
  if (error) {
    throw new Error('Cannot migrate the database named by DATABASE_URL', {cause: error});
  }
}

import {runLongTask, type Database} from '../database/connection';
import {migrateDatabase} from '../database/migrate';
import {parseSettings, settingsSchema} from '../settings';

/** Runs `task` on the migrated database that `DATABASE_URL` names, then disconnects. */
export async function runOnDatabase<Result>(
  task: (database: Database) => Promise<Result>,
): Promise<Result> {
  const {DATABASE_URL} = parseSettings(settingsSchema.pick({DATABASE_URL: true}));
  return runLongTask(DATABASE_URL, async database => {
    await migrateDatabase(database);
    return task(database);
  });
}

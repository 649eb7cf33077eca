import type {ImportProgress} from '@keelmark/core';

import type {Database} from '../database/connection';
import {createNotFoundError} from '../http/apiError';

// Progress is stored outside the import's transaction, so that every server can report it.

/** Imports run one at a time, so this also removes the row that a killed import left behind. */
export async function saveProgress(
  database: Database,
  id: string,
  progress: ImportProgress,
): Promise<void> {
  await database.deleteFrom('import_progress').where('id', '<>', id).execute();
  await database
    .insertInto('import_progress')
    .values({id, ...progress})
    .onConflict(conflict => conflict.column('id').doUpdateSet(progress))
    .execute();
}

export async function deleteProgress(database: Database, id: string): Promise<void> {
  await database.deleteFrom('import_progress').where('id', '=', id).execute();
}

/** Throws `not_found` before the import's first batch and after its end. */
export function getProgress(database: Database, id: string): Promise<ImportProgress> {
  return database
    .selectFrom('import_progress')
    .select(['processedRowCount', 'rowCount'])
    .where('id', '=', id)
    .executeTakeFirstOrThrow(createNotFoundError);
}

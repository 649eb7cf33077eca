import {sql} from 'kysely';

import {SESSION_IDLE_LIFETIME} from './accounts/sessions';
import {addToNow} from './database/expressions';
import {isFileReferenced} from './files/fileReferences';
import {queueWeeklyMails} from './mail/weeklyMail';
import type {Services} from './services';

const EXPIRING_TABLES = [
  'sessions',
  'access_tokens',
  'one_time_codes',
  'attempt_counters',
] as const;

/**
 * Queues the weekly mail, and removes expired rows and abandoned temporary files. Safe to run on
 * several servers at once.
 */
export async function runMaintenance(services: Services): Promise<void> {
  const {database, fileStore} = services;
  await queueWeeklyMails(services);
  for (const table of EXPIRING_TABLES) {
    await database
      .deleteFrom(table)
      .where('expiresAt', '<', sql<string>`now()`)
      .execute();
  }
  await database
    .deleteFrom('refresh_tokens')
    .where('supersededAt', '<', addToNow(`-${SESSION_IDLE_LIFETIME}`))
    .execute();
  await fileStore.sweepTemporaryFiles();
  await fileStore.completeDeferredRemovals(fileKey => isFileReferenced(database, fileKey));
}

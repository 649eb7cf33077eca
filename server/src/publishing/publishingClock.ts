import {addCalendarDays, type CalendarDate} from '@keelmark/core';
import {sql} from 'kysely';

import type {Database} from '../database/connection';

/** Read from the database under the ship's lock, so that `publishedAt` orders a ship's visits. */
export async function readPublishingClock(
  transaction: Database,
): Promise<{now: string; latestVisitDate: CalendarDate}> {
  const {today, now} = await transaction
    .selectNoFrom([sql<string>`current_date`.as('today'), sql<string>`clock_timestamp()`.as('now')])
    .executeTakeFirstOrThrow();
  // One day of tolerance covers ports that are ahead of UTC.
  return {now, latestVisitDate: addCalendarDays(today, 1)};
}

import {sql} from 'kysely';

import type {Database} from '../database/connection';
import {addToNow} from '../database/expressions';
import {hashSecret} from './secrets';

export const ATTEMPT_WINDOW = '15 minutes';

export interface Attempt {
  action: 'sign_in' | 'redeem_code' | 'request_code';
  email: string;
  ipAddress: string;
}

/** The narrowest counter is first. The others are far higher, because a crew shares one address. */
function listCounters({action, email, ipAddress}: Attempt) {
  const createKey = (...scope: string[]) => hashSecret([action, ...scope].join(' '));
  return [
    {key: createKey(email, ipAddress), limit: 10},
    {key: createKey(ipAddress), limit: 1000},
    {key: createKey(email), limit: 100},
  ];
}

/**
 * Counts `attempt` and reports whether it is allowed. Counting comes before verification, so that
 * parallel requests cannot exceed a limit. A refused attempt does not reach the wider counters, so
 * one address cannot lock an account for everyone.
 */
export async function consumeAttempt(database: Database, attempt: Attempt): Promise<boolean> {
  for (const {key, limit} of listCounters(attempt)) {
    const isExpired = sql`attempt_counters."expiresAt" <= now()`;
    const {attemptCount} = await database
      .insertInto('attempt_counters')
      .values({key, attemptCount: 1, expiresAt: addToNow(ATTEMPT_WINDOW)})
      .onConflict(conflict =>
        conflict.column('key').doUpdateSet({
          attemptCount: sql`
            case when ${isExpired} then 1 else attempt_counters."attemptCount" + 1 end`,
          expiresAt: sql`
            case when ${isExpired} then excluded."expiresAt" else attempt_counters."expiresAt" end`,
        }),
      )
      .returning('attemptCount')
      .executeTakeFirstOrThrow();
    if (attemptCount > limit) {
      return false;
    }
  }
  return true;
}

/** Uncounts an attempt that succeeded. */
export async function refundAttempt(database: Database, attempt: Attempt): Promise<void> {
  for (const {key} of listCounters(attempt)) {
    await database
      .updateTable('attempt_counters')
      .set({attemptCount: sql`greatest("attemptCount" - 1, 0)`})
      .where('key', '=', key)
      .execute();
  }
}

import {sql} from 'kysely';

import type {Database} from '../database/connection';
import {addToNow} from '../database/expressions';
import type {CodePurpose} from '../database/tables';
import {generateCode, hashSecret} from './secrets';

const MAX_CODE_ATTEMPTS = 5;

export const CODE_LIFETIMES: Record<CodePurpose, string> = {
  invitation: '7 days',
  password_reset: '30 minutes',
};

/** Returns a new code, which replaces the user's earlier code for the same `purpose`. */
export async function issueCode(
  database: Database,
  userId: string,
  purpose: CodePurpose,
): Promise<string> {
  const code = generateCode();
  const values = {
    codeHash: hashSecret(code),
    expiresAt: addToNow(CODE_LIFETIMES[purpose]),
    attemptCount: 0,
  };
  await database
    .insertInto('one_time_codes')
    .values({userId, purpose, ...values})
    .onConflict(conflict => conflict.columns(['userId', 'purpose']).doUpdateSet(values))
    .execute();
  return code;
}

export async function revokeCodes(database: Database, userId: string): Promise<void> {
  await database.deleteFrom('one_time_codes').where('userId', '=', userId).execute();
}

/** Spends one attempt of each of the user's codes. A match revokes them all. */
export async function consumeCode(
  transaction: Database,
  userId: string,
  code: string,
): Promise<boolean> {
  const candidates = await transaction
    .updateTable('one_time_codes')
    .set(eb => ({attemptCount: eb('attemptCount', '+', 1)}))
    .where('userId', '=', userId)
    .where('attemptCount', '<', MAX_CODE_ATTEMPTS)
    .where('expiresAt', '>', sql<string>`now()`)
    .returning('codeHash')
    .execute();
  const isMatch = candidates.some(({codeHash}) => codeHash === hashSecret(code));
  if (isMatch) {
    await revokeCodes(transaction, userId);
  }
  return isMatch;
}

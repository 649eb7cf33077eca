import type {ChangePasswordInput, RedeemCodeInput, Session, SignInInput} from '@keelmark/core';
import {hash as hashPassword, verify as verifyPassword} from '@node-rs/argon2';

import type {Caller} from '../access/access';
import type {Database} from '../database/connection';
import {ApiError, createFieldError} from '../http/apiError';
import type {Services} from '../services';
import {ATTEMPT_WINDOW, consumeAttempt, refundAttempt, type Attempt} from './attemptLimits';
import {consumeCode, revokeCodes} from './oneTimeCodes';
import {endUserSessions, getProfile, startSession} from './sessions';

/** Runs `verify` as a rate-limited attempt. A null result counts as a failure. */
async function runAttempt<Result>(
  database: Database,
  attempt: Attempt,
  verify: () => Promise<Result | null>,
): Promise<Result | null> {
  if (!(await consumeAttempt(database, attempt))) {
    throw new ApiError('rate_limited', `Too many attempts. Try again in ${ATTEMPT_WINDOW}`);
  }
  const result = await verify();
  if (result !== null) {
    await refundAttempt(database, attempt);
  }
  return result;
}

export function findActiveUser(database: Database, email: string) {
  return database
    .selectFrom('users')
    .select(['id', 'passwordHash'])
    .where('email', '=', email)
    .where('active', 'is', true)
    .executeTakeFirst();
}

/** Resolves to the id of the user with these credentials, or null. */
function authenticate(
  database: Database,
  {email, password}: SignInInput,
  ipAddress: string,
): Promise<string | null> {
  return runAttempt(database, {action: 'sign_in', email, ipAddress}, async () => {
    const user = await findActiveUser(database, email);
    if (!user?.passwordHash) {
      // Costs as much as a verification, so the response time does not reveal unknown addresses.
      await hashPassword(password);
      return null;
    }
    return (await verifyPassword(user.passwordHash, password)) ? user.id : null;
  });
}

async function replacePassword(
  transaction: Database,
  userId: string,
  password: string,
  keptSessionId?: string,
): Promise<void> {
  const passwordHash = await hashPassword(password);
  await transaction.updateTable('users').set({passwordHash}).where('id', '=', userId).execute();
  await endUserSessions(transaction, userId, keptSessionId);
  await revokeCodes(transaction, userId);
}

export async function signIn(
  database: Database,
  input: SignInInput,
  ipAddress: string,
): Promise<Session> {
  const userId = await authenticate(database, input, ipAddress);
  if (userId === null) {
    throw new ApiError('invalid_credentials', 'The e-mail address or password is wrong');
  }
  return database.transaction().execute(transaction => startSession(transaction, userId));
}

export async function redeemCode(
  database: Database,
  {email, code, password}: RedeemCodeInput,
  ipAddress: string,
): Promise<Session> {
  const session = await runAttempt(database, {action: 'redeem_code', email, ipAddress}, () =>
    database.transaction().execute(async transaction => {
      const user = await findActiveUser(transaction, email);
      if (!user || !(await consumeCode(transaction, user.id, code))) {
        return null;
      }
      await transaction
        .updateTable('users')
        .set({invitationPending: false})
        .where('id', '=', user.id)
        .execute();
      if (password !== undefined) {
        await replacePassword(transaction, user.id, password);
      }
      return startSession(transaction, user.id);
    }),
  );
  if (session === null) {
    throw new ApiError('invalid_credentials', 'This code is wrong or has expired');
  }
  return session;
}

/** Queues the same job for every address, so the response cannot reveal which have an account. */
export async function requestCode(
  {database, mailQueue}: Services,
  email: string,
  ipAddress: string,
): Promise<void> {
  if (await consumeAttempt(database, {action: 'request_code', email, ipAddress})) {
    await mailQueue.enqueue(database, [{kind: 'code', purpose: 'password_reset', email}]);
  }
}

export async function changePassword(
  database: Database,
  {userId, sessionId}: Caller,
  {currentPassword, newPassword}: ChangePasswordInput,
  ipAddress: string,
): Promise<void> {
  const {email} = await getProfile(database, userId);
  if ((await authenticate(database, {email, password: currentPassword}, ipAddress)) === null) {
    throw createFieldError({currentPassword: 'This is not your current password'});
  }
  await database
    .transaction()
    .execute(transaction => replacePassword(transaction, userId, newPassword, sessionId));
}

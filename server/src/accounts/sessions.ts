import type {Profile, Session} from '@keelmark/core';
import {sql} from 'kysely';

import type {Caller} from '../access/access';
import type {Database} from '../database/connection';
import {addToNow} from '../database/expressions';
import {defineStatement} from '../database/statements';
import {generateToken, hashSecret} from './secrets';

const ACCESS_TOKEN_LIFETIME = '15 minutes';
export const SESSION_IDLE_LIFETIME = '90 days';
/** A superseded refresh token that arrives later than this is treated as stolen. */
const REUSE_GRACE_PERIOD = '5 minutes';

const NOW = sql<string>`now()`;

const findTokenHolder = defineStatement<{tokenHash: string}, Caller>({
  valueTypes: {tokenHash: 'text'},
  maxBatchSize: 100,
  buildQuery: ({tokenHash}) => sql`
    select "sessionId", "userId", role, "companyId", "flagCode"
    from access_tokens
      join sessions on sessions.id = access_tokens."sessionId"
      join users on users.id = sessions."userId"
    where access_tokens."tokenHash" = ${tokenHash} and access_tokens."expiresAt" > now()
      and users.active
  `,
});

export function findCaller(database: Database, accessToken: string): Promise<Caller | undefined> {
  return findTokenHolder(database, {tokenHash: hashSecret(accessToken)});
}

export function getProfile(database: Database, userId: string): Promise<Profile> {
  return database
    .selectFrom('user_view')
    .selectAll()
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
}

async function issueTokens(
  transaction: Database,
  session: {id: string; userId: string},
  parentHash: string | null,
): Promise<Session> {
  const accessToken = generateToken();
  const refreshToken = generateToken();
  await transaction
    .insertInto('access_tokens')
    .values({
      tokenHash: hashSecret(accessToken),
      sessionId: session.id,
      expiresAt: addToNow(ACCESS_TOKEN_LIFETIME),
    })
    .execute();
  await transaction
    .insertInto('refresh_tokens')
    .values({tokenHash: hashSecret(refreshToken), sessionId: session.id, parentHash})
    .execute();
  return {accessToken, refreshToken, profile: await getProfile(transaction, session.userId)};
}

export async function startSession(transaction: Database, userId: string): Promise<Session> {
  const session = await transaction
    .insertInto('sessions')
    .values({userId, expiresAt: addToNow(SESSION_IDLE_LIFETIME)})
    .returningAll()
    .executeTakeFirstOrThrow();
  return issueTokens(transaction, session, null);
}

/**
 * Exchanges `refreshToken` for new tokens; null when it is refused. A token stays usable until one
 * of its successors is used, because the response that carried the successor may have been lost.
 */
export function refreshSession(database: Database, refreshToken: string): Promise<Session | null> {
  const tokenHash = hashSecret(refreshToken);
  return database.transaction().execute(async transaction => {
    const tokenQuery = transaction.selectFrom('refresh_tokens').where('tokenHash', '=', tokenHash);
    const session = await transaction
      .selectFrom('sessions')
      .innerJoin('users', 'users.id', 'sessions.userId')
      .select(['sessions.id', 'userId'])
      .where('sessions.id', '=', tokenQuery.select('sessionId'))
      .where('expiresAt', '>', NOW)
      .where('users.active', 'is', true)
      .forUpdate('sessions')
      .executeTakeFirst();
    if (!session) {
      return null;
    }

    // Read after the session lock is held, so that concurrent refreshes see each other.
    const token = await tokenQuery
      .select(eb => [
        'supersededAt',
        eb('supersededAt', '<', addToNow(`-${REUSE_GRACE_PERIOD}`)).as('isPastGracePeriod'),
      ])
      .executeTakeFirstOrThrow();
    if (token.isPastGracePeriod) {
      await endSession(transaction, session.id);
    }
    if (token.supersededAt !== null) {
      return null;
    }

    await transaction
      .updateTable('refresh_tokens')
      .set({supersededAt: NOW})
      .where('sessionId', '=', session.id)
      .where('supersededAt', 'is', null)
      .where('tokenHash', '<>', tokenHash)
      .where('parentHash', 'is distinct from', tokenHash)
      .execute();
    await transaction
      .updateTable('sessions')
      .set({expiresAt: addToNow(SESSION_IDLE_LIFETIME)})
      .where('id', '=', session.id)
      .execute();
    return issueTokens(transaction, session, tokenHash);
  });
}

export async function endSession(database: Database, sessionId: string): Promise<void> {
  await database.deleteFrom('sessions').where('id', '=', sessionId).execute();
}

export async function endUserSessions(
  database: Database,
  userId: string,
  keptSessionId: string | null = null,
): Promise<void> {
  await database
    .deleteFrom('sessions')
    .where('userId', '=', userId)
    .where('id', 'is distinct from', keptSessionId)
    .execute();
}

import {
  INSPECTION_ACCESS_HOURS,
  normalizeImoNumber,
  parseImoNumber,
  type LookupEntry,
} from '@keelmark/core';
import {sql} from 'kysely';

import {canLookUpShip, type Reader} from '../access/access';
import type {Database} from '../database/connection';
import {acquireTransactionLock, addToNow} from '../database/expressions';
import {ApiError} from '../http/apiError';

const MAX_LOOKUPS_PER_HOUR = 100;
const MAX_LOGGED_LENGTH = 40;

type FailedOutcome = Exclude<LookupEntry['outcome'], 'found'>;
type LookupResult = {outcome: 'found'; shipId: string} | {outcome: FailedOutcome};

const LOOKUP_ERRORS: Record<FailedOutcome, ConstructorParameters<typeof ApiError>> = {
  invalid: ['invalid', 'Invalid ID number', {imo: 'Invalid ID number'}],
  not_found: ['not_found', 'No published record for this number'],
  rate_limited: [
    'rate_limited',
    `You can look up ${MAX_LOOKUPS_PER_HOUR} ships an hour. Try again later`,
  ],
};

async function resolveLookup(
  transaction: Database,
  reader: Reader,
  input: string,
): Promise<LookupResult> {
  const {lookupCount} = await transaction
    .selectFrom('lookup_log')
    .select(sql<number>`count(*)::int`.as('lookupCount'))
    .where('userId', '=', reader.userId)
    .where('createdAt', '>', addToNow('-1 hour'))
    .where('outcome', '<>', 'rate_limited')
    .executeTakeFirstOrThrow();
  if (lookupCount >= MAX_LOOKUPS_PER_HOUR) {
    return {outcome: 'rate_limited'};
  }

  const imoNumber = parseImoNumber(input);
  if (imoNumber === null) {
    return {outcome: 'invalid'};
  }
  const ship = await transaction
    .selectFrom('ships')
    .select('id')
    .where('imoNumber', '=', imoNumber)
    .where(canLookUpShip(reader, 'ships.id'))
    .executeTakeFirst();
  return ship ? {outcome: 'found', shipId: ship.id} : {outcome: 'not_found'};
}

async function openInspection(
  transaction: Database,
  userId: string,
  shipId: string,
): Promise<void> {
  const period = {
    lookedUpAt: sql<string>`now()`,
    expiresAt: addToNow(`${INSPECTION_ACCESS_HOURS} hours`),
  };
  await transaction
    .insertInto('inspections')
    .values({userId, shipId, ...period})
    .onConflict(conflict => conflict.columns(['userId', 'shipId']).doUpdateSet(period))
    .execute();
}

/** Resolves `input` to a ship id. The lookup is logged whatever its outcome. */
export async function lookUpShip(
  database: Database,
  reader: Reader,
  input: string,
): Promise<string> {
  const result = await database.transaction().execute(async transaction => {
    await acquireTransactionLock(transaction, `lookups of ${reader.userId}`);
    const lookup = await resolveLookup(transaction, reader, input);
    const imoNumber = normalizeImoNumber(input).replaceAll('\0', '').slice(0, MAX_LOGGED_LENGTH);
    await transaction
      .insertInto('lookup_log')
      .values({...lookup, userId: reader.userId, imoNumber})
      .execute();
    if (lookup.outcome === 'found' && reader.role === 'psc') {
      await openInspection(transaction, reader.userId, lookup.shipId);
    }
    return lookup;
  });

  // Thrown after the commit, so that the log keeps the failed lookup.
  if (result.outcome !== 'found') {
    throw new ApiError(...LOOKUP_ERRORS[result.outcome]);
  }
  return result.shipId;
}

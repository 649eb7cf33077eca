import {
  COMPANY_ROLES,
  type CreateGrantInput,
  type Grant,
  type GrantQuery,
  type Page,
} from '@keelmark/core';
import {sql} from 'kysely';

import type {Database} from '../database/connection';
import {containsText, matchesFilters} from '../database/expressions';
import {fetchPage, type SortOrder} from '../database/pagination';
import {createFieldError} from '../http/apiError';
import {findRecords} from '../records/recordQueries';
import type {RecordWriter} from '../records/recordWriter';

const BY_SHIP_NAME: SortOrder = {
  keys: [
    [sql`lower("shipName")`, 'text'],
    [sql`id`, 'uuid'],
  ],
  direction: 'asc',
};

export function listGrants(database: Database, query: GrantQuery): Promise<Page<Grant>> {
  const {q, shipId, userId, companyId} = query;
  const grants = database
    .selectFrom('grant_view')
    .selectAll()
    .where(matchesFilters({shipId, userId, companyId}))
    .where(eb => eb.or([containsText('shipName', q), containsText('label', q)]));
  return fetchPage(grants, BY_SHIP_NAME, query);
}

export async function createGrant(writer: RecordWriter, input: CreateGrantInput) {
  // Both locks order this write against a sale or a change of role, each of which ends grants.
  await writer.lockRecords('ship', [input.shipId]);
  if (input.userId) {
    await writer.lockRecords('user', [input.userId]);
    const [user] = await findRecords(
      writer.transaction,
      'user',
      matchesFilters({id: input.userId}),
    );
    if (!user?.role || !COMPANY_ROLES.includes(user.role)) {
      throw createFieldError({userId: 'Choose a user who is an owner or a manager'});
    }
  }
  return writer.insertRecord('grant', input);
}

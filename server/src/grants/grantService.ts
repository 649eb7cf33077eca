import {
  COMPANY_ROLES,
  type CreateGrantInput,
  type Grant,
  type GrantQuery,
  type Page,
} from '@keelmark/core';
import {sql, type SqlBool} from 'kysely';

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

/** Compares each name once, where a condition on the view would compare it for each grant. */
function matchesSearch(text: string | undefined) {
  if (!text) {
    return sql<SqlBool>`true`;
  }
  return sql<SqlBool>`(
    "shipId" in (select id from ships where ${containsText('name', text)})
    or "companyId" in (select id from companies where ${containsText('name', text)})
    or "userId" in (select id from users where ${containsText('email', text)})
  )`;
}

export function listGrants(database: Database, query: GrantQuery): Promise<Page<Grant>> {
  const {q, shipId, userId, companyId} = query;
  const grants = database
    .selectFrom('grant_view')
    .selectAll()
    .where(matchesFilters({shipId, userId, companyId}))
    .where(matchesSearch(q));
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

import {
  auditEntrySchema,
  createPageSchema,
  logQuerySchema,
  lookupEntrySchema,
  type LogQuery,
} from '@keelmark/core';
import {sql} from 'kysely';

import {matchesFilters} from '../database/expressions';
import {fetchPage, type SortOrder} from '../database/pagination';
import {STAFF_ONLY, type Api} from '../http/routeTypes';

const NEWEST_FIRST: SortOrder = {keys: [[sql`entry.id`, 'bigint']], direction: 'desc'};

const DISPLAY_NAMES = [
  sql<string | null>`(select email from users where id = entry."userId")`.as('userEmail'),
  sql<string | null>`(select name from ships where id = entry."shipId")`.as('shipName'),
] as const;

function matchesQuery({shipId, userId}: LogQuery) {
  return matchesFilters({shipId, userId});
}

export function addLogRoutes(api: Api): void {
  const {database} = api.services;
  const lookups = database.selectFrom('lookup_log as entry').selectAll().select(DISPLAY_NAMES);
  const changes = database.selectFrom('audit_log as entry').selectAll().select(DISPLAY_NAMES);

  api.get('/lookups', {
    config: {access: STAFF_ONLY},
    schema: {
      summary: 'List ship lookups, newest first',
      querystring: logQuerySchema,
      response: {200: createPageSchema(lookupEntrySchema)},
    },
    handler: ({query}) => fetchPage(lookups.where(matchesQuery(query)), NEWEST_FIRST, query),
  });

  api.get('/audit', {
    config: {access: STAFF_ONLY},
    schema: {
      summary: 'List changes, newest first',
      querystring: logQuerySchema,
      response: {200: createPageSchema(auditEntrySchema)},
    },
    handler: ({query}) => fetchPage(changes.where(matchesQuery(query)), NEWEST_FIRST, query),
  });
}

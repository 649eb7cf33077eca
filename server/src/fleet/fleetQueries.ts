import {
  addCalendarDays,
  DUE_SOON_DAYS,
  DUE_STATES,
  normalizeImoNumber,
  type DueState,
  type FleetDeadline,
  type FleetDeadlineQuery,
  type FleetRecommendation,
  type FleetShip,
  type Page,
  type PageQuery,
  type SearchQuery,
} from '@keelmark/core';
import {sql, type SqlBool} from 'kysely';

import {canReadShip, type Reader} from '../access/access';
import type {Database} from '../database/connection';
import {addToNow, containsText, isAnyOf} from '../database/expressions';
import {fetchPage, type SortOrder} from '../database/pagination';

/** How long a ship stays among an officer's recent inspections. */
const INSPECTION_LISTING_PERIOD = '90 days';

const BY_NAME: SortOrder = {
  keys: [
    [sql`lower(name)`, 'text'],
    [sql`id`, 'uuid'],
  ],
  direction: 'asc',
};

const BY_DUE_DATE: SortOrder = {
  keys: [
    [sql`"dueDate"`, 'date'],
    [sql`"itemId"`, 'uuid'],
    [sql`kind`, 'text'],
  ],
  direction: 'asc',
};

const UNDATED_LAST: SortOrder = {
  keys: [
    [sql`coalesce("dueDate", '9999-12-31')`, 'date'],
    [sql`record.id`, 'uuid'],
  ],
  direction: 'asc',
};

/** What replaces a ship's status once the officer's inspection has expired. */
const WITHHELD_STATUS = {
  revision: null,
  classStatus: null,
  earliestDueDate: null,
  windows: [],
  hasSuspendedCertificate: false,
  hasExpiredCertificate: false,
  endorsementDueDate: null,
  openRecommendationCount: 0,
};

function selectMatchingShips(database: Database, searchText = '') {
  const imoText = normalizeImoNumber(searchText) || searchText;
  return database
    .selectFrom('fleet_ships')
    .selectAll('fleet_ships')
    .where(eb => eb.or([containsText('name', searchText), containsText('imoNumber', imoText)]));
}

async function listInspectedShips(
  database: Database,
  reader: Reader,
  query: SearchQuery,
): Promise<Page<FleetShip>> {
  const ships = selectMatchingShips(database, query.q)
    .innerJoin('inspections as own', 'own.shipId', 'fleet_ships.id')
    .select(['lookedUpAt', 'expiresAt', canReadShip(reader, 'fleet_ships.id').as('isReadable')])
    .where('own.userId', '=', reader.userId)
    .where('lookedUpAt', '>', addToNow(`-${INSPECTION_LISTING_PERIOD}`));
  const page = await fetchPage(ships, BY_NAME, query);
  const items = page.items.map(({lookedUpAt, expiresAt, isReadable, ...ship}) => ({
    ...ship,
    ...(isReadable ? {} : WITHHELD_STATUS),
    inspection: {lookedUpAt, expiresAt},
  }));
  return {...page, items};
}

export function listFleet(
  database: Database,
  reader: Reader,
  query: SearchQuery,
): Promise<Page<FleetShip>> {
  if (reader.role === 'psc') {
    return listInspectedShips(database, reader, query);
  }
  const ships = selectMatchingShips(database, query.q)
    .select(sql<null>`null`.as('inspection'))
    .where(canReadShip(reader, 'fleet_ships.id'));
  return fetchPage(ships, BY_NAME, query);
}

/** The SQL form of `matchesDueState`, for filtering before pagination. A test holds the two equal. */
function hasDueState(states: DueState[] | undefined, today: string | undefined) {
  if (states === undefined || today === undefined) {
    return sql<SqlBool>`true`;
  }
  const isInWindow = sql`coalesce(${today} between "windowStart" and "windowEnd", false)`;
  const isValid = sql`coalesce("certificateStatus", 'valid') = 'valid'`;
  const dueSoonEnd = addCalendarDays(today, DUE_SOON_DAYS);
  const conditions = {
    overdue: sql<SqlBool>`"dueDate" < ${today}`,
    in_window: sql<SqlBool>`"dueDate" >= ${today} and ${isInWindow}`,
    due_soon: sql<SqlBool>`"dueDate" between ${today} and ${dueSoonEnd} and not ${isInWindow}`,
    ok: sql<SqlBool>`"dueDate" > ${dueSoonEnd} and not ${isInWindow} and ${isValid}`,
  };
  // Listed in a fixed order, which keeps the number of prepared statements bounded.
  const chosen = DUE_STATES.filter(state => states.includes(state)).map(state => conditions[state]);
  return sql<SqlBool>`(${sql.join(chosen, sql` or `)})`;
}

export function listFleetDeadlines(
  database: Database,
  reader: Reader,
  query: FleetDeadlineQuery,
): Promise<Page<FleetDeadline>> {
  const {shipId, state, today, from} = query;
  const deadlines = database
    .selectFrom('deadlines')
    .selectAll()
    .where(canReadShip(reader, 'deadlines.shipId'))
    .$if(shipId !== undefined, filtered => filtered.where(isAnyOf('shipId', shipId ?? [])))
    .where(hasDueState(state, today));
  return fetchPage(from ? deadlines.where('dueDate', '>=', from) : deadlines, BY_DUE_DATE, query);
}

export function listFleetRecommendations(
  database: Database,
  reader: Reader,
  query: PageQuery,
): Promise<Page<FleetRecommendation>> {
  const recommendations = database
    .selectFrom('recommendation_view as record')
    .innerJoin('ships', 'ships.id', 'record.shipId')
    .selectAll('record')
    .select('ships.name as shipName')
    .where(sql<SqlBool>`kind = 'recommendation' and status = 'open' and not draft`)
    .where(canReadShip(reader, 'record.shipId'));
  return fetchPage(recommendations, UNDATED_LAST, query);
}

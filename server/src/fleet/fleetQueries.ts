import {
  fleetShipSchema,
  normalizeImoNumber,
  type FleetRecommendation,
  type FleetShip,
  type Page,
  type PageQuery,
  type SearchQuery,
} from '@keelmark/core';
import {sql, type Expression, type SqlBool} from 'kysely';

import {canReadShip, selectReadableShipIds, type Reader} from '../access/access';
import {defineReaderStatement} from '../access/readerStatements';
import type {Database} from '../database/connection';
import {addToNow, containsText} from '../database/expressions';
import {
  formatPageJson,
  getPageValues,
  PAGE_VALUE_TYPES,
  selectPageJson,
  selectPageRows,
  type PageJson,
  type PageValues,
} from '../database/jsonPages';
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

interface SearchTexts<Text = string> {
  nameText?: Text;
  imoText?: Text;
}

function getSearchTexts({q}: SearchQuery): SearchTexts {
  return q ? {nameText: q, imoText: normalizeImoNumber(q) || q} : {};
}

function matchesSearch({nameText, imoText}: SearchTexts<string | Expression<string>>) {
  return sql<SqlBool>`(${containsText('name', nameText)} or ${containsText('imoNumber', imoText)})`;
}

async function listInspectedShips(
  database: Database,
  reader: Reader,
  query: SearchQuery,
): Promise<Page<FleetShip>> {
  const ships = database
    .selectFrom('fleet_ships')
    .selectAll('fleet_ships')
    .innerJoin('inspections as own', 'own.shipId', 'fleet_ships.id')
    .select(['lookedUpAt', 'expiresAt', canReadShip(reader, 'fleet_ships.id').as('isReadable')])
    .where(matchesSearch(getSearchTexts(query)))
    .where('own.userId', '=', reader.userId)
    .where('lookedUpAt', '>', addToNow(`-${INSPECTION_LISTING_PERIOD}`));
  const page = await fetchPage(ships, BY_NAME, query);
  const items = page.items.map(({lookedUpAt, expiresAt, isReadable, ...ship}) => ({
    ...ship,
    ...(isReadable ? {} : WITHHELD_STATUS),
    inspection: {lookedUpAt, expiresAt},
  }));
  return {...page, items: items.map(ship => fleetShipSchema.parse(ship))};
}

const fetchFleetPage = defineReaderStatement<PageValues & SearchTexts, PageJson>(
  {...PAGE_VALUE_TYPES, nameText: 'text', imoText: 'text'},
  (reader, {nameText, imoText, ...page}) => {
    // As an array, the ids are looked up one by one, however many ships the register has.
    const isReadable =
      reader.role === 'staff' ? sql`true` : sql`id = any(array${selectReadableShipIds(reader)})`;
    const ships = sql`
      select id, name, "itemJson" from fleet_ships
      where ${isReadable} and ${matchesSearch({nameText, imoText})}
    `;
    return selectPageJson(
      selectPageRows(ships, BY_NAME, page),
      sql`item."itemJson"`,
      BY_NAME,
      page,
    );
  },
);

export async function fetchFleetJson(
  database: Database,
  reader: Reader,
  query: SearchQuery,
): Promise<string> {
  if (reader.role === 'psc') {
    return JSON.stringify(await listInspectedShips(database, reader, query));
  }
  const values = {...getPageValues(query, BY_NAME), ...getSearchTexts(query)};
  return formatPageJson(await fetchFleetPage(database, reader, values));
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

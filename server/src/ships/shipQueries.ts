import {
  attachmentSchema,
  certificateSchema,
  checklistSchema,
  classRecordSchema,
  continuousItemSchema,
  documentSchema,
  periodicalSurveySchema,
  recommendationSchema,
  shipSchema,
  visitSchema,
  type ShipStatus,
} from '@keelmark/core';
import {sql, type Expression, type RawBuilder} from 'kysely';
import type {z} from 'zod';

import {canReadShip, type Reader, type ReaderScope} from '../access/access';
import type {Database} from '../database/connection';
import {listColumns, toJsonArray, toJsonObject} from '../database/expressions';
import {createNotFoundError} from '../http/apiError';
import {ENTITIES, type Entity} from '../records/entities';
import {canReadWithinShip} from '../records/recordQueries';

// These queries build the response body in PostgreSQL, and the server sends that text unparsed.

export interface ShipList {
  entity: Entity;
  schema: z.ZodObject;
  order: RawBuilder<unknown>;
}

const NEWEST_VISIT_FIRST = sql`date desc, "publishedAt" desc, id`;

/** The lists under `/ships/:id`, by path segment. */
export const SHIP_LISTS = {
  certificates: {
    entity: 'certificate',
    schema: certificateSchema,
    order: sql`kind, title, "issueDate" desc, id`,
  },
  'periodical-surveys': {
    entity: 'periodical_survey',
    schema: periodicalSurveySchema,
    order: sql`"dueDate", name, id`,
  },
  'continuous-items': {
    entity: 'continuous_item',
    schema: continuousItemSchema,
    order: sql`"dueDate", code, id`,
  },
  recommendations: {
    entity: 'recommendation',
    schema: recommendationSchema,
    order: sql`"imposedDate" desc, number, id`,
  },
  surveys: {entity: 'visit', schema: visitSchema, order: NEWEST_VISIT_FIRST},
  checklists: {
    entity: 'checklist',
    schema: checklistSchema,
    order: sql`"visitDate" desc, "visitId", title, id`,
  },
  documents: {
    entity: 'document',
    schema: documentSchema,
    order: sql`coalesce("visitDate", "createdAt"::date) desc, "createdAt" desc, id`,
  },
  attachments: {entity: 'attachment', schema: attachmentSchema, order: sql`"createdAt" desc, id`},
} satisfies Record<string, ShipList>;

/** Within a ship's status, every role but staff sees the same records. */
const NON_STAFF_READER: ReaderScope = {role: null, userId: null, companyId: null, flagCode: null};

/** Selects the API fields of the records of the ship `target.id` that `reader` may see. */
function selectShipRecords(reader: ReaderScope, entity: Entity, schema: z.ZodObject, tail = sql``) {
  return sql`(
    select ${listColumns(schema)} from ${sql.table(ENTITIES[entity].view)} as record
    where record."shipId" = target.id and ${canReadWithinShip(reader, entity)} ${tail}
  )`;
}

function selectList(reader: ReaderScope, {entity, schema, order}: ShipList) {
  return toJsonArray(selectShipRecords(reader, entity, schema, sql`order by ${order}`));
}

function toJsonText(fields: Record<string, Expression<unknown>>): RawBuilder<string> {
  const columns = Object.entries(fields).map(([name, value]) => sql`${value} as ${sql.id(name)}`);
  return sql<string>`${toJsonObject(sql`(select ${sql.join(columns)})`)}::text`;
}

function selectStatusJson(reader: ReaderScope): RawBuilder<string> {
  const isLastVisit = sql`and published order by ${NEWEST_VISIT_FIRST} limit 1`;
  return toJsonText({
    ship: toJsonObject(selectShipRecords(reader, 'ship', shipSchema)),
    classRecord: toJsonObject(selectShipRecords(reader, 'class_record', classRecordSchema)),
    lastVisit: toJsonObject(selectShipRecords(reader, 'visit', visitSchema, isLastVisit)),
    certificates: selectList(reader, SHIP_LISTS.certificates),
    periodicalSurveys: selectList(reader, SHIP_LISTS['periodical-surveys']),
    continuousItems: selectList(reader, SHIP_LISTS['continuous-items']),
    recommendations: selectList(reader, SHIP_LISTS.recommendations),
    revision: sql`target.revision`,
  });
}

/** Evaluates `json` for the ship. Throws `not_found` unless `reader` may read it. */
async function fetchShipJson(
  database: Database,
  reader: Reader,
  shipId: string,
  json: RawBuilder<string>,
): Promise<string> {
  const ship = await database
    .selectFrom('fleet_ships as target')
    .select(json.as('json'))
    .where('id', '=', shipId)
    .where(canReadShip(reader, 'target.id'))
    .executeTakeFirstOrThrow(createNotFoundError);
  return ship.json;
}

export function fetchShipListJson(
  database: Database,
  reader: Reader,
  shipId: string,
  list: ShipList,
): Promise<string> {
  const page = toJsonText({items: selectList(reader, list), nextCursor: sql`null`});
  return fetchShipJson(database, reader, shipId, page);
}

export function fetchShipStatusJson(
  database: Database,
  reader: Reader,
  shipId: string,
): Promise<string> {
  return fetchShipJson(database, reader, shipId, selectStatusJson(reader));
}

export async function fetchShipStatus(
  database: Database,
  reader: Reader,
  shipId: string,
): Promise<ShipStatus> {
  return JSON.parse(await fetchShipStatusJson(database, reader, shipId)) as ShipStatus;
}

export interface ShipRevision {
  id: string;
  revision: string;
}

/** Builds the status without drafts of each of `ships` that exists. Applies no ship access rule. */
export async function buildPublishedStatusJsons(
  database: Database,
  ships: readonly ShipRevision[],
): Promise<string[]> {
  const ids = ships.map(({id}) => id);
  const revisions = ships.map(({revision}) => revision);
  const {rows} = await sql<{json: string}>`
    select ${selectStatusJson(NON_STAFF_READER)} as json
    from unnest(${ids}::uuid[], ${revisions}::text[]) as target (id, revision)
    where target.id in (select id from ships)
  `.execute(database);
  return rows.map(({json}) => json);
}

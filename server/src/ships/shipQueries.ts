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

import {canReadShip, type Reader} from '../access/access';
import type {Database} from '../database/connection';
import {toJsonArray, toJsonObject} from '../database/expressions';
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

/** Selects the API fields of the records of `fleet_ships.id` that `reader` may see. */
function selectShipRecords(reader: Reader, entity: Entity, schema: z.ZodObject, tail = sql``) {
  const columns = Object.keys(schema.shape).map(column => sql.id(column));
  return sql`(
    select ${sql.join(columns)} from ${sql.table(ENTITIES[entity].view)} as record
    where record."shipId" = fleet_ships.id and ${canReadWithinShip(reader, entity)} ${tail}
  )`;
}

function selectList(reader: Reader, {entity, schema, order}: ShipList) {
  return toJsonArray(selectShipRecords(reader, entity, schema, sql`order by ${order}`));
}

/** Returns `fields` of the ship as JSON text. Throws `not_found` unless `reader` may read it. */
async function fetchShipJson(
  database: Database,
  reader: Reader,
  shipId: string,
  fields: Record<string, Expression<unknown>>,
): Promise<string> {
  const columns = Object.entries(fields).map(([name, value]) => sql`${value} as ${sql.id(name)}`);
  const ship = await database
    .selectFrom('fleet_ships')
    .select(sql<string>`${toJsonObject(sql`(select ${sql.join(columns)})`)}::text`.as('json'))
    .where('id', '=', shipId)
    .where(canReadShip(reader, 'fleet_ships.id'))
    .executeTakeFirstOrThrow(createNotFoundError);
  return ship.json;
}

export function fetchShipListJson(
  database: Database,
  reader: Reader,
  shipId: string,
  list: ShipList,
): Promise<string> {
  return fetchShipJson(database, reader, shipId, {
    items: selectList(reader, list),
    nextCursor: sql`null`,
  });
}

export function fetchShipStatusJson(
  database: Database,
  reader: Reader,
  shipId: string,
): Promise<string> {
  const isLastVisit = sql`and published order by ${NEWEST_VISIT_FIRST} limit 1`;
  return fetchShipJson(database, reader, shipId, {
    ship: toJsonObject(selectShipRecords(reader, 'ship', shipSchema)),
    classRecord: toJsonObject(selectShipRecords(reader, 'class_record', classRecordSchema)),
    lastVisit: toJsonObject(selectShipRecords(reader, 'visit', visitSchema, isLastVisit)),
    certificates: selectList(reader, SHIP_LISTS.certificates),
    periodicalSurveys: selectList(reader, SHIP_LISTS['periodical-surveys']),
    continuousItems: selectList(reader, SHIP_LISTS['continuous-items']),
    recommendations: selectList(reader, SHIP_LISTS.recommendations),
    revision: sql`fleet_ships.revision`,
  });
}

export async function fetchShipStatus(
  database: Database,
  reader: Reader,
  shipId: string,
): Promise<ShipStatus> {
  return JSON.parse(await fetchShipStatusJson(database, reader, shipId)) as ShipStatus;
}

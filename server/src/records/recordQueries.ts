import {sql, type Expression, type SqlBool} from 'kysely';

import {
  canReadAttachment,
  canReadDraft,
  canReadShip,
  type Reader,
  type ReaderScope,
} from '../access/access';
import type {Database} from '../database/connection';
import {matchesFilters} from '../database/expressions';
import {createNotFoundError} from '../http/apiError';
import {ENTITIES, type Entity, type StoredRecord} from './entities';

/** Applies no access rule. `condition` may refer to the view as `record`. */
export async function findRecords<Name extends Entity>(
  database: Database,
  entity: Name,
  condition: Expression<SqlBool>,
): Promise<StoredRecord<Name>[]> {
  const {rows} = await sql<StoredRecord<Name>>`
    select * from ${sql.table(ENTITIES[entity].view)} as record where ${condition}
  `.execute(database);
  return rows;
}

/** Throws `not_found` unless a record has `id` and meets `condition`. */
export async function getRecord<Name extends Entity>(
  database: Database,
  entity: Name,
  id: string,
  condition: Expression<SqlBool> = sql`true`,
): Promise<StoredRecord<Name>> {
  const [record] = await findRecords(
    database,
    entity,
    sql`${matchesFilters({id})} and ${condition}`,
  );
  if (!record) {
    throw createNotFoundError();
  }
  return record;
}

/** The access rules for `record` within a ship that `reader` may read. */
export function canReadWithinShip(reader: ReaderScope, entity: Entity): Expression<SqlBool> {
  return entity === 'attachment'
    ? canReadAttachment(reader, 'record.companyId')
    : canReadDraft(reader, 'record.draft');
}

export function getReadableRecord<Name extends Entity>(
  database: Database,
  reader: Reader,
  entity: Name,
  id: string,
): Promise<StoredRecord<Name>> {
  const isReadable = sql<SqlBool>`${canReadShip(reader, 'record.shipId')} and ${canReadWithinShip(reader, entity)}`;
  return getRecord(database, entity, id, isReadable);
}

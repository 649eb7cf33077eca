import {acquireTransactionLock, matchesFilters} from '../database/expressions';
import {ApiError} from '../http/apiError';
import type {Entity, StoredRecord} from './entities';
import {findRecords} from './recordQueries';
import type {RecordWriter} from './recordWriter';

export interface CreateResult<Name extends Entity> {
  /** 201 for a new record, 200 for the record of an earlier request with the same id. */
  status: 200 | 201;
  record: StoredRecord<Name>;
}

interface CreateRequest<Name extends Entity> {
  entity: Name;
  /** The client-generated id, when the request has one. */
  id: string | undefined;
  /** The ship that the request addresses, when it addresses one. */
  shipId: string | undefined;
}

async function findRepeatedRecord<Name extends Entity>(
  {transaction, actorId}: RecordWriter,
  {entity, shipId}: CreateRequest<Name>,
  id: string,
): Promise<StoredRecord<Name> | undefined> {
  await acquireTransactionLock(transaction, `create ${id}`);
  const creation = await transaction
    .selectFrom('audit_log')
    .select('userId')
    .where('entityId', '=', id)
    .where('entity', '=', entity)
    .where('action', '=', 'create')
    .executeTakeFirst();
  if (!creation) {
    return undefined;
  }
  const [record] = await findRecords(transaction, entity, matchesFilters({id, shipId}));
  if (!record || creation.userId !== actorId) {
    throw new ApiError('conflict', 'This id has already been used');
  }
  return record;
}

/** Runs `create`, unless the same caller has already created a record with the request's id. */
export async function createOnce<Name extends Entity>(
  writer: RecordWriter,
  request: CreateRequest<Name>,
  create: () => Promise<StoredRecord<Name>>,
): Promise<CreateResult<Name>> {
  const repeated =
    request.id === undefined ? undefined : await findRepeatedRecord(writer, request, request.id);
  return repeated ? {status: 200, record: repeated} : {status: 201, record: await create()};
}

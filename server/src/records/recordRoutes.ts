import {COLLECTION_PATHS} from '@keelmark/core';
import type {FastifyContextConfig, FastifyRequest} from 'fastify';
import type {z} from 'zod';

import {ApiError} from '../http/apiError';
import {EMPTY_BODY, idParamsSchema, STAFF_ONLY, type Api} from '../http/routeTypes';
import {ENTITIES, type Entity, type StoredRecord} from './entities';
import {createOnce} from './idempotentCreate';
import {getReadableRecord, getRecord} from './recordQueries';
import type {RecordWriter} from './recordWriter';
import {writeRecords} from './writeRecords';

// The conventions that every entity's routes share: locking, versions, idempotency and statuses.

type CollectionEntity = keyof typeof COLLECTION_PATHS;

interface RouteOptions<Name extends Entity> {
  entity: Name;
  access: FastifyContextConfig['access'];
}

function describeRoute(verb: string, entity: Entity): string {
  return `${verb} one ${entity.replace('_', ' ')}`;
}

function getResponseSchema(entity: Entity): z.ZodType {
  return ENTITIES[entity].schema;
}

export function assertVersion(
  record: {version: number},
  expectedVersion: number | undefined,
): void {
  if (expectedVersion !== undefined && expectedVersion !== record.version) {
    throw new ApiError('stale_version', 'Someone else changed this record after you opened it');
  }
}

/** Runs `change` on the record `id` in the write path, with its ship and its row locked. */
export async function changeRecord<Name extends Entity, Result>(
  {caller, server}: Pick<FastifyRequest, 'caller' | 'server'>,
  entity: Name,
  id: string,
  change: (writer: RecordWriter, record: StoredRecord<Name>) => Promise<Result>,
): Promise<Result> {
  const {shipId} = await getReadableRecord(server.services.database, caller, entity, id);
  const scope = {actorId: caller.userId, shipIds: shipId ? [shipId] : []};
  return writeRecords(server.services, scope, async writer => {
    await writer.lockRecords(entity, [id]);
    return change(writer, await getRecord(writer.transaction, entity, id));
  });
}

export function addGetRoute(api: Api, {entity, access}: RouteOptions<CollectionEntity>): void {
  api.get(`${COLLECTION_PATHS[entity]}/:id`, {
    config: {access},
    schema: {
      summary: describeRoute('Get', entity),
      params: idParamsSchema,
      response: {200: getResponseSchema(entity)},
    },
    handler: ({caller, params}) =>
      getReadableRecord(api.services.database, caller, entity, params.id),
  });
}

function describeCreateRoute(entity: Entity, body: z.ZodType) {
  const schema = getResponseSchema(entity);
  return {summary: describeRoute('Create', entity), body, response: {200: schema, 201: schema}};
}

/** Adds `POST /<collection>` for staff. */
export function addCreateRoute<Name extends CollectionEntity, Input extends {id?: string}>(
  api: Api,
  options: {
    entity: Name;
    body: z.ZodType<Input>;
    create: (writer: RecordWriter, input: Input) => Promise<StoredRecord<Name>>;
  },
): void {
  const {entity, body, create} = options;
  api.post(COLLECTION_PATHS[entity], {
    config: {access: STAFF_ONLY},
    schema: describeCreateRoute(entity, body),
    async handler(request, reply) {
      const input = request.body as Input;
      const scope = {actorId: request.caller.userId, shipIds: []};
      const {status, record} = await writeRecords(api.services, scope, writer =>
        createOnce(writer, {entity, id: input.id, shipId: undefined}, () => create(writer, input)),
      );
      return reply.status(status).send(record);
    },
  });
}

/** Adds `POST /<parent collection>/:id<path>` for staff. */
export function addCreateChildRoute<
  Name extends Entity,
  Parent extends 'ship' | 'visit' | 'periodical_survey',
  Input extends {id?: string},
>(
  api: Api,
  options: {
    entity: Name;
    parent: Parent;
    path: string;
    body: z.ZodType<Input>;
    create: (
      writer: RecordWriter,
      parent: StoredRecord<Parent>,
      input: Input,
    ) => Promise<StoredRecord<Name>>;
  },
): void {
  const {entity, parent, path, body, create} = options;
  api.post(`${COLLECTION_PATHS[parent]}/:id${path}`, {
    config: {access: STAFF_ONLY},
    schema: {...describeCreateRoute(entity, body), params: idParamsSchema},
    async handler(request, reply) {
      const input = request.body as Input;
      const {status, record} = await changeRecord(
        request,
        parent,
        request.params.id,
        (writer, parentRecord) =>
          createOnce(writer, {entity, id: input.id, shipId: parentRecord.shipId}, () =>
            create(writer, parentRecord, input),
          ),
      );
      return reply.status(status).send(record);
    },
  });
}

export function addUpdateRoute<Name extends CollectionEntity, Input extends {version?: number}>(
  api: Api,
  options: RouteOptions<Name> & {
    body: z.ZodType<Input>;
    update: (
      writer: RecordWriter,
      record: StoredRecord<Name>,
      input: Input,
    ) => Promise<StoredRecord<Name>>;
  },
): void {
  const {entity, access, update} = options;
  const body: z.ZodType = options.body;
  api.patch(`${COLLECTION_PATHS[entity]}/:id`, {
    config: {access},
    schema: {
      summary: describeRoute('Change', entity),
      params: idParamsSchema,
      body,
      response: {200: getResponseSchema(entity)},
    },
    handler: request =>
      changeRecord(request, entity, request.params.id, (writer, record) => {
        const input = request.body as Input;
        assertVersion(record, input.version);
        return update(writer, record, input);
      }),
  });
}

export function addDeleteRoute<Name extends CollectionEntity>(
  api: Api,
  options: RouteOptions<Name> & {
    /** Refuses the deletion by throwing, or first deletes what belongs to the record. */
    prepare?: (writer: RecordWriter, record: StoredRecord<Name>) => Promise<void> | void;
  },
): void {
  const {entity, access, prepare} = options;
  api.delete(`${COLLECTION_PATHS[entity]}/:id`, {
    config: {access},
    schema: {
      summary: describeRoute('Delete', entity),
      params: idParamsSchema,
      response: {204: EMPTY_BODY},
    },
    async handler(request, reply) {
      await changeRecord(request, entity, request.params.id, async (writer, record) => {
        await prepare?.(writer, record);
        await writer.deleteRecords(entity, [record]);
      });
      return reply.status(204).send();
    },
  });
}

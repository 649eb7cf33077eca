import {
  ATTACHMENT_ROLES,
  classRecordSchema,
  createPageSchema,
  createShipSchema,
  ROLES,
  shipReaderSchema,
  shipStatusSchema,
  updateClassRecordSchema,
  updateShipSchema,
} from '@keelmark/core';

import {listShipReaders} from '../access/access';
import {sendJsonText} from '../http/jsonText';
import {idParamsSchema, STAFF_ONLY, type Api} from '../http/routeTypes';
import {getReadableRecord, getRecord} from '../records/recordQueries';
import {
  addCreateRoute,
  addDeleteRoute,
  addGetRoute,
  addUpdateRoute,
  changeRecord,
} from '../records/recordRoutes';
import {saveClassRecords} from './classRecordService';
import {fetchShipListJson, SHIP_LISTS, type ShipList} from './shipQueries';
import {updateShip} from './shipService';
import {sendShipStatus} from './statusResponse';

export function addShipRoutes(api: Api): void {
  const {database} = api.services;

  addGetRoute(api, {entity: 'ship', access: ROLES});
  addCreateRoute(api, {
    entity: 'ship',
    body: createShipSchema,
    create: (writer, input) => writer.insertRecord('ship', input),
  });
  addUpdateRoute(api, {
    entity: 'ship',
    access: STAFF_ONLY,
    body: updateShipSchema,
    update: updateShip,
  });
  addDeleteRoute(api, {entity: 'ship', access: STAFF_ONLY});

  api.get('/ships/:id/status', {
    config: {access: ROLES},
    schema: {
      summary: "Get a ship's whole current record",
      params: idParamsSchema,
      response: {200: shipStatusSchema},
    },
    handler: async ({params}, reply) => sendShipStatus(reply, params.id),
  });

  for (const [segment, list] of Object.entries<ShipList>(SHIP_LISTS)) {
    api.get(`/ships/:id/${segment}`, {
      config: {access: list.entity === 'attachment' ? ATTACHMENT_ROLES : ROLES},
      schema: {
        summary: `List a ship's ${segment.replace('-', ' ')}`,
        params: idParamsSchema,
        response: {200: createPageSchema(list.schema)},
      },
      handler: async ({caller, params}, reply) =>
        sendJsonText(reply, await fetchShipListJson(database, caller, params.id, list)),
    });
  }

  api.get('/ships/:id/readers', {
    config: {access: STAFF_ONLY},
    schema: {
      summary: 'List the non-staff users who can read a ship, and why',
      params: idParamsSchema,
      response: {200: createPageSchema(shipReaderSchema)},
    },
    async handler({caller, params}) {
      const ship = await getReadableRecord(database, caller, 'ship', params.id);
      return {items: await listShipReaders(database, ship.id), nextCursor: null};
    },
  });

  api.get('/ships/:id/class', {
    config: {access: ROLES},
    schema: {
      summary: "Get a ship's class record",
      params: idParamsSchema,
      response: {200: classRecordSchema},
    },
    handler: ({caller, params}) => getReadableRecord(database, caller, 'class_record', params.id),
  });

  api.patch('/ships/:id/class', {
    config: {access: STAFF_ONLY},
    schema: {
      summary: "Create or change a ship's class record",
      params: idParamsSchema,
      body: updateClassRecordSchema,
      response: {200: classRecordSchema},
    },
    handler: request =>
      changeRecord(request, 'ship', request.params.id, async (writer, ship) => {
        await saveClassRecords(writer, [{...request.body, shipId: ship.id}]);
        return getRecord(writer.transaction, 'class_record', ship.id);
      }),
  });
}

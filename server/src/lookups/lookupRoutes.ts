import {LOOKUP_ROLES, lookupQuerySchema, shipStatusSchema} from '@keelmark/core';

import type {Api} from '../http/routeTypes';
import {sendShipStatus} from '../ships/statusResponse';
import {lookUpShip} from './lookupService';

export function addLookupRoutes(api: Api): void {
  const {database} = api.services;

  api.get('/ships/lookup', {
    config: {access: [...LOOKUP_ROLES, 'staff']},
    schema: {
      summary: 'Look a ship up by its ID number; every call is logged',
      querystring: lookupQuerySchema,
      response: {200: shipStatusSchema},
    },
    async handler({caller, query}, reply) {
      const shipId = await lookUpShip(database, caller, query.imo);
      return sendShipStatus(reply, shipId);
    },
  });
}
